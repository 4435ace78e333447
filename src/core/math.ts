/** Events less than this far apart are one instant. */
export const INSTANT_MS = 0.001;

/** Inclusive bounds. */
export interface Range {
  readonly min: number;
  readonly max: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function clampToRange(value: number, range: Range): number {
  return clamp(value, range.min, range.max);
}

/** Returns the remainder in [0, divisor), also for a negative `value`. */
export function modulo(value: number, divisor: number): number {
  'worklet';
  const remainder = value % divisor;
  return remainder > 0 ? remainder : (remainder + divisor) % divisor;
}

/** Returns `count` consecutive integers that begin with `first`. */
export function createIntegerSequence(count: number, first = 0): number[] {
  return Array.from({ length: count }, (_, index) => first + index);
}
