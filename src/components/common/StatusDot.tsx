import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createHaloStyle } from '@/theme/colors';
import { radii, sizes } from '@/theme/tokens';

interface StatusDotProps {
  color: string;
}

export function StatusDot({ color }: StatusDotProps): ReactElement {
  return (
    <View style={[styles.dot, { backgroundColor: color }, createHaloStyle(color, sizes.dot)]} />
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radii.round, height: sizes.dot, width: sizes.dot },
});
