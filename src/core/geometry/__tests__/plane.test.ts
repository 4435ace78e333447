import {
  clampToPlane,
  computeBearingDeg,
  getPointAtBearing,
  rotatePoint,
  snapToGrid,
} from '../plane';

test('a positive angle rotates clockwise about the center', () => {
  expect(rotatePoint({ x: 0.75, y: 0.5 }, 90)).toEqual({ x: 0.5, y: 0.75 });
});

test.each([
  [8, { x: 0.375, y: 0.625 }],
  [16, { x: 0.3125, y: 0.625 }],
])('grid %d snaps (0.33, 0.61) to %j', (gridSize, expected) => {
  expect(snapToGrid({ x: 0.33, y: 0.61 }, gridSize)).toEqual(expected);
});

test('a point outside the square is pinned to the nearest edge', () => {
  expect(clampToPlane({ x: 1.2, y: 0.4 })).toEqual({ x: 1, y: 0.4 });
  expect(clampToPlane({ x: 0.3, y: -0.1 })).toEqual({ x: 0.3, y: 0 });
});

test.each([
  [0, 0.5, 0.25],
  [90, 0.75, 0.5],
  [270, 0.25, 0.5],
])('bearing %d, clockwise from the top, points at (%d, %d)', (bearingDeg, x, y) => {
  expect(computeBearingDeg({ x, y })).toBe(bearingDeg);
  expect(getPointAtBearing(bearingDeg, 0.25)).toEqual({
    x: expect.closeTo(x, 9),
    y: expect.closeTo(y, 9),
  });
});
