import { Picture } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { getScene } from '@/stores/sceneStore';

import { getAdjustable, getLabel } from './controls';
import { advanceClock } from './fakeTime';
import { getPlaneSize } from './gestures';
import { rasterizeDrawing } from './rasterizeDrawing';

const FRAME_MS = 17;
/** On a tablet, the canvas extends this many points beyond the plane. */
const CANVAS_MARGIN = 26;

/** Returns, for example, "1 trigger, 0 playheads". */
export function getPlaneContents() {
  return getLabel(screen.getByRole('img', { name: /^Timeplane/ })).replace('Timeplane, ', '');
}

/** Returns the color that the next frame draws at a point in plane units. */
export async function readPlaneColor(x, y) {
  await advanceClock(FRAME_MS);
  const [{ props }] = screen.UNSAFE_getAllByType(Picture);
  const size = getPlaneSize();
  const getColor = rasterizeDrawing(size, (canvas) => {
    canvas.translate(-CANVAS_MARGIN, -CANVAS_MARGIN);
    canvas.drawPicture(props.picture.get());
  });
  return getColor(x * size, y * size);
}

/** Returns the angle in the middle of a dial in SPIN, which the UI thread sets. */
export function getDialAngleDeg(layer) {
  const readout = getAdjustable(`Layer ${layer} angle`).findByType('TextInput');
  return parseInt(readout.props.jestAnimatedProps.value.text, 10);
}

export function getTriggers() {
  return getScene().geometry.triggers;
}

export function getPlayheads() {
  return getScene().geometry.playheads;
}

export function matchPoint(x, y) {
  return { x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) };
}
