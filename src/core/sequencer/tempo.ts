import { findTimeAtValue, getValueAt, type LinearMotion } from '@/core/linearMotion';
import { INSTANT_MS } from '@/core/math';

const MS_PER_MINUTE = 60_000;

/** Plane units that a wave travels in one beat at rate 1 and divider 1. */
const DISTANCE_PER_BEAT = 0.125;

export function computeBeatsPerMs(bpm: number): number {
  return bpm / MS_PER_MINUTE;
}

/** Returns the number of beats in which a wave travels `distance` plane units. */
export function computeTravelBeats(distance: number, rate: number, divider: number): number {
  return (distance * divider) / (DISTANCE_PER_BEAT * rate);
}

/** Returns the speed of a wave with divider 1, in plane units per millisecond. */
export function computeBaseWaveSpeed(bpm: number, rate: number): number {
  return DISTANCE_PER_BEAT * rate * computeBeatsPerMs(bpm);
}

/** Returns the first multiple of `intervalBeats` that `beatMotion` reaches at or after `timeMs`. */
export function findNextBeatMultiple(
  beatMotion: LinearMotion,
  timeMs: number,
  intervalBeats: number
): number {
  return Math.ceil(getValueAt(beatMotion, timeMs - INSTANT_MS) / intervalBeats) * intervalBeats;
}

/** Returns the time of `findNextBeatMultiple`, or `timeMs` itself if `intervalBeats` is null. */
export function findSyncedTimeMs(
  beatMotion: LinearMotion,
  timeMs: number,
  intervalBeats: number | null
): number {
  if (intervalBeats === null) return timeMs;
  const beat = findNextBeatMultiple(beatMotion, timeMs, intervalBeats);
  return Math.max(timeMs, findTimeAtValue(beatMotion, beat));
}
