import { typeColors } from '@/theme/tokens';

import { expect, test } from './support/fixtures';
import { getRedLevel, readDiscColor, readPixelColor } from './support/pixels';
import { createStoredRows } from './support/storedRows';
import { getHeldNotes, getSentNoteOns } from '../dev/recordedNotes';
import { createLayers, createPlayhead, createTrigger } from '../dev/sceneFactories';

const ONE_NOTE_SCENE = {
  geometry: {
    triggers: [createTrigger({ x: 0.625, y: 0.5, type: 'I', lengthBeats: 4 })],
    playheads: [createPlayhead({ looping: true })],
    layers: createLayers({}),
  },
};

test('a new user builds a loop and sees its notes, one beat apart, in the monitor', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.press('MIDI', 'Desk synth', 'Snap', 'NOTE', 'Advance');
  await app.tapPlane(0.63, 0.51);
  await app.tapPlane(0.49, 0.26);
  await app.press('PLAY', 'Reach 25%', 'Reach 50%');
  await app.longPressPlane(0.5, 0.5);
  await app.press('Monitor', 'Run');

  await expect(page.getByRole('log')).toContainText(
    /Note on ch 1 D3 \(62\) vel 56.*Note on ch 1 C3 \(60\) vel 92/s
  );
  await expect
    .poll(async () => {
      const [first, second] = getSentNoteOns(await app.readRecording()).slice(-2);
      return second.timestampMs - first.timestampMs;
    })
    .toBeCloseTo(500, 2);
});

test('a trigger lights when its note is due, not when the note is sent', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ rows: createStoredRows({ scene: ONE_NOTE_SCENE }) });
  await app.getControl('Sending to Desk synth').waitFor();
  const center = await app.locatePoint(0.625, 0.5);
  const haloPoint = { x: center.x + 20, y: center.y };
  const runButton = await app.locatePoint(0.5, 0.5, app.getControl('Run'));
  await app.pauseClock();
  await page.mouse.click(runButton.x, runButton.y);

  await page.clock.runFor(480);
  const sentCountBefore = getSentNoteOns(await app.readRecording()).length;
  const redBefore = getRedLevel(await readPixelColor(page, haloPoint));
  await page.clock.runFor(90);
  const redAfter = getRedLevel(await readPixelColor(page, haloPoint));

  expect(sentCountBefore).toBe(1);
  expect(redAfter - redBefore).toBeGreaterThan(40);
});

test('Stop leaves no note held', async ({ app }) => {
  await app.launch({ rows: createStoredRows({ scene: ONE_NOTE_SCENE }) });
  await app.press('Run');
  await expect.poll(async () => getHeldNotes(await app.readRecording())).toHaveLength(1);
  await app.press('Stop');
  expect(getHeldNotes(await app.readRecording())).toEqual([]);
});

test('a muted trigger is drawn hollow', async ({ app, page }) => {
  await app.launch({ rows: createStoredRows({ scene: ONE_NOTE_SCENE }) });
  const center = await app.locatePoint(0.625, 0.5);
  await app.press('MUTE');
  await expect.poll(() => readDiscColor(page, center)).toBe(typeColors.I);
  await app.tapPlane(0.625, 0.5);
  await expect.poll(async () => getRedLevel(await readDiscColor(page, center))).toBeLessThan(40);
});
