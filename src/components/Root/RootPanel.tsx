import type { ReactElement } from 'react';

import { ChipSection } from '@/components/common/ChipSection';
import { formatSigned } from '@/components/common/formatting';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Section } from '@/components/common/Section';
import { Stepper } from '@/components/common/Stepper';
import { formatPitch } from '@/core/pitch/pitchNames';
import { isPitchInRange, PITCH_RANGE } from '@/core/pitch/pitchTable';
import { transposeRoot } from '@/stores/edits/pitchEdits';
import { useSceneStore } from '@/stores/sceneStore';

const TRANSPOSITIONS_SEMITONES = [-12, -7, -5, 5, 7, 12];

export function RootPanel(): ReactElement {
  const root = useSceneStore((state) => state.pitch.root);
  return (
    <>
      <PanelHeader title="Root" hint="Changing the root transposes every type." />
      <Section>
        <Stepper
          name="root"
          value={root}
          range={PITCH_RANGE}
          valueText={formatPitch(root)}
          valueVariant="valueHuge"
          caption={`MIDI note ${root}`}
          onStep={transposeRoot}
        />
      </Section>
      <ChipSection
        role="button"
        label="Transpose"
        annotation="semitones"
        options={TRANSPOSITIONS_SEMITONES}
        formatOption={formatSigned}
        isDisabled={(semitones) => !isPitchInRange(root + semitones)}
        onPress={(semitones) => transposeRoot(semitones)}
      />
    </>
  );
}
