import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TriggerType } from '@/core/geometry/trigger';
import { badgeSizes, palette, radii, space, typeColors } from '@/theme/tokens';

import { AppText } from './AppText';

const FONT_SIZE_PER_DIAMETER = 0.4;

interface TypeBadgeProps {
  type: TriggerType;
  size: keyof typeof badgeSizes;
  isHollow?: boolean;
}

/** A trigger as the timeplane draws it: a disc, or a diamond for T. */
export function TypeBadge({ type, size, isHollow = false }: TypeBadgeProps): ReactElement {
  const color = typeColors[type];
  const diameter = badgeSizes[size];
  return (
    <View aria-hidden style={[styles.badge, { height: diameter, width: diameter }]}>
      <View
        style={[
          styles.shape,
          type === 'T' && styles.diamond,
          { backgroundColor: isHollow ? palette.transparent : color, borderColor: color },
        ]}
      />
      <AppText
        variant="subtitle"
        color={isHollow ? color : palette.textOnColor}
        allowFontScaling={false}
        style={{ fontSize: Math.round(diameter * FONT_SIZE_PER_DIAMETER), lineHeight: diameter }}
      >
        {type}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  shape: { ...StyleSheet.absoluteFill, borderRadius: radii.round, borderWidth: space.xxs },
  diamond: { borderRadius: space.grid, transform: [{ rotate: '45deg' }, { scale: 0.84 }] },
});
