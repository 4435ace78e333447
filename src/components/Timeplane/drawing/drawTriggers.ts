import { BlendMode, type SkColor, type SkRSXform } from '@shopify/react-native-skia';

import type { Point } from '@/core/geometry/plane';
import type { Trigger } from '@/core/geometry/trigger';
import { MAX_VELOCITY } from '@/core/sequencer/hits';
import { computeFlashLevel, type Flash } from '@/playback/flashes';

import { beginPlaneClip, type Frame, locatePlayhead, locateTrigger } from './frame';
import { configurePaint } from './painting';
import { HALO_CELL_SPAN, RADII_PER_CELL } from './spriteAtlas';

const PINNED_SCALE = 0.7;
const SCALE_GAIN_AT_HIT = 0.26;
const RAY_OPACITY_AT_HIT = 0.55;
/** Only the newest hits draw a ray. */
const MAX_RAY_COUNT = 16;
/** With more triggers than this, discs and halos shrink so that the waves stay visible. */
const FULL_SIZE_TRIGGER_COUNT = 64;
/** A size is divided by `density` to this power; `density` is the multiple of the count above. */
const DISC_DENSITY_EXPONENT = 0.12;
const HALO_DENSITY_EXPONENT = 0.4;

interface LocatedTrigger extends Point {
  readonly trigger: Trigger;
  readonly isPinned: boolean;
  /** The latest flash that is due, and its level (0-1). */
  readonly flash: Flash | undefined;
  readonly level: number;
}

function locateTriggers(frame: Frame): LocatedTrigger[] {
  'worklet';
  const latestFlashes = new Map<string, Flash>();
  for (const flash of frame.flashes) {
    if (flash.timeMs <= frame.timeMs) latestFlashes.set(flash.triggerId, flash);
  }
  return frame.triggers.map((trigger) => {
    const { x, y, isPinned } = locateTrigger(frame, trigger);
    const flash = latestFlashes.get(trigger.id);
    const level = flash ? computeFlashLevel(flash, frame.timeMs) : 0;
    return { x, y, trigger, isPinned, flash, level };
  });
}

function createTint(frame: Frame, trigger: Trigger, opacity: number): SkColor {
  'worklet';
  const { rgb } = frame.resources.atlas.triggers[trigger.layer][trigger.type];
  return Float32Array.of(rgb[0], rgb[1], rgb[2], opacity);
}

/** Returns pooled transform `index`, set to center a sprite of `cellSpan` cells on `center`. */
function positionSprite(
  frame: Frame,
  index: number,
  center: Point,
  cellSpan: number,
  scale: number
): SkRSXform {
  'worklet';
  const { atlas, transforms, triggerRadius } = frame.resources;
  const cellSize = RADII_PER_CELL * triggerRadius * scale;
  const offset = (cellSpan * cellSize) / 2;
  transforms[index].set(cellSize / atlas.cellPixels, 0, center.x - offset, center.y - offset);
  return transforms[index];
}

function drawRays(frame: Frame, hitTriggers: readonly LocatedTrigger[]): void {
  'worklet';
  const newestFirst = [...hitTriggers].sort((first, second) => second.level - first.level);
  for (const { x, y, trigger, flash, level } of newestFirst.slice(0, MAX_RAY_COUNT)) {
    const playhead = frame.playheads.find(({ id }) => id === flash?.playheadId);
    if (!playhead) continue;
    const origin = locatePlayhead(frame, playhead);
    const color = createTint(frame, trigger, 1);
    const paint = configurePaint(
      frame.resources.paints.stroke,
      color,
      RAY_OPACITY_AT_HIT * level,
      1
    );
    frame.canvas.drawLine(origin.x, origin.y, x, y, paint);
  }
}

/** Returns 0.7-1.1 by velocity at the start of a flash, and 20% more at its end. */
function computeHaloScale({ flash, level }: LocatedTrigger): number {
  'worklet';
  const velocityFraction = (flash?.velocity ?? 0) / MAX_VELOCITY;
  return (0.7 + 0.4 * velocityFraction) * (1.2 - 0.2 * level);
}

function drawHalos(frame: Frame, hitTriggers: readonly LocatedTrigger[], density: number): void {
  'worklet';
  const { atlas, paints } = frame.resources;
  const transforms = hitTriggers.map((located, index) => {
    const scale = computeHaloScale(located) / density ** HALO_DENSITY_EXPONENT;
    return positionSprite(frame, index, located, HALO_CELL_SPAN, scale);
  });
  const tints = hitTriggers.map(({ trigger, level }) =>
    createTint(frame, trigger, level ** density)
  );
  const sprites = hitTriggers.map(() => atlas.halo);
  beginPlaneClip(frame);
  frame.canvas.drawAtlas(
    atlas.image,
    sprites,
    transforms,
    paints.sprite,
    BlendMode.Modulate,
    tints
  );
  frame.canvas.restore();
}

export function drawTriggers(frame: Frame): void {
  'worklet';
  if (frame.triggers.length === 0) return;
  const { atlas, paints } = frame.resources;
  const density = Math.max(frame.triggers.length / FULL_SIZE_TRIGGER_COUNT, 1);
  const locatedTriggers = locateTriggers(frame);
  const hitTriggers = locatedTriggers.filter(({ level }) => level > 0);

  drawRays(frame, hitTriggers);
  if (hitTriggers.length > 0 && !frame.isMotionReduced) drawHalos(frame, hitTriggers, density);

  const baseScale = 1 / density ** DISC_DENSITY_EXPONENT;
  const scaleGain = frame.isMotionReduced ? 0 : SCALE_GAIN_AT_HIT;
  const transforms = locatedTriggers.map((located, index) => {
    const scale = (located.isPinned ? PINNED_SCALE : 1) * (1 + scaleGain * located.level);
    return positionSprite(frame, index, located, 1, baseScale * scale);
  });
  const sprites = frame.triggers.map(({ layer, type, muted }) =>
    muted ? atlas.triggers[layer][type].hollow : atlas.triggers[layer][type].solid
  );
  frame.canvas.drawAtlas(atlas.image, sprites, transforms, paints.sprite);
}
