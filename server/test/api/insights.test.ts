import { afterAll, expect, test } from 'vitest';
import { countsOf, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);
const voters = await server.members(25);

const insightsOf = ({ id }, viewer = voters[0]) => viewer.ok('GET /topics/:id/insights', { id });

test('nothing is shown below ten participants', async () => {
  const topic = await voters[0].publish({ type: 'multi' });
  await Promise.all(voters.slice(0, 9).map((voter) => voter.vote(topic, 0, 1)));
  expect(await insightsOf(topic)).toEqual({ history: [], together: null });

  await voters[9].vote(topic, 2, 0);
  expect((await insightsOf(topic)).together).toEqual({
    participantCount: 10,
    voteCount: 20,
    pairs: [
      [10, 9, 1],
      [9, 9, 0],
      [1, 0, 1],
    ],
  });
});

test('the chart holds running totals, and merges a last step of under ten ballots', async () => {
  const topic = await voters[0].publish();
  for (const [n, voter] of voters.entries()) await voter.vote(topic, n < 10 ? 0 : 1);
  await voters[0].close(topic);
  expect(await insightsOf(topic, server.guest)).toMatchObject({
    history: [
      { participantCount: 10, counts: [10, 0, 0] },
      { participantCount: 25, counts: [10, 15, 0] },
    ],
    together: null,
  });
});

test('a large topic has at most 60 points, each ten ballots or more past the last', async () => {
  const topic = await voters[0].publish();
  const crowd = [voters[0], ...(await server.members(640))];
  while (crowd.length > 0)
    await Promise.all(crowd.splice(0, 7).map((voter, n) => voter.vote(topic, n % 3)));

  const { history } = await insightsOf(topic);
  const reached = [0, ...history.map(({ participantCount }) => participantCount)];
  const steps = times(history.length, (n) => reached[n + 1] - reached[n]);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(10);
  expect(history.length).toBeGreaterThan(25);
  expect(history.length).toBeLessThanOrEqual(60);
  expect(history.at(-1).counts).toEqual(countsOf(await voters[0].read(topic)));
});
