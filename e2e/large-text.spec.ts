import { languages } from '@live-topic-voting/contract';
import type { Page } from '@playwright/test';
import { cards, dateFilter, expectCards, publishMany, searchField } from './support/archive';
import { comment, row } from './support/discussion';
import { expect, test } from './support/fixtures';
import { cutOffTexts, largestText } from './support/large-text';
import { button, shown, tab } from './support/steps';

async function scrollDown(page: Page, by: number): Promise<void> {
  await page.mouse.move(120, 400);
  await page.mouse.wheel(0, by);
}

for (const language of languages) {
  test(`at the largest text, a moderator’s titles and tabs show in full, in ${language}`, async ({
    device,
    member,
  }) => {
    const page = await device({
      ...largestText,
      as: await member('moderator'),
      settings: { ...largestText.settings, language },
    });
    for (const path of ['profile', 'moderation', 'moderation/pulse', 'moderation/pulse/new']) {
      await page.goto(`/app/${path}`);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('button').first()).toBeVisible();
      expect(await cutOffTexts(page)).toEqual([]);
    }
  });
}

test('at the largest text, Moderation’s links scroll away with the queue', async ({
  device,
  member,
}) => {
  const [ada, moderator] = [await member(), await member('moderator')];
  const topic = await ada.publish();
  for (const body of ['Cheap watches', 'Cheap shoes']) {
    const { id: targetId } = await comment(ada, topic, body);
    await moderator.ok('POST /reports', { targetType: 'comment', targetId, reason: 'spam' });
  }
  const page = await device({ as: moderator, path: 'moderation', ...largestText });
  await expect(row(page, 'Cheap watches')).toBeVisible();
  await expect(button(page, 'Pulse schedule')).toBeInViewport();

  await scrollDown(page, 400);
  await expect(button(page, 'Pulse schedule')).not.toBeInViewport();
  await expect(tab(page, 'Suspended')).toBeInViewport();
});

test('at the largest text, Archive’s filters scroll away, and each control keeps focus in use', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  for (const topic of await publishMany(server.url, 5)) await ada.vote(topic, 0);
  const page = await device({ as: ada, path: 'archive', ...largestText });
  await expect(cards(page).first()).toBeVisible();

  await tab(page, 'Saved').press('Enter');
  await expect(shown(page, 'No saved topics yet')).toBeVisible();
  await expect(tab(page, 'Saved')).toBeFocused();
  await tab(page, 'Joined').press('Enter');
  await dateFilter(page).press('ArrowUp');
  await expect(dateFilter(page)).toHaveValue('30');
  await expect(cards(page).first()).toBeVisible();
  await expect(dateFilter(page)).toBeFocused();

  await scrollDown(page, 400);
  await expect(dateFilter(page)).not.toBeInViewport();
  await expect(tab(page, 'Joined')).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Today' }).last()).toBeInViewport();

  const searched = page.waitForResponse(/q=number/);
  await searchField(page).pressSequentially('number');
  await searched;
  await expect(dateFilter(page)).toBeInViewport();
  await page.keyboard.type(' 3');
  await expectCards(page, ['Question number 3?']);
  await expect(searchField(page)).toBeFocused();
});
