import { MODE_LABELS } from './support/AppPage';
import { installCounters, measureCounters } from './support/counters';
import { expect, test } from './support/fixtures';
import { createStoredRows } from './support/storedRows';
import { createRandomScene } from '../dev/sceneFactories';

const scene = createRandomScene({ seed: 'rendering', triggerCount: 24, playheadCount: 2 });

test.beforeEach(async ({ app, page }) => {
  await installCounters(page);
  await app.launch({ rows: createStoredRows({ scene }) });
});

test('every mode draws steady playback without a React commit', async ({ app, page }) => {
  await app.press('Run');
  for (const label of MODE_LABELS) {
    await app.press(label);
    await expect(async () => {
      const { commitCount, drawCount } = await measureCounters(page, 1500);
      expect(commitCount).toBe(0);
      expect(drawCount).toBeGreaterThan(0);
    }, label).toPass({ timeout: 10_000 });
  }
});

test('nothing is redrawn while stopped and untouched', async ({ app, page }) => {
  await app.press('Run', 'Stop');
  await expect.poll(() => measureCounters(page, 1500)).toEqual({ commitCount: 0, drawCount: 0 });
});

test('playback continues through a resize to portrait', async ({ app, page }) => {
  await app.press('Run');
  await page.setViewportSize({ width: 820, height: 1180 });
  const readMessageCount = async () => (await app.readRecording()).messages.length;
  await expect.poll(readMessageCount).toBeGreaterThan(await readMessageCount());
  await expect(app.getControl('Stop')).toBeInViewport();
});
