import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';

import { formatCount } from '@/components/common/formatting';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useServices } from '@/hooks/useServices';
import { useSceneStore } from '@/stores/sceneStore';
import { sizes } from '@/theme/tokens';

import { TOUCH_MARGIN } from './planeMetrics';
import type { BeginTouch } from './touch/touchHandlers';
import { type Pointer, TouchTracker } from './touch/TouchTracker';

interface TouchSurfaceProps {
  beginTouch: BeginTouch;
}

function listPointers({ changedTouches }: GestureTouchEvent): Pointer[] {
  return changedTouches.map(({ id, x, y }) => ({ id, x: x - TOUCH_MARGIN, y: y - TOUCH_MARGIN }));
}

/** The pan gesture only delivers the raw touches, which every mode turns into store edits. */
function createGesture(tracker: TouchTracker): PanGesture {
  return Gesture.Pan()
    .withTestId('timeplane')
    .runOnJS(true)
    .onTouchesDown((event) => listPointers(event).forEach((pointer) => tracker.handleDown(pointer)))
    .onTouchesMove((event) => listPointers(event).forEach((pointer) => tracker.handleMove(pointer)))
    .onTouchesUp((event) => listPointers(event).forEach((pointer) => tracker.handleUp(pointer)))
    .onTouchesCancelled(() => tracker.endAllTouches());
}

export function TouchSurface({ beginTouch }: TouchSurfaceProps): ReactElement {
  const { engine } = useServices();
  const { planeSize } = useScreenLayout();
  const triggerCount = useSceneStore((state) => state.triggers.length);
  const playheadCount = useSceneStore((state) => state.playheads.length);

  const tracker = useMemo(() => {
    const touchRadius = sizes.touchTarget / 2 / planeSize;
    return new TouchTracker(beginTouch, { engine, planeSize, touchRadius });
  }, [beginTouch, engine, planeSize]);
  const gesture = useMemo(() => createGesture(tracker), [tracker]);
  useEffect(() => () => tracker.endAllTouches(), [tracker]);

  const contents = `${formatCount(triggerCount, 'trigger')}, ${formatCount(playheadCount, 'playhead')}`;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View accessible role="img" aria-label={`Timeplane, ${contents}`} style={styles.plane} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { ...StyleSheet.absoluteFill, margin: -TOUCH_MARGIN, padding: TOUCH_MARGIN },
  plane: { flex: 1 },
});
