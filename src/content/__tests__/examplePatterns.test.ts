import { DEFAULT_LAYERS } from '@/core/geometry/layer';
import { createIntegerSequence } from '@/core/math';

import { CANON_EXAMPLE } from '../canon';
import { ORBITS_EXAMPLE } from '../orbits';
import { PINWHEEL_EXAMPLE } from '../pinwheel';
import { SPIRAL_EXAMPLE } from '../spiral';
import { BAR_MS, simulateNotes } from './simulateNotes';

const SIXTEENTH_MS = BAR_MS / 16;

function overrideGeometry(example, changes) {
  return { ...example, geometry: { ...example.geometry, ...changes } };
}

/** Returns each bar's notes with times relative to its start. A downbeat ends the previous bar. */
async function simulateBars(scene, barCount) {
  const notes = await simulateNotes(scene, barCount * BAR_MS);
  return createIntegerSequence(barCount).map((barIndex) =>
    notes
      .map(({ timeMs, pitch }) => ({ timeMs: timeMs - barIndex * BAR_MS, pitch }))
      .filter(({ timeMs }) => timeMs > 0 && timeMs <= BAR_MS)
  );
}

describe('Spiral', () => {
  test('plays its melody on sixteenths and ends on the root at the downbeat', async () => {
    const [bar] = await simulateBars(SPIRAL_EXAMPLE, 1);
    expect(bar.map(({ timeMs }) => timeMs / SIXTEENTH_MS)).toEqual([
      3, 4, 5, 6, 8, 9, 10, 12, 13, 14, 15, 16,
    ]);
    expect(bar.map(({ pitch }) => pitch)).toEqual([64, 67, 69, 72, 69, 67, 64, 67, 64, 62, 60, 57]);
  });

  test('repeats at exactly one bar', async () => {
    const bars = await simulateBars(SPIRAL_EXAMPLE, 64);
    expect(bars).toEqual(Array(64).fill(bars[0]));
  });
});

describe('Canon', () => {
  const THEME_PITCHES = [55, 59, 62, 64, 62, 67, 69, 67, 62, 64, 62, 59, 57, 55];

  test.each([
    { voiceIndex: 0, intervalMs: 250, semitones: 12 },
    { voiceIndex: 1, intervalMs: 375, semitones: 0 },
    { voiceIndex: 2, intervalMs: 500, semitones: -12 },
  ])(
    'voice $voiceIndex plays the theme at $intervalMs ms a note, transposed by $semitones',
    async ({ voiceIndex, intervalMs, semitones }) => {
      const playheads = [CANON_EXAMPLE.geometry.playheads[voiceIndex]];
      const notes = await simulateNotes(
        overrideGeometry(CANON_EXAMPLE, { playheads }),
        16 * intervalMs
      );
      expect(notes).toMatchObject(
        THEME_PITCHES.map((pitch, index) => ({
          timeMs: (index + 3) * intervalMs,
          pitch: pitch + semitones,
        }))
      );
    }
  );

  test('first repeats after 12 bars', async () => {
    const bars = await simulateBars(CANON_EXAMPLE, 24);
    expect(bars.slice(12)).toEqual(bars.slice(0, 12));
    expect(bars.slice(1, 12)).not.toContainEqual(bars[0]);
  });
});

describe('Pinwheel', () => {
  let bassBars;
  let figureBars;

  beforeAll(async () => {
    const bars = await simulateBars(PINWHEEL_EXAMPLE, 8);
    bassBars = bars.map((bar) => bar.filter(({ pitch }) => pitch < 48));
    figureBars = bars.map((bar) => bar.filter(({ pitch }) => pitch >= 48));
  });

  test('plays the same bass in every bar', () => {
    const expectedBar = [
      { timeMs: 750, pitch: 36 },
      { timeMs: 1500, pitch: 43 },
      { timeMs: 2000, pitch: 36 },
    ];
    expect(bassBars).toEqual(Array(8).fill(expectedBar));
  });

  test('cycles through four variations of the figure', () => {
    const melodies = figureBars.map((bar) => bar.map(({ pitch }) => pitch).join());
    expect(new Set(melodies).size).toBe(4);
    expect(melodies.slice(4)).toEqual(melodies.slice(0, 4));
  });

  test('keeps all 12 notes of the figure within 10 ms of a sixteenth at every rotation', () => {
    const errorsMs = figureBars
      .flat()
      .map(({ timeMs }) => Math.abs(timeMs - Math.round(timeMs / SIXTEENTH_MS) * SIXTEENTH_MS));
    expect(errorsMs).toHaveLength(8 * 12);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(10);
  });
});

describe('Orbits', () => {
  test('spins its layers in opposite directions, each less than one turn a minute', () => {
    const speeds = ORBITS_EXAMPLE.geometry.layers.map(({ speedDegPerSec }) => speedDegPerSec);
    expect(speeds.map(Math.sign)).toEqual([1, -1]);
    expect(Math.max(...speeds.map(Math.abs))).toBeLessThan(6);
  });

  test('plays a different melody in each cycle only because the layers spin', async () => {
    const cycleMs = 6000 * Math.SQRT2;
    const playheads = ORBITS_EXAMPLE.geometry.playheads.slice(0, 1);
    async function countMelodies(layers) {
      const notes = await simulateNotes(
        overrideGeometry(ORBITS_EXAMPLE, { playheads, layers }),
        8 * cycleMs
      );
      const melodies = createIntegerSequence(8).map((cycleIndex) =>
        notes
          .filter(({ timeMs }) => Math.floor(timeMs / cycleMs) === cycleIndex)
          .map(({ pitch }) => pitch)
          .join()
      );
      return new Set(melodies).size;
    }

    expect(await countMelodies(ORBITS_EXAMPLE.geometry.layers)).toBe(8);
    expect(await countMelodies(DEFAULT_LAYERS)).toBe(1);
  });
});
