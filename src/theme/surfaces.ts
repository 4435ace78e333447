import { StyleSheet } from 'react-native';

import { applyOpacity } from './colors';
import { opacities, palette, radii, sizes } from './tokens';

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  /** Over `card`, for a row inside a dialog. */
  raised: { backgroundColor: palette.cardRaised, borderColor: palette.track, flexGrow: 1 },
  /** A placeholder, such as an empty slot or list. */
  dashed: {
    backgroundColor: palette.transparent,
    borderColor: palette.track,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: sizes.border,
  },
  /** A cell of an editor on the timeplane's gradient. */
  translucent: {
    backgroundColor: applyOpacity(palette.text, opacities.wash),
    borderColor: applyOpacity(palette.text, opacities.hairline),
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  thumb: {
    backgroundColor: palette.text,
    borderRadius: radii.round,
    height: sizes.thumb,
    width: sizes.thumb,
  },
});
