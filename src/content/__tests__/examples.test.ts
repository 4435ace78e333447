import { getLayer } from '@/core/geometry/layer';
import { computeDistance, rotatePoint } from '@/core/geometry/plane';
import { createIntegerSequence } from '@/core/math';
import { geometrySchema, pitchSchema } from '@/storage/rowSchemas';

import { EXAMPLES } from '../examples';
import { simulateNotes } from './simulateNotes';

const DURATION_MS = 360_000;
/** A 26 pt disc on the 370 pt plane of a phone, in plane units. */
const TRIGGER_DIAMETER = 26 / 370;
const PITCH_CLASS_NAMES = 'C C# D D# E F F# G G# A A# B'.split(' ');
const EXPECTED_PITCH_CLASSES = {
  Spiral: ['A', 'C', 'D', 'E', 'G'],
  Canon: ['G', 'A', 'B', 'D', 'E'],
  Pinwheel: ['C', 'D', 'E', 'G', 'A', 'B'],
  Orbits: ['F', 'G', 'A', 'C', 'E'],
};

/** Returns the trigger and origin positions after each second of spin and each step-rotation. */
function listLayouts({ triggers, playheads, layers }) {
  const stepAnglesDeg = { A: playheads[0].rotateAngle ?? 0, B: 0 };
  return createIntegerSequence(360).map((index) => [
    ...triggers.map((trigger) => {
      const { speedDegPerSec } = getLayer(layers, trigger.layer);
      return rotatePoint(trigger, index * (speedDegPerSec + stepAnglesDeg[trigger.layer]));
    }),
    ...playheads,
  ]);
}

test('there are four examples', () => {
  expect(EXAMPLES.map(({ name }) => name)).toEqual(['Spiral', 'Canon', 'Pinwheel', 'Orbits']);
});

describe.each(EXAMPLES)('$name', (example) => {
  let notes;

  beforeAll(async () => {
    notes = await simulateNotes(example, DURATION_MS);
  });

  test('is valid under the storage schemas', () => {
    expect(geometrySchema.parse(example.geometry)).toEqual(example.geometry);
    expect(pitchSchema.parse(example.pitch)).toEqual(example.pitch);
  });

  test('has a description of at most 60 characters', () => {
    expect(example.description).toMatch(/^.{1,60}$/);
  });

  test('plays only the notes of its key', () => {
    const pitchClasses = notes.map(({ pitch }) => PITCH_CLASS_NAMES[pitch % 12]);
    expect(new Set(pitchClasses)).toEqual(new Set(EXPECTED_PITCH_CLASSES[example.name]));
  });

  test('stays within the range of a 49-key keyboard', () => {
    expect(notes.filter(({ pitch }) => pitch < 36 || pitch > 84)).toEqual([]);
  });

  test('plays on channel 1', () => {
    expect(new Set(notes.map(({ channel }) => channel))).toEqual(new Set([1]));
  });

  test('plays its first note within 1.5 s', () => {
    expect(notes[0].timeMs).toBeLessThan(1500);
  });

  test('starts a note at least every 2.5 s for six minutes', () => {
    const timesMs = [...notes.map(({ timeMs }) => timeMs), DURATION_MS];
    const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    expect(Math.max(...gapsMs)).toBeLessThan(2500);
  });

  test('keeps every trigger wholly inside the square as the layers rotate', () => {
    const margins = listLayouts(example.geometry)
      .flat()
      .map(({ x, y }) => Math.min(x, y, 1 - x, 1 - y));
    expect(Math.min(...margins)).toBeGreaterThan(TRIGGER_DIAMETER / 2);
  });

  test('keeps every trigger clear of other triggers and of origins as the layers rotate', () => {
    const minDistances = listLayouts(example.geometry).flatMap((points) =>
      example.geometry.triggers.map((_, index) =>
        Math.min(...points.slice(index + 1).map((other) => computeDistance(points[index], other)))
      )
    );
    expect(Math.min(...minDistances)).toBeGreaterThan(TRIGGER_DIAMETER);
  });
});
