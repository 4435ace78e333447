import { alea } from 'seedrandom';

import { getPitches, getTimesMs, sequenceScene } from './sequenceScene';

describe('a note', () => {
  test('at distance 0.3 with reach 100% is pitch 60 on channel 1, velocity 106, at 1,200 ms', () => {
    const { notes } = sequenceScene(6000, {
      triggers: [{ x: 0.8 }],
      playheads: [{ reachOpts: [1] }],
    });
    expect(notes).toMatchObject([
      { timeMs: expect.closeTo(1200, 5), channel: 1, pitch: 60, velocity: 106 },
    ]);
  });

  test('rounds a velocity that ends in .5 up, despite floating-point error', () => {
    const triggers = [0.125, 0.375, 0.625, 0.875].map((x) => ({ x, y: x }));
    const playheads = [{ x: 0, y: 0, reachOpts: [1] }];
    const { notes } = sequenceScene(6000, {
      triggers,
      playheads,
      layers: { A: { angleDeg: 180 } },
    });
    expect(notes.map(({ velocity }) => velocity)).toEqual([115, 90, 65, 40]);
  });

  test('has the pitch of its type, transposed by the octave of the playhead', () => {
    const { notes } = sequenceScene(600, {
      triggers: [{ type: 'V' }],
      playheads: [{ octaveOpts: [-2] }],
    });
    expect(getPitches(notes)).toEqual([43]);
  });

  test('has the length of its trigger times the multiplier of the playhead', () => {
    const { notes } = sequenceScene(600, {
      triggers: [{ lengthBeats: 2 }],
      playheads: [{ lengthOpts: [4] }],
    });
    expect(notes).toMatchObject([{ lengthBeats: 8 }]);
  });

  test.each([
    [16, 1, 1],
    [1, 15, 16],
    [10, 9, 3],
  ])('of channel %d with offset %d goes out on channel %d', (option, channelOffset, channel) => {
    const { notes } = sequenceScene(600, {
      playheads: [{ channelOpts: [option] }],
      settings: { channelOffset },
    });
    expect(notes).toMatchObject([{ channel }]);
  });

  test.each([
    [116, 1, 128],
    [11, -1, -1],
  ])('from root %d and octave %d is dropped as pitch %d', (root, octave, pitch) => {
    const events = sequenceScene(600, { pitch: { root }, playheads: [{ octaveOpts: [octave] }] });
    expect(events).toMatchObject({ notes: [], outOfRangeNotes: [{ pitch }] });
  });

  test('sounds when the octave of the playhead brings its type back into range', () => {
    const { notes } = sequenceScene(600, {
      pitch: { root: 127 },
      triggers: [{ type: 'II' }],
      playheads: [{ octaveOpts: [-1] }],
    });
    expect(getPitches(notes)).toEqual([117]);
  });
});

describe('muting', () => {
  const FLIP = { channelOpts: ['flip'] };

  test('a muted trigger is silent', () => {
    expect(sequenceScene(600, { triggers: [{ muted: true }] }).notes).toEqual([]);
  });

  test('the Mute channel option is a rest', () => {
    expect(sequenceScene(600, { playheads: [{ channelOpts: ['mute'] }] }).notes).toEqual([]);
  });

  test('Flip sends nothing and toggles the trigger', () => {
    const { notes, sequencer } = sequenceScene(600, {
      triggers: [{ id: 'target' }],
      playheads: [FLIP],
    });
    expect(notes).toEqual([]);
    expect([...sequencer.getFlippedTriggerIds()]).toEqual(['target']);
  });

  test('Flip unmutes a muted trigger in time for a later playhead of the same instant', () => {
    const { notes } = sequenceScene(600, {
      triggers: [{ muted: true }],
      playheads: [{ id: 'earlier' }, FLIP, { id: 'later' }],
    });
    expect(notes).toMatchObject([{ playheadId: 'later' }]);
  });

  test('a looping Flip silences the trigger on alternate loops', () => {
    const { notes } = sequenceScene(10_000, {
      playheads: [{ ...FLIP, looping: true }, { looping: true }],
    });
    expect(getTimesMs(notes)).toEqual([3328.427, 8985.281]);
  });

  test('Flip leaves a T as it is', () => {
    const { sequencer } = sequenceScene(600, {
      triggers: [{ type: 'T', muted: true }],
      playheads: [FLIP],
    });
    expect(sequencer.getFlippedTriggerIds().size).toBe(0);
  });
});

describe('random picks', () => {
  const triggers = Array.from({ length: 20 }, () => ({}));

  function collectValues(notes, field) {
    return new Set(notes.map((note) => note[field]));
  }

  test('length and channel are picked at each hit', () => {
    const playheads = [{ lengthOpts: [1, 4], channelOpts: [2, 9] }];
    const { notes } = sequenceScene(600, { triggers, playheads, random: alea('hit') });
    expect(collectValues(notes, 'lengthBeats')).toEqual(new Set([0.5, 2]));
    expect(collectValues(notes, 'channel')).toEqual(new Set([2, 9]));
  });

  test('reach, octave and divider are picked at the start and hold for the cycle', () => {
    const playheads = [{ reachOpts: [0.25, 1], octaveOpts: [-1, 1], dividerOpts: [1, 2] }];
    const randomValues = [0.9, 0.9, 0.9];
    const { notes } = sequenceScene(1100, { playheads, random: () => randomValues.shift() ?? 0 });
    expect(notes).toMatchObject([{ velocity: 118, pitch: 72, timeMs: expect.closeTo(1000) }]);
  });

  test.each([
    ['a loop', true, [{}]],
    ['a T', false, [{}, { type: 'T', x: 0.75 }]],
  ])('%s picks them again on each restart', (_, looping, sceneTriggers) => {
    const playheads = [
      { looping, reachOpts: [0.25, 0.5], octaveOpts: [-1, 1], dividerOpts: [1, 2] },
    ];
    const { notes, waveKeyframes } = sequenceScene(40_000, {
      triggers: sceneTriggers,
      playheads,
      random: alea('start'),
    });
    const starts = waveKeyframes.filter(({ state }) => state === 'expanding');
    expect(collectValues(notes, 'velocity')).toEqual(new Set([92, 109]));
    expect(collectValues(notes, 'pitch')).toEqual(new Set([48, 72]));
    expect(collectValues(starts, 'speedPerMs')).toEqual(new Set([0.00025, 0.000125]));
  });
});
