import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { surfaces } from '@/theme/surfaces';
import { motion, palette, radii, sizes, space } from '@/theme/tokens';

import { PressableRow } from './ListRow';
import { Section } from './Section';

const THUMB_ON_OFFSET = 18;

const TOGGLE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['backgroundColor', 'transform'],
  transitionDuration: motion.selectionFadeMs,
};

interface ToggleSectionProps {
  title: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function ToggleSection({ title, detail, isOn, onChange }: ToggleSectionProps): ReactElement {
  const trackStyle = { backgroundColor: isOn ? palette.accent : palette.track };
  const thumbStyle = { transform: [{ translateX: isOn ? THUMB_ON_OFFSET : 0 }] };
  return (
    <Section>
      <PressableRow
        role="switch"
        aria-checked={isOn}
        title={title}
        detail={detail}
        trailing={
          <Animated.View style={[styles.track, trackStyle, TOGGLE_TRANSITION]}>
            <Animated.View style={[surfaces.thumb, thumbStyle, TOGGLE_TRANSITION]} />
          </Animated.View>
        }
        onPress={() => onChange(!isOn)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radii.round,
    padding: space.xxs,
    width: sizes.thumb + THUMB_ON_OFFSET + 2 * space.xxs,
  },
});
