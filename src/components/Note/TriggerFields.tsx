import type { ReactElement, ReactNode } from 'react';

import { ChipSection } from '@/components/common/ChipSection';
import { formatNoteLength } from '@/components/common/formatting';
import { Grid } from '@/components/common/Grid';
import { OptionChip } from '@/components/common/OptionChip';
import { Section } from '@/components/common/Section';
import { SectionStack } from '@/components/common/SectionStack';
import { TypeTile } from '@/components/common/TypeTile';
import { LAYER_IDS, type LayerId } from '@/core/geometry/layer';
import {
  NOTE_LENGTHS_BEATS,
  TRIGGER_TYPES,
  type TriggerOptions,
  type TriggerType,
} from '@/core/geometry/trigger';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTypePitches } from '@/hooks/useTypePitches';
import { layerColors } from '@/theme/tokens';

interface TriggerFieldsProps {
  options: TriggerOptions;
  onTypeChange: (type: TriggerType) => void;
  onLayerChange: (layer: LayerId) => void;
  onLengthChange: (lengthBeats: number) => void;
  /** Further sections, which follow the last field in its column. */
  children?: ReactNode;
}

/** The options of the next trigger in NOTE, and of the selected one in EDIT. */
export function TriggerFields({
  options,
  onTypeChange,
  onLayerChange,
  onLengthChange,
  children,
}: TriggerFieldsProps): ReactElement {
  const { isPanelNarrow } = useScreenLayout();
  const captions = [...useTypePitches().map(({ pitchName }) => pitchName ?? 'None'), 'Restart'];
  return (
    <>
      <Section label="Type">
        <Grid columnCount={4}>
          {TRIGGER_TYPES.map((type, typeIndex) => (
            <TypeTile
              key={type}
              role="radio"
              aria-label={`Type ${type}`}
              aria-checked={options.type === type}
              accessibilityHint={captions[typeIndex]}
              type={type}
              caption={captions[typeIndex]}
              captionVariant={type === 'T' ? 'option' : 'value'}
              isSelected={options.type === type}
              onPress={() => onTypeChange(type)}
            />
          ))}
        </Grid>
      </Section>
      <SectionStack>
        <Section label="Layer">
          <Grid columnCount={LAYER_IDS.length}>
            {LAYER_IDS.map((layer) => (
              <OptionChip
                key={layer}
                role="radio"
                variant="option"
                label={`Layer ${layer}`}
                accessibilityLabel={`Layer ${layer}`}
                dotColor={layerColors[layer]}
                isSelected={options.layer === layer}
                onPress={() => onLayerChange(layer)}
              />
            ))}
          </Grid>
        </Section>
        <ChipSection
          label="Note length"
          options={NOTE_LENGTHS_BEATS}
          formatOption={formatNoteLength}
          variant={isPanelNarrow ? 'valueSmall' : 'value'}
          isSelected={(lengthBeats) => options.lengthBeats === lengthBeats}
          onPress={onLengthChange}
        />
        {children}
      </SectionStack>
    </>
  );
}
