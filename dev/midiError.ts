import type { MidiErrorCode } from '@/midi/MidiOutput';

/** Returns an error shaped like a rejection from the native module. */
export function createMidiError(code: MidiErrorCode): Error {
  return Object.assign(new Error(`simulated failure with code ${code}`), { code });
}
