import { getPointAtBearing } from '@/core/geometry/plane';

import type { Example } from './Example';
import { createGeometry, createPitchTable, createRingTriggers, type Ring } from './sceneBuilders';

/** Between the rings of the two layers, so that no trigger passes over an origin. */
const ORIGIN_RADIUS = 0.275;

const OUTER_RINGS: readonly Ring[] = [
  { radius: 0.45, bearingDeg: 0, types: ['VII', 'V', 'VI', 'VII', 'IV', 'VI'] },
  { radius: 0.35, bearingDeg: 30, types: ['IV', 'III', 'V', 'III', 'V', 'IV'] },
];

const INNER_RINGS: readonly Ring[] = [
  { radius: 0.195, bearingDeg: 0, types: ['II', 'III', 'IV'] },
  { radius: 0.1, bearingDeg: 60, types: ['I', 'II', 'III'] },
];

export const ORBITS_EXAMPLE: Example = {
  name: 'Orbits',
  description: 'Two layers spin slowly against each other, like chimes.',
  // F major ninth in open voicing: F1 C2 A2 E3 G3 A3 C4.
  pitch: createPitchTable({ root: 41, mode: 'lydian', scaleSteps: [0, 4, 9, 13, 15, 16, 18] }),
  geometry: createGeometry({
    triggers: [
      ...createRingTriggers(OUTER_RINGS, { layer: 'A', lengthBeats: 2 }),
      ...createRingTriggers(INNER_RINGS, { layer: 'B', lengthBeats: 4 }),
    ],
    playheads: [
      { ...getPointAtBearing(225, ORIGIN_RADIUS), reachOpts: [0.5], dividerOpts: [3] },
      {
        ...getPointAtBearing(45, ORIGIN_RADIUS),
        reachOpts: [0.25],
        dividerOpts: [4],
        octaveOpts: [1],
        lengthOpts: [0.5],
      },
    ],
    speedsDegPerSec: { A: 3, B: -5 },
  }),
};
