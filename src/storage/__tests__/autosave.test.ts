import { setImmediate as flushPromises } from 'node:timers/promises';

import { setRoot } from '@/stores/edits/pitchEdits';
import { undoEdit } from '@/stores/historyStore';
import { setLayerAngle } from '@/stores/layerStore';
import { setBpm, usePreferencesStore } from '@/stores/preferencesStore';
import { getScene } from '@/stores/sceneStore';

import { InMemoryKeyValueStore } from '../../../dev/InMemoryKeyValueStore';
import { ROW_KEYS } from '../rowKeys';
import {
  addTestTrigger,
  createFixtureStore,
  launchStorage,
  takeNoticeTitles,
} from './storageHarness';

let store;
let storage;
let advanceClock;

beforeEach(async () => {
  store = createFixtureStore();
  ({ storage, advanceClock } = await launchStorage(store));
});

describe('timing', () => {
  test('saves every 5 s', async () => {
    addTestTrigger();
    await advanceClock(4999);
    expect(store.writtenKeys).toHaveLength(0);
    await advanceClock(1);
    expect(store.writtenKeys).toHaveLength(1);
    addTestTrigger();
    await advanceClock(5000);
    expect(store.writtenKeys).toHaveLength(2);
  });

  test('saveChanges makes the scene and the settings survive an immediate relaunch', async () => {
    addTestTrigger();
    setRoot(62);
    setBpm(140);
    const expectedScene = getScene();

    await storage.saveChanges();
    await launchStorage(store);

    expect(getScene()).toEqual(expectedScene);
    expect(usePreferencesStore.getState().bpm).toBe(140);
  });

  test('dispose stops the timer', async () => {
    await advanceClock(5000);
    storage.dispose();
    addTestTrigger();
    await advanceClock(20_000);

    expect(store.writtenKeys).toEqual([]);
  });
});

describe('unchanged rows', () => {
  test('loaded rows are not written again', async () => {
    await advanceClock(20_000);

    expect(store.writtenKeys).toEqual([]);
  });

  test('the defaults of a first launch are not written', async () => {
    const emptyStore = new InMemoryKeyValueStore();
    const firstLaunch = await launchStorage(emptyStore);
    await firstLaunch.advanceClock(20_000);

    expect(emptyStore.writtenKeys).toEqual([]);
  });

  test.each([
    ['trigger', ROW_KEYS.geometry, addTestTrigger],
    ['layer angle', ROW_KEYS.geometry, () => setLayerAngle('B', 10)],
    ['root', ROW_KEYS.pitch, () => setRoot(62)],
    ['tempo', ROW_KEYS.settings, () => setBpm(140)],
  ])('a new %s writes only %s, once', async (_, key, applyEdit) => {
    applyEdit();
    await advanceClock(20_000);

    expect(store.writtenKeys).toEqual([key]);
  });
});

describe('slow writes', () => {
  let maxConcurrentWriteCount;

  beforeEach(() => {
    const setItem = store.setItemAsync.bind(store);
    let activeWriteCount = 0;
    maxConcurrentWriteCount = 0;
    store.setItemAsync = async (key, text) => {
      activeWriteCount += 1;
      maxConcurrentWriteCount = Math.max(maxConcurrentWriteCount, activeWriteCount);
      await flushPromises();
      await setItem(key, text);
      activeWriteCount -= 1;
    };
  });

  test('autosave and preset writes run one at a time', async () => {
    addTestTrigger();
    setBpm(140);

    await Promise.all([storage.saveChanges(), storage.writePreset(4, 'Intro')]);

    expect(store.writtenKeys).toHaveLength(3);
    expect(maxConcurrentWriteCount).toBe(1);
  });

  test('an edit that is undone during its write ends up undone in storage', async () => {
    const expectedScene = getScene();
    addTestTrigger();
    const firstSave = storage.saveChanges();
    undoEdit();

    await Promise.all([firstSave, storage.saveChanges()]);
    await launchStorage(store);

    expect(getScene()).toEqual(expectedScene);
  });
});

describe('failed writes', () => {
  beforeEach(() => {
    store.failOperation('write', ROW_KEYS.geometry);
    addTestTrigger();
  });

  test('consecutive failures are reported once', async () => {
    await advanceClock(20_000);
    await storage.saveChanges();

    expect(takeNoticeTitles()).toEqual(['Couldn’t save your changes']);
  });

  test('the row is retried without another edit', async () => {
    await advanceClock(5000);
    store.clearFailures();
    await advanceClock(5000);

    expect(store.writtenKeys).toEqual([ROW_KEYS.geometry]);
  });

  test('the other rows are still saved', async () => {
    setBpm(140);
    await advanceClock(5000);

    expect(store.writtenKeys).toEqual([ROW_KEYS.settings]);
  });

  test('a new failure after a successful save is reported again', async () => {
    await advanceClock(5000);
    store.clearFailures();
    await advanceClock(5000);
    store.failOperation('write');
    addTestTrigger();
    await advanceClock(5000);

    expect(takeNoticeTitles()).toHaveLength(2);
  });
});
