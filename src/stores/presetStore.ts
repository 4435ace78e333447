import { create } from 'zustand';

import type { Scene } from '@/core/scene';

export const PRESET_SLOT_COUNT = 16;

export interface Preset extends Scene {
  /** Slot index, 0-15. */
  readonly slot: number;
  readonly name: string;
  /** ISO 8601. */
  readonly savedAt: string;
}

export type PresetSlot =
  | { readonly status: 'empty' }
  | { readonly status: 'damaged' }
  | { readonly status: 'saved'; readonly preset: Preset };

interface PresetState {
  readonly slots: readonly PresetSlot[];
}

export const usePresetStore = create<PresetState>(() => ({
  slots: Array.from({ length: PRESET_SLOT_COUNT }, () => ({ status: 'empty' })),
}));

export function setPresetSlot(slotIndex: number, slot: PresetSlot): void {
  usePresetStore.setState(({ slots }) => ({
    slots: slots.map((other, index) => (index === slotIndex ? slot : other)),
  }));
}
