import { screen } from '@testing-library/react-native';

import { createPlayhead, createTrigger } from '../../../dev/sceneFactories';
import {
  getAdjustable,
  getLabel,
  moveSlider,
  pressControl,
  pressControls,
} from '../support/controls';
import { hapticImpactSpy } from '../support/device';
import { advanceClock, advanceToNextToast } from '../support/fakeTime';
import { getPlaneSize, holdPlane, tapPlane, touchPlane } from '../support/gestures';
import { getNoteOffsetsMs, getSentPitches, ONE_NOTE_SCENE, runPlayback } from '../support/playback';
import { renderMode } from '../support/renderApp';
import { getPlaneContents, getPlayheads, matchPoint, readPlaneColor } from '../support/timeplane';

function getActiveAngles() {
  return screen.queryAllByRole('checkbox', { name: /^Rotate/, checked: true }).map(getLabel);
}

describe('placing a playhead', () => {
  test('a touch of 499 ms places a one-shot when it ends, with a haptic', async () => {
    await renderMode('PLAY');

    await holdPlane(0.4, 0.6, 499);

    expect(getPlayheads()).toMatchObject([{ ...matchPoint(0.4, 0.6), looping: false }]);
    expect(hapticImpactSpy.mock.calls).toEqual([['light']]);
  });

  test('a hold places a loop at 500 ms with a haptic, and its release adds nothing', async () => {
    await renderMode('PLAY');
    const pointer = await touchPlane(0.4, 0.6);

    await advanceClock(500);
    expect(getPlayheads()).toMatchObject([{ ...matchPoint(0.4, 0.6), looping: true }]);
    expect(hapticImpactSpy.mock.calls).toEqual([['light']]);

    await pointer.release();
    expect(screen.getByText('1 / 16')).toBeOnTheScreen();
  });

  test('a ring fills clockwise around a held finger', async () => {
    await renderMode('PLAY');
    const ringRadius = 38 / getPlaneSize();
    await touchPlane(0.5, 0.5);

    await advanceClock(250);

    expect(await readPlaneColor(0.5 + ringRadius, 0.5)).toBe('#FF5C7A');
    expect(await readPlaneColor(0.5 - ringRadius, 0.5)).not.toBe('#FF5C7A');
  });

  test('one finger can tap while another holds', async () => {
    await renderMode('PLAY');
    await touchPlane(0.2, 0.2);
    await advanceClock(300);

    await tapPlane(0.8, 0.8);
    await advanceClock(200);

    expect(getPlayheads()).toMatchObject([
      { ...matchPoint(0.8, 0.8), looping: false },
      { ...matchPoint(0.2, 0.2), looping: true },
    ]);
  });

  test('a change of mode abandons a hold', async () => {
    await renderMode('PLAY');
    const pointer = await touchPlane(0.2, 0.2);

    await pressControl('NOTE');
    await advanceClock(500);
    await pointer.release();

    expect(getPlaneContents()).toBe('0 triggers, 0 playheads');
  });

  test('it snaps to the grid', async () => {
    await renderMode('PLAY', { settings: { gridSnap: true } });

    await tapPlane(0.33, 0.61);

    expect(getPlayheads()).toMatchObject([{ x: 0.375, y: 0.625 }]);
  });

  test('a hold beyond 16 shows "Limit reached" and places nothing', async () => {
    await renderMode('PLAY', { playheads: Array.from({ length: 16 }, () => createPlayhead()) });

    await holdPlane(0.2, 0.2);
    await advanceToNextToast();

    expect(screen.getByRole('alert', { name: 'Limit reached' })).toBeOnTheScreen();
    expect(screen.getByText('16 / 16')).toBeOnTheScreen();
    expect(hapticImpactSpy).not.toHaveBeenCalled();
  });
});

