export const MODE_LABELS = [
  'PLAY',
  'NOTE',
  'EDIT',
  'MUTE',
  'ROOT',
  'PITCH',
  'SPIN',
  'MIDI',
  'WRITE',
  'READ',
  'MOD',
];

/** Drives the preview's production export with real pointer input. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  /** Without `rows`, this is the first launch after installation. */
  async launch({ rows, platform = 'ios' } = {}) {
    await this.page.goto(`/#${platform}`);
    await this.getControl('Run').waitFor();
    if (!rows) return;
    await this.page.evaluate(async (entries) => {
      for (const [key, text] of entries) {
        await globalThis.isochronPreview.keyValueStore.setItemAsync(key, text);
      }
    }, Object.entries(rows));
    await this.relaunch();
  }

  async relaunch() {
    await this.page.reload();
    await this.getControl('Run').waitFor();
  }

  /** Requires `page.clock.install()` before the launch. */
  async pauseClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 60_000);
  }

  getControl(label) {
    return this.page.getByLabel(label, { exact: true }).last();
  }

  getTimeplane() {
    return this.page.getByLabel(/^Timeplane/);
  }

  async press(...labels) {
    for (const label of labels) await this.getControl(label).click();
  }

  /** Returns the page position at fractions `x` and `y` of the box of `locator`. */
  async locatePoint(x, y, locator = this.getTimeplane()) {
    const box = await locator.boundingBox();
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  async tapPlane(x, y) {
    const point = await this.locatePoint(x, y);
    await this.page.touchscreen.tap(point.x, point.y);
  }

  async longPressPlane(x, y) {
    const point = await this.locatePoint(x, y);
    await this.page.mouse.click(point.x, point.y, { delay: 1200 });
  }

  /** `points` holds the page position of every finger that is down after the event. */
  async dispatchTouch(type, points) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Puts a finger on each of `starts`, moves them to `ends` together, and leaves them down. */
  async beginDrag(starts, ends, stepCount = 8) {
    await this.dispatchTouch('touchStart', starts);
    for (let step = 1; step <= stepCount; step++) {
      const points = starts.map(({ x, y }, index) => ({
        x: x + ((ends[index].x - x) * step) / stepCount,
        y: y + ((ends[index].y - y) * step) / stepCount,
      }));
      await this.dispatchTouch('touchMove', points);
    }
  }

  async endDrag() {
    await this.dispatchTouch('touchEnd', []);
  }

  /** Flips switches of the MIDI monitor, and closes it again. */
  async toggleMonitorSwitches(...names) {
    await this.press('Monitor');
    for (const name of names) await this.page.getByRole('switch', { name }).click();
    await this.press('Monitor');
  }

  /** Returns what the fake output has received, for the functions of `dev/recordedNotes`. */
  readRecording() {
    return this.page.evaluate(() => ({ messages: globalThis.isochronPreview.midiOutput.messages }));
  }

  async readStoredRow(key) {
    const readText = (rowKey) => globalThis.isochronPreview.keyValueStore.getItemAsync(rowKey);
    return JSON.parse(await this.page.evaluate(readText, key));
  }
}
