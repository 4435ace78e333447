import { type ComponentType, type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Section } from '@/components/common/Section';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { type PresetSlot, usePresetStore } from '@/stores/presetStore';
import { palette } from '@/theme/tokens';

import { type SlotAction, SlotTile } from './SlotTile';

/** Fits a thumbnail and a date. */
const MIN_TILE_WIDTH = 158;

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
  const { panelColumnCount, sectionWidth } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const tilesPerColumn = sectionWidth / Math.max(fontScale, 1) < 2 * MIN_TILE_WIDTH ? 1 : 2;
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
      <Section isFullWidth>
        <Grid columnCount={tilesPerColumn * panelColumnCount}>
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
