import { getValueAt } from '@/core/linearMotion';
import { deletePlayhead } from '@/stores/edits/deletionEdits';
import { setLayerAngle } from '@/stores/layerStore';
import { setBpm } from '@/stores/preferencesStore';

import { appendFlashes, computeFlashLevel } from '../flashes';
import { findDueKeyframe } from '../keyframes';
import { loadStoppedScene, playSceneUntil, runNextTickAt } from './engineHarness';

/** Restarts every 1,414.214 ms. */
const LOOP = { id: 'loop', looping: true, reachOpts: [0.25] };

function sampleDrawnWave({ clock, timeline }, timeMs) {
  clock.advanceTo(timeMs);
  const keyframe = findDueKeyframe(timeline.getTracks().waves.loop, timeMs);
  return { state: keyframe.state, radius: getValueAt(keyframe, timeMs) };
}

function recordUpdates(timeline) {
  const updates = { tracks: [], flashes: [] };
  timeline.subscribe({
    onTracks: (tracks) => updates.tracks.push(tracks),
    onFlashes: (flashes) => updates.flashes.push(...flashes),
  });
  return updates;
}

describe('a drawn wave', () => {
  test('restarts at the audible time, not when the horizon passes the restart', async () => {
    const engine = await playSceneUntil(0, { playheads: [LOOP] });
    expect(sampleDrawnWave(engine, 1400).radius).toBeCloseTo(0.35, 6);
    expect(sampleDrawnWave(engine, 1454.214).radius).toBeCloseTo(0.01, 6);
  });

  test('changes speed without a jump when a BPM change becomes audible', async () => {
    const engine = await playSceneUntil(420, { playheads: [LOOP] });
    setBpm(240);
    expect(sampleDrawnWave(engine, 480).radius).toBeCloseTo(0.12, 6);
    expect(sampleDrawnWave(engine, 520).radius).toBeCloseTo(0.135, 6);
  });

  test('resumes from its radius after playback has fallen behind', async () => {
    const engine = await playSceneUntil(320, { playheads: [LOOP] });
    runNextTickAt(engine, 10_000);
    expect(sampleDrawnWave(engine, 10_000).radius).toBeCloseTo(0.1, 6);
  });

  test('is waiting between its reach and the next bar', async () => {
    const engine = await playSceneUntil(0, { playheads: [LOOP], settings: { cycleSyncBeats: 4 } });
    const states = [1400, 1420, 1990, 2010].map((timeMs) => sampleDrawnWave(engine, timeMs).state);
    expect(states).toEqual(['expanding', 'waiting', 'waiting', 'expanding']);
  });

  test('keeps no keyframes of cycles that are over', async () => {
    const { timeline } = await playSceneUntil(30_000, { playheads: [LOOP] });
    expect(timeline.getTracks().waves.loop).toHaveLength(2);
  });

  test('loses its track after its playhead is deleted', async () => {
    const { clock, timeline } = await playSceneUntil(0, { playheads: [LOOP, { id: 'deleted' }] });
    deletePlayhead('deleted');
    clock.advanceTo(1500);
    expect(Object.keys(timeline.getTracks().waves)).toEqual(['loop']);
  });

  test('disappears on Stop', async () => {
    const { scheduler, timeline } = await playSceneUntil(300);
    scheduler.stopPlayback();
    expect(timeline.getTracks().waves).toEqual({});
  });
});

describe('a drawn layer', () => {
  const layers = { A: { angleDeg: 10, speedDegPerSec: 60 } };

  test('shows its stored angle and does not spin while stopped', async () => {
    const { clock, timeline } = await loadStoppedScene({ layers });
    setLayerAngle('B', 45);
    clock.advanceTo(1000);
    expect(timeline.getAnglesDeg()).toEqual({ A: 10, B: 45 });
  });

  test('step-rotates at the audible time', async () => {
    const { clock, timeline } = await playSceneUntil(1410, {
      playheads: [{ ...LOOP, rotateAngle: 90 }],
    });
    expect(timeline.getAnglesDeg().A).toBe(0);
    clock.advanceTo(1415);
    expect(timeline.getAnglesDeg().A).toBe(90);
  });

  test('turns on to its stored angle after Stop, without a jump', async () => {
    const { clock, scheduler, timeline } = await playSceneUntil(1000, { layers });
    scheduler.stopPlayback();
    expect(timeline.getAnglesDeg().A).toBeCloseTo(70);
    clock.advanceTo(3000);
    expect(timeline.getAnglesDeg().A).toBeCloseTo(74.8);
  });

  test('needs no update while it spins steadily', async () => {
    const { clock, timeline } = await playSceneUntil(0, { layers });
    const updates = recordUpdates(timeline);
    clock.advanceTo(2000);
    expect(updates.tracks).toEqual([]);
  });
});

describe('a flash', () => {
  test.each([
    [
      'begins at the timestamp of its note',
      {},
      [{ timeMs: 500, soundingType: 'I', velocity: 109 }],
    ],
    [
      'waits for a quantized note',
      { triggers: [{ x: 0.55 }], settings: { quantizeBeats: 1 } },
      [{ timeMs: 500 }],
    ],
    ['marks a restart by T as silent', { triggers: [{ type: 'T' }] }, [{ soundingType: null }]],
    [
      'marks a Flip as silent',
      { playheads: [{ channelOpts: ['flip'] }] },
      [{ soundingType: null }],
    ],
    ['is absent for a muted trigger', { triggers: [{ muted: true }] }, []],
  ])('%s', async (_, scene, expectedFlashes) => {
    const { clock, timeline } = await playSceneUntil(0, scene);
    const updates = recordUpdates(timeline);
    clock.advanceTo(800);
    expect(updates.flashes).toMatchObject(expectedFlashes);
  });

  test('is published only for the first hit on a trigger in one tick', async () => {
    const { clock, timeline } = await playSceneUntil(0, {
      playheads: [{ id: 'first' }, { id: 'second' }],
    });
    const updates = recordUpdates(timeline);
    clock.advanceTo(800);
    expect(updates.flashes).toMatchObject([{ playheadId: 'first' }]);
  });

  test('appears with no output selected', async () => {
    const { clock, midiOutput, timeline } = await playSceneUntil(0);
    midiOutput.disconnectOutput('desk-synth');
    const updates = recordUpdates(timeline);
    clock.advanceTo(800);
    expect(updates.flashes).toMatchObject([{ timeMs: 500 }]);
  });

  test('fades from full at its timestamp to nothing 300 ms later', () => {
    const levels = [499, 500, 650, 900].map((timeMs) => computeFlashLevel({ timeMs: 500 }, timeMs));
    expect(levels).toEqual([0, 1, 0.5, 0]);
  });

  test('that has faded is dropped when new ones arrive', () => {
    const flashes = appendFlashes([{ timeMs: 100 }, { timeMs: 300 }], [{ timeMs: 550 }], 500);
    expect(flashes).toEqual([{ timeMs: 300 }, { timeMs: 550 }]);
  });
});
