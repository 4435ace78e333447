import type { LayerId } from './layer';
import type { Point } from './plane';

export const NOTE_TYPES = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'] as const;
export type NoteType = (typeof NOTE_TYPES)[number];

export const TRIGGER_TYPES = [...NOTE_TYPES, 'T'] as const;
export type TriggerType = (typeof TRIGGER_TYPES)[number];

export const NOTE_LENGTHS_BEATS: readonly number[] = [0.25, 0.5, 1, 2, 4];
export const MAX_TRIGGER_COUNT = 256;

/**
 * `x` and `y` are in the layer's unrotated frame. A trigger that was placed in a corner of a
 * rotated layer lies up to 0.21 outside 0-1.
 */
export interface Trigger extends Point {
  readonly id: string;
  readonly layer: LayerId;
  readonly type: TriggerType;
  readonly lengthBeats: number;
  readonly muted: boolean;
}

export type TriggerOptions = Pick<Trigger, 'layer' | 'type' | 'lengthBeats'>;

/** Returns the type that Advance selects after `type`. VII and T are both followed by I. */
export function getNextNoteType(type: TriggerType): NoteType {
  return NOTE_TYPES[TRIGGER_TYPES.indexOf(type) + 1] ?? NOTE_TYPES[0];
}
