import type { LayerId } from '@/core/geometry/layer';
import { getPointAtBearing, type Point } from '@/core/geometry/plane';

/** The radius of the ring of ticks, in plane units. */
export const TICK_RING_RADIUS = 0.47;

/** In points. */
export const TRIGGER_RADII = { regular: 13, compact: 9.5, miniature: 6 } as const;
/** The plane takes touches this far outside its edge, where half of an edge object is drawn. */
export const TOUCH_MARGIN = 10;
export const HANDLE_RADIUS = 15;
const HANDLE_MARGIN = 2;

/** Returns the center of a layer's handle. B's is further in, so that A's never hides it. */
export function getHandlePoint(layer: LayerId, angleDeg: number, planeSize: number): Point {
  'worklet';
  const handleRadius = (HANDLE_RADIUS + HANDLE_MARGIN) / planeSize;
  const outerDistance = Math.min(TICK_RING_RADIUS, 0.5 - handleRadius);
  return getPointAtBearing(angleDeg, outerDistance - (layer === 'B' ? 2 * handleRadius : 0));
}
