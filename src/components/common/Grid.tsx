import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createIntegerSequence } from '@/core/math';
import { sizes, space } from '@/theme/tokens';

interface GridProps {
  columnCount: number;
  gap?: number;
  /** Makes the rows share the parent's height. */
  isFilling?: boolean;
  /** Puts the first row at the bottom. */
  isBottomUp?: boolean;
  /** Each child needs `flex: 1`. */
  children: ReactNode;
}

export function Grid({
  columnCount,
  gap = space.grid,
  isFilling = false,
  isBottomUp = false,
  children,
}: GridProps): ReactElement {
  const cells = Children.toArray(children);
  const rowIndices = createIntegerSequence(Math.ceil(cells.length / columnCount));
  return (
    <View style={[isFilling && styles.filling, isBottomUp && styles.bottomUp, { gap }]}>
      {rowIndices.map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, isFilling && styles.filling, { gap }]}>
          {createIntegerSequence(columnCount, rowIndex * columnCount).map(
            (cellIndex) => cells[cellIndex] ?? <View key={cellIndex} style={styles.emptyCell} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  bottomUp: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row' },
  // The padding equals a cell's border, which flex layout adds to the cell's share.
  emptyCell: { flex: 1, padding: sizes.border },
});
