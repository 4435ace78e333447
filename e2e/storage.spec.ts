import { ROW_KEYS } from '@/storage/rowKeys';

import { expect, test } from './support/fixtures';

test('the scene survives a reload', async ({ app }) => {
  await app.launch();
  await app.press('ROOT', 'Root D3', 'NOTE', 'Type II');
  await app.tapPlane(0.3, 0.3);
  await expect.poll(() => app.readStoredRow(ROW_KEYS.geometry)).not.toBeNull();
  await expect.poll(() => app.readStoredRow(ROW_KEYS.pitch)).not.toBeNull();

  await app.relaunch();
  await expect(app.getTimeplane()).toHaveAccessibleName('Timeplane, 1 trigger, 0 playheads');
  await expect(app.getControl('I plays D3')).toBeVisible();
});

test('the settings and the chosen output survive a reload', async ({ app }) => {
  await app.launch();
  await app.press('MIDI', 'Pocket keys', 'EDIT', 'Increase BPM');
  await expect.poll(async () => (await app.readStoredRow(ROW_KEYS.settings))?.bpm).toBe(121);

  await app.relaunch();
  await expect(app.getControl('121 BPM')).toBeVisible();
  await expect(app.getControl('Sending to Pocket keys')).toBeVisible();
});

test('a preset survives a reload', async ({ app, page }) => {
  await app.launch();
  await app.press('Type III');
  await app.tapPlane(0.3, 0.3);
  await app.press('WRITE', 'Slot 3, empty');
  await app.getControl('Preset name').fill('Café <b>nuit</b> 🎹');
  await app.press('Save');
  await page.getByLabel(/^Slot 3, Café/).waitFor();

  await app.relaunch();
  await app.press('READ', /^Slot 3, Café <b>nuit<\/b> 🎹/);
  await expect(page.getByRole('dialog')).toContainText('1 trigger · 0 playheads · root C3');
});

test('the second tap of a double tap does not confirm an erase', async ({ app, page }) => {
  await page.clock.install();
  await app.launch();
  await app.press('WRITE', 'Slot 1, empty', 'Save', 'WRITE', /^Slot 1, Preset 1/);
  const eraseButton = await app.locatePoint(0.5, 0.5, app.getControl('Erase'));
  await app.press('Cancel');
  const slot = await app.locatePoint(0.5, 0.5, app.getControl(/^Slot 1,/));

  await app.pauseClock();
  await page.mouse.click(slot.x, slot.y);
  await page.clock.runFor(150);
  await page.mouse.click(eraseButton.x, eraseButton.y);
  await page.clock.runFor(500);

  await expect(page.getByRole('dialog')).toContainText('Erase “Preset 1”?');
  expect(await app.readStoredRow(ROW_KEYS.getPresetKey(0))).toMatchObject({ name: 'Preset 1' });
});
