import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, createSelectedStyle } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';
import { opacities, palette, radii, sizes, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { SpringButton } from './SpringButton';
import { StatusDot } from './StatusDot';

export interface OptionChipProps {
  role: 'radio' | 'checkbox' | 'button';
  label: string;
  accessibilityLabel: string;
  /** Words are set in the text face, and values in the monospace face. */
  variant?: 'option' | 'value' | 'valueSmall';
  dotColor?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionChip({
  role,
  label,
  accessibilityLabel,
  variant = 'value',
  dotColor,
  isSelected,
  isDisabled,
  onPress,
}: OptionChipProps): ReactElement {
  const color = isSelected ? palette.text : palette.textSecondary;
  return (
    <SpringButton
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={space.grid / 2}
      style={[surfaces.card, styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {dotColor && <StatusDot color={dotColor} />}
      <AppText
        variant={variant}
        color={isDisabled ? applyOpacity(color, opacities.disabled) : color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radii.chip,
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  selected: createSelectedStyle(),
  label: { flexShrink: 1 },
});
