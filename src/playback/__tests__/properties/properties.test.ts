import { setImmediate as flushPromises } from 'node:timers/promises';

import * as fc from 'fast-check';

import { Sequencer } from '@/core/sequencer/Sequencer';
import { MOD_WHEEL_CONTROLLER, STATUS_BYTES } from '@/midi/messages';

import { action, performAction } from './actions';
import { RUN_PARAMETERS, scene, settings, tickIntervalsMs } from './arbitraries';
import { POCKET_KEYS } from '../../../../dev/FakeMidiOutput';
import { getHeldNotes, groupNoteMessages } from '../../../../dev/recordedNotes';
import { runTicks } from '../../../../dev/simulate/simulateScenario';
import { startVirtualEngine } from '../../../../dev/startVirtualEngine';

jest.setTimeout(60_000 + RUN_PARAMETERS.numRuns * 200);

/** With a duration of 0, the next action comes before any tick or pending promise. */
const step = fc.record({ action, durationMs: fc.oneof(fc.constant(0), fc.nat(100), fc.nat(600)) });
const session = fc.record({
  scene,
  settings,
  tickIntervalsMs,
  steps: fc.array(step, { maxLength: 30, size: 'max' }),
});

/**
 * Presses Run, performs the steps and presses Stop. Returns the messages, and the same messages as
 * one recording per output and connection, because an unplugged output receives no note-off.
 */
async function playSession({ scene, settings, tickIntervalsMs, steps }) {
  const engine = await startVirtualEngine({ ...scene, settings });
  const { midiOutput, scheduler } = engine;
  const { messages } = midiOutput;
  const disconnectedRecordings = [];
  const startIndexByOutputId = {};
  function takeRecording({ id }) {
    const newMessages = messages.slice(startIndexByOutputId[id] ?? 0);
    startIndexByOutputId[id] = messages.length;
    return { messages: newMessages.filter(({ outputId }) => outputId === id) };
  }
  midiOutput.addListener('disconnected', (output) =>
    disconnectedRecordings.push(takeRecording(output))
  );
  midiOutput.connectOutput(POCKET_KEYS);

  scheduler.startPlayback();
  runTicks(engine, tickIntervalsMs, 300);
  for (const { action, durationMs } of steps) {
    performAction(engine, action);
    if (durationMs > 0) await flushPromises();
    runTicks(engine, tickIntervalsMs, durationMs);
  }
  scheduler.stopPlayback();
  const connectedRecordings = midiOutput.outputs.map(takeRecording);
  engine.dispose();
  return { messages, connectedRecordings, disconnectedRecordings };
}

function assertForAllSessions(checkResult) {
  const property = fc.asyncProperty(session, async (value) =>
    checkResult(await playSession(value))
  );
  return fc.assert(property, RUN_PARAMETERS);
}

function isValidMessage({ bytes, timestampMs }) {
  const [status, ...data] = bytes;
  if (!Number.isFinite(timestampMs) || bytes.some((byte) => byte !== (byte & 0xff))) return false;
  if (data.length === 0) return [0xf8, 0xfa, 0xfc].includes(status);
  if (data.length !== 2 || data.some((byte) => byte > 127)) return false;
  const isValidByKind = {
    0x80: data[1] === 0,
    0x90: data[1] > 0,
    0xb0: [1, 123].includes(data[0]),
  };
  return isValidByKind[status & 0xf0] ?? false;
}

describe('over random scenes, ticks, edits, reads, output changes, stalls, Stop and Run', () => {
  afterEach(() => jest.restoreAllMocks());

  test('note-on and note-off alternate for each output, channel and pitch', () =>
    assertForAllSessions(({ connectedRecordings, disconnectedRecordings }) => {
      const misplacedMessages = [...connectedRecordings, ...disconnectedRecordings]
        .flatMap(groupNoteMessages)
        .flatMap((group) => group.filter(({ kind }, index) => kind !== ['on', 'off'][index % 2]));
      expect(misplacedMessages).toEqual([]);
    }));

  test('nothing is held after Stop', () =>
    assertForAllSessions(({ connectedRecordings }) => {
      expect(connectedRecordings.flatMap(getHeldNotes)).toEqual([]);
    }));

  test('every byte is valid', () =>
    assertForAllSessions(({ messages }) => {
      expect(messages.filter((message) => !isValidMessage(message))).toEqual([]);
    }));

  test('every message but the mod wheel is sent in timestamp order', () =>
    assertForAllSessions(({ messages }) => {
      const timestampsMs = messages
        .filter(
          ({ bytes }) =>
            (bytes[0] & 0xf0) !== STATUS_BYTES.controlChange || bytes[1] !== MOD_WHEEL_CONTROLLER
        )
        .map(({ timestampMs }) => timestampMs);
      expect(timestampsMs).toEqual(timestampsMs.toSorted((first, second) => first - second));
    }));

  test('a trigger fires at most once per cycle', () => {
    // MIDI messages do not name their trigger, so this observes each run's sequencer.
    const advanceTo = jest.spyOn(Sequencer.prototype, 'advanceTo');
    return assertForAllSessions(() => {
      const { contexts, results } = advanceTo.mock;
      advanceTo.mockClear();
      for (const sequencer of new Set(contexts)) {
        const runResults = results.filter((_, index) => contexts[index] === sequencer);
        expect(findRepeatedHits(runResults.map(({ value }) => value))).toEqual([]);
      }
    });
  });
});

/** Returns the hits that follow one on the same trigger and playhead with no cycle start between. */
function findRepeatedHits(windows) {
  const cycleStarts = windows
    .flatMap((events) => events.waveKeyframes)
    .filter(({ state, value }) => state === 'expanding' && value === 0);
  const hits = windows
    .flatMap((events) => [...events.notes, ...events.outOfRangeNotes, ...events.controlHits])
    .sort((first, second) => first.timeMs - second.timeMs);
  const previousHitTimesMs = new Map();
  return hits.filter(({ playheadId, trigger, timeMs }) => {
    const key = `${playheadId} ${trigger.id}`;
    const previousMs = previousHitTimesMs.get(key) ?? -Infinity;
    previousHitTimesMs.set(key, timeMs);
    return !cycleStarts.some(
      (start) =>
        start.playheadId === playheadId && start.timeMs >= previousMs && start.timeMs <= timeMs
    );
  });
}

async function playWithoutEdits(options, intervalsMs) {
  // No event of a scene on the grid falls on this time.
  const durationMs = 3000.4321;
  const engine = await startVirtualEngine(options);
  engine.scheduler.startPlayback();
  runTicks(engine, intervalsMs, durationMs);
  const messages = engine.midiOutput.messages.filter(({ timestampMs }) => timestampMs < durationMs);
  engine.dispose();
  return groupNoteMessages({ messages }).flat();
}

test('with no edits, the notes do not depend on the tick intervals', () =>
  fc.assert(
    fc.asyncProperty(scene, settings, tickIntervalsMs, async (scene, settings, intervalsMs) => {
      const expectedMessages = await playWithoutEdits({ ...scene, settings }, [1000 / 60]);
      expect(await playWithoutEdits({ ...scene, settings }, intervalsMs)).toEqual(
        expectedMessages.map((message) => ({
          ...message,
          timestampMs: expect.closeTo(message.timestampMs, 2),
        }))
      );
    }),
    RUN_PARAMETERS
  ));
