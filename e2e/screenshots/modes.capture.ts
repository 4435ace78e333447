import { createSampleRows } from './sampleRows';
import { saveScreenshot } from './saveScreenshot';
import { MODE_LABELS } from '../support/AppPage';
import { test } from '../support/fixtures';

const VIEWPORTS = [
  { width: 1366, height: 1024 },
  { width: 1180, height: 820 },
  { width: 1280, height: 800 },
  { width: 1024, height: 768 },
  { width: 844, height: 390 },
  { width: 667, height: 375 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
  { width: 852, height: 393, insets: { left: 59, right: 59, bottom: 21 } },
];

for (const { width, height, insets = {} } of VIEWPORTS) {
  test(`every mode at ${width} × ${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await app.launch({ rows: createSampleRows() });
    await app.press('Run');
    for (const label of MODE_LABELS) {
      await app.press(label);
      await saveScreenshot(page, `mode-${label.toLowerCase()}`);
    }
  });
}
