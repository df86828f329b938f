export const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

/** Imitates the largest system text size: each text grows by its `maxFontSizeMultiplier`. Call it before `launch`. */
export async function enableLargeText({ page }) {
  await page.addInitScript(() => {
    const scaledElements = new WeakSet();

    // The prop does not reach the DOM, so it is read from the components that rendered `element`.
    function findMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (
        let fiber = element[fiberKey]?.return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return null;
    }

    new MutationObserver(() => {
      for (const element of document.querySelectorAll('body *')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const multiplier = findMultiplier(element);
        if (multiplier)
          element.style.fontSize = `calc(${getComputedStyle(element).fontSize} * ${multiplier})`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
}
