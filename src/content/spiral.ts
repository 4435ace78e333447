import { PLANE_CENTER } from '@/core/geometry/plane';
import { BEATS_PER_BAR } from '@/core/settings';

import type { Example } from './Example';
import {
  BAR_RESTART_STEP,
  createGeometry,
  createPitchTable,
  createStepTrigger,
  type SequenceStep,
  type TriggerDefinition,
} from './sceneBuilders';

const LAST_NOTE_BEARING_DEG = 130;
const RESTART_BEARING_DEG = 144;
/** The spiral is logarithmic, so the arc between two notes is proportional to their time gap. */
const DEGREES_PER_DOUBLED_RADIUS = 160;

/** The last note is as far out as the T, so it sounds on the downbeat of the next bar. */
const MELODY: readonly SequenceStep[] = [
  { beat: 0.75, type: 'IV', lengthBeats: 0.25 },
  { beat: 1, type: 'V', lengthBeats: 0.25 },
  { beat: 1.25, type: 'VI', lengthBeats: 0.25 },
  { beat: 1.5, type: 'VII', lengthBeats: 0.5 },
  { beat: 2, type: 'VI', lengthBeats: 0.25 },
  { beat: 2.25, type: 'V', lengthBeats: 0.25 },
  { beat: 2.5, type: 'IV', lengthBeats: 0.5 },
  { beat: 3, type: 'V', lengthBeats: 0.25 },
  { beat: 3.25, type: 'IV', lengthBeats: 0.25 },
  { beat: 3.5, type: 'III', lengthBeats: 0.25 },
  { beat: 3.75, type: 'II', lengthBeats: 0.25 },
  { beat: 4, type: 'I', lengthBeats: 0.5 },
];

function createSpiralTrigger(step: SequenceStep): TriggerDefinition {
  const turnDeg = DEGREES_PER_DOUBLED_RADIUS * Math.log2(step.beat / BEATS_PER_BAR);
  return createStepTrigger(step, LAST_NOTE_BEARING_DEG + turnDeg);
}

export const SPIRAL_EXAMPLE: Example = {
  name: 'Spiral',
  description: 'A T trigger loops a melody at exactly one bar.',
  // A minor pentatonic: A2 C3 D3 E3 G3 A3 C4.
  pitch: createPitchTable({ root: 57, mode: 'minor', scaleSteps: [0, 2, 3, 4, 6, 7, 9] }),
  geometry: createGeometry({
    triggers: [
      ...MELODY.map(createSpiralTrigger),
      createStepTrigger(BAR_RESTART_STEP, RESTART_BEARING_DEG),
    ],
    playheads: [{ ...PLANE_CENTER, reachOpts: [1] }],
  }),
};
