import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

const MIN_BUTTON_WIDTH = 96;

interface ButtonRowProps {
  children: ReactNode;
}

/** Shares a row between buttons, and wraps where their labels would be truncated. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, minWidth: MIN_BUTTON_WIDTH },
});
