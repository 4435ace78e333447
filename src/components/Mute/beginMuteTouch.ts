import type { BeginTouch } from '@/components/Timeplane/touch/touchHandlers';
import { listTriggerTargets, pickTargets } from '@/core/geometry/picking';
import { toggleMutes } from '@/stores/edits/triggerEdits';
import { useSceneStore } from '@/stores/sceneStore';

export const beginMuteTouch: BeginTouch = (point, { engine, touchRadius }) => {
  const { triggers } = useSceneStore.getState();
  const targets = listTriggerTargets(triggers, engine.timeline.getAnglesDeg());
  const pickedId = pickTargets(targets, point, touchRadius).at(0);
  return { onTap: () => toggleMutes(({ id }) => id === pickedId) };
};
