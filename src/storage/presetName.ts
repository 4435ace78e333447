import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters. */
export const MAX_PRESET_NAME_LENGTH = 24;

/** Counts grapheme clusters, so an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function truncatePresetName(text: string): string {
  return collectGraphemes(text).slice(0, MAX_PRESET_NAME_LENGTH).join('');
}

export function getDefaultPresetName(slotIndex: number): string {
  return `Preset ${slotIndex + 1}`;
}

/** Returns `text` trimmed and truncated, or the slot's default name if `text` is blank. */
export function normalizePresetName(text: string, slotIndex: number): string {
  return truncatePresetName(text.trim()).trimEnd() || getDefaultPresetName(slotIndex);
}
