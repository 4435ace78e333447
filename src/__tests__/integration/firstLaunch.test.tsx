import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getSentNoteOns } from '../../../dev/recordedNotes';
import { pressControl, pressControls } from '../support/controls';
import { PHONE, setAppState, setWindowSize } from '../support/device';
import { tapPlane } from '../support/gestures';
import { ONE_NOTE_SCENE, runPlayback } from '../support/playback';
import { relaunchApp, renderApp, renderScene } from '../support/renderApp';
import { getPlaneContents } from '../support/timeplane';

const SMALL_SCREEN_TITLE = 'Best on a full-size tablet';

function canReceiveTouches({ type, props, parent }) {
  const style = typeof type === 'string' ? StyleSheet.flatten(props.style) : undefined;
  return style?.pointerEvents !== 'none' && (parent === null || canReceiveTouches(parent));
}

describe('hints', () => {
  test('lead from a trigger to a playhead, an output and Run, and then end', async () => {
    await renderApp();
    expect(screen.getByText('Tap anywhere to place a note')).toBeOnTheScreen();

    await tapPlane(0.6, 0.5);
    expect(screen.getByText('Next, add a playhead in PLAY')).toBeOnTheScreen();

    await pressControl('PLAY');
    expect(screen.getByText('Tap for one wave, hold for a loop')).toBeOnTheScreen();

    await tapPlane(0.5, 0.5);
    expect(screen.getByText('Next, choose an output in MIDI')).toBeOnTheScreen();

    await pressControls('MIDI', 'Desk synth');
    expect(screen.getByText('Press Run to start the waves')).toBeOnTheScreen();

    await pressControls('Run', 'Stop');
    expect(screen.queryByText('Press Run to start the waves')).not.toBeOnTheScreen();
  });

  test.each([
    ['PLAY', 'Tap to place a playhead'],
    ['EDIT', 'Nothing to edit yet'],
    ['MUTE', 'Nothing to mute yet'],
  ])('the empty plane in %s reads "%s"', async (mode, text) => {
    await renderApp();

    await pressControl(mode);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['Tap anywhere to place a note', {}],
    ['Press Run to start the waves', ONE_NOTE_SCENE],
  ])('"%s" lets touches through to the plane', async (text, scene) => {
    await renderScene(scene);

    expect(canReceiveTouches(screen.getByText(text))).toBe(false);
    expect(canReceiveTouches(screen.getByLabelText(/^Timeplane/))).toBe(true);
  });
});

describe('examples', () => {
  test.each(['Spiral', 'Canon', 'Pinwheel', 'Orbits'])(
    '%s loads from the empty plane and plays',
    async (name) => {
      const { midiOutput } = await renderScene();

      await pressControls('Start from an example', name);
      await runPlayback(1500);

      expect(screen.getByRole('alert', { name: `“${name}” loaded` })).toBeOnTheScreen();
      expect(getSentNoteOns(midiOutput)[0]).toMatchObject({ channel: 1 });
    }
  );

  test('an example chosen in EDIT replaces the scene until Undo', async () => {
    await renderScene(ONE_NOTE_SCENE);

    await pressControls('EDIT', 'Start from an example', 'Canon');
    expect(getPlaneContents()).toMatch(/, 3 playheads$/);

    await pressControl('Undo');
    expect(getPlaneContents()).toBe('1 trigger, 1 playhead');
  });

  test('Cancel closes the picker and loads nothing', async () => {
    await renderApp();

    await pressControls('Start from an example', 'Cancel');

    expect(screen.queryByLabelText('Spiral')).not.toBeOnTheScreen();
    expect(getPlaneContents()).toBe('0 triggers, 0 playheads');
  });
});

describe('the small-screen notice', () => {
  test('appears once when the shortest side is under 700 pt', async () => {
    const app = await renderApp({ windowSize: { width: 1100, height: 699 } });
    expect(screen.getByRole('heading', { name: SMALL_SCREEN_TITLE })).toBeOnTheScreen();

    await pressControl('Got it');
    await setAppState('background');
    await relaunchApp(app);

    expect(screen.queryByText(SMALL_SCREEN_TITLE)).not.toBeOnTheScreen();
  });

  test('does not appear at 700 pt', async () => {
    await renderApp({ windowSize: { width: 1100, height: 700 } });

    expect(screen.queryByText(SMALL_SCREEN_TITLE)).not.toBeOnTheScreen();
  });

  test('does not appear when the window shrinks after launch', async () => {
    await renderApp();

    await setWindowSize(PHONE);

    expect(screen.queryByText(SMALL_SCREEN_TITLE)).not.toBeOnTheScreen();
  });
});
