import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { usePressSpring } from '@/hooks/usePressSpring';
import { motion } from '@/theme/tokens';

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

const SELECTION_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['backgroundColor', 'borderColor'],
  transitionDuration: motion.selectionFadeMs,
};

export interface SpringButtonProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every custom control: it springs when pressed and fades between its colors. */
export function SpringButton({
  role = 'button',
  style,
  onPressOut,
  ...pressableProps
}: SpringButtonProps): ReactElement {
  const { pressStyle, setPressed } = usePressSpring();
  return (
    <ReanimatedPressable
      role={role}
      style={[style, SELECTION_TRANSITION, pressStyle]}
      onPressIn={() => setPressed(true)}
      onPressOut={(event) => {
        setPressed(false);
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}
