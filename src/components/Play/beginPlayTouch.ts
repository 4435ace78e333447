import { getPlacementPoint, playPlacementHaptic } from '@/components/Timeplane/touch/placement';
import type { BeginTouch } from '@/components/Timeplane/touch/touchHandlers';
import { pickNearestTarget } from '@/core/geometry/picking';
import type { Point } from '@/core/geometry/plane';
import { addPlayhead } from '@/stores/edits/playheadEdits';
import { useSceneStore } from '@/stores/sceneStore';
import { addLongPress, removeLongPress } from '@/stores/touchStore';
import { isFinishedOneShot, useTransportStore } from '@/stores/transportStore';

function pickFinishedPlayhead(point: Point, touchRadius: number): string | undefined {
  const { isRunning, finishedPlayheadIds } = useTransportStore.getState();
  if (!isRunning) return undefined;
  const { playheads } = useSceneStore.getState();
  const finishedPlayheads = playheads.filter((playhead) =>
    isFinishedOneShot(playhead, finishedPlayheadIds)
  );
  return pickNearestTarget(finishedPlayheads, point, touchRadius)?.id;
}

export const beginPlayTouch: BeginTouch = (point, { engine, touchRadius }) => {
  const origin = getPlacementPoint(point);
  const longPress = { ...origin, startMs: engine.clock.getTimeMs() };
  addLongPress(longPress);
  return {
    onTap: () => {
      const finishedId =
        pickFinishedPlayhead(point, touchRadius) ?? pickFinishedPlayhead(origin, touchRadius);
      if (finishedId) engine.scheduler.restartPlayhead(finishedId);
      else if (addPlayhead(origin, { looping: false })) playPlacementHaptic();
    },
    onLongPress: () => {
      if (addPlayhead(origin, { looping: true })) playPlacementHaptic();
    },
    onEnd: () => removeLongPress(longPress),
  };
};
