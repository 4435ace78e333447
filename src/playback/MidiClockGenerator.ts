import { findTimeAtValue, type LinearMotion } from '@/core/linearMotion';
import { findNextBeatMultiple } from '@/core/sequencer/tempo';
import { BEATS_PER_BAR } from '@/core/settings';
import { STATUS_BYTES } from '@/midi/messages';

const PULSES_PER_BEAT = 24;

/** `timeMs` is in milliseconds since Run. */
interface ClockEvent {
  readonly status: number;
  readonly timeMs: number;
}

/** Generates Start on a bar line and 24 pulses per beat from there. */
export class MidiClockGenerator {
  /** Counted from beat 0, so that a pulse's time follows a BPM change. Null while disabled. */
  private nextPulseIndex: number | null = null;
  private hasStarted = false;

  /** Schedules Start for the first bar line at or after `timeMs`, unless already enabled. */
  enable(beatMotion: LinearMotion, timeMs: number): void {
    this.nextPulseIndex ??=
      findNextBeatMultiple(beatMotion, timeMs, BEATS_PER_BAR) * PULSES_PER_BEAT;
  }

  /** Returns whether Start had been generated, in which case the receiver needs a Stop. */
  disable(): boolean {
    const { hasStarted } = this;
    this.nextPulseIndex = null;
    this.hasStarted = false;
    return hasStarted;
  }

  takeDueEvents(beatMotion: LinearMotion, windowEndMs: number): ClockEvent[] {
    const events: ClockEvent[] = [];
    while (this.nextPulseIndex !== null) {
      const timeMs = findTimeAtValue(beatMotion, this.nextPulseIndex / PULSES_PER_BEAT);
      if (timeMs > windowEndMs) break;
      if (!this.hasStarted) events.push({ status: STATUS_BYTES.clockStart, timeMs });
      events.push({ status: STATUS_BYTES.clockPulse, timeMs });
      this.hasStarted = true;
      this.nextPulseIndex += 1;
    }
    return events;
  }
}
