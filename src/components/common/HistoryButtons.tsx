import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { redoEdit, undoEdit, useHistoryStore } from '@/stores/historyStore';

import { IconButton } from './IconButton';

export function HistoryButtons(): ReactElement {
  const canUndo = useHistoryStore((state) => state.undoSteps.length > 0);
  const canRedo = useHistoryStore((state) => state.redoSteps.length > 0);
  return (
    <View style={styles.row}>
      <IconButton glyph="undo" aria-label="Undo" disabled={!canUndo} onPress={undoEdit} />
      <IconButton glyph="redo" aria-label="Redo" disabled={!canRedo} onPress={redoEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
