import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, shown, signInOnScreen, tab } from './support/steps';

const theme = (page: Page, name: string) => page.getByRole('radio', { name });
const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

async function revisitProfile(page: Page) {
  await tab(page, 'Home').click();
  await tab(page, 'Profile').click();
}

test('a guest’s settings stay on the device', async ({ device }) => {
  const calls: string[] = [];
  const page = await device({
    path: 'profile',
    before: async (page) => page.on('request', (request) => calls.push(request.url())),
  });
  await theme(page, 'Dark').click();
  await toggle(page, 'Larger text').click();
  await page.reload();

  await expect(theme(page, 'Dark')).toBeChecked();
  await expect(shown(page, 'Larger text')).toHaveCSS('font-size', '21px');
  await expect(shown(page, 'Larger text')).toHaveCSS('color', 'rgb(244, 241, 239)');
  expect(calls.filter((url) => url.endsWith('/settings'))).toEqual([]);
});

test('settings follow the account between two devices, and each keeps the other’s change', async ({
  device,
  member,
}) => {
  const ada = await member('ada');
  const phone = await device({ as: ada, path: 'profile' });
  const tablet = await device({ as: ada, path: 'profile' });
  await theme(phone, 'Dark').click();
  await toggle(phone, 'Replies').click();
  await toggle(tablet, 'Reduced motion').click();
  await expect
    .poll(() => ada.ok('GET /settings'))
    .toMatchObject({ theme: 'dark', notifyReplies: false, reduceMotion: true });

  await revisitProfile(tablet);
  await expect(theme(tablet, 'Dark')).toBeChecked();
  await expect(toggle(tablet, 'Replies')).not.toBeChecked();

  await tablet.getByRole('button', { name: 'Language' }).click();
  await tablet.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(() => ada.ok('GET /settings')).toMatchObject({ language: 'ja' });
  await phone.reload();
  await expect(toggle(phone, '動きを減らす')).toBeChecked();
});

test('an existing account’s settings replace the guest’s', async ({ device, member }) => {
  const ada = await member('ada');
  await ada.ok('PUT /settings', { theme: 'dark' });
  const page = await device({ path: 'profile', settings: { theme: 'light' } });
  await button(page, 'Sign in').click();
  await signInOnScreen(page, 'ada');

  await expect(theme(page, 'Dark')).toBeChecked();
  expect(await ada.ok('GET /settings')).toMatchObject({ theme: 'dark' });
});

test('a change that cannot be sent says so, outlives a restart, and then reaches the account', async ({
  device,
  member,
}) => {
  const ada = await member();
  const page = await device({ as: ada, path: 'profile' });
  await page.route('**/settings', (route) => route.abort());
  await theme(page, 'Dark').click();
  await expect(shown(page, 'on this device only')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'on this device only')).toBeVisible();

  await page.unroute('**/settings');
  await revisitProfile(page);
  await expect(shown(page, 'on this device only')).toBeHidden();
  await expect(theme(page, 'Dark')).toBeChecked();
  expect(await ada.ok('GET /settings')).toMatchObject({ theme: 'dark' });
});

test('role and suspension come from the server, whatever the device remembers', async ({
  device,
  member,
}) => {
  const [ada, moderator] = [await member('ada'), await member('moderator')];
  const formerModerator = { ...ada, user: { ...ada.user, role: 'moderator' } };
  await moderator.ok('POST /moderation/suspend', { userId: ada.user.id });

  const page = await device({ as: formerModerator, path: 'profile' });
  await expect(shown(page, 'Your account is suspended')).toBeVisible();
  await expect(button(page, 'Moderation')).toBeHidden();

  const moderatorsPage = await device({ as: moderator, path: 'profile' });
  await expect(button(moderatorsPage, 'Moderation')).toBeVisible();
});
