/**
 * A radius, angle or beat position that equals `value` at `timeMs` and changes at a constant speed.
 * Later values are derived from this anchor rather than accumulated, so they do not drift.
 */
export interface LinearMotion {
  readonly timeMs: number;
  readonly value: number;
  readonly speedPerMs: number;
}

export const ZERO_MOTION: LinearMotion = { timeMs: 0, value: 0, speedPerMs: 0 };

export function getValueAt(motion: LinearMotion, timeMs: number): number {
  'worklet';
  return motion.value + (timeMs - motion.timeMs) * motion.speedPerMs;
}

/** Requires a non-zero `motion.speedPerMs`. */
export function findTimeAtValue(motion: LinearMotion, value: number): number {
  return motion.timeMs + (value - motion.value) / motion.speedPerMs;
}

/** Returns a motion that continues from the value of `motion` at `timeMs`. */
export function reanchorMotion(
  motion: LinearMotion,
  timeMs: number,
  speedPerMs: number = motion.speedPerMs
): LinearMotion {
  return { timeMs, value: getValueAt(motion, timeMs), speedPerMs };
}
