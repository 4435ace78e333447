import type { z } from 'zod';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { applySceneChanges, getScene } from '@/stores/sceneStore';

import { ROW_KEYS } from './rowKeys';
import { geometrySchema, pitchSchema, settingsSchema } from './rowSchemas';
import { type ReadResult, type StorageBackend, StoredRow } from './StoredRow';

/** A row that mirrors a part of the stores: geometry, pitch or settings. */
export interface LiveRow {
  /** The name of that part in notices. */
  readonly label: string;
  readonly readStatus: ReadResult<unknown>['status'];
  /** Resolves to whether the part's current value is saved. */
  saveValue(): Promise<boolean>;
}

interface LiveRowDefinition<Value> {
  readonly label: string;
  readonly key: string;
  readonly schema: z.ZodType<Value>;
  readonly getValue: () => Value;
  readonly applyValue: (value: Value) => void;
}

async function loadLiveRow<Value extends object>(
  backend: StorageBackend,
  { label, key, schema, getValue, applyValue }: LiveRowDefinition<Value>
): Promise<LiveRow> {
  const row = new StoredRow(backend, key, schema);
  const result = await row.readValue();
  if (result.status === 'valid') applyValue(result.value);
  if (result.status === 'missing') row.markValueSaved(getValue());
  return { label, readStatus: result.status, saveValue: () => row.writeValue(getValue()) };
}

/** Loads each valid row into the stores, without an undo step. */
export function loadLiveRows(backend: StorageBackend): Promise<LiveRow[]> {
  return Promise.all([
    loadLiveRow(backend, {
      label: 'plane',
      key: ROW_KEYS.geometry,
      schema: geometrySchema,
      getValue: () => getScene().geometry,
      applyValue: (geometry) => applySceneChanges(geometry),
    }),
    loadLiveRow(backend, {
      label: 'pitches',
      key: ROW_KEYS.pitch,
      schema: pitchSchema,
      getValue: () => getScene().pitch,
      applyValue: (pitch) => applySceneChanges({ pitch }),
    }),
    loadLiveRow(backend, {
      label: 'settings',
      key: ROW_KEYS.settings,
      schema: settingsSchema,
      getValue: () => usePreferencesStore.getState(),
      applyValue: (settings) => usePreferencesStore.setState(settings),
    }),
  ]);
}
