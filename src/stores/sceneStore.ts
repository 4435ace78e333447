import { create } from 'zustand';

import type { Playhead } from '@/core/geometry/playhead';
import type { Trigger } from '@/core/geometry/trigger';
import { DEFAULT_PITCH_TABLE, type PitchTable } from '@/core/pitch/pitchTable';
import type { Geometry, Scene } from '@/core/scene';

import { useLayerStore } from './layerStore';

interface SceneState {
  readonly triggers: readonly Trigger[];
  readonly playheads: readonly Playhead[];
  readonly pitch: PitchTable;
}

export type SceneChanges = Partial<Geometry & { readonly pitch: PitchTable }>;

/** The layers change on every tick, so they are in `useLayerStore`. */
export const useSceneStore = create<SceneState>(() => ({
  triggers: [],
  playheads: [],
  pitch: DEFAULT_PITCH_TABLE,
}));

export function getScene(): Scene {
  const { triggers, playheads, pitch } = useSceneStore.getState();
  return { geometry: { triggers, playheads, layers: useLayerStore.getState().layers }, pitch };
}

/** Replaces parts of the scene without an undo step. User edits go through `commitEdit`. */
export function applySceneChanges({ layers, ...changes }: SceneChanges): void {
  if (layers) useLayerStore.setState({ layers });
  useSceneStore.setState(changes);
}

/** Inverts `muted` on behalf of the Flip channel option, without an undo step. */
export function flipTriggerMutes(triggerIds: ReadonlySet<string>): void {
  useSceneStore.setState(({ triggers }) => ({
    triggers: triggers.map((trigger) =>
      triggerIds.has(trigger.id) ? { ...trigger, muted: !trigger.muted } : trigger
    ),
  }));
}
