import { resultsNotice } from '@live-topic-voting/contract';
import { expect, test } from './support/fixtures';
import { button, shown, signInOnScreen, tab } from './support/steps';

test('first launch shows the notice, takes a language and interests, and is not shown again', async ({
  device,
}) => {
  const page = await device({ onboarded: false });
  await expect(shown(page, resultsNotice)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('checkbox', { name: 'Música' })).toBeChecked();
  await button(page, 'Continuar').click();
  await expect(tab(page, 'Perfil')).toBeVisible();

  await page.reload();
  await expect(tab(page, 'Perfil')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('first launch speaks the device’s language', async ({ device }) => {
  const page = await device({ onboarded: false, locale: 'ja-JP' });
  await expect(page.getByRole('radio', { name: '日本語' })).toBeChecked();
});

test('a link opened on first launch survives Onboarding, with Home behind it', async ({
  device,
  member,
}) => {
  const topic = await (await member()).publish();
  const page = await device({ onboarded: false, path: `t/${topic.id}` });
  await page.getByRole('checkbox', { name: 'Games' }).click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: topic.title })).toBeVisible();

  await page.getByLabel(/back$/i).click();
  await expect(tab(page, 'Trend')).toBeVisible();
});

test('a new account keeps what the guest chose', async ({ device, member }) => {
  const page = await device({ onboarded: false });
  await page.getByRole('checkbox', { name: 'Travel' }).click();
  await button(page, 'Continue').click();
  await tab(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, 'Sign in').click();
  await signInOnScreen(page, 'ada', 2000);
  await expect(page.getByRole('heading', { name: 'ada' })).toBeVisible();

  const ada = await member('ada');
  await expect
    .poll(() => ada.ok('GET /settings'))
    .toMatchObject({ theme: 'dark', interests: ['travel'] });
});
