import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: motion.viewFadeMs }));
  }, [opacity]);

  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
