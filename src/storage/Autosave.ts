import type { CancelTimer, Clock } from '@/playback/Clock';

import type { LiveRow } from './liveRows';
import { reportAutosaveFailure } from './storageNotices';

const AUTOSAVE_INTERVAL_MS = 5000;

/** Saves the live rows periodically. Consecutive failures are reported once. */
export class Autosave {
  private readonly writableRows: readonly LiveRow[];
  private cancelTimer: CancelTimer | null = null;
  private hasLastSaveFailed = false;

  constructor(
    rows: readonly LiveRow[],
    private readonly clock: Clock
  ) {
    // A failed row has no backup, so it is left untouched until the next launch.
    this.writableRows = rows.filter((row) => row.readStatus !== 'failed');
  }

  startTimer(): void {
    this.cancelTimer = this.clock.startTimer(() => {
      this.startTimer();
      void this.saveRows();
    }, AUTOSAVE_INTERVAL_MS);
  }

  stopTimer(): void {
    this.cancelTimer?.();
  }

  async saveRows(): Promise<void> {
    const results = await Promise.all(this.writableRows.map((row) => row.saveValue()));
    const hasFailed = results.includes(false);
    if (hasFailed && !this.hasLastSaveFailed) reportAutosaveFailure();
    this.hasLastSaveFailed = hasFailed;
  }
}
