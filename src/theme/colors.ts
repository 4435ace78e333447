import type { ViewStyle } from 'react-native';

import type { Trigger } from '@/core/geometry/trigger';

import { layerColors, opacities, palette, typeColors } from './tokens';

/** `hexColor` has the form #RRGGBB; `opacity` is 0-1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

export function getTriggerColor({ layer, type }: Pick<Trigger, 'layer' | 'type'>): string {
  return layer === 'B' ? layerColors.B : typeColors[type];
}

export function createSelectedStyle(color: string = palette.accent): ViewStyle {
  return { backgroundColor: applyOpacity(color, opacities.selected), borderColor: color };
}

export function createHaloStyle(color: string, blurRadius: number): ViewStyle {
  return { boxShadow: `0 0 ${blurRadius}px ${applyOpacity(color, opacities.glow)}` };
}
