import { getPointAtBearing } from '@/core/geometry/plane';

import type { Example } from './Example';
import {
  BAR_RESTART_STEP,
  createGeometry,
  createPitchTable,
  createRingTriggers,
  createStepTrigger,
  type Ring,
} from './sceneBuilders';

const ORIGIN = getPointAtBearing(225, 0.174);
const BASS_FRAME = { origin: ORIGIN, layer: 'B' } as const;

/**
 * A quarter turn maps each ring onto itself, so the rhythm stays and the pitches rotate through it.
 * From `ORIGIN`, these radii and bearings put every note within 10 ms of a sixteenth at 120 BPM.
 */
const FIGURE_RINGS: readonly Ring[] = [
  { radius: 0.115, bearingDeg: 254.1, types: ['III', 'IV', 'V', 'IV'] },
  { radius: 0.2165, bearingDeg: 280.5, types: ['V', 'VI', 'III', 'VII'] },
  { radius: 0.3355, bearingDeg: 291.5, types: ['IV', 'VI', 'IV', 'VII'] },
];

export const PINWHEEL_EXAMPLE: Example = {
  name: 'Pinwheel',
  description: 'A figure turns 90° each bar over a fixed bass on layer B.',
  // C major ninth: C1 G1 in the bass, and E3 G3 A3 B3 D4 in the figure.
  pitch: createPitchTable({ root: 36, mode: 'major', scaleSteps: [0, 4, 16, 18, 19, 20, 22] }),
  geometry: createGeometry({
    triggers: [
      ...createRingTriggers(FIGURE_RINGS, { layer: 'A', lengthBeats: 0.25 }),
      createStepTrigger({ beat: 1.5, type: 'I', lengthBeats: 1 }, 45, BASS_FRAME),
      createStepTrigger({ beat: 3, type: 'II', lengthBeats: 0.5 }, 225, BASS_FRAME),
      createStepTrigger({ beat: 4, type: 'I', lengthBeats: 1 }, 340, BASS_FRAME),
      createStepTrigger(BAR_RESTART_STEP, 110, BASS_FRAME),
    ],
    playheads: [{ ...ORIGIN, reachOpts: [1], rotateAngle: 90, rotateTarget: 'A' }],
  }),
};
