// What only a browser has: several tabs over one storage, and a Back button outside the app.
import type { Page } from '@playwright/test';
import { commentBox, commentsPath } from './support/discussion';
import { expect, test } from './support/fixtures';
import { button, drink, field, openHome, shown, signInOnScreen, topicCard } from './support/steps';

async function newTab(beside: Page, path: string): Promise<Page> {
  const page = await beside.context().newPage();
  // As in the background, where the app has no socket to hear of a sign-out.
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.goto(`/app/${path}`);
  return page;
}

test('a draft in one tab outlives typing in another', async ({ member, device }) => {
  const ada = await member();
  const [one, other] = [await ada.publish(), await ada.publish()];
  const first = await device({ as: ada, path: commentsPath(one) });
  const second = await newTab(first, commentsPath(other));
  const mirror = await newTab(first, commentsPath(one));
  await expect(commentBox(second)).toBeVisible();

  await commentBox(first).fill('Written first');
  await expect(commentBox(mirror)).toHaveValue('Written first');
  await commentBox(second).fill('Written second');
  await Promise.all([first.reload(), second.reload()]);
  await expect(commentBox(first)).toHaveValue('Written first');
  await expect(commentBox(second)).toHaveValue('Written second');
});

test('every tab follows a sign-out, and the next member’s sign-in', async ({ member, device }) => {
  const [ada, ben] = [await member('ada'), await member('ben')];
  await ada.vote(await ben.publish({ title: drink }), 0);
  const first = await device({ as: ada, path: 'profile' });
  const second = await newTab(first, 'archive');
  await expect(topicCard(second, drink)).toBeVisible();

  await button(first, 'Sign out').click();
  await expect(shown(second, 'Keep track of your votes')).toBeVisible();
  await button(first, 'Sign in').click();
  await signInOnScreen(first, 'ben');
  await expect(shown(second, 'No joined topics yet')).toBeVisible();
  await first.reload();
  await expect(shown(first, /^ben$/)).toBeVisible();
});

test('a question goes with the screen that asked it', async ({ member, device }) => {
  const { ada, topic, page } = await openHome({ member, device });
  const question = page.getByRole('dialog', { name: 'Close this topic now?' });
  await topicCard(page, drink).click();
  await button(page, 'Close early').click();
  await expect(question).toBeVisible();
  await page.goBack();
  await expect(question).toBeHidden();

  await page.goForward();
  await button(page, 'Close early').click();
  await expect(question).toBeVisible();
  expect((await ada.read(topic)).status).toBe('open');
  await ada.ok('POST /auth/signout');
  await expect(field(page, 'Email')).toBeVisible();
  await expect(question).toBeHidden();
});
