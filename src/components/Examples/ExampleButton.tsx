import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { setExamplePickerOpen } from '@/stores/editorStore';

export function ExampleButton(): ReactElement {
  return (
    <ActionButton
      label="Start from an example"
      glyph="creation"
      onPress={() => setExamplePickerOpen(true)}
    />
  );
}
