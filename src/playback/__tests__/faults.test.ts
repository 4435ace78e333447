import { DEFAULT_PITCH_TABLE } from '@/core/pitch/pitchTable';
import { STATUS_BYTES } from '@/midi/messages';

import {
  listMessages,
  loadStoppedScene,
  LONG_NOTE_SCENE,
  playSceneUntil,
  runNextTickAt,
} from './engineHarness';
import { takePendingNotices } from '../../../dev/pendingNotices';
import {
  getClockMessageTimesMs,
  getHeldNotes,
  getNoteOffTimesMs,
  getNoteOnTimesMs,
} from '../../../dev/recordedNotes';

describe('after a late tick', () => {
  test('no note is late if the stall lasted 50 ms', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(0);
    clock.advanceTo(455);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500]);
    runNextTickAt({ clock, scheduler }, 505);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500]);
  });

  test.each([
    ['30 ms overdue is sent', 530, [500]],
    ['31 ms overdue is dropped with its note-off', 531, []],
  ])('a note-on that is %s', async (_, tickMs, expectedMs) => {
    const engine = await playSceneUntil(400);
    runNextTickAt(engine, tickMs);
    engine.clock.advanceTo(1000);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual(expectedMs);
    expect(getNoteOffTimesMs(engine.midiOutput)).toHaveLength(expectedMs.length);
  });

  test('an overdue note-off is sent', async () => {
    const engine = await playSceneUntil(600);
    runNextTickAt(engine, 1500);
    expect(getNoteOffTimesMs(engine.midiOutput)).toEqual([750]);
  });

  test('every overdue clock pulse is sent', async () => {
    const engine = await playSceneUntil(0, { settings: { sendClock: true } });
    runNextTickAt(engine, 910);
    expect(getClockMessageTimesMs(engine.midiOutput, STATUS_BYTES.clockPulse)).toHaveLength(48);
  });

  test('the pattern keeps its phase, with no notice, if playback is 1 s behind', async () => {
    const engine = await playSceneUntil(0, { playheads: [{ looping: true }] });
    runNextTickAt(engine, 1080);
    engine.clock.advanceTo(4000);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([3328.427]);
    expect(takePendingNotices()).toEqual([]);
  });
});

describe('when playback is more than 1 s behind', () => {
  test('a stall of 10 s plays no backlog and resumes from where it was', async () => {
    const engine = await playSceneUntil(120, { playheads: [{ looping: true }] });
    runNextTickAt(engine, 10_120);
    expect(engine.midiOutput.messages).toEqual([]);
    engine.clock.advanceTo(11_000);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([10_420]);
  });

  test('held notes are released', async () => {
    const engine = await playSceneUntil(600, LONG_NOTE_SCENE);
    runNextTickAt(engine, 1700);
    engine.clock.advanceTo(5000);
    expect(getNoteOffTimesMs(engine.midiOutput)).toEqual([1700]);
  });

  test('the user is told at most once in 10 s', async () => {
    const engine = await playSceneUntil(0);
    runNextTickAt(engine, 2000);
    runNextTickAt(engine, 10_000);
    expect(takePendingNotices()).toMatchObject([{ title: 'Playback couldn’t keep up' }]);
    runNextTickAt(engine, 12_000);
    expect(takePendingNotices()).toHaveLength(1);
  });
});

describe('when each window takes 6 ms', () => {
  async function startSlowRun() {
    const triggers = ['I', 'II', 'III', 'IV'].map((type, index) => ({
      type,
      x: 0.5025 + index * 0.005,
    }));
    const engine = await loadStoppedScene({ triggers });
    const { clock, midiOutput, scheduler } = engine;
    const send = midiOutput.send.bind(midiOutput);
    midiOutput.send = (bytes, timestampMs) => {
      clock.jumpTo(clock.getTimeMs() + 6);
      send(bytes, timestampMs);
    };
    scheduler.startPlayback();
    return engine;
  }

  test('a tick that has used 10 ms leaves the further windows to the next tick', async () => {
    const { midiOutput, scheduler } = await startSlowRun();
    expect(getNoteOnTimesMs(midiOutput)).toEqual([10, 30]);
    scheduler.runTick();
    expect(getNoteOnTimesMs(midiOutput)).toEqual([10, 30, 50, 70]);
  });

  test('Stop between the ticks releases every note and plays no more', async () => {
    const { clock, midiOutput, scheduler } = await startSlowRun();
    scheduler.stopPlayback();
    clock.advanceTo(1000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([10, 30]);
    expect(getHeldNotes(midiOutput)).toEqual([]);
  });
});

test('a send that throws drops that message only', async () => {
  const { clock, midiOutput } = await playSceneUntil(0, { triggers: [{}, { type: 'II' }] });
  jest.spyOn(midiOutput, 'send').mockImplementationOnce(() => {
    throw new Error('send failed');
  });
  clock.advanceTo(1000);
  expect(listMessages(midiOutput)).toEqual([
    [500, 0x90, 62, 109],
    [750, 0x80, 60, 0],
    [750, 0x80, 62, 0],
  ]);
});

describe('a note out of range', () => {
  const HIGH_NOTE_SCENE = {
    pitch: { ...DEFAULT_PITCH_TABLE, root: 127 },
    triggers: [{ type: 'II' }],
    playheads: [{ looping: true }],
  };

  test('sends nothing', async () => {
    const { midiOutput } = await playSceneUntil(10_000, HIGH_NOTE_SCENE);
    expect(midiOutput.messages).toEqual([]);
  });

  test('is reported as too low if it is below 0', async () => {
    await playSceneUntil(600, {
      pitch: { ...DEFAULT_PITCH_TABLE, root: 11 },
      playheads: [{ octaveOpts: [-1] }],
    });
    expect(takePendingNotices()).toMatchObject([
      { detail: 'Type I is too low for MIDI. Check it in PITCH.' },
    ]);
  });

  test('is reported at most once in 10 s', async () => {
    const { clock } = await playSceneUntil(10_000, HIGH_NOTE_SCENE);
    expect(takePendingNotices()).toMatchObject([
      { detail: 'Type II is too high for MIDI. Check it in PITCH.' },
    ]);
    clock.advanceTo(12_000);
    expect(takePendingNotices()).toHaveLength(1);
  });
});
