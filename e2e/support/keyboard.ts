import { expect, type Locator } from '@playwright/test';

type Direction = 'Tab' | 'Shift+Tab';

/** Presses Tab until `control` has focus, and checks that the user can see it there. */
export async function tabTo(
  control: Locator,
  key: Direction = 'Tab',
  mostStops = 40,
): Promise<void> {
  const page = control.page();
  const focused = control.and(page.locator(':focus'));
  for (let stops = 0; stops < mostStops && (await focused.count()) === 0; stops++) {
    await page.keyboard.press(key);
    // A list draws its next rows in the frame after it scrolls.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await expect(control).not.toHaveCSS('outline-width', '0px');
}

/** Tabs to `control`, and presses Enter. */
export async function pressOn(control: Locator, key?: Direction): Promise<void> {
  await expect(control).toBeAttached();
  await tabTo(control, key);
  await control.page().keyboard.press('Enter');
}
