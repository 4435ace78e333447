import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconDisc } from '@/components/common/IconDisc';
import { InfoRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useServices } from '@/hooks/useServices';
import { useOutputStore } from '@/midi/outputStore';
import { applyOpacity } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';
import { opacities, palette, sizes, space } from '@/theme/tokens';

import { OutputRow } from './OutputRow';

function NoOutputsCard(): ReactElement {
  const { midiOutput, outputSelector } = useServices().engine;
  const { isShort } = useScreenLayout();
  const listStatus = useOutputStore((state) => state.listStatus);
  const alternative = midiOutput.networkSession
    ? 'enable a network session'
    : 'pair one over Bluetooth';
  const messages = {
    ready: `No MIDI outputs found — connect a device or ${alternative}.`,
    unsupported: 'This device has no MIDI support, so Isochron can’t reach your gear.',
    failed: 'The list of MIDI outputs couldn’t be read.',
  };
  return (
    <View style={[surfaces.dashed, styles.emptyCard, { padding: isShort ? space.md : space.xl }]}>
      <IconDisc
        glyph="midi-port"
        color={palette.warning}
        size={isShort ? sizes.button : sizes.image}
      />
      <AppText variant="lead" isCentered>
        {messages[listStatus]}
      </AppText>
      {listStatus === 'failed' && (
        <ActionButton label="Try again" onPress={() => void outputSelector.refreshOutputs()} />
      )}
    </View>
  );
}

export function OutputList(): ReactElement {
  const outputs = useOutputStore((state) => state.outputs);
  const connection = useOutputStore((state) => state.connection);
  const sortedOutputs = [...outputs].sort((first, second) => first.name.localeCompare(second.name));
  return (
    <Section label={outputs.length > 0 ? 'Outputs' : undefined}>
      {connection.status === 'disconnected' && (
        <InfoRow
          title={`Waiting for ${connection.output.name}`}
          detail="It was disconnected, and will play again as soon as it’s back."
          leading={<Icon glyph="power-plug-off-outline" color={palette.warning} />}
          style={styles.disconnected}
        />
      )}
      {sortedOutputs.map((output) => (
        <OutputRow key={output.id} output={output} />
      ))}
      {outputs.length === 0 && <NoOutputsCard />}
    </Section>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', gap: space.ms, paddingHorizontal: space.md },
  disconnected: {
    backgroundColor: applyOpacity(palette.warning, opacities.hairline),
    borderColor: applyOpacity(palette.warning, opacities.glow),
  },
});
