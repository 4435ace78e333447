import type { LayerId, LayerState } from '@/core/geometry/layer';
import { getValueAt, type LinearMotion, reanchorMotion, ZERO_MOTION } from '@/core/linearMotion';
import { modulo } from '@/core/math';

import type { LayerKeyframe } from './events';

const MS_PER_SECOND = 1000;

/** The run-time angle of one layer. */
export class LayerRotation {
  motion: LinearMotion = ZERO_MOTION;

  constructor(private readonly layer: LayerId) {}

  getAngleDeg(timeMs: number): number {
    return modulo(getValueAt(this.motion, timeMs), 360);
  }

  /** Takes the angle and speed of `state` from `timeMs` on. Returns whether either changed. */
  applyState(timeMs: number, state: LayerState): boolean {
    const speedPerMs = state.speedDegPerSec / MS_PER_SECOND;
    const hasChanged =
      state.angleDeg !== this.getAngleDeg(timeMs) || speedPerMs !== this.motion.speedPerMs;
    if (hasChanged) this.motion = { timeMs, value: state.angleDeg, speedPerMs };
    return hasChanged;
  }

  addAngle(timeMs: number, angleDeg: number): void {
    this.motion = { ...this.motion, timeMs, value: this.getAngleDeg(timeMs) + angleDeg };
  }

  createKeyframe(timeMs: number): LayerKeyframe {
    return { ...reanchorMotion(this.motion, timeMs), layer: this.layer };
  }
}
