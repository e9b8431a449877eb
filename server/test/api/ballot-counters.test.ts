import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { countsOf, outcome, times, unknownId } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);
const voters = await server.members(35);

const options = [...'ABCD'];
/** Position 4 names no option, and a list may be empty, too long or repeat itself. */
const attempt = fc.record({
  voter: fc.nat(voters.length - 1),
  topic: fc.nat(1),
  picks: fc.oneof(
    fc.uniqueArray(fc.nat(3), { minLength: 1, maxLength: 2 }),
    fc.array(fc.nat(4), { maxLength: 4 }),
  ),
});
const waves = fc.array(fc.array(attempt, { minLength: 15, maxLength: 50 }), {
  minLength: 3,
  maxLength: 5,
});

const isValid = (picks, { maxChoices }) =>
  picks.length > 0 &&
  picks.length <= maxChoices &&
  new Set(picks).size === picks.length &&
  !picks.includes(4);

const tally = (ballots) =>
  times(4, (position) => ballots.filter(({ picks }) => picks.includes(position)).length);

const setOf = ({ picks }) => picks.toSorted().join();

async function expectCountersToMatch(topic, attempts) {
  const accepted = attempts.filter(({ answer }) => answer === '201');
  const valid = attempts.filter(({ picks }) => isValid(picks, topic));
  expect(valid).toEqual(expect.arrayContaining(accepted));
  expect(accepted.map(({ voter }) => voter).sort()).toEqual(
    [...new Set(valid.map(({ voter }) => voter))].sort(),
  );
  for (const { answer } of attempts) expect(answer).toMatch(/^(201|409|422)/);

  const rowsOf = (table) => server.query(`select * from ${table} where topic_id = $1`, [topic.id]);
  const stored = await rowsOf('votes');
  expect(stored.map((row) => row.user_id + setOf(row)).sort()).toEqual(
    accepted.map((ballot) => voters[ballot.voter].user.id + setOf(ballot)).sort(),
  );

  const results = await voters[accepted[0].voter].read(topic);
  expect(countsOf(results)).toEqual(tally(accepted));
  expect(results.participantCount).toBe(accepted.length);
  expect(results.voteCount).toBe(accepted.flatMap(({ picks }) => picks).length);

  const sets = (await rowsOf('pick_sets')).flatMap((row) => times(row.ballots, () => setOf(row)));
  expect(sets.sort()).toEqual(topic.type === 'multi' ? accepted.map(setOf).sort() : []);

  const snapshots = await rowsOf('tally_snapshots');
  expect(snapshots.length > 0).toBe(accepted.length >= 10);
  for (const { participant_count: participants, option_counts: counts } of snapshots) {
    const soFar = stored.filter(({ ballots_before: before }) => before < participants);
    expect([participants, counts]).toEqual([soFar.length, tally(soFar)]);
  }
}

test('concurrent, repeated and invalid ballots keep every counter equal to the ballots', async () => {
  const countersHold = fc.asyncProperty(waves, async (attemptsByWave) => {
    const topics = await server.publishAll([
      { options },
      { options, type: 'multi', maxChoices: 3 },
    ]);
    const cast = async ({ voter, topic, picks }) => {
      const { id, options: offered } = topics[topic];
      const optionIds = picks.map((position) => offered[position]?.id ?? unknownId);
      const answer = await outcome(voters[voter].call('POST /topics/:id/votes', { id, optionIds }));
      return { voter, topicId: id, picks, answer };
    };
    const attempts = [];
    for (const wave of attemptsByWave) attempts.push(...(await Promise.all(wave.map(cast))));
    for (const topic of topics) {
      const onTopic = attempts.filter(({ topicId }) => topicId === topic.id);
      await expectCountersToMatch(topic, onTopic);
    }
  });
  await fc.assert(countersHold, { seed: 4, numRuns: 8, endOnFailure: true });
});
