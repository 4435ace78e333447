import { screen } from '@testing-library/react-native';

import { createFixtureStore } from '@/storage/__tests__/storageHarness';
import { ROW_KEYS } from '@/storage/rowKeys';

import { InMemoryKeyValueStore } from '../../../dev/InMemoryKeyValueStore';
import { createPlayhead, createTrigger } from '../../../dev/sceneFactories';
import { pressControl, pressControls } from '../support/controls';
import { advanceClock, advanceToNextToast } from '../support/fakeTime';
import { tapPlane } from '../support/gestures';
import { REPEATING_NOTE_SCENE } from '../support/playback';
import { relaunchApp, renderApp } from '../support/renderApp';
import { createLiveRows, createPresetRow } from '../support/storedRows';
import { getPlaneContents } from '../support/timeplane';

function createRowText(key, changes) {
  return JSON.stringify({ ...JSON.parse(createLiveRows()[key]), ...changes });
}

test('the plane, the pitch table and the settings are autosaved within 5 s', async () => {
  const app = await renderApp();
  await tapPlane(0.3, 0.3);
  await pressControls('Type V', 'PITCH', 'Type I octaves +1');

  await advanceClock(5000);
  await relaunchApp(app);

  expect(getPlaneContents()).toBe('1 trigger, 0 playheads');
  expect(screen.getByLabelText('I plays C4')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Type V' })).toBeChecked();
});

test('a failed autosave is reported', async () => {
  const { keyValueStore } = await renderApp();
  keyValueStore.failOperation('write');
  await tapPlane(0.3, 0.3);

  await advanceClock(5000);
  await advanceToNextToast();

  expect(screen.getByRole('alert', { name: 'Couldn’t save your changes' })).toBeOnTheScreen();
});

test('a scene whose first read threw is intact after an edit, 6 s and a relaunch', async () => {
  const keyValueStore = new InMemoryKeyValueStore(createLiveRows(REPEATING_NOTE_SCENE));
  keyValueStore.failOperation('read', ROW_KEYS.geometry);
  const app = await renderApp({ keyValueStore });
  keyValueStore.clearFailures();
  await tapPlane(0.3, 0.3);
  expect(getPlaneContents()).toBe('1 trigger, 0 playheads');

  await advanceClock(6000);
  await relaunchApp(app);

  expect(getPlaneContents()).toBe('2 triggers, 1 playhead');
});

test('a truncated preset row shows Damaged and keeps its text, and the others load', async () => {
  const key = ROW_KEYS.getPresetKey(2);
  const truncatedText = createPresetRow(2, 'Bridge')[key].slice(0, 60);
  const { keyValueStore } = await renderApp({
    rows: { ...createPresetRow(0, 'Verse'), ...createPresetRow(1, 'Chorus'), [key]: truncatedText },
  });

  await pressControl('READ');
  await advanceClock(6000);

  expect(screen.getByLabelText('Slot 1, Verse, 5 Mar 2026')).toBeEnabled();
  expect(screen.getByLabelText('Slot 2, Chorus, 5 Mar 2026')).toBeEnabled();
  expect(screen.getByLabelText('Slot 3, damaged')).toHaveTextContent(/Damaged/);
  expect(keyValueStore.items.get(key)).toBe(truncatedText);
});

test.each([
  { fault: 'null', label: 'plane', key: ROW_KEYS.geometry, changes: null },
  { fault: 'a wrong type', label: 'pitches', key: ROW_KEYS.pitch, changes: { root: 'C3' } },
  {
    fault: '257 triggers',
    label: 'plane',
    key: ROW_KEYS.geometry,
    changes: { triggers: Array.from({ length: 257 }, () => createTrigger()) },
  },
  { fault: 'BPM 0', label: 'settings', key: ROW_KEYS.settings, changes: { bpm: 0 } },
  {
    fault: 'an empty option list',
    label: 'plane',
    key: ROW_KEYS.geometry,
    changes: { playheads: [createPlayhead({ reachOpts: [] })] },
  },
  { fault: 'version 2', label: 'plane', key: ROW_KEYS.geometry, changes: { version: 2 } },
])('a row that holds $fault is reported, and its text is kept', async ({ label, key, changes }) => {
  const text = changes ? createRowText(key, changes) : 'null';
  const { keyValueStore } = await renderApp({ rows: { [key]: text } });

  await advanceToNextToast();
  expect(screen.getByRole('alert', { name: `Couldn’t load your ${label}` })).toBeOnTheScreen();

  await tapPlane(0.3, 0.3);
  await advanceClock(6000);
  expect(getPlaneContents()).toBe('1 trigger, 0 playheads');
  expect(keyValueStore.items.get(`${key}.backup.0`)).toBe(text);
});

test('the fixture of version 1 rows loads whole', async () => {
  await renderApp({ keyValueStore: createFixtureStore() });
  await pressControl('READ');
  await advanceToNextToast();

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(getPlaneContents()).toBe('8 triggers, 2 playheads');
  expect(screen.getByLabelText('I plays C2')).toBeOnTheScreen();
  expect(screen.getByLabelText('96 BPM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sending to Desk synth')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Slot 1, Café "étude" 🎹,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Slot 2, Bass,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Slot 16, Preset 16,/)).toBeOnTheScreen();
});
