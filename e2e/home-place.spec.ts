import { advanceClock } from '../server/test/support/api-client';
import { bookmark, publishMany, scrollList } from './support/archive';
import { expect, expectAccessible, test } from './support/fixtures';
import { filter, numbersInView, numberedCard, scrollTo } from './support/home';
import {
  button,
  field,
  shown,
  signInOnScreen,
  tab,
  topicCard,
  voteOnScreen,
} from './support/steps';

const numberOf = ({ title }) => Number(/\d+/.exec(title)?.[0]);

for (const view of ['new', 'live']) {
  test(`far down ${view}, coming back 35 s later finds the same cards in the same place`, async ({
    device,
    member,
    server,
  }) => {
    const [ada, ben] = [await member(), await member()];
    const topics = await publishMany(server.url, 55);
    await Promise.all(topics.map((topic) => ada.vote(topic, 0)));
    await advanceClock(server.url, 0);
    const order = (await ben.all('GET /topics', { view })).map(numberOf);
    const page = await device({ path: `?view=${view}`, before: (fresh) => fresh.clock.install() });

    const opened = numberedCard(page, order[26]);
    await scrollTo(page, opened);
    await opened.hover();
    const [place, around] = [await opened.boundingBox(), await numbersInView(page)];
    await opened.click();

    // The last ten of Live rise to its top, and ten new topics arrive in both views.
    const last = topics.filter((topic) => order.slice(-10).includes(numberOf(topic)));
    const arrivals = await publishMany(server.url, 10, (n) => ({
      title: `Question number ${100 + n}?`,
    }));
    for (const voter of [ben, await member()])
      await Promise.all([...last, ...arrivals].map((topic) => voter.vote(topic, 0)));
    await advanceClock(server.url, 0);
    await page.clock.fastForward(35_000);
    await page.goBack();

    await expect(button(page, 'New topics')).toBeInViewport();
    expect(await opened.boundingBox()).toEqual(place);
    expect(await numbersInView(page)).toEqual(around);
    await expectAccessible(page);

    // After an hour the ranking is gone, and Live goes on with the topics that it has not shown.
    if (view === 'live')
      await page.route(/cursor=/, (route) => route.continue({ url: `${route.request().url()}x` }), {
        times: 1,
      });
    const rest = order.slice(order.indexOf(around[0]));
    const passed = new Set(around);
    // A card that came twice would follow two different cards.
    const neighbours = new Map<string, number>();
    await expect(async () => {
      await scrollList(page, 300);
      const inView = await numbersInView(page);
      for (const number of inView) passed.add(number);
      inView
        .slice(1)
        .forEach((number, index) => neighbours.set(`${inView[index]} ${number}`, number));
      expect(rest.filter((number) => !passed.has(number))).toEqual([]);
    }).toPass({ intervals: [50] });
    expect([...neighbours.values()]).toEqual([...new Set(neighbours.values())]);
    expect([...passed].filter((number) => number < 100 && !rest.includes(number))).toEqual([]);

    await button(page, 'New topics').click();
    const [first] = await ben.all('GET /topics', { view });
    await expect(numberedCard(page, numberOf(first))).toBeInViewport();
    await expect(button(page, 'New topics')).toHaveCount(0);
  });
}

test('signing in far down a list keeps my place, and marks what I saved before', async ({
  device,
  member,
  server,
}) => {
  const ada = await member('ada');
  await publishMany(server.url, 30);
  const [target, saved] = (await ada.all('GET /topics')).slice(24);
  await ada.save(saved);
  const page = await device();
  await scrollTo(page, topicCard(page, saved.title));
  await bookmark(page, target.title).click();
  await signInOnScreen(page, 'ada');
  for (const { title } of [target, saved])
    await expect(bookmark(page, title)).toHaveAccessibleName('Unsave');
  await expect(topicCard(page, target.title)).toBeInViewport();
});

test('Live holds a topic that I have just voted on, though I saw it empty a moment ago', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const page = await device({ as: ada });
  await topicCard(page, topic.title).waitFor();
  await tab(page, 'Live').click();
  await expect(shown(page, 'Nothing is live')).toBeVisible();

  await tab(page, 'New').click();
  await topicCard(page, topic.title).click();
  await voteOnScreen(page, 'Tea');
  await shown(page, 'Your vote').waitFor();
  await page.goBack();
  await tab(page, 'Live').click();
  // Well before the list's regular check, which comes after 30 s.
  await expect(topicCard(page, topic.title)).toBeVisible({ timeout: 15_000 });
});

test('offline, the stored cards end by saying that there are more', async ({ device, server }) => {
  await publishMany(server.url, 45);
  const page = await device();
  await scrollTo(page, numberedCard(page, 6));
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('query-cache')))
    .toContain('number 6?');

  await page.route(/\/(topics|health)/, (route) => route.abort());
  await page.reload();
  await numberedCard(page, 45).waitFor();
  const passed = await scrollTo(page, shown(page, 'There is more. Connect to load it.'));
  expect(Math.min(...passed)).toBe(6);

  await page.unrouteAll();
  await scrollTo(page, numberedCard(page, 1));
});

test('my new topic is in sight, wherever I was and whatever was filtered', async ({
  device,
  member,
  server,
}) => {
  await publishMany(server.url, 15, () => ({ categoryId: 'music' }));
  const page = await device({ as: await member() });
  await filter(page, 'Music').click();
  await scrollTo(page, numberedCard(page, 1));

  await button(page, 'Create topic').click();
  await field(page, 'Question').fill('Which season is the best?');
  await field(page, 'Option A').fill('Summer');
  await field(page, 'Option B').fill('Winter');
  await button(page, 'Publish').click();
  await expect(topicCard(page, 'Which season is the best?')).toBeInViewport({ ratio: 1 });
  await expect(filter(page, 'Music')).not.toBeChecked();

  await scrollTo(page, numberedCard(page, 1));
  await scrollList(page, 2000);
  const bottomOf = async (target) => target.boundingBox().then(({ y, height }) => y + height);
  const { y: plusTop } = await button(page, 'Create topic').boundingBox();
  const lastCard = numberedCard(page, (await numbersInView(page)).at(-1));
  await expect.poll(() => bottomOf(lastCard)).toBeLessThan(plusTop);
});
