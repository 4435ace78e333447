import { alea } from 'seedrandom';

import { CHANNELS } from '@/core/channels';
import { DEFAULT_LAYERS, LAYER_IDS, type LayerId, type LayerState } from '@/core/geometry/layer';
import {
  DEFAULT_PLAYHEAD_OPTIONS,
  DIVIDER_OPTIONS,
  LENGTH_OPTIONS,
  OCTAVE_OPTIONS,
  type Playhead,
  REACH_OPTIONS,
} from '@/core/geometry/playhead';
import { NOTE_LENGTHS_BEATS, NOTE_TYPES, type Trigger } from '@/core/geometry/trigger';
import { createIntegerSequence } from '@/core/math';
import { DEFAULT_PITCH_TABLE } from '@/core/pitch/pitchTable';
import { pickRandom } from '@/core/random';
import type { Geometry, Scene } from '@/core/scene';

let createdObjectCount = 0;

/**
 * The default trigger is 0.125 plane units from the default playhead, so with the default settings
 * it plays pitch 60 on channel 1 from 500 ms to 750 ms.
 */
export function createTrigger(fields: Partial<Trigger> = {}): Trigger {
  return {
    id: `trigger-${++createdObjectCount}`,
    x: 0.625,
    y: 0.5,
    layer: 'A',
    type: 'I',
    lengthBeats: 0.5,
    muted: false,
    ...fields,
  };
}

/** The default playhead is a one-shot at the center with the default options. */
export function createPlayhead(fields: Partial<Playhead> = {}): Playhead {
  return {
    id: `playhead-${++createdObjectCount}`,
    x: 0.5,
    y: 0.5,
    looping: false,
    ...DEFAULT_PLAYHEAD_OPTIONS,
    ...fields,
  };
}

type LayerFields = Partial<Record<LayerId, Partial<LayerState>>>;

export function createLayers(fields: LayerFields): LayerState[] {
  return DEFAULT_LAYERS.map((state) => ({ ...state, ...fields[state.layer] }));
}

interface GeometryFields {
  readonly triggers?: readonly Partial<Trigger>[];
  readonly playheads?: readonly Partial<Playhead>[];
  readonly layers?: LayerFields;
}

/** Completes each object with its defaults. An omitted list holds one default object. */
export function createTestGeometry({
  triggers = [{}],
  playheads = [{}],
  layers = {},
}: GeometryFields): Geometry {
  return {
    triggers: triggers.map((fields) => createTrigger(fields)),
    playheads: playheads.map((fields) => createPlayhead(fields)),
    layers: createLayers(layers),
  };
}

interface RandomSceneOptions {
  readonly seed: string;
  readonly triggerCount: number;
  readonly playheadCount: number;
}

/**
 * Returns uniformly scattered note triggers on two spinning layers, and looping playheads on a
 * channel each. Equal options give an equal scene.
 */
export function createRandomScene(options: RandomSceneOptions): Scene {
  const random = alea(options.seed);
  const triggers = createIntegerSequence(options.triggerCount).map((index) =>
    createTrigger({
      id: `random-trigger-${index}`,
      x: random(),
      y: random(),
      layer: pickRandom(LAYER_IDS, random),
      type: pickRandom(NOTE_TYPES, random),
      lengthBeats: pickRandom(NOTE_LENGTHS_BEATS, random),
    })
  );
  const playheads = createIntegerSequence(options.playheadCount).map((index) =>
    createPlayhead({
      id: `random-playhead-${index}`,
      x: random(),
      y: random(),
      looping: true,
      reachOpts: [pickRandom(REACH_OPTIONS, random)],
      lengthOpts: [pickRandom(LENGTH_OPTIONS, random)],
      octaveOpts: [pickRandom(OCTAVE_OPTIONS, random)],
      dividerOpts: [pickRandom(DIVIDER_OPTIONS, random)],
      channelOpts: [CHANNELS[index % CHANNELS.length]],
    })
  );
  const pickSpeedDegPerSec = (): number => Math.ceil(random() * 60);
  const layers = createLayers({
    A: { speedDegPerSec: pickSpeedDegPerSec() },
    B: { speedDegPerSec: -pickSpeedDegPerSec() },
  });
  return { geometry: { triggers, playheads, layers }, pitch: DEFAULT_PITCH_TABLE };
}
