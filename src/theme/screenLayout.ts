import { clamp } from '@/core/math';

import { radii, sizes, space } from './tokens';

export const TOP_BAR_HEIGHT = 61;
export const NOTE_STRIP_HEIGHT = 61;

/** Below this height the rail's 13 buttons need two columns. */
const MIN_SINGLE_RAIL_HEIGHT = 640;
/** A window narrower than `minRegularWindowWidth` has the `narrow` rail. */
const RAIL_WIDTHS = {
  oneColumn: { narrow: 60, regular: 76, minRegularWindowWidth: 500 },
  twoColumns: { narrow: 100, regular: 112, minRegularWindowWidth: 720 },
} as const;
/** The top bar and the note strip are as wide as the plane, and their content needs this width. */
const MIN_PLANE_SIZE_WITH_BARS = 500;
/** Twelve touch targets fit across a plane of this size. */
const MIN_REGULAR_PLANE_SIZE = 12 * sizes.touchTarget + 2 * space.md;
const MIN_TWO_COLUMN_PANEL_WIDTH = 640;
const MIN_REGULAR_PANEL_WIDTH = 320;
const MIN_SIDE_PANEL_WIDTH = 260;
const MIN_SIDE_PANEL_WIDTH_WITH_BARS = 356;
const MAX_SIDE_PANEL_WIDTH = 420;
const STACKED_PANEL_HEIGHT_FRACTION = 0.38;
/** The height of the sections of PITCH, the tallest panel that has a miniature. */
const HEIGHT_ABOVE_MINIATURE = 440;
const MIN_MINIATURE_SIZE = 200;

/** Sizes in points, inside the safe area. */
export interface ScreenLayout {
  /** Whether the window has the height of a phone in landscape. The rail then has two columns. */
  readonly isShort: boolean;
  readonly railWidth: number;
  /** Whether the panel is under the center rather than beside it. */
  readonly isStacked: boolean;
  readonly hasBars: boolean;
  readonly planeSize: number;
  readonly planeMargin: number;
  readonly planeRadius: number;
  readonly isPlaneCompact: boolean;
  readonly panelWidth: number;
  readonly panelPadding: number;
  readonly isPanelNarrow: boolean;
  readonly panelColumnCount: 1 | 2;
  readonly sectionWidth: number;
  readonly miniatureSize: number;
}

type Arrangement = Pick<ScreenLayout, 'isStacked' | 'hasBars' | 'planeSize' | 'planeMargin'>;

function computeRailWidth(width: number, isShort: boolean): number {
  const widths = isShort ? RAIL_WIDTHS.twoColumns : RAIL_WIDTHS.oneColumn;
  return width < widths.minRegularWindowWidth ? widths.narrow : widths.regular;
}

/** Puts the panel beside or under the center, whichever leaves the larger plane. */
function arrangeCenter(contentWidth: number, height: number, hasBars: boolean): Arrangement {
  const planeMargin = hasBars ? space.md : space.sm;
  const minPanelWidth = hasBars ? MIN_SIDE_PANEL_WIDTH_WITH_BARS : MIN_SIDE_PANEL_WIDTH;
  const freeWidth = contentWidth - 2 * planeMargin;
  const freeHeight = height - (hasBars ? TOP_BAR_HEIGHT + NOTE_STRIP_HEIGHT : 2 * planeMargin);

  const besideSize = Math.min(freeWidth - minPanelWidth, freeHeight);
  const stackedSize = Math.min(freeWidth, freeHeight - height * STACKED_PANEL_HEIGHT_FRACTION);
  const planeSize = Math.floor(Math.max(besideSize, stackedSize));
  return { isStacked: stackedSize > besideSize, hasBars, planeSize, planeMargin };
}

export function computeScreenLayout(width: number, height: number): ScreenLayout {
  const isShort = height < MIN_SINGLE_RAIL_HEIGHT;
  const railWidth = computeRailWidth(width, isShort);
  const contentWidth = width - railWidth;

  const hasBars = arrangeCenter(contentWidth, height, true).planeSize >= MIN_PLANE_SIZE_WITH_BARS;
  const arrangement = arrangeCenter(contentWidth, height, hasBars);
  const { isStacked, planeSize, planeMargin } = arrangement;
  const isPlaneCompact = planeSize < MIN_REGULAR_PLANE_SIZE;

  const panelWidth = isStacked
    ? contentWidth
    : Math.min(contentWidth - planeSize - 2 * planeMargin, MAX_SIDE_PANEL_WIDTH);
  const panelPadding = hasBars ? space.md + space.xxs : space.ms;
  const panelColumnCount = panelWidth < MIN_TWO_COLUMN_PANEL_WIDTH ? 1 : 2;
  const sectionsWidth = panelWidth - sizes.border - (panelColumnCount + 1) * panelPadding;
  const sectionWidth = Math.floor(sectionsWidth / panelColumnCount);

  return {
    ...arrangement,
    isShort,
    railWidth,
    planeRadius: isPlaneCompact ? radii.miniature : radii.surface,
    isPlaneCompact,
    panelWidth,
    panelPadding,
    isPanelNarrow: panelWidth < MIN_REGULAR_PANEL_WIDTH,
    panelColumnCount,
    sectionWidth,
    miniatureSize: clamp(height - HEIGHT_ABOVE_MINIATURE, MIN_MINIATURE_SIZE, sectionWidth),
  };
}
