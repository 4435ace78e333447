import type { ScalePattern } from '@/core/pitch/scales';

export const PATTERN_NAMES: Record<ScalePattern, string> = {
  diatonic: 'Diatonic',
  melodic: 'Melodic',
  harmonicMajor: 'Harmonic major',
  harmonicMinor: 'Harmonic minor',
  heptoniaTertia: 'Heptonia tertia',
};

/** The common name of each pattern's mode, at index `scaleDegree`. */
export const SCALE_MODE_NAMES: Record<ScalePattern, readonly string[]> = {
  diatonic: ['Ionian', 'Dorian', 'Phrygian', 'Lydian', 'Mixolydian', 'Aeolian', 'Locrian'],
  melodic: [
    'Melodic minor',
    'Dorian ♭2',
    'Lydian augmented',
    'Lydian dominant',
    'Mixolydian ♭6',
    'Half-diminished',
    'Altered',
  ],
  harmonicMajor: [
    'Harmonic major',
    'Dorian ♭5',
    'Phrygian ♭4',
    'Lydian ♭3',
    'Mixolydian ♭2',
    'Lydian augmented ♯2',
    'Locrian ♭♭7',
  ],
  harmonicMinor: [
    'Harmonic minor',
    'Locrian ♯6',
    'Ionian ♯5',
    'Dorian ♯4',
    'Phrygian dominant',
    'Lydian ♯2',
    'Ultralocrian',
  ],
  heptoniaTertia: [
    'Neapolitan major',
    'Leading whole tone',
    'Lydian dominant ♯5',
    'Lydian minor',
    'Major Locrian',
    'Half-diminished ♭4',
    'Altered ♭♭3',
  ],
};
