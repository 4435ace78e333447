/** Counts React commits and WebGL clears from the next page load on. Skia clears once a frame. */
export async function installCounters(page) {
  await page.addInitScript(() => {
    const counters = { commitCount: 0, drawCount: 0 };
    globalThis.counters = counters;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => counters.commitCount++,
    };
    const { clear } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.clear = function countClear(mask) {
      counters.drawCount++;
      clear.call(this, mask);
    };
  });
}

/** Returns how much each counter grows in the next `durationMs`. */
export function measureCounters(page, durationMs) {
  return page.evaluate(async (delayMs) => {
    Object.assign(globalThis.counters, { commitCount: 0, drawCount: 0 });
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return { ...globalThis.counters };
  }, durationMs);
}
