import { getTimesMs, sequenceScene } from './sequenceScene';

/** Restarts every 1,414.214 ms. */
const ROTATING_LOOP = { looping: true, reachOpts: [0.25], rotateAngle: 90 };

describe('step-rotation', () => {
  test.each([
    [1400, 0],
    [1420, 90],
    [2840, 180],
    [5660, 0],
  ])('of 90° on A leaves B alone, and at %d ms has turned A to %d°', (timeMs, angleDeg) => {
    const { sequencer } = sequenceScene(timeMs, { playheads: [ROTATING_LOOP] });
    expect(sequencer.getAnglesDeg()).toEqual({ A: angleDeg, B: 0 });
  });

  test('with target A+B turns both layers', () => {
    const { sequencer } = sequenceScene(1500, {
      playheads: [{ ...ROTATING_LOOP, rotateAngle: 120, rotateTarget: 'AB' }],
    });
    expect(sequencer.getAnglesDeg()).toEqual({ A: 120, B: 120 });
  });

  test('follows a restart by T', () => {
    const { sequencer } = sequenceScene(600, {
      triggers: [{ type: 'T' }],
      playheads: [ROTATING_LOOP],
    });
    expect(sequencer.getAnglesDeg().A).toBe(90);
  });

  test('happens once when a T lies at the reach', () => {
    const { sequencer } = sequenceScene(1500, {
      triggers: [{ type: 'T', x: 0.75, y: 0.75 }],
      playheads: [ROTATING_LOOP],
    });
    expect(sequencer.getAnglesDeg().A).toBe(90);
  });

  test('never comes from a one-shot', () => {
    const { sequencer } = sequenceScene(600, {
      triggers: [{ type: 'T' }],
      playheads: [{ rotateAngle: 90 }],
    });
    expect(sequencer.getAnglesDeg().A).toBe(0);
  });

  // The rotation moves the trigger to (0.5, 1), while the second wave's radius is 0.354.
  test.each([
    ['sounds a trigger that it puts in a wavefront', 0.66, [1414.214]],
    ['leaves silent a trigger that it puts deeper inside a wave', 0.7, []],
  ])('%s', (_, originY, expectedMs) => {
    const { notes } = sequenceScene(2800, {
      triggers: [{ x: 1 }],
      playheads: [{ ...ROTATING_LOOP, channelOpts: ['mute'] }, { y: originY }],
    });
    expect(getTimesMs(notes)).toEqual(expectedMs);
  });
});

describe('spin', () => {
  const layers = { A: { speedDegPerSec: 60 } };

  test('advances each angle by its speed, modulo 360', () => {
    const { sequencer } = sequenceScene(1000, {
      layers: { A: { angleDeg: 330, speedDegPerSec: 60 }, B: { speedDegPerSec: -45 } },
    });
    expect(sequencer.getAnglesDeg()).toEqual({ A: 30, B: 315 });
  });

  test('moves the triggers and not the origins', () => {
    // After 1,500 ms the trigger is at (0.5, 0.625).
    const { notes } = sequenceScene(2000, { playheads: [{ y: 1 }], layers });
    expect(notes).toMatchObject([{ timeMs: expect.closeTo(1500, 5), velocity: 74 }]);
  });

  test('of one layer leaves the triggers of the other still', () => {
    const { notes } = sequenceScene(2000, {
      triggers: [{ layer: 'B' }],
      playheads: [{ x: 0.875 }],
      layers,
    });
    expect(getTimesMs(notes)).toEqual([1000]);
  });

  test('does not silence a trigger that it turns out of the square', () => {
    const { notes } = sequenceScene(3000, {
      triggers: [{ x: 1, y: 0.875 }],
      layers: { A: { speedDegPerSec: 20 } },
    });
    expect(getTimesMs(notes)).toEqual([2500]);
  });

  test('that carries a trigger through a slow wave repeatedly sounds it once per cycle', () => {
    const { notes } = sequenceScene(20_000, {
      triggers: [{ x: 0.125 }],
      playheads: [{ x: 0.875, dividerOpts: [2] }],
      settings: { rate: 0.25 },
      layers,
    });
    expect(notes).toHaveLength(1);
  });

  test('sounds a trigger that overtakes the wavefront from inside', () => {
    // The step-rotation puts the trigger 0.045 from the second origin, at a radius of 0.088.
    const { notes } = sequenceScene(1800, {
      triggers: [{ x: 0.5, y: 0 }],
      playheads: [
        { ...ROTATING_LOOP, channelOpts: ['mute'] },
        { y: 1, dividerOpts: [4] },
      ],
      layers,
    });
    expect(getTimesMs(notes)).toEqual([1638.394]);
  });

  test.each([20, 7, 1])('finds a contact shorter than 1 ms, with %d ms windows', (windowMs) => {
    // The trigger passes through the origin at 50 ms, when the radius is 0.00013.
    const { notes } = sequenceScene(100, {
      triggers: [{ x: 1, y: 1 }],
      playheads: [{ x: 1, y: 1, dividerOpts: [4] }],
      layers: { A: { angleDeg: 357, speedDegPerSec: 60 } },
      settings: { bpm: 20, rate: 0.25 },
      windowMs,
    });
    expect(getTimesMs(notes)).toEqual([49.825]);
  });
});
