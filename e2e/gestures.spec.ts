import { typeColors } from '@/theme/tokens';

import { expect, test } from './support/fixtures';
import { readDiscColor } from './support/pixels';
import { createStoredRows } from './support/storedRows';
import { createLayers, createTrigger } from '../dev/sceneFactories';

test('a trigger dragged on a spinning layer stays under the resting finger', async ({
  app,
  page,
}) => {
  const geometry = {
    triggers: [createTrigger({ x: 0.5, y: 0.5, type: 'V' })],
    playheads: [],
    layers: createLayers({ A: { angleDeg: 70, speedDegPerSec: 60 } }),
  };
  await app.launch({ rows: createStoredRows({ scene: { geometry } }) });
  await app.press('EDIT', 'Run');
  const end = await app.locatePoint(0.8, 0.3);
  await app.beginDrag([await app.locatePoint(0.5, 0.5)], [end]);
  await page.waitForTimeout(1500);
  expect(await readDiscColor(page, end)).toBe(typeColors.V);
});

test('the dial turns its layer', async ({ app }) => {
  await app.launch();
  await app.press('SPIN');
  const dial = app.getControl('Layer B angle');
  await app.beginDrag(
    [await app.locatePoint(0.5, 0.1, dial)],
    [await app.locatePoint(0.9, 0.5, dial)]
  );
  await app.endDrag();
  await expect(dial.locator('input')).toHaveValue('90°');
});

test('the dial follows a spinning layer', async ({ app }) => {
  const geometry = {
    triggers: [],
    playheads: [],
    layers: createLayers({ A: { speedDegPerSec: 20 } }),
  };
  await app.launch({ rows: createStoredRows({ scene: { geometry } }) });
  await app.press('SPIN', 'Run');
  await expect(app.getControl('Layer A angle').locator('input')).toHaveValue(/^\d{2,3}°$/);
});

test('a handle on the plane turns its layer', async ({ app }) => {
  await app.launch();
  await app.press('SPIN');
  await app.getControl('Layer A angle').waitFor();
  await app.beginDrag([await app.locatePoint(0.5, 0.03)], [await app.locatePoint(0.03, 0.5)]);
  await app.endDrag();
  await expect(app.getControl('Layer A angle')).toHaveAttribute('aria-valuenow', '270');
});

test('the rate slider snaps to a detent', async ({ app }) => {
  await app.launch();
  await app.press('PLAY');
  const slider = app.getControl('Rate');
  await app.beginDrag(
    [await app.locatePoint(0.5, 0.5, slider)],
    [await app.locatePoint(0.745, 0.5, slider)]
  );
  await app.endDrag();
  await expect(slider).toHaveAttribute('aria-valuetext', '×2.00');
});

test('two MOD sliders move at once', async ({ app }) => {
  await app.launch({ rows: createStoredRows({}) });
  await app.press('MOD');
  const first = app.getControl('Mod wheel, channel 1');
  const tenth = app.getControl('Mod wheel, channel 10');
  await app.beginDrag(
    [await app.locatePoint(0.5, 0.9, first), await app.locatePoint(0.5, 0.9, tenth)],
    [await app.locatePoint(0.5, 0.05, first), await app.locatePoint(0.5, 0.66, tenth)]
  );
  await app.endDrag();

  const readLastValues = async () => {
    const { messages } = await app.readRecording();
    return Object.fromEntries(messages.map(({ bytes }) => [bytes[0], bytes.slice(1)]));
  };
  await expect.poll(readLastValues).toEqual({ 0xb0: [1, 127], 0xb9: [1, 32] });
});

test('two fingers place two triggers', async ({ app }) => {
  await app.launch();
  await app.press('Type II');
  await app.dispatchTouch('touchStart', [
    await app.locatePoint(0.2, 0.2),
    await app.locatePoint(0.7, 0.4),
  ]);
  await app.endDrag();
  await expect(app.getTimeplane()).toHaveAccessibleName('Timeplane, 2 triggers, 0 playheads');
});

test('a trigger on the edge takes a tap on its outer half', async ({ app, page }) => {
  const geometry = { triggers: [createTrigger({ x: 1 })], playheads: [], layers: createLayers({}) };
  await app.launch({ rows: createStoredRows({ scene: { geometry } }) });
  await app.press('MUTE');
  await page.getByText('0 muted').waitFor();
  await app.tapPlane(1.01, 0.5);
  await expect(page.getByText('1 muted')).toBeVisible();
});
