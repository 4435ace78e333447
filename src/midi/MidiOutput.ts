/** One MIDI 1.0 message: a status byte followed by zero to two data bytes. */
export type MidiBytes = readonly number[];

/** `virtual` is a destination published by another app on the same device. */
export type OutputTransport = 'usb' | 'bluetooth' | 'network' | 'virtual';

export interface OutputInfo {
  /** Stable across a replug and across launches, and unique among connected outputs. */
  id: string;
  name: string;
  transport: OutputTransport;
}

export interface BluetoothPeripheral {
  address: string;
  name: string;
}

export interface Subscription {
  remove(): void;
}

/** Values of `code` on the errors with which the methods in this file reject. */
export type MidiErrorCode =
  | 'ERR_MIDI_UNSUPPORTED'
  | 'ERR_OUTPUT_NOT_FOUND'
  | 'ERR_OUTPUT_BUSY'
  | 'ERR_OUTPUT_OPEN_FAILED'
  | 'ERR_BLUETOOTH_UNSUPPORTED'
  | 'ERR_BLUETOOTH_OFF'
  | 'ERR_BLUETOOTH_PERMISSION_DENIED'
  | 'ERR_BLUETOOTH_CONNECT_FAILED';

export interface MidiOutputEvents {
  /** The result of `listOutputs` may have changed. */
  outputsChanged: () => void;
  /** An output, selected or not, has gone. Precedes the matching `outputsChanged`. */
  disconnected: (event: { id: string }) => void;
}

/** Pairing in a sheet that the operating system draws (iOS). */
export interface BluetoothSheetPairing {
  kind: 'sheet';
  presentSheet(): Promise<void>;
}

/** Pairing from a list that the app draws (Android). */
export interface BluetoothScanPairing {
  kind: 'scan';
  /** Requests permission if needed. `onPeripheral` may report one address more than once. */
  startScan(onPeripheral: (peripheral: BluetoothPeripheral) => void): Promise<void>;
  stopScan(): void;
  /** A connected peripheral appears in `listOutputs`. */
  connect(address: string): Promise<void>;
}

export interface NetworkSession {
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** The platform's MIDI system. Timestamps are on the `performance.now()` clock. */
export interface MidiOutput {
  listOutputs(): Promise<OutputInfo[]>;
  /**
   * Opens output `id` and closes the previous output after its queued messages. After a rejection,
   * no output is selected. The caller waits for one call to settle before it makes the next.
   */
  select(id: string): Promise<void>;
  /**
   * Queues `bytes` for the selected output. A past timestamp sends at once, and equal timestamps
   * keep their call order. May throw if the output has gone.
   */
  send(bytes: MidiBytes, timestampMs: number): void;
  /** Queues CC 123 on `channel` (1-16), as `send` does. */
  allNotesOff(channel: number, timestampMs: number): void;
  addListener<Name extends keyof MidiOutputEvents>(
    eventName: Name,
    listener: MidiOutputEvents[Name]
  ): Subscription;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openPermissionSettings(): Promise<void>;
  /** Null where the platform has no network session (Android). */
  readonly networkSession: NetworkSession | null;
  readonly bluetoothPairing: BluetoothSheetPairing | BluetoothScanPairing;
}
