import type { LayerId, PerLayer } from '@/core/geometry/layer';
import { type Point, rotatePoint } from '@/core/geometry/plane';
import { getNextNoteType, MAX_TRIGGER_COUNT, type Trigger } from '@/core/geometry/trigger';
import { commitEdit } from '@/stores/historyStore';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { useSceneStore } from '@/stores/sceneStore';

import { reportLimitReached } from './limitNotice';
import { createObjectId } from './objectIds';
import { updateMatchingItems } from './updateMatchingItems';

/**
 * Adds a trigger with the NOTE options that appears at `screenPoint` while the layers stand at
 * `anglesDeg`. Returns false at the trigger limit.
 */
export function addTrigger(screenPoint: Point, anglesDeg: PerLayer<number>): boolean {
  const { triggers } = useSceneStore.getState();
  if (triggers.length >= MAX_TRIGGER_COUNT) {
    reportLimitReached(MAX_TRIGGER_COUNT, 'triggers');
    return false;
  }

  const { currentType, currentLayer, currentLengthBeats, advance } = usePreferencesStore.getState();
  const trigger: Trigger = {
    id: createObjectId(),
    ...rotatePoint(screenPoint, -anglesDeg[currentLayer]),
    layer: currentLayer,
    type: currentType,
    lengthBeats: currentLengthBeats,
    muted: false,
  };
  commitEdit({ triggers: [...triggers, trigger] });
  if (advance) updatePreferences({ currentType: getNextNoteType(currentType) });
  return true;
}

function updateTriggers(
  isMatch: (trigger: Trigger) => boolean,
  getChanges: (trigger: Trigger) => Partial<Trigger>
): void {
  const triggers = updateMatchingItems(useSceneStore.getState().triggers, isMatch, getChanges);
  if (triggers) commitEdit({ triggers });
}

export function updateTrigger(
  triggerId: string,
  changes: Partial<Pick<Trigger, 'type' | 'lengthBeats' | 'muted'>>
): void {
  updateTriggers(
    ({ id }) => id === triggerId,
    () => changes
  );
}

export function moveTrigger(
  triggerId: string,
  screenPoint: Point,
  anglesDeg: PerLayer<number>
): void {
  updateTriggers(
    ({ id }) => id === triggerId,
    ({ layer }) => rotatePoint(screenPoint, -anglesDeg[layer])
  );
}

/** Moves the trigger to `layer` and keeps its position on screen. */
export function setTriggerLayer(
  triggerId: string,
  layer: LayerId,
  anglesDeg: PerLayer<number>
): void {
  updateTriggers(
    (trigger) => trigger.id === triggerId && trigger.layer !== layer,
    (trigger) => ({ layer, ...rotatePoint(trigger, anglesDeg[trigger.layer] - anglesDeg[layer]) })
  );
}

/** Mutes the matching triggers, or unmutes them if all of them are muted. */
export function toggleMutes(isMatch: (trigger: Trigger) => boolean): void {
  const { triggers } = useSceneStore.getState();
  const muted = triggers.some((trigger) => isMatch(trigger) && !trigger.muted);
  updateTriggers(isMatch, () => ({ muted }));
}

export function unmuteAllTriggers(): void {
  updateTriggers(
    ({ muted }) => muted,
    () => ({ muted: false })
  );
}
