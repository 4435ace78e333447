import { findTimeAtValue, type LinearMotion } from '@/core/linearMotion';
import { INSTANT_MS } from '@/core/math';

import type { Note } from './events';
import { findNextBeatMultiple } from './tempo';

/** The start is kept in beats, so that it follows a BPM change. */
interface WaitingNote {
  readonly note: Note;
  readonly startBeat: number;
}

/** Delays each note until the next multiple of a beat interval. */
export class NoteQuantizer {
  private intervalBeats: number | null = null;
  /** In ascending order of `startBeat`. */
  private waitingNotes: WaitingNote[] = [];

  /** A change of `intervalBeats` discards the waiting notes. Null disables quantization. */
  setIntervalBeats(intervalBeats: number | null): void {
    if (intervalBeats !== this.intervalBeats) this.discardWaitingNotes();
    this.intervalBeats = intervalBeats;
  }

  discardWaitingNotes(): void {
    this.waitingNotes = [];
  }

  /** Takes one window's `notes` and returns, in time order, those that start by `windowEndMs`. */
  quantizeNotes(
    notes: readonly Note[],
    beatMotion: LinearMotion,
    windowEndMs: number
  ): readonly Note[] {
    if (this.intervalBeats === null) return notes;

    for (const note of notes) {
      const startBeat = findNextBeatMultiple(beatMotion, note.timeMs, this.intervalBeats);
      this.waitingNotes.push({ note, startBeat });
    }

    const dueNotes: Note[] = [];
    for (const { note, startBeat } of this.waitingNotes) {
      const timeMs = findTimeAtValue(beatMotion, startBeat);
      if (timeMs >= windowEndMs + INSTANT_MS) break;
      dueNotes.push({ ...note, timeMs });
    }
    this.waitingNotes.splice(0, dueNotes.length);
    return dueNotes;
  }
}
