import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { Stepper } from '@/components/common/Stepper';
import { ValueSlider } from '@/components/common/ValueSlider';
import { BPM_RANGE } from '@/core/settings';
import { setBpm, usePreferencesStore } from '@/stores/preferencesStore';

function stepBpm(delta: number): void {
  setBpm(usePreferencesStore.getState().bpm + delta);
}

export function ClockSection(): ReactElement {
  const bpm = usePreferencesStore((state) => state.bpm);
  return (
    <Section label="Clock">
      <Stepper
        name="BPM"
        value={bpm}
        range={BPM_RANGE}
        valueText={`${bpm}`}
        valueVariant="valueHuge"
        caption="BPM"
        onStep={stepBpm}
      />
      <ValueSlider
        label="Tempo"
        range={BPM_RANGE}
        value={bpm}
        valueText={`${bpm} BPM`}
        screenReaderStep={5}
        onChange={setBpm}
      />
    </Section>
  );
}
