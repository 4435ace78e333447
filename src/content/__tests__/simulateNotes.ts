import { STATUS_BYTES } from '@/midi/messages';

import { simulateScenario } from '../../../dev/simulate/simulateScenario';

export const BAR_MS = 2000;

/** Plays `scene` with the default settings and returns the note-ons up to `durationMs`. */
export async function simulateNotes(scene, durationMs) {
  const messages = await simulateScenario({ ...scene, durationMs, tickIntervalsMs: [16] });
  return messages
    .filter(([, status]) => (status & 0xf0) === STATUS_BYTES.noteOn)
    .map(([timestampMs, status, pitch]) => ({
      timeMs: Math.round(timestampMs),
      channel: (status & 0x0f) + 1,
      pitch,
    }))
    .filter(({ timeMs }) => timeMs <= durationMs);
}
