import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ActionButton } from '@/components/common/ActionButton';
import { AppDialog, DialogHeader } from '@/components/common/AppDialog';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Icon } from '@/components/common/Icon';
import { InfoRow, PressableRow } from '@/components/common/ListRow';
import type { BluetoothPeripheral, BluetoothScanPairing } from '@/midi/MidiOutput';
import { postNotice } from '@/stores/noticeStore';
import { surfaces } from '@/theme/surfaces';
import { iconSizes, palette } from '@/theme/tokens';

import { useBluetoothScan } from './useBluetoothScan';

const PAIRING_DETAILS = {
  idle: 'Tap to pair',
  connecting: 'Pairing…',
  failed: 'Pairing failed. Tap to try again.',
};

interface PeripheralRowProps {
  pairing: BluetoothScanPairing;
  peripheral: BluetoothPeripheral;
  onPaired: () => void;
}

interface BluetoothScanDialogProps {
  pairing: BluetoothScanPairing;
  /** Must keep its identity, or the scan restarts. */
  onError: (error: unknown) => void;
  onRescan: () => void;
  onDismiss: () => void;
}

function PeripheralRow({ pairing, peripheral, onPaired }: PeripheralRowProps): ReactElement {
  const [status, setStatus] = useState<keyof typeof PAIRING_DETAILS>('idle');

  async function connectPeripheral(): Promise<void> {
    setStatus('connecting');
    try {
      await pairing.connect(peripheral.address);
    } catch {
      setStatus('failed');
      return;
    }
    postNotice({
      kind: 'success',
      title: `${peripheral.name} is paired`,
      detail: 'Choose it in the list of outputs.',
    });
    onPaired();
  }

  return (
    <PressableRow
      aria-busy={status === 'connecting'}
      disabled={status === 'connecting'}
      title={peripheral.name}
      detail={PAIRING_DETAILS[status]}
      detailColor={status === 'failed' ? palette.warning : undefined}
      leading={<Icon glyph="bluetooth" color={palette.textSecondary} />}
      trailing={status === 'connecting' && <ActivityIndicator size={iconSizes.sm} />}
      style={surfaces.raised}
      onPress={() => void connectPeripheral()}
    />
  );
}

export function BluetoothScanDialog({
  pairing,
  onError,
  onRescan,
  onDismiss,
}: BluetoothScanDialogProps): ReactElement {
  const { isScanning, peripherals } = useBluetoothScan(pairing, onError);
  return (
    <AppDialog onDismiss={onDismiss}>
      {isScanning || peripherals.length > 0 ? (
        <DialogHeader
          image="bluetooth"
          title="Pair a Bluetooth device"
          detail="Switch it on and keep it nearby."
        />
      ) : (
        <DialogHeader
          image="bluetooth-audio"
          title="No devices found"
          detail="Check that yours is in pairing mode and not connected elsewhere. Android 11 and earlier also need Location on."
        />
      )}
      {peripherals.map((peripheral) => (
        <PeripheralRow
          key={peripheral.address}
          pairing={pairing}
          peripheral={peripheral}
          onPaired={onDismiss}
        />
      ))}
      {isScanning && (
        <InfoRow
          title="Looking for devices…"
          leading={<ActivityIndicator size={iconSizes.md} />}
          style={surfaces.dashed}
        />
      )}
      <ButtonRow>
        <ActionButton label="Close" onPress={onDismiss} />
        {!isScanning && <ActionButton label="Scan again" variant="primary" onPress={onRescan} />}
      </ButtonRow>
    </AppDialog>
  );
}
