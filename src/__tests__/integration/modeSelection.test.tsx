import { screen } from '@testing-library/react-native';

import { createLayers, createPlayhead, createTrigger } from '../../../dev/sceneFactories';
import { forEachMode, getLabel, pressControl } from '../support/controls';
import { advanceClock } from '../support/fakeTime';
import { holdPlane, tapPlane } from '../support/gestures';
import {
  getNoteOffsetsMs,
  getSentPitches,
  REPEATING_NOTE_SCENE,
  runPlayback,
} from '../support/playback';
import { renderApp, renderScene } from '../support/renderApp';
import { getPlaneContents } from '../support/timeplane';

const VIEW_LABELS = {
  timeplane: /^Timeplane/,
  picker: 'Root C3',
  matrix: 'Type I octaves +1',
  sliders: 'Mod wheel, channel 1',
  miniature: 'Live view of the timeplane',
};

test('each rail button selects itself, its center and its panel', async () => {
  await renderApp();
  const views = {};

  await forEachMode(() => {
    views[getLabel(screen.getByRole('button', { selected: true }))] = [
      screen.getByRole('heading').props.children,
      ...Object.keys(VIEW_LABELS).filter((view) => screen.queryByLabelText(VIEW_LABELS[view])),
    ];
  });

  expect(views).toEqual({
    PLAY: ['Playheads', 'timeplane'],
    NOTE: ['Triggers', 'timeplane'],
    EDIT: ['Edit', 'timeplane'],
    MUTE: ['Mute', 'timeplane'],
    ROOT: ['Root', 'picker', 'miniature'],
    PITCH: ['Pitch', 'matrix', 'miniature'],
    SPIN: ['Spin', 'timeplane'],
    MIDI: ['MIDI output', 'timeplane'],
    WRITE: ['Write', 'timeplane'],
    ERASE: ['Erase', 'timeplane'],
    READ: ['Read', 'timeplane'],
    MOD: ['Mod wheel', 'sliders', 'miniature'],
  });
});

test.each([
  ['120 BPM', 'EDIT'],
  ['No output', 'MIDI'],
])('"%s" in the top bar opens %s', async (label, mode) => {
  await renderApp();

  await pressControl(label);

  expect(screen.getByLabelText(mode)).toBeSelected();
});

test('a mode without a touch action leaves the plane alone', async () => {
  await renderApp();
  await pressControl('MIDI');

  await tapPlane(0.3, 0.3);
  await holdPlane(0.6, 0.6);

  expect(getPlaneContents()).toBe('0 triggers, 0 playheads');
});

test('switching through every mode during playback moves no note', async () => {
  const { midiOutput } = await renderScene(REPEATING_NOTE_SCENE);
  const runMs = await runPlayback(0);

  await forEachMode(() => advanceClock(150));

  expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([500, 1500]);
  expect(getNoteOffsetsMs(midiOutput, runMs, 'off')).toEqual([750, 1750]);
});

test('steady playback with spin and step-rotation causes no React commit in any mode', async () => {
  // Each cycle lasts 354 ms and plays two notes.
  const { midiOutput, onCommit } = await renderScene({
    triggers: [createTrigger(), createTrigger({ x: 0.3, type: 'V', layer: 'B' })],
    playheads: [
      createPlayhead({ looping: true, reachOpts: [0.25], rotateAngle: 45, rotateTarget: 'AB' }),
    ],
    layers: createLayers({ A: { speedDegPerSec: 30 }, B: { speedDegPerSec: -20 } }),
    settings: { rate: 4 },
  });
  await pressControl('Run');

  await forEachMode(async (mode) => {
    await advanceClock(300);
    expect(onCommit).toHaveBeenCalled();
    onCommit.mockClear();
    midiOutput.messages.length = 0;

    await advanceClock(400);

    expect(getSentPitches(midiOutput)).toEqual(expect.arrayContaining([60, 67]));
    expect({ mode, commitCount: onCommit.mock.calls.length }).toEqual({ mode, commitCount: 0 });
  });
});
