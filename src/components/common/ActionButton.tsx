import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { usePressSpring } from '@/hooks/usePressSpring';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { MAX_FONT_SCALE, palette, radii, sizes, space, textStyles } from '@/theme/tokens';

import { Icon, type IconGlyph } from './Icon';

interface ActionButtonProps {
  label: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  glyph?: IconGlyph;
  variant?: 'default' | 'primary' | 'destructive';
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionButton({
  label,
  accessibilityLabel = label,
  glyph,
  variant = 'default',
  isDisabled = false,
  onPress,
}: ActionButtonProps): ReactElement {
  const { pressStyle, setPressed } = usePressSpring();
  const { isPanelNarrow } = useScreenLayout();
  // Paper truncates a label that does not fit, so a narrow panel omits the icon beside scaled text.
  const isIconShown = useWindowDimensions().fontScale <= 1 || !isPanelNarrow;
  return (
    <Animated.View style={pressStyle}>
      <Button
        compact
        mode={variant === 'primary' && !isDisabled ? 'contained' : 'outlined'}
        buttonColor={variant === 'primary' ? palette.accent : palette.card}
        textColor={variant === 'destructive' ? palette.destructive : palette.text}
        icon={
          glyph && isIconShown
            ? ({ color }) => <Icon glyph={glyph} size="sm" color={color} />
            : undefined
        }
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disabled={isDisabled}
        style={[styles.button, variant === 'primary' && !isDisabled && styles.primary]}
        contentStyle={styles.content}
        labelStyle={styles.label}
        onPress={() => onPress()}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
      >
        {label}
      </Button>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { borderColor: palette.track, borderRadius: radii.card, borderWidth: sizes.border },
  primary: { borderColor: palette.accent },
  content: { minHeight: sizes.button - 2 * sizes.border, paddingHorizontal: space.grid },
  label: textStyles.strong,
});
