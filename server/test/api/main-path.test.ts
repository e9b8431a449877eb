import { afterAll, expect, test } from 'vitest';
import { connectLive } from '../support/live-client';
import { countsOf } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

test('a member publishes and votes, and a second device sees the bars move', async () => {
  const [author, watcher, ...crowd] = await server.members(32);
  const topic = await author.publish({ type: 'multi', maxChoices: 2 });
  expect((await server.guest.ok('GET /topics', { view: 'new' })).items[0].id).toBe(topic.id);

  const live = await connectLive(watcher);
  expect(await live.subscribe(topic)).toMatchObject({ participantCount: 0, options: [] });
  expect(countsOf(await watcher.vote(topic, 1))).toEqual([0, 1, 0]);
  await Promise.all(crowd.map((member) => member.vote(topic, 2, 0)));

  await live.sees(topic, {
    participantCount: 31,
    voteCount: 61,
    options: [{ voteCount: 30 }, { voteCount: 1 }, { voteCount: 30 }],
  });
  expect((await watcher.tryVote(topic, 0)).status).toBe(409);
  const { together } = await watcher.ok('GET /topics/:id/insights', { id: topic.id });
  expect(together.pairs[0]).toEqual([30, 0, 30]);
});

test('a failed query does not cost the server its connection', async () => {
  const divide = (by) => server.query('select 1 / $1::int as one', [by]).catch(({ code }) => code);
  expect(await Promise.all([1, 0, 1, 0, 1].map(divide))).toEqual([
    [{ one: 1 }],
    '22012',
    [{ one: 1 }],
    '22012',
    [{ one: 1 }],
  ]);
  expect((await server.guest.call('GET /health')).status).toBe(200);
});

test('a vote straight after another sees what happened to the topic in between', async () => {
  const [author, first, second, third] = await server.members(4);
  const topic = await author.publish();
  await first.vote(topic, 0);
  await author.ok('POST /topics/:id/comments', { id: topic.id, body: 'Tea, of course' });
  expect(await second.vote(topic, 1)).toMatchObject({ commentCount: 1, participantCount: 2 });

  await author.ok('POST /topics/:id/close', { id: topic.id });
  expect((await third.tryVote(topic, 0)).body.error.code).toBe('topic_closed');
});
