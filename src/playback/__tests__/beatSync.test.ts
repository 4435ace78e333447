import { addPlayhead } from '@/stores/edits/playheadEdits';
import { setBpm, updatePreferences } from '@/stores/preferencesStore';

import { listMessages, playSceneUntil, runNextTickAt } from './engineHarness';
import { getNoteOnTimesMs } from '../../../dev/recordedNotes';

describe('Quantize notes', () => {
  /** The hit is at 600 ms, and its note waits until 1,000 ms. */
  const WAITING_NOTE_SCENE = { triggers: [{ x: 0.65 }], settings: { quantizeBeats: 1 } };

  test.each([
    [0.25, 625, 875],
    [0.5, 750, 1000],
    [1, 1000, 1250],
  ])('to %d beats plays a hit at 600 ms from %d to %d ms', async (quantizeBeats, onMs, offMs) => {
    const { midiOutput } = await playSceneUntil(2000, {
      ...WAITING_NOTE_SCENE,
      settings: { quantizeBeats },
    });
    expect(listMessages(midiOutput)).toEqual([
      [onMs, 0x90, 60, 106],
      [offMs, 0x80, 60, 0],
    ]);
  });

  test.each([
    ['on the beat', 0.625, 500],
    ['0.0004 ms after the beat', 0.6250001, 500],
    ['0.004 ms after the beat', 0.625001, 1000],
  ])('plays a hit %s (x = %d) at %d ms', async (_, x, expectedMs) => {
    const { midiOutput } = await playSceneUntil(2000, { ...WAITING_NOTE_SCENE, triggers: [{ x }] });
    expect(getNoteOnTimesMs(midiOutput)).toEqual([expectedMs]);
  });

  test('merges equal notes on one beat, with the first velocity and the later end', async () => {
    const triggers = [{ x: 0.7, lengthBeats: 1 }, { x: 0.65 }];
    const { midiOutput } = await playSceneUntil(2000, { ...WAITING_NOTE_SCENE, triggers });
    expect(listMessages(midiOutput)).toEqual([
      [1000, 0x90, 60, 106],
      [1500, 0x80, 60, 0],
    ]);
  });

  test('moves a waiting note with the beat when the BPM changes', async () => {
    const { clock, midiOutput } = await playSceneUntil(670, WAITING_NOTE_SCENE);
    setBpm(60);
    clock.advanceTo(3000);
    expect(listMessages(midiOutput)).toEqual([
      [1250, 0x90, 60, 106],
      [1750, 0x80, 60, 0],
    ]);
  });

  test.each([
    ['Stop', ({ scheduler }) => scheduler.stopPlayback()],
    ['All notes off', ({ scheduler }) => scheduler.sendAllNotesOff()],
    ['the release of the output', ({ scheduler }) => scheduler.releaseOutput()],
    ['an overload', (engine) => runNextTickAt(engine, 2000)],
    ['a change of the setting', () => updatePreferences({ quantizeBeats: 0.5 })],
  ])('discards a waiting note on %s', async (_, interrupt) => {
    const engine = await playSceneUntil(700, WAITING_NOTE_SCENE);
    interrupt(engine);
    engine.clock.advanceTo(4000);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([]);
  });
});

describe('Start waves on', () => {
  const BAR_LOOP_SCENE = {
    triggers: [{ x: 0.5 }],
    playheads: [{ looping: true, reachOpts: [0.25] }],
    settings: { cycleSyncBeats: 4 },
  };

  test.each([
    [1, 500],
    [4, 2000],
  ])('every %d beats makes a new playhead wait until %d ms', async (cycleSyncBeats, expectedMs) => {
    const { clock, midiOutput } = await playSceneUntil(100, {
      triggers: [{ x: 0.5 }],
      playheads: [],
      settings: { cycleSyncBeats },
    });
    addPlayhead({ x: 0.5, y: 0.5 }, { looping: false });
    clock.advanceTo(3000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([expectedMs]);
  });

  test('the bar follows a BPM change without drift', async () => {
    const { clock, midiOutput } = await playSceneUntil(1420, BAR_LOOP_SCENE);
    setBpm(180);
    clock.advanceTo(122_000);
    const timesMs = getNoteOnTimesMs(midiOutput);
    expect(timesMs.slice(0, 3)).toEqual([0, 1833.333, 3166.667]);
    expect(timesMs.at(-1)).toBe(121_833.333);
  });

  test('a waiting loop starts at once when the setting is turned off', async () => {
    const { clock, midiOutput } = await playSceneUntil(1520, BAR_LOOP_SCENE);
    updatePreferences({ cycleSyncBeats: null });
    clock.advanceTo(2500);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([0, 1600]);
  });
});
