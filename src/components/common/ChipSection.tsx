import type { ReactElement, ReactNode } from 'react';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { palette, sizes, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Grid } from './Grid';
import { OptionChip, type OptionChipProps } from './OptionChip';
import { Section } from './Section';

export interface ChipSectionProps<Option> {
  label: string;
  annotation?: ReactNode;
  footnote?: string;
  options: readonly Option[];
  formatOption: (option: Option) => string;
  role?: OptionChipProps['role'];
  variant?: OptionChipProps['variant'];
  /** Defaults to one row. A row is halved if its chips would be too narrow to touch. */
  columnCount?: number;
  isSelected?: (option: Option) => boolean;
  isDisabled?: (option: Option) => boolean;
  onPress: (option: Option) => void;
}

export function ChipSection<Option>({
  label,
  annotation,
  footnote = '',
  options,
  formatOption,
  role = 'radio',
  variant,
  columnCount = options.length,
  isSelected,
  isDisabled,
  onPress,
}: ChipSectionProps<Option>): ReactElement {
  const { sectionWidth, isPanelNarrow } = useScreenLayout();
  const isTooNarrow = (sectionWidth + space.grid) / columnCount < sizes.compactTouchTarget;
  return (
    <Section label={label} annotation={annotation}>
      <Grid
        columnCount={isTooNarrow ? Math.ceil(columnCount / 2) : columnCount}
        gap={isPanelNarrow ? space.xs : space.grid}
      >
        {options.map((option) => (
          <OptionChip
            key={String(option)}
            role={role}
            label={formatOption(option)}
            accessibilityLabel={`${label} ${formatOption(option)}`}
            variant={variant}
            isSelected={isSelected?.(option)}
            isDisabled={isDisabled?.(option)}
            onPress={() => onPress(option)}
          />
        ))}
      </Grid>
      {footnote !== '' && (
        <AppText variant="caption" color={palette.textSecondary}>
          {footnote}
        </AppText>
      )}
    </Section>
  );
}
