import type { Point } from '@/core/geometry/plane';
import type { Engine } from '@/playback/startEngine';

export interface TouchContext {
  readonly engine: Engine;
  /** The side of the plane, in points. */
  readonly planeSize: number;
  /** A touch picks objects within this many plane units. */
  readonly touchRadius: number;
}

/** What one finger does. A touch becomes at most one of a tap, a long press and a drag. */
export interface TouchHandlers {
  readonly onTap?: () => void;
  readonly onLongPress?: () => void;
  /** `point` is in plane units, clamped to the square. Without this handler, moving cancels. */
  readonly onDrag?: (point: Point) => void;
  /** Called exactly once, however the touch ends. */
  readonly onEnd?: () => void;
}

/** A mode's response to a finger that lands on `point`, in plane units. */
export type BeginTouch = (point: Point, context: TouchContext) => TouchHandlers;
