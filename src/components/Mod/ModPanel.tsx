import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { InfoRow } from '@/components/common/ListRow';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Section } from '@/components/common/Section';
import { StatusDot } from '@/components/common/StatusDot';
import { formatList } from '@/core/formatList';
import { resetModValues } from '@/stores/preferencesStore';
import { palette } from '@/theme/tokens';

import { useChannelsInUse } from './useChannelsInUse';

function describeChannels(channels: readonly number[]): string {
  if (channels.length === 0) return 'No channel is in use';
  if (channels.length === 1) return `Channel ${channels[0]} is in use`;
  return `Channels ${formatList(channels)} are in use`;
}

export function ModPanel(): ReactElement {
  const channels = useChannelsInUse();
  const isAnyInUse = channels.length > 0;
  return (
    <>
      <PanelHeader title="Mod wheel" hint="Each slider sends CC 1 on its own channel." />
      <Section>
        <InfoRow
          leading={<StatusDot color={isAnyInUse ? palette.connected : palette.textTertiary} />}
          title={describeChannels(channels)}
          detail={isAnyInUse ? 'Your playheads send notes there' : 'Add a playhead in PLAY'}
        />
      </Section>
      <Section>
        <ActionButton label="Reset all to 0" glyph="restore" onPress={resetModValues} />
      </Section>
    </>
  );
}
