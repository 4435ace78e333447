import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { applyOpacity } from './colors';
import { fontFamilies, opacities, palette, radii } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radii.card,
  // Each weight is a font family of its own, so Paper must not ask for another weight.
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.wave,
    onPrimary: palette.text,
    background: palette.card,
    surface: palette.card,
    surfaceVariant: palette.cardRaised,
    surfaceDisabled: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.textSecondary,
    onSurfaceDisabled: applyOpacity(palette.text, opacities.disabled),
    outline: palette.track,
    error: palette.destructive,
    backdrop: applyOpacity(palette.shadow, opacities.backdrop),
  },
};
