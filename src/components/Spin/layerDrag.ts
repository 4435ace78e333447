import type { LayerId } from '@/core/geometry/layer';
import { computeBearingDeg, type Point } from '@/core/geometry/plane';
import { setLayerAngle, setLayerDragged } from '@/stores/layerStore';

/** Turns `layer` to the whole degree nearest the bearing of `point`, and suspends its spin. */
export function dragLayerToward(layer: LayerId, point: Point): void {
  setLayerDragged(layer, true);
  setLayerAngle(layer, Math.round(computeBearingDeg(point)));
}
