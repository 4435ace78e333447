import type { Range } from '@/core/math';

import { getScaleSteps, type ScalePattern, sumScaleSteps } from './scales';

export const PITCH_COUNT = 128;
export const PITCH_RANGE: Range = { min: 0, max: PITCH_COUNT - 1 };
export const SEMITONES_PER_OCTAVE = 12;

/** An interval's `oct` and `semi` are each the sum of their active columns. */
export const INTERVAL_COLUMN_VALUES: readonly number[] = [1, 2, 4];

export interface Interval {
  /** Octaves, 0-7. */
  readonly oct: number;
  /** Semitones, or scale steps in scale mode, 0-7. */
  readonly semi: number;
}

export interface PitchTable {
  readonly root: number;
  /** One per type I-VII. The first counts from the root, each other from the previous type. */
  readonly intervals: readonly Interval[];
  readonly scaleMode: boolean;
  readonly scalePattern: ScalePattern;
  readonly scaleDegree: number;
}

export const DEFAULT_PITCH_TABLE: PitchTable = {
  root: 60,
  intervals: [0, 2, 2, 1, 2, 2, 2].map((semi) => ({ oct: 0, semi })),
  scaleMode: false,
  scalePattern: 'diatonic',
  scaleDegree: 0,
};

/** Returns the pitches of types I-VII. A result may exceed `PITCH_RANGE`. */
export function resolvePitches(table: PitchTable): number[] {
  const steps = getScaleSteps(table.scalePattern, table.scaleDegree);
  let octaveCount = 0;
  let stepCount = 0;
  return table.intervals.map(({ oct, semi }) => {
    octaveCount += oct;
    stepCount += semi;
    const semitones = table.scaleMode ? sumScaleSteps(steps, stepCount) : stepCount;
    return transposeByOctaves(table.root + semitones, octaveCount);
  });
}

export function transposeByOctaves(pitch: number, octaveCount: number): number {
  return pitch + octaveCount * SEMITONES_PER_OCTAVE;
}

export function isPitchInRange(pitch: number): boolean {
  return pitch >= PITCH_RANGE.min && pitch <= PITCH_RANGE.max;
}

/**
 * Returns the octave transposition that puts `pitch` out of range: 0 if it is out of range as it
 * stands, otherwise the first such entry of `octaves`, or null if there is none.
 */
export function findOutOfRangeOctave(pitch: number, octaves: readonly number[]): number | null {
  return (
    [0, ...octaves].find((octave) => !isPitchInRange(transposeByOctaves(pitch, octave))) ?? null
  );
}
