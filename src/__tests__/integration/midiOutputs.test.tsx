import { screen } from '@testing-library/react-native';

import { DESK_SYNTH, POCKET_KEYS } from '../../../dev/FakeMidiOutput';
import {
  getSentControlChanges,
  getSentNoteMessages,
  getSentNoteOns,
} from '../../../dev/recordedNotes';
import { getLabel, pressControl, pressControls } from '../support/controls';
import { advanceClock, advanceToNextToast, runAction } from '../support/fakeTime';
import {
  getNoteOffsetsMs,
  LONG_NOTE_SCENE,
  ONE_NOTE_SCENE,
  REPEATING_NOTE_SCENE,
  runPlayback,
} from '../support/playback';
import { createMidiOutput, renderApp, renderScene } from '../support/renderApp';

const FIRST_SYNTH = { id: 'synth-1', name: 'Synth', transport: 'usb' };
const SECOND_SYNTH = { id: 'synth-2', name: 'Synth', transport: 'usb' };

function getOutputRow(name) {
  return screen.getByRole('radio', { name });
}

async function openMidiMode(midiOutput = createMidiOutput([DESK_SYNTH, POCKET_KEYS])) {
  await renderApp({ midiOutput });
  await pressControl('MIDI');
  return midiOutput;
}

async function openConnectedMidiMode(scene) {
  const midiOutput = createMidiOutput([DESK_SYNTH, POCKET_KEYS]);
  await renderScene({ ...scene, midiOutput });
  await pressControl('MIDI');
  return midiOutput;
}

describe('choosing an output', () => {
  test('with none selected, the rail warns', async () => {
    await openMidiMode();

    expect(screen.getByHintText('No output is selected')).toHaveAccessibleName('MIDI');
  });

  test('with none selected, the output actions are disabled', async () => {
    await openMidiMode();

    expect(screen.getByRole('button', { name: 'Test note' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'All notes off' })).toBeDisabled();
  });

  test('a row shows that it is connecting, and is ticked once it has opened', async () => {
    const midiOutput = await openMidiMode();
    midiOutput.openDelayMs = 300;

    await pressControl('Desk synth');
    expect(getOutputRow('Desk synth')).toBeBusy();
    expect(getOutputRow('Desk synth')).toHaveTextContent(/Connecting…/);
    expect(getOutputRow('Desk synth')).not.toBeChecked();

    await advanceClock(300);
    expect(getOutputRow('Desk synth')).toBeChecked();
    expect(screen.getByRole('button', { name: 'Sending to Desk synth' })).toBeOnTheScreen();
  });

  test.each([
    ['ERR_OUTPUT_BUSY', 'Another app is using it. Tap to try again.'],
    ['ERR_OUTPUT_OPEN_FAILED', 'It couldn’t be opened. Tap to try again.'],
  ])('an output that fails with %s shows why and stays unselected', async (errorCode, text) => {
    const midiOutput = await openMidiMode();
    midiOutput.openErrorCode = errorCode;

    await pressControl('Desk synth');

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(getOutputRow('Desk synth')).not.toBeChecked();
  });

  test('a second tap retries an output that failed', async () => {
    const midiOutput = await openMidiMode();
    midiOutput.openErrorCode = 'ERR_OUTPUT_BUSY';
    await pressControl('Desk synth');

    midiOutput.openErrorCode = null;
    await pressControl('Desk synth');

    expect(getOutputRow('Desk synth')).toBeChecked();
  });

  test('a second output, tapped before the first has opened, ends up selected', async () => {
    const midiOutput = await openMidiMode();
    midiOutput.openDelayMs = 300;
    await pressControl('Desk synth');

    midiOutput.openDelayMs = 0;
    await pressControl('Pocket keys');
    await advanceClock(300);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Pocket keys');
    expect(midiOutput.selectedOutputId).toBe('pocket-keys');
  });

  test('a change of output during a note sends the note-off to the old output', async () => {
    const midiOutput = await openConnectedMidiMode(LONG_NOTE_SCENE);
    await runPlayback(600);

    await pressControl('Pocket keys');
    await advanceClock(2000);

    expect(getSentNoteMessages(midiOutput)).toMatchObject([
      { kind: 'on', outputId: 'desk-synth' },
      { kind: 'off', outputId: 'desk-synth' },
    ]);
  });
});

