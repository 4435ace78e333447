import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useEditorStore } from '@/stores/editorStore';

import { getHeldNotes, getSentNoteMessages } from '../../../dev/recordedNotes';
import { pressControl, pressControls } from '../support/controls';
import {
  activateKeepAwakeSpy,
  deactivateKeepAwakeSpy,
  describeOnPlatform,
  PHONE,
  PORTRAIT_TABLET,
  pressBackButton,
  setAppState,
  setWindowSize,
} from '../support/device';
import { advanceClock, runAction } from '../support/fakeTime';
import { tapPlane } from '../support/gestures';
import {
  getNoteOffsetsMs,
  getSentPitches,
  LONG_NOTE_SCENE,
  ONE_NOTE_SCENE,
  REPEATING_NOTE_SCENE,
  runPlayback,
} from '../support/playback';
import { relaunchApp, renderApp, renderScene } from '../support/renderApp';
import { getPlaneContents, getTriggers, matchPoint } from '../support/timeplane';

describe('keep-awake', () => {
  test('the screen stays awake from Run to Stop', async () => {
    await renderApp();
    expect(activateKeepAwakeSpy).not.toHaveBeenCalled();

    await pressControl('Run');
    expect(activateKeepAwakeSpy.mock.calls).toEqual([['playback']]);
    expect(deactivateKeepAwakeSpy).not.toHaveBeenCalled();

    await pressControl('Stop');
    expect(deactivateKeepAwakeSpy.mock.calls).toEqual([['playback']]);
  });
});

describe('app state', () => {
  test('the background stops playback and leaves no note held', async () => {
    const { midiOutput } = await renderScene(LONG_NOTE_SCENE);
    await runPlayback(600);
    expect(getHeldNotes(midiOutput)).toHaveLength(1);

    await setAppState('background');

    expect(getHeldNotes(midiOutput)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Run' })).toBeOnTheScreen();
  });

  test('playback continues while the app is inactive', async () => {
    const { midiOutput } = await renderScene(ONE_NOTE_SCENE);
    const runMs = await runPlayback(100);

    await setAppState('inactive');
    await advanceClock(500);

    expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([500]);
  });

  test.each(['background', 'inactive'])('the state %s saves at once', async (status) => {
    const app = await renderApp();
    await tapPlane(0.3, 0.3);

    await setAppState(status);
    await relaunchApp(app);

    expect(getPlaneContents()).toBe('1 trigger, 0 playheads');
  });
});

describe('a resize', () => {
  test('during playback moves no note', async () => {
    const { midiOutput } = await renderScene(REPEATING_NOTE_SCENE);
    const runMs = await runPlayback(600);

    await setWindowSize(PORTRAIT_TABLET);
    await advanceClock(600);
    await setWindowSize(PHONE);
    await advanceClock(600);

    expect(getNoteOffsetsMs(midiOutput, runMs)).toEqual([500, 1500]);
    expect(getNoteOffsetsMs(midiOutput, runMs, 'off')).toEqual([750, 1750]);
  });

  test('scales touches to the new plane', async () => {
    await renderApp();

    await setWindowSize(PHONE);
    await tapPlane(0.9, 0.1);

    expect(getTriggers()).toMatchObject([matchPoint(0.9, 0.1)]);
  });

  test('to a phone removes the bars and keeps Undo', async () => {
    await renderApp();
    expect(screen.getByLabelText('120 BPM')).toBeOnTheScreen();

    await setWindowSize(PHONE);

    expect(screen.queryByLabelText('120 BPM')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

describe('the crash screen', () => {
  async function crashDuringNote() {
    const { midiOutput } = await renderScene(LONG_NOTE_SCENE);
    await runPlayback(600);
    // React logs the error that the boundary catches.
    console.error.mockImplementationOnce(() => {});
    await runAction(() => useEditorStore.setState({ mode: 'unknown' }));
    return midiOutput;
  }

  test('appears after a render error, and the held note is released', async () => {
    const midiOutput = await crashDuringNote();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(getSentNoteMessages(midiOutput)).toMatchObject([{ kind: 'on' }, { kind: 'off' }]);
  });

  test('Restart returns to the scene, which plays again', async () => {
    const midiOutput = await crashDuringNote();

    await pressControl('Restart');
    await runPlayback(600);

    expect(getPlaneContents()).toBe('1 trigger, 1 playhead');
    expect(getSentPitches(midiOutput)).toEqual([60, 60]);
  });
});

describeOnPlatform('android', 'the back button', () => {
  beforeEach(() => {
    jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  });

  test.each([
    ['the example picker', ['Start from an example'], 'Examples'],
    ['the name dialog', ['WRITE', 'Slot 1, empty'], 'Save to slot 1'],
  ])('closes %s', async (_dialog, labels, title) => {
    await renderApp();
    await pressControls(...labels);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

    await pressBackButton();

    expect(screen.queryByRole('heading', { name: title })).not.toBeOnTheScreen();
    expect(BackHandler.exitApp).not.toHaveBeenCalled();
  });

  test('closes a dialog, then the selection, and only then leaves the app', async () => {
    await renderScene(ONE_NOTE_SCENE);
    await pressControl('EDIT');
    await tapPlane(0.625, 0.5);
    // The fields of a selection have no control that opens a dialog.
    await runAction(() => useEditorStore.setState({ isExamplePickerOpen: true }));

    await pressBackButton();
    expect(screen.getByRole('heading')).toHaveTextContent('Trigger');

    await pressBackButton();
    expect(screen.getByRole('heading')).toHaveTextContent('Edit');
    expect(BackHandler.exitApp).not.toHaveBeenCalled();

    await pressBackButton();
    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });
});
