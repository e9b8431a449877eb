import { advanceClock } from '../server/test/support/api-client';
import { expectCards, publishMany } from './support/archive';
import { castBallots, split } from './support/ballots';
import { expect, expectAccessible, test } from './support/fixtures';
import { filter, numberedCard } from './support/home';
import { button, commute, drink, field, shown, snack, tab, topicCard } from './support/steps';

test('search finds every word in any case or accent, and remembers what I looked for', async ({
  device,
  member,
}) => {
  const ada = await member();
  const [dessert, breakfast] = ['Is Crème Brûlée overrated?', '朝ごはんはパンとご飯のどちらですか'];
  await ada.publish({ title: dessert });
  await ada.publish({ title: breakfast, options: ['パン', '納豆'] });
  await ada.publish({ title: 'Crème or milk in coffee?', categoryId: 'life' });
  const page = await device();
  await button(page, 'Search').click();
  const search = field(page, 'Search all topics');
  await expect(search).toBeFocused();
  await expectAccessible(page);

  await search.fill('creme');
  await expectCards(page, ['Crème or milk', dessert]);
  await expectAccessible(page);
  await filter(page, 'Everyday life').click();
  await expectCards(page, ['Crème or milk']);
  await filter(page, 'Everyday life').click();
  await search.fill('OVERRATED creme');
  await search.press('Enter');
  await expectCards(page, [dessert]);
  await search.fill('zebra');
  await expect(shown(page, 'No topics found')).toBeVisible();
  await search.fill('豆');
  await expectCards(page, [breakfast]);
  await topicCard(page, breakfast).click();
  await expect(page.getByRole('heading', { name: breakfast })).toBeVisible();
  await page.goBack();
  await expectCards(page, [breakfast]);

  await page.reload();
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Remove 豆').click();
  await button(page, 'OVERRATED creme').click();
  await expectCards(page, [dessert]);
  await button(page, 'Clear search').click();
  await button(page, 'Clear recent searches').click();
  await expect(shown(page, 'Find a question')).toBeVisible();
});

test('a category, my interests and "Not voted yet" each narrow any view', async ({
  device,
  member,
  server,
}) => {
  const [ada, ben] = [await member(), await member()];
  const food = await ada.publish({ title: drink, categoryId: 'food' });
  const school = await ada.publish({ title: commute, categoryId: 'school' });
  const society = await ada.publish({ title: snack, categoryId: 'society' });
  await ada.vote(food, 0);
  await ben.vote(food, 0);
  await ben.vote(school, 0);
  await ada.close(society);
  await advanceClock(server.url, 0);
  const page = await device({ as: ada });
  await expectCards(page, [snack, commute, drink]);
  await expectAccessible(page);

  await button(page, 'Show only Society').click();
  await expectCards(page, [snack]);
  await expect(filter(page, 'Society')).toBeChecked();
  await expect(filter(page, 'Society')).toBeInViewport({ ratio: 0.9 });

  await filter(page, 'Not voted yet').click();
  await expect(shown(page, 'No topics match these filters')).toBeVisible();
  await button(page, 'Clear filters').click();
  await filter(page, 'Not voted yet').click();
  await expectCards(page, [commute]);
  await filter(page, 'Not voted yet').click();

  await filter(page, 'My interests').click();
  const choices = page.getByRole('group', { name: 'Your interests' });
  await expectAccessible(page);
  for (const name of ['School & work', 'Food & drink', 'Style'])
    await choices.getByRole('checkbox', { name }).click();
  await button(page, 'Show topics').click();
  await expectCards(page, [commute, drink]);
  const chips = page.getByRole('group', { name: 'Filters' }).getByRole('checkbox');
  await expect(chips.nth(2)).toContainText('School & work');

  await tab(page, 'Popular').click();
  await expectCards(page, [drink, commute]);
  await filter(page, 'Not voted yet').click();
  await expectCards(page, [commute]);
});

test('a card follows the votes, and shows no result until I have voted or it closes', async ({
  device,
  member,
  server,
}) => {
  const [ada, ben] = [await member('ada'), await member()];
  const battle = await ada.publish({
    title: 'Cats or dogs at home?',
    format: 'battle',
    options: ['Cats', 'Dogs'],
  });
  const topic = await (await member('moderator')).publish();
  const page = await device({ as: ben, colorScheme: 'dark' });
  const [battleCard, card] = [topicCard(page, battle.title), topicCard(page, topic.title)];
  await expect(card).toContainText(/Tea · Coffee · Juice.*0 votes.*moderator.*Moderator/);

  await castBallots(server.url, battle, split(7, 3));
  await ada.comment(battle);
  await expect(battleCard).toContainText(/Cats vs Dogs.*10 votes.*1 comment.*ada$/);
  // No number but the totals and the time left.
  expect((await battleCard.innerText()).match(/\d+/g)).toEqual(['10', '1', '23']);

  await ben.vote(topic, 1);
  await expect(card).toContainText(/Your vote · LeadingCoffee100%.*Voted/);
  await ada.vote(topic, 0);
  await expect(card).toContainText(/Tea50%.*Coffee50%.*2 votes/);
  await ada.close(battle);
  await expect(battleCard).toContainText(/Cats70%.*Closed/);
  await expectAccessible(page);
});

