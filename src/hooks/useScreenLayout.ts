import { createContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computeScreenLayout, type ScreenLayout } from '@/theme/screenLayout';

import { useRequiredContext } from './useRequiredContext';

export const ScreenLayoutContext = createContext<ScreenLayout | null>(null);

/** Computes the value of `ScreenLayoutContext` from the window and its safe area. */
export function useWindowLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeWidth = width - left - right;
  const safeHeight = height - top - bottom;
  return useMemo(() => computeScreenLayout(safeWidth, safeHeight), [safeWidth, safeHeight]);
}

export function useScreenLayout(): ScreenLayout {
  return useRequiredContext(ScreenLayoutContext, 'ScreenLayoutContext');
}
