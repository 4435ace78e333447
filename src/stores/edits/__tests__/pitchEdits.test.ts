import { useHistoryStore } from '@/stores/historyStore';
import { getScene } from '@/stores/sceneStore';

import { resetStores } from '../../../../dev/resetStores';
import { setRoot, toggleIntervalColumn, transposeRoot } from '../pitchEdits';

beforeEach(resetStores);

test.each([
  [12, 72],
  [100, 127],
  [-100, 0],
])('transposing root 60 by %d gives %d', (semitones, expectedRoot) => {
  transposeRoot(semitones);
  expect(getScene().pitch.root).toBe(expectedRoot);
});

test('choosing the current root adds no undo step', () => {
  setRoot(60);
  expect(useHistoryStore.getState().undoSteps).toEqual([]);
});

test('an interval is the sum of its active columns', () => {
  toggleIntervalColumn(0, 'semi', 1);
  toggleIntervalColumn(0, 'semi', 4);
  toggleIntervalColumn(0, 'oct', 2);
  expect(getScene().pitch.intervals[0]).toEqual({ oct: 2, semi: 5 });
});

test('toggling an active column turns it off', () => {
  toggleIntervalColumn(1, 'semi', 2);
  expect(getScene().pitch.intervals.map(({ semi }) => semi)).toEqual([0, 0, 2, 1, 2, 2, 2]);
});
