import { unsetCommunity } from '@live-topic-voting/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { topicInput } from '../support/api-client';
import { startModeratedServer } from '../support/moderation';
import { commentRef, idsOf, outcome, times, topicRef } from '../support/replies';

const { server, moderator, second, decide, undo, itemIn, noticesTo, hiding } =
  await startModeratedServer();
afterAll(server.stop);

const change = (settings, by = moderator) => by.call('PUT /moderation/community', settings);
beforeEach(() => change({ heldWords: ['casino', 'free money', '賭博'], contactEmail: null }));

test('a change keeps the other settings, and only moderators can read the held words', async () => {
  await change({ contactEmail: 'Help@School.test' });
  const saved = await change({ heldWords: [' Casino ', 'ＣＡＳＩＮＯ', 'dice'] }, second);
  expect(saved.body).toMatchObject({
    contactEmail: 'help@school.test',
    heldWords: ['Casino', 'dice'],
  });
  expect(await server.guest.ok('GET /community')).toEqual({
    ...unsetCommunity,
    contactEmail: 'help@school.test',
  });

  for (const bad of [
    { heldWords: [''] },
    { heldWords: ['x'.repeat(41)] },
    { heldWords: times(501, String) },
    { contactEmail: 'nobody' },
    { heldwords: [] },
  ])
    expect(await outcome(change(bad))).toBe('422 invalid');
  expect((await change({})).body).toEqual(saved.body);
});

test.each([
  [{ title: 'Which CASINO is the best?' }, ['casino']],
  [{ description: 'Free   money at the ｃａ\u00adｓｉｎｏ' }, ['casino', 'free money']],
  [{ options: ['Tea', '賭博が好き'] }, ['賭博']],
  [{ title: 'Are casinos bad for a town?' }, undefined],
  [{ options: ['Free', 'Money'] }, undefined],
])('a topic with %j is held for %j', async (draft, words) => {
  const topic = await (await server.member()).publish(draft);
  expect(topic.status).toBe(words ? 'hidden' : 'open');
  expect((await itemIn('queue', topic))?.heldWords).toEqual(words);
});

test('a held topic reaches nobody until Dismiss releases it, and a retry makes no twin', async () => {
  const author = await server.member();
  const draft = topicInput({ title: 'Should the casino close?' });
  const publish = () => author.call('POST /topics', draft, { 'idempotency-key': 'once' });
  const { status, body: topic } = await publish();
  expect([status, topic]).toMatchObject([201, { title: draft.title, status: 'hidden' }]);
  expect(await publish()).toMatchObject({ status: 201, body: topic });
  const newest = async () => idsOf(await server.guest.all('GET /topics', { view: 'new' }));
  expect(await newest()).not.toContain(topic.id);
  expect(await itemIn('queue', topic)).toMatchObject({ reports: [], target: { hiddenBy: 'held' } });

  const ids = await decide([{ action: 'dismiss', ...topicRef(topic) }]);
  expect(await newest()).toContain(topic.id);
  expect(await itemIn('queue', topic)).toBeUndefined();
  await undo(ids);
  expect(await hiding(topic)).toEqual(['held']);
  expect(await noticesTo(author)).toEqual(['held', 'restored', 'held']);
});

test('a held reply is not counted and tells nobody until it is released', async () => {
  const [asker, author] = await server.members(2);
  const topic = await asker.publish();
  const reply = await author.comment(topic, 'Try my casino', await asker.comment(topic));
  const seen = async () => ({
    count: (await asker.read(topic)).commentCount,
    told: (await asker.all('GET /activity')).length,
    text: (await asker.all('GET /topics/:id/comments', { id: topic.id }))[0].replies[0].body,
  });
  expect(reply.status).toBe('hidden');
  expect(await noticesTo(author)).toEqual(['held']);
  expect(await seen()).toEqual({ count: 1, told: 0, text: '' });
  await decide([{ action: 'dismiss', ...commentRef(reply) }]);
  expect(await seen()).toEqual({ count: 2, told: 1, text: 'Try my casino' });
});

test('a held comment leaves the queue when it is hidden or its author deletes it', async () => {
  const author = await server.member();
  const topic = await author.publish();
  const [hidden, deleted] = await Promise.all(times(2, () => author.comment(topic, 'casino')));
  await decide([{ action: 'hide', ...commentRef(hidden) }]);
  await author.ok('DELETE /comments/:id', { id: deleted.id });
  for (const comment of [hidden, deleted]) expect(await itemIn('queue', comment)).toBeUndefined();
  expect(await noticesTo(author)).toContain('hidden');
});

test('a Pulse question is not held, since a moderator wrote it', async () => {
  expect((await moderator.publishPulse({ title: 'Should the casino close?' })).status).toBe('open');
});
