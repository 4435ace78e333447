import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createAdjustableProps } from '@/components/common/adjustableProps';
import { AppText } from '@/components/common/AppText';
import { StatusDot } from '@/components/common/StatusDot';
import { MOD_VALUE_RANGE } from '@/core/settings';
import { setModValue, usePreferencesStore } from '@/stores/preferencesStore';
import { createHaloStyle } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';
import { palette, radii, sizes, space } from '@/theme/tokens';

const SCREEN_READER_STEP = 8;

interface ModSliderProps {
  channel: number;
  /** Of the whole card, all of which takes touches. */
  height: number;
  isCompact: boolean;
  isInUse: boolean;
}

export const ModSlider = memo(function ModSlider({
  channel,
  height,
  isCompact,
  isInUse,
}: ModSliderProps): ReactElement {
  const value = usePreferencesStore((state) => state.modValues[channel - 1]);
  const labelHeight = isCompact ? space.lg : sizes.touchTarget;
  const trackTop = labelHeight + sizes.thumb / 2;
  const trackHeight = height - 2 * trackTop;
  const fillHeight = (trackHeight * value) / MOD_VALUE_RANGE.max;

  const gesture = useMemo(() => {
    const moveThumb = ({ y }: { y: number }): void =>
      setModValue(channel, (1 - (y - trackTop) / trackHeight) * MOD_VALUE_RANGE.max);
    return Gesture.Pan()
      .withTestId(`mod-${channel}`)
      .runOnJS(true)
      .minDistance(0)
      .onBegin(moveThumb)
      .onUpdate(moveThumb);
  }, [channel, trackTop, trackHeight]);

  const adjustableProps = createAdjustableProps({
    label: `Mod wheel, channel ${channel}`,
    range: MOD_VALUE_RANGE,
    value,
    valueText: `${value}`,
    onAdjust: (direction) => setModValue(channel, value + direction * SCREEN_READER_STEP),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={[surfaces.translucent, styles.card, { height }]}>
        <View style={[styles.label, { height: labelHeight }]}>
          <AppText
            variant={isCompact ? 'valueSmall' : 'valueMedium'}
            color={value > 0 ? palette.text : palette.textSecondary}
          >
            {value}
          </AppText>
        </View>
        <View style={[styles.track, { height: trackHeight }]}>
          <View style={[styles.fill, { height: fillHeight }]} />
          <View style={[surfaces.thumb, styles.thumb, { bottom: fillHeight - sizes.thumb / 2 }]} />
        </View>
        <View style={[styles.label, { height: labelHeight }]}>
          {isInUse && <StatusDot color={palette.connected} />}
          <AppText variant="valueSmall" color={palette.textSoft} numberOfLines={1}>
            {isCompact ? channel : `CH ${channel}`}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center', flex: 1, justifyContent: 'space-between' },
  label: { alignItems: 'center', flexDirection: 'row', gap: space.xs },
  track: {
    alignItems: 'center',
    backgroundColor: palette.track,
    borderRadius: radii.round,
    justifyContent: 'flex-end',
    width: sizes.track,
  },
  fill: {
    ...createHaloStyle(palette.accentBright, space.sm),
    backgroundColor: palette.accentBright,
    borderRadius: radii.round,
    width: sizes.track,
  },
  thumb: { position: 'absolute' },
});
