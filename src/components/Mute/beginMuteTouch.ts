import type { BeginTouch } from '@/components/Timeplane/touch/touchHandlers';
import { listTriggerTargets, pickNearestTarget, pickTargets } from '@/core/geometry/picking';
import { toggleMutes } from '@/stores/edits/triggerEdits';
import { useSceneStore } from '@/stores/sceneStore';

/** Triggers nearer to each other than this fraction of the touch radius look like one. */
const STACK_FRACTION = 0.2;

export const beginMuteTouch: BeginTouch = (point, { engine, touchRadius }) => {
  const { triggers } = useSceneStore.getState();
  const targets = listTriggerTargets(triggers, engine.timeline.getAnglesDeg());
  const picked = pickNearestTarget(targets, point, touchRadius);
  if (!picked) return {};
  const stackedIds = pickTargets(targets, picked, touchRadius * STACK_FRACTION);
  return { onTap: () => toggleMutes(({ id }) => stackedIds.includes(id)) };
};
