import { screen } from '@testing-library/react-native';

import { getSentNoteOns } from '../../../dev/recordedNotes';
import { getPitchReadouts, pressControl, pressControls, savePreset } from '../support/controls';
import { advanceClock, runAction } from '../support/fakeTime';
import { dragOnPlane, holdPlane, tapPlane } from '../support/gestures';
import {
  getNoteOffsetsMs,
  getSentPitches,
  ONE_NOTE_SCENE,
  REPEATING_NOTE_SCENE,
  runPlayback,
} from '../support/playback';
import { renderApp, renderScene } from '../support/renderApp';
import { createPresetRow } from '../support/storedRows';
import {
  getDialAngleDeg,
  getPlaneContents,
  getTriggers,
  matchPoint,
  readPlaneColor,
} from '../support/timeplane';

test('acceptance check 1, empty start: the plane and the slots are empty, and Run sends nothing', async () => {
  const { midiOutput } = await renderApp();

  await pressControls('MIDI', 'Desk synth', 'READ');
  await runPlayback(1000);

  expect(getPlaneContents()).toBe('0 triggers, 0 playheads');
  expect(screen.getAllByRole('button', { name: /^Slot \d+, empty$/ })).toHaveLength(16);
  expect(midiOutput.messages).toEqual([]);
});

test('acceptance check 2, first note: a trigger at distance 0.3 plays pitch 60 at velocity 106', async () => {
  const { midiOutput } = await renderApp();
  await tapPlane(0.8, 0.5);
  await pressControls('MIDI', 'Desk synth', 'PLAY', 'Reach 100%', 'Reach 50%');
  await tapPlane(0.5, 0.5);

  const runMs = await runPlayback(2000);

  expect(getSentNoteOns(midiOutput)).toMatchObject([{ channel: 1, pitch: 60, velocity: 106 }]);
  expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([1200]);
});

test('acceptance check 3, type T restart: a trigger beyond a T sounds only with Ignore T', async () => {
  const { midiOutput } = await renderScene();
  await tapPlane(0.75, 0.5);
  await pressControl('Type T');
  await tapPlane(0.625, 0.5);
  await pressControl('PLAY');
  await tapPlane(0.5, 0.5);

  const runMs = await runPlayback(1200);
  expect(getSentPitches(midiOutput)).toEqual([]);

  await pressControls('MUTE', 'Ignore T');
  await advanceClock(1000);
  expect(getSentPitches(midiOutput)).toEqual([60]);
  expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([2000]);
});

test('acceptance check 4, scale mode: one diatonic step per type reads 62 to 72', async () => {
  await renderApp();
  await pressControls('PITCH', 'Type I steps +1');
  for (const type of ['II', 'III', 'V', 'VI', 'VII']) {
    await pressControls(`Type ${type} steps +2`, `Type ${type} steps +1`);
  }

  await pressControl('Scale mode');

  expect(getPitchReadouts()).toEqual([62, 64, 65, 67, 69, 71, 72]);
});

test('acceptance check 5, root transposition: root 62 raises every read-out by 2', async () => {
  await renderApp();
  await pressControl('PITCH');
  expect(getPitchReadouts()).toEqual([60, 62, 64, 65, 67, 69, 71]);

  await pressControls('ROOT', 'Root D3', 'PITCH');

  expect(getPitchReadouts()).toEqual([62, 64, 66, 67, 69, 71, 73]);
});

test('acceptance check 6, looping step-rotation: each loop turns layer A by 90° and leaves B', async () => {
  await renderApp();
  await pressControls('PLAY', 'Reach 25%', 'Reach 50%', 'Rotate 90°');
  await holdPlane(0.5, 0.5);
  await pressControl('SPIN');

  await runPlayback(1500);
  expect([getDialAngleDeg('A'), getDialAngleDeg('B')]).toEqual([90, 0]);

  await advanceClock(1500);
  expect([getDialAngleDeg('A'), getDialAngleDeg('B')]).toEqual([180, 0]);
});

test('acceptance check 7, mute: a muted trigger is hollow and silent until Unmute all', async () => {
  const { midiOutput } = await renderScene(REPEATING_NOTE_SCENE);
  await pressControl('MUTE');
  expect(await readPlaneColor(0.625, 0.5)).toBe('#FF7A59');

  await tapPlane(0.625, 0.5);
  expect(await readPlaneColor(0.625, 0.5)).toBe('#050505');
  await runPlayback(1000);
  expect(getSentPitches(midiOutput)).toEqual([]);

  await pressControl('Unmute all');
  await advanceClock(1000);
  expect(getSentPitches(midiOutput)).toEqual([60]);
});

test('acceptance check 8, channel offset: channel 16 with offset 1 goes out on channel 1', async () => {
  const { midiOutput } = await renderScene();
  await tapPlane(0.625, 0.5);
  await pressControls('PLAY', 'Channel 16', 'Channel 1');
  await tapPlane(0.5, 0.5);
  await pressControls('EDIT', 'Increase channel offset');

  await runPlayback(600);

  expect(getSentNoteOns(midiOutput)).toMatchObject([{ channel: 1 }]);
});

test('acceptance check 9, partial read: Geometry only restores the triggers and keeps the pitch', async () => {
  await renderApp();
  await tapPlane(0.2, 0.3);
  await pressControl('WRITE');
  await savePreset(1, 'Verse');
  await pressControls('PITCH', 'Type I octaves +1', 'EDIT');
  await dragOnPlane([0.2, 0.3], [0.7, 0.7]);
  expect(getTriggers()).toMatchObject([matchPoint(0.7, 0.7)]);

  await pressControls('READ', /^Slot 1, Verse/, 'Geometry only', 'PITCH');

  expect(getTriggers()).toMatchObject([matchPoint(0.2, 0.3)]);
  expect(getPitchReadouts()).toEqual([72, 74, 76, 77, 79, 81, 83]);
});

test('acceptance check 10, erase: WRITE twice, a slot and a confirmation empty the slot', async () => {
  await renderApp({ rows: createPresetRow(0, 'Verse') });

  await pressControls('WRITE', 'WRITE', /^Slot 1, Verse/);
  expect(screen.getByRole('heading', { name: 'Erase “Verse”?' })).toBeOnTheScreen();
  await pressControl('Erase');

  expect(screen.getByRole('button', { name: 'Slot 1, empty' })).toBeOnTheScreen();
});

test('acceptance check 11, grid snap: a tap at (0.33, 0.61) lands on (0.375, 0.625)', async () => {
  await renderApp();
  await pressControl('Snap');

  await tapPlane(0.33, 0.61);

  expect(getTriggers()).toMatchObject([{ x: 0.375, y: 0.625 }]);
});

test('acceptance check 12, output disconnect: the dot appears, the list refreshes and playback continues', async () => {
  const { midiOutput } = await renderScene(ONE_NOTE_SCENE);
  await pressControl('MIDI');
  await runPlayback(600);
  expect(screen.queryByTestId('warning-dot')).not.toBeOnTheScreen();

  await runAction(() => midiOutput.disconnectOutput('desk-synth'));
  await advanceClock(500);

  expect(screen.getByTestId('warning-dot')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Desk synth' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
