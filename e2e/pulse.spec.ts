import { advanceClock } from '../server/test/support/api-client';
import { expect, expectAccessible, test } from './support/fixtures';
import { askPulse, inHours, noNewPulse, question } from './support/pulse';
import { button, result, shown, signInOnScreen, tab, voteOnScreen } from './support/steps';

const first = 'What do you drink in the morning?';
const second = 'What do you drink after lunch?';
const third = 'What do you drink before bed?';

test('check 11: a Pulse question shows in Pulse and not in Home, then "No new Pulse"', async ({
  member,
  device,
}) => {
  const { id } = await askPulse(await member('moderator'), first);
  const page = await device({ as: await member() });
  await expect(shown(page, 'No topics yet')).toBeVisible();

  await tab(page, 'Pulse, 1 waiting').click();
  await expect(question(page, first)).toBeVisible();
  await expect(button(page, 'Report')).toBeVisible();
  for (const name of ['Save', 'Share', 'Skip']) await expect(button(page, name)).toBeHidden();

  await voteOnScreen(page, 'Coffee');
  await expect(result(page, 'Coffee, 1 vote, 100 percent, your choice')).toBeVisible();
  await expect(shown(page, noNewPulse)).toBeVisible();
  await expect(button(page, 'Next')).toBeHidden();
  await expect(tab(page, /waiting/)).toBeHidden();

  await page.reload();
  await expect(shown(page, noNewPulse)).toBeVisible();
  await expect(question(page, first)).toBeHidden();
  await page.goto(`/app/topic/${id}`);
  await expect(shown(page, 'Topic unavailable')).toBeVisible();
});

test('Skip sends one question to the back, even on a double tap, and Next waits for no request', async ({
  member,
  device,
}) => {
  const moderator = await member('moderator');
  await askPulse(moderator, first);
  const multi = await askPulse(moderator, second, { type: 'multi', maxChoices: 2 });
  await askPulse(moderator, third);
  const page = await device({ as: await member(), path: 'pulse' });
  await expect(shown(page, '3 left')).toBeVisible();

  await button(page, 'Skip').dblclick();
  await expect(question(page, second)).toBeFocused();
  await page.getByRole('checkbox', { name: 'Tea' }).click();
  await page.getByRole('checkbox', { name: 'Juice' }).click();
  await button(page, 'Vote').click();
  await expect(shown(page, '2 left')).toBeVisible();
  await moderator.vote(multi, 0);
  await expect(result(page, 'Juice, 1 vote, 50 percent, your choice')).toBeVisible();

  await page.route(/\/(pulse\/next|topics\/[^/]+)$/, () => undefined);
  await button(page, 'Next').click();
  await expect(question(page, third)).toBeVisible();
  await voteOnScreen(page, 'Tea');
  await button(page, 'Next').click();
  await expect(question(page, first)).toBeVisible();
  await expect(tab(page, 'Pulse, 1 waiting')).toBeVisible();
});

test('a line longer than a page runs to its end, and Answered pages back through it', async ({
  member,
  device,
}) => {
  test.slow();
  const moderator = await member('moderator');
  const titles = Array.from({ length: 23 }, (_, index) => `Is this question ${index + 1}?`);
  for (const title of titles) await askPulse(moderator, title);
  const page = await device({ as: await member(), path: 'pulse', reducedMotion: 'reduce' });

  for (const [index, title] of titles.entries()) {
    if (index > 0) await button(page, 'Next').click();
    await expect(question(page, title)).toBeVisible();
    await expect(shown(page, new RegExp(`^${titles.length - index} left`))).toBeVisible();
    await voteOnScreen(page, 'Tea');
  }
  await expect(shown(page, noNewPulse)).toBeVisible();

  await tab(page, 'Answered').click();
  await shown(page, titles.at(-1)!).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, titles[0]!)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the empty state names the next time, and that question appears by itself', async ({
  server,
  member,
  device,
}) => {
  const moderator = await member('moderator');
  const page = await device({ as: await member(), path: 'pulse' });
  await expect(shown(page, noNewPulse)).toBeVisible();
  await expect(shown(page, 'Next question')).toBeHidden();

  await askPulse(moderator, first, { pulseAt: inHours(2) });
  await page.reload();
  await expect(shown(page, /^Next question: (Today|Tomorrow) at \d/)).toBeVisible();
  await expect(shown(page, first)).toBeHidden();

  await advanceClock(server.url, 121);
  await page.clock.setSystemTime(Date.now() + 121 * 60_000);
  await expect(question(page, first)).toBeVisible();

  await voteOnScreen(page, 'Tea');
  await expect(shown(page, noNewPulse)).toBeVisible();
  await askPulse(moderator, second);
  await expect(shown(page, second)).toBeVisible();
  await button(page, 'Next').click();
  await expect(question(page, second)).toBeVisible();
});

