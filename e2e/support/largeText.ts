import { getMaxFontScale } from '../../src/theme/fontScale';

const SCALES_BY_FONT_SIZE = Array.from({ length: 100 }, (_, fontSize) => getMaxFontScale(fontSize));

export const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

/**
 * Imitates the largest system text size. Call it before `launch`. It scales the font sizes in style sheets;
 * icons have inline sizes, so they keep them, as on a phone.
 */
export async function enableLargeText({ page }) {
  await page.addInitScript((scales) => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
      const scaledRule = rule.replace(
        /font-size:\s*(\d+)px/g,
        (_, size) => `font-size:${size * scales[size]}px`,
      );
      return insertRule.call(this, scaledRule, index);
    };
  }, SCALES_BY_FONT_SIZE);
}
