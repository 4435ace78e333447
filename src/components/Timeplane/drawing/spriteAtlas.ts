import {
  PaintStyle,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkImage,
  type SkPaint,
  type SkRect,
  TileMode,
} from '@shopify/react-native-skia';

import { LAYER_IDS, mapLayers, type PerLayer } from '@/core/geometry/layer';
import { type Trigger, TRIGGER_TYPES, type TriggerType } from '@/core/geometry/trigger';
import { applyOpacity, getTriggerColor } from '@/theme/colors';
import { palette } from '@/theme/tokens';

import { drawCenteredLabel } from './painting';

/** The side of an atlas cell, in trigger radii. */
export const RADII_PER_CELL = 4;
/** The side of the halo sprite, in cells. */
export const HALO_CELL_SPAN = 2;

/** Sprites are drawn for a trigger of this radius, and scaled to the size on screen. */
const SPRITE_RADIUS = 13;
const CELL_SIZE = RADII_PER_CELL * SPRITE_RADIUS;
const HALO_RING_RADIUS = 1.8 * SPRITE_RADIUS;
const OUTLINE_WIDTH = 1.5;
/** The side of a T's diamond, in trigger radii. */
const DIAMOND_SIDE_FACTOR = 1.85;
const ORIGIN = { x: 0, y: 0 };

interface TriggerSprites {
  readonly solid: SkRect;
  readonly hollow: SkRect;
  /** Red, green and blue, each 0-1. */
  readonly rgb: readonly number[];
}

/** One image with every variant of a trigger, so that all triggers take one draw call. */
export interface SpriteAtlas {
  readonly image: SkImage;
  /** The side of a cell, which holds one trigger sprite. */
  readonly cellPixels: number;
  readonly triggers: PerLayer<Record<TriggerType, TriggerSprites>>;
  /** White, to be tinted when drawn. */
  readonly halo: SkRect;
}

function createPaint(color: string, strokeWidth?: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidth ?? 0);
  return paint;
}

function drawGlow(canvas: SkCanvas, color: string, radius: number, opacities: number[]): void {
  const colors = opacities.map((opacity) => Skia.Color(applyOpacity(color, opacity)));
  const paint = Skia.Paint();
  paint.setShader(Skia.Shader.MakeRadialGradient(ORIGIN, radius, colors, null, TileMode.Clamp));
  canvas.drawCircle(0, 0, radius, paint);
}

function drawShape(canvas: SkCanvas, type: TriggerType, paint: SkPaint): void {
  const radius = SPRITE_RADIUS - paint.getStrokeWidth() / 2;
  if (type !== 'T') {
    canvas.drawCircle(0, 0, radius, paint);
    return;
  }
  const side = radius * DIAMOND_SIDE_FACTOR;
  canvas.save();
  canvas.rotate(45, 0, 0);
  canvas.drawRRect(Skia.RRectXY(Skia.XYWHRect(-side / 2, -side / 2, side, side), 4, 4), paint);
  canvas.restore();
}

function drawTriggerSprite(
  canvas: SkCanvas,
  trigger: Pick<Trigger, 'layer' | 'type' | 'muted'>,
  font: SkFont | null
): void {
  const color = getTriggerColor(trigger);
  if (trigger.muted) {
    drawShape(canvas, trigger.type, createPaint(applyOpacity(palette.background, 0.55)));
    drawShape(canvas, trigger.type, createPaint(color, OUTLINE_WIDTH));
  } else {
    drawGlow(canvas, color, CELL_SIZE / 2 - 1, [0.5, 0.24, 0]);
    drawShape(canvas, trigger.type, createPaint(color));
  }
  const labelPaint = createPaint(trigger.muted ? color : palette.textOnColor);
  if (font) drawCenteredLabel(canvas, trigger.type, ORIGIN, labelPaint, font);
}

function drawHaloSprite(canvas: SkCanvas): void {
  drawGlow(canvas, palette.text, CELL_SIZE - 1, [0.85, 0.5, 0.2, 0]);
  canvas.drawCircle(
    0,
    0,
    HALO_RING_RADIUS,
    createPaint(applyOpacity(palette.text, 0.8), OUTLINE_WIDTH)
  );
}

/** Renders the sprites for triggers whose radius is `radiusPixels`. Without `font`, no labels. */
export function createSpriteAtlas(radiusPixels: number, font: SkFont | null): SpriteAtlas {
  const cellPixels = Math.ceil(RADII_PER_CELL * radiusPixels);
  const width = (TRIGGER_TYPES.length + HALO_CELL_SPAN) * cellPixels;
  const height = 2 * LAYER_IDS.length * cellPixels;
  // A raster surface, because its snapshot can be drawn on any thread.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia.Surface.Make failed for ${width} x ${height} pixels`);
  const canvas = surface.getCanvas();

  function addSprite(column: number, row: number, cellSpan: number, draw: () => void): SkRect {
    const side = cellSpan * cellPixels;
    canvas.save();
    canvas.translate(column * cellPixels + side / 2, row * cellPixels + side / 2);
    canvas.scale(cellPixels / CELL_SIZE, cellPixels / CELL_SIZE);
    draw();
    canvas.restore();
    return Skia.XYWHRect(column * cellPixels, row * cellPixels, side, side);
  }

  const triggers = mapLayers((layer) => {
    const entries = TRIGGER_TYPES.map((type, column) => {
      const [solid, hollow] = [false, true].map((muted, rowOffset) =>
        addSprite(column, 2 * LAYER_IDS.indexOf(layer) + rowOffset, 1, () =>
          drawTriggerSprite(canvas, { layer, type, muted }, font)
        )
      );
      const rgb = Array.from(Skia.Color(getTriggerColor({ layer, type }))).slice(0, 3);
      return [type, { solid, hollow, rgb }];
    });
    return Object.fromEntries(entries) as Record<TriggerType, TriggerSprites>;
  });
  const halo = addSprite(TRIGGER_TYPES.length, 0, HALO_CELL_SPAN, () => drawHaloSprite(canvas));

  return { image: surface.makeImageSnapshot(), cellPixels, triggers, halo };
}
