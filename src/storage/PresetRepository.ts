import { createIntegerSequence } from '@/core/math';
import {
  type Preset,
  PRESET_SLOT_COUNT,
  type PresetSlot,
  setPresetSlot,
  usePresetStore,
} from '@/stores/presetStore';
import { getScene } from '@/stores/sceneStore';

import { normalizePresetName } from './presetName';
import { ROW_KEYS } from './rowKeys';
import { presetSchema } from './rowSchemas';
import { type StorageBackend, StoredRow } from './StoredRow';

async function readSlot(row: StoredRow<Preset>, slotIndex: number): Promise<PresetSlot> {
  const result = await row.readValue();
  switch (result.status) {
    case 'valid':
      // The key determines the slot, so a row that was copied to another key cannot alias a slot.
      return { status: 'saved', preset: { ...result.value, slot: slotIndex } };
    case 'missing':
      return { status: 'empty' };
    case 'backedUp':
    case 'failed':
      return { status: 'damaged' };
  }
}

/** Owns the preset rows. A slot of the preset store changes only after its row has. */
export class PresetRepository {
  private readonly rows: readonly StoredRow<Preset>[];

  constructor(backend: StorageBackend) {
    this.rows = createIntegerSequence(PRESET_SLOT_COUNT).map(
      (slotIndex) => new StoredRow(backend, ROW_KEYS.getPresetKey(slotIndex), presetSchema)
    );
  }

  async loadSlots(): Promise<PresetSlot[]> {
    const slots = await Promise.all(this.rows.map(readSlot));
    usePresetStore.setState({ slots });
    return slots;
  }

  async writePreset(slotIndex: number, name: string): Promise<boolean> {
    const preset: Preset = {
      slot: slotIndex,
      name: normalizePresetName(name, slotIndex),
      savedAt: new Date().toISOString(),
      ...getScene(),
    };
    const isWritten = await this.getRow(slotIndex).writeValue(preset);
    if (isWritten) setPresetSlot(slotIndex, { status: 'saved', preset });
    return isWritten;
  }

  async erasePreset(slotIndex: number): Promise<boolean> {
    const isErased = await this.getRow(slotIndex).removeValue();
    if (isErased) setPresetSlot(slotIndex, { status: 'empty' });
    return isErased;
  }

  private getRow(slotIndex: number): StoredRow<Preset> {
    const row = this.rows[slotIndex];
    if (!row) {
      throw new RangeError(
        `slotIndex must be an integer in 0-${PRESET_SLOT_COUNT - 1}, received ${slotIndex}`
      );
    }
    return row;
  }
}
