import type { Clock } from '@/playback/Clock';

import { Autosave } from './Autosave';
import type { KeyValueStore } from './KeyValueStore';
import { loadLiveRows } from './liveRows';
import { PresetRepository } from './PresetRepository';
import { reportDamagedSlots, reportUnreadableRows } from './storageNotices';
import type { StorageBackend } from './StoredRow';
import { WriteQueue } from './WriteQueue';

/** No method rejects on a failure of the key-value store. */
export interface AppStorage {
  /** Saves the changed geometry, pitch and settings without waiting for the next autosave. */
  saveChanges(): Promise<void>;
  /**
   * Saves the current scene under the normalized `name`. On failure it resolves to false, leaves
   * the slot as it was and posts no notice.
   */
  writePreset(slotIndex: number, name: string): Promise<boolean>;
  /** Empties the slot. Fails in the same way as `writePreset`. */
  erasePreset(slotIndex: number): Promise<boolean>;
  /** Stops the autosave timer. Queued writes still complete. */
  dispose(): void;
}

/** Loads every row into the stores, reports unreadable ones and starts autosave. Never rejects. */
export async function openStorage(keyValueStore: KeyValueStore, clock: Clock): Promise<AppStorage> {
  const backend: StorageBackend = { keyValueStore, writeQueue: new WriteQueue() };
  const presets = new PresetRepository(backend);
  const [liveRows, slots] = await Promise.all([loadLiveRows(backend), presets.loadSlots()]);
  reportUnreadableRows(liveRows);
  reportDamagedSlots(slots);

  const autosave = new Autosave(liveRows, clock);
  autosave.startTimer();
  return {
    saveChanges: () => autosave.saveRows(),
    writePreset: (slotIndex, name) => presets.writePreset(slotIndex, name),
    erasePreset: (slotIndex) => presets.erasePreset(slotIndex),
    dispose: () => autosave.stopTimer(),
  };
}
