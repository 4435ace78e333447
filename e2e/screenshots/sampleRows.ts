import { EXAMPLES } from '@/content/examples';
import { getPointAtBearing } from '@/core/geometry/plane';
import { DEFAULT_PLAYHEAD_OPTIONS } from '@/core/geometry/playhead';
import { NOTE_TYPES } from '@/core/geometry/trigger';
import { createIntegerSequence } from '@/core/math';
import { DEFAULT_PITCH_TABLE } from '@/core/pitch/pitchTable';

import { createLayers, createPlayhead, createTrigger } from '../../dev/sceneFactories';
import { createStoredRows } from '../support/storedRows';

const GOLDEN_ANGLE_DEG = 137.5;

const innerTriggers = createIntegerSequence(20).map((index) =>
  createTrigger({
    ...getPointAtBearing(index * GOLDEN_ANGLE_DEG, 0.078 * Math.sqrt(index + 1)),
    type: NOTE_TYPES[index % NOTE_TYPES.length],
    muted: index === 9 || index === 15,
  })
);
const outerTriggers = createIntegerSequence(7).map((index) =>
  createTrigger({
    ...getPointAtBearing((index * 360) / 7 + 25, 0.41),
    layer: 'B',
    type: NOTE_TYPES[index],
  })
);

export const SAMPLE_SCENE = {
  geometry: {
    triggers: [...innerTriggers, ...outerTriggers, createTrigger({ x: 1, y: 0.52, type: 'T' })],
    playheads: [
      createPlayhead({ looping: true, reachOpts: [0.25, 0.5], channelOpts: [1, 3] }),
      createPlayhead({ x: 0.25, y: 0.75, looping: true, reachOpts: [0.5], dividerOpts: [2] }),
      createPlayhead({ x: 0.75, y: 0.25, looping: true, reachOpts: [0.25], dividerOpts: [3] }),
      createPlayhead({ x: 0.125, y: 0.125, looping: false, reachOpts: [0.25] }),
    ],
    layers: createLayers({
      A: { angleDeg: 42, speedDegPerSec: 4 },
      B: { angleDeg: 287, speedDegPerSec: -11 },
    }),
  },
  pitch: {
    ...DEFAULT_PITCH_TABLE,
    root: 49,
    scaleMode: true,
    intervals: [
      [0, 0],
      [0, 2],
      [0, 2],
      [1, 1],
      [0, 3],
      [0, 5],
      [0, 1],
    ].map(([oct, semi]) => ({ oct, semi })),
  },
};

const SAMPLE_SETTINGS = {
  gridSnap: true,
  modValues: [96, 0, 58, 0, 24, 0, 0, 0, 0, 127, 0, 0, 40, 0, 0, 0],
  currentPlayheadOptions: {
    ...DEFAULT_PLAYHEAD_OPTIONS,
    reachOpts: [0.25, 0.5],
    octaveOpts: [-1, 0],
    channelOpts: [1, 3],
    rotateAngle: 30,
  },
};

const SAMPLE_PRESETS = [
  { ...SAMPLE_SCENE, slot: 0, name: 'Sunflower' },
  { ...EXAMPLES[1], slot: 1, name: 'Slow canon' },
  { ...EXAMPLES[0], slot: 2, name: 'Café après minuit take 🎹' },
  { ...EXAMPLES[2], slot: 4, name: 'Hex bass' },
  { ...EXAMPLES[3], slot: 8, name: 'Glass rain' },
].map((preset) => ({
  ...preset,
  savedAt: `2027-01-${20 + preset.slot}T12:00:00.000Z`,
}));

export function createSampleRows({ scene = SAMPLE_SCENE, settings } = {}) {
  return createStoredRows({
    scene,
    settings: { ...SAMPLE_SETTINGS, ...settings },
    presets: SAMPLE_PRESETS,
  });
}
