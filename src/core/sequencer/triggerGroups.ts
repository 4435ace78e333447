import { LAYER_IDS, type LayerId } from '@/core/geometry/layer';
import type { Point } from '@/core/geometry/plane';
import type { Trigger } from '@/core/geometry/trigger';

/** The screen position of each object that is being dragged, by id. */
export type DragPoints = Readonly<Partial<Record<string, Point>>>;

export interface TriggerEntry extends Point {
  readonly trigger: Trigger;
  readonly triggerIndex: number;
}

/** Triggers of one kind that rotate together. */
export interface TriggerGroup {
  /** Null for dragged triggers, which do not rotate. */
  readonly layer: LayerId | null;
  readonly kind: 'T' | 'note';
  /** Non-empty, in ascending order of x. */
  readonly entries: readonly TriggerEntry[];
}

export function haveSameIds(first: DragPoints, second: DragPoints): boolean {
  const firstIds = Object.keys(first);
  return firstIds.length === Object.keys(second).length && firstIds.every((id) => id in second);
}

/** Groups the triggers that are not being dragged. */
export function groupLayerTriggers(
  triggers: readonly Trigger[],
  dragPoints: DragPoints
): TriggerGroup[] {
  return LAYER_IDS.flatMap((layer) =>
    createGroups(layer, triggers, (trigger) =>
      trigger.layer === layer && !dragPoints[trigger.id] ? trigger : undefined
    )
  );
}

export function groupDraggedTriggers(
  triggers: readonly Trigger[],
  dragPoints: DragPoints
): TriggerGroup[] {
  return createGroups(null, triggers, ({ id }) => dragPoints[id]);
}

/** Leaves out each trigger for which `getPosition` returns undefined. */
function createGroups(
  layer: LayerId | null,
  triggers: readonly Trigger[],
  getPosition: (trigger: Trigger) => Point | undefined
): TriggerGroup[] {
  const entries: TriggerEntry[] = [];
  triggers.forEach((trigger, triggerIndex) => {
    const position = getPosition(trigger);
    if (position) entries.push({ x: position.x, y: position.y, trigger, triggerIndex });
  });
  entries.sort((first, second) => first.x - second.x);
  const groups: TriggerGroup[] = [
    { layer, kind: 'T', entries: entries.filter(({ trigger }) => trigger.type === 'T') },
    { layer, kind: 'note', entries: entries.filter(({ trigger }) => trigger.type !== 'T') },
  ];
  return groups.filter((group) => group.entries.length > 0);
}
