import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconGlyph } from '@/components/common/Icon';
import { PressableRow } from '@/components/common/ListRow';
import { useServices } from '@/hooks/useServices';
import type { MidiErrorCode, OutputInfo, OutputTransport } from '@/midi/MidiOutput';
import { type Connection, useOutputStore } from '@/midi/outputStore';
import { applyOpacity } from '@/theme/colors';
import { iconSizes, opacities, palette } from '@/theme/tokens';

const TRANSPORTS: Record<OutputTransport, { label: string; glyph: IconGlyph }> = {
  usb: { label: 'USB', glyph: 'usb' },
  bluetooth: { label: 'Bluetooth', glyph: 'bluetooth' },
  network: { label: 'Network', glyph: 'wifi' },
  virtual: { label: 'App on this device', glyph: 'application-outline' },
};

const FAILURE_REASONS: Partial<Record<MidiErrorCode, string>> = {
  ERR_OUTPUT_BUSY: 'Another app is using it.',
  ERR_OUTPUT_NOT_FOUND: 'It is no longer connected.',
};

const STATUS_MARKS: Partial<Record<Connection['status'], ReactElement>> = {
  connecting: <ActivityIndicator size={iconSizes.sm} />,
  connected: <Icon glyph="check-circle" color={palette.wave} />,
  failed: <Icon glyph="alert" color={palette.warning} />,
};

interface OutputRowProps {
  output: OutputInfo;
}

function describeOutput(output: OutputInfo, connection: Connection | null): string {
  if (connection?.status === 'connecting') return 'Connecting…';
  if (connection?.status !== 'failed') return TRANSPORTS[output.transport].label;
  const reason = connection.errorCode && FAILURE_REASONS[connection.errorCode];
  return `${reason ?? 'It couldn’t be opened.'} Tap to try again.`;
}

export function OutputRow({ output }: OutputRowProps): ReactElement {
  const { outputSelector } = useServices().engine;
  const connection = useOutputStore((state) =>
    state.connection.output?.id === output.id ? state.connection : null
  );
  const status = connection?.status ?? 'none';
  return (
    <PressableRow
      role="radio"
      aria-checked={status === 'connected'}
      aria-busy={status === 'connecting'}
      title={output.name}
      detail={describeOutput(output, connection)}
      detailColor={status === 'failed' ? palette.warning : undefined}
      leading={<Icon glyph={TRANSPORTS[output.transport].glyph} color={palette.textSecondary} />}
      trailing={STATUS_MARKS[status]}
      style={[status === 'connected' && styles.connected, status === 'failed' && styles.failed]}
      onPress={() => outputSelector.selectOutput(output)}
    />
  );
}

const styles = StyleSheet.create({
  connected: {
    backgroundColor: applyOpacity(palette.accent, opacities.tint),
    borderColor: palette.accent,
  },
  failed: { borderColor: applyOpacity(palette.warning, opacities.glow) },
});
