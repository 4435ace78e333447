import {
  computeDistance,
  PLANE_CENTER,
  type Point,
  RADIANS_PER_DEGREE,
  rotatePoint,
} from '@/core/geometry/plane';
import { getValueAt, type LinearMotion } from '@/core/linearMotion';

/** The wavefront is the band from `radius - WAVEFRONT_WIDTH` to `radius`, in plane units. */
export const WAVEFRONT_WIDTH = 0.03;

/** Distances that differ by less than this, in plane units, are equal. */
export const DISTANCE_TOLERANCE = 1e-12;

/** The fastest trigger and wave need 9 ms to cross the band, so this step cannot skip it. */
const MIN_STEP_MS = 1;
const MAX_REFINEMENT_COUNT = 32;

/**
 * A wave in the frame of one layer. There the triggers stand still and the origin circles the
 * center, so one rotation of the origin serves all triggers of the layer.
 */
export interface Wavefront {
  /** In screen coordinates. */
  readonly origin: Point;
  readonly radius: LinearMotion;
  readonly layerAngle: LinearMotion;
}

function getOriginAt(wavefront: Wavefront, timeMs: number): Point {
  return rotatePoint(wavefront.origin, -getValueAt(wavefront.layerAngle, timeMs));
}

/** Returns the speed of the origin in the layer's frame, in plane units per millisecond. */
function computeOriginSpeed({ origin, layerAngle }: Wavefront): number {
  const angularSpeed = Math.abs(layerAngle.speedPerMs) * RADIANS_PER_DEGREE;
  return angularSpeed * computeDistance(origin, PLANE_CENTER);
}

export function computeDistanceAt(wavefront: Wavefront, point: Point, timeMs: number): number {
  return computeDistance(getOriginAt(wavefront, timeMs), point);
}

/** Returns a superset of the `points` that `wavefront` touches between `startMs` and `endMs`. */
export function filterReachablePoints<Item extends Point>(
  wavefront: Wavefront,
  points: readonly Item[],
  startMs: number,
  endMs: number
): Item[] {
  const { x: originX, y: originY } = getOriginAt(wavefront, startMs);
  const margin = computeOriginSpeed(wavefront) * (endMs - startMs) + DISTANCE_TOLERANCE;
  const minDistance = getValueAt(wavefront.radius, startMs) - WAVEFRONT_WIDTH - margin;
  const minSquared = Math.max(minDistance, 0) ** 2;
  const maxSquared = (getValueAt(wavefront.radius, endMs) + margin) ** 2;

  // This loop visits every trigger-playhead pair on an interpreter, so it makes no calls.
  const reachablePoints: Item[] = [];
  for (let index = 0, count = points.length; index < count; index++) {
    const point = points[index];
    const deltaX = point.x - originX;
    const deltaY = point.y - originY;
    const squared = deltaX * deltaX + deltaY * deltaY;
    if (squared <= maxSquared && squared >= minSquared) reachablePoints.push(point);
  }
  return reachablePoints;
}

interface GapSample {
  readonly timeMs: number;
  readonly gap: number;
}

/** Finds the zero of the gap by false position; `before.gap` is positive, `after.gap` is not. */
function refineEntryTimeMs(
  sampleGap: (timeMs: number) => GapSample,
  before: GapSample,
  after: GapSample
): number {
  let estimate = after;
  for (let count = 0; count < MAX_REFINEMENT_COUNT; count++) {
    if (Math.abs(estimate.gap) <= DISTANCE_TOLERANCE) break;
    const fraction = before.gap / (before.gap - after.gap);
    estimate = sampleGap(before.timeMs + fraction * (after.timeMs - before.timeMs));
    if (estimate.gap > 0) before = estimate;
    else after = estimate;
  }
  return estimate.timeMs;
}

/**
 * Returns the first time from `startMs` to `endMs` at which `point` lies in the band, or null. A
 * point on a spinning layer can enter through the inner edge as well as the outer.
 */
export function findHitTimeMs(
  wavefront: Wavefront,
  point: Point,
  startMs: number,
  endMs: number
): number | null {
  const computeOffset = (timeMs: number): number =>
    computeDistanceAt(wavefront, point, timeMs) - getValueAt(wavefront.radius, timeMs);
  const startOffset = computeOffset(startMs);
  const computeGap = (offset: number): number =>
    startOffset > 0 ? offset : -WAVEFRONT_WIDTH - offset;
  const sampleGap = (timeMs: number): GapSample => ({
    timeMs,
    gap: computeGap(computeOffset(timeMs)),
  });

  let current: GapSample = { timeMs: startMs, gap: computeGap(startOffset) };
  if (current.gap <= DISTANCE_TOLERANCE) return startMs;

  const maxClosingSpeed = wavefront.radius.speedPerMs + computeOriginSpeed(wavefront);
  while (current.timeMs < endMs) {
    const stepMs = Math.max(current.gap / maxClosingSpeed, MIN_STEP_MS);
    const next = sampleGap(Math.min(current.timeMs + stepMs, endMs));
    if (next.gap <= DISTANCE_TOLERANCE) return refineEntryTimeMs(sampleGap, current, next);
    current = next;
  }
  return null;
}
