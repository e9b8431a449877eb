import { reportReasons } from '@live-topic-voting/contract';
import { afterAll, expect, test } from 'vitest';
import { send } from '../support/api-client';
import { startModeratedServer } from '../support/moderation';
import {
  commentRef,
  days,
  idsOf,
  outcome,
  outcomes,
  times,
  topicRef,
  unknownId,
} from '../support/replies';

const { server, moderator, report, reportedBy, itemIn } = await startModeratedServer();
afterAll(server.stop);

const decide = (decision, target) => moderator.ok(`POST /moderation/${decision}`, target);
const reading = ({ id }) => outcome(server.guest.call('GET /topics/:id', { id }));
const firstComment = async (viewer, { id }) =>
  (await viewer.all('GET /topics/:id/comments', { id }))[0];

test('the fifth report hides a comment, whose text then reaches moderators and its author’s export only', async () => {
  const author = await server.member();
  const topic = await author.publish();
  const comment = await author.comment(topic, 'Buy my tea');
  await reportedBy(4, commentRef(comment));
  expect((await firstComment(server.guest, topic)).status).toBe('visible');
  await reportedBy(1, commentRef(comment));

  for (const viewer of [server.guest, author])
    expect(await firstComment(viewer, topic)).toMatchObject({ status: 'hidden', body: '' });
  expect((await author.call('GET /me/export')).text).toContain(comment.body);
  expect((await firstComment(moderator, topic)).body).toBe(comment.body);
  const { target, reports } = await itemIn('queue', comment);
  expect(target).toMatchObject({ body: comment.body, hiddenBy: 'reports', author: author.user });
  expect(reports).toHaveLength(5);
});

test('a hidden topic is 403 on every path, with no text of it', async () => {
  const [author, member] = await server.members(2);
  const topic = await author.vote(await author.publish({ title: 'An unwelcome question' }), 0);
  const { id } = topic;
  const comment = await author.comment(topic);
  await member.vote(topic, 1);
  await reportedBy(5, topicRef(topic));

  for (const attempt of [
    author.call('GET /topics/:id', { id }),
    author.call('GET /topics/:id/insights', { id }),
    author.call('POST /topics/:id/close', { id }),
    member.call('GET /topics/:id/comments', { id }),
    member.call('POST /topics/:id/comments', { id, body: 'Hello' }),
    member.call('GET /comments/:id/replies', { id: comment.id }),
    member.call('POST /comments/:id/like', { id: comment.id }),
    member.call('POST /saves', { topicId: id }),
    member.tryVote(topic, 0),
    report(member, topicRef(topic)),
  ])
    expect(await outcome(attempt)).toBe('403 topic_hidden');
  const page = await send(`${server.url}/t/${id}`);
  expect(page.text).toContain('Topic unavailable');
  expect(page.text + (await member.call('GET /me/export')).text).not.toContain('unwelcome');
});

test('a member reports a target once, never their own, and stays private', async () => {
  const [author, reporter] = await server.members(2);
  const topic = await author.publish();
  for (const own of [topicRef(topic), commentRef(await author.comment(topic))])
    expect(await outcome(report(author, own))).toBe('403 own_content');
  expect(await outcome(report(reporter, commentRef(topic)))).toBe('404 not_found');
  expect(await outcome(report(reporter, topicRef(topic), 'x'.repeat(301)))).toBe('422 invalid');

  const twice = times(2, () => report(reporter, topicRef(topic), 'An advert'));
  expect(await outcomes(twice)).toEqual(['201', '409 already_reported']);
  const item = await itemIn('queue', topic);
  expect(item.reports).toMatchObject([{ reason: 'spam', note: 'An advert', status: 'open' }]);
  expect(JSON.stringify(item)).not.toContain(reporter.user.id);
});

test('each reason is accepted as it is shown', async () => {
  const reporter = await server.member();
  const shown = ['spam', 'harassment', 'hate', 'sexual content', 'misinformation', 'other'];
  const topics = await server.publishAll(shown.map(() => ({})));
  const filed = await Promise.all(
    shown.map((reason, n) => reporter.ok('POST /reports', { ...topicRef(topics[n]), reason })),
  );
  expect(filed.map(({ reason }) => reason)).toEqual(reportReasons);
});

test('a member files twenty reports a day, and the queue pages through them', async () => {
  const reporter = await server.member();
  const [last, ...topics] = await server.publishAll(times(21, () => ({})));
  await Promise.all(topics.map((topic) => report(reporter, topicRef(topic))));
  const refused = await report(reporter, topicRef(last));
  expect(await outcome(refused)).toBe('429 too_many_reports');
  expect(Number(refused.headers['retry-after']) / 3600).toBeCloseTo(24, 1);
  await server.advance(days(1));
  expect(await outcome(report(reporter, topicRef(last)))).toBe('201');

  const all = idsOf([last, ...topics]);
  const listed = async (list) =>
    (await moderator.all(`GET /moderation/${list}`))
      .map(({ targetId }) => targetId)
      .filter((id) => all.includes(id));
  expect((await listed('queue')).sort()).toEqual(all.toSorted());
  for (const id of all) await decide('hide', topicRef({ id }));
  expect(await listed('queue')).toEqual([]);
  expect((await listed('hidden')).sort()).toEqual(all.toSorted());
});

test('dismissing lifts an automatic hide, and the count starts again', async () => {
  const topic = await (await server.member()).publish();
  await reportedBy(5, topicRef(topic));
  await decide('dismiss', topicRef(topic));
  expect(await itemIn('queue', topic)).toBeUndefined();
  await reportedBy(4, topicRef(topic));
  expect(await reading(topic)).toBe('200');
});

test('dismissing leaves a moderator’s hide, and lifting that leaves the topic closed', async () => {
  const author = await server.member();
  const topic = await author.close(await author.publish());
  await reportedBy(5, topicRef(topic));
  await decide('hide', topicRef(topic));
  await decide('dismiss', topicRef(topic));
  expect(await reading(topic)).toBe('403 topic_hidden');
  await decide('unhide', topicRef(topic));
  expect(await author.read(topic)).toEqual(topic);
});

test('lifting a hide does not bring back a deleted comment', async () => {
  const author = await server.member();
  const topic = await author.publish();
  const comment = await author.comment(topic);
  await decide('hide', commentRef(comment));
  await author.ok('DELETE /comments/:id', { id: comment.id });
  await decide('unhide', commentRef(comment));
  expect(await firstComment(moderator, topic)).toMatchObject({ status: 'deleted' });
});

test('a suspension holds at once, and can be lifted', async () => {
  const member = await server.member();
  const topic = await member.publish();
  const userId = member.user.id;
  await decide('suspend', { userId });
  expect(await moderator.all('GET /moderation/suspended')).toMatchObject([{ id: userId }]);
  expect(await outcome(member.tryVote(topic, 0))).toBe('403 suspended');
  await decide('unsuspend', { userId });
  expect(await outcome(member.tryVote(topic, 0))).toBe('201');
});

test('a moderator cannot be suspended, and an unknown target is not found', async () => {
  const suspend = (userId) => outcome(moderator.call('POST /moderation/suspend', { userId }));
  expect(await suspend(moderator.user.id)).toBe('403 moderator_protected');
  expect(await suspend(unknownId)).toBe('404 not_found');
  const hiding = moderator.call('POST /moderation/hide', topicRef({ id: unknownId }));
  expect(await outcome(hiding)).toBe('404 not_found');
});
