import type { PerLayer } from './layer';
import { clampToPlane, computeDistance, type Point, rotatePoint } from './plane';
import type { Trigger } from './trigger';

export interface TouchTarget<Id extends string = string> extends Point {
  readonly id: Id;
}

/** Returns each trigger where it is drawn: rotated, and pinned to the edge if outside the square. */
export function listTriggerTargets(
  triggers: readonly Trigger[],
  anglesDeg: PerLayer<number>
): TouchTarget[] {
  return triggers.map((trigger) => ({
    id: trigger.id,
    ...clampToPlane(rotatePoint(trigger, anglesDeg[trigger.layer])),
  }));
}

/**
 * Returns the ids of the targets within `radius` of `point`, nearest first. Of equally near
 * targets the last comes first, because it is drawn on top.
 */
export function pickTargets<Id extends string>(
  targets: readonly TouchTarget<Id>[],
  point: Point,
  radius: number
): Id[] {
  return targets
    .map((target) => ({ id: target.id, distance: computeDistance(target, point) }))
    .filter(({ distance }) => distance <= radius)
    .reverse()
    .sort((first, second) => first.distance - second.distance)
    .map(({ id }) => id);
}

/** Returns the target that `pickTargets` ranks first, if any. */
export function pickNearestTarget<Id extends string>(
  targets: readonly TouchTarget<Id>[],
  point: Point,
  radius: number
): TouchTarget<Id> | undefined {
  const [nearestId] = pickTargets(targets, point, radius);
  return targets.find(({ id }) => id === nearestId);
}

/**
 * Returns the id that a tap at `point` selects: the nearest target within `touchRadius`. If the
 * current selection is one of the targets within `overlapRadius` of that one, returns the next of
 * them, so that repeated taps cycle.
 */
export function pickNextSelection(
  targets: readonly TouchTarget[],
  point: Point,
  selectedId: string | null,
  { touchRadius, overlapRadius }: { touchRadius: number; overlapRadius: number }
): string | null {
  const nearest = pickNearestTarget(targets, point, touchRadius);
  if (!nearest) return null;

  const overlapping = targets.filter((target) => computeDistance(target, nearest) <= overlapRadius);
  const selectedIndex = overlapping.findIndex((target) => target.id === selectedId);
  return selectedIndex < 0 ? nearest.id : overlapping[(selectedIndex + 1) % overlapping.length].id;
}
