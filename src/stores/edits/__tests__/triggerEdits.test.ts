import { useHistoryStore } from '@/stores/historyStore';
import { updatePreferences } from '@/stores/preferencesStore';
import { applySceneChanges, useSceneStore } from '@/stores/sceneStore';

import { takePendingNotices } from '../../../../dev/pendingNotices';
import { resetStores } from '../../../../dev/resetStores';
import { createTrigger } from '../../../../dev/sceneFactories';
import {
  addTrigger,
  moveTrigger,
  setTriggerLayer,
  toggleMutes,
  unmuteAllTriggers,
  updateTrigger,
} from '../triggerEdits';

const POINT = { x: 0.75, y: 0.5 };
const UNROTATED = { A: 0, B: 0 };

const getTriggers = () => useSceneStore.getState().triggers;
const getFieldValues = (field) => getTriggers().map((trigger) => trigger[field]);

function addTriggers(count) {
  return Array.from({ length: count }, () => addTrigger(POINT, UNROTATED));
}

beforeEach(resetStores);

describe('placing a trigger', () => {
  test('uses the current type, layer and length', () => {
    updatePreferences({ currentType: 'IV', currentLayer: 'B', currentLengthBeats: 2 });
    addTriggers(1);
    expect(getTriggers()).toMatchObject([
      { ...POINT, type: 'IV', layer: 'B', lengthBeats: 2, muted: false },
    ]);
  });

  test('on a rotated layer stores the position in the unrotated frame', () => {
    addTrigger(POINT, { A: 90, B: 0 });
    expect(getTriggers()).toMatchObject([{ x: 0.5, y: 0.25 }]);
  });

  test('in the corner of a rotated layer stores a position outside the square', () => {
    addTrigger({ x: 1, y: 1 }, { A: 45, B: 0 });
    expect(getTriggers()[0].x).toBeCloseTo(1.207, 3);
  });

  test('keeps the type while Advance is off', () => {
    addTriggers(2);
    expect(getFieldValues('type')).toEqual(['I', 'I']);
  });

  test.each([
    ['VI', ['VI', 'VII', 'I']],
    ['T', ['T', 'I', 'II']],
  ])('with Advance never lands on T: from %s it gives %j', (currentType, expectedTypes) => {
    updatePreferences({ advance: true, currentType });
    addTriggers(3);
    expect(getFieldValues('type')).toEqual(expectedTypes);
  });

  test('is refused after 256, with "Limit reached"', () => {
    expect(addTriggers(257).slice(-2)).toEqual([true, false]);
    expect(new Set(getFieldValues('id')).size).toBe(256);
    expect(takePendingNotices()).toMatchObject([
      { title: 'Limit reached', detail: '256 triggers at most. Delete some in EDIT.' },
    ]);
  });
});

describe('editing triggers', () => {
  beforeEach(() => {
    applySceneChanges({
      triggers: [
        createTrigger({ id: 'edited', ...POINT }),
        createTrigger({ muted: true }),
        createTrigger({ layer: 'B' }),
      ],
    });
  });

  test('an update changes only its trigger', () => {
    updateTrigger('edited', { type: 'T' });
    expect(getFieldValues('type')).toEqual(['T', 'I', 'I']);
  });

  test('an update that changes nothing adds no undo step', () => {
    updateTrigger('edited', { type: 'I' });
    expect(useHistoryStore.getState().undoSteps).toEqual([]);
  });

  test('a move on a rotated layer ends under the finger, unsnapped', () => {
    updatePreferences({ gridSnap: true });
    moveTrigger('edited', { x: 0.5, y: 0.83 }, { A: 90, B: 0 });
    expect(getTriggers()[0]).toMatchObject({ x: expect.closeTo(0.83, 9), y: 0.5 });
  });

  test('a change of layer keeps the position on screen', () => {
    setTriggerLayer('edited', 'B', { A: 120, B: 30 });
    expect(getTriggers()[0]).toMatchObject({ layer: 'B', x: 0.5, y: 0.75 });
  });

  test('toggling a partly muted layer mutes all of it, and toggling again unmutes it', () => {
    const isOnLayerA = ({ layer }) => layer === 'A';
    toggleMutes(isOnLayerA);
    expect(getFieldValues('muted')).toEqual([true, true, false]);
    toggleMutes(isOnLayerA);
    expect(getFieldValues('muted')).toEqual([false, false, false]);
  });

  test('Unmute all unmutes every trigger', () => {
    unmuteAllTriggers();
    expect(getFieldValues('muted')).toEqual([false, false, false]);
  });
});
