import { type SkCanvas, type SkColor, type SkFont, type SkPaint } from '@shopify/react-native-skia';

import type { Point } from '@/core/geometry/plane';

/** Skia measures arcs from 3 o'clock, so bearing 0 is at this arc angle. */
export const TOP_ARC_ANGLE_DEG = -90;

/** Inter's capitals are this fraction of the font size tall. */
const CAP_HEIGHT_RATIO = 0.727;

/** Configures and returns `paint`. A canvas copies its paint, so one serves every draw call. */
export function configurePaint(
  paint: SkPaint,
  color: SkColor,
  opacity: number,
  strokeWidth = 0
): SkPaint {
  'worklet';
  paint.setColor(color);
  paint.setAlphaf(opacity);
  paint.setStrokeWidth(strokeWidth);
  return paint;
}

export function drawCenteredLabel(
  canvas: SkCanvas,
  label: string,
  center: Point,
  paint: SkPaint,
  font: SkFont
): void {
  'worklet';
  const glyphWidths = font.getGlyphWidths(font.getGlyphIDs(label));
  const width = glyphWidths.reduce((sum, glyphWidth) => sum + glyphWidth, 0);
  const baselineY = center.y + (font.getSize() * CAP_HEIGHT_RATIO) / 2;
  canvas.drawText(label, center.x - width / 2, baselineY, paint, font);
}
