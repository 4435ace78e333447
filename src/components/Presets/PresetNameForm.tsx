import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { ActionButton } from '@/components/common/ActionButton';
import { DialogHeader } from '@/components/common/AppDialog';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useServices } from '@/hooks/useServices';
import {
  countCharacters,
  getDefaultPresetName,
  MAX_PRESET_NAME_LENGTH,
  normalizePresetName,
  truncatePresetName,
} from '@/storage/presetName';
import { postNotice } from '@/stores/noticeStore';
import type { PresetSlot } from '@/stores/presetStore';
import { getScene } from '@/stores/sceneStore';
import { MAX_FONT_SCALE, palette, sizes, space, textStyles } from '@/theme/tokens';

import type { SlotDialogProps } from './SlotPanel';

const FAILURE_DETAIL =
  'It couldn’t be saved, so the slot is unchanged. Free some storage and try again.';

function describeWrite(slot: PresetSlot): string {
  if (slot.status === 'saved') return `This replaces “${slot.preset.name}”.`;
  if (slot.status === 'damaged') return 'This replaces the damaged preset.';
  return 'Saves the plane and the pitch table.';
}

export function PresetNameForm({ slotIndex, slot, onDismiss }: SlotDialogProps): ReactElement {
  const { storage } = useServices();
  const { isShort } = useScreenLayout();
  const [{ geometry }] = useState(getScene);
  const [name, setName] = useState(slot.status === 'saved' ? slot.preset.name : '');
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');

  /** A keystroke inside a full name is ignored, because truncating would delete the name's end. */
  function handleNameChange(text: string): void {
    const isFull = countCharacters(name) === MAX_PRESET_NAME_LENGTH;
    if (isFull && countCharacters(text) === MAX_PRESET_NAME_LENGTH + 1) return;
    setName(truncatePresetName(text.trimStart()));
  }

  async function savePreset(): Promise<void> {
    setStatus('saving');
    if (!(await storage.writePreset(slotIndex, name))) {
      setStatus('failed');
      return;
    }
    postNotice({
      kind: 'success',
      topic: 'preset',
      title: `“${normalizePresetName(name, slotIndex)}” saved`,
    });
    onDismiss();
  }

  return (
    <>
      <DialogHeader
        image={geometry}
        title={`Save to slot ${slotIndex + 1}`}
        detail={status === 'failed' ? FAILURE_DETAIL : describeWrite(slot)}
        isError={status === 'failed'}
      />
      {/* On a phone, only one row fits above the keyboard. */}
      <View style={[styles.controls, isShort && styles.controlsInRow]}>
        <TextInput
          autoFocus
          disableFullscreenUI
          selectTextOnFocus
          mode="outlined"
          label="Name"
          aria-label="Preset name"
          placeholder={getDefaultPresetName(slotIndex)}
          placeholderTextColor={palette.textTertiary}
          keyboardAppearance="dark"
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={name}
          right={
            <TextInput.Affix
              text={`${countCharacters(name)}/${MAX_PRESET_NAME_LENGTH}`}
              textStyle={textStyles.valueSmall}
            />
          }
          style={[styles.input, isShort && styles.inputInRow]}
          onChangeText={handleNameChange}
          onSubmitEditing={() => void savePreset()}
        />
        <View style={isShort && styles.buttonsInRow}>
          <ButtonRow>
            <ActionButton label="Cancel" onPress={onDismiss} />
            <ActionButton
              label="Save"
              variant="primary"
              isDisabled={status === 'saving'}
              onPress={() => void savePreset()}
            />
          </ButtonRow>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { columnGap: space.sm, rowGap: space.md },
  controlsInRow: { alignItems: 'flex-end', flexDirection: 'row' },
  input: { height: sizes.button },
  // Without a width, Yoga lets the growing buttons take the whole row.
  buttonsInRow: { width: '40%' },
  inputInRow: { flex: 1 },
});
