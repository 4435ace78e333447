import type { Point } from '@/core/geometry/plane';
import { MAX_PLAYHEAD_COUNT, type Playhead } from '@/core/geometry/playhead';
import { commitEdit } from '@/stores/historyStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSceneStore } from '@/stores/sceneStore';

import { reportLimitReached } from './limitNotice';
import { createObjectId } from './objectIds';
import { updateMatchingItems } from './updateMatchingItems';

/** Adds a playhead with the PLAY options at `origin`. Returns false at the playhead limit. */
export function addPlayhead(origin: Point, { looping }: Pick<Playhead, 'looping'>): boolean {
  const { playheads } = useSceneStore.getState();
  if (playheads.length >= MAX_PLAYHEAD_COUNT) {
    reportLimitReached(MAX_PLAYHEAD_COUNT, 'playheads');
    return false;
  }

  const options = usePreferencesStore.getState().currentPlayheadOptions;
  const playhead: Playhead = {
    id: createObjectId(),
    x: origin.x,
    y: origin.y,
    looping,
    ...options,
  };
  commitEdit({ playheads: [...playheads, playhead] });
  return true;
}

export function updatePlayhead(playheadId: string, changes: Partial<Omit<Playhead, 'id'>>): void {
  const playheads = updateMatchingItems<Playhead>(
    useSceneStore.getState().playheads,
    ({ id }) => id === playheadId,
    () => changes
  );
  if (playheads) commitEdit({ playheads });
}
