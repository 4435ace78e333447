import { Skia, TileMode } from '@shopify/react-native-skia';

import type { Point } from '@/core/geometry/plane';
import type { Playhead } from '@/core/geometry/playhead';
import { getValueAt } from '@/core/linearMotion';
import type { WaveKeyframe } from '@/core/sequencer/events';
import { findDueKeyframe } from '@/playback/keyframes';

import { type Frame, locatePlayhead } from './frame';
import { configurePaint } from './painting';

/** In plane units. */
const TRAIL_WIDTH = 0.1;
/** With more playheads than this, trails narrow in proportion, which limits their overlap. */
const FULL_TRAIL_PLAYHEAD_COUNT = 5;
const OPACITY_DROP_AT_REACH = 0.72;
/** The circles of an origin, as multiples of the trigger radius. */
const ORIGIN_RADIUS_FACTORS = { dot: 0.42, ring: 0.77, loopRing: 1.15, halo: 1.6 } as const;
const PULSE_PERIOD_MS = 600;
/** In each period, the pulse of a waiting origin grows by this many trigger radii. */
const PULSE_GROWTH_FACTOR = 1.4;
/** With Reduce Motion, the pulse is fixed at this phase (0-1). */
const STATIC_PULSE_PHASE = 0.4;

function findWaveKeyframe(frame: Frame, playhead: Playhead): WaveKeyframe | undefined {
  'worklet';
  const track = frame.tracks.waves[playhead.id];
  return track && findDueKeyframe(track, frame.timeMs);
}

/** Strokes a gradient ring, which costs a fraction of a blur or a filled disc. */
function drawTrail(frame: Frame, center: Point, radius: number, opacity: number): void {
  'worklet';
  const { paints, colors, trailColors } = frame.resources;
  const widthFactor = Math.min(FULL_TRAIL_PLAYHEAD_COUNT / frame.playheads.length, 1);
  const width = Math.min(TRAIL_WIDTH * widthFactor * frame.size, radius);
  const stops = [1 - width / radius, 1 - width / radius / 2, 1];
  const shader = Skia.Shader.MakeRadialGradient(center, radius, trailColors, stops, TileMode.Clamp);
  paints.trail.setShader(shader);
  const paint = configurePaint(paints.trail, colors.white, opacity, width);
  frame.canvas.drawCircle(center.x, center.y, radius - width / 2, paint);
  shader.dispose();
}

export function drawWave(frame: Frame, playhead: Playhead): void {
  'worklet';
  const keyframe = findWaveKeyframe(frame, playhead);
  if (keyframe?.state !== 'expanding') return;
  const progress = getValueAt(keyframe, frame.timeMs) / keyframe.reach;
  if (progress <= 0 || progress > 1) return;

  const { canvas, resources } = frame;
  const { paints, colors, triggerRadius } = resources;
  const center = locatePlayhead(frame, playhead);
  const radius = progress * keyframe.reach * frame.size;
  const opacity = 1 - OPACITY_DROP_AT_REACH * progress;
  drawTrail(frame, center, radius, opacity);
  const linePaint = configurePaint(paints.stroke, colors.wave, opacity, 2);
  canvas.drawCircle(center.x, center.y, radius, linePaint);

  const innerRadius = radius - triggerRadius / 2;
  if (playhead.looping && innerRadius > 0) {
    const innerPaint = configurePaint(paints.stroke, colors.wave, opacity / 2, 1);
    canvas.drawCircle(center.x, center.y, innerRadius, innerPaint);
  }
}

export function drawOrigin(frame: Frame, playhead: Playhead): void {
  'worklet';
  const { canvas, resources } = frame;
  const { paints, colors, triggerRadius } = resources;
  const { x, y } = locatePlayhead(frame, playhead);
  const state = findWaveKeyframe(frame, playhead)?.state;
  const dotRadius = triggerRadius * ORIGIN_RADIUS_FACTORS.dot;
  const ringRadius = triggerRadius * ORIGIN_RADIUS_FACTORS.ring;

  if (state === 'idle') {
    canvas.drawCircle(x, y, ringRadius, configurePaint(paints.stroke, colors.idle, 0.6, 1.5));
    canvas.drawCircle(x, y, dotRadius, configurePaint(paints.fill, colors.idle, 1));
    return;
  }
  if (state === 'waiting') {
    const phase = frame.isMotionReduced ? STATIC_PULSE_PHASE : (frame.timeMs / PULSE_PERIOD_MS) % 1;
    const pulsePaint = configurePaint(paints.fill, colors.wave, 0.6 * (1 - phase));
    canvas.drawCircle(x, y, triggerRadius * (1 + PULSE_GROWTH_FACTOR * phase), pulsePaint);
  }
  const haloPaint = configurePaint(paints.fill, colors.accent, 0.14);
  canvas.drawCircle(x, y, triggerRadius * ORIGIN_RADIUS_FACTORS.halo, haloPaint);
  canvas.drawCircle(x, y, ringRadius, configurePaint(paints.stroke, colors.accent, 1, 2));
  if (playhead.looping) {
    const loopPaint = configurePaint(paints.stroke, colors.accent, 0.9, 1.25);
    canvas.drawCircle(x, y, triggerRadius * ORIGIN_RADIUS_FACTORS.loopRing, loopPaint);
  }
  canvas.drawCircle(x, y, dotRadius, configurePaint(paints.fill, colors.white, 1));
}
