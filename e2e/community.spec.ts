import type { Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../server/test/support/spawn-server';
import type { ServerProcess } from '../utils/process/start-process';
import { test as onDemo, expect, expectAccessible } from './support/fixtures';
import { cutOffTexts, largestText } from './support/large-text';
import { importMonthOfPulse } from './support/pulse-import';
import { button, field, shown, tab } from './support/steps';

const head = 'head@council.example';
const rules = '1. Be kind.\n2. No real names.';

const onStoredData = onDemo.extend<{ stored: ServerProcess }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  stored: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'voting-test-'));
    const env = { DATA_DIR: join(folder, 'data'), MODERATOR_EMAILS: head };
    const server = await spawnServer({ args: [], env });
    await use(server);
    await server.stop();
    rmSync(folder, { recursive: true });
  },
  server: ({ stored }, use) => use(stored),
});

const row = (page: Page, name: string) => page.getByRole('button', { name }).last();

async function enterCode(page: Page, server: ServerProcess, email: string): Promise<void> {
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await server.codeFor(email));
  await button(page, 'Continue').click();
}

async function createAccount(page: Page, handle: string): Promise<void> {
  await field(page, 'Handle').fill(handle);
  await field(page, 'Birth year').fill('1990');
  await button(page, 'Create account').click();
}

async function openCommunity(page: Page): Promise<void> {
  await tab(page, 'Profile').click();
  await row(page, 'Moderation').click();
  await button(page, 'Community').click();
}

onStoredData(
  'an empty stored server becomes a named, restricted community with a second moderator and a month of Pulse',
  async ({ device, stored }) => {
    await stored.printed(/no owner yet. To become it, sign up in the app as head@council.example/);
    const owner = await device({ path: 'sign-in' });
    await enterCode(owner, stored, head);
    await createAccount(owner, 'headteacher');
    await openCommunity(owner);

    await row(owner, 'Name and rules').click();
    await field(owner, 'Name').fill('Hill <b>School</b>');
    await field(owner, 'A line about it').fill('Questions for years 9 to 13');
    await field(owner, 'Rules').fill(rules);
    await field(owner, 'Contact address').fill('office@hill.example');
    await button(owner, 'Save changes').click();
    await expect(shown(owner, 'Changes saved')).toBeVisible();
    await owner.goBack();

    await row(owner, 'Who can join').click();
    await field(owner, 'Email domains').fill('@Hill.example');
    await button(owner, 'Allow these domains').click();
    await expect(button(owner, 'Remove hill.example')).toBeVisible();
    await owner.goBack();

    await row(owner, 'Categories').click();
    await field(owner, 'New category').fill('Clubs');
    await button(owner, 'Add category').click();
    await button(owner, 'More for Clubs').click();
    await button(owner, 'Move to the top').click();
    await expect(button(owner, 'Move Clubs up')).toBeDisabled();
    await button(owner, 'More for Everyday life').click();
    await button(owner, 'Retire').click();
    await expect(button(owner, 'Bring back Everyday life')).toBeVisible();
    await owner.goBack();

    const deputy = await device({ path: 'sign-in' });
    await expect(shown(deputy, 'New members need an address at hill.example')).toBeVisible();
    await enterCode(deputy, stored, 'dee@elsewhere.example');
    await expect(shown(deputy, 'This community is not open to that address')).toBeVisible();
    await button(deputy, 'Use another address').click();
    await enterCode(deputy, stored, 'dee@staff.hill.example');
    await expect(shown(deputy, 'No real names')).toBeVisible();
    await expectAccessible(deputy);
    await createAccount(deputy, 'deputy');
    await expect(
      deputy.getByRole('heading', { name: 'Hill <b>School</b>', level: 1 }),
    ).toBeVisible();
    await expect(deputy).toHaveTitle('Hill <b>School</b>');
    await expect(deputy.getByRole('checkbox', { name: 'Clubs' })).toBeVisible();

    await row(owner, 'Moderators').click();
    await field(owner, 'Handle').fill('Deputy');
    await button(owner, 'Appoint as moderator').click();
    await expect(button(owner, 'Remove deputy')).toBeVisible();

    await openCommunity(deputy);
    await row(deputy, 'Participation').click();
    await expect(shown(deputy, '2 members')).toBeVisible();
    await deputy.goBack();
    await expect(row(deputy, 'Held words')).toBeVisible();
    await expect(row(deputy, 'Name and rules')).toHaveCount(0);
    await deputy.goBack();
    await button(deputy, 'Pulse schedule').click();
    await importMonthOfPulse(deputy);
    await expect(shown(deputy, 'Clubs').first()).toBeVisible();

    await button(owner, 'Remove deputy').click();
    await button(owner, 'Remove').click();
    await expect(shown(deputy, 'Only moderators can do this')).toBeVisible();
  },
);

for (const theme of ['light', 'dark'] as const) {
  onDemo(
    `the community’s screens pass axe at the largest text, ${theme}`,
    async ({ device, member }) => {
      const [owner, deputy] = [await member('moderator'), await member('deputy_with_a_long')];
      const topic = await deputy.vote(await deputy.publish(), 0);
      await owner.ok('POST /moderation/moderators', { handle: deputy.user.handle });
      await owner.ok('PUT /moderation/categories/:categoryId', {
        categoryId: 'film',
        retired: true,
      });
      await owner.ok('PUT /moderation/community', {
        name: 'Hill School',
        rules,
        emailDomains: ['bücher.example'],
      });
      const settings = { ...largestText.settings, theme };
      const page = await device({ ...largestText, settings, as: owner });
      for (const [path, text] of [
        ['moderation/community', 'bücher.example'],
        ['moderation/community/about', 'A line about it'],
        ['moderation/community/domains', '1 of 20 domains'],
        ['moderation/community/categories', 'Bring back'],
        ['moderation/community/moderators', deputy.user.handle],
        ['moderation/community/usage', '1 today. The most was 1'],
        [`report/topic/${topic.id}`, 'No real names'],
      ]) {
        await page.goto(`/app/${path}`);
        await expect(shown(page, text).first()).toBeVisible();
        await expectAccessible(page);
        expect(await cutOffTexts(page), path).toEqual([]);
      }
    },
  );
}
