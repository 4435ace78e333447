import { CHANNELS } from '@/core/channels';
import type { ConnectedPort } from '@/midi/ConnectedPort';
import { encodeModWheel } from '@/midi/messages';
import { usePreferencesStore } from '@/stores/preferencesStore';

import type { Clock } from './Clock';

const MIN_SEND_INTERVAL_MS = 15;

interface ChannelState {
  readonly channel: number;
  lastValue: number;
  lastSendMs: number;
  isTimerPending: boolean;
}

function getModValue(channel: number): number {
  return usePreferencesStore.getState().modValues[channel - 1];
}

/**
 * Sends each change of `modValues` as CC 1, outside the look-ahead order. A channel sends at most
 * once in 15 ms, never repeats a value, and always sends its final value.
 */
export class ModWheelSender {
  constructor(
    private readonly port: ConnectedPort,
    private readonly clock: Clock
  ) {}

  /** Sends nothing for the current values. Returns the unsubscriber. */
  observeModValues(): () => void {
    const states: ChannelState[] = CHANNELS.map((channel) => ({
      channel,
      lastValue: getModValue(channel),
      lastSendMs: -Infinity,
      isTimerPending: false,
    }));
    return usePreferencesStore.subscribe((settings, previous) => {
      if (settings.modValues === previous.modValues) return;
      for (const state of states) this.sendLatestValue(state);
    });
  }

  private sendLatestValue(state: ChannelState): void {
    const value = getModValue(state.channel);
    if (value === state.lastValue) return;

    const nowMs = this.clock.getTimeMs();
    const remainingMs = state.lastSendMs + MIN_SEND_INTERVAL_MS - nowMs;
    if (remainingMs <= 0) {
      state.lastValue = value;
      state.lastSendMs = nowMs;
      this.port.sendMessage(encodeModWheel(state.channel, value), nowMs);
    } else if (!state.isTimerPending) {
      state.isTimerPending = true;
      this.clock.startTimer(() => {
        state.isTimerPending = false;
        this.sendLatestValue(state);
      }, remainingMs);
    }
  }
}
