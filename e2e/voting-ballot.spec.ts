import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, liveDot, result, shown, signInOnScreen } from './support/steps';

const myTea = 'Tea, 1 vote, 100 percent, your choice';

/** The calls about topics that a page makes from now on, as "GET" or "POST". */
function recordCalls(page: Page): string[] {
  const methods: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/topics')) methods.push(request.method());
  });
  return methods;
}

test('results come from the vote’s own reply, and take the focus', async ({ device, member }) => {
  const ada = await member();
  const topic = await ada.publish();
  const page = await device({ as: ada, path: `topic/${topic.id}` });
  await expect(liveDot(page)).toBeVisible();
  await expect(shown(page, 'Votes are final')).toBeInViewport();
  const calls = recordCalls(page);

  await button(page, 'Vote').click();
  await expect(shown(page, 'Choose an option first')).toBeVisible();
  await page.getByRole('radio', { name: 'Tea' }).press('Space');
  await button(page, 'Vote').press('Enter');

  await expect(result(page, myTea)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Results' })).toBeFocused();
  expect(calls).toEqual(['POST']);
});

test('a selection survives a restart, sign-in and a lost connection, and is never sent by itself', async ({
  device,
  member,
}) => {
  const ada = await member('ada');
  const topic = await ada.publish();
  const page = await device({ path: `topic/${topic.id}` });
  const calls = recordCalls(page);
  const tea = page.getByRole('radio', { name: 'Tea' });
  await tea.click();

  await page.reload();
  await expect(tea).toBeChecked();

  await button(page, 'Save').click();
  await signInOnScreen(page, 'ada');
  await expect(button(page, 'Saved')).toBeVisible();
  await expect(tea).toBeChecked();

  await page.context().setOffline(true);
  await button(page, 'Connect to vote').first().click();
  await expect(page.getByRole('alert').filter({ hasText: 'Connect to vote' })).toBeVisible();
  await page.context().setOffline(false);
  await expect(liveDot(page)).toBeVisible();
  await expect(tea).toBeChecked();
  expect(calls).not.toContain('POST');

  await button(page, 'Vote').click();
  await expect(result(page, myTea)).toBeVisible();
});

test('the reason for a blocked tick shows at the option that was tapped', async ({
  device,
  member,
}) => {
  const ada = await member();
  const options = [...'ABCDEFGH'].map((letter) => `Option ${letter}, ${'and more '.repeat(7)}`);
  const topic = await ada.publish({ type: 'multi', maxChoices: 2, options });
  const page = await device({ as: ada, path: `topic/${topic.id}`, settings: { largeText: true } });
  for (const letter of 'BCA')
    await page.getByRole('checkbox', { name: `Option ${letter}` }).click();
  await expect(shown(page, 'You can choose up to 2')).toBeInViewport();
});
