import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppDialog, DialogHeader } from '@/components/common/AppDialog';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useServices } from '@/hooks/useServices';
import type { MidiErrorCode } from '@/midi/MidiOutput';

interface ErrorText {
  readonly title: string;
  readonly detail: string;
}

const ERROR_TEXTS: Partial<Record<MidiErrorCode, ErrorText>> = {
  ERR_BLUETOOTH_OFF: {
    title: 'Bluetooth is off',
    detail: 'Switch it on in your quick settings, then try again.',
  },
  ERR_BLUETOOTH_PERMISSION_DENIED: {
    title: 'Bluetooth isn’t allowed',
    detail:
      'Isochron needs your permission to find MIDI devices nearby. You can give it in Settings.',
  },
  ERR_BLUETOOTH_UNSUPPORTED: {
    title: 'No Bluetooth MIDI here',
    detail: 'This device doesn’t support it. Connect your gear over USB instead.',
  },
};

const UNKNOWN_ERROR_TEXT: ErrorText = {
  title: 'Pairing couldn’t start',
  detail: 'Check that Bluetooth is on, then try again.',
};

interface BluetoothErrorDialogProps {
  errorCode: MidiErrorCode | undefined;
  onRetry: () => void;
  onDismiss: () => void;
}

export function BluetoothErrorDialog({
  errorCode,
  onRetry,
  onDismiss,
}: BluetoothErrorDialogProps): ReactElement {
  const { midiOutput } = useServices().engine;
  const text = (errorCode && ERROR_TEXTS[errorCode]) ?? UNKNOWN_ERROR_TEXT;
  const isDenied = errorCode === 'ERR_BLUETOOTH_PERMISSION_DENIED';
  const canRetry = !isDenied && errorCode !== 'ERR_BLUETOOTH_UNSUPPORTED';

  function openSettings(): void {
    onDismiss();
    void midiOutput.openPermissionSettings();
  }

  return (
    <AppDialog onDismiss={onDismiss}>
      <DialogHeader image="bluetooth-off" {...text} />
      <ButtonRow>
        <ActionButton label="Close" onPress={onDismiss} />
        {isDenied && (
          <ActionButton label="Open Settings" variant="primary" onPress={openSettings} />
        )}
        {canRetry && <ActionButton label="Try again" variant="primary" onPress={onRetry} />}
      </ButtonRow>
    </AppDialog>
  );
}
