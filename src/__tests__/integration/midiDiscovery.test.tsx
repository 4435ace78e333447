import { screen } from '@testing-library/react-native';

import { DESK_SYNTH } from '../../../dev/FakeMidiOutput';
import { pressControl } from '../support/controls';
import { describeOnPlatform } from '../support/device';
import { advanceClock, advanceToNextToast, runAction } from '../support/fakeTime';
import { createMidiOutput, renderApp } from '../support/renderApp';

async function openEmptyMidiMode(outputFields) {
  const midiOutput = Object.assign(createMidiOutput([]), outputFields);
  await renderApp({ midiOutput });
  await pressControl('MIDI');
  return midiOutput;
}

async function startPairing(scannerFields) {
  const midiOutput = await openEmptyMidiMode();
  Object.assign(midiOutput.bluetoothScanner, scannerFields);
  await pressControl('Pair a Bluetooth device');
  return midiOutput;
}

describe('the output list', () => {
  test('an output that is plugged in appears with its transport', async () => {
    const midiOutput = await openEmptyMidiMode();

    await runAction(() => midiOutput.connectOutput(DESK_SYNTH));

    expect(screen.getByRole('radio', { name: 'Desk synth' })).toHaveTextContent(/USB/);
    expect(screen.queryByText(/^No MIDI outputs found/)).not.toBeOnTheScreen();
  });

  test('a device without the MIDI feature says so and offers no pairing', async () => {
    await openEmptyMidiMode({ listErrorCode: 'ERR_MIDI_UNSUPPORTED' });

    expect(screen.getByText(/^This device has no MIDI support/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Pair a Bluetooth device')).not.toBeOnTheScreen();
  });

  test('a list that could not be read can be retried', async () => {
    const midiOutput = await openEmptyMidiMode({
      listErrorCode: 'ERR_OUTPUT_OPEN_FAILED',
      outputs: [DESK_SYNTH],
    });
    expect(screen.getByText('The list of MIDI outputs couldn’t be read.')).toBeOnTheScreen();

    midiOutput.listErrorCode = null;
    await pressControl('Try again');

    expect(screen.getByRole('radio', { name: 'Desk synth' })).toBeOnTheScreen();
  });
});

describe('Bluetooth errors', () => {
  test('pairing can be retried after Bluetooth was off', async () => {
    const midiOutput = await startPairing({ scanErrorCode: 'ERR_BLUETOOTH_OFF' });
    expect(screen.getByRole('heading', { name: 'Bluetooth is off' })).toBeOnTheScreen();

    midiOutput.bluetoothScanner.scanErrorCode = null;
    await pressControl('Try again');

    expect(screen.getByLabelText('Drum pad')).toBeOnTheScreen();
  });

  test('a denied permission offers a way to Settings', async () => {
    const midiOutput = await startPairing({ scanErrorCode: 'ERR_BLUETOOTH_PERMISSION_DENIED' });
    expect(screen.getByRole('heading', { name: 'Bluetooth isn’t allowed' })).toBeOnTheScreen();

    await pressControl('Open Settings');

    expect(midiOutput.hasOpenedPermissionSettings).toBe(true);
  });

  test('a device without Bluetooth MIDI says so and offers no retry', async () => {
    await startPairing({ scanErrorCode: 'ERR_BLUETOOTH_UNSUPPORTED' });

    expect(screen.getByRole('heading', { name: 'No Bluetooth MIDI here' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Try again')).not.toBeOnTheScreen();
  });
});

describeOnPlatform('ios', 'on iOS', () => {
  test('the empty list points to a network session', async () => {
    await openEmptyMidiMode();

    const text = 'No MIDI outputs found — connect a device or enable a network session.';
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('the network session switch adds its output', async () => {
    await openEmptyMidiMode();

    await pressControl('Network session');

    expect(screen.getByRole('switch', { name: 'Network session' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Network Session 1' })).toBeOnTheScreen();
  });

  test('a device paired in the system sheet appears as an output', async () => {
    await startPairing();

    expect(screen.getByRole('radio', { name: 'Drum pad' })).toBeOnTheScreen();
  });
});

describeOnPlatform('android', 'on Android', () => {
  test('the empty list points to Bluetooth', async () => {
    await openEmptyMidiMode();

    const text = 'No MIDI outputs found — connect a device or pair one over Bluetooth.';
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('there is no network session switch', async () => {
    await openEmptyMidiMode();

    expect(screen.queryByLabelText('Network session')).not.toBeOnTheScreen();
  });

  test('the radio scans only while the pairing dialog is open', async () => {
    const { bluetoothScanner } = await openEmptyMidiMode();
    expect(bluetoothScanner.isScanning).toBe(false);

    await pressControl('Pair a Bluetooth device');
    expect(screen.getByText('Looking for devices…')).toBeOnTheScreen();
    expect(bluetoothScanner.isScanning).toBe(true);

    await pressControl('Close');
    expect(bluetoothScanner.isScanning).toBe(false);
  });

  test('a device that is reported twice has one row', async () => {
    const peripheral = { address: '00:11:22:33:44:55', name: 'Drum pad' };

    await startPairing({ peripherals: [peripheral, peripheral] });

    expect(screen.getAllByRole('button', { name: 'Drum pad' })).toHaveLength(1);
  });

  test('a tap pairs a found device, which appears as an output', async () => {
    await startPairing();

    await pressControl('Drum pad');
    await advanceToNextToast();

    expect(screen.getByRole('alert', { name: 'Drum pad is paired' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Drum pad' })).toBeOnTheScreen();
  });

  test('a device that is pairing takes no second tap', async () => {
    await startPairing({ connect: () => new Promise(() => {}) });

    await pressControl('Drum pad');

    expect(screen.getByRole('button', { name: 'Pairing…' })).toBeDisabled();
  });

  test('a failed pairing is shown in its row', async () => {
    await startPairing({ isConnectFailing: true });

    await pressControl('Drum pad');

    expect(screen.getByText('Pairing failed. Tap to try again.')).toBeOnTheScreen();
  });

  test('a scan that finds nothing in 10 s ends and says so', async () => {
    const { bluetoothScanner } = await startPairing({ peripherals: [] });

    await advanceClock(10_000);

    expect(screen.getByRole('heading', { name: 'No devices found' })).toBeOnTheScreen();
    expect(bluetoothScanner.isScanning).toBe(false);
  });

  test('Scan again starts a new scan', async () => {
    const { bluetoothScanner } = await startPairing({ peripherals: [] });
    await advanceClock(10_000);

    await pressControl('Scan again');

    expect(bluetoothScanner.isScanning).toBe(true);
  });
});
