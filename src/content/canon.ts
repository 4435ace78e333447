import { PLANE_CENTER } from '@/core/geometry/plane';

import type { Example } from './Example';
import {
  BAR_RESTART_STEP,
  createGeometry,
  createPitchTable,
  createStepTrigger,
  type SequenceStep,
  type TriggerDefinition,
} from './sceneBuilders';

const ARM_BEARINGS_DEG = [45, 165, 285];
const ARM_CURVATURE_DEG_PER_BEAT = 32;

/** A shared origin gives every voice the same theme. */
const VOICE_DEFAULTS = { ...PLANE_CENTER, reachOpts: [0.75] };

const THEME: readonly SequenceStep[] = [
  { beat: 0.75, type: 'I', lengthBeats: 0.5 },
  { beat: 1, type: 'III', lengthBeats: 0.5 },
  { beat: 1.25, type: 'IV', lengthBeats: 0.5 },
  { beat: 1.5, type: 'V', lengthBeats: 0.5 },
  { beat: 1.75, type: 'IV', lengthBeats: 0.5 },
  { beat: 2, type: 'VI', lengthBeats: 0.5 },
  { beat: 2.25, type: 'VII', lengthBeats: 0.5 },
  { beat: 2.5, type: 'VI', lengthBeats: 0.5 },
  { beat: 2.75, type: 'IV', lengthBeats: 0.5 },
  { beat: 3, type: 'V', lengthBeats: 0.5 },
  { beat: 3.25, type: 'IV', lengthBeats: 0.5 },
  { beat: 3.5, type: 'III', lengthBeats: 0.5 },
  { beat: 3.75, type: 'II', lengthBeats: 0.5 },
  { beat: 4, type: 'I', lengthBeats: 1 },
];

/** Distributes consecutive steps over the arms, round-robin. */
function createArmTrigger(step: SequenceStep, stepIndex: number): TriggerDefinition {
  const armBearingDeg = ARM_BEARINGS_DEG[stepIndex % ARM_BEARINGS_DEG.length];
  return createStepTrigger(step, armBearingDeg + ARM_CURVATURE_DEG_PER_BEAT * step.beat);
}

export const CANON_EXAMPLE: Example = {
  name: 'Canon',
  description: 'Three stacked playheads, three speeds, three octaves.',
  // G major pentatonic: G2 A2 B2 D3 E3 G3 A3.
  pitch: createPitchTable({ root: 55, mode: 'major', scaleSteps: [0, 1, 2, 4, 5, 7, 8] }),
  geometry: createGeometry({
    triggers: [...THEME, BAR_RESTART_STEP].map(createArmTrigger),
    // The voices move in eighths, dotted eighths and quarters.
    playheads: [
      { ...VOICE_DEFAULTS, dividerOpts: [2], octaveOpts: [1] },
      { ...VOICE_DEFAULTS, dividerOpts: [3], octaveOpts: [0] },
      { ...VOICE_DEFAULTS, dividerOpts: [4], octaveOpts: [-1], lengthOpts: [2] },
    ],
  }),
};
