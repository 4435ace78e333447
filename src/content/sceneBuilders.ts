import { DEFAULT_LAYERS, type LayerId, type PerLayer } from '@/core/geometry/layer';
import { getPointAtBearing, PLANE_CENTER, type Point } from '@/core/geometry/plane';
import { DEFAULT_PLAYHEAD_OPTIONS, type PlayheadOptions } from '@/core/geometry/playhead';
import type { TriggerOptions, TriggerType } from '@/core/geometry/trigger';
import type { PitchTable } from '@/core/pitch/pitchTable';
import { SCALE_DEGREE_COUNT } from '@/core/pitch/scales';
import type { Geometry } from '@/core/scene';
import { computeTravelBeats } from '@/core/sequencer/tempo';
import { BEATS_PER_BAR } from '@/core/settings';

const SCALE_DEGREES_BY_MODE = { major: 0, lydian: 3, minor: 5 } as const;
const BEATS_PER_PLANE_UNIT = computeTravelBeats(1, 1, 1);

export type TriggerDefinition = Point & TriggerOptions;
type PlayheadDefinition = Point & Partial<PlayheadOptions>;

/** A trigger that a wave at rate 1 and divider 1 hits `beat` beats after its start. */
export interface SequenceStep {
  readonly beat: number;
  readonly type: TriggerType;
  readonly lengthBeats: number;
}

/** Triggers at equal angles on a circle about the center, clockwise from `bearingDeg`. */
export interface Ring {
  readonly radius: number;
  readonly bearingDeg: number;
  readonly types: readonly TriggerType[];
}

interface GeometryDefinition {
  readonly triggers: readonly TriggerDefinition[];
  readonly playheads: readonly PlayheadDefinition[];
  readonly speedsDegPerSec?: PerLayer<number>;
}

interface PitchDefinition {
  readonly root: number;
  readonly mode: keyof typeof SCALE_DEGREES_BY_MODE;
  /** For each type I-VII, in ascending order, its number of scale steps above `root`. */
  readonly scaleSteps: readonly number[];
}

export const BAR_RESTART_STEP: SequenceStep = { beat: BEATS_PER_BAR, type: 'T', lengthBeats: 0.5 };

/** Positions `step` in direction `bearingDeg` from the playhead at `origin`. */
export function createStepTrigger(
  { beat, type, lengthBeats }: SequenceStep,
  bearingDeg: number,
  { origin = PLANE_CENTER, layer = 'A' }: { origin?: Point; layer?: LayerId } = {}
): TriggerDefinition {
  const { x, y } = getPointAtBearing(bearingDeg, beat / BEATS_PER_PLANE_UNIT);
  return {
    x: x + origin.x - PLANE_CENTER.x,
    y: y + origin.y - PLANE_CENTER.y,
    layer,
    type,
    lengthBeats,
  };
}

export function createRingTriggers(
  rings: readonly Ring[],
  options: Omit<TriggerOptions, 'type'>
): TriggerDefinition[] {
  return rings.flatMap(({ radius, bearingDeg, types }) =>
    types.map((type, index) => ({
      ...getPointAtBearing(bearingDeg + (360 * index) / types.length, radius),
      ...options,
      type,
    }))
  );
}

/** Assigns ids and defaults. Every playhead loops. */
export function createGeometry({
  triggers,
  playheads,
  speedsDegPerSec = { A: 0, B: 0 },
}: GeometryDefinition): Geometry {
  return {
    triggers: triggers.map((trigger, index) => ({
      id: `trigger-${index}`,
      muted: false,
      ...trigger,
    })),
    playheads: playheads.map((playhead, index) => ({
      id: `playhead-${index}`,
      looping: true,
      ...DEFAULT_PLAYHEAD_OPTIONS,
      ...playhead,
    })),
    layers: DEFAULT_LAYERS.map((state) => ({
      ...state,
      speedDegPerSec: speedsDegPerSec[state.layer],
    })),
  };
}

/** Returns a table in scale mode, so that an edit in PITCH keeps the example in key. */
export function createPitchTable({ root, mode, scaleSteps }: PitchDefinition): PitchTable {
  return {
    root,
    intervals: scaleSteps.map((step, index) => {
      const stepCount = step - (scaleSteps[index - 1] ?? 0);
      return {
        oct: Math.floor(stepCount / SCALE_DEGREE_COUNT),
        semi: stepCount % SCALE_DEGREE_COUNT,
      };
    }),
    scaleMode: true,
    scalePattern: 'diatonic',
    scaleDegree: SCALE_DEGREES_BY_MODE[mode],
  };
}
