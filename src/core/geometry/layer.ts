import type { Range } from '@/core/math';

export const LAYER_IDS = ['A', 'B'] as const;
export type LayerId = (typeof LAYER_IDS)[number];

export type PerLayer<Value> = Readonly<Record<LayerId, Value>>;

export interface LayerState {
  readonly layer: LayerId;
  /** In [0, 360). */
  readonly angleDeg: number;
  readonly speedDegPerSec: number;
}

export const SPIN_SPEED_RANGE_DEG_PER_SEC: Range = { min: -60, max: 60 };

export const DEFAULT_LAYERS: readonly LayerState[] = LAYER_IDS.map((layer) => ({
  layer,
  angleDeg: 0,
  speedDegPerSec: 0,
}));

export function mapLayers<Value>(getValue: (layer: LayerId) => Value): PerLayer<Value> {
  return { A: getValue('A'), B: getValue('B') };
}

/** `layers` holds layer A and then layer B. */
export function getLayer(layers: readonly LayerState[], layer: LayerId): LayerState {
  return layers[LAYER_IDS.indexOf(layer)];
}
