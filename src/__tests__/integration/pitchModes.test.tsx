import { screen } from '@testing-library/react-native';

import { getSentNoteMessages } from '../../../dev/recordedNotes';
import { createPlayhead } from '../../../dev/sceneFactories';
import { getLabel, getPitchReadouts, pressControl, pressControls } from '../support/controls';
import { PHONE } from '../support/device';
import { advanceClock, advanceToNextToast } from '../support/fakeTime';
import { ONE_NOTE_SCENE, REPEATING_NOTE_SCENE, runPlayback } from '../support/playback';
import { renderApp, renderScene } from '../support/renderApp';

function getRootKeyLabels() {
  return screen.getAllByRole('radio').map(getLabel);
}

describe('ROOT on a tablet', () => {
  test('offers all 128 notes', async () => {
    await renderApp();

    await pressControl('ROOT');

    const labels = getRootKeyLabels();
    expect([labels.length, labels[0], labels[127]]).toEqual([128, 'Root C-2', 'Root G8']);
  });

  test('marks the root', async () => {
    await renderApp();

    await pressControl('ROOT');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Root C3');
  });

  test('one tap during playback transposes the next note', async () => {
    const { midiOutput } = await renderScene(REPEATING_NOTE_SCENE);
    await pressControl('ROOT');
    await runPlayback(600);

    await pressControl('Root F1');
    await advanceClock(1200);

    expect(screen.getByText('MIDI note 41')).toBeOnTheScreen();
    expect(getSentNoteMessages(midiOutput).map(({ pitch }) => pitch)).toEqual([60, 60, 41, 41]);
  });
});

describe('ROOT on a phone', () => {
  async function openRootMode(root) {
    await renderScene({ windowSize: PHONE, pitch: { root } });
    await pressControl('ROOT');
  }

  test('offers the twelve keys of one octave, which a stepper changes', async () => {
    await openRootMode(60);

    await pressControls('Increase octave', 'Root E4');

    expect(getRootKeyLabels()).toHaveLength(12);
    expect(screen.getByText('MIDI note 76')).toBeOnTheScreen();
  });

  test('the top octave ends at G8', async () => {
    await openRootMode(120);

    expect(getRootKeyLabels().at(-1)).toBe('Root G8');
    expect(screen.getByLabelText('Increase octave')).toBeDisabled();
  });

  test('a transpose button moves the root', async () => {
    await openRootMode(115);

    await pressControl('Transpose +7');

    expect(screen.getByText('MIDI note 122')).toBeOnTheScreen();
  });

  test('a transpose button becomes disabled when it would leave 0-127', async () => {
    await openRootMode(115);

    await pressControl('Transpose +7');

    expect(screen.getByLabelText('Transpose +5')).toBeEnabled();
    expect(screen.getByLabelText('Transpose +7')).toBeDisabled();
  });
});

describe('PITCH', () => {
  test('the active cells of a row add up, and move every later type', async () => {
    await renderApp();

    await pressControls('PITCH', 'Type V octaves +2', 'Type V steps +1', 'Type V steps +4');

    expect(getPitchReadouts()).toEqual([60, 62, 64, 65, 96, 98, 100]);
  });

  test.each([
    ['Pattern Harmonic minor', [62, 63, 65, 67, 68, 71, 72]],
    ['Mode 2', [62, 63, 65, 67, 69, 70, 72]],
  ])('in scale mode, %s reads %j', async (label, expectedPitches) => {
    await renderScene({
      pitch: { scaleMode: true, intervals: Array(7).fill({ oct: 0, semi: 1 }) },
    });

    await pressControls('PITCH', label);

    expect(getPitchReadouts()).toEqual(expectedPitches);
  });

  test('only the rows above 127 warn', async () => {
    await renderScene({ pitch: { root: 118 } });

    await pressControl('PITCH');

    expect(screen.getAllByLabelText(/too high/).map(getLabel)).toEqual([
      'Type VII note: 129, too high',
    ]);
  });

  test('a row warns when an octave of a placed playhead takes it out of range', async () => {
    await renderScene({
      pitch: { root: 23 },
      playheads: [createPlayhead({ octaveOpts: [-2, 0] })],
    });

    await pressControl('PITCH');

    expect(screen.getAllByLabelText(/too low/).map(getLabel)).toEqual([
      'Type I note: B-1, 23, too low at octave -2',
    ]);
  });

  test('an out-of-range note is dropped with a toast', async () => {
    const { midiOutput } = await renderScene({ ...ONE_NOTE_SCENE, pitch: { root: 120 } });
    await pressControls('PITCH', 'Type I octaves +1');

    await runPlayback(600);
    await advanceToNextToast();

    expect(screen.getByRole('alert', { name: 'Note dropped' })).toHaveTextContent(
      /Type I is too high/
    );
    expect(midiOutput.messages).toEqual([]);
  });
});
