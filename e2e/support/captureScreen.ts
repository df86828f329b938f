import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// The longest transition plus a margin. The Undo countdown animates continuously, so there is no idle state to await.
const TRANSITION_DURATION_MS = 600;

/** Writes screenshots/<name>.png, and fails on a serious accessibility violation. */
export async function captureScreen({ page }, name) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
  expect.soft(seriousViolations, `Accessibility violations in ${name}`).toEqual([]);
}
