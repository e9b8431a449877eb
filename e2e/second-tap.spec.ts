// A second tap must not land on whatever the first one put under the finger.
import type { Locator, Page } from '@playwright/test';
import { bookmark, expectCards } from './support/archive';
import { expect, test } from './support/fixtures';
import { button, commute, drink, openSaved, shown, snack } from './support/steps';

/** Taps where `first` is, and again on that spot once `moved` has resolved. */
async function tapTwice(page: Page, first: Locator, moved: () => Promise<unknown>): Promise<void> {
  const { x, y, width, height } = await first.boundingBox();
  // The guard's moment is held open, so that a slow machine still taps within it.
  await page.evaluate(() => {
    const setTimer = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) => setTimer(run, ms === 300 ? 60_000 : ms, ...rest);
  });
  await page.mouse.click(x + width / 2, y + height / 2);
  await moved();
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('a double tap on a bookmark in Saved unsaves one topic', async ({ member, device }) => {
  const { ada, page } = await openSaved({ member, device }, [drink, commute, snack]);
  await expectCards(page, [snack, commute, drink]);
  await tapTwice(page, bookmark(page, snack), () => expectCards(page, [commute, drink]));

  await button(page, 'Undo').click();
  await expectCards(page, [snack, commute, drink]);
  await expect.poll(() => ada.all('GET /saves')).toHaveLength(3);
});

test('a double tap on a language does not press what lies under it', async ({ device }) => {
  const page = await device({ path: 'profile' });
  await page.getByRole('button', { name: /^Language/ }).click();
  const spanish = page.getByRole('radio', { name: 'Español' });
  await expect(spanish).toBeVisible();
  await page.evaluate(() => {
    window.pressed = 0;
    document.querySelector('#root').addEventListener('click', () => window.pressed++, true);
  });
  await tapTwice(page, spanish, () => expect(shown(page, 'Perfil').first()).toBeVisible());
  expect(await page.evaluate(() => window.pressed)).toBe(1);
});
