import { type ReactElement, useEffect, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { createAdjustableProps } from '@/components/common/adjustableProps';
import { getLayer, type LayerId } from '@/core/geometry/layer';
import { computeDistance, PLANE_CENTER, type Point } from '@/core/geometry/plane';
import { setLayerAngle, setLayerDragged, useLayerStore } from '@/stores/layerStore';
import { useTransportStore } from '@/stores/transportStore';

import { DIAL_SIZE, DialFace } from './DialFace';
import { dragLayerToward } from './layerDrag';

const ANGLE_RANGE_DEG = { min: 0, max: 359 };
const SCREEN_READER_STEP_DEG = 15;
/** Within this fraction of the dial's size from its center, a touch's bearing is unstable. */
const DEAD_ZONE_FRACTION = 0.12;

interface AngleDialProps {
  layer: LayerId;
}

function createDialGesture(layer: LayerId): PanGesture {
  function handleDialTouch({ x, y }: Point): void {
    const point = { x: x / DIAL_SIZE, y: y / DIAL_SIZE };
    if (computeDistance(point, PLANE_CENTER) > DEAD_ZONE_FRACTION) dragLayerToward(layer, point);
  }
  // With no minimum distance, the gesture activates before the panel can scroll.
  return Gesture.Pan()
    .withTestId(`dial-${layer}`)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleDialTouch)
    .onUpdate(handleDialTouch)
    .onFinalize(() => setLayerDragged(layer, false));
}

function getWholeAngleDeg(layer: LayerId, { layers } = useLayerStore.getState()): number {
  return Math.round(getLayer(layers, layer).angleDeg) % 360;
}

export function AngleDial({ layer }: AngleDialProps): ReactElement {
  const gesture = useMemo(() => createDialGesture(layer), [layer]);
  useEffect(() => () => setLayerDragged(layer, false), [layer]);

  // While running, the angle can change on every tick, which must not render.
  const isRunning = useTransportStore((state) => state.isRunning);
  const angleDeg = useLayerStore((state) =>
    isRunning ? undefined : getWholeAngleDeg(layer, state)
  );

  function handleAdjust(direction: number): void {
    setLayerAngle(layer, getWholeAngleDeg(layer) + direction * SCREEN_READER_STEP_DEG);
    if (isRunning) AccessibilityInfo.announceForAccessibility(`${getWholeAngleDeg(layer)}°`);
  }

  const adjustableProps = createAdjustableProps({
    label: `Layer ${layer} angle`,
    range: ANGLE_RANGE_DEG,
    value: angleDeg,
    valueText: angleDeg === undefined ? 'Follows playback' : `${angleDeg}°`,
    onAdjust: handleAdjust,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={styles.dial}>
        <DialFace layer={layer} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
});
