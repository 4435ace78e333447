import { computeScreenLayout, NOTE_STRIP_HEIGHT, TOP_BAR_HEIGHT } from '../screenLayout';

const LANDSCAPE_TABLETS = [
  { width: 1366, height: 1024, planeSize: 902, panelWidth: 356 },
  { width: 1180, height: 820, planeSize: 698, panelWidth: 374 },
  { width: 1280, height: 800, planeSize: 678, panelWidth: 420 },
  { width: 1024, height: 768, planeSize: 560, panelWidth: 356 },
];

const LANDSCAPE_PHONES = [
  { width: 844, height: 390, planeSize: 374, panelWidth: 342 },
  // 844 x 390 inside safe-area insets of 47 left, 47 right and 21 bottom.
  { width: 750, height: 369, planeSize: 353, panelWidth: 269 },
  { width: 667, height: 375, planeSize: 291, panelWidth: 260 },
];

const PORTRAIT_WINDOWS = [
  { width: 820, height: 1180, planeSize: 609, panelWidth: 744, panelColumnCount: 2 },
  // 390 x 844 inside safe-area insets of 47 top and 34 bottom.
  { width: 390, height: 763, planeSize: 314, panelWidth: 330, panelColumnCount: 1 },
];

test.each(LANDSCAPE_TABLETS)(
  '$width x $height has bars, a one-column rail and a side panel',
  ({ width, height, ...expectedSizes }) => {
    expect(computeScreenLayout(width, height)).toMatchObject({
      ...expectedSizes,
      railWidth: 76,
      isShort: false,
      isStacked: false,
      hasBars: true,
      isPlaneCompact: false,
    });
  }
);

test.each(LANDSCAPE_PHONES)(
  '$width x $height has no bars, a two-column rail and a compact plane',
  ({ width, height, ...expectedSizes }) => {
    expect(computeScreenLayout(width, height)).toMatchObject({
      ...expectedSizes,
      isShort: true,
      isStacked: false,
      hasBars: false,
      isPlaneCompact: true,
    });
  }
);

test.each(PORTRAIT_WINDOWS)(
  '$width x $height has the panel under the center',
  ({ width, height, ...expectedSizes }) => {
    expect(computeScreenLayout(width, height)).toMatchObject({ ...expectedSizes, isStacked: true });
  }
);

test.each([...LANDSCAPE_TABLETS, ...LANDSCAPE_PHONES, ...PORTRAIT_WINDOWS])(
  'nothing overflows $width x $height',
  ({ width, height }) => {
    const layout = computeScreenLayout(width, height);
    const { railWidth, planeSize, planeMargin, panelWidth, panelColumnCount, sectionWidth } =
      layout;
    const sidePanelWidth = layout.isStacked ? 0 : panelWidth;
    const verticalMargin = layout.hasBars ? TOP_BAR_HEIGHT + NOTE_STRIP_HEIGHT : 2 * planeMargin;
    const paddingWidth = (panelColumnCount + 1) * layout.panelPadding;

    expect(railWidth + planeSize + 2 * planeMargin + sidePanelWidth).toBeLessThanOrEqual(width);
    expect(planeSize + verticalMargin).toBeLessThanOrEqual(height);
    expect(panelColumnCount * sectionWidth + paddingWidth).toBeLessThanOrEqual(panelWidth);
    expect(layout.miniatureSize).toBeLessThanOrEqual(sectionWidth);
  }
);
