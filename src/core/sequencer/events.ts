import type { LayerId } from '@/core/geometry/layer';
import type { Trigger } from '@/core/geometry/trigger';
import type { LinearMotion } from '@/core/linearMotion';

/** A `waiting` wave starts on the next beat or bar. An `idle` one is a finished one-shot. */
export type WaveState = 'waiting' | 'expanding' | 'idle';

/** The radius of a wave, in plane units, from `timeMs` until its next keyframe. */
export interface WaveKeyframe extends LinearMotion {
  readonly playheadId: string;
  readonly state: WaveState;
  readonly reach: number;
}

/** The angle of a layer, in degrees, from `timeMs` until its next keyframe. */
export interface LayerKeyframe extends LinearMotion {
  readonly layer: LayerId;
}

/** A hit that had an effect. */
export interface HitEvent {
  readonly timeMs: number;
  readonly playheadId: string;
  readonly trigger: Trigger;
  readonly velocity: number;
}

export interface Note extends HitEvent {
  readonly channel: number;
  readonly pitch: number;
  readonly lengthBeats: number;
}

/** Everything that happened in one window. Each list is in time order. */
export interface SequencerEvents {
  readonly notes: Note[];
  readonly outOfRangeNotes: Note[];
  /** Hits on a T that restarted a wave, and hits that flipped a trigger's `muted`. */
  readonly controlHits: HitEvent[];
  readonly waveKeyframes: WaveKeyframe[];
  readonly layerKeyframes: LayerKeyframe[];
}

export function createSequencerEvents(): SequencerEvents {
  return { notes: [], outOfRangeNotes: [], controlHits: [], waveKeyframes: [], layerKeyframes: [] };
}
