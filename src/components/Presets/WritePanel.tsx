import type { ReactElement } from 'react';

import { AppDialog } from '@/components/common/AppDialog';

import { PresetNameForm } from './PresetNameForm';
import { type SlotDialogProps, SlotPanel } from './SlotPanel';

function WriteDialog(props: SlotDialogProps): ReactElement {
  return (
    <AppDialog hasTextField onDismiss={props.onDismiss}>
      <PresetNameForm {...props} />
    </AppDialog>
  );
}

export function WritePanel(): ReactElement {
  return (
    <SlotPanel
      action="write"
      title="Write"
      hint="Tap a slot to save. Tap WRITE again to erase."
      emptyHint="Tap a slot to save your first preset."
      Dialog={WriteDialog}
    />
  );
}
