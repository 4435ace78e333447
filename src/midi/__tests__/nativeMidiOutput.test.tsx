import { Platform } from 'react-native';

import { midiOutputModule } from '../../../modules/midi-output';
import type { BluetoothScanPairing, BluetoothSheetPairing } from '../MidiOutput';
import { createNativeMidiOutput } from '../nativeMidiOutput';

jest.mock('../../../modules/midi-output', () => {
  const { EventEmitter } = jest.requireActual<typeof import('expo')>('expo');
  return {
    midiOutputModule: Object.assign(new EventEmitter(), {
      getClockMs: jest.fn(),
      send: jest.fn(),
      allNotesOff: jest.fn(),
      setNetworkSessionEnabled: jest.fn(),
      presentBluetoothSheet: jest.fn(),
      startBluetoothScan: jest.fn(),
      stopBluetoothScan: jest.fn(),
    }),
  };
});

const nativeModule = jest.mocked(midiOutputModule);
const PERIPHERAL = { address: '00:11:22:33:44:55', name: 'Wireless synth' };

/** Sets the MIDI clock `offsetMs` ahead. Call `index` to it returns `latenciesMs[index]` late. */
function mockClocks(offsetMs: number, latenciesMs: number[] = []): void {
  let nowMs = 1000;
  let callIndex = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  nativeModule.getClockMs.mockImplementation(() => {
    const clockMs = nowMs + offsetMs;
    nowMs += latenciesMs[callIndex++] ?? 0;
    return clockMs;
  });
}

beforeEach(() => {
  mockClocks(0);
});

afterEach(() => {
  jest.mocked(performance.now).mockRestore();
  midiOutputModule.removeAllListeners('peripheralFound');
});

test('converts timestamps to the MIDI clock', () => {
  mockClocks(5000);
  const output = createNativeMidiOutput();

  output.send([0x90, 60, 100], 1080);
  output.allNotesOff(16, 1090);

  expect(nativeModule.send).toHaveBeenCalledWith([0x90, 60, 100], 6080);
  expect(nativeModule.allNotesOff).toHaveBeenCalledWith(16, 6090);
});

test('takes the clock offset from the sample with the shortest round trip', () => {
  mockClocks(5000, [40, 6, 0, 2, 12]);

  createNativeMidiOutput().send([0xf8], 2000);

  expect(nativeModule.send).toHaveBeenCalledWith([0xf8], 7000);
});

test('forwards events until the subscription is removed', () => {
  const listener = jest.fn();
  const subscription = createNativeMidiOutput().addListener('disconnected', listener);

  midiOutputModule.emit('disconnected', { id: 'first' });
  subscription.remove();
  midiOutputModule.emit('disconnected', { id: 'second' });

  expect(listener.mock.calls).toEqual([[{ id: 'first' }]]);
});

if (Platform.OS === 'ios') {
  test('does not access the network session before setEnabled', async () => {
    const output = createNativeMidiOutput();
    expect(nativeModule.setNetworkSessionEnabled).not.toHaveBeenCalled();

    await output.networkSession?.setEnabled(true);

    expect(nativeModule.setNetworkSessionEnabled).toHaveBeenCalledWith(true);
  });

  test('pairs through the system sheet', async () => {
    const pairing = createNativeMidiOutput().bluetoothPairing as BluetoothSheetPairing;

    await pairing.presentSheet();

    expect(pairing.kind).toBe('sheet');
    expect(nativeModule.presentBluetoothSheet).toHaveBeenCalledTimes(1);
  });
} else {
  const createPairing = (): BluetoothScanPairing =>
    createNativeMidiOutput().bluetoothPairing as BluetoothScanPairing;

  test('pairs by scanning and has no network session', () => {
    expect(createNativeMidiOutput()).toMatchObject({
      networkSession: null,
      bluetoothPairing: { kind: 'scan' },
    });
  });

  test('reports peripherals until the scan stops', async () => {
    const pairing = createPairing();
    const onPeripheral = jest.fn();

    await pairing.startScan(onPeripheral);
    midiOutputModule.emit('peripheralFound', PERIPHERAL);
    pairing.stopScan();
    midiOutputModule.emit('peripheralFound', PERIPHERAL);

    expect(onPeripheral.mock.calls).toEqual([[PERIPHERAL]]);
    expect(nativeModule.stopBluetoothScan).toHaveBeenCalledTimes(1);
  });

  test('rejects with the native error and unsubscribes when a scan fails to start', async () => {
    const error = Object.assign(new Error('disabled'), { code: 'ERR_BLUETOOTH_OFF' });
    nativeModule.startBluetoothScan.mockRejectedValueOnce(error);

    await expect(createPairing().startScan(jest.fn())).rejects.toBe(error);

    expect(midiOutputModule.listenerCount('peripheralFound')).toBe(0);
  });

  test('reports peripherals only to the latest scan', async () => {
    const pairing = createPairing();
    const firstListener = jest.fn();
    const secondListener = jest.fn();

    await pairing.startScan(firstListener);
    await pairing.startScan(secondListener);
    midiOutputModule.emit('peripheralFound', PERIPHERAL);

    expect(firstListener).not.toHaveBeenCalled();
    expect(secondListener).toHaveBeenCalledTimes(1);
  });

  test('keeps the latest scan subscribed when an earlier one fails', async () => {
    nativeModule.startBluetoothScan.mockRejectedValueOnce(new Error('denied'));
    const pairing = createPairing();
    const onPeripheral = jest.fn();

    await Promise.allSettled([pairing.startScan(onPeripheral), pairing.startScan(onPeripheral)]);
    midiOutputModule.emit('peripheralFound', PERIPHERAL);

    expect(onPeripheral).toHaveBeenCalledTimes(1);
  });
}
