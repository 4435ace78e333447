import { act } from '@testing-library/react-native';

/** Longer than the delay between a notice and its toast. */
const TOAST_DELAY_MS = 100;

export async function advanceClock(durationMs) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

export function advanceToNextToast() {
  return advanceClock(TOAST_DELAY_MS);
}

/** Runs `action`, then the promise callbacks and renders that follow it. No time passes. */
export async function runAction(action) {
  await act(async () => void action());
}
