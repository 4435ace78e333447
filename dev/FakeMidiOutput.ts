import { STATUS_BYTES, type TimedMessage } from '@/midi/messages';
import type {
  MidiBytes,
  MidiErrorCode,
  MidiOutput,
  MidiOutputEvents,
  NetworkSession,
  OutputInfo,
  Subscription,
} from '@/midi/MidiOutput';

import { FakeBluetoothScanner } from './FakeBluetoothScanner';
import { createMidiError } from './midiError';

export const ALL_NOTES_OFF_CONTROLLER = 123;
export const DESK_SYNTH: OutputInfo = { id: 'desk-synth', name: 'Desk synth', transport: 'usb' };
export const POCKET_KEYS: OutputInfo = {
  id: 'pocket-keys',
  name: 'Pocket keys',
  transport: 'bluetooth',
};
const NETWORK_OUTPUT: OutputInfo = {
  id: 'network-session',
  name: 'Network Session 1',
  transport: 'network',
};

export interface RecordedMessage extends TimedMessage {
  readonly outputId: string;
}

interface FakeMidiOutputOptions {
  readonly outputs?: readonly OutputInfo[];
  /** iOS has a network session and a pairing sheet; Android has a Bluetooth scan. */
  readonly platform?: 'ios' | 'android';
}

/** A fake of the native module. Records messages, and connects or fails outputs on demand. */
export class FakeMidiOutput implements MidiOutput {
  /** In the order sent. */
  readonly messages: RecordedMessage[] = [];
  readonly bluetoothScanner = new FakeBluetoothScanner((output) => this.connectOutput(output));
  readonly bluetoothPairing: MidiOutput['bluetoothPairing'];
  readonly networkSession: NetworkSession | null;
  outputs: readonly OutputInfo[];
  selectedOutputId: string | null = null;
  hasOpenedPermissionSettings = false;

  listErrorCode: MidiErrorCode | null = null;
  openErrorCode: MidiErrorCode | null = null;
  openDelayMs = 0;
  isSendFailing = false;

  private readonly listeners: { [Name in keyof MidiOutputEvents]: Set<MidiOutputEvents[Name]> } = {
    outputsChanged: new Set(),
    disconnected: new Set(),
  };

  constructor({ outputs = [DESK_SYNTH], platform = 'ios' }: FakeMidiOutputOptions = {}) {
    this.outputs = outputs;
    if (platform === 'android') {
      this.networkSession = null;
      this.bluetoothPairing = this.bluetoothScanner;
      return;
    }
    this.networkSession = {
      setEnabled: async (isEnabled) =>
        isEnabled ? this.connectOutput(NETWORK_OUTPUT) : this.disconnectOutput(NETWORK_OUTPUT.id),
    };
    this.bluetoothPairing = {
      kind: 'sheet',
      // The user of the system's sheet pairs every peripheral that it finds.
      presentSheet: () =>
        this.bluetoothScanner.startScan(({ address, name }) =>
          this.connectOutput({ id: address, name, transport: 'bluetooth' })
        ),
    };
  }

  async listOutputs(): Promise<OutputInfo[]> {
    if (this.listErrorCode) throw createMidiError(this.listErrorCode);
    return [...this.outputs];
  }

  async select(id: string): Promise<void> {
    this.selectedOutputId = null;
    if (this.openDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.openDelayMs));
    if (!this.hasOutput(id)) throw createMidiError('ERR_OUTPUT_NOT_FOUND');
    if (this.openErrorCode) throw createMidiError(this.openErrorCode);
    this.selectedOutputId = id;
  }

  send(bytes: MidiBytes, timestampMs: number): void {
    if (this.selectedOutputId === null || this.isSendFailing) {
      throw createMidiError('ERR_OUTPUT_NOT_FOUND');
    }
    this.messages.push({ outputId: this.selectedOutputId, bytes, timestampMs });
  }

  allNotesOff(channel: number, timestampMs: number): void {
    this.send(
      [STATUS_BYTES.controlChange | (channel - 1), ALL_NOTES_OFF_CONTROLLER, 0],
      timestampMs
    );
  }

  addListener<Name extends keyof MidiOutputEvents>(
    eventName: Name,
    listener: MidiOutputEvents[Name]
  ): Subscription {
    this.listeners[eventName].add(listener);
    return { remove: () => this.listeners[eventName].delete(listener) };
  }

  async openPermissionSettings(): Promise<void> {
    this.hasOpenedPermissionSettings = true;
  }

  emitOutputsChanged(): void {
    for (const listener of this.listeners.outputsChanged) listener();
  }

  hasOutput(id: string): boolean {
    return this.outputs.some((output) => output.id === id);
  }

  connectOutput(output: OutputInfo): void {
    if (this.hasOutput(output.id)) return;
    this.outputs = [...this.outputs, output];
    this.emitOutputsChanged();
  }

  disconnectOutput(id: string): void {
    if (!this.hasOutput(id)) return;
    this.outputs = this.outputs.filter((output) => output.id !== id);
    if (this.selectedOutputId === id) this.selectedOutputId = null;
    for (const listener of this.listeners.disconnected) listener({ id });
    this.emitOutputsChanged();
  }
}
