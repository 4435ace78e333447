import {
  PaintStyle,
  type SkColor,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPictureRecorder,
  type SkRSXform,
  StrokeCap,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import type { LayerId } from '@/core/geometry/layer';
import { MAX_TRIGGER_COUNT } from '@/core/geometry/trigger';
import { applyOpacity } from '@/theme/colors';
import { layerColors, palette } from '@/theme/tokens';

import { createSpriteAtlas, type SpriteAtlas } from './spriteAtlas';

/** Keeps a sprite sharp while a hit scales it up, and at subpixel positions. */
const SPRITE_OVERSAMPLING = 1.5;
/** The lengths of a dash and of a gap, in points. */
const DASH_INTERVALS = [3, 7];
const TRAIL_OPACITIES = [0, 0.07, 0.26];

/** The Skia objects that every frame of one canvas reuses. */
export interface DrawingResources {
  /** In points. Other marks are sized in proportion to it. */
  readonly triggerRadius: number;
  readonly font: SkFont | null;
  readonly atlas: SpriteAtlas;
  readonly recorder: SkPictureRecorder;
  readonly transforms: readonly SkRSXform[];
  readonly paints: Record<'fill' | 'stroke' | 'dashed' | 'trail' | 'sprite', SkPaint>;
  readonly colors: Record<'wave' | 'accent' | 'white' | 'idle' | 'background' | LayerId, SkColor>;
  /** From the inner edge of a wave's trail to its outer edge. */
  readonly trailColors: SkColor[];
}

function createStrokePaint(): SkPaint {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

export function createDrawingResources(
  triggerRadius: number,
  font: SkFont | null
): DrawingResources {
  const dashed = createStrokePaint();
  dashed.setPathEffect(Skia.PathEffect.MakeDash(DASH_INTERVALS));
  return {
    triggerRadius,
    font,
    atlas: createSpriteAtlas(triggerRadius * PixelRatio.get() * SPRITE_OVERSAMPLING, font),
    recorder: Skia.PictureRecorder(),
    transforms: Array.from({ length: MAX_TRIGGER_COUNT }, () => Skia.RSXform(1, 0, 0, 0)),
    paints: {
      fill: Skia.Paint(),
      stroke: createStrokePaint(),
      dashed,
      trail: createStrokePaint(),
      sprite: Skia.Paint(),
    },
    colors: {
      wave: Skia.Color(palette.wave),
      accent: Skia.Color(palette.accentBright),
      white: Skia.Color(palette.text),
      idle: Skia.Color(palette.textTertiary),
      background: Skia.Color(palette.background),
      A: Skia.Color(layerColors.A),
      B: Skia.Color(layerColors.B),
    },
    trailColors: TRAIL_OPACITIES.map((opacity) =>
      Skia.Color(applyOpacity(palette.accentBright, opacity))
    ),
  };
}
