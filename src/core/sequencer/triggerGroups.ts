import type { LayerId } from '@/core/geometry/layer';
import type { Point } from '@/core/geometry/plane';
import type { Trigger } from '@/core/geometry/trigger';

/** The screen position of each object that is being dragged, by id. */
export type DragPoints = Readonly<Partial<Record<string, Point>>>;

export interface TriggerEntry extends Point {
  readonly trigger: Trigger;
  readonly triggerIndex: number;
}

/** Triggers that rotate together. Dragged triggers do not rotate, so their `layer` is null. */
export interface TriggerGroup {
  readonly layer: LayerId | null;
  readonly entries: readonly TriggerEntry[];
}

export function groupTriggers(
  triggers: readonly Trigger[],
  dragPoints: DragPoints
): TriggerGroup[] {
  const entries: Record<LayerId | 'dragged', TriggerEntry[]> = { A: [], B: [], dragged: [] };
  triggers.forEach((trigger, triggerIndex) => {
    const dragPoint = dragPoints[trigger.id];
    const { x, y } = dragPoint ?? trigger;
    entries[dragPoint ? 'dragged' : trigger.layer].push({ x, y, trigger, triggerIndex });
  });
  const groups: TriggerGroup[] = [
    { layer: 'A', entries: entries.A },
    { layer: 'B', entries: entries.B },
    { layer: null, entries: entries.dragged },
  ];
  return groups.filter((group) => group.entries.length > 0);
}
