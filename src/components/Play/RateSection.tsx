import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { ValueSlider } from '@/components/common/ValueSlider';
import { RATE_RANGE } from '@/core/settings';
import { setRate, usePreferencesStore } from '@/stores/preferencesStore';

/** The slider is logarithmic: this many steps double the rate. */
const STEPS_PER_DOUBLING = 48;

function toSliderValue(rate: number): number {
  return Math.round(Math.log2(rate) * STEPS_PER_DOUBLING);
}

const SLIDER_RANGE = { min: toSliderValue(RATE_RANGE.min), max: toSliderValue(RATE_RANGE.max) };
const DETENTS = [0.5, 1, 2].map(toSliderValue);

export function RateSection(): ReactElement {
  const rate = usePreferencesStore((state) => state.rate);
  const rateText = `×${rate.toFixed(2)}`;
  return (
    <Section
      label="Rate · all playheads"
      annotation={<AppText variant="value">{rateText}</AppText>}
    >
      <ValueSlider
        label="Rate"
        range={SLIDER_RANGE}
        value={toSliderValue(rate)}
        valueText={rateText}
        detents={DETENTS}
        screenReaderStep={STEPS_PER_DOUBLING / 4}
        onChange={(sliderValue) => setRate(2 ** (sliderValue / STEPS_PER_DOUBLING))}
      />
    </Section>
  );
}
