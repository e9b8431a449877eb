import { closeCodes, limits } from '@live-topic-voting/contract';
import { afterAll, expect, test } from 'vitest';
import { serveStorage } from '../../../utils/soak/storage';
import { caller, topicInput } from '../support/api-client';
import { connectLive } from '../support/live-client';
import { newStorage, seedElection, serve, withQuery } from '../support/storage';

const storage = await newStorage();
const { members, topics, election } = await seedElection(storage, { members: 80, topics: 25 });
const settings = { ...storage, MODERATOR_EMAILS: 'member79@example.com' };
const servers = await Promise.all([serveStorage(settings), serveStorage(settings)]);
afterAll(() => Promise.all(servers.map(({ stop }) => stop())));

const unused = [...members];

/** One member, as a caller of each process. The election's voters are taken from the other end. */
function nextMember() {
  const user = unused.pop();
  return servers.map(({ url }) => caller(url, { token: user.token, user }));
}
const [moderator] = nextMember();
const guests = servers.map(({ url }) => caller(url));

const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const inTurn = (count, callers, call) =>
  statusesOf(Array.from({ length: count }, (_, turn) => call(callers[turn % 2], turn)));

test('both take votes on the same topics, with no deadlock and true counters', async () => {
  const watchers = await Promise.all(guests.map(connectLive));
  for (const live of watchers) await live.subscribe(topics[0]);

  const answers = await Promise.all(servers.map(({ url }) => election.castMany(url, 750)));
  expect(new Set(answers.flat())).toEqual(new Set([201]));
  expect(await election.audit(storage)).toEqual({ lost: 0, miscounted: 0 });
  for (const live of watchers) await live.sees(topics[0], { participantCount: 60 });
});

test('a vote on one opens the results on the other, and cannot be cast again there', async () => {
  const [here, there] = nextMember();
  const topic = await here.publish();
  const live = await connectLive(there);
  expect(await live.subscribe(topic)).toMatchObject({ options: [] });

  expect(await statusesOf([here.tryVote(topic, 0), there.tryVote(topic, 0)])).toEqual([201, 409]);
  await live.sees(topic, { options: [{ voteCount: 1 }, { voteCount: 0 }, { voteCount: 0 }] });
  await here.close(topic);
  await live.sees(topic, { status: 'closed' });
});

test('a reply written on one is announced on the other', async () => {
  const [[, author], [replier]] = [nextMember(), nextMember()];
  const comment = await author.comment(topics[0]);
  const live = await connectLive(author);
  await replier.comment(topics[0], 'Quite so', comment);
  await expect.poll(() => live.messages).toMatchObject([{ type: 'notification' }]);
});

test('rate limits count the calls to both', async () => {
  const member = nextMember();
  const allowed = (count, status) => [...Array(count).fill(status), 429, 429];
  const comment = { id: topics[1].id, body: 'Again' };

  expect(
    await inTurn(limits.topicsPerDay + 2, member, (on) => on.call('POST /topics', topicInput())),
  ).toEqual(allowed(limits.topicsPerDay, 201));
  expect(
    await inTurn(limits.commentsPerMinute + 2, member, (on) =>
      on.call('POST /topics/:id/comments', comment),
    ),
  ).toEqual(allowed(limits.commentsPerMinute, 201));
  expect(
    await inTurn(7, guests, (on) => on.call('POST /auth/code', { email: 'eager@example.com' })),
  ).toEqual(allowed(5, 204));
});

test('a code sent by one signs in on the other', async () => {
  const email = 'member0@example.com';
  await guests[0].ok('POST /auth/code', { email });
  const code = await servers[0].codeFor(email);
  expect((await guests[1].ok('POST /auth/verify', { email, code })).user.id).toBe(members[0].id);
});

test('a sign-out on one ends the token and its socket on the other', async () => {
  const [here, there] = nextMember();
  const live = await connectLive(there);
  await here.ok('POST /auth/signout');
  expect((await there.call('GET /me')).status).toBe(401);
  expect(await live.closed).toBe(closeCodes.signedOut);
});

test('a suspension on one holds at once on the other, and so does lifting it', async () => {
  const [, there] = nextMember();
  const topic = await there.publish();
  await moderator.ok('POST /moderation/suspend', { userId: there.user.id });
  expect((await there.tryVote(topic, 0)).body.error.code).toBe('suspended');
  await moderator.ok('POST /moderation/unsuspend', { userId: there.user.id });
  expect((await there.tryVote(topic, 0)).status).toBe(201);
});

test('a ranking cursor from one goes on at the other, though the order has changed', async () => {
  for (const topic of topics) await moderator.vote(topic, 0);
  const first = await guests[0].ok('GET /topics', { view: 'popular' });
  const seen = first.items.map(({ id }) => id);
  const climber = topics.find(({ id }) => !seen.includes(id));
  await nextMember()[1].vote(climber, 0);

  const second = await guests[1].ok('GET /topics', { view: 'popular', cursor: first.nextCursor });
  const all = [...seen, ...second.items.map(({ id }) => id)];
  expect(all).toEqual(expect.arrayContaining(topics.map(({ id }) => id)));
  expect(new Set(all).size).toBe(all.length);
});

test('processes that start together migrate once', async () => {
  const empty = await newStorage();
  const started = await Promise.all([serve(empty), serve(empty), serve(empty)]);
  expect(await statusesOf(started.map(({ url }) => caller(url).call('GET /topics')))).toEqual([
    200, 200, 200,
  ]);
  const repeated = 'select hash from drizzle.__drizzle_migrations group by 1 having count(*) > 1';
  expect(await withQuery(empty, (query) => query(repeated))).toEqual([]);
});

test('processes that run the same job together do its work once, and change no count', async () => {
  const leaving = await newStorage();
  const seeded = await seedElection(leaving, { members: 30, topics: 5 });
  const before = await serve(leaving);
  await seeded.election.castMany(before.url, 150);
  await before.stop();

  await withQuery(leaving, async (query) => {
    await query("update users set deletion_requested_at = now() - interval '29 days'");
    const pair = await Promise.all([serve(leaving), serve(leaving)]);
    await expect.poll(() => query('select id from users')).toEqual([]);
    for (const { stop, output } of pair) {
      await stop();
      expect(output()).not.toContain('A job failed');
    }
    expect(await query('select count(*)::int from votes')).toEqual([{ count: 150 }]);
  });
  expect(await seeded.election.audit(leaving)).toMatchObject({ miscounted: 0 });
});

test('a name, a category and an appointment made on one hold on the other at once', async () => {
  const [here, there] = nextMember();
  const live = await connectLive(there);
  await moderator.ok('PUT /moderation/community', { name: 'Hill School' });
  const { id } = await moderator.ok('POST /moderation/categories', { name: 'Clubs' });
  const { handle } = await here.ok('GET /me');
  const { userId } = await moderator.ok('POST /moderation/moderators', { handle });
  expect((await guests[1].ok('GET /community')).name).toBe('Hill School');
  expect((await there.publishPulse({ categoryId: id })).categoryId).toBe(id);
  await expect
    .poll(() => live.messages.map(({ type }) => type))
    .toEqual(expect.arrayContaining(['community', 'account']));

  await moderator.ok('DELETE /moderation/moderators/:userId', { userId });
  expect((await there.call('GET /moderation/queue')).status).toBe(403);
});
