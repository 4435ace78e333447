import { type ReactElement, useCallback, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { Section } from '@/components/common/Section';
import { useServices } from '@/hooks/useServices';
import { getMidiErrorCode } from '@/midi/errorCodes';
import type { MidiErrorCode } from '@/midi/MidiOutput';

import { BluetoothErrorDialog } from './BluetoothErrorDialog';
import { BluetoothScanDialog } from './BluetoothScanDialog';

type PairingState =
  | { readonly status: 'idle' | 'scanning' }
  | { readonly status: 'failed'; readonly errorCode: MidiErrorCode | undefined };

export function BluetoothSection(): ReactElement {
  const pairing = useServices().engine.midiOutput.bluetoothPairing;
  const [state, setState] = useState<PairingState>({ status: 'idle' });
  const [scanCount, setScanCount] = useState(0);

  const handleError = useCallback((error: unknown) => {
    setState({ status: 'failed', errorCode: getMidiErrorCode(error) });
  }, []);

  function closeDialog(): void {
    setState({ status: 'idle' });
  }

  function startPairing(): void {
    if (pairing.kind === 'sheet') {
      closeDialog();
      pairing.presentSheet().catch(handleError);
    } else {
      setScanCount(scanCount + 1);
      setState({ status: 'scanning' });
    }
  }

  return (
    <Section>
      <ActionButton label="Pair a Bluetooth device" glyph="bluetooth" onPress={startPairing} />
      {state.status === 'scanning' && pairing.kind === 'scan' && (
        <BluetoothScanDialog
          key={scanCount}
          pairing={pairing}
          onError={handleError}
          onRescan={startPairing}
          onDismiss={closeDialog}
        />
      )}
      {state.status === 'failed' && (
        <BluetoothErrorDialog
          errorCode={state.errorCode}
          onRetry={startPairing}
          onDismiss={closeDialog}
        />
      )}
    </Section>
  );
}
