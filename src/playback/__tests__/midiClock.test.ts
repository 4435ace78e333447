import { setImmediate as flushPromises } from 'node:timers/promises';

import { STATUS_BYTES } from '@/midi/messages';
import { setBpm, updatePreferences } from '@/stores/preferencesStore';

import { listMessages, playSceneUntil } from './engineHarness';
import { POCKET_KEYS } from '../../../dev/FakeMidiOutput';
import { getClockMessageTimesMs } from '../../../dev/recordedNotes';

const CLOCK_SCENE = { triggers: [], settings: { sendClock: true } };

test('Run sends Start and then pulses, and Stop sends Stop after the last pulse', async () => {
  const { clock, midiOutput, scheduler } = await playSceneUntil(0, CLOCK_SCENE);
  scheduler.stopPlayback();
  clock.advanceTo(1000);
  expect(listMessages(midiOutput)).toEqual([
    [0, 0xfa],
    [0, 0xf8],
    [20.833, 0xf8],
    [41.667, 0xf8],
    [62.5, 0xf8],
    [62.5, 0xfc],
  ]);
});

test('a beat has 24 pulses, whatever the rate', async () => {
  const { midiOutput } = await playSceneUntil(1000, { settings: { sendClock: true, rate: 4 } });
  const pulseTimesMs = getClockMessageTimesMs(midiOutput, STATUS_BYTES.clockPulse);
  expect([pulseTimesMs[24], pulseTimesMs[48]]).toEqual([500, 1000]);
});

test('the pulses follow a BPM change without drift', async () => {
  const { clock, midiOutput } = await playSceneUntil(180, CLOCK_SCENE);
  // At the horizon of 260 ms, 0.48 of the first beat remains.
  setBpm(180);
  clock.advanceTo(121_000);
  const pulseTimesMs = getClockMessageTimesMs(midiOutput, STATUS_BYTES.clockPulse);
  expect([pulseTimesMs[24], pulseTimesMs[361 * 24]]).toEqual([420, 120_420]);
});

test('switched on while running, the clock starts at the next bar', async () => {
  const { clock, midiOutput } = await playSceneUntil(300, { triggers: [] });
  updatePreferences({ sendClock: true });
  clock.advanceTo(2000);
  expect(listMessages(midiOutput).slice(0, 2)).toEqual([
    [2000, 0xfa],
    [2000, 0xf8],
  ]);
});

test('switched off while running, the clock ends with one Stop', async () => {
  const { clock, midiOutput, scheduler } = await playSceneUntil(430, CLOCK_SCENE);
  updatePreferences({ sendClock: false });
  clock.advanceTo(1000);
  scheduler.stopPlayback();
  expect(listMessages(midiOutput).slice(-2)).toEqual([
    [500, 0xf8],
    [500, 0xfc],
  ]);
});

test('a clock that is still waiting for its bar sends no Stop', async () => {
  const { clock, midiOutput, scheduler } = await playSceneUntil(300, { triggers: [] });
  updatePreferences({ sendClock: true });
  clock.advanceTo(1000);
  scheduler.stopPlayback();
  expect(midiOutput.messages).toEqual([]);
});

test('on an output change, the old output gets Stop and the new one Start at the next bar', async () => {
  const { clock, midiOutput, outputSelector } = await playSceneUntil(430, CLOCK_SCENE);
  midiOutput.connectOutput(POCKET_KEYS);
  outputSelector.selectOutput(POCKET_KEYS);
  await flushPromises();
  clock.advanceTo(3000);
  expect(midiOutput.messages.filter(({ bytes }) => bytes[0] !== STATUS_BYTES.clockPulse)).toEqual([
    { outputId: 'desk-synth', timestampMs: 0, bytes: [0xfa] },
    { outputId: 'desk-synth', timestampMs: 500, bytes: [0xfc] },
    { outputId: 'pocket-keys', timestampMs: 2000, bytes: [0xfa] },
  ]);
});

test('All notes off leaves the clock running', async () => {
  const { clock, midiOutput, scheduler } = await playSceneUntil(300, CLOCK_SCENE);
  scheduler.sendAllNotesOff();
  clock.advanceTo(1000);
  expect(getClockMessageTimesMs(midiOutput, STATUS_BYTES.clockPulse)[48]).toBe(1000);
});
