import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconGlyph } from '@/components/common/Icon';
import { SpringButton } from '@/components/common/SpringButton';
import { StatusDot } from '@/components/common/StatusDot';
import { createHaloStyle, createSelectedStyle } from '@/theme/colors';
import { palette, radii, sizes, space } from '@/theme/tokens';

const ACTIVE_ICON_COLORS = {
  accent: palette.wave,
  warning: palette.warning,
  neutral: palette.text,
} as const;

interface RailButtonProps {
  label: string;
  glyph: IconGlyph;
  tone: keyof typeof ACTIVE_ICON_COLORS;
  isActive: boolean;
  /** Shown as a dot, and read out by screen readers. */
  warning?: string;
  onPress: () => void;
}

export function RailButton({
  label,
  glyph,
  tone,
  isActive,
  warning,
  onPress,
}: RailButtonProps): ReactElement {
  return (
    <SpringButton
      aria-label={label}
      aria-selected={isActive}
      accessibilityHint={warning}
      style={[styles.button, isActive && styles[tone]]}
      onPress={onPress}
    >
      <Icon glyph={glyph} color={isActive ? ACTIVE_ICON_COLORS[tone] : palette.textTertiary} />
      <AppText
        variant="rail"
        color={isActive ? palette.text : palette.textTertiary}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label.toUpperCase()}
      </AppText>
      {warning && (
        <View testID="warning-dot" style={styles.warningDot}>
          <StatusDot color={palette.warning} />
        </View>
      )}
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: palette.transparent,
    borderColor: palette.transparent,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    flex: 1,
    gap: space.xxs,
    justifyContent: 'center',
    maxHeight: sizes.row - space.sm,
    minHeight: sizes.touchTarget,
  },
  accent: { ...createSelectedStyle(palette.accent), ...createHaloStyle(palette.accent, space.ms) },
  warning: createSelectedStyle(palette.warning),
  neutral: { backgroundColor: palette.cardRaised },
  warningDot: { position: 'absolute', right: '14%', top: space.grid },
});
