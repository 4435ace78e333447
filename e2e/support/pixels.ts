import { PNG } from 'pngjs';

/** Returns the color on screen at page position `point`, as #RRGGBB. */
export async function readPixelColor(page, point) {
  const clip = { x: Math.round(point.x), y: Math.round(point.y), width: 1, height: 1 };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  return `#${data.subarray(0, 3).toString('hex').toUpperCase()}`;
}

/** Returns the color of a trigger's disc, between its label and its edge. */
export function readDiscColor(page, center) {
  return readPixelColor(page, { x: center.x, y: center.y + 8 });
}

export function getRedLevel(color) {
  return parseInt(color.slice(1, 3), 16);
}
