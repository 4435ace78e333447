import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { palette, space } from '@/theme/tokens';

import { AppText } from './AppText';

interface SectionHeadingProps {
  label: string;
  color?: string;
  /** Shown opposite the label. */
  annotation?: ReactNode;
}

interface SectionProps extends Partial<Omit<SectionHeadingProps, 'color'>> {
  /** Applies in a panel of one column. */
  isAtBottom?: boolean;
  /** Applies in a panel of two columns. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function SectionHeading({
  label,
  color = palette.textSecondary,
  annotation,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="section" color={color} style={styles.label}>
        {label}
      </AppText>
      {typeof annotation === 'string' ? (
        <AppText variant="caption" color={palette.textSecondary}>
          {annotation}
        </AppText>
      ) : (
        annotation
      )}
    </View>
  );
}

/** One block of a panel. A wide panel flows its sections into two columns. */
export function Section({
  label,
  annotation,
  isAtBottom,
  isFullWidth,
  children,
}: SectionProps): ReactElement {
  const { sectionWidth, panelColumnCount } = useScreenLayout();
  return (
    <View
      style={[
        styles.section,
        { width: isFullWidth ? '100%' : sectionWidth },
        isAtBottom && panelColumnCount === 1 && styles.bottom,
      ]}
    >
      {label && <SectionHeading label={label} annotation={annotation} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.grid },
  bottom: { marginTop: 'auto' },
  heading: {
    alignItems: 'center',
    columnGap: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  label: { textTransform: 'uppercase' },
});
