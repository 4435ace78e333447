import type { MidiErrorCode, OutputInfo } from '@/midi/MidiOutput';
import { type Mode, setMode } from '@/stores/editorStore';

import { DESK_SYNTH, POCKET_KEYS } from '../FakeMidiOutput';
import { keyValueStore, midiOutput, platform } from '../previewAdapters';

export interface FaultSwitch {
  readonly label: string;
  readonly isOn: () => boolean;
  readonly setOn: (isOn: boolean) => void;
}

const SLOW_OPEN_MS = 3000;
const scanner = midiOutput.bluetoothScanner;

function createOutputSwitch(label: string, output: OutputInfo): FaultSwitch {
  return {
    label: `Plug ${label}`,
    isOn: () => midiOutput.hasOutput(output.id),
    setOn: (isOn) =>
      isOn ? midiOutput.connectOutput(output) : midiOutput.disconnectOutput(output.id),
  };
}

/** Returns a switch that sets `target[field]` to `onValue`, or back to its current value. */
function createFieldSwitch<Target, Field extends keyof Target>(
  label: string,
  target: Target,
  field: Field,
  onValue: Target[Field]
): FaultSwitch {
  const offValue = target[field];
  return {
    label,
    isOn: () => target[field] === onValue,
    setOn: (isOn) => {
      target[field] = isOn ? onValue : offValue;
      midiOutput.emitOutputsChanged();
    },
  };
}

function createPairingSwitch(label: string, errorCode: MidiErrorCode): FaultSwitch {
  return createFieldSwitch(label, scanner, 'scanErrorCode', errorCode);
}

export const FAULT_SWITCHES: readonly FaultSwitch[] = [
  createOutputSwitch(DESK_SYNTH.name, DESK_SYNTH),
  createOutputSwitch(POCKET_KEYS.name, POCKET_KEYS),
  createOutputSwitch('duplicate name', { ...DESK_SYNTH, id: 'second-desk-synth' }),
  createFieldSwitch('Slow open', midiOutput, 'openDelayMs', SLOW_OPEN_MS),
  createFieldSwitch('Port busy', midiOutput, 'openErrorCode', 'ERR_OUTPUT_BUSY'),
  createFieldSwitch('Sends fail', midiOutput, 'isSendFailing', true),
  createFieldSwitch('No MIDI feature', midiOutput, 'listErrorCode', 'ERR_MIDI_UNSUPPORTED'),
  createPairingSwitch('Bluetooth off', 'ERR_BLUETOOTH_OFF'),
  createPairingSwitch('Bluetooth denied', 'ERR_BLUETOOTH_PERMISSION_DENIED'),
  createFieldSwitch('No peripherals', scanner, 'peripherals', []),
  createFieldSwitch('Pairing fails', scanner, 'isConnectFailing', true),
  createFieldSwitch('Saves fail', keyValueStore, 'isWriteFailing', true),
  {
    label: 'Android',
    isOn: () => platform === 'android',
    setOn: (isOn) => {
      location.hash = isOn ? 'android' : 'ios';
      location.reload();
    },
  },
  // The mode table has no such entry, so the next render throws.
  { label: 'Crash', isOn: () => false, setOn: () => setMode('invalid' as Mode) },
];
