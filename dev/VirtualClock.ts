import type { CancelTimer, Clock } from '@/playback/Clock';

interface Timer {
  readonly dueMs: number;
  readonly callback: () => void;
}

/** A clock whose time changes only in `advanceTo` and `jumpTo`. */
export class VirtualClock implements Clock {
  private timeMs = 0;
  private readonly timers = new Set<Timer>();

  getTimeMs(): number {
    return this.timeMs;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Moves to `timeMs` and fires each timer on the way at its due time. */
  advanceTo(timeMs: number): void {
    for (;;) {
      const [timer] = [...this.timers].sort((first, second) => first.dueMs - second.dueMs);
      if (!timer || timer.dueMs > timeMs) break;
      this.timers.delete(timer);
      this.jumpTo(timer.dueMs);
      timer.callback();
    }
    this.jumpTo(timeMs);
  }

  /** Moves to `timeMs` and fires no timer, as during a stall of the JavaScript thread. */
  jumpTo(timeMs: number): void {
    this.timeMs = Math.max(this.timeMs, timeMs);
  }
}
