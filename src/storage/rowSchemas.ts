import { z } from 'zod';

import { CHANNEL_COUNT } from '@/core/channels';
import {
  LAYER_IDS,
  type LayerId,
  type LayerState,
  SPIN_SPEED_RANGE_DEG_PER_SEC,
} from '@/core/geometry/layer';
import {
  CHANNEL_OPTIONS,
  DIVIDER_OPTIONS,
  LENGTH_OPTIONS,
  MAX_PLAYHEAD_COUNT,
  OCTAVE_OPTIONS,
  REACH_OPTIONS,
  ROTATE_ANGLES_DEG,
  ROTATE_TARGETS,
} from '@/core/geometry/playhead';
import {
  MAX_TRIGGER_COUNT,
  NOTE_LENGTHS_BEATS,
  NOTE_TYPES,
  TRIGGER_TYPES,
} from '@/core/geometry/trigger';
import type { Range } from '@/core/math';
import { INTERVAL_COLUMN_VALUES, PITCH_RANGE, type PitchTable } from '@/core/pitch/pitchTable';
import { SCALE_DEGREE_COUNT, SCALE_PATTERNS } from '@/core/pitch/scales';
import type { Geometry } from '@/core/scene';
import {
  BPM_RANGE,
  CHANNEL_OFFSET_RANGE,
  CYCLE_SYNC_OPTIONS_BEATS,
  GRID_SIZES,
  MOD_VALUE_RANGE,
  QUANTIZE_OPTIONS_BEATS,
  RATE_RANGE,
  type Settings,
} from '@/core/settings';
import { type Preset, PRESET_SLOT_COUNT } from '@/stores/presetStore';

import { countCharacters, MAX_PRESET_NAME_LENGTH } from './presetName';

/** A corner of the square lies up to (√2 - 1) / 2 outside 0-1 in the frame of a rotated layer. */
const COORDINATE_RANGE: Range = { min: -0.21, max: 1.21 };
const INTERVAL_RANGE: Range = {
  min: 0,
  max: INTERVAL_COLUMN_VALUES.reduce((sum, columnValue) => sum + columnValue),
};

function createNumberSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

function createIntegerSchema(range: Range): z.ZodNumber {
  return createNumberSchema(range).int();
}

function createIndexSchema(count: number): z.ZodNumber {
  return createIntegerSchema({ min: 0, max: count - 1 });
}

function createLayerSchema(layer: LayerId): z.ZodType<LayerState> {
  return z.object({
    layer: z.literal(layer),
    angleDeg: z.number().min(0).lt(360),
    speedDegPerSec: createNumberSchema(SPIN_SPEED_RANGE_DEG_PER_SEC),
  });
}

function hasUniqueIds({ triggers, playheads }: Geometry): boolean {
  const ids = [...triggers, ...playheads].map(({ id }) => id);
  return new Set(ids).size === ids.length;
}

const planeObjectSchema = z.object({
  id: z.string().min(1),
  x: createNumberSchema(COORDINATE_RANGE),
  y: createNumberSchema(COORDINATE_RANGE),
});

const triggerSchema = planeObjectSchema.extend({
  layer: z.enum(LAYER_IDS),
  type: z.enum(TRIGGER_TYPES),
  lengthBeats: z.literal(NOTE_LENGTHS_BEATS),
  muted: z.boolean(),
});

const playheadOptionsSchema = z.object({
  reachOpts: z.array(z.literal(REACH_OPTIONS)).min(1),
  lengthOpts: z.array(z.literal(LENGTH_OPTIONS)).min(1),
  octaveOpts: z.array(z.literal(OCTAVE_OPTIONS)).min(1),
  dividerOpts: z.array(z.literal(DIVIDER_OPTIONS)).min(1),
  channelOpts: z.array(z.literal(CHANNEL_OPTIONS)).min(1),
  rotateAngle: z.literal(ROTATE_ANGLES_DEG).nullable(),
  rotateTarget: z.enum(ROTATE_TARGETS),
});

const playheadSchema = planeObjectSchema.extend({
  looping: z.boolean(),
  ...playheadOptionsSchema.shape,
});

export const geometrySchema: z.ZodType<Geometry> = z
  .object({
    triggers: z.array(triggerSchema).max(MAX_TRIGGER_COUNT),
    playheads: z.array(playheadSchema).max(MAX_PLAYHEAD_COUNT),
    layers: z.tuple([createLayerSchema('A'), createLayerSchema('B')]),
  })
  .refine(hasUniqueIds, 'ids must be unique across triggers and playheads');

export const pitchSchema: z.ZodType<PitchTable> = z.object({
  root: createIntegerSchema(PITCH_RANGE),
  intervals: z
    .array(
      z.object({
        oct: createIntegerSchema(INTERVAL_RANGE),
        semi: createIntegerSchema(INTERVAL_RANGE),
      })
    )
    .length(NOTE_TYPES.length),
  scaleMode: z.boolean(),
  scalePattern: z.enum(SCALE_PATTERNS),
  scaleDegree: createIndexSchema(SCALE_DEGREE_COUNT),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  bpm: createNumberSchema(BPM_RANGE),
  rate: createNumberSchema(RATE_RANGE),
  channelOffset: createIntegerSchema(CHANNEL_OFFSET_RANGE),
  ignoreT: z.boolean(),
  quantizeBeats: z.literal(QUANTIZE_OPTIONS_BEATS),
  cycleSyncBeats: z.literal(CYCLE_SYNC_OPTIONS_BEATS),
  sendClock: z.boolean(),
  midiOutputId: z.string().nullable(),
  networkSessionEnabled: z.boolean(),
  modValues: z.array(createIntegerSchema(MOD_VALUE_RANGE)).length(CHANNEL_COUNT),
  gridSnap: z.boolean(),
  gridSize: z.literal(GRID_SIZES),
  advance: z.boolean(),
  currentType: z.enum(TRIGGER_TYPES),
  currentLayer: z.enum(LAYER_IDS),
  currentLengthBeats: z.literal(NOTE_LENGTHS_BEATS),
  currentPlayheadOptions: playheadOptionsSchema,
  smallScreenNoticeSeen: z.boolean(),
});

export const presetSchema: z.ZodType<Preset> = z.object({
  slot: createIndexSchema(PRESET_SLOT_COUNT),
  name: z
    .string()
    .min(1)
    .refine(
      (name) => countCharacters(name) <= MAX_PRESET_NAME_LENGTH,
      `name must have at most ${MAX_PRESET_NAME_LENGTH} grapheme clusters`
    ),
  savedAt: z.iso.datetime(),
  geometry: geometrySchema,
  pitch: pitchSchema,
});
