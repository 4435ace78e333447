import { screen } from '@testing-library/react-native';

import { createLayers, createTrigger } from '../../../dev/sceneFactories';
import { pressControls } from '../support/controls';
import { hapticImpactSpy } from '../support/device';
import { advanceToNextToast } from '../support/fakeTime';
import { tapPlane, touchPlane } from '../support/gestures';
import { renderApp, renderScene } from '../support/renderApp';
import { getPlaneContents, getTriggers, matchPoint, readPlaneColor } from '../support/timeplane';

describe('placing a trigger', () => {
  test('a tap places one with the chosen type, layer and length', async () => {
    await renderApp();
    await pressControls('Type V', 'Layer B', 'Note length 1 bar');

    await tapPlane(0.33, 0.61);

    expect(getTriggers()).toMatchObject([
      { ...matchPoint(0.33, 0.61), type: 'V', layer: 'B', lengthBeats: 4 },
    ]);
  });

  test('a placement is confirmed by the counter and a light haptic', async () => {
    await renderApp();

    await tapPlane(0.3, 0.3);

    expect(screen.getByText('1 / 256')).toBeOnTheScreen();
    expect(hapticImpactSpy.mock.calls).toEqual([['light']]);
  });

  test('two fingers at once place two', async () => {
    await renderApp();
    const firstPointer = await touchPlane(0.2, 0.2);
    const secondPointer = await touchPlane(0.8, 0.8);

    await firstPointer.release();
    await secondPointer.release();

    expect(getTriggers()).toMatchObject([matchPoint(0.2, 0.2), matchPoint(0.8, 0.8)]);
  });

  test('a touch that the system cancels places nothing', async () => {
    await renderApp();
    const pointer = await touchPlane(0.2, 0.2);

    await pointer.cancel();
    await pointer.release();

    expect(getPlaneContents()).toBe('0 triggers, 0 playheads');
  });

  test('on a rotated layer it is drawn under the finger', async () => {
    await renderScene({ layers: createLayers({ A: { angleDeg: 30 } }) });

    await tapPlane(0.8, 0.3);

    expect(await readPlaneColor(0.8, 0.3)).toBe('#FF7A59');
  });

  test('snap uses the grid size chosen in EDIT', async () => {
    await renderApp();
    await pressControls('Snap', 'EDIT', 'Grid 16 × 16', 'NOTE');

    await tapPlane(0.33, 0.61);

    expect(getTriggers()).toMatchObject([{ x: 0.3125, y: 0.625 }]);
  });

  test('taps beyond 256 show one "Limit reached" and place nothing', async () => {
    await renderScene({ triggers: Array.from({ length: 256 }, () => createTrigger()) });

    await tapPlane(0.2, 0.2);
    await advanceToNextToast();
    await tapPlane(0.3, 0.3);
    await advanceToNextToast();

    expect(screen.getAllByRole('alert', { name: 'Limit reached' })).toHaveLength(1);
    expect(screen.getByText('256 / 256')).toBeOnTheScreen();
    expect(hapticImpactSpy).not.toHaveBeenCalled();
  });
});

describe('Advance', () => {
  test('moves from VII to I and skips T', async () => {
    await renderApp();
    await pressControls('Type VI', 'Advance');

    for (const x of [0.1, 0.2, 0.3]) await tapPlane(x, 0.5);

    expect(getTriggers().map(({ type }) => type)).toEqual(['VI', 'VII', 'I']);
    expect(screen.getByRole('radio', { name: 'Type II' })).toBeChecked();
  });

  test('is off by default, so the type stays', async () => {
    await renderApp();

    await tapPlane(0.1, 0.5);

    expect(screen.getByRole('radio', { name: 'Type I' })).toBeChecked();
  });
});
