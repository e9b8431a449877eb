import { afterAll, expect, test } from 'vitest';
import { connectLive } from '../support/live-client';
import { startModeratedServer } from '../support/moderation';
import { commentRef, days, idsOf, topicRef } from '../support/replies';

const { server, moderator, report, reportedBy, decide, itemIn, recordOf } =
  await startModeratedServer();
afterAll(server.stop);

test('the text stays as it was reported when its author deletes it, until it is resolved', async () => {
  const author = await server.member();
  const draft = {
    title: 'A cruel question?',
    description: 'Cruel words',
    options: ['Cruel', 'No'],
  };
  const topic = await author.publish(draft);
  const comment = await author.comment(await author.publish(), 'A cruel comment');
  const targets = [topicRef(topic), commentRef(comment)];
  for (const target of targets) await reportedBy(1, target);
  await author.ok('DELETE /topics/:id', { id: topic.id });
  await author.ok('DELETE /comments/:id', { id: comment.id });

  expect((await itemIn('queue', topic)).target).toMatchObject({
    status: 'deleted',
    title: draft.title,
    body: draft.description,
    optionLabels: draft.options,
  });
  expect((await itemIn('queue', comment)).target).toMatchObject({
    status: 'deleted',
    body: 'A cruel comment',
    author: author.user,
  });
  await decide(targets.map((target) => ({ action: 'hide', ...target })));
  expect(await server.everythingStored()).not.toMatch(/cruel/i);
});

test('removing an account removes its reported text, and what was decided about it', async () => {
  const author = await server.member();
  const comment = await author.comment(await author.publish(), 'A spiteful comment');
  await reportedBy(1, commentRef(comment));
  await decide([{ action: 'suspend', userId: author.user.id, reason: 'Was spiteful' }]);
  await author.ok('DELETE /me');
  expect((await itemIn('queue', comment)).target.body).toBe('A spiteful comment');

  await server.advance(days(28));
  expect((await itemIn('queue', comment)).target).toMatchObject({
    body: '[deleted]',
    author: null,
  });
  const stored = await server.everythingStored();
  expect(stored).not.toContain('spiteful');
  expect(stored).not.toContain(author.user.id);
});

test('a comment comes with its thread, and each report with its time', async () => {
  const [ana, ben] = await server.members(2);
  const topic = await ana.publish();
  const first = await ana.comment(topic, 'First');
  const replies = [];
  for (let n = 1; n <= 7; n++) replies.push(await ben.comment(topic, `Reply ${n}`, first));
  await ben.ok('DELETE /comments/:id', { id: replies[4].id });
  const early = await report(ana, commentRef(replies[3]));
  await server.advance(5);
  const late = await report(moderator, commentRef(replies[3]));
  await reportedBy(1, commentRef(first));

  const { thread, reports, reportCount } = await itemIn('queue', replies[3]);
  expect(thread.before.map(({ body }) => body)).toEqual(['First', 'Reply 2', 'Reply 3']);
  expect(thread.after).toEqual([
    { id: replies[4].id, authorHandle: null, body: null },
    { id: replies[5].id, authorHandle: ben.user.handle, body: 'Reply 6' },
  ]);
  expect({ reports, reportCount }).toEqual({ reports: [early.body, late.body], reportCount: 2 });
  const around = (await itemIn('queue', first)).thread;
  expect([around.before, idsOf(around.after)]).toEqual([[], idsOf(replies.slice(0, 2))]);
});

test('moderators’ sockets hear of a report and of a decision, and members’ do not', async () => {
  const member = await server.member();
  const topic = await member.publish();
  const [watching, other] = await Promise.all([moderator, member].map(connectLive));
  const hints = ({ messages }) => messages.filter(({ type }) => type === 'moderation').length;
  for (const change of [
    () => reportedBy(1, topicRef(topic)),
    () => decide([{ action: 'dismiss', ...topicRef(topic) }]),
  ]) {
    const before = hints(watching);
    await change();
    await expect.poll(() => hints(watching)).toBeGreaterThan(before);
  }
  await other.subscribe(topic);
  expect(hints(other)).toBe(0);
});

test('a member’s page shows what they posted under their handle, and no ballot', async () => {
  const member = await server.member();
  const debate = await (await server.member()).publish({ format: 'debate' });
  await member.vote(debate, 1);
  const tagged = await member.comment(debate, 'Obviously');
  const [signed, unsigned] = [await member.publish(), await member.publish()];
  // As 1.0.0 stored it.
  await server.query('update topics set shows_author = false where id = $1', [unsigned.id]);
  await decide([{ action: 'hide', ...topicRef(signed) }]);
  await reportedBy(1, commentRef(tagged));

  const record = await recordOf(member);
  expect(record).toMatchObject({
    member: member.user,
    suspension: null,
    topicCount: 1,
    commentCount: 1,
    topics: [{ id: signed.id, title: signed.title, hiddenBy: 'moderator' }],
    comments: [{ id: tagged.id, body: 'Obviously', title: debate.title }],
  });
  expect(tagged.stanceOptionId).toBe(debate.options[1].id);
  expect(JSON.stringify([record, await itemIn('queue', tagged)])).not.toContain(
    tagged.stanceOptionId,
  );
});
