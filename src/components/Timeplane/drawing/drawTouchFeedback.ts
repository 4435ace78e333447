import { PLANE_DIAGONAL, type Point } from '@/core/geometry/plane';
import { clamp } from '@/core/math';
import { LONG_PRESS_MS, type LongPress } from '@/stores/touchStore';

import { beginPlaneClip, type Frame, locatePlayhead, locateTrigger, toCanvasPoint } from './frame';
import { configurePaint, TOP_ARC_ANGLE_DEG } from './painting';

/** In points; wide enough to show around a fingertip. */
const LONG_PRESS_RING_RADIUS = 38;
/** The radius of the selection ring, in trigger radii. */
const SELECTION_RADIUS_FACTOR = 1.85;

function drawSelectionRing(frame: Frame, { x, y }: Point): void {
  'worklet';
  const { paints, colors, triggerRadius } = frame.resources;
  const paint = configurePaint(paints.stroke, colors.white, 1, 2);
  frame.canvas.drawCircle(x, y, triggerRadius * SELECTION_RADIUS_FACTOR, paint);
}

export function drawSelection(frame: Frame): void {
  'worklet';
  if (frame.selectedId === null) return;
  const trigger = frame.triggers.find(({ id }) => id === frame.selectedId);
  if (trigger) drawSelectionRing(frame, locateTrigger(frame, trigger));

  const playhead = frame.playheads.find(({ id }) => id === frame.selectedId);
  if (!playhead) return;
  const origin = locatePlayhead(frame, playhead);
  const { paints, colors } = frame.resources;
  const reachPaint = configurePaint(paints.dashed, colors.white, 0.5, 1);
  beginPlaneClip(frame);
  for (const reach of playhead.reachOpts) {
    frame.canvas.drawCircle(origin.x, origin.y, reach * PLANE_DIAGONAL * frame.size, reachPaint);
  }
  frame.canvas.restore();
  drawSelectionRing(frame, origin);
}

export function drawLongPress(frame: Frame, longPress: LongPress): void {
  'worklet';
  const { canvas } = frame;
  const { paints, colors } = frame.resources;
  const { x, y } = toCanvasPoint(frame, longPress);
  const progress = clamp((frame.timeMs - longPress.startMs) / LONG_PRESS_MS, 0, 1);
  // The ring fades in over the first third of the press, so that a tap does not make it flicker.
  const opacity = Math.min(progress * 3, 1);
  const radius = LONG_PRESS_RING_RADIUS;
  const bounds = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  canvas.drawCircle(x, y, radius, configurePaint(paints.stroke, colors.white, 0.16 * opacity, 4));
  const arcPaint = configurePaint(paints.stroke, colors.wave, opacity, 4);
  canvas.drawArc(bounds, TOP_ARC_ANGLE_DEG, 360 * progress, false, arcPaint);
}
