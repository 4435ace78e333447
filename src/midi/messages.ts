import type { MidiBytes } from './MidiOutput';

export const STATUS_BYTES = {
  noteOff: 0x80,
  noteOn: 0x90,
  controlChange: 0xb0,
  clockPulse: 0xf8,
  clockStart: 0xfa,
  clockStop: 0xfc,
} as const;

export const MOD_WHEEL_CONTROLLER = 1;

export interface TimedMessage {
  readonly bytes: MidiBytes;
  readonly timestampMs: number;
}

/** In this file, `channel` is 1-16. */
export function encodeNoteOn(channel: number, pitch: number, velocity: number): MidiBytes {
  return [STATUS_BYTES.noteOn | (channel - 1), pitch, velocity];
}

export function encodeNoteOff(channel: number, pitch: number): MidiBytes {
  return [STATUS_BYTES.noteOff | (channel - 1), pitch, 0];
}

export function encodeModWheel(channel: number, value: number): MidiBytes {
  return [STATUS_BYTES.controlChange | (channel - 1), MOD_WHEEL_CONTROLLER, value];
}

export function isNoteOn(bytes: MidiBytes): boolean {
  return (bytes[0] & 0xf0) === STATUS_BYTES.noteOn;
}
