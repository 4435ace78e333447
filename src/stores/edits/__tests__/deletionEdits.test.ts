import { undoEdit } from '@/stores/historyStore';
import { applySceneChanges, useSceneStore } from '@/stores/sceneStore';
import { useTransportStore } from '@/stores/transportStore';

import { takePendingNotices } from '../../../../dev/pendingNotices';
import { resetStores } from '../../../../dev/resetStores';
import { createPlayhead, createTrigger } from '../../../../dev/sceneFactories';
import {
  clearFinishedPlayheads,
  clearPlane,
  clearPlayheads,
  clearTriggers,
  deletePlayhead,
  deleteTrigger,
} from '../deletionEdits';

function getObjectIds() {
  const { triggers, playheads } = useSceneStore.getState();
  return [...triggers, ...playheads].map(({ id }) => id);
}

beforeEach(() => {
  resetStores();
  applySceneChanges({
    triggers: [createTrigger({ id: 'first' }), createTrigger({ id: 'second' })],
    playheads: [createPlayhead({ id: 'expanding' }), createPlayhead({ id: 'finished' })],
  });
  useTransportStore.setState({ finishedPlayheadIds: ['finished'] });
});

describe.each([
  ['deleting a trigger', () => deleteTrigger('first'), ['second', 'expanding', 'finished']],
  ['deleting a playhead', () => deletePlayhead('expanding'), ['first', 'second', 'finished']],
  ['clearing the finished playheads', clearFinishedPlayheads, ['first', 'second', 'expanding']],
  ['clearing the playheads', clearPlayheads, ['first', 'second']],
  ['clearing the triggers', clearTriggers, ['expanding', 'finished']],
  ['clearing the plane', clearPlane, []],
])('%s', (_, applyDeletion, remainingIds) => {
  test('removes those objects only', () => {
    applyDeletion();
    expect(getObjectIds()).toEqual(remainingIds);
  });

  test('offers an Undo that restores them', () => {
    applyDeletion();
    expect(takePendingNotices()).toMatchObject([{ isUndoable: true }]);
    undoEdit();
    expect(getObjectIds()).toEqual(['first', 'second', 'expanding', 'finished']);
  });
});
