import type { MidiErrorCode } from './MidiOutput';

/** Returns the `code` of a rejection from `MidiOutput`, or undefined if `error` has none. */
export function getMidiErrorCode(error: unknown): MidiErrorCode | undefined {
  return (error as { code?: MidiErrorCode } | null)?.code;
}
