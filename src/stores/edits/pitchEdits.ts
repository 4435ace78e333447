import { shallow } from 'zustand/shallow';

import { clampToRange } from '@/core/math';
import { type Interval, PITCH_RANGE, type PitchTable } from '@/core/pitch/pitchTable';
import { commitEdit, type EditOptions } from '@/stores/historyStore';
import { useSceneStore } from '@/stores/sceneStore';

export function updatePitchTable(changes: Partial<PitchTable>, options?: EditOptions): void {
  const currentPitch = useSceneStore.getState().pitch;
  const pitch = { ...currentPitch, ...changes };
  if (!shallow(pitch, currentPitch)) commitEdit({ pitch }, options);
}

export function setRoot(root: number, options?: EditOptions): void {
  updatePitchTable({ root: clampToRange(root, PITCH_RANGE) }, options);
}

export function transposeRoot(semitones: number, options?: EditOptions): void {
  setRoot(useSceneStore.getState().pitch.root + semitones, options);
}

/** Toggles the column worth `columnValue` (1, 2 or 4) in the row of type `typeIndex` (0-6). */
export function toggleIntervalColumn(
  typeIndex: number,
  field: keyof Interval,
  columnValue: number
): void {
  const intervals = [...useSceneStore.getState().pitch.intervals];
  const interval = intervals[typeIndex];
  intervals[typeIndex] = { ...interval, [field]: interval[field] ^ columnValue };
  updatePitchTable({ intervals });
}
