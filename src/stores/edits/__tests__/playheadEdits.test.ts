import { DEFAULT_PLAYHEAD_OPTIONS } from '@/core/geometry/playhead';
import { updatePreferences } from '@/stores/preferencesStore';
import { useSceneStore } from '@/stores/sceneStore';

import { takePendingNotices } from '../../../../dev/pendingNotices';
import { resetStores } from '../../../../dev/resetStores';
import { addPlayhead, updatePlayhead } from '../playheadEdits';

const getPlayheads = () => useSceneStore.getState().playheads;

function addPlayheads(count) {
  return Array.from({ length: count }, () => addPlayhead({ x: 0.2, y: 0.3 }, { looping: true }));
}

beforeEach(resetStores);

test('a new playhead takes the current options', () => {
  const currentPlayheadOptions = { ...DEFAULT_PLAYHEAD_OPTIONS, octaveOpts: [-1, 2] };
  updatePreferences({ currentPlayheadOptions });
  addPlayheads(1);
  expect(getPlayheads()).toMatchObject([{ x: 0.2, y: 0.3, looping: true, octaveOpts: [-1, 2] }]);
});

test('a playhead is refused after 16, with "Limit reached"', () => {
  expect(addPlayheads(17).slice(-2)).toEqual([true, false]);
  expect(getPlayheads()).toHaveLength(16);
  expect(takePendingNotices()).toMatchObject([
    { title: 'Limit reached', detail: '16 playheads at most. Delete some in EDIT.' },
  ]);
});

test('an update changes only its playhead', () => {
  addPlayheads(2);
  updatePlayhead(getPlayheads()[1].id, { rotateAngle: 45 });
  expect(getPlayheads()).toMatchObject([{ rotateAngle: null }, { rotateAngle: 45 }]);
});
