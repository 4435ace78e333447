import { formatPitch } from '@/core/pitch/pitchNames';
import { STATUS } from '@/midi/messages';
import type { MidiBytes } from '@/midi/MidiOutput';

import { ALL_NOTES_OFF_CONTROLLER } from '../FakeMidiOutput';

const REAL_TIME_NAMES: Partial<Record<number, string>> = {
  [STATUS.clockPulse]: 'Clock',
  [STATUS.clockStart]: 'Clock start',
  [STATUS.clockStop]: 'Clock stop',
};

export function describeMessage(bytes: MidiBytes): string {
  const [status, data1, data2] = bytes;
  const channel = `ch ${(status & 0x0f) + 1}`;
  switch (status & 0xf0) {
    case STATUS.noteOn:
      return `Note on ${channel} ${formatPitch(data1)} (${data1}) vel ${data2}`;
    case STATUS.noteOff:
      return `Note off ${channel} ${formatPitch(data1)} (${data1})`;
    case STATUS.controlChange:
      return data1 === ALL_NOTES_OFF_CONTROLLER
        ? `All notes off ${channel}`
        : `CC ${data1} ${channel} = ${data2}`;
    default:
      return REAL_TIME_NAMES[status] ?? `Unknown ${bytes.join(' ')}`;
  }
}
