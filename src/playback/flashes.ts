import type { TriggerType } from '@/core/geometry/trigger';

export const FLASH_DURATION_MS = 300;

/** The visual effect of a hit. It begins at `timeMs` on the `Clock`, when the hit is audible. */
export interface Flash {
  readonly timeMs: number;
  readonly triggerId: string;
  readonly playheadId: string;
  readonly velocity: number;
  /** The type whose note sounds, or null for a restart or a flip. */
  readonly soundingType: TriggerType | null;
}

/** Returns 1 at the start of `flash`, falling to 0 at its end, and 0 outside it. */
export function computeFlashLevel(flash: Flash, timeMs: number): number {
  'worklet';
  const ageMs = timeMs - flash.timeMs;
  return ageMs < 0 ? 0 : Math.max(1 - ageMs / FLASH_DURATION_MS, 0);
}

/** Returns the `flashes` that have not ended by `nowMs`, followed by `newFlashes`. */
export function appendFlashes(
  flashes: readonly Flash[],
  newFlashes: readonly Flash[],
  nowMs: number
): Flash[] {
  'worklet';
  return flashes.filter((flash) => flash.timeMs > nowMs - FLASH_DURATION_MS).concat(newFlashes);
}
