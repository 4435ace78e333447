import { create } from 'zustand';

import type { Playhead } from '@/core/geometry/playhead';

/** Written by the scheduler alone. */
interface TransportState {
  readonly isRunning: boolean;
  /** Whether a scene with a trigger and a playhead has run since launch. */
  readonly hasRunScene: boolean;
  /** The one-shots that arrived at their reach in the current or last run. */
  readonly finishedPlayheadIds: readonly string[];
}

export const useTransportStore = create<TransportState>(() => ({
  isRunning: false,
  hasRunScene: false,
  finishedPlayheadIds: [],
}));

/** A one-shot that becomes a loop while stopped stays in `finishedIds` until the next Run. */
export function isFinishedOneShot(
  { id, looping }: Playhead,
  finishedIds: readonly string[]
): boolean {
  return !looping && finishedIds.includes(id);
}
