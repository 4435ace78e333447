import { createIntegerSequence, modulo } from './math';

export const CHANNEL_COUNT = 16;

/** MIDI channels as musicians number them, 1-16. */
export const CHANNELS: readonly number[] = createIntegerSequence(CHANNEL_COUNT, 1);

export function applyChannelOffset(channel: number, channelOffset: number): number {
  return modulo(channel + channelOffset - 1, CHANNEL_COUNT) + 1;
}
