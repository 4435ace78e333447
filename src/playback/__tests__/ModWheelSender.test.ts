import { setModValue } from '@/stores/preferencesStore';

import { listMessages, loadStoppedScene, playSceneUntil } from './engineHarness';
import {
  getNoteOffTimesMs,
  getNoteOnTimesMs,
  getSentControlChanges,
} from '../../../dev/recordedNotes';

test('a slider sends CC 1 on its own channel while stopped, without the offset', async () => {
  const { midiOutput } = await loadStoppedScene({ settings: { channelOffset: 5 } });
  setModValue(3, 64);
  expect(listMessages(midiOutput)).toEqual([[0, 0xb2, 1, 64]]);
});

test('a value is sent at once, ahead of the notes in the look-ahead', async () => {
  const { midiOutput } = await playSceneUntil(450);
  setModValue(1, 64);
  expect(listMessages(midiOutput)).toEqual([
    [500, 0x90, 60, 109],
    [450, 0xb0, 1, 64],
  ]);
});

test('of the changes within 15 ms of a send, the last is sent when that time is over', async () => {
  const { clock, midiOutput } = await loadStoppedScene();
  for (const value of [10, 20, 30]) setModValue(1, value);
  clock.advanceTo(100);
  expect(listMessages(midiOutput)).toEqual([
    [0, 0xb0, 1, 10],
    [15, 0xb0, 1, 30],
  ]);
});

test('a slider that returns to the value last sent does not repeat it', async () => {
  const { clock, midiOutput } = await loadStoppedScene();
  for (const value of [10, 20, 10]) setModValue(1, value);
  clock.advanceTo(100);
  setModValue(1, 10);
  expect(listMessages(midiOutput)).toEqual([[0, 0xb0, 1, 10]]);
});

test('one channel does not delay another', async () => {
  const { midiOutput } = await loadStoppedScene();
  setModValue(1, 10);
  setModValue(16, 127);
  expect(listMessages(midiOutput)).toEqual([
    [0, 0xb0, 1, 10],
    [0, 0xbf, 1, 127],
  ]);
});

test('four sliders at 120 changes a second alter no note and end on their final values', async () => {
  const triggers = [{ x: 0.55 }, { type: 'II' }, { x: 0.7, type: 'III' }];
  const { clock, midiOutput } = await playSceneUntil(0, { triggers });
  const channels = [1, 2, 3, 4];
  for (let changeCount = 1; changeCount <= 120; changeCount++) {
    clock.advanceTo((changeCount * 1000) / 120);
    for (const channel of channels) setModValue(channel, changeCount + channel);
  }
  clock.advanceTo(2000);

  expect(getNoteOnTimesMs(midiOutput)).toEqual([200, 500, 800]);
  expect(getNoteOffTimesMs(midiOutput)).toEqual([450, 750, 1050]);
  const changes = getSentControlChanges(midiOutput, 1);
  const finalValues = channels.map(
    (channel) => changes.findLast((change) => change.channel === channel).value
  );
  expect(finalValues).toEqual([121, 122, 123, 124]);
});
