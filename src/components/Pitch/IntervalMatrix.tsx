import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TypeBadge } from '@/components/common/TypeBadge';
import { type Interval, INTERVAL_COLUMN_VALUES } from '@/core/pitch/pitchTable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTypePitches } from '@/hooks/useTypePitches';
import { useSceneStore } from '@/stores/sceneStore';
import { badgeSizes, palette, space } from '@/theme/tokens';

import { IntervalCell } from './IntervalCell';
import { PitchReadout } from './PitchReadout';

interface MatrixMetrics {
  readonly padding: number;
  readonly cellGap: number;
  readonly groupGap: number;
  readonly badgeSize: keyof typeof badgeSizes;
  readonly readoutWidth: number;
}

const REGULAR_METRICS: MatrixMetrics = {
  padding: space.lg,
  cellGap: space.sm,
  groupGap: space.md + space.xs,
  badgeSize: 'xl',
  readoutWidth: 100,
};
const COMPACT_METRICS: MatrixMetrics = {
  padding: space.grid,
  cellGap: space.xxs,
  groupGap: space.xs,
  badgeSize: 'sm',
  readoutWidth: 36,
};

interface MatrixRowProps {
  badge?: ReactNode;
  octaves: ReactNode;
  steps: ReactNode;
  readout: ReactNode;
  isHeading?: boolean;
}

function useMatrixMetrics(): MatrixMetrics {
  return useScreenLayout().isPlaneCompact ? COMPACT_METRICS : REGULAR_METRICS;
}

function MatrixRow({ badge, octaves, steps, readout, isHeading }: MatrixRowProps): ReactElement {
  const { cellGap, groupGap, badgeSize, readoutWidth } = useMatrixMetrics();
  return (
    <View style={[styles.row, !isHeading && styles.filling, { gap: groupGap }]}>
      <View style={[styles.sideColumn, { width: badgeSizes[badgeSize] }]}>{badge}</View>
      <View style={[styles.row, styles.filling, { gap: cellGap }]}>{octaves}</View>
      <View style={[styles.row, styles.filling, { gap: cellGap }]}>{steps}</View>
      <View style={[styles.sideColumn, { width: readoutWidth }]}>{readout}</View>
    </View>
  );
}

function renderHeading(label: string, textAlign: 'left' | 'right' = 'left'): ReactElement {
  return (
    <AppText
      variant="section"
      color={palette.textSecondary}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ flexShrink: 1, textAlign }}
    >
      {label}
    </AppText>
  );
}

function renderCells(typeIndex: number, field: keyof Interval): ReactElement[] {
  return INTERVAL_COLUMN_VALUES.map((columnValue) => (
    <IntervalCell key={columnValue} typeIndex={typeIndex} field={field} columnValue={columnValue} />
  ));
}

export function IntervalMatrix(): ReactElement {
  const { padding, cellGap, badgeSize } = useMatrixMetrics();
  const isScaleMode = useSceneStore((state) => state.pitch.scaleMode);
  const typePitches = useTypePitches();
  return (
    <View style={[styles.filling, { gap: cellGap, padding }]}>
      <MatrixRow
        isHeading
        octaves={renderHeading('OCTAVES')}
        steps={renderHeading(isScaleMode ? 'SCALE STEPS' : 'SEMITONES')}
        readout={renderHeading('NOTE', 'right')}
      />
      {typePitches.map((typePitch, typeIndex) => (
        <MatrixRow
          key={typePitch.type}
          badge={<TypeBadge type={typePitch.type} size={badgeSize} />}
          octaves={renderCells(typeIndex, 'oct')}
          steps={renderCells(typeIndex, 'semi')}
          readout={<PitchReadout {...typePitch} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { justifyContent: 'center' },
});
