import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, type TextVariant } from '@/components/common/AppText';
import type { NoteType } from '@/core/geometry/trigger';
import { formatPitch, isSharpPitch } from '@/core/pitch/pitchNames';
import { setRoot } from '@/stores/edits/pitchEdits';
import { applyOpacity, createHaloStyle } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';
import { motion, opacities, palette, radii, space, typeColors } from '@/theme/tokens';

interface RootKeyProps {
  pitch: number;
  isRoot: boolean;
  /** The first type that plays this key. */
  markedType: NoteType | undefined;
  textVariant: TextVariant;
}

/** A plain `Pressable`, because 128 animated ones would take too long to mount during playback. */
export const RootKey = memo(function RootKey({
  pitch,
  isRoot,
  markedType,
  textVariant,
}: RootKeyProps): ReactElement {
  const isSharp = isSharpPitch(pitch);
  const idleColor = isSharp ? palette.textSecondary : palette.textSoft;
  return (
    <Pressable
      role="radio"
      aria-label={`Root ${formatPitch(pitch)}`}
      aria-checked={isRoot}
      hitSlop={space.xxs}
      style={({ pressed }) => [
        styles.key,
        isSharp && styles.sharp,
        isRoot && styles.root,
        pressed && styles.pressed,
      ]}
      onPress={() => setRoot(pitch)}
    >
      <AppText
        variant={textVariant}
        color={isRoot ? palette.text : idleColor}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatPitch(pitch)}
      </AppText>
      {markedType && <View style={[styles.mark, { backgroundColor: typeColors[markedType] }]} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  key: {
    ...surfaces.translucent,
    alignItems: 'center',
    backgroundColor: applyOpacity(palette.text, opacities.hairline),
    borderRadius: radii.chip,
    flex: 1,
    justifyContent: 'center',
  },
  sharp: {
    backgroundColor: applyOpacity(palette.shadow, opacities.disabled),
    borderColor: applyOpacity(palette.text, opacities.wash),
  },
  root: {
    ...createHaloStyle(palette.accent, space.md),
    backgroundColor: palette.accent,
    borderColor: palette.accentBright,
  },
  pressed: { borderColor: palette.accentBright, transform: [{ scale: motion.pressScale }] },
  mark: {
    borderRadius: radii.round,
    bottom: '10%',
    height: space.grid / 2,
    position: 'absolute',
    width: '38%',
  },
});
