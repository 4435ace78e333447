import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, palette, textStyles } from '@/theme/tokens';

export type TextVariant = keyof typeof textStyles;

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant,
  color = palette.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        isCentered && styles.centered,
        textProps.adjustsFontSizeToFit && styles.shrinkable,
        { color },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  text: { includeFontPadding: false, userSelect: 'none' },
  // A fixed line height does not shrink with the font, and iOS can then find no size that fits.
  shrinkable: { lineHeight: undefined },
  centered: { textAlign: 'center' },
});
