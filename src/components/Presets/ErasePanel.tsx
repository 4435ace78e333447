import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppDialog, DialogHeader } from '@/components/common/AppDialog';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useServices } from '@/hooks/useServices';

import { type SlotDialogProps, SlotPanel } from './SlotPanel';

function EraseDialog({ slotIndex, slot, onDismiss }: SlotDialogProps): ReactElement {
  const { storage } = useServices();
  const [hasFailed, setFailed] = useState(false);
  // Kept from when the dialog opened, because the slot empties just before it closes.
  const [preset] = useState(slot.status === 'saved' ? slot.preset : null);

  async function erasePreset(): Promise<void> {
    if (await storage.erasePreset(slotIndex)) onDismiss();
    else setFailed(true);
  }

  return (
    <AppDialog onDismiss={onDismiss}>
      <DialogHeader
        image={preset?.geometry ?? 'eraser'}
        title={preset ? `Erase “${preset.name}”?` : 'Erase the damaged preset?'}
        detail={
          hasFailed
            ? 'It couldn’t be erased, so the slot is unchanged. Try again.'
            : `Slot ${slotIndex + 1} will be empty. This can’t be undone.`
        }
        isError={hasFailed}
      />
      <ButtonRow>
        <ActionButton label="Cancel" onPress={onDismiss} />
        <ActionButton label="Erase" variant="primary" onPress={() => void erasePreset()} />
      </ButtonRow>
    </AppDialog>
  );
}

export function ErasePanel(): ReactElement {
  return (
    <SlotPanel
      action="erase"
      title="Erase"
      hint="Tap a slot to clear it. Tap ERASE to go back."
      emptyHint="Nothing to erase. Tap ERASE to go back."
      Dialog={EraseDialog}
    />
  );
}
