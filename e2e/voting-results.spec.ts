import { advanceClock } from '../server/test/support/api-client';
import { castBallots, split } from './support/ballots';
import { expect, test } from './support/fixtures';
import { liveLink } from './support/live-link';
import { button, liveDot, result, shown, topicCard } from './support/steps';

const minute = 60_000;

test('multi-choice shares are of participants: 100, 33 and 33', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const topic = await ada.publish({ type: 'multi', maxChoices: 2 });
  await castBallots(server.url, topic, [[0, 1], [0]]);
  await ada.vote(topic, 0, 2);
  const page = await device({ as: ada, path: `topic/${topic.id}` });

  await expect(result(page, 'Tea, 3 votes, 100 percent, your choice')).toContainText(
    /Your vote.*Leading/,
  );
  await expect(result(page, 'Coffee, 1 vote, 33 percent')).not.toContainText(/Your vote|Leading/);
  await expect(result(page, 'Juice, 1 vote, 33 percent, your choice')).toBeVisible();
  await expect(shown(page, '5 votes · 3 participants')).toBeVisible();
  await expect(shown(page, 'percent of participants')).toBeVisible();
  await expect(shown(page, 'Tea leads by 2')).toBeVisible();
});

for (const { counts, percents } of [
  { counts: [1, 3, 4], percents: [13, 38, 50] },
  { counts: [29, 171, 0], percents: [15, 86, 0] },
]) {
  test(`${counts.join(' / ')} reads ${percents.join(', ')}, in the author’s order`, async ({
    device,
    member,
    server,
  }) => {
    const ada = await member();
    const topic = await ada.publish();
    await castBallots(server.url, topic, split(...counts));
    await ada.ok('POST /topics/:id/close', topic);
    const page = await device({ path: `topic/${topic.id}` });
    await expect(page.getByRole('img', { name: /percent/ })).toContainText(
      percents.map((percent) => `${percent}%`),
    );
  });
}

test('4 of 4 becoming 5 of 5 reads 100% in every frame', async ({ device, member, server }) => {
  const ada = await member();
  const topic = await ada.publish();
  await castBallots(server.url, topic, split(3));
  await ada.vote(topic, 0);
  const page = await device({ as: ada, path: `topic/${topic.id}` });
  await expect(liveDot(page)).toBeVisible();
  const frames = await result(page, 'Tea, 4 votes, 100 percent, your choice').evaluateHandle(
    (row) => {
      const seen: string[] = [];
      const watch = { subtree: true, childList: true, characterData: true };
      new MutationObserver(() => seen.push(row.textContent)).observe(row, watch);
      return seen;
    },
  );

  await castBallots(server.url, topic, split(1));
  await expect(result(page, 'Tea, 5 votes, 100 percent, your choice')).toBeVisible();
  expect([...new Set((await frames.jsonValue()).map((text) => /\d+%/.exec(text)?.[0]))]).toEqual([
    '100%',
  ]);
});

test('an open Battle shows no per-option number to a guest, a non-voter, its author or a moderator', async ({
  device,
  member,
  server,
}) => {
  const author = await member();
  const topic = await author.publish({ format: 'battle', options: ['Cats', 'Dogs'] });
  await castBallots(server.url, topic, split(7, 3));

  for (const as of [undefined, await member(), author, await member('moderator')]) {
    const link = liveLink();
    const page = await device({ as, path: `topic/${topic.id}`, before: link.attach });
    await expect(shown(page, /^10 votes$/)).toBeVisible();
    await expect
      .poll(() => link.received)
      .toContainEqual(expect.objectContaining({ type: 'tally', options: [] }));
    await expect(page.getByRole('radio')).toHaveText([/^\D+$/, /^\D+$/]);
    await expect(shown(page, /%|Leading|How it moved/)).toHaveCount(0);
    await page.close();
  }
});

test('the ballot gives way on time when the device’s clock is 2 minutes slow', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const topic = await ada.publish({ durationMinutes: 60 });
  await ada.vote(topic, 0);
  await advanceClock(server.url, 58);
  const link = liveLink();
  await link.drop();
  const page = await device({
    path: `topic/${topic.id}`,
    before: (fresh) =>
      Promise.all([link.attach(fresh), fresh.clock.install({ time: Date.now() + 56 * minute })]),
  });
  await expect(button(page, 'Sign in and vote')).toBeVisible();

  // With nothing heard from the server, only the corrected clock can take the button away.
  await page.route(/\/(topics|health)/, () => undefined);
  await advanceClock(server.url, 2);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 2 * minute);
  await expect(button(page, 'Sign in and vote')).toHaveCount(0);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(result(page, 'Tea, 1 vote, 100 percent')).toBeVisible({ timeout: 60_000 });
});

test('a cached topic that closes while I am offline reads "Closed"', async ({ device, member }) => {
  const topic = await (await member()).publish({ durationMinutes: 60 });
  const page = await device({ before: (fresh) => fresh.clock.install() });
  await expect(topicCard(page, topic.title)).toContainText('left');

  await page.context().setOffline(true);
  await page.clock.fastForward(4 * 60 * minute);
  await expect(topicCard(page, topic.title)).toContainText('Closed');
  await topicCard(page, topic.title).click();
  await expect(shown(page, 'This topic has closed. Connect to see its results')).toBeVisible();
  await expect(shown(page, /left$/)).toHaveCount(0);
});

test('ten ballots bring "Chosen together", and twenty "How it moved"', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const topic = await ada.publish({ type: 'multi', maxChoices: 2 });
  await ada.vote(topic, 0);
  await castBallots(server.url, topic, [...Array(5).fill([0, 1]), [0], [0], [2]]);
  const page = await device({ as: ada, path: `topic/${topic.id}` });
  await expect(liveDot(page)).toBeVisible();
  await expect(shown(page, 'Chosen together')).toHaveCount(0);

  await castBallots(server.url, topic, [[2]]);
  await expect(shown(page, '63% of those who chose Tea also chose Coffee')).toBeVisible();
  await expect(shown(page, 'on average: 1.5')).toBeVisible();

  await castBallots(server.url, topic, split(0, 0, 10));
  await ada.ok('POST /topics/:id/close', topic);
  await expect(page.getByTestId('share-chart').locator('polyline')).toHaveCount(3);
  await expect(shown(page, 'Tea: from 80% to 40%')).toBeVisible();
  await expect(shown(page, 'Juice: from 20% to 60%')).toBeVisible();
});
