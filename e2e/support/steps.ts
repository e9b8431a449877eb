import type { Locator, Page } from '@playwright/test';

export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function tab(page: Page, name: string | RegExp): Locator {
  return page.getByRole('tab', { name });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

/** Text on the screen in front. Those behind it stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function topicCard(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ hasText: title });
}

/** An option's result, by what a screen reader says: "Tea, 1 vote, 100 percent, your choice". */
export function result(page: Page, spoken: string): Locator {
  return page.getByRole('img', { name: spoken, exact: true });
}

/** Fills in the open Sign-in screen. With `birthYear`, for an address that has no account yet. */
export async function signInOnScreen(
  page: Page,
  handle: string,
  birthYear?: number,
): Promise<void> {
  await field(page, 'Email').fill(`${handle}@example.com`);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await button(page, 'Continue').click();
  if (birthYear === undefined) return;
  await field(page, 'Handle').fill(handle);
  await field(page, 'Birth year').fill(String(birthYear));
  await button(page, 'Create account').click();
}

export function liveDot(page: Page): Locator {
  return shown(page, /^Live$/);
}

export async function voteOnScreen(page: Page, option: string): Promise<void> {
  await page.getByRole('radio', { name: option }).click();
  await button(page, 'Vote').click();
}
