import { setImmediate as flushPromises } from 'node:timers/promises';

import { useOutputStore } from '@/midi/outputStore';
import { useTransportStore } from '@/stores/transportStore';

import { playSceneUntil } from './engineHarness';
import { DESK_SYNTH, POCKET_KEYS } from '../../../dev/FakeMidiOutput';
import { takePendingNotices } from '../../../dev/pendingNotices';
import {
  getNoteOffTimesMs,
  getNoteOnTimesMs,
  getSentControlChanges,
  getSentNoteMessages,
  getSentNoteOns,
} from '../../../dev/recordedNotes';

/** Plays a note of 250 ms at every multiple of 500 ms. */
const BEAT_SCENE = { triggers: [{}, { type: 'T' }] };

test('when the output changes during a note, the note-off goes to the old output', async () => {
  const { clock, midiOutput, outputSelector } = await playSceneUntil(490, BEAT_SCENE);
  midiOutput.connectOutput(POCKET_KEYS);
  outputSelector.selectOutput(POCKET_KEYS);
  await flushPromises();
  clock.advanceTo(1000);
  expect(getSentNoteMessages(midiOutput)).toMatchObject([
    { kind: 'on', outputId: 'desk-synth', timestampMs: 500 },
    { kind: 'off', outputId: 'desk-synth', timestampMs: 500 },
    { kind: 'on', outputId: 'pocket-keys', timestampMs: 1000 },
  ]);
});

test('a note that begins while an output opens sends it no note-off', async () => {
  const { clock, midiOutput, outputSelector } = await playSceneUntil(0, BEAT_SCENE);
  midiOutput.connectOutput(POCKET_KEYS);
  outputSelector.selectOutput(POCKET_KEYS);
  clock.advanceTo(600);
  await flushPromises();
  clock.advanceTo(1000);
  expect(getSentNoteMessages(midiOutput)).toMatchObject([{ kind: 'on', timestampMs: 1000 }]);
});

test('of two outputs with one name, only the chosen one plays', async () => {
  const { clock, midiOutput, outputSelector } = await playSceneUntil(0, BEAT_SCENE);
  const secondSynth = { ...DESK_SYNTH, id: 'second-synth' };
  midiOutput.connectOutput(secondSynth);
  outputSelector.selectOutput(secondSynth);
  await flushPromises();
  clock.advanceTo(600);
  expect(getSentNoteOns(midiOutput)).toMatchObject([{ outputId: 'second-synth' }]);
});

test('unplugging an output that is not selected leaves selection and playback untouched', async () => {
  const { clock, midiOutput } = await playSceneUntil(600, BEAT_SCENE);
  midiOutput.connectOutput(POCKET_KEYS);
  midiOutput.disconnectOutput('pocket-keys');
  await flushPromises();
  clock.advanceTo(1300);
  expect(midiOutput.messages.map(({ timestampMs }) => timestampMs)).toEqual([500, 750, 1000, 1250]);
  expect(useOutputStore.getState().connection).toEqual({ status: 'connected', output: DESK_SYNTH });
  expect(takePendingNotices()).toEqual([]);
});

test('playback continues when allNotesOff throws on a vanished port', async () => {
  const { midiOutput } = await playSceneUntil(600, BEAT_SCENE);
  const allNotesOff = jest.spyOn(midiOutput, 'allNotesOff');
  midiOutput.disconnectOutput('desk-synth');
  expect(allNotesOff.mock.results.map(({ type }) => type)).toEqual(Array(16).fill('throw'));
  expect(useTransportStore.getState().isRunning).toBe(true);
});

describe('a selected output that is unplugged and returns 2 s later', () => {
  let midiOutput;

  beforeEach(async () => {
    const engine = await playSceneUntil(600, BEAT_SCENE);
    midiOutput = engine.midiOutput;
    midiOutput.disconnectOutput('desk-synth');
    engine.clock.advanceTo(2600);
    midiOutput.connectOutput(DESK_SYNTH);
    await flushPromises();
    engine.clock.advanceTo(3300);
  });

  test('plays again without a tap, and with no backlog', () => {
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500, 3000]);
    expect(getNoteOffTimesMs(midiOutput)).toEqual([3250]);
  });

  test('gets All Notes Off on every channel', () => {
    expect(getSentControlChanges(midiOutput, 123)).toMatchObject(
      Array(16).fill({ timestampMs: 2600 })
    );
  });

  test('is announced', () => {
    expect(takePendingNotices().at(-1)).toMatchObject({ title: 'Desk synth was reconnected' });
  });
});

test('switching the network session off during a note sends its note-off first', async () => {
  const { clock, midiOutput, outputSelector } = await playSceneUntil(0, BEAT_SCENE);
  await outputSelector.setNetworkSessionEnabled(true);
  outputSelector.selectOutput(midiOutput.outputs.at(-1));
  await flushPromises();
  clock.advanceTo(550);
  await outputSelector.setNetworkSessionEnabled(false);
  expect(getSentNoteMessages(midiOutput)).toMatchObject([
    { kind: 'on', outputId: 'network-session', timestampMs: 500 },
    { kind: 'off', outputId: 'network-session', timestampMs: 550 },
  ]);
});
