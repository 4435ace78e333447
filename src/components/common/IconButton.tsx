import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { opacities, palette, radii, sizes } from '@/theme/tokens';

import { Icon, type IconGlyph } from './Icon';
import { SpringButton, type SpringButtonProps } from './SpringButton';

interface IconButtonProps extends Omit<SpringButtonProps, 'children' | 'style'> {
  glyph: IconGlyph;
  color?: string;
  isFilled?: boolean;
}

export function IconButton({
  glyph,
  color = palette.text,
  isFilled = false,
  ...buttonProps
}: IconButtonProps): ReactElement {
  const iconColor = buttonProps.disabled ? applyOpacity(color, opacities.selected) : color;
  return (
    <SpringButton style={[styles.button, isFilled && styles.filled]} {...buttonProps}>
      <Icon glyph={glyph} color={iconColor} />
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  filled: { backgroundColor: palette.border },
});