test('twenty answers take 61 taps, and Back returns to my place', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  await publishMany(server.url, 28);
  const listed = await ada.all('GET /topics');
  await ada.vote(listed[6], 0);
  await (
    await member('moderator')
  ).ok('POST /moderation/hide', { targetType: 'topic', targetId: listed[9].id });
  const asked = listed.filter((_, place) => place >= 4 && place !== 6 && place !== 9).slice(0, 20);
  const page = await device({ as: ada });
  let taps = 0;
  const tap = (target) => ((taps += 1), target.click());

  await numberedCard(page, 28).waitFor();
  const first = topicCard(page, asked[0].title);
  await first.scrollIntoViewIfNeeded();
  await first.hover();
  const place = await first.boundingBox();
  await tap(first);
  for (const [turn, { title }] of asked.entries()) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await tap(page.getByRole('radio', { name: 'Tea' }));
    await tap(button(page, 'Vote'));
    const next = page.getByRole('button', { name: /^Next question/ });
    await expect(next).toBeInViewport();
    if (turn === 0) await expectAccessible(page);
    if (turn === asked.length - 1) break;
    await expect(next).toContainText(asked[turn + 1].title);
    await tap(next);
  }
  await tap(
    page.getByRole('link', { name: /back/i }).or(page.getByRole('button', { name: /back/i })),
  );

  expect(taps).toBe(61);
  await expect(first).toContainText('Voted');
  expect((await first.boundingBox()).y).toBe(place.y);
  expect((await ada.ok('GET /archive/summary')).joined).toBe(21);
});

test('the next question is already loaded, gives way if it closes, and is not offered after a link', async ({
  device,
  member,
}) => {
  const ada = await member();
  const last = await ada.publish({ title: snack });
  const closing = await ada.publish({ title: commute });
  const first = await ada.publish({ title: drink });
  await ada.vote(first, 0);
  const page = await device({ as: ada });
  const next = page.getByRole('button', { name: /^Next question/ });
  await topicCard(page, drink).click();
  await expect(next).toContainText(commute);
  await ada.close(closing);
  await expect(next).toContainText(snack);

  await page.route(`**/topics/${last.id}`, () => undefined);
  await next.click();
  await page.getByRole('radio', { name: 'Tea' }).click();
  await button(page, 'Vote').click();
  await button(page, 'Back to the list').click();
  await expect(topicCard(page, snack)).toContainText('Voted');

  await page.goto(`/app/topic/${first.id}`);
  await shown(page, 'Your vote').waitFor();
  await expect(shown(page, /Next question|Back to the list/)).toHaveCount(0);
});

test('the chart names a Battle’s sides, dates its ends, and keeps up with the bars', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const battle = await ada.publish({ format: 'battle', options: ['Cats', 'Dogs'] });
  const eight = await ada.publish({ options: [...'STUVWXYZ'] });
  for (const topic of [battle, eight]) {
    await ada.vote(topic, 0);
    await castBallots(server.url, topic, split(9, 10));
  }
  const page = await device({ as: ada, path: `topic/${battle.id}` });
  const chart = page.getByTestId('share-chart');
  await expect(shown(page, 'Cats: from 100% to 50%')).toBeVisible();
  await expect(chart).toContainText(/CatsDogs(.+\d{4}\s+\d+:\d\d.*){2}/s);

  await castBallots(server.url, battle, split(0, 5));
  // Well before the history is loaded again, after 30 s.
  await expect(shown(page, 'Cats: from 100% to 40%')).toBeVisible({ timeout: 10_000 });

  await page.goto(`/app/topic/${eight.id}`);
  const lines = chart.locator('polyline');
  await expect(lines).toHaveCount(8);
  for (const cue of ['stroke', 'stroke-dasharray']) {
    const values = await lines.evaluateAll(
      (all, name) => all.map((line) => line.getAttribute(name)),
      cue,
    );
    expect(new Set(values).size).toBe(8);
  }
});
