import { pressControl } from './controls';
import { advanceClock } from './fakeTime';
import { getSentNoteMessages, getSentNoteOns } from '../../../dev/recordedNotes';
import { createPlayhead, createTrigger } from '../../../dev/sceneFactories';

/** Plays pitch 60 from 500 ms to 750 ms. Its one-shot finishes at 2,828 ms. */
export const ONE_NOTE_SCENE = { triggers: [createTrigger()], playheads: [createPlayhead()] };

/** Plays pitch 60 from 500 ms to 2,500 ms. */
export const LONG_NOTE_SCENE = {
  triggers: [createTrigger({ lengthBeats: 4 })],
  playheads: [createPlayhead()],
};

/** Plays pitch 60 for 250 ms at 500 ms, and then once a second. */
export const REPEATING_NOTE_SCENE = {
  triggers: [createTrigger(), createTrigger({ type: 'T', x: 0.75 })],
  playheads: [createPlayhead({ looping: true })],
};

/** Presses Run and lets `durationMs` pass. Returns the time of the press. */
export async function runPlayback(durationMs) {
  const runMs = performance.now();
  await pressControl('Run');
  await advanceClock(durationMs);
  return runMs;
}

export function getSentPitches(midiOutput) {
  return getSentNoteOns(midiOutput).map(({ pitch }) => pitch);
}

/** Returns the timestamps of the note messages of `kind`, in whole milliseconds since `runMs`. */
export function getNoteOffsetsMs(midiOutput, runMs, kind = 'on') {
  return getSentNoteMessages(midiOutput)
    .filter((message) => message.kind === kind)
    .map(({ timestampMs }) => Math.round(timestampMs - runMs));
}
