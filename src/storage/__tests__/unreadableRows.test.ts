import { createIntegerSequence } from '@/core/math';
import { DEFAULT_PITCH_TABLE } from '@/core/pitch/pitchTable';
import { EMPTY_GEOMETRY } from '@/core/scene';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { setBpm, usePreferencesStore } from '@/stores/preferencesStore';
import { getScene } from '@/stores/sceneStore';

import { takePendingNotices } from '../../../dev/pendingNotices';
import { ROW_KEYS } from '../rowKeys';
import {
  addTestTrigger,
  createFixtureStore,
  FIXTURE_ROWS,
  getBackupTexts,
  getFixtureValue,
  launchStorage,
  takeNoticeTitles,
} from './storageHarness';

const DEFAULT_STATE = {
  geometry: EMPTY_GEOMETRY,
  pitch: DEFAULT_PITCH_TABLE,
  settings: DEFAULT_SETTINGS,
};
const FIXTURE_STATE = {
  geometry: getFixtureValue(ROW_KEYS.geometry),
  pitch: getFixtureValue(ROW_KEYS.pitch),
  settings: getFixtureValue(ROW_KEYS.settings),
};
const EXPECTED_TITLES = {
  geometry: 'Couldn’t load your plane',
  pitch: 'Couldn’t load your pitches',
  settings: 'Couldn’t load your settings',
};

function getLiveState() {
  return { ...getScene(), settings: usePreferencesStore.getState() };
}

function createRowText(rowName, changes) {
  return JSON.stringify({ ...FIXTURE_ROWS[ROW_KEYS[rowName]], ...changes });
}

const [trigger] = FIXTURE_STATE.geometry.triggers;
const [playhead] = FIXTURE_STATE.geometry.playheads;
const excessTriggers = createIntegerSequence(257).map((index) => ({
  ...trigger,
  id: `id-${index}`,
}));

describe.each([
  ['geometry', 'null', 'null'],
  ['geometry', 'empty text', ''],
  ['geometry', 'truncated JSON', createRowText('geometry', {}).slice(0, 80)],
  ['geometry', '257 triggers', createRowText('geometry', { triggers: excessTriggers })],
  [
    'geometry',
    'an empty option list',
    createRowText('geometry', { playheads: [{ ...playhead, reachOpts: [] }] }),
  ],
  ['geometry', 'version 2', createRowText('geometry', { version: 2 })],
  ['pitch', 'no version', createRowText('pitch', { version: undefined })],
  ['pitch', 'a field of the wrong type', createRowText('pitch', { root: '60' })],
  ['settings', 'an array', '[]'],
  ['settings', 'BPM 0', createRowText('settings', { bpm: 0 })],
])('a %s row that holds %s', (rowName, _, text) => {
  const key = ROW_KEYS[rowName];

  test('falls back to its default while the other rows load', async () => {
    await launchStorage(createFixtureStore({ [key]: text }));

    expect(getLiveState()).toEqual({ ...FIXTURE_STATE, [rowName]: DEFAULT_STATE[rowName] });
  });

  test('is reported', async () => {
    await launchStorage(createFixtureStore({ [key]: text }));

    expect(takeNoticeTitles()).toEqual([EXPECTED_TITLES[rowName]]);
  });

  test('is copied to a backup key before autosave replaces it', async () => {
    const store = createFixtureStore({ [key]: text });
    const { advanceClock } = await launchStorage(store);
    await advanceClock(6000);

    expect(store.writtenKeys).toEqual([`${key}.backup.0`, key]);
    expect(getBackupTexts(store, key)).toEqual([text]);
  });
});

describe('backups', () => {
  const key = ROW_KEYS.geometry;
  let store;

  beforeEach(() => {
    store = createFixtureStore({ [key]: '{"first' });
  });

  test('relaunching with the same invalid text adds no copy', async () => {
    await launchStorage(store);
    await launchStorage(store);

    expect(getBackupTexts(store, key)).toEqual(['{"first']);
  });

  test('a different invalid text is kept beside the first', async () => {
    await launchStorage(store);
    store.items.set(key, '{"second');
    await launchStorage(store);

    expect(getBackupTexts(store, key)).toEqual(['{"first', '{"second']);
  });

  test('a row that autosave has replaced is not reported again', async () => {
    const { advanceClock } = await launchStorage(store);
    await advanceClock(6000);
    await launchStorage(store);

    expect(takeNoticeTitles()).toEqual([]);
  });

  test.each(['read', 'write'])(
    'autosave skips the row if the %s of its backup key throws',
    async (operation) => {
      store.failOperation(operation, ROW_KEYS.getBackupKey(key, 0));
      const { advanceClock } = await launchStorage(store);
      store.clearFailures();
      addTestTrigger();
      await advanceClock(6000);

      expect(store.items.get(key)).toBe('{"first');
      expect(takeNoticeTitles()).toEqual([EXPECTED_TITLES.geometry]);
    }
  );
});

describe('a read that throws', () => {
  async function launchWithFailedRead(key) {
    const store = createFixtureStore();
    store.failOperation('read', key);
    const launch = await launchStorage(store);
    store.clearFailures();
    return { store, ...launch };
  }

  test('leaves the original scene intact after an edit, 6 s and a relaunch', async () => {
    const { store, storage, advanceClock } = await launchWithFailedRead(ROW_KEYS.geometry);
    addTestTrigger();
    await advanceClock(6000);
    await storage.saveChanges();

    await launchStorage(store);

    expect(getLiveState()).toEqual(FIXTURE_STATE);
  });

  test('does not stop the autosave of other rows', async () => {
    const { store, advanceClock } = await launchWithFailedRead(ROW_KEYS.geometry);
    setBpm(140);
    await advanceClock(6000);

    expect(store.writtenKeys).toEqual([ROW_KEYS.settings]);
  });

  test('tells the user that changes to that row are not saved', async () => {
    await launchWithFailedRead(ROW_KEYS.geometry);

    expect(takePendingNotices()).toEqual([
      {
        kind: 'warning',
        title: 'Couldn’t load your plane',
        detail: 'Changes to your plane won’t be saved, so reopen Isochron to try again.',
      },
    ]);
  });

  test('for all 19 rows posts only two notices', async () => {
    await launchWithFailedRead(undefined);

    expect(takeNoticeTitles()).toEqual([
      'Couldn’t load your plane, pitches and settings',
      'Couldn’t load 16 presets',
    ]);
  });
});
