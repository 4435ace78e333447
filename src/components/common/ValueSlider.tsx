import Slider from '@react-native-community/slider';
import { type ReactElement, useMemo } from 'react';
import { type DimensionValue, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampToRange, type Range } from '@/core/math';
import { surfaces } from '@/theme/surfaces';
import { palette, radii, sizes, space } from '@/theme/tokens';

import { createAdjustableProps } from './adjustableProps';

/** The thumb snaps to a detent that is within this fraction of the range. */
const DETENT_FRACTION = 0.02;

interface ValueSliderProps {
  label: string;
  /** The slider moves in steps of 1. */
  range: Range;
  value: number;
  valueText: string;
  /** The value from which the track is filled. Defaults to `range.min`. */
  fillOrigin?: number;
  color?: string;
  detents?: readonly number[];
  screenReaderStep: number;
  onChange: (value: number) => void;
}

/**
 * The platform's slider takes the touches but is transparent, because it can draw neither detents
 * nor a fill from the middle. It reads a value of 0 as unset, so its positions are offsets from
 * `range.min`.
 */
export function ValueSlider({
  label,
  range,
  value,
  valueText,
  fillOrigin = range.min,
  color = palette.accent,
  detents = [],
  screenReaderStep,
  onChange,
}: ValueSliderProps): ReactElement {
  // On Android, only a native gesture is not cancelled by a scrolling parent or a concurrent pan.
  const gesture = useMemo(
    () =>
      Gesture.Native()
        .shouldActivateOnStart(true)
        .disallowInterruption(true)
        .shouldCancelWhenOutside(false),
    []
  );
  const span = range.max - range.min;
  const toPercent = (length: number): DimensionValue => `${(100 * length) / span}%`;
  const fillStyle = {
    backgroundColor: color,
    left: toPercent(Math.min(value, fillOrigin) - range.min),
    width: toPercent(Math.abs(value - fillOrigin)),
  };

  function handlePositionChange(position: number): void {
    const newValue = range.min + position;
    const detent = detents.find((other) => Math.abs(other - newValue) < span * DETENT_FRACTION);
    onChange(detent ?? newValue);
  }

  function handleAdjust(direction: number): void {
    const stepIndex = Math.round(value / screenReaderStep) + direction;
    onChange(clampToRange(stepIndex * screenReaderStep, range));
  }

  return (
    <View
      {...createAdjustableProps({ label, range, value, valueText, onAdjust: handleAdjust })}
      style={styles.container}
    >
      <View style={styles.track}>
        {detents.map((detent) => (
          <View key={detent} style={[styles.detent, { left: toPercent(detent - range.min) }]} />
        ))}
        <View style={[styles.fill, fillStyle]} />
        <View style={[surfaces.thumb, styles.thumb, { left: toPercent(value - range.min) }]} />
      </View>
      <GestureDetector gesture={gesture}>
        <View aria-hidden collapsable={false} style={styles.touchArea}>
          <Slider
            tapToSeek
            step={1}
            maximumValue={span}
            value={value - range.min}
            minimumTrackTintColor={palette.transparent}
            maximumTrackTintColor={palette.transparent}
            thumbTintColor={palette.transparent}
            thumbSize={sizes.touchTarget}
            style={Platform.select<ViewStyle>({
              android: styles.androidSlider,
              ios: styles.iosSlider,
              default: styles.touchArea,
            })}
            onValueChange={handlePositionChange}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  touchArea: { height: sizes.touchTarget, justifyContent: 'center' },
  // Android's slider keeps its own height of about 18 dp, so it is stretched over the touch area.
  androidSlider: { transform: [{ scaleY: 2.4 }] },
  // An iOS drag starts only on the thumb. This margin centers the large thumb on the drawn one.
  iosSlider: { marginHorizontal: (sizes.thumb - sizes.touchTarget) / 2 },
  track: {
    backgroundColor: palette.track,
    borderRadius: radii.round,
    height: sizes.track,
    justifyContent: 'center',
    left: sizes.thumb / 2,
    position: 'absolute',
    right: sizes.thumb / 2,
  },
  fill: { borderRadius: radii.round, height: sizes.track, position: 'absolute' },
  thumb: { marginLeft: -sizes.thumb / 2, position: 'absolute' },
  detent: {
    backgroundColor: palette.track,
    borderRadius: radii.round,
    height: space.ms,
    marginLeft: -space.xxs / 2,
    position: 'absolute',
    width: space.xxs,
  },
});
