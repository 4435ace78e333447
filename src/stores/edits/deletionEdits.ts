import { commitEdit } from '@/stores/historyStore';
import { postNotice } from '@/stores/noticeStore';
import { type SceneChanges, useSceneStore } from '@/stores/sceneStore';
import { isFinishedOneShot, useTransportStore } from '@/stores/transportStore';

function commitDeletion(changes: SceneChanges, noticeTitle: string): void {
  commitEdit(changes);
  postNotice({ kind: 'deletion', title: noticeTitle, isUndoable: true });
}

export function deleteTrigger(triggerId: string): void {
  const triggers = useSceneStore.getState().triggers.filter(({ id }) => id !== triggerId);
  commitDeletion({ triggers }, 'Trigger deleted');
}

export function deletePlayhead(playheadId: string): void {
  const playheads = useSceneStore.getState().playheads.filter(({ id }) => id !== playheadId);
  commitDeletion({ playheads }, 'Playhead deleted');
}

export function clearFinishedPlayheads(): void {
  const finishedIds = useTransportStore.getState().finishedPlayheadIds;
  const playheads = useSceneStore
    .getState()
    .playheads.filter((playhead) => !isFinishedOneShot(playhead, finishedIds));
  commitDeletion({ playheads }, 'Finished playheads cleared');
}

export function clearPlayheads(): void {
  commitDeletion({ playheads: [] }, 'Playheads cleared');
}

export function clearTriggers(): void {
  commitDeletion({ triggers: [] }, 'Triggers cleared');
}

export function clearPlane(): void {
  commitDeletion({ triggers: [], playheads: [] }, 'Plane cleared');
}
