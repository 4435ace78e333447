import { Linking, Platform } from 'react-native';

import type {
  BluetoothScanPairing,
  MidiOutput,
  MidiOutputEvents,
  Subscription,
} from './MidiOutput';
import { midiOutputModule } from '../../modules/midi-output';

const CLOCK_SAMPLE_COUNT = 5;

/**
 * Returns the MIDI clock's time minus `performance.now()`, from the sample with the shortest round
 * trip. Both read the same monotonic counter, but React Native does not guarantee its origin.
 */
function measureClockOffsetMs(): number {
  let offsetMs = 0;
  let shortestRoundTripMs = Infinity;
  for (let sampleIndex = 0; sampleIndex < CLOCK_SAMPLE_COUNT; sampleIndex++) {
    const startMs = performance.now();
    const clockMs = midiOutputModule.getClockMs();
    const roundTripMs = performance.now() - startMs;
    if (roundTripMs < shortestRoundTripMs) {
      shortestRoundTripMs = roundTripMs;
      offsetMs = clockMs - (startMs + roundTripMs / 2);
    }
  }
  return offsetMs;
}

function createScanPairing(): BluetoothScanPairing {
  let activeSubscription: Subscription | null = null;

  return {
    kind: 'scan',
    async startScan(onPeripheral) {
      activeSubscription?.remove();
      // Listeners are removed by identity, so each scan registers its own function.
      const subscription = midiOutputModule.addListener('peripheralFound', (peripheral) =>
        onPeripheral(peripheral)
      );
      activeSubscription = subscription;
      try {
        await midiOutputModule.startBluetoothScan();
      } catch (error) {
        subscription.remove();
        throw error;
      }
    },
    stopScan() {
      activeSubscription?.remove();
      activeSubscription = null;
      void midiOutputModule.stopBluetoothScan();
    },
    connect: (address) => midiOutputModule.connectBluetoothPeripheral(address),
  };
}

/** Returns the `MidiOutput` backed by Core MIDI on iOS and `android.media.midi` on Android. */
export function createNativeMidiOutput(): MidiOutput {
  // Measured once: an offset that changed between two calls could reorder equal timestamps.
  const clockOffsetMs = measureClockOffsetMs();
  const isIos = Platform.OS === 'ios';

  return {
    listOutputs: () => midiOutputModule.listOutputs(),
    select: (id) => midiOutputModule.select(id),
    send: (bytes, timestampMs) => midiOutputModule.send(bytes, timestampMs + clockOffsetMs),
    allNotesOff: (channel, timestampMs) =>
      midiOutputModule.allNotesOff(channel, timestampMs + clockOffsetMs),
    addListener: (eventName, listener) =>
      midiOutputModule.addListener<keyof MidiOutputEvents>(eventName, listener),
    openPermissionSettings: () => Linking.openSettings(),
    networkSession: isIos
      ? { setEnabled: (isEnabled) => midiOutputModule.setNetworkSessionEnabled(isEnabled) }
      : null,
    bluetoothPairing: isIos
      ? { kind: 'sheet', presentSheet: () => midiOutputModule.presentBluetoothSheet() }
      : createScanPairing(),
  };
}
