import sqliteStore from 'expo-sqlite/kv-store';

import type { KeyValueStore } from '@/storage/KeyValueStore';

import { DESK_SYNTH, FakeMidiOutput, POCKET_KEYS } from './FakeMidiOutput';

/** `#android` in the preview's URL gives the MIDI features of Android. */
export const platform = location.hash === '#android' ? 'android' : 'ios';

export const midiOutput = new FakeMidiOutput({ outputs: [DESK_SYNTH, POCKET_KEYS], platform });

/** The production store, with a switch that makes writes fail. */
class FaultInjectingStore implements KeyValueStore {
  isWriteFailing = false;

  getItemAsync(key: string): Promise<string | null> {
    return sqliteStore.getItemAsync(key);
  }

  async setItemAsync(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    await sqliteStore.setItemAsync(key, value);
  }

  async removeItemAsync(key: string): Promise<void> {
    this.assertWritable(key);
    await sqliteStore.removeItemAsync(key);
  }

  private assertWritable(key: string): void {
    if (this.isWriteFailing) throw new Error(`simulated write failure for key ${key}`);
  }
}

export const keyValueStore = new FaultInjectingStore();

// Browser tests and benchmarks reach the adapters through this global.
Object.assign(globalThis, { isochronPreview: { midiOutput, keyValueStore } });
