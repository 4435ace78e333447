import { DEFAULT_PITCH_TABLE } from '@/core/pitch/pitchTable';
import { EMPTY_GEOMETRY } from '@/core/scene';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { serializeRow } from '@/storage/rowFormat';
import { ROW_KEYS } from '@/storage/rowKeys';

export function createLiveRows({ pitch, settings, ...geometry } = {}) {
  return {
    [ROW_KEYS.geometry]: serializeRow({ ...EMPTY_GEOMETRY, ...geometry }),
    [ROW_KEYS.pitch]: serializeRow({ ...DEFAULT_PITCH_TABLE, ...pitch }),
    [ROW_KEYS.settings]: serializeRow({ ...DEFAULT_SETTINGS, ...settings }),
  };
}

/** The preset's date is 5 March 2026 in the local time zone. */
export function createPresetRow(slotIndex, name, { pitch, ...geometry } = {}) {
  return {
    [ROW_KEYS.getPresetKey(slotIndex)]: serializeRow({
      slot: slotIndex,
      name,
      savedAt: new Date(2026, 2, 5, 12).toISOString(),
      geometry: { ...EMPTY_GEOMETRY, ...geometry },
      pitch: { ...DEFAULT_PITCH_TABLE, ...pitch },
    }),
  };
}
