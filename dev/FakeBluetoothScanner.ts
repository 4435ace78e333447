import type {
  BluetoothPeripheral,
  BluetoothScanPairing,
  MidiErrorCode,
  OutputInfo,
} from '@/midi/MidiOutput';

import { createMidiError } from './midiError';

/** A fake of the Bluetooth radio and the peripherals near it. */
export class FakeBluetoothScanner implements BluetoothScanPairing {
  readonly kind = 'scan';
  /** What the next scan finds. */
  peripherals: readonly BluetoothPeripheral[] = [
    { address: '00:11:22:33:44:55', name: 'Drum pad' },
  ];
  scanErrorCode: MidiErrorCode | null = null;
  isConnectFailing = false;
  isScanning = false;

  constructor(private readonly onConnect: (output: OutputInfo) => void) {}

  async startScan(onPeripheral: (peripheral: BluetoothPeripheral) => void): Promise<void> {
    if (this.scanErrorCode) throw createMidiError(this.scanErrorCode);
    this.isScanning = true;
    for (const peripheral of this.peripherals) onPeripheral(peripheral);
  }

  stopScan(): void {
    this.isScanning = false;
  }

  async connect(address: string): Promise<void> {
    const peripheral = this.peripherals.find((other) => other.address === address);
    if (!peripheral || this.isConnectFailing) throw createMidiError('ERR_BLUETOOTH_CONNECT_FAILED');
    this.onConnect({ id: address, name: peripheral.name, transport: 'bluetooth' });
  }
}
