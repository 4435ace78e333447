import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createTickPath } from '@/components/common/tickPath';
import { createIntegerSequence } from '@/core/math';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { opacities, palette } from '@/theme/tokens';

import { TICK_RING_RADIUS } from './planeMetrics';

/** Ticks at every 5 and every 30 degrees. Lengths are in plane units. */
const TICK_RINGS = [
  { tickCount: 72, length: 1 / 170, opacity: opacities.tint },
  { tickCount: 12, length: 1 / 64, opacity: opacities.selected },
];

interface PlaneGuidesProps {
  size: number;
}

function createGridPath(size: number, gridSize: number): string {
  return createIntegerSequence(gridSize - 1, 1)
    .map((lineIndex) => (lineIndex * size) / gridSize)
    .map((offset) => `M${offset} 0V${size}M0 ${offset}H${size}`)
    .join('');
}

/** The parts of the timeplane that never move: the ring of ticks, and the grid while snap is on. */
export const PlaneGuides = memo(function PlaneGuides({ size }: PlaneGuidesProps): ReactElement {
  const gridSize = usePreferencesStore((state) => (state.gridSnap ? state.gridSize : null));
  const ring = { size, radius: TICK_RING_RADIUS * size };
  return (
    <Svg width={size} height={size} stroke={palette.text} style={StyleSheet.absoluteFill}>
      {gridSize !== null && (
        <Path d={createGridPath(size, gridSize)} strokeOpacity={opacities.hairline} />
      )}
      {TICK_RINGS.map(({ tickCount, length, opacity }) => (
        <Path
          key={tickCount}
          d={createTickPath({ ...ring, tickLength: length * size, tickCount })}
          strokeOpacity={opacity}
        />
      ))}
    </Svg>
  );
});
