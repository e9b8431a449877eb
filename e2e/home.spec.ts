import { advanceClock } from '../server/test/support/api-client';
import { expect, test, type Member } from './support/fixtures';
import { button, shown, tab, topicCard } from './support/steps';

/** Publishes "Question number 1" and on, oldest first, within each member's daily limit. */
async function publishInOrder(member: () => Promise<Member>, count: number): Promise<void> {
  let author = await member();
  for (let number = 1; number <= count; number += 1) {
    await author.publish({ title: `Question number ${number}?` });
    if (number % 5 === 0) author = await member();
  }
}

test('each of the six views holds its own topics, and all six fit the screen', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const voted = await ada.publish();
  const debate = await ada.publish({ title: 'Should school start later?', format: 'debate' });
  const battle = await ada.publish({
    title: 'Cats or dogs at home?',
    format: 'battle',
    options: ['Cats', 'Dogs'],
  });
  await ada.vote(voted, 0);
  await advanceClock(server.url, 0);
  const page = await device();

  const views = {
    Live: [voted],
    Debate: [debate],
    Trend: [voted],
    Battle: [battle],
    Popular: [voted],
    New: [battle, debate, voted],
  };
  for (const [name, topics] of Object.entries(views)) {
    await expect(tab(page, name)).toBeInViewport({ ratio: 1 });
    await tab(page, name).click();
    await expect(topicCard(page, '?')).toHaveCount(topics.length);
    for (const { title } of topics) await expect(topicCard(page, title)).toBeVisible();
  }
});

test('scrolling loads page after page, and a page that fails can be retried', async ({
  device,
  member,
}) => {
  await publishInOrder(member, 45);
  const page = await device();
  await topicCard(page, 'Question number 45?').hover();
  await page.route(/cursor=/, (route) => route.abort(), { times: 1 });

  const scrollTo = (target) =>
    expect(async () => {
      await page.mouse.wheel(0, 800);
      await expect(target).toBeInViewport({ timeout: 200 });
    }).toPass();
  const retry = button(page, 'Could not load more. Retry');
  await scrollTo(retry);
  await retry.click();
  await scrollTo(topicCard(page, 'Question number 1?'));
});

test('a page that mutes have emptied leads on to the next', async ({ device, member }) => {
  await publishInOrder(member, 21);
  const emptyFirstPage = async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), items: [] } });
  };
  const page = await device({
    before: (fresh) => fresh.route(/topics\?view=new$/, emptyFirstPage),
  });
  await expect(topicCard(page, 'Question number')).toHaveCount(1);
  await expect(shown(page, 'No topics yet')).toHaveCount(0);
});

test('a feed that fails says so, and is not mistaken for an empty one', async ({
  device,
  member,
}) => {
  const topic = await (await member()).publish();
  const unreadable = async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [{}] } });
  const page = await device({ before: (fresh) => fresh.route(/topics\?/, unreadable) });
  await expect(shown(page, 'Could not load this')).toBeVisible();
  await expect(shown(page, 'No topics yet')).toHaveCount(0);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(topicCard(page, topic.title)).toBeVisible();
});
