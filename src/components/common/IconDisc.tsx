import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { opacities, radii, sizes } from '@/theme/tokens';

import { Icon, type IconGlyph } from './Icon';

interface IconDiscProps {
  glyph: IconGlyph;
  color: string;
  size: number;
}

export function IconDisc({ glyph, color, size }: IconDiscProps): ReactElement {
  const backgroundColor = applyOpacity(color, opacities.tint);
  return (
    <View style={[styles.disc, { backgroundColor, height: size, width: size }]}>
      <Icon glyph={glyph} size={size > sizes.button ? 'xl' : 'md'} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radii.round, justifyContent: 'center' },
});
