import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { gradientStops, opacities, palette, sizes } from '@/theme/tokens';

interface PlaneSurfaceProps {
  size: number;
  borderRadius: number;
  children: ReactNode;
}

/** The square gradient behind the timeplane, the center editors and the thumbnails. */
export function PlaneSurface({ size, borderRadius, children }: PlaneSurfaceProps): ReactElement {
  return (
    <View style={{ height: size, width: size }}>
      <LinearGradient
        colors={gradientStops.timeplane}
        start={[0, 0]}
        end={[1, 1]}
        style={[StyleSheet.absoluteFill, { borderRadius }]}
      />
      <View style={[styles.outline, { borderRadius }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderColor: applyOpacity(palette.text, opacities.hairline),
    borderWidth: sizes.border,
  },
});
