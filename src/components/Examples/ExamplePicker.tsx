import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppDialog, DialogHeader } from '@/components/common/AppDialog';
import { DialogChoices } from '@/components/common/DialogChoices';
import { PressableRow } from '@/components/common/ListRow';
import { SceneThumbnail } from '@/components/common/SceneThumbnail';
import { EXAMPLES } from '@/content/examples';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { setExamplePickerOpen, useEditorStore } from '@/stores/editorStore';
import { loadScene } from '@/stores/edits/loadScene';
import { surfaces } from '@/theme/surfaces';
import { sizes } from '@/theme/tokens';

function closePicker(): void {
  setExamplePickerOpen(false);
}

export function ExamplePicker(): ReactElement | null {
  const { isShort } = useScreenLayout();
  const isOpen = useEditorStore((state) => state.isExamplePickerOpen);
  if (!isOpen) return null;
  return (
    <AppDialog onDismiss={closePicker}>
      <DialogHeader
        image="creation"
        title="Examples"
        detail="Each replaces the plane and the pitch table. Undo brings yours back."
      />
      <DialogChoices>
        {EXAMPLES.map((example) => (
          <PressableRow
            key={example.name}
            title={example.name}
            detail={example.description}
            leading={
              <SceneThumbnail
                geometry={example.geometry}
                size={isShort ? sizes.thumbnail : sizes.image}
              />
            }
            style={surfaces.raised}
            onPress={() => {
              loadScene(example, 'all');
              closePicker();
            }}
          />
        ))}
      </DialogChoices>
      <ActionButton label="Cancel" onPress={closePicker} />
    </AppDialog>
  );
}
