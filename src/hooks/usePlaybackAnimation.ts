import { createContext, useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { TriggerType } from '@/core/geometry/trigger';
import { appendFlashes, computeFlashLevel, type Flash } from '@/playback/flashes';
import type { KeyframeTracks } from '@/playback/keyframes';
import type { Engine } from '@/playback/startEngine';

import { useFrameTime } from './useFrameTime';
import { useRequiredContext } from './useRequiredContext';

type TypeLevels = Partial<Record<TriggerType, number>>;

/** The display timeline on the UI thread. */
export interface PlaybackAnimation {
  readonly timeMs: SharedValue<number>;
  readonly tracks: SharedValue<KeyframeTracks>;
  readonly flashes: SharedValue<readonly Flash[]>;
  /** The level (0-1) of the latest flash of each type whose note is sounding. */
  readonly typeLevels: DerivedValue<TypeLevels>;
}

export const PlaybackAnimationContext = createContext<PlaybackAnimation | null>(null);

function computeTypeLevels(flashes: readonly Flash[], timeMs: number): TypeLevels {
  'worklet';
  const levels: TypeLevels = {};
  for (const flash of flashes) {
    if (flash.soundingType === null || flash.timeMs > timeMs) continue;
    levels[flash.soundingType] = computeFlashLevel(flash, timeMs);
  }
  return levels;
}

function addFlashes(
  flashes: SharedValue<readonly Flash[]>,
  newFlashes: readonly Flash[],
  nowMs: number
): void {
  'worklet';
  flashes.set(appendFlashes(flashes.get(), newFlashes, nowMs));
}

/** Creates the value of `PlaybackAnimationContext` and synchronizes it with the timeline. */
export function useTimelineMirror({ clock, timeline }: Engine): PlaybackAnimation {
  const timeMs = useFrameTime(clock);
  const tracks = useSharedValue(timeline.getTracks());
  const flashes = useSharedValue<readonly Flash[]>([]);
  const typeLevels = useDerivedValue(() => computeTypeLevels(flashes.get(), timeMs.get()));

  useEffect(
    () =>
      timeline.subscribe({
        onTracks: (newTracks) => tracks.set(newTracks),
        onFlashes: (newFlashes) => scheduleOnUI(addFlashes, flashes, newFlashes, clock.getTimeMs()),
      }),
    [clock, timeline, tracks, flashes]
  );

  return useMemo(
    () => ({ timeMs, tracks, flashes, typeLevels }),
    [timeMs, tracks, flashes, typeLevels]
  );
}

export function usePlaybackAnimation(): PlaybackAnimation {
  return useRequiredContext(PlaybackAnimationContext, 'PlaybackAnimationContext');
}
