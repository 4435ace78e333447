import { create } from 'zustand';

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
