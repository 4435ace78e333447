import * as fc from 'fast-check';

import { LAYER_IDS } from '@/core/geometry/layer';
import {
  CHANNEL_OPTIONS,
  DIVIDER_OPTIONS,
  LENGTH_OPTIONS,
  OCTAVE_OPTIONS,
  REACH_OPTIONS,
  ROTATE_ANGLES_DEG,
  ROTATE_TARGETS,
} from '@/core/geometry/playhead';
import { NOTE_LENGTHS_BEATS, TRIGGER_TYPES } from '@/core/geometry/trigger';
import { PITCH_RANGE } from '@/core/pitch/pitchTable';
import { SCALE_PATTERNS } from '@/core/pitch/scales';
import {
  BPM_RANGE,
  CHANNEL_OFFSET_RANGE,
  CYCLE_SYNC_OPTIONS_BEATS,
  QUANTIZE_OPTIONS_BEATS,
} from '@/core/settings';

/** For example: PROPERTY_CASE_COUNT=10000 PROPERTY_SEED=2 npm test -- properties */
export const RUN_PARAMETERS = {
  numRuns: Number(process.env.PROPERTY_CASE_COUNT ?? 40),
  seed: Number(process.env.PROPERTY_SEED ?? 1),
};

function createBiasedArbitrary(value, arbitrary) {
  return fc.oneof({ arbitrary: fc.constant(value), weight: 2 }, { arbitrary, weight: 1 });
}

function createListWithIds(arbitrary, idPrefix, maxLength) {
  return fc
    .array(arbitrary, { minLength: 1, maxLength, size: 'max' })
    .map((items) => items.map((item, index) => ({ ...item, id: `${idPrefix}-${index}` })));
}

/** Most coordinates are on the grid, where exact ties are common. */
const coordinate = fc.oneof(
  { arbitrary: fc.nat(8).map((index) => index / 8), weight: 4 },
  { arbitrary: fc.nat(1000).map((index) => index / 1000), weight: 1 }
);

export const point = fc.record({ x: coordinate, y: coordinate });
export const layerId = fc.constantFrom(...LAYER_IDS);
export const angleDeg = fc.oneof(fc.constantFrom(0, 45, 90), fc.nat(359));
export const speedDegPerSec = fc.oneof(fc.constant(0), fc.integer({ min: -60, max: 60 }));

const trigger = fc.record({
  x: coordinate,
  y: coordinate,
  layer: layerId,
  type: fc.constantFrom(...TRIGGER_TYPES),
  lengthBeats: fc.constantFrom(...NOTE_LENGTHS_BEATS),
  muted: createBiasedArbitrary(false, fc.boolean()),
});

export const playhead = fc.record({
  x: coordinate,
  y: coordinate,
  looping: createBiasedArbitrary(true, fc.boolean()),
  reachOpts: fc.subarray(REACH_OPTIONS, { minLength: 1 }),
  lengthOpts: fc.subarray(LENGTH_OPTIONS, { minLength: 1 }),
  octaveOpts: fc.subarray(OCTAVE_OPTIONS, { minLength: 1, maxLength: 2 }),
  dividerOpts: createBiasedArbitrary([1], fc.subarray(DIVIDER_OPTIONS, { minLength: 1 })),
  channelOpts: fc.oneof(
    fc.constant([1]),
    fc.subarray([1, 'mute', 'flip'], { minLength: 1 }),
    fc.subarray(CHANNEL_OPTIONS, { minLength: 1 })
  ),
  rotateAngle: fc.constantFrom(null, ...ROTATE_ANGLES_DEG),
  rotateTarget: fc.constantFrom(...ROTATE_TARGETS),
});

const layers = fc.tuple(
  ...LAYER_IDS.map((layer) => fc.record({ layer: fc.constant(layer), angleDeg, speedDegPerSec }))
);

const interval = fc.record({ oct: createBiasedArbitrary(0, fc.nat(1)), semi: fc.nat(7) });

export const pitchTable = fc.record({
  root: createBiasedArbitrary(36, fc.integer(PITCH_RANGE)),
  intervals: fc.array(interval, { minLength: 7, maxLength: 7 }),
  scaleMode: fc.boolean(),
  scalePattern: fc.constantFrom(...SCALE_PATTERNS),
  scaleDegree: fc.nat(6),
});

export const scene = fc.record({
  geometry: fc.record({
    triggers: createListWithIds(trigger, 'trigger', 32),
    playheads: createListWithIds(playhead, 'playhead', 5),
    layers,
  }),
  pitch: pitchTable,
});

const settingFields = {
  bpm: fc.oneof(fc.constantFrom(120, 300), fc.integer(BPM_RANGE)),
  rate: fc.constantFrom(4, 2, 1, 0.5, 0.25),
  channelOffset: fc.integer(CHANNEL_OFFSET_RANGE),
  ignoreT: createBiasedArbitrary(false, fc.boolean()),
  quantizeBeats: fc.oneof(fc.constant(null), fc.constantFrom(...QUANTIZE_OPTIONS_BEATS)),
  cycleSyncBeats: fc.oneof(fc.constant(null), fc.constantFrom(...CYCLE_SYNC_OPTIONS_BEATS)),
  sendClock: fc.boolean(),
};

export const settings = fc.record(settingFields);
export const settingChange = fc.oneof(
  ...Object.entries(settingFields).map(([name, value]) => fc.record({ [name]: value }))
);

/** None exceeds the look-ahead. Multiples of 5 ms end windows exactly on events of the grid. */
export const tickIntervalsMs = fc.array(
  fc.oneof(
    fc.integer({ min: 1, max: 16 }).map((count) => count * 5),
    fc.integer({ min: 400, max: 8000 }).map((count) => count / 100)
  ),
  { minLength: 1, maxLength: 6 }
);
