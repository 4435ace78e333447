import { applyChannelOffset, CHANNELS } from '@/core/channels';

import type { Point } from './plane';

/** A channel (1-16), a rest (`mute`), or a toggle of the hit trigger's `muted` (`flip`). */
export type ChannelOption = number | 'mute' | 'flip';

export const ROTATE_TARGETS = ['A', 'AB'] as const;
export type RotateTarget = (typeof ROTATE_TARGETS)[number];

/** Fractions of the plane's diagonal. */
export const REACH_OPTIONS: readonly number[] = [0.25, 0.5, 0.75, 1];
export const LENGTH_OPTIONS: readonly number[] = [0.5, 1, 2, 4];
export const OCTAVE_OPTIONS: readonly number[] = [-2, -1, 0, 1, 2];
export const DIVIDER_OPTIONS: readonly number[] = [1, 2, 3, 4];
export const CHANNEL_OPTIONS: readonly ChannelOption[] = [...CHANNELS, 'mute', 'flip'];
export const ROTATE_ANGLES_DEG: readonly number[] = [120, 90, 45, 30];
export const MAX_PLAYHEAD_COUNT = 16;

/** Each list holds at least one option. */
export interface PlayheadOptions {
  readonly reachOpts: readonly number[];
  readonly lengthOpts: readonly number[];
  readonly octaveOpts: readonly number[];
  readonly dividerOpts: readonly number[];
  readonly channelOpts: readonly ChannelOption[];
  readonly rotateAngle: number | null;
  readonly rotateTarget: RotateTarget;
}

/** `x` and `y` are the origin, which never rotates. Run-time fields belong to `Wave`. */
export interface Playhead extends Point, PlayheadOptions {
  readonly id: string;
  readonly looping: boolean;
}

export const DEFAULT_PLAYHEAD_OPTIONS: PlayheadOptions = {
  reachOpts: [0.5],
  lengthOpts: [1],
  octaveOpts: [0],
  dividerOpts: [1],
  channelOpts: [1],
  rotateAngle: null,
  rotateTarget: 'A',
};

/** Returns, in ascending order, the channels on which `playheads` can send notes. */
export function listOutputChannels(
  playheads: readonly Playhead[],
  channelOffset: number
): number[] {
  const outputChannels = playheads
    .flatMap((playhead) => playhead.channelOpts)
    .filter((option) => typeof option === 'number')
    .map((channel) => applyChannelOffset(channel, channelOffset));
  return CHANNELS.filter((channel) => outputChannels.includes(channel));
}
