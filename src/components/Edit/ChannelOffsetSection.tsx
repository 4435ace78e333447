import type { ReactElement } from 'react';

import { formatSigned } from '@/components/common/formatting';
import { Section } from '@/components/common/Section';
import { Stepper } from '@/components/common/Stepper';
import { applyChannelOffset } from '@/core/channels';
import { CHANNEL_OFFSET_RANGE } from '@/core/settings';
import { setChannelOffset, usePreferencesStore } from '@/stores/preferencesStore';

function stepChannelOffset(delta: number): void {
  setChannelOffset(usePreferencesStore.getState().channelOffset + delta);
}

export function ChannelOffsetSection(): ReactElement {
  const channelOffset = usePreferencesStore((state) => state.channelOffset);
  return (
    <Section label="Channel offset">
      <Stepper
        name="channel offset"
        value={channelOffset}
        range={CHANNEL_OFFSET_RANGE}
        valueText={formatSigned(channelOffset)}
        valueVariant="valueLarge"
        caption={`Channel 1 goes out on ${applyChannelOffset(1, channelOffset)}`}
        onStep={stepChannelOffset}
      />
    </Section>
  );
}
