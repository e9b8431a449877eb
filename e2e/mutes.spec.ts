import { limits } from '@live-topic-voting/contract';
import type { Page } from '@playwright/test';
import { advanceClock } from '../server/test/support/api-client';
import { comment, commentsPath, row } from './support/discussion';
import { expect, test } from './support/fixtures';
import { button, field, shown, tab, topicCard } from './support/steps';

const views = ['New', 'Live', 'Trend', 'Popular', 'Debate', 'Battle'];

async function openMutes(page: Page): Promise<void> {
  await tab(page, 'Profile').click();
  await page.getByRole('button', { name: /Mute/ }).click();
}

async function backToHome(page: Page): Promise<void> {
  await page.goBack();
  await tab(page, 'Home').click();
}

async function muteKeyword(page: Page, keyword: string): Promise<void> {
  await field(page, 'Keyword').fill(keyword);
  await button(page, 'Mute keyword').click();
}

test('check 7: muting "pizza" takes "Best pizza topping?" out of every Home view', async ({
  device,
  member,
  server,
}) => {
  const [muted, kept] = ['Best pizza topping?', 'Best pizzazz on stage?'];
  const ada = await member();
  for (const format of ['debate', 'battle'] as const) {
    for (const title of [muted, kept])
      await ada.vote(await ada.publish({ title, format, options: ['One', 'Two'] }), 0);
  }
  await advanceClock(server.url, 0);
  const page = await device({ as: await member() });
  const expectInEveryView = async (mutedToo: boolean) => {
    for (const view of views) {
      const count = view === 'Debate' || view === 'Battle' ? 1 : 2;
      await tab(page, view).click();
      await expect(topicCard(page, kept)).toHaveCount(count);
      await expect(topicCard(page, muted)).toHaveCount(mutedToo ? count : 0);
    }
  };
  await expectInEveryView(true);

  // With the feeds held up, only the app's own filter can take the cards away.
  await page.route('**/topics?*', () => undefined);
  await openMutes(page);
  await muteKeyword(page, 'pizza');
  await expect(button(page, 'Remove pizza')).toBeVisible();
  await backToHome(page);
  await expectInEveryView(false);

  await page.unrouteAll();
  await page.reload();
  await expectInEveryView(false);

  await openMutes(page);
  await button(page, 'Remove pizza').click();
  await expect(shown(page, '0 of 100 mutes used')).toBeVisible();
  await backToHome(page);
  await expectInEveryView(true);
});

test('a muted category leaves Home, and comes back when unticked', async ({ device, member }) => {
  const ada = await member();
  const food = await ada.publish();
  const music = await ada.publish({ title: 'Which band is the best?', categoryId: 'music' });
  const page = await device({ as: ada });
  await expect(topicCard(page, food.title)).toBeVisible();

  for (const muted of [true, false]) {
    await openMutes(page);
    const category = page.getByRole('checkbox', { name: 'Food & drink' });
    await category.click();
    await expect(category).toBeChecked({ checked: muted });
    await backToHome(page);
    await expect(topicCard(page, music.title)).toBeVisible();
    await expect(topicCard(page, food.title)).toHaveCount(muted ? 0 : 1);
  }
});

test('a comment with a muted keyword is collapsed until it is tapped', async ({
  device,
  member,
}) => {
  const [ada, ben] = [await member(), await member()];
  const topic = await ada.publish();
  await comment(ada, topic, 'Meet me on the Straße');
  await comment(ada, topic, 'The Straßenbahn is late');
  await ben.ok('POST /mutes', { kind: 'keyword', value: 'STRASSE' });
  const page = await device({ as: ben, path: commentsPath(topic) });
  await expect(row(page, 'Straßenbahn')).toBeVisible();
  await expect(row(page, 'Meet me')).toHaveCount(0);

  await page.getByRole('button', { name: 'Hidden by your filters' }).click();
  await expect(row(page, 'Meet me')).toBeVisible();
});

test('a blank keyword and the 101st mute are refused in place', async ({ device, member }) => {
  const ada = await member();
  for (let count = 0; count < limits.mutes; count++)
    await ada.ok('POST /mutes', { kind: 'keyword', value: `word${count}` });
  const page = await device({ as: ada, path: 'mutes' });
  await muteKeyword(page, ' ');
  await expect(page.getByRole('alert')).toContainText('Write a keyword of 1 to 40 characters');
  await muteKeyword(page, 'pizza');
  await expect(page.getByRole('alert')).toContainText('You can have at most 100 mutes');

  await button(page, 'Remove word0').click();
  await expect(shown(page, '99 of 100 mutes used')).toBeVisible();
  await button(page, 'Mute keyword').click();
  await expect(button(page, 'Remove pizza')).toBeVisible();
});
