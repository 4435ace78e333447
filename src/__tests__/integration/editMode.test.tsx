import { screen } from '@testing-library/react-native';

import { getSentNoteOns } from '../../../dev/recordedNotes';
import { createLayers, createPlayhead, createTrigger } from '../../../dev/sceneFactories';
import {
  getAdjustable,
  getLabel,
  holdControl,
  moveSlider,
  pressControl,
  pressControls,
} from '../support/controls';
import { advanceClock } from '../support/fakeTime';
import { dragOnPlane, tapPlane, touchPlane } from '../support/gestures';
import { getNoteOffsetsMs, getSentPitches, ONE_NOTE_SCENE, runPlayback } from '../support/playback';
import { renderMode } from '../support/renderApp';
import { getPlayheads, getTriggers, matchPoint, readPlaneColor } from '../support/timeplane';

describe('dragging', () => {
  test('a drag is not snapped', async () => {
    await renderMode('EDIT', { ...ONE_NOTE_SCENE, settings: { gridSnap: true } });

    await dragOnPlane([0.625, 0.5], [0.33, 0.61]);

    expect(getTriggers()).toMatchObject([matchPoint(0.33, 0.61)]);
  });

  test('two fingers drag two objects at once', async () => {
    await renderMode('EDIT', ONE_NOTE_SCENE);
    const triggerPointer = await touchPlane(0.625, 0.5);
    const playheadPointer = await touchPlane(0.5, 0.5);

    await triggerPointer.moveTo(0.9, 0.9);
    await playheadPointer.moveTo(0.1, 0.1);
    await triggerPointer.release();
    await playheadPointer.release();

    expect(getTriggers()).toMatchObject([matchPoint(0.9, 0.9)]);
    expect(getPlayheads()).toMatchObject([matchPoint(0.1, 0.1)]);
  });

  test('on a rotated layer, a trigger is picked and dropped where it is drawn', async () => {
    await renderMode('EDIT', {
      triggers: [createTrigger({ x: 0.8, y: 0.5 })],
      layers: createLayers({ A: { angleDeg: 90 } }),
    });

    await dragOnPlane([0.5, 0.8], [0.2, 0.3]);

    expect(await readPlaneColor(0.2, 0.3)).toBe('#FF7A59');
    expect(getTriggers()).toMatchObject([matchPoint(0.3, 0.8)]);
  });

  test('on a spinning layer, a trigger stays under the finger and then turns from there', async () => {
    await renderMode('EDIT', {
      triggers: [createTrigger({ x: 0.8, y: 0.5 })],
      layers: createLayers({ A: { speedDegPerSec: 60 } }),
    });
    await pressControl('Run');
    const pointer = await touchPlane(0.8, 0.5);

    await pointer.moveTo(0.2, 0.5);
    await advanceClock(500);
    expect(await readPlaneColor(0.2, 0.5)).toBe('#FF7A59');

    await pointer.release();
    await advanceClock(1500);
    expect(await readPlaneColor(0.5, 0.2)).toBe('#FF7A59');
  });
});

describe('selecting', () => {
  test('a tap on nothing deselects', async () => {
    await renderMode('EDIT', ONE_NOTE_SCENE);
    await tapPlane(0.625, 0.5);
    expect(screen.getByRole('heading')).toHaveTextContent('Trigger');

    await tapPlane(0.1, 0.1);

    expect(screen.getByRole('heading')).toHaveTextContent('Edit');
  });

  test('repeated taps cycle through overlapping objects', async () => {
    await renderMode('EDIT', {
      triggers: ['I', 'II', 'III'].map((type) => createTrigger({ type })),
    });
    const selectedTypes = [];

    for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
      await tapPlane(0.625, 0.5);
      selectedTypes.push(getLabel(screen.getByRole('radio', { name: /^Type/, checked: true })));
    }

    expect(selectedTypes).toEqual(['Type III', 'Type I', 'Type II', 'Type III']);
  });

  test('a trigger that has rotated out of the square is selected at the edge', async () => {
    await renderMode('EDIT', {
      triggers: [createTrigger({ x: 1, y: 0 })],
      layers: createLayers({ A: { angleDeg: 45 } }),
    });

    await tapPlane(0.99, 0.5);

    expect(screen.getByRole('heading')).toHaveTextContent('Trigger');
  });
});

describe('the fields of a selection', () => {
  test('the type and length of a trigger change its note', async () => {
    const midiOutput = await renderMode('EDIT', ONE_NOTE_SCENE);
    await tapPlane(0.625, 0.5);

    await pressControls('Type V', 'Note length 1/16');
    const runMs = await runPlayback(700);

    expect(getSentPitches(midiOutput)).toEqual([67]);
    expect(getNoteOffsetsMs(midiOutput, runMs, 'off')).toEqual([625]);
  });

  test('a change of layer leaves a trigger where it is on screen', async () => {
    await renderMode('EDIT', { ...ONE_NOTE_SCENE, layers: createLayers({ B: { angleDeg: 120 } }) });
    await tapPlane(0.625, 0.5);

    await pressControl('Layer B');

    expect(await readPlaneColor(0.625, 0.5)).toBe('#42A5F5');
  });

  test('the octave and channel of a playhead change its notes', async () => {
    const midiOutput = await renderMode('EDIT', ONE_NOTE_SCENE);
    await tapPlane(0.5, 0.5);

    await pressControls('Octave +1', 'Octave 0', 'Channel 3', 'Channel 1');
    await runPlayback(600);

    expect(getSentNoteOns(midiOutput)).toMatchObject([{ pitch: 72, channel: 3 }]);
  });
});

describe('the clock', () => {
  test('the slider sets the tempo of playback', async () => {
    const midiOutput = await renderMode('EDIT', ONE_NOTE_SCENE);

    await moveSlider('Tempo', 1);
    const runMs = await runPlayback(300);

    expect(screen.getByLabelText('300 BPM')).toBeOnTheScreen();
    expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([200]);
  });

  test('a held stepper steps at 400 ms and every 80 ms until its release', async () => {
    await renderMode('EDIT', ONE_NOTE_SCENE);

    await holdControl('Increase BPM', 760);
    await advanceClock(400);

    expect(getAdjustable('Tempo')).toHaveAccessibilityValue({ text: '125 BPM' });
  });

  test('a stepper that is held to its limit stops repeating', async () => {
    await renderMode('EDIT', { settings: { bpm: 298 } });
    await holdControl('Increase BPM', 760);
    expect(screen.getByLabelText('Increase BPM')).toBeDisabled();

    await pressControl('Decrease BPM');
    await advanceClock(400);

    expect(getAdjustable('Tempo')).toHaveAccessibilityValue({ text: '299 BPM' });
  });

  test('Quantize notes delays a note to the next beat', async () => {
    const midiOutput = await renderMode('EDIT', {
      ...ONE_NOTE_SCENE,
      triggers: [createTrigger({ x: 0.55 })],
    });

    await pressControl('Quantize notes 1/4');
    const runMs = await runPlayback(600);

    expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([500]);
  });

  test('Start waves on Bar delays the restart of a loop to the next bar', async () => {
    const playheads = [createPlayhead({ looping: true, reachOpts: [0.25] })];
    const midiOutput = await renderMode('EDIT', { ...ONE_NOTE_SCENE, playheads });

    await pressControl('Start waves on Bar');
    const runMs = await runPlayback(2600);

    expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([500, 2500]);
  });
});
