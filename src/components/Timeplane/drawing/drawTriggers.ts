import { BlendMode, type SkColor, type SkRSXform } from '@shopify/react-native-skia';

import type { Point } from '@/core/geometry/plane';
import type { Trigger } from '@/core/geometry/trigger';
import { MAX_VELOCITY } from '@/core/sequencer/hits';
import { computeFlashLevel, type Flash } from '@/playback/flashes';

import { beginPlaneClip, type Frame, locatePlayhead, locateTrigger } from './frame';
import { configurePaint } from './painting';

const PINNED_SCALE = 0.7;
const SWELL_AT_HIT = 0.26;
/** Only the newest hits draw a ray. */
const MAX_RAY_COUNT = 16;
/** With more triggers than this, discs and halos shrink so that the waves stay visible. */
const FULL_SIZE_TRIGGER_COUNT = 64;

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
  const cellSize = 4 * triggerRadius * scale;
  const offset = (cellSpan * cellSize) / 2;
  transforms[index].set(cellSize / atlas.cellPixels, 0, center.x - offset, center.y - offset);
  return transforms[index];
}

function drawRays(frame: Frame, litTriggers: readonly LocatedTrigger[]): void {
  'worklet';
  const newestFirst = [...litTriggers].sort((first, second) => second.level - first.level);
  for (const { x, y, trigger, flash, level } of newestFirst.slice(0, MAX_RAY_COUNT)) {
    const playhead = frame.playheads.find(({ id }) => id === flash?.playheadId);
    if (!playhead) continue;
    const origin = locatePlayhead(frame, playhead);
    const color = createTint(frame, trigger, 1);
    const paint = configurePaint(frame.resources.paints.stroke, color, 0.55 * level, 1);
    frame.canvas.drawLine(origin.x, origin.y, x, y, paint);
  }
}

function drawHalos(frame: Frame, litTriggers: readonly LocatedTrigger[], density: number): void {
  'worklet';
  const { atlas, paints } = frame.resources;
  const transforms = litTriggers.map((lit, index) => {
    const loudness = (lit.flash?.velocity ?? 0) / MAX_VELOCITY;
    const scale = (0.7 + 0.4 * loudness) * (1.2 - 0.2 * lit.level);
    return positionSprite(frame, index, lit, 2, scale / density ** 0.4);
  });
  const tints = litTriggers.map(({ trigger, level }) =>
    createTint(frame, trigger, level ** density)
  );
  const sprites = litTriggers.map(() => atlas.halo);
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
  const litTriggers = locatedTriggers.filter(({ level }) => level > 0);

  drawRays(frame, litTriggers);
  if (litTriggers.length > 0 && !frame.isMotionReduced) drawHalos(frame, litTriggers, density);

  const restScale = 1 / density ** 0.12;
  const swell = frame.isMotionReduced ? 0 : SWELL_AT_HIT;
  const transforms = locatedTriggers.map((located, index) => {
    const scale = (located.isPinned ? PINNED_SCALE : 1) * (1 + swell * located.level);
    return positionSprite(frame, index, located, 1, restScale * scale);
  });
  const sprites = frame.triggers.map(({ layer, type, muted }) =>
    muted ? atlas.triggers[layer][type].hollow : atlas.triggers[layer][type].solid
  );
  frame.canvas.drawAtlas(atlas.image, sprites, transforms, paints.sprite);
}
