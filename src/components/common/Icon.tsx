import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { iconSizes, palette } from '@/theme/tokens';

export type IconGlyph = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  glyph: IconGlyph;
  size?: keyof typeof iconSizes;
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ glyph, size = 'md', color = palette.text }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={glyph} size={iconSizes[size]} color={color} />;
}
