import { screen } from '@testing-library/react-native';

import { createLayers } from '../../../dev/sceneFactories';
import { holdControl, pressControl, pressControls } from '../support/controls';
import { PHONE } from '../support/device';
import { advanceClock, advanceToNextToast } from '../support/fakeTime';
import { dragOnPlane, tapPlane } from '../support/gestures';
import { ONE_NOTE_SCENE, runPlayback } from '../support/playback';
import { renderApp, renderScene } from '../support/renderApp';
import { getDialAngleDeg, getPlaneContents, getTriggers, matchPoint } from '../support/timeplane';

describe('the history buttons', () => {
  test('undo and redo a placement', async () => {
    await renderApp();
    await tapPlane(0.3, 0.3);

    await pressControl('Undo');
    expect(getPlaneContents()).toBe('0 triggers, 0 playheads');

    await pressControl('Redo');
    expect(getPlaneContents()).toBe('1 trigger, 0 playheads');
  });

  test('are disabled with no step to take', async () => {
    await renderApp();

    await tapPlane(0.3, 0.3);
    expect(screen.getByLabelText('Redo')).toBeDisabled();

    await pressControl('Undo');
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  test('one drag is one undo step', async () => {
    await renderScene(ONE_NOTE_SCENE);
    await pressControl('EDIT');
    await dragOnPlane([0.625, 0.5], [0.7, 0.6], [0.8, 0.7], [0.9, 0.8]);
    expect(getTriggers()).toMatchObject([matchPoint(0.9, 0.8)]);

    await pressControl('Undo');

    expect(getTriggers()).toMatchObject([{ x: 0.625, y: 0.5 }]);
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  test('one hold of a stepper is one undo step', async () => {
    await renderScene({ windowSize: PHONE });
    await pressControl('ROOT');
    await holdControl('Increase root', 600);
    expect(screen.getByText('MIDI note 63')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('MIDI note 60')).toBeOnTheScreen();
  });

  test('undoing a pitch edit does not rewind a spinning layer', async () => {
    await renderScene({ layers: createLayers({ A: { speedDegPerSec: 20 } }) });
    await pressControls('PITCH', 'Type I octaves +1', 'SPIN');
    await runPlayback(1000);

    await pressControl('Undo');
    await advanceClock(500);

    expect(screen.getByLabelText('I plays C3')).toBeOnTheScreen();
    expect(getDialAngleDeg('A')).toBe(30);
  });

  test('undoing the placement of the selected object clears the selection', async () => {
    await renderApp();
    await tapPlane(0.3, 0.3);
    await pressControl('EDIT');
    await tapPlane(0.3, 0.3);
    expect(screen.getByRole('heading')).toHaveTextContent('Trigger');

    await pressControls('Undo', 'Redo');

    expect(screen.getByRole('heading')).toHaveTextContent('Edit');
  });
});

describe('the toast of a deletion', () => {
  test.each([
    {
      label: 'Delete trigger',
      tapX: 0.625,
      title: 'Trigger deleted',
      remainder: '0 triggers, 1 playhead',
    },
    {
      label: 'Delete playhead',
      tapX: 0.5,
      title: 'Playhead deleted',
      remainder: '1 trigger, 0 playheads',
    },
    { label: 'Clear triggers', title: 'Triggers cleared', remainder: '0 triggers, 1 playhead' },
    { label: 'Clear playheads', title: 'Playheads cleared', remainder: '1 trigger, 0 playheads' },
    { label: 'Clear all', title: 'Plane cleared', remainder: '0 triggers, 0 playheads' },
  ])('undoes $label', async ({ label, tapX, title, remainder }) => {
    await renderScene(ONE_NOTE_SCENE);
    await pressControl('EDIT');
    if (tapX) await tapPlane(tapX, 0.5);
    await pressControl(label);
    await advanceToNextToast();
    expect(getPlaneContents()).toBe(remainder);

    await pressControl(`Undo: ${title}`);

    expect(getPlaneContents()).toBe('1 trigger, 1 playhead');
  });

  test('stops offering Undo after the next edit', async () => {
    await renderScene(ONE_NOTE_SCENE);
    await pressControls('EDIT', 'Clear triggers');
    await advanceToNextToast();

    await dragOnPlane([0.5, 0.5], [0.2, 0.2]);

    expect(screen.getByLabelText('Undo: Triggers cleared')).toBeDisabled();
  });
});
