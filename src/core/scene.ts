import { DEFAULT_LAYERS, type LayerState } from './geometry/layer';
import type { Playhead } from './geometry/playhead';
import type { Trigger } from './geometry/trigger';
import type { PitchTable } from './pitch/pitchTable';

/** Ids are unique across `triggers` and `playheads`. `layers` holds layer A and then layer B. */
export interface Geometry {
  readonly triggers: readonly Trigger[];
  readonly playheads: readonly Playhead[];
  readonly layers: readonly LayerState[];
}

/** The content of a preset or an example. */
export interface Scene {
  readonly geometry: Geometry;
  readonly pitch: PitchTable;
}

export const EMPTY_GEOMETRY: Geometry = { triggers: [], playheads: [], layers: DEFAULT_LAYERS };
