export type CancelTimer = () => void;

export interface Clock {
  /** Monotonic, and the time base of MIDI timestamps and display frames. */
  getTimeMs(): number;
  /** Calls `callback` once, `delayMs` or more from now. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => performance.now(),
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, Math.ceil(delayMs));
    return () => clearTimeout(timerId);
  },
};
