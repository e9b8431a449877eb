import { afterAll, expect, test } from 'vitest';
import { topicInput } from '../support/api-client';
import { days, hours, idsOf, outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const tryPublish = (member, changes = {}, headers = {}) =>
  member.call('POST /topics', topicInput(changes), headers);

test('an empty community has categories and no topics', async () => {
  expect(await server.guest.ok('GET /topics')).toEqual({ items: [], nextCursor: null });
  expect(await server.guest.all('GET /categories')).toContainEqual({ id: 'music', name: 'Music' });
});

test('a topic is stored cleaned, and runs for its duration from the server’s now', async () => {
  const member = await server.member();
  await server.advance(days(3));
  const before = server.timeIn(0);
  const topic = await member.publish({
    title: '  Best cafe\u0301 drink? ',
    description: ' ',
    type: 'multi',
    options: [' Tea ', 'Coffee', 'Juice'],
    durationMinutes: days(30),
  });
  expect(topic).toMatchObject({
    authorId: member.user.id,
    title: 'Best café drink?',
    description: null,
    format: 'standard',
    maxChoices: 3,
    options: [{ label: 'Tea', position: 0 }, { position: 1 }, { position: 2 }],
    myOptionIds: null,
    saved: false,
  });
  expect(topic.opensAt >= before).toBe(true);
  expect(Date.parse(topic.closesAt) - Date.parse(topic.opensAt)).toBe(days(30) * 60_000);
  expect(await member.all('GET /me/topics')).toEqual([topic]);
});

test('a refusal names the field and says what to do', async () => {
  const { status, body } = await tryPublish(await server.member(), { options: ['Tea'] });
  const message = 'Add at least 2 options';
  expect(status).toBe(422);
  expect(body).toEqual({ error: { code: 'invalid', message, fields: { options: message } } });
});

test('a member cannot set a topic’s counters, author or Pulse flag', async () => {
  const [member, other] = await server.members(2);
  const claims = { isPulse: true, pulseAt: server.timeIn(5), authorId: other.user.id };
  expect(await member.publish({ ...claims, participantCount: 9 })).toMatchObject({
    isPulse: false,
    authorId: member.user.id,
    participantCount: 0,
  });
});

test('five topics a day is a rolling window, exact under a race', async () => {
  const member = await server.member();
  const first = await member.publish();
  await server.advance(hours(10));
  expect(await outcomes(times(6, () => tryPublish(member)))).toEqual([
    ...times(4, () => '201'),
    ...times(2, () => '429 too_many_topics'),
  ]);
  const { headers } = await tryPublish(member);
  expect(Number(headers['retry-after']) / 3600).toBeCloseTo(14, 1);
  const { limitedUntil } = await member.ok('GET /me/topic-limit');
  expect(Date.parse(limitedUntil) - Date.parse(first.opensAt)).toBe(days(1) * 60_000);
  await server.advance(hours(14));
  expect(await member.ok('GET /me/topic-limit')).toEqual({ limitedUntil: null });
  expect(await outcome(tryPublish(member))).toBe('201');
  expect(await outcome(tryPublish(member))).toBe('429 too_many_topics');
});

test('a retried Publish creates nothing twice, even at the daily limit', async () => {
  const [member, other] = await server.members(2);
  const key = { 'idempotency-key': 'draft-1' };
  await Promise.all(times(4, () => member.publish()));
  const retries = await Promise.all(times(3, () => member.ok('POST /topics', topicInput(), key)));
  expect(new Set(idsOf(retries)).size).toBe(1);
  expect(await member.all('GET /me/topics')).toHaveLength(5);
  expect((await other.ok('POST /topics', topicInput(), key)).id).not.toBe(retries[0].id);
});
