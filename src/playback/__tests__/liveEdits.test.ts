import { deletePlayhead, deleteTrigger } from '@/stores/edits/deletionEdits';
import { loadScene } from '@/stores/edits/loadScene';
import { setRoot } from '@/stores/edits/pitchEdits';
import { addPlayhead, updatePlayhead } from '@/stores/edits/playheadEdits';
import { addTrigger, unmuteAllTriggers, updateTrigger } from '@/stores/edits/triggerEdits';
import { undoEdit, useHistoryStore } from '@/stores/historyStore';
import { setChannelOffset, updatePreferences } from '@/stores/preferencesStore';
import { getScene, useSceneStore } from '@/stores/sceneStore';

import { listMessages, LONG_NOTE_SCENE, playSceneUntil } from './engineHarness';
import { getNoteOffTimesMs, getNoteOnTimesMs, getSentNoteOns } from '../../../dev/recordedNotes';

describe('during a note', () => {
  test('a change of root and channel offset leaves its note-off as it was', async () => {
    const { clock, midiOutput } = await playSceneUntil(1000, LONG_NOTE_SCENE);
    setRoot(65);
    setChannelOffset(3);
    clock.advanceTo(5000);
    expect(listMessages(midiOutput)).toEqual([
      [500, 0x90, 60, 109],
      [2500, 0x80, 60, 0],
    ]);
  });

  test.each([
    ['muting its trigger', () => updateTrigger('trigger', { muted: true })],
    ['deleting its trigger', () => deleteTrigger('trigger')],
    ['deleting its playhead', () => deletePlayhead('playhead')],
  ])('%s leaves exactly one note-off', async (_, applyEdit) => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(1000, LONG_NOTE_SCENE);
    applyEdit();
    clock.advanceTo(5000);
    scheduler.stopPlayback();
    expect(getNoteOffTimesMs(midiOutput)).toEqual([2500]);
  });
});

describe('a playhead', () => {
  test('that is placed while running starts at the horizon', async () => {
    const { clock, midiOutput } = await playSceneUntil(120, { playheads: [] });
    addPlayhead({ x: 0.5, y: 0.5 }, { looping: false });
    clock.advanceTo(1000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([700]);
  });

  test('that is loaded starts at once, also if its scene was already playing', async () => {
    const { clock, midiOutput } = await playSceneUntil(920);
    loadScene({ ...getScene(), name: 'Same' }, 'all');
    clock.advanceTo(2000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500, 1500]);
  });

  test('that is restored by undo starts at once', async () => {
    const { clock, midiOutput, scheduler } = await playSceneUntil(100, LONG_NOTE_SCENE);
    deletePlayhead('playhead');
    clock.advanceTo(920);
    scheduler.runTick();
    undoEdit();
    clock.advanceTo(2000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([1500]);
  });

  test('takes a new channel at its next hit, and a new octave at its next start', async () => {
    const { clock, midiOutput } = await playSceneUntil(100, {
      playheads: [{ id: 'loop', looping: true }],
    });
    updatePlayhead('loop', { channelOpts: [5], octaveOpts: [1] });
    clock.advanceTo(4000);
    expect(getSentNoteOns(midiOutput)).toMatchObject([
      { channel: 5, pitch: 60 },
      { channel: 5, pitch: 72 },
    ]);
  });

  test('that has finished starts again when it is made looping', async () => {
    const { clock, midiOutput } = await playSceneUntil(2920, LONG_NOTE_SCENE);
    updatePlayhead('playhead', { looping: true });
    clock.advanceTo(4000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([500, 3500]);
  });
});

describe('a trigger', () => {
  test.each([
    ['ahead of the wave sounds when the wave arrives', 0.875, [1500]],
    ['in the wavefront sounds at once', 0.721, [1000]],
    ['deeper inside the wave stays silent', 0.719, []],
  ])('placed %s', async (_, x, expectedMs) => {
    const { clock, midiOutput } = await playSceneUntil(920, { triggers: [] });
    addTrigger({ x, y: 0.5 }, { A: 0, B: 0 });
    clock.advanceTo(3000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual(expectedMs);
  });

  test('that is unmuted just after its hit waits for the next cycle', async () => {
    const { clock, midiOutput } = await playSceneUntil(440, {
      triggers: [{ muted: true }],
      playheads: [{ looping: true }],
    });
    unmuteAllTriggers();
    clock.advanceTo(4000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([3328.427]);
  });

  test('beyond a T fires once Ignore T is turned on', async () => {
    const { clock, midiOutput } = await playSceneUntil(2100, {
      triggers: [{ type: 'T' }, { x: 0.75 }],
    });
    updatePreferences({ ignoreT: true });
    clock.advanceTo(4000);
    expect(getNoteOnTimesMs(midiOutput)).toEqual([3000]);
  });
});

describe('playback with Flip and spin', () => {
  beforeEach(() =>
    playSceneUntil(920, {
      playheads: [{ channelOpts: ['flip'] }],
      layers: { B: { speedDegPerSec: -60 } },
    })
  );

  test('writes the flipped mute to the scene', () => {
    expect(useSceneStore.getState().triggers).toMatchObject([{ muted: true }]);
  });

  test('writes the layer angles to the scene', () => {
    expect(getScene().geometry.layers).toMatchObject([{ angleDeg: 0 }, { angleDeg: 300 }]);
  });

  test('adds no undo step', () => {
    expect(useHistoryStore.getState().undoSteps).toEqual([]);
  });
});
