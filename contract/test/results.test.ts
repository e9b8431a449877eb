import fc from 'fast-check';
import { expect, test } from 'vitest';
import { leadingPositions, maySeeResults, percentOf, statusAt } from '../src';

test.each([
  { counts: [3, 1, 1], participants: 3, percents: [100, 33, 33] },
  { counts: [1, 3, 4], participants: 8, percents: [13, 38, 50] },
  { counts: [29, 171], participants: 200, percents: [15, 86] },
  { counts: [5, 0], participants: 5, percents: [100, 0] },
  { counts: [0, 0], participants: 0, percents: [0, 0] },
])('$counts of $participants read $percents', ({ counts, participants, percents }) => {
  expect(counts.map((count) => percentOf(count, participants))).toEqual(percents);
});

test('a percent is the exact share, rounded half up', () => {
  const shares = fc
    .oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 2 ** 31 }))
    .chain((participants) => fc.tuple(fc.nat(participants), fc.constant(participants)));
  const isExact = fc.property(shares, ([count, participants]) => {
    const [hundredfold, whole] = [BigInt(count) * 100n, BigInt(participants)];
    const roundsUp = (hundredfold % whole) * 2n >= whole;
    expect(percentOf(count, participants)).toBe(Number(hundredfold / whole) + Number(roundsUp));
  });
  fc.assert(isExact, { seed: 1, numRuns: 5000 });
});

test('a topic closes at its deadline, and hidden outranks closed', () => {
  expect(statusAt({ hidden: false, closesAt: 1000 }, 999)).toBe('open');
  expect(statusAt({ hidden: false, closesAt: 1000 }, 1000)).toBe('closed');
  expect(statusAt({ hidden: true, closesAt: 1000 }, 1000)).toBe('hidden');
});

test.each([
  ['open', false, false],
  ['open', true, true],
  ['closed', false, true],
  ['hidden', true, false],
] as const)('with a topic %s and voted %s, results show: %s', (status, hasVoted, shown) => {
  expect(maySeeResults(status, hasVoted)).toBe(shown);
});

test('tied options lead together, and nothing leads without votes', () => {
  expect(leadingPositions([2, 5, 5])).toEqual([1, 2]);
  expect(leadingPositions([0, 0])).toEqual([]);
});
