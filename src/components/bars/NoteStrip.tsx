import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TypeBadge } from '@/components/common/TypeBadge';
import { usePlaybackAnimation } from '@/hooks/usePlaybackAnimation';
import { type TypePitch, useTypePitches } from '@/hooks/useTypePitches';
import { createSelectedStyle } from '@/theme/colors';
import { NOTE_STRIP_HEIGHT } from '@/theme/screenLayout';
import { surfaces } from '@/theme/surfaces';
import { palette, sizes, space, typeColors } from '@/theme/tokens';

function NoteLight({ type, pitchName }: TypePitch): ReactElement {
  const { typeLevels } = usePlaybackAnimation();
  const highlightStyle = useAnimatedStyle(() => ({ opacity: typeLevels.get()[type] ?? 0 }));

  return (
    <View accessible aria-label={`${type} plays ${pitchName ?? 'nothing'}`} style={styles.light}>
      <View style={[surfaces.card, styles.background]} />
      <Animated.View
        style={[
          surfaces.card,
          StyleSheet.absoluteFill,
          createSelectedStyle(typeColors[type]),
          highlightStyle,
        ]}
      />
      <TypeBadge type={type} size="sm" />
      {pitchName ? (
        <AppText
          variant="value"
          color={palette.textSoft}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {pitchName}
        </AppText>
      ) : (
        <Icon glyph="alert" size="sm" color={palette.warning} />
      )}
    </View>
  );
}

/** Each type's note, which lights as it sounds. */
export const NoteStrip = memo(function NoteStrip(): ReactElement {
  return (
    <View style={styles.strip}>
      {useTypePitches().map((typePitch) => (
        <NoteLight key={typePitch.type} {...typePitch} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { alignItems: 'center', flexDirection: 'row', gap: space.grid, height: NOTE_STRIP_HEIGHT },
  light: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.grid,
    height: sizes.touchTarget - space.xs,
    justifyContent: 'center',
  },
  background: { ...StyleSheet.absoluteFill, backgroundColor: palette.panel },
  name: { flexShrink: 1 },
});
