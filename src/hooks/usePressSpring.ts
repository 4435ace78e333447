import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion, opacities } from '@/theme/tokens';

interface PressSpring {
  readonly pressStyle: AnimatedStyle<ViewStyle>;
  readonly setPressed: (isPressed: boolean) => void;
}

/** Shrinks a control while it is pressed. With Reduce Motion it dims instead. */
export function usePressSpring(): PressSpring {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - progress.get() * opacities.disabled }
      : { transform: [{ scale: 1 - progress.get() * (1 - motion.pressScale) }] }
  );

  return {
    pressStyle,
    setPressed: (isPressed) => progress.set(withSpring(isPressed ? 1 : 0, motion.pressSpring)),
  };
}
