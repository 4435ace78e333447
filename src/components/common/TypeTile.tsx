import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TriggerType } from '@/core/geometry/trigger';
import { createSelectedStyle } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';
import { opacities, palette, radii, space, typeColors } from '@/theme/tokens';

import { AppText } from './AppText';
import { SpringButton, type SpringButtonProps } from './SpringButton';
import { TypeBadge } from './TypeBadge';

interface TypeTileProps extends Omit<SpringButtonProps, 'children' | 'style'> {
  type: TriggerType;
  caption: string;
  captionVariant?: 'value' | 'option';
  isSelected?: boolean;
  isHollow?: boolean;
}

export function TypeTile({
  type,
  caption,
  captionVariant = 'value',
  isSelected = false,
  isHollow,
  ...buttonProps
}: TypeTileProps): ReactElement {
  return (
    <SpringButton
      style={[surfaces.card, styles.tile, isSelected && createSelectedStyle(typeColors[type])]}
      {...buttonProps}
    >
      <View style={[styles.content, buttonProps.disabled && styles.disabled]}>
        <TypeBadge type={type} size="lg" isHollow={isHollow} />
        <AppText
          variant={captionVariant}
          color={isSelected ? palette.text : palette.textSecondary}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {caption}
        </AppText>
      </View>
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.chip, flex: 1 },
  content: { alignItems: 'center', gap: space.sm, paddingVertical: space.ms },
  disabled: { opacity: opacities.disabled },
});
