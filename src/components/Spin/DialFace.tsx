import { memo, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';

import { createTickPath } from '@/components/common/tickPath';
import type { LayerId } from '@/core/geometry/layer';
import { usePlaybackAnimation } from '@/hooks/usePlaybackAnimation';
import { getDisplayedAnglesDeg } from '@/playback/keyframes';
import { surfaces } from '@/theme/surfaces';
import { layerColors, palette, sizes, space, textStyles } from '@/theme/tokens';

export const DIAL_SIZE = 152;
const CENTER = DIAL_SIZE / 2;
const RING_RADIUS = CENTER - sizes.thumb / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: sizes.track };
const TICK_PATH = createTickPath({
  size: DIAL_SIZE,
  radius: RING_RADIUS - space.ms,
  tickLength: space.grid,
  tickCount: 12,
});

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
// Unlike `Text`, a `TextInput` takes its content as a prop, which the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface DialFaceProps {
  layer: LayerId;
}

/** Shows the layer's angle on screen, and follows it on the UI thread. */
export const DialFace = memo(function DialFace({ layer }: DialFaceProps): ReactElement {
  const { tracks, timeMs } = usePlaybackAnimation();
  const color = layerColors[layer];
  const angleDeg = useDerivedValue(() => getDisplayedAnglesDeg(tracks.get(), timeMs.get())[layer]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - angleDeg.get() / 360),
  }));
  const armStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get().toFixed(2)}deg` }],
  }));
  const readoutProps = useAnimatedProps(() => {
    const text = `${Math.round(angleDeg.get()) % 360}°`;
    return { text, defaultValue: text };
  });

  return (
    <View aria-hidden style={styles.face}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={styles.ring}>
        <Circle {...RING} fill={palette.panel} stroke={palette.track} />
        <Path d={TICK_PATH} stroke={palette.track} strokeWidth={space.xxs} />
        <AnimatedCircle
          {...RING}
          fill="none"
          stroke={color}
          strokeDasharray={CIRCUMFERENCE}
          strokeLinecap="round"
          animatedProps={arcProps}
        />
      </Svg>
      <Animated.View style={[styles.arm, armStyle]}>
        <View style={[surfaces.thumb, { backgroundColor: color }]} />
      </Animated.View>
      <AnimatedTextInput
        readOnly
        allowFontScaling={false}
        tabIndex={-1}
        style={styles.readout}
        animatedProps={readoutProps}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  face: { height: DIAL_SIZE, justifyContent: 'center', pointerEvents: 'none', width: DIAL_SIZE },
  // An SVG circle begins at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  arm: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  readout: {
    color: palette.text,
    fontFamily: textStyles.valueLarge.fontFamily,
    fontSize: textStyles.valueLarge.fontSize,
    padding: 0,
    position: 'absolute',
    textAlign: 'center',
    width: DIAL_SIZE,
  },
});
