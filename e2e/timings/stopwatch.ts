/** Adds `measureUntil(selector)` to the page. Call it before `launch`. */
export async function installStopwatch({ page }) {
  await page.addInitScript(() => {
    let lastInputMs = 0;
    for (const type of ['pointerup', 'input']) {
      addEventListener(type, (event) => (lastInputMs = event.timeStamp), { capture: true });
    }

    window.measureUntil = async (selector) => {
      do await new Promise(requestAnimationFrame);
      while (!document.querySelector(selector));
      // A timer that is set in an animation frame runs after that frame is painted.
      await new Promise((resolve) => setTimeout(resolve));
      return performance.now() - lastInputMs;
    };
  });
}

/** Returns the time from the last input of `action`, or else from the page's start, until `selector` is painted. */
export async function measureResponseMs({ page }, selector, action = () => undefined) {
  const [durationMs] = await Promise.all([
    page.evaluate((expectedSelector) => window.measureUntil(expectedSelector), selector),
    action(),
  ]);
  return Math.round(durationMs);
}
