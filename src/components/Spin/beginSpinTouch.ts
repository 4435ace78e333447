import { getHandlePoint } from '@/components/Timeplane/planeMetrics';
import type { BeginTouch } from '@/components/Timeplane/touch/touchHandlers';
import { LAYER_IDS } from '@/core/geometry/layer';
import { pickNearestTarget } from '@/core/geometry/picking';
import { setLayerDragged } from '@/stores/layerStore';

import { dragLayerToward } from './layerDrag';

/** A handle can be moving, so its touch radius is larger than that of other objects. */
const TOUCH_RADIUS_FACTOR = 2;

export const beginSpinTouch: BeginTouch = (point, { engine, planeSize, touchRadius }) => {
  const anglesDeg = engine.timeline.getAnglesDeg();
  const handles = LAYER_IDS.map((id) => ({ id, ...getHandlePoint(id, anglesDeg[id], planeSize) }));
  const layer = pickNearestTarget(handles, point, touchRadius * TOUCH_RADIUS_FACTOR)?.id;
  if (!layer) return {};
  return {
    onDrag: (dragPoint) => dragLayerToward(layer, dragPoint),
    onEnd: () => setLayerDragged(layer, false),
  };
};
