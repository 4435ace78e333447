const FADE_TIMEOUT_MS = 600;

/** Writes `screenshots/<width>x<height>/<name>.png` once the views have faded in. */
export async function saveScreenshot(page, name) {
  const { width, height } = page.viewportSize();
  await page.waitForTimeout(FADE_TIMEOUT_MS);
  await page.screenshot({
    path: `screenshots/${width}x${height}/${name}.png`,
    style: '[aria-label="Monitor"] { visibility: hidden }',
  });
}
