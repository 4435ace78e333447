import { screen } from '@testing-library/react-native';

import { createPlayhead } from '../../../dev/sceneFactories';
import { getAdjustable, pressControl } from '../support/controls';
import { advanceClock } from '../support/fakeTime';
import { touchModSlider } from '../support/gestures';
import { renderMode } from '../support/renderApp';

function getSentBytes(midiOutput) {
  return midiOutput.messages.map(({ bytes }) => bytes);
}

test('a slider sends CC 1 on its own channel, whatever the channel offset', async () => {
  const midiOutput = await renderMode('MOD', { settings: { channelOffset: 5 } });

  await touchModSlider(3, 1);

  expect(getSentBytes(midiOutput)).toEqual([[0xb2, 1, 127]]);
  expect(getAdjustable('Mod wheel, channel 3')).toHaveAccessibilityValue({ now: 127 });
});

test('two sliders move at once, and each ends on its final value', async () => {
  const midiOutput = await renderMode('MOD');
  const firstPointer = await touchModSlider(1, 1);
  const secondPointer = await touchModSlider(16, 0.501);

  await firstPointer.moveTo(0.4);
  await secondPointer.moveTo(1.2);
  await firstPointer.moveTo(-0.2);
  await advanceClock(15);

  expect(getSentBytes(midiOutput)).toEqual([
    [0xb0, 1, 127],
    [0xbf, 1, 64],
    [0xb0, 1, 0],
    [0xbf, 1, 127],
  ]);
});

test('stored values are shown but not sent', async () => {
  const midiOutput = await renderMode('MOD', { settings: { modValues: Array(16).fill(40) } });

  expect(screen.getAllByRole('adjustable', { value: { now: 40 } })).toHaveLength(16);
  expect(midiOutput.messages).toEqual([]);
});

test('Reset sends 0 on the raised channels only', async () => {
  const midiOutput = await renderMode('MOD', {
    settings: { modValues: Array(16).fill(0).with(1, 90) },
  });

  await pressControl('Reset all to 0');

  expect(getSentBytes(midiOutput)).toEqual([[0xb1, 1, 0]]);
});

test('the panel names the channels in use, after the offset', async () => {
  await renderMode('MOD', {
    playheads: [createPlayhead({ channelOpts: [1, 4, 16, 'mute'] })],
    settings: { channelOffset: 1 },
  });

  expect(screen.getByText('Channels 1, 2 and 5 are in use')).toBeOnTheScreen();
});
