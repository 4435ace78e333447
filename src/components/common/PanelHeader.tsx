import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { palette, radii, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { HistoryButtons } from './HistoryButtons';

interface PanelHeaderProps {
  title: string;
  titleColor?: string;
  hint: string;
  leading?: ReactNode;
  /** A counter as text, or a button. */
  trailing?: ReactNode;
}

export function PanelHeader({
  title,
  titleColor,
  hint,
  leading,
  trailing,
}: PanelHeaderProps): ReactElement {
  const { hasBars, isPanelNarrow } = useScreenLayout();
  const trailingView =
    typeof trailing === 'string' ? (
      <View style={styles.counter}>
        <AppText variant="valueSmall" color={palette.textSecondary}>
          {trailing}
        </AppText>
      </View>
    ) : (
      trailing
    );
  const hintView = (
    <AppText variant="hint" color={palette.textSecondary}>
      {hint}
    </AppText>
  );
  const isHintBesideButtons = hasBars && leading !== undefined;
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={isPanelNarrow ? 'subtitle' : 'title'}
            color={titleColor}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
          {isHintBesideButtons && hintView}
        </View>
        {!hasBars && <HistoryButtons />}
        {!isPanelNarrow && trailingView}
      </View>
      {!isHintBesideButtons && (
        <View style={styles.row}>
          <View style={styles.text}>{hintView}</View>
          {isPanelNarrow && trailingView}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xxs, width: '100%' },
  row: { alignItems: 'center', flexDirection: 'row', gap: space.xs },
  text: { flex: 1 },
  counter: {
    backgroundColor: palette.cardRaised,
    borderRadius: radii.chip,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
