import { formatPitch } from '@/core/pitch/pitchNames';
import { STATUS_BYTES } from '@/midi/messages';
import type { MidiBytes } from '@/midi/MidiOutput';

import { ALL_NOTES_OFF_CONTROLLER } from '../FakeMidiOutput';

const REAL_TIME_NAMES: Partial<Record<number, string>> = {
  [STATUS_BYTES.clockPulse]: 'Clock',
  [STATUS_BYTES.clockStart]: 'Clock start',
  [STATUS_BYTES.clockStop]: 'Clock stop',
};

export function describeMessage(bytes: MidiBytes): string {
  const [status, data1, data2] = bytes;
  const channel = `ch ${(status & 0x0f) + 1}`;
  switch (status & 0xf0) {
    case STATUS_BYTES.noteOn:
      return `Note on ${channel} ${formatPitch(data1)} (${data1}) vel ${data2}`;
    case STATUS_BYTES.noteOff:
      return `Note off ${channel} ${formatPitch(data1)} (${data1})`;
    case STATUS_BYTES.controlChange:
      return data1 === ALL_NOTES_OFF_CONTROLLER
        ? `All notes off ${channel}`
        : `CC ${data1} ${channel} = ${data2}`;
    default:
      return REAL_TIME_NAMES[status] ?? `Unknown ${bytes.join(' ')}`;
  }
}
