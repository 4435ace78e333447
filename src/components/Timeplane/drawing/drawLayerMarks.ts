import type { LayerId } from '@/core/geometry/layer';
import { getPointAtBearing } from '@/core/geometry/plane';
import { findDueKeyframe } from '@/playback/keyframes';

import { TICK_RING_RADIUS, getHandlePoint, HANDLE_RADIUS } from '../planeMetrics';
import { type Frame, toCanvasPoint } from './frame';
import { configurePaint, drawCenteredLabel, TOP_ARC_ANGLE_DEG } from './painting';

/** The arc behind a handle spans the angle that its layer turns in this time. */
const HANDLE_TRAIL_MS = 1200;

export function drawLayerMarker(frame: Frame, layer: LayerId): void {
  'worklet';
  const { paints, colors, triggerRadius } = frame.resources;
  const markerRadius = triggerRadius / 4;
  const inset = layer === 'B' ? (3 * markerRadius) / frame.size : 0;
  const point = getPointAtBearing(frame.anglesDeg[layer], TICK_RING_RADIUS - inset);
  const { x, y } = toCanvasPoint(frame, point);
  frame.canvas.drawCircle(x, y, markerRadius, configurePaint(paints.fill, colors[layer], 0.9));
}

export function drawLayerHandle(frame: Frame, layer: LayerId): void {
  'worklet';
  const { canvas, size } = frame;
  const { paints, colors, font } = frame.resources;
  const color = colors[layer];
  const angleDeg = frame.anglesDeg[layer];
  const center = toCanvasPoint(frame, getHandlePoint(layer, angleDeg, size));

  const arcInset = getHandlePoint(layer, 0, size).y * size;
  const arcDiameter = size - 2 * arcInset;
  const arcBounds = { x: arcInset, y: arcInset, width: arcDiameter, height: arcDiameter };
  const { speedPerMs } = findDueKeyframe(frame.tracks.layers[layer], frame.timeMs);
  const arcPaint = configurePaint(paints.stroke, color, 0.5, 3);
  const sweepDeg = -speedPerMs * HANDLE_TRAIL_MS;
  canvas.drawArc(arcBounds, TOP_ARC_ANGLE_DEG + angleDeg, sweepDeg, false, arcPaint);

  const { x, y } = center;
  canvas.drawCircle(x, y, HANDLE_RADIUS, configurePaint(paints.fill, colors.background, 1));
  canvas.drawCircle(x, y, HANDLE_RADIUS, configurePaint(paints.stroke, color, 1, 2));
  if (font) drawCenteredLabel(canvas, layer, center, configurePaint(paints.fill, color, 1), font);
}