test('a question that closes, is hidden or is answered elsewhere says so, and leads on', async ({
  server,
  member,
  device,
}) => {
  const [moderator, me] = [await member('moderator'), await member()];
  await askPulse(moderator, first, { durationMinutes: 60 });
  const hidden = await askPulse(moderator, second);
  const elsewhere = await askPulse(moderator, third);
  const page = await device({ as: me, path: 'pulse' });
  await expect(question(page, first)).toBeVisible();

  await advanceClock(server.url, 61);
  await page.clock.setSystemTime(Date.now() + 61 * 60_000);
  await expect(shown(page, 'This question closed before you answered')).toBeVisible();
  await expect(shown(page, 'No votes yet')).toBeVisible();
  await button(page, 'Next').click();

  await expect(question(page, second)).toBeVisible();
  await moderator.ok('POST /moderation/hide', { targetType: 'topic', targetId: hidden.id });
  await expect(shown(page, 'Topic unavailable')).toBeVisible();
  await expect(shown(page, second)).toBeHidden();
  await button(page, 'Next').click();

  await expect(question(page, third)).toBeVisible();
  await me.vote(elsewhere, 2);
  await expect(shown(page, 'You answered this on another device')).toBeVisible();
  await expect(result(page, 'Juice, 1 vote, 100 percent, your choice')).toBeVisible();
  await expect(shown(page, noNewPulse)).toBeVisible();
});

test('offline, questions can be read and skipped, and answering waits', async ({
  member,
  device,
}) => {
  const moderator = await member('moderator');
  for (const title of [first, second]) await askPulse(moderator, title);
  const page = await device({ as: await member(), path: 'pulse' });
  await expect(question(page, first)).toBeVisible();

  await page.context().setOffline(true);
  await expect(button(page, 'Connect to vote').first()).toBeVisible();
  await button(page, 'Skip').click();
  await page.getByRole('radio', { name: 'Tea' }).click();
  await page.context().setOffline(false);
  await button(page, 'Vote').click();
  await expect(question(page, second)).toBeVisible();
  await expect(result(page, 'Tea, 1 vote, 100 percent, your choice')).toBeVisible();
});

test('a stored question that was answered since gives way at the next launch', async ({
  member,
  device,
}) => {
  const [moderator, me] = [await member('moderator'), await member()];
  const answered = await askPulse(moderator, first);
  await askPulse(moderator, second);
  const page = await device({ as: me, path: 'pulse' });
  await expect.poll(() => page.evaluate(() => localStorage['query-cache'])).toContain(second);
  await page.goto('about:blank');
  await me.vote(answered, 0);

  await page.goto('/app/pulse');
  await expect(question(page, second)).toBeVisible();
  await expect(shown(page, '1 left')).toBeVisible();
});

test('a suspended member is told why, and can still read on', async ({ member, device }) => {
  const [moderator, me] = [await member('moderator'), await member()];
  for (const title of [first, second]) await askPulse(moderator, title);
  const page = await device({ as: me, path: 'pulse' });
  await expect(question(page, first)).toBeVisible();
  await moderator.ok('POST /moderation/suspend', { userId: me.user.id });

  await expect(shown(page, 'Your account is suspended').first()).toBeVisible();
  await voteOnScreen(page, 'Tea');
  await expect(shown(page, 'Your account is suspended')).toHaveCount(2);
  await button(page, 'Skip').click();
  await expect(question(page, second)).toBeVisible();
  await expect(shown(page, 'You can browse and save, but not vote')).toBeVisible();
});

test('a guest is invited to sign in, and a failed load offers Retry', async ({
  member,
  device,
}) => {
  await askPulse(await member('moderator'), first);
  const page = await device({ path: 'pulse' });
  await expect(shown(page, 'Sign in to answer Pulse')).toBeVisible();
  await page.route('**/pulse/next', (route) => route.abort());
  await button(page, 'Sign in').click();
  await signInOnScreen(page, 'ada', 2000);

  await expect(shown(page, 'Could not load this')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(question(page, first)).toBeVisible();
});

test('Answered shows my pick with the current or final result', async ({
  server,
  member,
  device,
}) => {
  const [moderator, me] = [await member('moderator'), await member()];
  await me.vote(await askPulse(moderator, first, { durationMinutes: 60 }), 0);
  const open = await askPulse(moderator, second);
  const hidden = await askPulse(moderator, third);
  await me.vote(open, 1);
  await me.vote(hidden, 1);
  await moderator.ok('POST /moderation/hide', { targetType: 'topic', targetId: hidden.id });
  await advanceClock(server.url, 61);

  const page = await device({ as: me, path: 'pulse' });
  await tab(page, 'Answered').click();
  const card = (title: string) => page.getByRole('button').filter({ hasText: title });
  await expect(card(first)).toContainText('You picked Tea100%Final: Tea won by 1');
  await expect(card(second)).toContainText('So far: Coffee leads by 1');
  await expect(shown(page, 'Topic unavailable')).toBeVisible();

  await card(second).click();
  await moderator.vote(open, 0);
  await expect(result(page, 'Coffee, 1 vote, 50 percent, your choice')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Pulse passes axe in the ${colorScheme} theme`, async ({ member, device }) => {
    const moderator = await member('moderator');
    for (const title of [first, second]) await askPulse(moderator, title);
    const page = await device({ as: await member(), path: 'pulse', colorScheme });
    await expect(question(page, first)).toBeVisible();
    await expectAccessible(page);

    await voteOnScreen(page, 'Tea');
    await expect(button(page, 'Next')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Next').click();
    await voteOnScreen(page, 'Tea');
    await expect(shown(page, noNewPulse)).toBeVisible();
    await expectAccessible(page);

    await tab(page, 'Answered').click();
    await shown(page, first).click();
    await expect(result(page, 'Tea, 1 vote, 100 percent, your choice')).toBeVisible();
    await expectAccessible(page);
    await tab(page, 'Today').click();
    await expect(shown(page, noNewPulse)).toBeVisible();
    await expectAccessible(page);
  });
}
