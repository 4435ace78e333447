import { useLayerStore } from '@/stores/layerStore';
import { useTransportStore } from '@/stores/transportStore';

import { listMessages, loadStoppedScene, LONG_NOTE_SCENE, playSceneUntil } from './engineHarness';
import {
  getNoteOffTimesMs,
  getNoteOnTimesMs,
  getSentControlChanges,
  getSentNoteMessages,
} from '../../../dev/recordedNotes';

describe('Run', () => {
  test('the engine launches stopped and sends nothing', async () => {
    const settings = { sendClock: true, modValues: Array(16).fill(64) };
    const { clock, midiOutput } = await loadStoppedScene({ settings });
    clock.advanceTo(1000);
    expect(useTransportStore.getState().isRunning).toBe(false);
    expect(midiOutput.messages).toEqual([]);
  });

  test('an empty plane produces no MIDI', async () => {
    const { midiOutput, scheduler } = await playSceneUntil(1000, { triggers: [], playheads: [] });
    scheduler.stopPlayback();
    expect(midiOutput.messages).toEqual([]);
  });

  test('a trigger at distance 0.3 with reach 100% sends one note at 1,200 ms', async () => {
    const { midiOutput } = await playSceneUntil(6000, {
      triggers: [{ x: 0.8 }],
      playheads: [{ reachOpts: [1] }],
    });
    expect(listMessages(midiOutput)).toEqual([
      [1200, 0x90, 60, 106],
      [1450, 0x80, 60, 0],
    ]);
  });

  test('Run ticks synchronously', async () => {
    const { clock, midiOutput, scheduler } = await loadStoppedScene({ triggers: [{ x: 0.5 }] });
    clock.advanceTo(300);
    scheduler.startPlayback();
    expect(getNoteOnTimesMs(midiOutput)).toEqual([300]);
  });

  test.each([
    [419, []],
    [421, [500]],
  ])('a message is sent no more than 80 ms ahead: at %d ms, %j', async (timeMs, expectedMs) => {
    const { midiOutput } = await playSceneUntil(timeMs);
    expect(getNoteOnTimesMs(midiOutput)).toEqual(expectedMs);
  });

  test('a message is sent at least 60 ms ahead, whatever its phase against the ticks', async () => {
    // One hit every 7 ms from 500 ms on.
    const triggers = Array.from({ length: 20 }, (_, index) => ({ x: 0.625 + index * 0.00175 }));
    const { clock, midiOutput } = await playSceneUntil(0, { triggers });
    const leadTimesMs = [];
    midiOutput.send = (_, timestampMs) => leadTimesMs.push(timestampMs - clock.getTimeMs());
    clock.advanceTo(1000);
    expect(leadTimesMs).toHaveLength(40);
    expect(Math.min(...leadTimesMs)).toBeGreaterThanOrEqual(60);
  });

  test('a note-off precedes a note-on with the same timestamp', async () => {
    const { midiOutput } = await playSceneUntil(800, { triggers: [{}, { x: 0.6875, type: 'II' }] });
    expect(getSentNoteMessages(midiOutput).slice(1)).toMatchObject([
      { kind: 'off', pitch: 60, timestampMs: 750 },
      { kind: 'on', pitch: 62, timestampMs: 750 },
    ]);
  });

  test('Run while running changes nothing', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(200);
    scheduler.startPlayback();
    clock.advanceTo(1000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500]);
  });

  test('a finished one-shot is reported until it is started again', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(2920, LONG_NOTE_SCENE);
    expect(useTransportStore.getState().finishedPlayheadIds).toEqual(['playhead']);
    scheduler.restartPlayhead('playhead');
    clock.advanceTo(4000);
    expect(useTransportStore.getState().finishedPlayheadIds).toEqual([]);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500, 3500]);
  });
});

describe('Stop', () => {
  test('sends a note-off for each held note, then CC 123, and then nothing', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(1000, LONG_NOTE_SCENE);
    scheduler.stopPlayback();
    clock.advanceTo(5000);
    expect(listMessages(midiOutput)).toEqual([
      [500, 0x90, 60, 109],
      [1000, 0x80, 60, 0],
      [1000, 0xb0, 123, 0],
    ]);
  });

  test('sends no CC 123 on a channel that only an earlier run used', async () => {
    const { midiOutput, scheduler } = await playSceneUntil(1000);
    scheduler.stopPlayback();
    scheduler.startPlayback();
    scheduler.stopPlayback();
    expect(getSentControlChanges(midiOutput, 123)).toHaveLength(1);
  });

  test('at 490 ms stamps the note-off no earlier than the note-on already sent', async () => {
    const { midiOutput, scheduler } = await playSceneUntil(490);
    scheduler.stopPlayback();
    expect(listMessages(midiOutput)).toEqual([
      [500, 0x90, 60, 109],
      [500, 0x80, 60, 0],
      [500, 0xb0, 123, 0],
    ]);
  });

  test('and Run 100 ms later: the end of the old note does not cut the new one', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(1000, LONG_NOTE_SCENE);
    scheduler.stopPlayback();
    clock.advanceTo(1100);
    scheduler.startPlayback();
    clock.advanceTo(5000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500, 1600]);
    expect(getNoteOffTimesMs(midiOutput)).toEqual([1000, 3600]);
  });

  test('and Run at once: the new run starts no earlier than the last message', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(450);
    scheduler.stopPlayback();
    scheduler.startPlayback();
    clock.advanceTo(2000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500, 1000]);
  });

  test('halts a spinning layer, and the next Run continues from its angle', async () => {
    const { clock, scheduler } = await playSceneUntil(920, {
      layers: { A: { speedDegPerSec: 30 } },
    });
    scheduler.stopPlayback();
    clock.advanceTo(5000);
    expect(useLayerStore.getState().layers[0].angleDeg).toBeCloseTo(30);
    scheduler.startPlayback();
    expect(useLayerStore.getState().layers[0].angleDeg).toBeCloseTo(32.4);
  });
});

describe('All notes off', () => {
  test('sends explicit note-offs and then CC 123 on 16 channels', async () => {
    const { midiOutput, scheduler } = await playSceneUntil(490);
    scheduler.sendAllNotesOff();
    expect(listMessages(midiOutput)[1]).toEqual([500, 0x80, 60, 0]);
    expect(getSentControlChanges(midiOutput, 123)).toMatchObject(
      Array.from({ length: 16 }, (_, index) => ({ channel: index + 1, timestampMs: 500 }))
    );
  });

  test('lets playback continue', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(600, {
      triggers: [{}, { x: 0.75 }],
    });
    scheduler.sendAllNotesOff();
    clock.advanceTo(2000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500, 1000]);
    expect(getNoteOffTimesMs(midiOutput)).toEqual([600, 1250]);
  });
});

describe('Test note', () => {
  test('plays and ends while stopped, on the first channel after the offset', async () => {
    const { clock, midiOutput, scheduler } = await loadStoppedScene({
      settings: { channelOffset: 2 },
    });
    scheduler.playTestNote();
    clock.advanceTo(1000);
    expect(listMessages(midiOutput)).toEqual([
      [0, 0x92, 60, 100],
      [400, 0x82, 60, 0],
    ]);
  });

  test('is retriggered by a note of the pattern like any held note', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(200);
    scheduler.playTestNote();
    clock.advanceTo(1000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([200, 500]);
    expect(getNoteOffTimesMs(midiOutput)).toEqual([500, 750]);
  });
});
