import { castBallots } from './support/ballots';
import { expect, test } from './support/fixtures';
import { liveLink } from './support/live-link';
import {
  button,
  hideTopic,
  liveDot,
  openResults,
  result,
  shown,
  topicCard,
  voteOnScreen,
} from './support/steps';

test('with the socket dropped, results are polled, and go live again when it is back', async ({
  device,
  member,
  server,
}) => {
  const link = liveLink();
  const { topic, page } = await openResults(
    { member, device },
    { before: (fresh) => Promise.all([link.attach(fresh), fresh.clock.install()]) },
  );
  await expect(liveDot(page)).toBeVisible();

  await link.drop();
  await expect(shown(page, 'Live updates paused')).toBeVisible();
  await expect(page.getByTestId('countdown-strip')).toBeVisible();
  await expect(liveDot(page)).toHaveCount(0);

  await castBallots(server.url, topic, [[1]]);
  await page.clock.fastForward(30_000);
  await expect(result(page, 'Coffee, 1 vote, 50 percent')).toBeVisible();

  await castBallots(server.url, topic, [[1]]);
  await page.route('**/topics/*', (route) => route.abort());
  link.restore();
  await page.clock.fastForward(30_000);
  await expect(liveDot(page)).toBeVisible({ timeout: 60_000 });
  await expect(result(page, 'Coffee, 2 votes, 67 percent')).toBeVisible();
  await expect(page.getByTestId('countdown-strip')).toHaveCount(0);
});

test('the heartbeat catches a socket that has stalled without closing', async ({
  device,
  member,
  server,
}) => {
  const link = liveLink();
  const { topic, page } = await openResults(
    { member, device },
    { before: (fresh) => Promise.all([link.attach(fresh), fresh.clock.install()]) },
  );
  await expect(liveDot(page)).toBeVisible();
  await page.route('**/topics/*', (route) => route.abort());

  link.stall();
  await castBallots(server.url, topic, [[1]]);
  await page.clock.fastForward(10_000);
  await page.clock.fastForward(5_000);
  await expect(shown(page, 'Live updates paused')).toBeVisible();

  link.restore();
  await expect(result(page, 'Coffee, 1 vote, 50 percent')).toBeVisible({ timeout: 60_000 });
  await expect(liveDot(page)).toBeVisible();
  expect(link.sockets.length).toBeGreaterThan(1);
});

test('one socket serves topic after topic, each only while it is in front', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topics = [await ada.publish(), await ada.publish({ title: 'And in the evening?' })];
  const link = liveLink();
  const page = await device({ as: ada, before: link.attach });
  for (const { title } of topics) {
    await topicCard(page, title).click();
    await expect(liveDot(page)).toBeVisible();
    await page.goBack();
  }

  await expect
    .poll(() => link.sent.filter(({ topicId }) => topicId))
    .toEqual(
      topics.flatMap(({ id }) =>
        ['subscribe', 'unsubscribe'].map((type) => ({ type, topicId: id })),
      ),
    );
  expect(link.sockets).toHaveLength(1);
});

test('in the background the socket is let go, and on return results catch up', async ({
  device,
  member,
  server,
}) => {
  const { topic, page } = await openResults({ member, device });
  const setVisibility = (value: string) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await expect(liveDot(page)).toBeVisible();

  await setVisibility('hidden');
  await expect(liveDot(page)).toHaveCount(0);
  await castBallots(server.url, topic, [[1]]);
  await expect(result(page, 'Coffee, 0 votes, 0 percent')).toBeVisible();

  await setVisibility('visible');
  await expect(result(page, 'Coffee, 1 vote, 50 percent')).toBeVisible();
  await expect(liveDot(page)).toBeVisible();
});

test('a vote on one of my devices moves the other to results, and marks its card', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const [phone, tablet] = [
    await device({ as: ada, path: `topic/${topic.id}` }),
    await device({ as: ada }),
  ];
  await topicCard(tablet, topic.title).click();
  await expect(liveDot(tablet)).toBeVisible();

  await voteOnScreen(phone, 'Juice');
  await expect(result(tablet, 'Juice, 1 vote, 100 percent, your choice')).toBeVisible();
  await tablet.goBack();
  await expect(topicCard(tablet, topic.title)).toContainText('Voted');
});

test('the author closes early after confirming, and a guest’s screen follows', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const path = `topic/${topic.id}`;
  const [author, guest] = [await device({ as: ada, path }), await device({ path })];
  await expect(liveDot(guest)).toBeVisible();
  await expect(button(guest, 'Close early')).toHaveCount(0);

  await button(author, 'Close early').click();
  await button(author, 'Cancel').click();
  expect((await ada.ok('GET /topics/:id', topic)).status).toBe('open');
  await button(author, 'Close early').click();
  await button(author, 'Close now').click();

  for (const page of [author, guest]) {
    await expect(shown(page, 'No votes yet')).toBeVisible();
    await expect(result(page, 'Tea, 0 votes, 0 percent')).toBeVisible();
    await expect(shown(page, /^Closed$/)).toBeVisible();
    await expect(button(page, 'Vote')).toHaveCount(0);
  }
});

test('a topic that is hidden leaves an open screen and its list', async ({ device, member }) => {
  const [ada, moderator] = [await member(), await member('moderator')];
  const topic = await ada.publish();
  const guest = await device();
  await topicCard(guest, topic.title).click();
  await expect(liveDot(guest)).toBeVisible();

  await hideTopic(moderator, topic);
  await expect(shown(guest, 'Topic unavailable')).toBeVisible();
  await expect(shown(guest, topic.title)).toHaveCount(0);
  await button(guest, 'Browse topics').click();
  await expect(shown(guest, 'No topics yet')).toBeVisible();
});

test('with no socket, a topic that is found hidden on opening leaves its list too', async ({
  device,
  member,
}) => {
  const [ada, moderator] = [await member(), await member('moderator')];
  const topic = await ada.publish();
  const link = liveLink();
  await link.drop();
  const guest = await device({ before: link.attach });
  await expect(topicCard(guest, topic.title)).toBeVisible();

  await hideTopic(moderator, topic);
  await topicCard(guest, topic.title).click();
  await expect(shown(guest, 'Topic unavailable')).toBeVisible();
  await guest.goBack();
  await expect(shown(guest, 'No topics yet')).toBeVisible();
});
