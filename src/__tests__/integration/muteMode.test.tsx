import { screen } from '@testing-library/react-native';

import { createLayers, createPlayhead, createTrigger } from '../../../dev/sceneFactories';
import { pressControl } from '../support/controls';
import { getPlaneSize, tapPlane } from '../support/gestures';
import { getSentPitches, ONE_NOTE_SCENE, runPlayback } from '../support/playback';
import { renderMode } from '../support/renderApp';

/** Plays pitches 60, 62 and 60 within 600 ms. Only the last is on layer B. */
const SCENE = {
  triggers: [
    createTrigger({ x: 0.55, y: 0.5 }),
    createTrigger({ x: 0.4, y: 0.5, type: 'II' }),
    createTrigger({ x: 0.5, y: 0.65, layer: 'B' }),
  ],
  playheads: [createPlayhead()],
};

test('a second tap unmutes a trigger', async () => {
  await renderMode('MUTE', SCENE);

  await tapPlane(0.4, 0.5);
  expect(screen.getByText('1 muted')).toBeOnTheScreen();

  await tapPlane(0.4, 0.5);
  expect(screen.getByText('0 muted')).toBeOnTheScreen();
});

test('a trigger takes taps within 22 pt of its center', async () => {
  await renderMode('MUTE', SCENE);

  await tapPlane(0.4 - 23 / getPlaneSize(), 0.5);
  expect(screen.getByText('0 muted')).toBeOnTheScreen();

  await tapPlane(0.4 - 21 / getPlaneSize(), 0.5);
  expect(screen.getByText('1 muted')).toBeOnTheScreen();
});

test('a trigger on a spinning layer is tapped where it is drawn', async () => {
  await renderMode('MUTE', {
    triggers: [createTrigger({ x: 0.9, y: 0.5 })],
    layers: createLayers({ A: { speedDegPerSec: 60 } }),
  });
  await runPlayback(1500);

  await tapPlane(0.5, 0.9);

  expect(screen.getByText('1 muted')).toBeOnTheScreen();
});

test.each([
  ['Mute type I', [62]],
  ['Mute layer B', [60, 62]],
])('%s leaves the pitches %j', async (name, expectedPitches) => {
  const midiOutput = await renderMode('MUTE', SCENE);

  await pressControl(name);
  await runPlayback(700);

  expect(screen.getByRole('checkbox', { name })).toBeChecked();
  expect(getSentPitches(midiOutput)).toEqual(expectedPitches);
});

test('a partly muted type is muted whole by one press, and unmuted by the next', async () => {
  await renderMode('MUTE', SCENE);
  await tapPlane(0.55, 0.5);
  expect(screen.getByLabelText('Mute type I')).toHaveTextContent(/1\/2/);

  await pressControl('Mute type I');
  expect(screen.getByLabelText('Mute type I')).toHaveTextContent(/0\/2/);

  await pressControl('Mute type I');
  expect(screen.getByLabelText('Mute type I')).toHaveTextContent(/2\/2/);
});

test('controls with nothing to act on are disabled', async () => {
  await renderMode('MUTE', ONE_NOTE_SCENE);

  expect(screen.getByLabelText('Unmute all')).toBeDisabled();
  expect(screen.getByLabelText('Mute type II')).toBeDisabled();
  expect(screen.getByLabelText('Mute layer B')).toBeDisabled();
});

test('one tap mutes all the triggers that are stacked on one point', async () => {
  await renderMode('MUTE', { triggers: [createTrigger(), createTrigger({ type: 'III' })] });

  await tapPlane(0.625, 0.5);

  expect(screen.getByText('2 muted')).toBeOnTheScreen();
});
