import { loadScene } from '@/stores/edits/loadScene';
import { setBpm, setRate, usePreferencesStore } from '@/stores/preferencesStore';
import { getScene } from '@/stores/sceneStore';

import { takePendingNotices } from '../../../dev/pendingNotices';
import { ROW_KEYS } from '../rowKeys';
import {
  addTestTrigger,
  createFixtureStore,
  FIXTURE_ROWS,
  getBackupTexts,
  getFixtureValue,
  getSlot,
  launchStorage,
  takeNoticeTitles,
} from './storageHarness';

const SLOT_INDEX = 1;
const KEY = ROW_KEYS.getPresetKey(SLOT_INDEX);
const ORIGINAL_TEXT = JSON.stringify(FIXTURE_ROWS[KEY]);
const TRUNCATED_TEXT = ORIGINAL_TEXT.slice(0, 100);

describe('writePreset', () => {
  test('stores the version, slot, name, time and current scene, and nothing else', async () => {
    const store = createFixtureStore();
    const { storage } = await launchStorage(store);
    const startMs = Date.now();

    await expect(storage.writePreset(SLOT_INDEX, 'Intro')).resolves.toBe(true);

    const { savedAt, ...row } = JSON.parse(store.items.get(KEY));
    expect(row).toEqual({ version: 1, slot: SLOT_INDEX, name: 'Intro', ...getScene() });
    expect(Date.parse(savedAt)).toBeGreaterThanOrEqual(startMs);
    expect(Date.parse(savedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('saves the scene as it was at the call', async () => {
    const { storage } = await launchStorage(createFixtureStore());
    const expectedGeometry = getScene().geometry;

    const pendingWrite = storage.writePreset(SLOT_INDEX, 'Intro');
    addTestTrigger();
    await pendingWrite;

    expect(getSlot(SLOT_INDEX).preset.geometry).toEqual(expectedGeometry);
  });

  test.each([
    ['only spaces', '   ', 'Preset 3'],
    ['accents', 'Étude für Zoe\u0308', 'Étude für Zoe\u0308'],
    ['quotes and markup', `<b>"A" & 'B'</b> \\`, `<b>"A" & 'B'</b> \\`],
    ['an emoji at character 24', `${'a'.repeat(23)}👩🏽‍🎤bc`, `${'a'.repeat(23)}👩🏽‍🎤`],
  ])('a name with %s is the same before and after a relaunch', async (_, name, expectedName) => {
    const store = createFixtureStore();
    const { storage } = await launchStorage(store);

    await storage.writePreset(2, name);
    expect(getSlot(2).preset.name).toBe(expectedName);
    await launchStorage(store);
    expect(getSlot(2).preset.name).toBe(expectedName);
  });

  test('rejects a slotIndex that is out of range', async () => {
    const { storage } = await launchStorage(createFixtureStore());

    await expect(storage.writePreset(16, 'Intro')).rejects.toThrow(
      'slotIndex must be an integer in 0-15, received 16'
    );
  });
});

test('reading a preset keeps the tempo and the rate', async () => {
  const { storage } = await launchStorage(createFixtureStore());
  await storage.writePreset(SLOT_INDEX, 'Intro');
  setBpm(200);
  setRate(3);

  loadScene(getSlot(SLOT_INDEX).preset, 'all');

  expect(usePreferencesStore.getState()).toMatchObject({ bpm: 200, rate: 3 });
});

test('a row that was copied to another key takes the slot of that key', async () => {
  await launchStorage(createFixtureStore({ [ROW_KEYS.getPresetKey(7)]: ORIGINAL_TEXT }));

  expect(getSlot(7).preset).toMatchObject({ slot: 7, name: 'Bass' });
});

describe('one truncated row among three presets', () => {
  let store;

  beforeEach(async () => {
    store = createFixtureStore({ [KEY]: TRUNCATED_TEXT });
    await launchStorage(store);
  });

  test('is damaged while the other two load', () => {
    expect([0, 1, 15].map((index) => getSlot(index).status)).toEqual(['saved', 'damaged', 'saved']);
  });

  test('is reported with its slot number', () => {
    expect(takePendingNotices()).toEqual([
      {
        kind: 'warning',
        title: 'Couldn’t load a preset',
        detail: 'Slot 2 shows “Damaged”, and its data was kept.',
      },
    ]);
  });

  test('keeps its text and one backup across a relaunch', async () => {
    const { advanceClock } = await launchStorage(store);
    await advanceClock(6000);

    expect(store.items.get(KEY)).toBe(TRUNCATED_TEXT);
    expect(getBackupTexts(store, KEY)).toEqual([TRUNCATED_TEXT]);
  });
});

describe.each([
  {
    action: 'overwriting',
    operation: 'write',
    expectedStatus: 'saved',
    replaceSlot: (storage) => storage.writePreset(SLOT_INDEX, 'New'),
  },
  {
    action: 'erasing',
    operation: 'remove',
    expectedStatus: 'empty',
    replaceSlot: (storage) => storage.erasePreset(SLOT_INDEX),
  },
])('$action a slot', ({ operation, expectedStatus, replaceSlot }) => {
  test('survives a relaunch', async () => {
    const store = createFixtureStore();
    const { storage } = await launchStorage(store);
    await replaceSlot(storage);
    const replacedSlot = getSlot(SLOT_INDEX);

    await launchStorage(store);

    expect(replacedSlot.status).toBe(expectedStatus);
    expect(getSlot(SLOT_INDEX)).toEqual(replacedSlot);
  });

  test('returns false, posts no notice and changes nothing if the store fails', async () => {
    const store = createFixtureStore();
    const { storage } = await launchStorage(store);
    store.failOperation(operation);

    await expect(replaceSlot(storage)).resolves.toBe(false);

    expect(getSlot(SLOT_INDEX)).toEqual({ status: 'saved', preset: getFixtureValue(KEY) });
    expect(store.items.get(KEY)).toBe(ORIGINAL_TEXT);
    expect(takeNoticeTitles()).toEqual([]);
  });

  test('that is damaged ends its notice and keeps its backup', async () => {
    const store = createFixtureStore({ [KEY]: TRUNCATED_TEXT });
    const { storage } = await launchStorage(store);

    await replaceSlot(storage);
    await launchStorage(store);

    expect(getSlot(SLOT_INDEX).status).toBe(expectedStatus);
    expect(takeNoticeTitles()).toEqual([]);
    expect(getBackupTexts(store, KEY)).toEqual([TRUNCATED_TEXT]);
  });

  test('whose read threw at launch backs up the original text, and only that', async () => {
    const store = createFixtureStore();
    store.failOperation('read', KEY);
    const { storage } = await launchStorage(store);
    store.clearFailures();

    await replaceSlot(storage);
    await replaceSlot(storage);

    expect(getSlot(SLOT_INDEX).status).toBe(expectedStatus);
    expect(getBackupTexts(store, KEY)).toEqual([ORIGINAL_TEXT]);
  });

  test('whose text cannot be backed up fails and keeps the text', async () => {
    const store = createFixtureStore({ [KEY]: TRUNCATED_TEXT });
    store.failOperation('write', ROW_KEYS.getBackupKey(KEY, 0));
    const { storage } = await launchStorage(store);

    await expect(replaceSlot(storage)).resolves.toBe(false);

    expect(getSlot(SLOT_INDEX).status).toBe('damaged');
    expect(store.items.get(KEY)).toBe(TRUNCATED_TEXT);
  });

  test('whose read always throws makes the slot usable again', async () => {
    const store = createFixtureStore();
    store.failOperation('read', KEY);
    const { storage } = await launchStorage(store);
    expect(getSlot(SLOT_INDEX).status).toBe('damaged');

    await expect(replaceSlot(storage)).resolves.toBe(true);

    expect(getSlot(SLOT_INDEX).status).toBe(expectedStatus);
  });
});
