import { expect } from '@playwright/test';

const SETTLE_DELAY_MS = 200;
const HIDDEN_TOAST_STYLE = '[data-testid="toastAnimatedContainer"] { visibility: hidden }';

/** The default variant is last, so the test continues in it. */
const VARIANTS = [
  { directory: 'small-large-text', colorScheme: 'light', width: 360, height: 740, textScale: 1.3 },
  { directory: 'dark', colorScheme: 'dark', width: 430, height: 932, textScale: 1 },
  { directory: 'light', colorScheme: 'light', width: 390, height: 844, textScale: 1 },
];

/** Runs in the page. A browser has no system text size, so this scales text as the phone would. */
function scaleText(scale) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;
  const rules = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].map((element, index) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    if (fontFamily.includes('ionicons') || element.dataset.testid === 'fixed-size-text') return '';
    const scaleLength = (length) => `calc(${length} * ${scale}) !important`;
    return `[data-text-index="${index}"] { font-size: ${scaleLength(fontSize)}; line-height: ${scaleLength(lineHeight)} }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('') }),
  );
}

/**
 * Writes screenshots/<variant>/<name>.png for each variant.
 * It waits for skeletons to go unless `isLoading`, and hides any toast unless `hasToast`.
 * A variant's size moves the content, so the locator `anchor`, if given, is scrolled back into view in each.
 */
export async function captureScreen(page, name, { isLoading = false, hasToast = false, anchor }) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (!isLoading) await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0);
  for (const { directory, colorScheme, width, height, textScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.evaluate(scaleText, textScale);
    if (textScale !== 1) await page.waitForTimeout(SETTLE_DELAY_MS);
    await anchor?.scrollIntoViewIfNeeded();
    await page.screenshot({ path: `screenshots/${directory}/${name}.png`, style: hasToast ? '' : HIDDEN_TOAST_STYLE });
  }
}
