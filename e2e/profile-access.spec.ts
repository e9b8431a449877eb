import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, shown, tab } from './support/steps';

async function check(page: Page, landmark: string | RegExp) {
  await expect(shown(page, landmark).first()).toBeVisible();
  await expectAccessible(page);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing from Onboarding to sign-up, in ${colorScheme}`, async ({ device }) => {
    const page = await device({ onboarded: false, colorScheme });
    await page.getByRole('checkbox', { name: 'Music' }).click();
    await check(page, 'Your interests');
    await button(page, 'Continue').click();
    await tab(page, 'Profile').click();
    await check(page, 'Have your say');

    await button(page, 'Sign in').click();
    await button(page, 'Send code').click();
    await check(page, 'Enter a valid email address');
    await field(page, 'Email').fill('ada@example.com');
    await button(page, 'Send code').click();
    await check(page, 'Check your email');
    await field(page, 'Code').fill('000000');
    await button(page, 'Continue').click();
    await page
      .getByRole('textbox', { name: 'Birth year' })
      .fill(String(new Date().getUTCFullYear() - 13));
    await check(page, 'Have you had your birthday this year?');
  });

  test(`axe finds nothing on a member’s screens or the shared page, in ${colorScheme}`, async ({
    device,
    member,
  }) => {
    const moderator = await member('moderator');
    const topic = await moderator.publish();
    const page = await device({ as: moderator, path: 'profile', colorScheme });
    await check(page, 'Export my data');
    await button(page, 'Delete account').click();
    await check(page, 'Delete your account?');

    const landmarks = {
      '/app/language': 'Español',
      '/app/my-topics': topic.title,
      '/app/passkeys': 'No passkeys yet',
      [`/t/${topic.id}`]: 'Open in app',
      '/t/unknown': 'Topic unavailable',
    };
    for (const [path, landmark] of Object.entries(landmarks)) {
      await page.goto(path);
      await check(page, landmark);
    }
  });
}
