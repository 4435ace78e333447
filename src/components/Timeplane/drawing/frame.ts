import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { PerLayer } from '@/core/geometry/layer';
import { clampToPlane, type Point, rotatePoint } from '@/core/geometry/plane';
import type { Playhead } from '@/core/geometry/playhead';
import type { Trigger } from '@/core/geometry/trigger';
import type { Flash } from '@/playback/flashes';
import type { KeyframeTracks } from '@/playback/keyframes';
import type { TouchState } from '@/stores/touchStore';

import type { DrawingResources } from './drawingResources';

/** A trigger within this many plane units outside the square counts as on its edge. */
const EDGE_TOLERANCE = 0.001;

/** Everything that one drawn frame depends on. */
export interface Frame extends TouchState {
  readonly canvas: SkCanvas;
  readonly resources: DrawingResources;
  /** The side of the plane, in points. */
  readonly size: number;
  readonly cornerRadius: number;
  readonly timeMs: number;
  readonly triggers: readonly Trigger[];
  readonly playheads: readonly Playhead[];
  readonly tracks: KeyframeTracks;
  readonly anglesDeg: PerLayer<number>;
  readonly flashes: readonly Flash[];
  readonly selectedId: string | null;
  readonly hasHandles: boolean;
  readonly isMotionReduced: boolean;
}

/** Confines drawing to the rounded square until the next `canvas.restore()`. */
export function beginPlaneClip({ canvas, size, cornerRadius }: Frame): void {
  'worklet';
  const rect = { x: 0, y: 0, width: size, height: size };
  canvas.save();
  canvas.clipRRect({ rect, rx: cornerRadius, ry: cornerRadius }, ClipOp.Intersect, true);
}

/** Converts plane units to points. */
export function toCanvasPoint(frame: Frame, point: Point): Point {
  'worklet';
  return { x: point.x * frame.size, y: point.y * frame.size };
}

export function locatePlayhead(frame: Frame, playhead: Playhead): Point {
  'worklet';
  return toCanvasPoint(frame, frame.dragPoints[playhead.id] ?? playhead);
}

/** Returns the center in points. A trigger that has rotated out of the square is pinned to it. */
export function locateTrigger(frame: Frame, trigger: Trigger): Point & { isPinned: boolean } {
  'worklet';
  const point =
    frame.dragPoints[trigger.id] ?? rotatePoint(trigger, frame.anglesDeg[trigger.layer]);
  const { x, y } = clampToPlane(point);
  const isPinned = Math.abs(x - point.x) + Math.abs(y - point.y) > EDGE_TOLERANCE;
  return { x: x * frame.size, y: y * frame.size, isPinned };
}
