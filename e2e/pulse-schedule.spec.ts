import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { askPulse, inHours, question } from './support/pulse';
import { button, field, shown, tab } from './support/steps';

const title = 'Which season do you like best?';
const timezoneId = 'Asia/Kolkata';

async function write(page: Page): Promise<void> {
  await field(page, 'Question').fill(title);
  await field(page, 'Option A').fill('Summer');
  await field(page, 'Option B').fill('Winter');
}

const emptyDays = (page: Page) => page.getByRole('button', { name: /: Empty$/ });

test('a question is previewed, published now, and reaches a member who is elsewhere', async ({
  member,
  device,
}) => {
  const phone = await device({ as: await member() });
  const page = await device({ as: await member('moderator'), path: 'moderation/pulse/new' });
  await write(page);
  await expect(question(page, title)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Winter' })).toBeDisabled();

  await button(page, 'Publish').click();
  await expect(shown(page, 'The question is now in Pulse')).toBeVisible();
  await expect(shown(page, 'Nothing is scheduled')).toBeVisible();
  await expect(tab(phone, 'Pulse, 1 waiting')).toBeVisible({ timeout: 20_000 });
});

test('a question is scheduled on an empty day, moved and withdrawn', async ({ member, device }) => {
  const moderator = await member('moderator');
  const page = await device({ as: moderator, path: 'moderation/pulse', timezoneId });
  await expect(emptyDays(page)).toHaveCount(7);

  await emptyDays(page).first().click();
  await write(page);
  await page.getByRole('combobox', { name: 'Time' }).selectOption({ label: '6:30 PM' });
  await page.reload();
  await button(page, 'Schedule').click();
  const card = page.getByRole('group', { name: title });
  await expect(card).toContainText('Tomorrow at 6:30 PM');
  await expect(emptyDays(page)).toHaveCount(6);
  const [{ pulseAt }] = await moderator.all('GET /moderation/pulse');
  expect(pulseAt).toContain('T13:00:00');

  await button(page, 'Change time').click();
  await page.getByRole('combobox', { name: 'Day' }).selectOption({ index: 10 });
  await button(page, 'Save time').click();
  await expect(emptyDays(page)).toHaveCount(7);
  const [moved] = await moderator.all('GET /moderation/pulse');
  expect(Date.parse(moved.pulseAt) - Date.parse(pulseAt)).toBe(9 * 24 * 3_600_000);

  await button(page, 'Withdraw').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(shown(page, 'Nothing is scheduled')).toBeVisible();
  expect(await moderator.all('GET /moderation/pulse')).toEqual([]);
});

test('a day is not called empty because its question is on a later page', async ({
  member,
  device,
}) => {
  const moderator = await member('moderator');
  const pulseAt = inHours(48);
  for (let copy = 0; copy < 21; copy++) await askPulse(moderator, title, { pulseAt });
  await askPulse(moderator, title, { pulseAt: inHours(120) });
  const page = await device({ as: moderator, path: 'moderation/pulse' });
  await expect(shown(page, '5 empty days')).toBeVisible();
  await expect(page.getByRole('button', { name: /: 21 questions$/ })).toBeVisible();
});

test('a member who follows a link to the composer or the schedule is turned away', async ({
  member,
  device,
}) => {
  const me = await member();
  for (const path of ['moderation/pulse', 'moderation/pulse/new'])
    await expect(
      shown(await device({ as: me, path }), 'Only moderators can do this'),
    ).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the schedule and composer pass axe in the ${colorScheme} theme`, async ({
    member,
    device,
  }) => {
    const moderator = await member('moderator');
    await askPulse(moderator, title, { pulseAt: inHours(48) });
    const page = await device({ as: moderator, path: 'moderation/pulse', colorScheme });
    await button(page, 'Change time').click();
    await expectAccessible(page);
    await emptyDays(page).first().click();
    await write(page);
    await expectAccessible(page);
  });
}
