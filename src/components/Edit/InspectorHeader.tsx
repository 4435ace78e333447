import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { PanelHeader } from '@/components/common/PanelHeader';
import { setSelectedId } from '@/stores/editorStore';
import { palette, space } from '@/theme/tokens';

interface InspectorHeaderProps {
  title: 'Trigger' | 'Playhead';
  hint: string;
  onDelete: () => void;
}

export function InspectorHeader({ title, hint, onDelete }: InspectorHeaderProps): ReactElement {
  return (
    <PanelHeader
      title={title}
      hint={hint}
      leading={
        <View style={styles.back}>
          <IconButton
            isFilled
            glyph="arrow-left"
            aria-label="Deselect"
            onPress={() => setSelectedId(null)}
          />
        </View>
      }
      trailing={
        <IconButton
          isFilled
          glyph="trash-can-outline"
          color={palette.destructive}
          aria-label={`Delete ${title.toLowerCase()}`}
          onPress={onDelete}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  back: { marginRight: space.xs },
});
