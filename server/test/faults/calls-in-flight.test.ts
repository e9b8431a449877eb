import { limits } from '@live-topic-voting/contract';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { pipeline } from '../../../utils/client/pipeline';
import { outcome } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const { callsInFlight } = limits;
const topic = await (await server.member()).publish();
const ballot = { id: topic.id, optionIds: [topic.options[0].id] };
const tally = (items) =>
  items.reduce((counts, item) => ({ ...counts, [item]: (counts[item] ?? 0) + 1 }), {});

/** Holds every transaction at its start, until the returned function is called. */
function holdTransactions() {
  const { db } = server.context;
  const transaction = db.transaction.bind(db);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = vi
    .spyOn(db, 'transaction')
    .mockImplementation((...call) => released.then(() => transaction(...call)));
  onTestFinished(() => spy.mockRestore());
  return { started: spy.mock.calls, release };
}

test('a member’s calls past the cap are refused at once, while ballots and others go on', async () => {
  const [member, other] = await server.members(2);
  const { started, release } = holdTransactions();
  const answered = [];
  const calls = Array.from({ length: callsInFlight.member + 6 }, async () => {
    answered.push(await member.call('POST /mutes', { kind: 'keyword', value: 'pizza' }));
  });
  await expect.poll(() => answered).toHaveLength(6);
  for (const reply of answered)
    expect(reply).toMatchObject({
      status: 429,
      headers: { 'retry-after': '1' },
      body: { error: { code: 'too_many_calls' } },
    });
  expect(started.length).toBeLessThan(8);
  expect((await member.tryVote(topic, 0)).status).toBe(201);
  expect((await other.call('GET /me')).status).toBe(200);

  release();
  await Promise.all(calls);
  expect(tally(answered.map(({ status }) => status))).toEqual({
    201: callsInFlight.member,
    429: 6,
  });
  expect((await member.call('GET /me')).status).toBe(200);
});

test('refused calls give their places back', async () => {
  const member = await server.member();
  for (let call = 0; call <= callsInFlight.member; call += 1)
    expect(await outcome(member.call('DELETE /mutes/:id', topic))).toBe('404 not_found');
});

test('pipelined reads past the cap are 429, every one is answered, and a vote goes through', async () => {
  const voter = await server.member();
  const reads = pipeline(server.url, Array(20_000).fill({ name: 'GET /topics', input: {} }));
  expect((await voter.tryVote(topic, 0)).status).toBe(201);
  const statuses = await reads;
  expect(statuses).toHaveLength(20_000);
  expect(tally(statuses.slice(0, callsInFlight.connection + 1))).toEqual({
    200: callsInFlight.connection,
    429: 1,
  });
  expect(Object.keys(tally(statuses))).toEqual(['200', '429']);
});

test('pipelined ballots are not held to the cap on other calls, and are judged in order', async () => {
  const { token } = await server.member();
  const votes = Array(200).fill({ name: 'POST /topics/:id/votes', input: ballot, token });
  expect(await pipeline(server.url, votes)).toEqual([201, ...Array(199).fill(409)]);
});
