import { DEFAULT_PITCH_TABLE, findOutOfRangeOctave, resolvePitches } from '../pitchTable';

function createIntervals(semis, octs = []) {
  return semis.map((semi, index) => ({ semi, oct: octs[index] ?? 0 }));
}

const SCALE_TABLE = {
  ...DEFAULT_PITCH_TABLE,
  scaleMode: true,
  intervals: createIntervals([1, 1, 1, 1, 1, 1, 1]),
};

test('the default table is the major scale from pitch 60', () => {
  expect(resolvePitches(DEFAULT_PITCH_TABLE)).toEqual([60, 62, 64, 65, 67, 69, 71]);
});

test('type I counts from the root, and each later type from the one before', () => {
  const intervals = createIntervals([3, 0, 7, 0, 1, 0, 0], [1, 0, 0, 2]);
  expect(resolvePitches({ ...DEFAULT_PITCH_TABLE, intervals })).toEqual([
    75, 75, 82, 106, 107, 107, 107,
  ]);
});

test('raising the root from 60 to 62 raises every type by 2', () => {
  expect(resolvePitches({ ...DEFAULT_PITCH_TABLE, root: 62 })).toEqual([
    62, 64, 66, 67, 69, 71, 73,
  ]);
});

test('the pattern and degree have no effect while scale mode is off', () => {
  const table = { ...SCALE_TABLE, scaleMode: false, scalePattern: 'melodic', scaleDegree: 3 };
  expect(resolvePitches(table)).toEqual([61, 62, 63, 64, 65, 66, 67]);
});

describe('in scale mode', () => {
  test.each([
    ['diatonic', [62, 64, 65, 67, 69, 71, 72]],
    ['melodic', [62, 63, 65, 67, 69, 71, 72]],
    ['harmonicMajor', [62, 64, 65, 67, 68, 71, 72]],
    ['harmonicMinor', [62, 63, 65, 67, 68, 71, 72]],
    ['heptoniaTertia', [61, 63, 65, 67, 69, 71, 72]],
  ])('one %s step per type gives %j', (scalePattern, expected) => {
    expect(resolvePitches({ ...SCALE_TABLE, scalePattern })).toEqual(expected);
  });

  test.each([
    [1, [62, 63, 65, 67, 69, 70, 72]],
    [2, [61, 63, 65, 67, 68, 70, 72]],
    [3, [62, 64, 66, 67, 69, 71, 72]],
    [4, [62, 64, 65, 67, 69, 70, 72]],
    [5, [62, 63, 65, 67, 68, 70, 72]],
    [6, [61, 63, 65, 66, 68, 70, 72]],
  ])('degree %d starts at that index of the pattern', (scaleDegree, expected) => {
    expect(resolvePitches({ ...SCALE_TABLE, scaleDegree })).toEqual(expected);
  });

  test('steps accumulate through the types and continue past the octave', () => {
    const intervals = createIntervals([0, 2, 2, 2, 2, 0, 7]);
    expect(resolvePitches({ ...SCALE_TABLE, intervals })).toEqual([60, 64, 67, 71, 74, 74, 86]);
  });

  test('an octave column still adds 12 semitones', () => {
    const intervals = createIntervals([1, 1, 1, 1, 1, 1, 1], [0, 1]);
    expect(resolvePitches({ ...SCALE_TABLE, intervals })).toEqual([62, 76, 77, 79, 81, 83, 84]);
  });
});

describe('the range warning', () => {
  test('is absent for pitches 0 and 127', () => {
    expect(findOutOfRangeOctave(12, [-1])).toBeNull();
    expect(findOutOfRangeOctave(115, [1])).toBeNull();
  });

  test('names octave 0 when the type itself is out of range', () => {
    expect(findOutOfRangeOctave(128, [-1])).toBe(0);
  });

  test('names the octave option that leaves the range', () => {
    expect(findOutOfRangeOctave(110, [1, 2])).toBe(2);
    expect(findOutOfRangeOctave(11, [-1, 1])).toBe(-1);
  });
});
