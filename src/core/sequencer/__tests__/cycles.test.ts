import { getPitches, getTimesMs, sequenceScene } from './sequenceScene';

const SHORT_LOOP = { looping: true, reachOpts: [0.25] };

describe('a wave', () => {
  test.each([
    [120, 1, 1, 500],
    [60, 1, 1, 1000],
    [120, 4, 1, 125],
    [120, 1, 3, 1500],
    [300, 0.25, 2, 1600],
  ])('at %d BPM, rate %d and divider %d travels 0.125 in %d ms', (bpm, rate, divider, timeMs) => {
    const { notes } = sequenceScene(2000, {
      playheads: [{ dividerOpts: [divider] }],
      settings: { bpm, rate },
    });
    expect(getTimesMs(notes)).toEqual([timeMs]);
  });

  test('hits a trigger on its origin at the start of the cycle', () => {
    const { notes } = sequenceScene(1000, { triggers: [{ x: 0.5 }] });
    expect(notes).toMatchObject([{ timeMs: 0, velocity: 127 }]);
  });

  test('hits a trigger at its reach, which is a fraction of the diagonal', () => {
    const { notes } = sequenceScene(4000, { triggers: [{ x: 1, y: 1 }] });
    expect(notes).toMatchObject([{ timeMs: expect.closeTo(2828.427), velocity: 27 }]);
  });

  test('misses a trigger just beyond its reach', () => {
    expect(sequenceScene(4000, { triggers: [{ x: 1.0001, y: 1 }] }).notes).toEqual([]);
  });

  test('of a one-shot stops at its reach', () => {
    const { notes, sequencer } = sequenceScene(6000, { playheads: [{ id: 'one-shot' }] });
    expect(getTimesMs(notes)).toEqual([500]);
    expect(sequencer.getFinishedPlayheadIds()).toEqual(['one-shot']);
  });

  test('of a looping playhead restarts at its reach', () => {
    const { notes } = sequenceScene(4000, { playheads: [SHORT_LOOP] });
    expect(getTimesMs(notes)).toEqual([500, 1914.214, 3328.427]);
  });
});

describe('a T trigger', () => {
  const triggers = [{ x: 0.5625, type: 'II' }, { type: 'T' }, { x: 0.75 }];

  test('restarts the wave, so a trigger beyond it never fires', () => {
    const { notes } = sequenceScene(1400, { triggers, playheads: [{ looping: true }] });
    expect(getTimesMs(notes)).toEqual([250, 750, 1250]);
    expect(getPitches(notes)).toEqual([62, 62, 62]);
  });

  test('lets the wave pass, and sends no note, while Ignore T is on', () => {
    const { notes } = sequenceScene(1400, { triggers, settings: { ignoreT: true } });
    expect(getPitches(notes)).toEqual([62, 60]);
  });

  test.each([1, 'mute', 'flip'])('restarts a one-shot with channel option %s', (option) => {
    const { controlHits } = sequenceScene(1600, {
      triggers: [{ type: 'T' }],
      playheads: [{ channelOpts: [option] }],
    });
    expect(getTimesMs(controlHits)).toEqual([500, 1000, 1500]);
  });

  test.each([
    ['muted', { muted: true }],
    ['on the origin', { x: 0.5 }],
    ['0.029 from the origin', { x: 0.529 }],
  ])('is ignored when %s', (_, fields) => {
    const { notes } = sequenceScene(2000, { triggers: [{ type: 'T', ...fields }, { x: 0.75 }] });
    expect(getTimesMs(notes)).toEqual([1000]);
  });

  test('restarts the wave from exactly 0.03 away', () => {
    const { controlHits } = sequenceScene(300, {
      triggers: [{ type: 'T', x: 0.43 }],
      playheads: [{ x: 0.4 }],
    });
    expect(getTimesMs(controlHits)).toEqual([120, 240]);
  });

  test('restarts only the wave that hits it', () => {
    const { notes } = sequenceScene(1100, {
      triggers: [{ type: 'T' }, { x: 0.25 }],
      playheads: [{}, { id: 'other', x: 0 }],
    });
    expect(notes).toMatchObject([{ playheadId: 'other', timeMs: expect.closeTo(1000) }]);
  });
});

test('a window with too many hits ends at a restart, and no hit is lost', () => {
  const { notes, windowEndTimesMs } = sequenceScene(30, {
    triggers: [...Array(255).fill({ x: 0.5 }), { type: 'T', x: 0.53 }],
    playheads: Array(16).fill({}),
    settings: { bpm: 300, rate: 4 },
  });
  expect(windowEndTimesMs).toEqual([expect.closeTo(12), expect.closeTo(24), 30]);
  expect(notes).toHaveLength(12_240);
});

describe('at one instant', () => {
  test.each([20, 7])('a note as far away as a T sounds, with %d ms windows', (windowMs) => {
    const { notes } = sequenceScene(1100, { triggers: [{ type: 'T' }, { x: 0.375 }], windowMs });
    expect(getTimesMs(notes)).toEqual([500, 1000]);
  });

  test('a T restarts the wave when a window ends between it and a note', () => {
    const { notes } = sequenceScene(1100, {
      triggers: [{ x: 0.6249999 }, { x: 0.6250001, type: 'T' }],
    });
    expect(getTimesMs(notes)).toEqual([500, 1000]);
  });

  test('hits fire in playhead order and then in trigger order', () => {
    const { notes } = sequenceScene(600, {
      triggers: [{ layer: 'B' }, { type: 'II' }, { x: 0.375, type: 'III' }],
      playheads: [{}, { octaveOpts: [1] }],
    });
    expect(getPitches(notes)).toEqual([60, 62, 64, 72, 74, 76]);
  });

  test('hits less than 0.001 ms apart fire together, also across the end of a window', () => {
    const { notes } = sequenceScene(600, {
      triggers: [{ x: 0.6250001 }, { x: 0.6249999, type: 'II' }],
    });
    expect(getPitches(notes)).toEqual([60, 62]);
    expect(notes[0].timeMs).toBe(notes[1].timeMs);
  });
});

describe('with waves starting on the beat or bar', () => {
  test.each([
    [1, [500, 2000, 3500]],
    [4, [500, 2500, 4500]],
  ])('a loop waits at its reach for a multiple of %d beats', (cycleSyncBeats, expectedMs) => {
    const { notes } = sequenceScene(4600, {
      playheads: [SHORT_LOOP],
      settings: { cycleSyncBeats },
    });
    expect(getTimesMs(notes)).toEqual(expectedMs);
  });

  test('a loop step-rotates when it starts, not when it arrives at its reach', () => {
    const scene = {
      playheads: [{ ...SHORT_LOOP, rotateAngle: 90 }],
      settings: { cycleSyncBeats: 4 },
    };
    expect(sequenceScene(1999, scene).sequencer.getAnglesDeg().A).toBe(0);
    expect(sequenceScene(2001, scene).sequencer.getAnglesDeg().A).toBe(90);
  });

  test('a T still restarts at once', () => {
    const { notes } = sequenceScene(1100, {
      triggers: [{ x: 0.5 }, { type: 'T' }],
      settings: { cycleSyncBeats: 4 },
    });
    expect(getTimesMs(notes)).toEqual([0, 500, 1000]);
  });
});
