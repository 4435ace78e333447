import { DEFAULT_SETTINGS } from '@/core/settings';
import { serializeRow } from '@/storage/rowFormat';
import { ROW_KEYS } from '@/storage/rowKeys';

import { DESK_SYNTH } from '../../dev/FakeMidiOutput';

/** Returns the stored rows of a returning user, whose output is Desk synth. */
export function createStoredRows({ scene, settings, presets = [] }) {
  const rows = {
    [ROW_KEYS.settings]: {
      ...DEFAULT_SETTINGS,
      midiOutputId: DESK_SYNTH.id,
      smallScreenNoticeSeen: true,
      ...settings,
    },
    ...(scene && { [ROW_KEYS.geometry]: scene.geometry }),
    ...(scene?.pitch && { [ROW_KEYS.pitch]: scene.pitch }),
    ...Object.fromEntries(presets.map((preset) => [ROW_KEYS.getPresetKey(preset.slot), preset])),
  };
  return Object.fromEntries(Object.entries(rows).map(([key, value]) => [key, serializeRow(value)]));
}
