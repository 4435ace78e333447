import { DEFAULT_PITCH_TABLE } from '@/core/pitch/pitchTable';
import { EMPTY_GEOMETRY } from '@/core/scene';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { useHistoryStore } from '@/stores/historyStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { usePresetStore } from '@/stores/presetStore';
import { applySceneChanges, getScene } from '@/stores/sceneStore';

import {
  createFixtureStore,
  FIXTURE_ROWS,
  getFixtureValue,
  getSlot,
  launchStorage,
  takeNoticeTitles,
} from './storageHarness';
import { InMemoryKeyValueStore } from '../../../dev/InMemoryKeyValueStore';

test('a first launch has an empty plane, defaults, 16 empty slots and no notice', async () => {
  await launchStorage(new InMemoryKeyValueStore());

  expect(getScene()).toEqual({ geometry: EMPTY_GEOMETRY, pitch: DEFAULT_PITCH_TABLE });
  expect(usePreferencesStore.getState()).toEqual(DEFAULT_SETTINGS);
  expect(usePresetStore.getState().slots).toEqual(Array(16).fill({ status: 'empty' }));
  expect(takeNoticeTitles()).toEqual([]);
});

test('the version 1 fixture loads whole', async () => {
  await launchStorage(createFixtureStore());

  expect(getScene().geometry).toEqual(getFixtureValue('isochron.geometry'));
  expect(getScene().pitch).toEqual(getFixtureValue('isochron.pitch'));
  expect(usePreferencesStore.getState()).toEqual(getFixtureValue('isochron.settings'));
  for (const slotIndex of [0, 1, 15]) {
    const preset = getFixtureValue(`isochron.preset.${slotIndex}`);
    expect(getSlot(slotIndex)).toEqual({ status: 'saved', preset });
  }
  expect(takeNoticeTitles()).toEqual([]);
});

test('saving the state of the version 1 fixture reproduces its rows', async () => {
  const store = new InMemoryKeyValueStore();
  const { storage } = await launchStorage(store);
  applySceneChanges({
    ...getFixtureValue('isochron.geometry'),
    pitch: getFixtureValue('isochron.pitch'),
  });
  usePreferencesStore.setState(getFixtureValue('isochron.settings'));

  await storage.saveChanges();

  for (const key of ['isochron.geometry', 'isochron.pitch', 'isochron.settings']) {
    expect(JSON.parse(store.items.get(key))).toEqual(FIXTURE_ROWS[key]);
  }
});

test('loading adds no undo step', async () => {
  await launchStorage(createFixtureStore());

  expect(useHistoryStore.getState().undoSteps).toEqual([]);
});
