import { PITCH_RANGE } from '@/core/pitch/pitchTable';
import type { Note } from '@/core/sequencer/events';
import { postNotice } from '@/stores/noticeStore';

import type { Clock } from './Clock';

const MIN_WARNING_INTERVAL_MS = 10_000;

/** Tells the user about playback faults, each kind at most once in 10 s. */
export class PlaybackWarnings {
  private readonly lastPostMsByTitle = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  reportOutOfRangeNote({ trigger, pitch }: Note): void {
    const direction = pitch > PITCH_RANGE.max ? 'high' : 'low';
    this.postWarning(
      'Note dropped',
      `Type ${trigger.type} is too ${direction} for MIDI. Check it in PITCH.`
    );
  }

  reportOverload(): void {
    this.postWarning('Playback couldn’t keep up', 'It resumed from where it was.');
  }

  private postWarning(title: string, detail: string): void {
    const nowMs = this.clock.getTimeMs();
    if (nowMs - (this.lastPostMsByTitle.get(title) ?? -Infinity) < MIN_WARNING_INTERVAL_MS) return;
    this.lastPostMsByTitle.set(title, nowMs);
    postNotice({ kind: 'warning', title, detail });
  }
}
