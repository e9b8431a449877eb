import type { Page } from '@playwright/test';
import { advanceClock } from '../server/test/support/api-client';
import { expect, expectAccessible, test } from './support/fixtures';
import { askPulse, question, withPermission } from './support/pulse';
import { button, shown, voteOnScreen } from './support/steps';

const title = 'What do you drink in the morning?';

const nextSync = (page: Page) => page.waitForResponse('**/notifications/sync');

test('a Pulse notification opens Pulse, and is not repeated by a restart or a second question', async ({
  member,
  device,
}) => {
  const moderator = await member('moderator');
  await askPulse(moderator, title);
  const page = await device({ as: await member(), before: withPermission('granted') });
  await expect(shown(page, 'Time for Pulse')).toBeVisible();
  await button(page, 'View').click();
  await expect(question(page, title)).toBeVisible();

  await askPulse(moderator, 'What do you drink after lunch?', { durationMinutes: 48 * 60 });
  await page.goto('/app/');
  await nextSync(page);
  const waiting = () => page.evaluate(() => JSON.parse(localStorage['local-push']).state.waiting);
  await expect.poll(waiting).toHaveLength(1);
  expect(await shown(page, 'Time for Pulse').count()).toBe(0);
});

test('three notices that are due at launch are shown one after another', async ({
  member,
  device,
  server,
}) => {
  const [me, ben] = [await member(), await member()];
  const topic = await me.vote(await me.publish(), 0);
  await ben.comment(topic, 'Never', await me.comment(topic));
  await advanceClock(server.url, 23.5 * 60);
  await askPulse(await member('moderator'), title);
  const page = await device({ as: me, before: withPermission('granted') });
  for (const notice of ['Someone replied', 'Final results within the hour', 'Time for Pulse'])
    await expect(shown(page, notice)).toBeVisible();
});

test('the fake token is saved after the first answer', async ({ member, device }) => {
  await askPulse(await member('moderator'), title);
  const me = await member();
  const token = async () => (await me.ok('GET /settings')).pushToken;
  const page = await device({ as: me, path: 'pulse' });
  await expect(question(page, title)).toBeVisible();
  expect(await token()).toBeNull();
  await voteOnScreen(page, 'Tea');
  await expect.poll(token).toBe('local-push-token');
});

test('with permission denied, the toggles read "Enable in system settings"', async ({
  member,
  device,
}) => {
  const me = await member();
  const page = await device({ as: me, path: 'profile', before: withPermission('denied') });
  const replies = page.getByRole('switch', { name: 'Replies' });
  await expect(shown(page, 'Enable in system settings')).toHaveCount(3);
  await expect(replies).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Open system settings').click();
  await replies.uncheck();
  await expect
    .poll(() => me.ok('GET /settings'))
    .toMatchObject({ notifyPulse: true, notifyReplies: false, notifyClosing: true });
});
