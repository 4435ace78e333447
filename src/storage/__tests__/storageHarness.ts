import { setImmediate as flushPromises } from 'node:timers/promises';

import { addTrigger } from '@/stores/edits/triggerEdits';
import { usePresetStore } from '@/stores/presetStore';

import { InMemoryKeyValueStore } from '../../../dev/InMemoryKeyValueStore';
import { takePendingNotices } from '../../../dev/pendingNotices';
import { resetStores } from '../../../dev/resetStores';
import { VirtualClock } from '../../../dev/VirtualClock';
import { openStorage } from '../openStorage';
import FIXTURE_ROWS from './fixtures/version1Rows.json';

export { FIXTURE_ROWS };

/** Returns a store that holds the fixture's rows, with `textsByKey` written over them. */
export function createFixtureStore(textsByKey = {}) {
  const entries = Object.entries(FIXTURE_ROWS).map(([key, row]) => [key, JSON.stringify(row)]);
  return new InMemoryKeyValueStore({ ...Object.fromEntries(entries), ...textsByKey });
}

/** Returns the fixture's row without its version. */
export function getFixtureValue(key) {
  const { version, ...value } = FIXTURE_ROWS[key];
  return value;
}

/** Opens `keyValueStore` as a newly launched process does. */
export async function launchStorage(keyValueStore) {
  resetStores();
  const clock = new VirtualClock();
  const storage = await openStorage(keyValueStore, clock);
  async function advanceClock(durationMs) {
    clock.advanceTo(clock.getTimeMs() + durationMs);
    await flushPromises();
  }
  return { storage, advanceClock };
}

export function addTestTrigger() {
  addTrigger({ x: 0.1, y: 0.2 }, { A: 0, B: 0 });
}

export function getSlot(slotIndex) {
  return usePresetStore.getState().slots[slotIndex];
}

export function getBackupTexts(keyValueStore, rowKey) {
  return [...keyValueStore.items]
    .filter(([key]) => key.startsWith(`${rowKey}.backup.`))
    .map(([, text]) => text);
}

export function takeNoticeTitles() {
  return takePendingNotices().map(({ title }) => title);
}
