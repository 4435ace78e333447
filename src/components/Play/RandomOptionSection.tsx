import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ChipSection, type ChipSectionProps } from '@/components/common/ChipSection';
import { Icon } from '@/components/common/Icon';
import { palette, space } from '@/theme/tokens';

interface RandomOptionSectionProps<Option> extends Pick<
  ChipSectionProps<Option>,
  'label' | 'options' | 'formatOption' | 'columnCount' | 'variant' | 'footnote'
> {
  enabledOptions: readonly Option[];
  /** When the playhead picks among the enabled options. */
  pickedAt: 'start' | 'hit';
  onChange: (enabledOptions: readonly Option[]) => void;
}

/** A multi-select row of chips. The last enabled chip cannot be turned off. */
export function RandomOptionSection<Option>({
  enabledOptions,
  pickedAt,
  onChange,
  ...sectionProps
}: RandomOptionSectionProps<Option>): ReactElement {
  function toggleOption(toggledOption: Option): void {
    const newOptions = sectionProps.options.filter(
      (option) => enabledOptions.includes(option) !== (option === toggledOption)
    );
    if (newOptions.length > 0) onChange(newOptions);
  }

  const annotation = enabledOptions.length > 1 && (
    <View style={styles.annotation}>
      <Icon glyph="dice-3-outline" size="xs" color={palette.textSecondary} />
      <AppText variant="caption" color={palette.textSecondary}>
        random at each {pickedAt}
      </AppText>
    </View>
  );
  return (
    <ChipSection
      role="checkbox"
      annotation={annotation}
      isSelected={(option) => enabledOptions.includes(option)}
      onPress={toggleOption}
      {...sectionProps}
    />
  );
}

const styles = StyleSheet.create({
  annotation: { alignItems: 'center', flexDirection: 'row', gap: space.xs },
});
