import type { Page } from '@playwright/test';
import { castBallots } from './support/ballots';
import { expect, test } from './support/fixtures';
import { gate } from './support/gate';
import { liveLink } from './support/live-link';
import { button, liveDot, result, shown, signInOnScreen, voteOnScreen } from './support/steps';

const myTea = 'Tea, 1 vote, 100 percent, your choice';

/** The calls about topics that a page makes from now on, as "GET" or "POST". */
function recordCalls(page: Page): string[] {
  const methods: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/topics')) methods.push(request.method());
  });
  return methods;
}

/** A member looking at a ballot with no socket, so that only HTTP can tell them anything. */
const withoutSocket = test.extend({
  voter: async ({ device, member }, use) => {
    const me = await member();
    const topic = await me.publish();
    const link = liveLink();
    await link.drop();
    const page = await device({ as: me, path: `topic/${topic.id}`, before: link.attach });
    await expect(shown(page, 'Live updates paused')).toBeVisible();
    await use({ me, topic, page });
  },
});

test('results come from the vote’s own reply, and take the focus', async ({ device, member }) => {
  const ada = await member();
  const topic = await ada.publish();
  const page = await device({ as: ada, path: `topic/${topic.id}` });
  await expect(liveDot(page)).toBeVisible();
  await expect(shown(page, 'Votes are final')).toBeInViewport();
  const calls = recordCalls(page);

  await button(page, 'Vote').click();
  await expect(shown(page, 'Choose an option first')).toBeVisible();
  await page.getByRole('radio', { name: 'Tea' }).press('Space');
  await button(page, 'Vote').press('Enter');

  await expect(result(page, myTea)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Results' })).toBeFocused();
  expect(calls).toEqual(['POST']);
});

test('a selection survives a restart, sign-in and a lost connection, and is never sent by itself', async ({
  device,
  member,
}) => {
  const ada = await member('ada');
  const topic = await ada.publish();
  const page = await device({ path: `topic/${topic.id}` });
  const calls = recordCalls(page);
  const tea = page.getByRole('radio', { name: 'Tea' });
  await tea.click();

  await page.reload();
  await expect(tea).toBeChecked();

  await button(page, 'Save').click();
  await signInOnScreen(page, 'ada');
  await expect(button(page, 'Saved')).toBeVisible();
  await expect(tea).toBeChecked();

  await page.context().setOffline(true);
  await button(page, 'Connect to vote').first().click();
  await expect(page.getByRole('alert').filter({ hasText: 'Connect to vote' })).toBeVisible();
  await page.context().setOffline(false);
  await expect(liveDot(page)).toBeVisible();
  await expect(tea).toBeChecked();
  expect(calls).not.toContain('POST');

  await button(page, 'Vote').click();
  await expect(result(page, myTea)).toBeVisible();
});

withoutSocket(
  'a lost reply is checked, not resent, and ends in results',
  async ({ voter: { page } }) => {
    const check = gate();
    await page.route('**/votes', (route) => route.fetch().then(() => route.abort()));
    await page.route('**/topics/*', (route) => check.opened.then(() => route.continue()));
    const calls = recordCalls(page);

    await voteOnScreen(page, 'Tea');
    await expect(button(page, 'Checking your vote…')).toBeVisible();
    check.open();
    await expect(result(page, myTea)).toBeVisible();
    expect(calls.filter((method) => method === 'POST')).toHaveLength(1);
  },
);

withoutSocket(
  'a vote that never arrived returns to the ballot, selection kept',
  async ({ voter: { page } }) => {
    await page.route('**/votes', (route) => route.abort(), { times: 1 });
    await voteOnScreen(page, 'Tea');
    await expect(shown(page, 'Your vote did not go through')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Tea' })).toBeChecked();

    await button(page, 'Retry vote').click();
    await expect(result(page, myTea)).toBeVisible();
  },
);

withoutSocket(
  'a stored vote whose reply takes over 15 s is shown, counted once',
  async ({ voter: { page, me, topic } }) => {
    await page.route('**/votes', (route) => route.fetch());
    await voteOnScreen(page, 'Tea');
    await expect(result(page, myTea)).toBeVisible({ timeout: 60_000 });
    expect(await me.ok('GET /topics/:id', topic)).toMatchObject({
      voteCount: 1,
      participantCount: 1,
    });
  },
);

withoutSocket(
  'a second vote says so, and shows the ballot that was recorded',
  async ({ voter: { page, me, topic } }) => {
    await page.getByRole('radio', { name: 'Coffee' }).click();
    await page.route('**/votes', (route) => me.vote(topic, 0).then(() => route.continue()));
    await button(page, 'Vote').click();
    await expect(shown(page, 'You have already voted on this topic')).toBeVisible();
    await expect(result(page, myTea)).toBeVisible();
  },
);

withoutSocket(
  'a vote on a topic that has just closed says so, above its results',
  async ({ voter: { page, me, topic }, server }) => {
    await castBallots(server.url, topic, [[1], [1]]);
    await page.route('**/votes', (route) =>
      me.ok('POST /topics/:id/close', topic).then(() => route.continue()),
    );
    await voteOnScreen(page, 'Tea');
    await expect(shown(page, 'This topic has closed')).toBeVisible();
    await expect(result(page, 'Coffee, 2 votes, 100 percent')).toBeVisible();
  },
);

withoutSocket(
  'a suspended member is told so under the button',
  async ({ voter: { page, me }, member }) => {
    await (await member('moderator')).ok('POST /moderation/suspend', { userId: me.user.id });
    await voteOnScreen(page, 'Tea');
    await expect(
      page.getByRole('alert').filter({ hasText: 'Your account is suspended' }),
    ).toBeVisible();
  },
);

withoutSocket(
  'a 401 opens Sign-in, and returns to the ballot unsent',
  async ({ voter: { page, me, topic } }) => {
    await page.route(
      '**/votes',
      (route) =>
        route.continue({
          headers: { ...route.request().headers(), authorization: 'Bearer ended' },
        }),
      { times: 1 },
    );
    await voteOnScreen(page, 'Tea');
    await signInOnScreen(page, me.user.handle);
    await expect(page.getByRole('radio', { name: 'Tea' })).toBeChecked();
    expect((await me.ok('GET /topics/:id', topic)).myOptionIds).toBeNull();
  },
);

withoutSocket('a captive portal’s 401 signs nobody out', async ({ voter: { page } }) => {
  const portal = { status: 401, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' };
  await page.getByRole('radio', { name: 'Tea' }).click();
  await page.route(/\/(topics|health)/, (route) => route.fulfill(portal));
  await button(page, 'Vote').click();
  await expect(shown(page, 'Your vote could not be confirmed')).toBeVisible();
  await expect(shown(page, /^Offline/)).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry vote').click();
  await expect(result(page, myTea)).toBeVisible();
});

test('a read sent before my vote, and answered after it, does not undo it', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const page = await device({ as: ada });
  const [read, voted] = [gate(), gate()];
  await page.route(`**/topics/${topic.id}`, async (route) => {
    const stale = await (await route.fetch()).json();
    read.open();
    await voted.opened;
    const headers = { 'x-server-time': String(Date.now()) };
    await route.fulfill({ headers, json: { ...stale, description: 'The stale read has landed' } });
  });
  await shown(page, topic.title).click();
  await read.opened;

  await voteOnScreen(page, 'Tea');
  await expect(result(page, myTea)).toBeVisible();
  voted.open();
  await expect(shown(page, 'The stale read has landed')).toBeVisible();
  await expect(result(page, myTea)).toBeVisible();
});

test('a load that takes 15 s swaps its skeleton for Retry', async ({ device, member }) => {
  const topic = await (await member()).publish();
  const page = await device({
    path: `topic/${topic.id}`,
    before: (fresh) => fresh.route('**/topics/*', () => undefined),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(shown(page, 'The server is taking too long')).toBeVisible({ timeout: 60_000 });

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, 'Retry').click();
  await expect(button(page, 'Vote')).toBeVisible();
});

test('the reason for a blocked tick shows at the option that was tapped', async ({
  device,
  member,
}) => {
  const ada = await member();
  const options = [...'ABCDEFGH'].map((letter) => `Option ${letter}, ${'and more '.repeat(7)}`);
  const topic = await ada.publish({ type: 'multi', maxChoices: 2, options });
  const page = await device({ as: ada, path: `topic/${topic.id}`, settings: { largeText: true } });
  for (const letter of 'BCA')
    await page.getByRole('checkbox', { name: `Option ${letter}` }).click();
  await expect(shown(page, 'You can choose up to 2')).toBeInViewport();
});
