import { create } from 'zustand';

import { clampToRange } from '@/core/math';
import {
  BPM_RANGE,
  CHANNEL_OFFSET_RANGE,
  DEFAULT_SETTINGS,
  MOD_VALUE_RANGE,
  RATE_RANGE,
  type Settings,
} from '@/core/settings';

type ClampedField = 'bpm' | 'rate' | 'channelOffset' | 'modValues';

export const usePreferencesStore = create<Settings>(() => DEFAULT_SETTINGS);

export function updatePreferences(changes: Partial<Omit<Settings, ClampedField>>): void {
  usePreferencesStore.setState(changes);
}

export function setBpm(bpm: number): void {
  usePreferencesStore.setState({ bpm: clampToRange(Math.round(bpm), BPM_RANGE) });
}

export function setRate(rate: number): void {
  usePreferencesStore.setState({ rate: clampToRange(rate, RATE_RANGE) });
}

export function setChannelOffset(channelOffset: number): void {
  usePreferencesStore.setState({
    channelOffset: clampToRange(Math.round(channelOffset), CHANNEL_OFFSET_RANGE),
  });
}

/** `channel` is 1-16. */
export function setModValue(channel: number, value: number): void {
  const modValues = [...usePreferencesStore.getState().modValues];
  modValues[channel - 1] = clampToRange(Math.round(value), MOD_VALUE_RANGE);
  usePreferencesStore.setState({ modValues });
}

export function resetModValues(): void {
  usePreferencesStore.setState({ modValues: DEFAULT_SETTINGS.modValues });
}
