import { type ComponentType, type ReactElement, useState } from 'react';

import { Grid } from '@/components/common/Grid';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Section } from '@/components/common/Section';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { type PresetSlot, usePresetStore } from '@/stores/presetStore';
import { palette } from '@/theme/tokens';

import { type SlotAction, SlotTile } from './SlotTile';

export interface SlotDialogProps {
  slotIndex: number;
  slot: PresetSlot;
  onDismiss: () => void;
}

interface SlotPanelProps {
  action: SlotAction;
  title: string;
  hint: string;
  /** Replaces `hint` while all slots are empty. */
  emptyHint: string;
  /** Opened by a tap on a slot. */
  Dialog: ComponentType<SlotDialogProps>;
}

export function SlotPanel({
  action,
  title,
  hint,
  emptyHint,
  Dialog,
}: SlotPanelProps): ReactElement {
  const { panelColumnCount, isPanelNarrow } = useScreenLayout();
  const slots = usePresetStore((state) => state.slots);
  const [openSlotIndex, setOpenSlotIndex] = useState<number | null>(null);
  const usedCount = slots.filter(({ status }) => status !== 'empty').length;
  return (
    <>
      <PanelHeader
        title={title}
        titleColor={action === 'erase' ? palette.warning : palette.text}
        hint={usedCount > 0 ? hint : emptyHint}
        trailing={`${usedCount} / ${slots.length}`}
      />
      <Section placement="fullWidth">
        <Grid columnCount={isPanelNarrow ? 1 : 2 * panelColumnCount}>
          {slots.map((slot, slotIndex) => (
            <SlotTile
              key={slotIndex}
              slotIndex={slotIndex}
              slot={slot}
              action={action}
              onPress={setOpenSlotIndex}
            />
          ))}
        </Grid>
      </Section>
      {openSlotIndex !== null && (
        <Dialog
          slotIndex={openSlotIndex}
          slot={slots[openSlotIndex]}
          onDismiss={() => setOpenSlotIndex(null)}
        />
      )}
    </>
  );
}
