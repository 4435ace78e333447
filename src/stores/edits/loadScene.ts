import type { Scene } from '@/core/scene';
import { commitEdit } from '@/stores/historyStore';
import { postNotice } from '@/stores/noticeStore';

import { createObjectId } from './objectIds';

export type LoadScope = 'all' | 'pitch' | 'geometry';

const SCOPE_DETAILS: Record<LoadScope, string | undefined> = {
  all: undefined,
  pitch: 'The plane stays as it was.',
  geometry: 'Pitch stays as it was.',
};

/** Loads a preset or an example as one undo step. */
export function loadScene(scene: Scene & { readonly name: string }, scope: LoadScope): void {
  // New ids make each loaded playhead start at once, also if the same scene is already playing.
  const playheads = scene.geometry.playheads.map((playhead) => ({
    ...playhead,
    id: createObjectId(),
  }));
  commitEdit({
    ...(scope !== 'pitch' && { ...scene.geometry, playheads }),
    ...(scope !== 'geometry' && { pitch: scene.pitch }),
  });
  postNotice({
    kind: 'success',
    title: `“${scene.name}” loaded`,
    detail: SCOPE_DETAILS[scope],
    isUndoable: true,
  });
}
