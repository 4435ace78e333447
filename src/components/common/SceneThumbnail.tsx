import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { getLayer, mapLayers } from '@/core/geometry/layer';
import { listTriggerTargets } from '@/core/geometry/picking';
import type { Point } from '@/core/geometry/plane';
import { clampToRange } from '@/core/math';
import type { Geometry } from '@/core/scene';
import { getTriggerColor } from '@/theme/colors';
import { opacities, palette, radii } from '@/theme/tokens';

import { PlaneSurface } from './PlaneSurface';

/** The plane spans 0-100 of the view box, with a margin for the dots on its edge. */
const VIEW_BOX = '-6 -6 112 112';
const ORIGIN_RING_PATH = 'm-8 0a8 8 0 1 0 16 0a8 8 0 1 0-16 0';
/** With a round line cap, a short segment draws a dot. */
const DOT_PATH = 'h.1';
/** Dots shrink with their count, so that together they have the area of one dot this wide. */
const COMBINED_DOT_DIAMETER = 40;
const DOT_DIAMETER_RANGE = { min: 3.5, max: 8 };

interface SceneThumbnailProps {
  geometry: Geometry;
  size: number;
}

function formatMoveCommand({ x, y }: Point): string {
  return `M${Math.round(x * 100)} ${Math.round(y * 100)}`;
}

/** One path per color keeps 16 thumbnails of 256 triggers cheap to mount. */
function createPathsByColor({ triggers, layers }: Geometry): Map<string, string> {
  const paths = new Map<string, string>();
  const anglesDeg = mapLayers((layer) => getLayer(layers, layer).angleDeg);
  for (const [triggerIndex, point] of listTriggerTargets(triggers, anglesDeg).entries()) {
    const color = getTriggerColor(triggers[triggerIndex]);
    paths.set(color, `${paths.get(color) ?? ''}${formatMoveCommand(point)}${DOT_PATH}`);
  }
  return paths;
}

export const SceneThumbnail = memo(function SceneThumbnail({
  geometry,
  size,
}: SceneThumbnailProps): ReactElement {
  const dotDiameter = clampToRange(
    COMBINED_DOT_DIAMETER / Math.sqrt(geometry.triggers.length),
    DOT_DIAMETER_RANGE
  );
  const ringPath = geometry.playheads.map((origin) => formatMoveCommand(origin) + ORIGIN_RING_PATH);
  return (
    <PlaneSurface size={size} borderRadius={radii.chip}>
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={ringPath.join('')}
          fill="none"
          stroke={palette.accentBright}
          strokeOpacity={opacities.backdrop}
          strokeWidth={2}
        />
        {[...createPathsByColor(geometry)].map(([color, path]) => (
          <Path
            key={color}
            d={path}
            stroke={color}
            strokeWidth={dotDiameter}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </PlaneSurface>
  );
});
