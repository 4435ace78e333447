import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SpringButton } from '@/components/common/SpringButton';
import { NOTE_TYPES } from '@/core/geometry/trigger';
import type { Interval } from '@/core/pitch/pitchTable';
import { toggleIntervalColumn } from '@/stores/edits/pitchEdits';
import { useSceneStore } from '@/stores/sceneStore';
import { createSelectedStyle } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';
import { palette, space, typeColors } from '@/theme/tokens';

interface IntervalCellProps {
  typeIndex: number;
  field: keyof Interval;
  columnValue: number;
}

export const IntervalCell = memo(function IntervalCell({
  typeIndex,
  field,
  columnValue,
}: IntervalCellProps): ReactElement {
  const type = NOTE_TYPES[typeIndex];
  const isActive = useSceneStore(
    (state) => (state.pitch.intervals[typeIndex][field] & columnValue) !== 0
  );
  return (
    <SpringButton
      role="checkbox"
      aria-label={`Type ${type} ${field === 'oct' ? 'octaves' : 'steps'} +${columnValue}`}
      aria-checked={isActive}
      hitSlop={space.xxs}
      style={[surfaces.translucent, styles.cell, isActive && createSelectedStyle(typeColors[type])]}
      onPress={() => toggleIntervalColumn(typeIndex, field, columnValue)}
    >
      <AppText variant="valueMedium" color={isActive ? palette.text : palette.textSecondary}>
        {`+${columnValue}`}
      </AppText>
    </SpringButton>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
