import { clampToRange, modulo } from '../math';

test.each([
  [370, 10],
  [-90, 270],
  [360, 0],
  [-360, 0],
  [-1e-20, 0],
])('%d modulo 360 is %d', (value, expected) => {
  expect(modulo(value, 360)).toBe(expected);
});

test('a clamped value stays within the inclusive bounds', () => {
  const range = { min: 20, max: 300 };
  expect([19, 20, 120, 301].map((value) => clampToRange(value, range))).toEqual([20, 20, 120, 300]);
});
