import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SceneThumbnail } from '@/components/common/SceneThumbnail';
import { SpringButton } from '@/components/common/SpringButton';
import type { Preset, PresetSlot } from '@/stores/presetStore';
import { surfaces } from '@/theme/surfaces';
import { palette, sizes, space } from '@/theme/tokens';

export type SlotAction = 'write' | 'erase' | 'read';

const ENABLED_STATUSES: Record<SlotAction, readonly PresetSlot['status'][]> = {
  write: ['empty', 'damaged', 'saved'],
  erase: ['damaged', 'saved'],
  read: ['saved'],
};

interface SlotTileProps {
  slotIndex: number;
  slot: PresetSlot;
  action: SlotAction;
  onPress: (slotIndex: number) => void;
}

function formatSavedDate(preset: Preset): string {
  return format(preset.savedAt, 'd MMM yyyy');
}

function describeSlot(slot: PresetSlot): string {
  return slot.status === 'saved'
    ? `${slot.preset.name}, ${formatSavedDate(slot.preset)}`
    : slot.status;
}

function SlotText({ slot }: Pick<SlotTileProps, 'slot'>): ReactElement {
  if (slot.status === 'empty') {
    return (
      <AppText variant="body" color={palette.textTertiary}>
        Empty
      </AppText>
    );
  }
  const isSaved = slot.status === 'saved';
  return (
    <>
      <AppText variant="option" color={isSaved ? palette.text : palette.warning}>
        {isSaved ? slot.preset.name : 'Damaged'}
      </AppText>
      <AppText variant="caption" color={palette.textSecondary}>
        {isSaved ? formatSavedDate(slot.preset) : 'Can’t be read'}
      </AppText>
    </>
  );
}

export const SlotTile = memo(function SlotTile({
  slotIndex,
  slot,
  action,
  onPress,
}: SlotTileProps): ReactElement {
  const isEnabled = ENABLED_STATUSES[action].includes(slot.status);
  return (
    <SpringButton
      aria-label={`Slot ${slotIndex + 1}, ${describeSlot(slot)}`}
      disabled={!isEnabled}
      style={[
        slot.status === 'empty' ? surfaces.dashed : surfaces.card,
        styles.tile,
        action === 'erase' && isEnabled && styles.erasable,
      ]}
      onPress={() => onPress(slotIndex)}
    >
      {slot.status === 'saved' && (
        <SceneThumbnail geometry={slot.preset.geometry} size={sizes.thumbnail} />
      )}
      <View style={[styles.text, slot.status !== 'saved' && styles.indented]}>
        <AppText variant="valueSmall" color={palette.textTertiary}>
          {`${slotIndex + 1}`.padStart(2, '0')}
        </AppText>
        <SlotText slot={slot} />
      </View>
      {slot.status === 'damaged' && <Icon glyph="alert" size="sm" color={palette.warning} />}
      {slot.status === 'empty' && isEnabled && (
        <Icon glyph="plus" size="sm" color={palette.textTertiary} />
      )}
    </SpringButton>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: sizes.image + space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  erasable: { borderColor: palette.warning },
  text: { flex: 1 },
  indented: { paddingLeft: space.grid },
});
