import { screen } from '@testing-library/react-native';

import { createLayers, createTrigger } from '../../../dev/sceneFactories';
import { getAdjustable, moveSlider, pressControl, pressControls } from '../support/controls';
import { advanceClock } from '../support/fakeTime';
import { dragOnPlane, touchDial } from '../support/gestures';
import { runPlayback } from '../support/playback';
import { renderScene } from '../support/renderApp';
import { getDialAngleDeg, readPlaneColor } from '../support/timeplane';

async function openSpinMode(layerFields = {}) {
  await renderScene({
    triggers: [createTrigger({ x: 0.8, y: 0.5 })],
    layers: createLayers(layerFields),
  });
  await pressControl('SPIN');
}

function getAngleTexts() {
  return ['A', 'B'].map((layer) => getAdjustable(`Layer ${layer} angle`).props['aria-valuetext']);
}

describe('a dial', () => {
  test('turns its own layer to the bearing of the finger', async () => {
    await openSpinMode();

    const pointer = await touchDial('B', 1, 0.5);
    expect(getAngleTexts()).toEqual(['0°', '90°']);

    await pointer.moveTo(0, 1);
    expect(getAngleTexts()).toEqual(['0°', '225°']);
  });

  test('moves the triggers on the plane while stopped', async () => {
    await openSpinMode();

    await touchDial('A', 1, 0.5);

    expect(await readPlaneColor(0.5, 0.8)).toBe('#FF7A59');
  });

  test('ignores a finger on its center', async () => {
    await openSpinMode();

    await touchDial('A', 0.55, 0.5);

    expect(getAngleTexts()).toEqual(['0°', '0°']);
  });

  test('holds a spinning layer, which spins on from there after the release', async () => {
    await openSpinMode({ A: { speedDegPerSec: 20 } });
    await runPlayback(200);

    const pointer = await touchDial('A', 0.5, 1);
    await advanceClock(500);
    expect(getDialAngleDeg('A')).toBe(180);

    await pointer.release();
    // The spin resumes at the scheduler's horizon, 80 ms ahead.
    await advanceClock(80 + 500);
    expect(getDialAngleDeg('A')).toBe(190);
  });

  test('releases its layer when the mode changes under the finger', async () => {
    await openSpinMode({ A: { speedDegPerSec: 20 } });
    await touchDial('A', 0.5, 1);

    await pressControls('NOTE', 'SPIN');
    await runPlayback(500);

    expect(getDialAngleDeg('A')).toBe(190);
  });
});

describe('a drag on the plane', () => {
  test.each([
    ['from the handle of A turns A', [0.5, 0.03], ['90°', '0°']],
    ['from the handle of B turns B', [0.5, 0.08], ['0°', '90°']],
    ['away from the handles turns nothing', [0.8, 0.5], ['0°', '0°']],
  ])('%s', async (_title, startPoint, expectedAngles) => {
    await openSpinMode();

    await dragOnPlane(startPoint, [0.9, 0.5]);

    expect(getAngleTexts()).toEqual(expectedAngles);
  });
});

describe('a speed slider', () => {
  test('spins its layer only while running, and the dial follows', async () => {
    await openSpinMode();
    await moveSlider('Layer B speed', 1 / 3);
    expect(screen.getByText('-20 °/s')).toBeOnTheScreen();

    await advanceClock(500);
    await runPlayback(500);

    expect([getDialAngleDeg('A'), getDialAngleDeg('B')]).toEqual([0, 350]);
  });

  test('has a detent at 0', async () => {
    await openSpinMode({ A: { speedDegPerSec: 30 } });

    await moveSlider('Layer A speed', 62 / 120);

    expect(getAdjustable('Layer A speed')).toHaveAccessibilityValue({ now: 0 });
  });
});

test('Reset returns both angles and both speeds to 0', async () => {
  await openSpinMode({
    A: { angleDeg: 45, speedDegPerSec: 30 },
    B: { angleDeg: 200, speedDegPerSec: -10 },
  });

  await pressControl('Reset');

  expect(getAngleTexts()).toEqual(['0°', '0°']);
  expect(screen.getAllByText('0 °/s')).toHaveLength(2);
});
