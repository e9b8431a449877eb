import { afterAll, expect, test } from 'vitest';
import { postComment } from '~/services/comments/post-comment';
import { connectLive } from '../support/live-client';
import { startModeratedServer } from '../support/moderation';
import { commentRef, days, hours, idsOf, outcome, times, topicRef } from '../support/replies';

const { server, moderator, second, report, reportedBy, decide, undo, ...read } =
  await startModeratedServer();
afterAll(server.stop);
const { itemIn, logAbout, recordOf, noticesTo, hiding } = read;

const suspend = ({ user }, terms = {}, by = moderator) =>
  decide([{ action: 'suspend', userId: user.id, ...terms }], by);
const lift = ({ user }, restoreContent = false) =>
  decide([{ action: 'unsuspend', userId: user.id, restoreContent }]);
const me = (member) => member.ok('GET /me');
const suspendedIds = async () => idsOf(await moderator.all('GET /moderation/suspended'));

test('a suspension has a reason and an end, and an open socket hears of both ends', async () => {
  await moderator.ok('PUT /moderation/community', { contactEmail: 'help@school.test' });
  const member = await server.member();
  const topic = await member.publish({ durationMinutes: days(3) });
  const live = await connectLive(member);
  const hints = () => live.messages.filter(({ type }) => type === 'account').length;
  const userId = member.user.id;

  await moderator.ok('POST /moderation/suspend', { userId, reason: 'Spam', hours: 24 });
  await expect.poll(hints).toBe(1);
  const { suspension } = await me(member);
  expect(suspension).toMatchObject({ reason: 'Spam', contactEmail: 'help@school.test' });
  expect(Date.parse(suspension.endsAt) - Date.parse(server.timeIn(hours(24)))).toBeLessThan(1);
  await server.advance(hours(23));
  expect(await outcome(member.tryVote(topic, 0))).toBe('403 suspended');
  expect(await suspendedIds()).toContain(userId);

  await server.advance(hours(1));
  await expect.poll(hints).toBe(2);
  expect(await me(member)).toEqual(member.user);
  expect(await outcome(member.tryVote(topic, 0))).toBe('201');
  expect(await suspendedIds()).not.toContain(userId);
  expect(await lift(member)).toEqual([]);
});

test('two moderators who suspend alike make one decision, and new terms can be undone', async () => {
  const member = await server.member();
  const terms = { reason: 'Spam', hours: 24, hideContent: true };
  const made = await Promise.all([suspend(member, terms), suspend(member, terms, second)]);
  expect(made.flat()).toHaveLength(1);
  const forADay = await me(member);

  const extended = await suspend(member);
  expect((await me(member)).suspension).toMatchObject({ reason: 'Spam', endsAt: null });
  await undo(extended);
  expect(await me(member)).toEqual(forADay);
  await undo(await lift(member));
  expect(await me(member)).toEqual(forADay);
  await undo(made.flat());
  expect(await me(member)).toEqual(member.user);
  expect((await logAbout(member)).at(-1)).toMatchObject({ hours: 24, withContent: true });
});

test('hiding everything empties the queue of it, and restoring puts back exactly that', async () => {
  await moderator.ok('PUT /moderation/community', { heldWords: ['casino'] });
  const [member, reporter] = await server.members(2);
  const host = await reporter.publish();
  const topic = await member.publish();
  const posts = [];
  for (const body of ['Plain', 'Reported', 'Piled on', 'casino', 'Hidden before', 'Hidden after'])
    posts.push(await member.comment(host, body));
  const [, reported, piledOn, held, hiddenBefore, hiddenAfter] = posts;
  for (const target of [commentRef(reported), topicRef(topic)]) await report(reporter, target);
  await reportedBy(5, commentRef(piledOn));
  await decide([{ action: 'hide', ...commentRef(hiddenBefore) }]);
  const queued = () => Promise.all([topic, reported, piledOn, held].map((p) => itemIn('queue', p)));
  const told = await noticesTo(member);

  await suspend(member, { hideContent: true });
  expect(await hiding(topic, ...posts)).not.toContain(null);
  expect(await queued()).toEqual(times(4, () => undefined));
  expect((await reporter.read(host)).commentCount).toBe(0);
  expect(await noticesTo(member)).toEqual([...told, 'hidden']);
  expect(await noticesTo(reporter)).toEqual(['report_actioned']);
  expect((await moderator.all('GET /moderation/suspended'))[0].restorableCount).toBe(6);

  await decide([{ action: 'hide', ...commentRef(hiddenAfter) }]);
  await lift(member, true);
  expect(await hiding(topic)).toEqual([null]);
  expect(await hiding(...posts)).toEqual([null, null, 'reports', 'held', 'moderator', 'moderator']);
  expect((await queued()).map(({ reportCount }) => reportCount)).toEqual([1, 1, 5, 0]);
  expect((await reporter.read(host)).commentCount).toBe(2);
  expect(await noticesTo(member)).toEqual([...told, 'hidden', 'restored']);
  expect(await lift(member, true)).toEqual([]);
});

test('posts stay hidden when a suspension ends, and a later one restores only its own', async () => {
  const member = await server.member();
  const earlier = await member.publish();
  await suspend(member, { hours: 24, hideContent: true });
  await server.advance(days(1));
  const later = await member.publish();
  await suspend(member, { hideContent: true });
  await suspend(member, { hours: 168 });
  await lift(member, true);
  expect(await hiding(earlier, later)).toEqual(['suspension', null]);

  await suspend(member);
  await lift(member, true);
  expect(await hiding(earlier)).toEqual(['suspension']);
});

test('posts can be restored after the lifting, and undoing that spares newer ones', async () => {
  const member = await server.member();
  const earlier = await member.publish();
  await suspend(member, { hideContent: true });
  await lift(member);
  expect(await recordOf(member)).toMatchObject({ suspension: null, restorableCount: 1 });
  const restoring = await lift(member, true);
  const later = await member.publish();
  expect(await hiding(earlier, later)).toEqual([null, null]);
  await undo(restoring);
  expect(await hiding(earlier, later)).toEqual(['suspension', null]);
  expect((await me(member)).status).toBe('active');
});

test('a comment that was already past sign-in when its author was suspended is refused', async () => {
  const member = await server.member();
  const { id } = await (await server.member()).publish();
  await suspend(member, { hideContent: true });
  await expect(
    postComment(server.context, member.user, { id, body: 'Late' }),
  ).rejects.toMatchObject({ code: 'suspended' });
});
