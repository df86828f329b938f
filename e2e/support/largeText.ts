// MAX_FONT_SCALE of src/theme/typography.ts, which cannot be imported outside React Native.
const FONT_SCALE = 1.65;

export const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

/**
 * Imitates the largest system text size. Call it before `launch`. It scales the font sizes in style sheets;
 * icons have inline sizes, so they keep them, as on a phone.
 */
export async function enableLargeText({ page }) {
  await page.addInitScript((scale) => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
      const scaledRule = rule.replace(/font-size:\s*([\d.]+)px/g, (_, size) => `font-size:${size * scale}px`);
      return insertRule.call(this, scaledRule, index);
    };
  }, FONT_SCALE);
}
