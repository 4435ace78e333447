import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createTickPath } from '@/components/common/tickPath';
import { createIntegerSequence } from '@/core/math';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { opacities, palette } from '@/theme/tokens';

import { DIAL_RADIUS } from './planeMetrics';

interface PlaneGuidesProps {
  size: number;
}

function createGridPath(size: number, gridSize: number): string {
  return createIntegerSequence(gridSize - 1, 1)
    .map((lineIndex) => (lineIndex * size) / gridSize)
    .map((offset) => `M${offset} 0V${size}M0 ${offset}H${size}`)
    .join('');
}

/** The parts of the timeplane that never move: the dial of ticks, and the grid while snap is on. */
export const PlaneGuides = memo(function PlaneGuides({ size }: PlaneGuidesProps): ReactElement {
  const gridSize = usePreferencesStore((state) => (state.gridSnap ? state.gridSize : null));
  const ring = { size, radius: DIAL_RADIUS * size };
  return (
    <Svg width={size} height={size} stroke={palette.text} style={StyleSheet.absoluteFill}>
      {gridSize !== null && (
        <Path d={createGridPath(size, gridSize)} strokeOpacity={opacities.hairline} />
      )}
      <Path
        d={createTickPath({ ...ring, tickLength: size / 170, tickCount: 72 })}
        strokeOpacity={opacities.tint}
      />
      <Path
        d={createTickPath({ ...ring, tickLength: size / 64, tickCount: 12 })}
        strokeOpacity={opacities.selected}
      />
    </Svg>
  );
});
