import { create } from 'zustand';

import {
  DEFAULT_LAYERS,
  type LayerId,
  type LayerState,
  type PerLayer,
  SPIN_SPEED_RANGE_DEG_PER_SEC,
} from '@/core/geometry/layer';
import { clampToRange, modulo } from '@/core/math';

interface LayerStoreState {
  /** While running, the angles are those at the scheduler's horizon, not those on screen. */
  readonly layers: readonly LayerState[];
  /** A layer does not spin while its dial or handle is being dragged. */
  readonly isDragged: PerLayer<boolean>;
}

export const useLayerStore = create<LayerStoreState>(() => ({
  layers: DEFAULT_LAYERS,
  isDragged: { A: false, B: false },
}));

function updateLayer(layer: LayerId, changes: Partial<LayerState>): void {
  useLayerStore.setState(({ layers }) => ({
    layers: layers.map((state) => (state.layer === layer ? { ...state, ...changes } : state)),
  }));
}

export function setLayerAngle(layer: LayerId, angleDeg: number): void {
  updateLayer(layer, { angleDeg: modulo(angleDeg, 360) });
}

export function setLayerSpeed(layer: LayerId, speedDegPerSec: number): void {
  updateLayer(layer, {
    speedDegPerSec: clampToRange(speedDegPerSec, SPIN_SPEED_RANGE_DEG_PER_SEC),
  });
}

export function setLayerDragged(layer: LayerId, isDragged: boolean): void {
  if (useLayerStore.getState().isDragged[layer] === isDragged) return;
  useLayerStore.setState((state) => ({ isDragged: { ...state.isDragged, [layer]: isDragged } }));
}

export function resetLayers(): void {
  useLayerStore.setState({ layers: DEFAULT_LAYERS });
}
