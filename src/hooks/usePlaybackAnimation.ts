import { createContext, useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Playhead } from '@/core/geometry/playhead';
import type { Trigger, TriggerType } from '@/core/geometry/trigger';
import { appendFlashes, computeFlashLevel, type Flash } from '@/playback/flashes';
import type { KeyframeTracks } from '@/playback/keyframes';
import type { Engine } from '@/playback/startEngine';
import { useEditorStore } from '@/stores/editorStore';
import { useSceneStore } from '@/stores/sceneStore';
import { type TouchState, useTouchStore } from '@/stores/touchStore';

import { useFrameTime } from './useFrameTime';
import { useRequiredContext } from './useRequiredContext';
import { useStoreSharedValue } from './useStoreSharedValue';

type TypeLevels = Partial<Record<TriggerType, number>>;

/** The display timeline and the scene on the UI thread, copied there once for all views. */
export interface PlaybackAnimation {
  readonly timeMs: SharedValue<number>;
  readonly tracks: SharedValue<KeyframeTracks>;
  readonly flashes: SharedValue<readonly Flash[]>;
  /** The level (0-1) of the latest flash of each type whose note is sounding. */
  readonly typeLevels: DerivedValue<TypeLevels>;
  readonly triggers: SharedValue<readonly Trigger[]>;
  readonly playheads: SharedValue<readonly Playhead[]>;
  readonly dragPoints: SharedValue<TouchState['dragPoints']>;
  readonly longPresses: SharedValue<TouchState['longPresses']>;
  readonly selectedId: SharedValue<string | null>;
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

/** Creates the value of `PlaybackAnimationContext` from the timeline and the stores. */
export function useUiThreadMirror({ clock, timeline }: Engine): PlaybackAnimation {
  const timeMs = useFrameTime(clock);
  const tracks = useSharedValue(timeline.getTracks());
  const flashes = useSharedValue<readonly Flash[]>([]);
  const typeLevels = useDerivedValue(() => computeTypeLevels(flashes.get(), timeMs.get()));
  const triggers = useStoreSharedValue(useSceneStore, 'triggers');
  const playheads = useStoreSharedValue(useSceneStore, 'playheads');
  const dragPoints = useStoreSharedValue(useTouchStore, 'dragPoints');
  const longPresses = useStoreSharedValue(useTouchStore, 'longPresses');
  const selectedId = useStoreSharedValue(useEditorStore, 'selectedId');

  useEffect(
    () =>
      timeline.subscribe({
        onTracks: (newTracks) => tracks.set(newTracks),
        onFlashes: (newFlashes) => scheduleOnUI(addFlashes, flashes, newFlashes, clock.getTimeMs()),
      }),
    [clock, timeline, tracks, flashes]
  );

  return useMemo(
    () => ({
      timeMs,
      tracks,
      flashes,
      typeLevels,
      triggers,
      playheads,
      dragPoints,
      longPresses,
      selectedId,
    }),
    [timeMs, tracks, flashes, typeLevels, triggers, playheads, dragPoints, longPresses, selectedId]
  );
}

export function usePlaybackAnimation(): PlaybackAnimation {
  return useRequiredContext(PlaybackAnimationContext, 'PlaybackAnimationContext');
}
