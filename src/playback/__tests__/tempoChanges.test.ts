import { setBpm, setRate } from '@/stores/preferencesStore';

import { LONG_NOTE_SCENE, playSceneUntil, runNextTickAt } from './engineHarness';
import { getNoteOffTimesMs, getNoteOnTimesMs } from '../../../dev/recordedNotes';

test.each([
  ['BPM', () => setBpm(240)],
  ['rate', () => setRate(2)],
])('a %s change in mid-cycle keeps the radius continuous', async (_, doubleSpeed) => {
  const { clock, midiOutput } = await playSceneUntil(420, { triggers: [{ x: 0.75 }] });
  doubleSpeed();
  clock.advanceTo(2000);
  expect(getNoteOnTimesMs(midiOutput)).toEqual([750]);
});

test('dragging the BPM slider for a second loses no time', async () => {
  const engine = await playSceneUntil(0, { triggers: [{ x: 1 }] });
  // 125 values of 8 ms each, with a mean of 120 BPM.
  for (let index = 0; index < 125; index++) {
    setBpm(58 + index);
    runNextTickAt(engine, (index + 1) * 8);
  }
  setBpm(120);
  engine.clock.advanceTo(3000);
  expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([2000]);
});

test('a held note keeps its end time through a BPM change', async () => {
  const { clock, midiOutput } = await playSceneUntil(1000, LONG_NOTE_SCENE);
  setBpm(300);
  clock.advanceTo(3000);
  expect(getNoteOffTimesMs(midiOutput)).toEqual([2500]);
});

test('the length of a note follows the BPM and not the rate', async () => {
  const { midiOutput } = await playSceneUntil(2000, { settings: { bpm: 60, rate: 4 } });
  expect(getNoteOnTimesMs(midiOutput)).toEqual([250]);
  expect(getNoteOffTimesMs(midiOutput)).toEqual([750]);
});
