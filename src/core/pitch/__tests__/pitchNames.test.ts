import { formatPitch, isSharpPitch } from '../pitchNames';

test.each([
  [0, 'C-2'],
  [60, 'C3'],
  [61, 'C♯3'],
  [127, 'G8'],
])('pitch %d is named %s', (pitch, expected) => {
  expect(formatPitch(pitch)).toBe(expected);
});

test('a pitch that is out of range still has a name', () => {
  expect([-1, 128].map(formatPitch)).toEqual(['B-3', 'G♯8']);
});

test('the sharps of an octave are its five black keys', () => {
  const octave = [60, 61, 62, 63, 64, 65, 66, 67, 68, 69, 70, 71];
  expect(octave.filter(isSharpPitch)).toEqual([61, 63, 66, 68, 70]);
});
