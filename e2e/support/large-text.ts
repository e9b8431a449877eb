import type { Page } from '@playwright/test';

/** A browser zooms by narrowing the page: 390 × 844 points at 160%, times the app's own 130%. */
export const largestText = {
  settings: { largeText: true },
  viewport: { width: 244, height: 528 },
};

/** The texts that spill out of their own box or the window. */
export function cutOffTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]:not([aria-hidden])')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 ||
            text.scrollHeight > text.clientHeight + 1 ||
            text.getBoundingClientRect().right > window.innerWidth,
        )
        .map((text) => text.textContent),
    );
}
