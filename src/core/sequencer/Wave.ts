import { PLANE_DIAGONAL } from '@/core/geometry/plane';
import type { Playhead } from '@/core/geometry/playhead';
import {
  findTimeAtValue,
  type LinearMotion,
  reanchorMotion,
  ZERO_MOTION,
} from '@/core/linearMotion';
import { pickRandom, type RandomSource } from '@/core/random';

import type { WaveKeyframe, WaveState } from './events';

/** The options picked at the start of a cycle. `reach` is in plane units. */
interface ActiveOptions {
  readonly reach: number;
  readonly octave: number;
  readonly divider: number;
}

/** The run-time state of one playhead. */
export class Wave {
  state: WaveState = 'waiting';
  radius: LinearMotion = ZERO_MOTION;
  active: ActiveOptions = { reach: 0, octave: 0, divider: 1 };
  hasStarted = false;
  /** The triggers that the current cycle has hit. */
  readonly hitTriggerIds = new Set<string>();

  constructor(public playhead: Playhead) {}

  /** `baseSpeed` is the speed at divider 1, in plane units per millisecond. */
  startCycle(timeMs: number, baseSpeed: number, random: RandomSource): void {
    this.active = {
      reach: pickRandom(this.playhead.reachOpts, random) * PLANE_DIAGONAL,
      octave: pickRandom(this.playhead.octaveOpts, random),
      divider: pickRandom(this.playhead.dividerOpts, random),
    };
    this.radius = { timeMs, value: 0, speedPerMs: baseSpeed / this.active.divider };
    this.state = 'expanding';
    this.hasStarted = true;
    this.hitTriggerIds.clear();
  }

  endCycle(): void {
    this.state = this.playhead.looping ? 'waiting' : 'idle';
  }

  setBaseSpeed(timeMs: number, baseSpeed: number): void {
    this.radius = reanchorMotion(this.radius, timeMs, baseSpeed / this.active.divider);
  }

  getReachTimeMs(): number {
    return findTimeAtValue(this.radius, this.active.reach);
  }

  createKeyframe(timeMs: number): WaveKeyframe {
    return {
      ...reanchorMotion(this.radius, timeMs),
      playheadId: this.playhead.id,
      state: this.state,
      reach: this.active.reach,
    };
  }
}
