import type { BeginTouch } from '@/components/Timeplane/touch/touchHandlers';
import {
  listTriggerTargets,
  pickNearestTarget,
  pickNextSelection,
  pickTargets,
} from '@/core/geometry/picking';
import type { Point } from '@/core/geometry/plane';
import { setSelectedId, useEditorStore } from '@/stores/editorStore';
import { updatePlayhead } from '@/stores/edits/playheadEdits';
import { moveTrigger } from '@/stores/edits/triggerEdits';
import { useSceneStore } from '@/stores/sceneStore';
import { removeDragPoint, setDragPoint } from '@/stores/touchStore';

/** Objects overlap when they are nearer to each other than this fraction of the touch radius. */
const OVERLAP_FRACTION = 0.75;

export const beginEditTouch: BeginTouch = (point, { engine, touchRadius }) => {
  const { triggers, playheads } = useSceneStore.getState();
  const { selectedId } = useEditorStore.getState();
  const targets = [...playheads, ...listTriggerTargets(triggers, engine.timeline.getAnglesDeg())];
  const overlapRadius = touchRadius * OVERLAP_FRACTION;

  // The selected object has priority, so that it can be pulled out from under another.
  const draggedId =
    pickTargets(targets, point, overlapRadius).find((id) => id === selectedId) ??
    pickNearestTarget(targets, point, touchRadius)?.id;
  if (draggedId === undefined) return { onTap: () => setSelectedId(null) };

  let dropPoint: Point | undefined;
  return {
    onTap: () =>
      setSelectedId(pickNextSelection(targets, point, selectedId, { touchRadius, overlapRadius })),
    onDrag: (dragPoint) => {
      dropPoint = dragPoint;
      setDragPoint(draggedId, dragPoint);
    },
    onEnd: () => {
      if (!dropPoint) return;
      if (playheads.some(({ id }) => id === draggedId)) updatePlayhead(draggedId, dropPoint);
      else moveTrigger(draggedId, dropPoint, engine.timeline.getAnglesDeg());
      removeDragPoint(draggedId);
    },
  };
};