describe('options', () => {
  test('a new playhead takes every enabled chip', async () => {
    await renderMode('PLAY');
    await pressControls('Reach 25%', 'Length ×4', 'Octave -2', 'Divider 3', 'Channel Mute');
    await pressControls('Rotate 45°', 'Rotate layer A+B');

    await tapPlane(0.5, 0.5);

    expect(getPlayheads()).toMatchObject([
      {
        reachOpts: [0.25, 0.5],
        lengthOpts: [1, 4],
        octaveOpts: [-2, 0],
        dividerOpts: [1, 3],
        channelOpts: [1, 'mute'],
        rotateAngle: 45,
        rotateTarget: 'AB',
      },
    ]);
  });

  test('the last enabled chip of a row stays on', async () => {
    await renderMode('PLAY');

    await pressControl('Reach 50%');

    expect(screen.getByRole('checkbox', { name: 'Reach 50%' })).toBeChecked();
  });

  test('a row with several chips on says when it picks', async () => {
    await renderMode('PLAY');

    await pressControl('Channel 2');

    expect(screen.getByText(/^random at each/)).toHaveTextContent('random at each hit');
  });

  test('rotate holds one angle', async () => {
    await renderMode('PLAY');

    await pressControls('Rotate 90°', 'Rotate 30°');
    expect(getActiveAngles()).toEqual(['Rotate 30°']);
  });

  test('a tap on the active rotate angle turns it off', async () => {
    await renderMode('PLAY');
    await pressControl('Rotate 30°');

    await pressControl('Rotate 30°');
    expect(getActiveAngles()).toEqual([]);
  });
});

describe('the rate slider', () => {
  test('is logarithmic, with detents at ×0.5, ×1 and ×2', async () => {
    await renderMode('PLAY');
    const valueTexts = [];

    for (const fraction of [0, 0.26, 0.49, 0.625, 0.76, 1]) {
      await moveSlider('Rate', fraction);
      valueTexts.push(getAdjustable('Rate').props['aria-valuetext']);
    }

    expect(valueTexts).toEqual(['×0.25', '×0.50', '×1.00', '×1.41', '×2.00', '×4.00']);
  });

  test('at ×2 halves the time to a note', async () => {
    const midiOutput = await renderMode('PLAY', ONE_NOTE_SCENE);
    await moveSlider('Rate', 0.75);

    const runMs = await runPlayback(300);

    expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([250]);
  });
});

describe('a finished one-shot', () => {
  /** The one-shot plays at 125 ms and finishes at 707 ms. The loop reaches no trigger. */
  const scene = {
    triggers: [createTrigger()],
    playheads: [createPlayhead(), createPlayhead({ x: 0, y: 0, looping: true })],
    settings: { rate: 4 },
  };

  test('starts again on a tap while running', async () => {
    const midiOutput = await renderMode('PLAY', scene);
    await runPlayback(800);

    await tapPlane(0.51, 0.5);
    await advanceClock(300);

    expect(getSentPitches(midiOutput)).toEqual([60, 60]);
    expect(screen.getByText('2 / 16')).toBeOnTheScreen();
  });

  test('does not take a tap while stopped, which places another playhead', async () => {
    await renderMode('PLAY', scene);
    await runPlayback(800);
    await pressControl('Stop');

    await tapPlane(0.5, 0.5);

    expect(screen.getByText('3 / 16')).toBeOnTheScreen();
  });

  test('starts again on a tap that snaps to its origin', async () => {
    await renderMode('PLAY', { ...scene, settings: { rate: 4, gridSnap: true } });
    await runPlayback(800);

    await tapPlane(0.55, 0.55);
    await advanceClock(100);

    expect(getPlayheads()).toHaveLength(2);
    expect(screen.queryByLabelText('Clear finished')).not.toBeOnTheScreen();
  });

  test('brings up Clear finished, which removes it and keeps the loops', async () => {
    await renderMode('PLAY', scene);
    await runPlayback(400);
    expect(screen.queryByLabelText('Clear finished')).not.toBeOnTheScreen();

    await advanceClock(400);
    await pressControl('Clear finished');

    expect(getPlayheads()).toMatchObject([{ looping: true }]);
    expect(screen.queryByLabelText('Clear finished')).not.toBeOnTheScreen();
  });

  test('survives Clear finished after it was changed to a loop while stopped', async () => {
    await renderMode('PLAY', {
      ...scene,
      playheads: [createPlayhead(), createPlayhead({ x: 0.2 })],
    });
    await runPlayback(800);
    await pressControls('Stop', 'EDIT');
    await tapPlane(0.2, 0.5);

    await pressControls('Loop', 'PLAY', 'Clear finished');

    expect(getPlayheads()).toMatchObject([{ x: 0.2, looping: true }]);
  });
});
