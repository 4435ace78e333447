import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { surfaces } from '@/theme/surfaces';
import { palette, sizes, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { SpringButton, type SpringButtonProps } from './SpringButton';

interface RowContentProps {
  title: string;
  detail?: string;
  detailColor?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface InfoRowProps extends RowContentProps {
  style?: StyleProp<ViewStyle>;
}

type PressableRowProps = RowContentProps & Partial<Omit<SpringButtonProps, 'children'>>;

function RowContent({
  title,
  detail,
  detailColor = palette.textSecondary,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={detailColor}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
}

export function InfoRow({ style, ...content }: InfoRowProps): ReactElement {
  return (
    <View style={[surfaces.card, styles.row, style]}>
      <RowContent {...content} />
    </View>
  );
}

export function PressableRow({
  title,
  detail,
  detailColor,
  leading,
  trailing,
  style,
  ...buttonProps
}: PressableRowProps): ReactElement {
  return (
    <SpringButton
      aria-label={title}
      accessibilityHint={detail}
      style={[surfaces.card, styles.row, style]}
      {...buttonProps}
    >
      <RowContent {...{ title, detail, detailColor, leading, trailing }} />
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.ms,
    minHeight: sizes.row,
    paddingHorizontal: space.section,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
