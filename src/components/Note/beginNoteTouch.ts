import { getPlacementPoint, playPlacementHaptic } from '@/components/Timeplane/touch/placement';
import type { BeginTouch } from '@/components/Timeplane/touch/touchHandlers';
import { addTrigger } from '@/stores/edits/triggerEdits';

export const beginNoteTouch: BeginTouch = (point, { engine }) => ({
  onTap: () => {
    const isPlaced = addTrigger(getPlacementPoint(point), engine.timeline.getAnglesDeg());
    if (isPlaced) playPlacementHaptic();
  },
});
