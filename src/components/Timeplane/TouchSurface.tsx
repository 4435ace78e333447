import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { formatCount } from '@/components/common/formatting';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useServices } from '@/hooks/useServices';
import { useSceneStore } from '@/stores/sceneStore';
import { sizes } from '@/theme/tokens';

import type { BeginTouch } from './touch/touchHandlers';
import { TouchTracker } from './touch/TouchTracker';

interface TouchSurfaceProps {
  beginTouch: BeginTouch;
}

/** The pan gesture only delivers the raw touches, which every mode turns into store edits. */
function createGesture(tracker: TouchTracker): PanGesture {
  return Gesture.Pan()
    .withTestId('timeplane')
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) =>
      changedTouches.forEach((touch) => tracker.handleDown(touch))
    )
    .onTouchesMove(({ changedTouches }) =>
      changedTouches.forEach((touch) => tracker.handleMove(touch))
    )
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach((touch) => tracker.handleUp(touch)))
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
      <View
        accessible
        role="img"
        aria-label={`Timeplane, ${contents}`}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
