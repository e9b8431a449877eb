import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, shown, signInOnScreen, topicCard } from './support/steps';

async function addAuthenticator(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOutAndUsePasskey(page: Page) {
  await page.goto('/app/profile');
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').click();
  await button(page, 'Sign in with a passkey').click();
}

test('a passkey registers, signs in, and is refused once removed', async ({
  device,
  member,
  server,
}) => {
  const page = await device({
    as: await member('ada'),
    path: 'passkeys',
    // WebAuthn takes a host name, never an IP address.
    baseURL: server.url.replace('127.0.0.1', 'localhost'),
    before: addAuthenticator,
  });
  await expect(shown(page, 'No passkeys yet')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(shown(page, /^Added /)).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(shown(page, 'This device already has a passkey')).toBeVisible();

  await signOutAndUsePasskey(page);
  await expect(page.getByRole('heading', { name: 'ada' })).toBeVisible();

  await button(page, 'Passkeys').click();
  await page.getByRole('button', { name: 'Remove the passkey added' }).click();
  await button(page, 'Remove passkey').click();
  await expect(shown(page, 'No passkeys yet')).toBeVisible();

  await signOutAndUsePasskey(page);
  await expect(shown(page, 'That passkey was not accepted')).toBeVisible();
});

test('My topics lists only mine, and a hidden one without its text', async ({ device, member }) => {
  const ada = await member();
  const hidden = await ada.publish({ title: 'Is this one against the rules?' });
  await ada.publish({ title: 'Window seat or aisle seat?' });
  await (await member()).publish({ title: 'Whose question is this one?' });
  await (
    await member('moderator')
  ).ok('POST /moderation/hide', { targetType: 'topic', targetId: hidden.id });

  const page = await device({ as: ada, path: 'profile' });
  await button(page, 'My topics').click();
  await expect(shown(page, 'Topic unavailable')).toBeVisible();
  await expect(shown(page, /against the rules|Whose question/)).toHaveCount(0);
  await topicCard(page, 'Window seat').click();
  await expect(page.getByRole('heading', { name: 'Window seat or aisle seat?' })).toBeVisible();
});

test('Export downloads the member’s data as JSON', async ({ device, member }) => {
  const ada = await member('ada');
  await ada.vote(await ada.publish(), 1);
  const page = await device({ as: ada, path: 'profile' });

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  const download = await downloading;

  expect(download.suggestedFilename()).toBe('live-topic-voting-export.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    user: { handle: 'ada', email: 'ada@example.com', birthYear: 2000 },
    votes: [{ choices: ['Coffee'] }],
  });
});

test('deletion asks first, shows a failure, and then ends the account', async ({
  device,
  member,
}) => {
  const ada = await member('ada');
  const page = await device({ as: ada, path: 'profile' });
  const answer = async (choice: string) => {
    await button(page, 'Delete account').click();
    await button(page, choice).click();
  };

  await answer('Cancel');
  const account = /\/me(\?|$)/;
  await page.route(account, (route) => route.abort());
  await answer('Delete my account');
  await expect(shown(page, 'Cannot reach the server')).toBeVisible();
  expect((await ada.call('GET /me')).status).toBe(200);

  await page.unroute(account);
  await answer('Delete my account');
  await expect(shown(page, 'Your account will be removed within 30 days')).toBeVisible();
  expect((await ada.call('GET /me')).status).toBe(401);

  await button(page, 'Sign in').click();
  await signInOnScreen(page, 'ada');
  await expect(shown(page, 'This account is being deleted')).toBeVisible();
});

test('signing out ends the token, and leaves only the look and language behind', async ({
  device,
  member,
}) => {
  const ada = await member();
  const page = await device({
    as: ada,
    path: 'profile',
    settings: { theme: 'dark', interests: ['games'] },
  });
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect.poll(async () => (await ada.call('GET /me')).status).toBe(401);

  const stored = await page.evaluate(() => Object.values(localStorage).join('\n'));
  // The interest as a list, since the guest's own copy of the categories names it too.
  for (const trace of [ada.token, ada.user.id, '["games"]']) expect(stored).not.toContain(trace);
});
