import { modulo } from '@/core/math';

import { SEMITONES_PER_OCTAVE } from './pitchTable';

const PITCH_CLASS_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];

/** Pitch 0 is C-2, so pitch 60 is C3. */
const LOWEST_OCTAVE_NUMBER = -2;

function getPitchClassName(pitch: number): string {
  return PITCH_CLASS_NAMES[modulo(pitch, SEMITONES_PER_OCTAVE)];
}

export function getOctaveNumber(pitch: number): number {
  return Math.floor(pitch / SEMITONES_PER_OCTAVE) + LOWEST_OCTAVE_NUMBER;
}

export function formatPitch(pitch: number): string {
  return `${getPitchClassName(pitch)}${getOctaveNumber(pitch)}`;
}

export function isSharpPitch(pitch: number): boolean {
  return getPitchClassName(pitch).endsWith('♯');
}
