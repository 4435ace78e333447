import type { PerLayer } from '@/core/geometry/layer';
import { getValueAt, type LinearMotion } from '@/core/linearMotion';
import { modulo } from '@/core/math';
import type { WaveKeyframe } from '@/core/sequencer/events';

/** Each track is non-empty and in time order. Times are on the `Clock`. */
export interface KeyframeTracks {
  readonly layers: PerLayer<readonly LinearMotion[]>;
  /** By playhead id. A playhead has a track only while running. */
  readonly waves: Readonly<Partial<Record<string, readonly WaveKeyframe[]>>>;
}

/** Returns the latest keyframe of `track` that is due at `timeMs`, or else its first. */
export function findDueKeyframe<Keyframe extends LinearMotion>(
  track: readonly Keyframe[],
  timeMs: number
): Keyframe {
  'worklet';
  let index = track.length - 1;
  while (index > 0 && track[index].timeMs > timeMs) index--;
  return track[index];
}

/** Returns the angles on screen at `timeMs`. Drawing and touch picking both use it. */
export function getDisplayedAnglesDeg(tracks: KeyframeTracks, timeMs: number): PerLayer<number> {
  'worklet';
  return {
    A: modulo(getValueAt(findDueKeyframe(tracks.layers.A, timeMs), timeMs), 360),
    B: modulo(getValueAt(findDueKeyframe(tracks.layers.B, timeMs), timeMs), 360),
  };
}

/** Returns `track` ending with `keyframe`, without the keyframes that are superseded at `nowMs`. */
export function appendKeyframe<Keyframe extends LinearMotion>(
  track: readonly Keyframe[],
  keyframe: Keyframe,
  nowMs: number
): Keyframe[] {
  const keyframes = [...track.filter(({ timeMs }) => timeMs < keyframe.timeMs), keyframe];
  return keyframes.slice(keyframes.indexOf(findDueKeyframe(keyframes, nowMs)));
}