describe('unplugging', () => {
  test('an output that is not selected leaves the selection and the note alone', async () => {
    const midiOutput = await openConnectedMidiMode(ONE_NOTE_SCENE);
    const runMs = await runPlayback(520);

    await runAction(() => midiOutput.disconnectOutput('pocket-keys'));
    await advanceClock(300);

    expect(screen.getAllByRole('radio').map(getLabel)).toEqual(['Desk synth']);
    expect(getOutputRow('Desk synth')).toBeChecked();
    expect(getNoteOffsetsMs(midiOutput, runMs, 'off')).toEqual([750]);
  });

  test('the selected output is reported as disconnected', async () => {
    const midiOutput = await openConnectedMidiMode();

    await runAction(() => midiOutput.disconnectOutput('desk-synth'));
    await advanceToNextToast();

    expect(screen.getByRole('alert', { name: 'Desk synth was disconnected' })).toBeOnTheScreen();
    expect(screen.getByText('Waiting for Desk synth')).toBeOnTheScreen();
  });

  test('an output that returns after 2 s plays again without a tap or a backlog', async () => {
    const midiOutput = await openConnectedMidiMode(REPEATING_NOTE_SCENE);
    const runMs = await runPlayback(1000);
    await runAction(() => midiOutput.disconnectOutput('desk-synth'));
    await advanceClock(2000);

    await runAction(() => midiOutput.connectOutput(DESK_SYNTH));
    await advanceClock(600);

    expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([500, 3500]);
    expect(screen.getByRole('alert', { name: 'Desk synth was reconnected' })).toBeOnTheScreen();
  });

  test('playback survives allNotesOff throwing on the vanished port', async () => {
    const midiOutput = await openConnectedMidiMode(LONG_NOTE_SCENE);
    const allNotesOff = jest.spyOn(midiOutput, 'allNotesOff');
    await runPlayback(600);

    await runAction(() => midiOutput.disconnectOutput('desk-synth'));

    expect(allNotesOff.mock.results[0].type).toBe('throw');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});

describe('two outputs named Synth', () => {
  async function selectSecondSynth() {
    const midiOutput = createMidiOutput([FIRST_SYNTH, SECOND_SYNTH]);
    await renderScene({ ...ONE_NOTE_SCENE, midiOutput });
    await pressControls('MIDI', 'Synth (2)');
    return midiOutput;
  }

  test('have different rows', async () => {
    await selectSecondSynth();

    expect(screen.getAllByRole('radio').map(getLabel)).toEqual(['Synth (1)', 'Synth (2)']);
  });

  test('only the chosen one plays', async () => {
    const midiOutput = await selectSecondSynth();

    await runPlayback(600);

    expect(getSentNoteOns(midiOutput)).toMatchObject([{ outputId: 'synth-2' }]);
  });

  test('reconnection waits for the chosen one and never picks the other', async () => {
    const midiOutput = await selectSecondSynth();

    await runAction(() => midiOutput.disconnectOutput('synth-2'));
    expect(midiOutput.selectedOutputId).toBeNull();

    await runAction(() => midiOutput.connectOutput(SECOND_SYNTH));
    expect(midiOutput.selectedOutputId).toBe('synth-2');
  });
});

describe('output actions', () => {
  test('Test note plays C3 for 400 ms', async () => {
    const midiOutput = await openConnectedMidiMode();
    const pressMs = performance.now();

    await pressControl('Test note');
    await advanceClock(500);

    expect(getSentNoteOns(midiOutput)).toMatchObject([{ channel: 1, pitch: 60, velocity: 100 }]);
    expect(getNoteOffsetsMs(midiOutput, pressMs, 'off')).toEqual([400]);
  });

  test('All notes off ends the note and sends CC 123 on 16 channels, without stopping', async () => {
    const midiOutput = await openConnectedMidiMode(LONG_NOTE_SCENE);
    const runMs = await runPlayback(600);

    await pressControl('All notes off');

    expect(getNoteOffsetsMs(midiOutput, runMs, 'off')).toEqual([600]);
    expect(getSentControlChanges(midiOutput, 123)).toHaveLength(16);
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('Send MIDI clock sends Start on Run, then pulses, and Stop on Stop', async () => {
    const midiOutput = await openConnectedMidiMode();
    await pressControl('Send MIDI clock');

    await runPlayback(100);
    await pressControl('Stop');

    const statuses = midiOutput.messages.map(({ bytes }) => bytes[0]);
    expect([...new Set(statuses)]).toEqual([0xfa, 0xf8, 0xfc]);
  });
});
