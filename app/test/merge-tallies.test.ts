import fc from 'fast-check';
import { queryClient } from '~/lib/query-client';
import { absorbTopics, cachedTopic } from '~/lib/topics/cache';
import { hasResults, mergeTally, mergeTopic } from '~/lib/topics/merge';
import { applyTally } from '~/lib/topics/tallies';
import { endSession, startSession } from '~/store/session';
import { tallyOf, topicAfter, totalsOnly } from './support/topics';

const seeded = { seed: 20270106, numRuns: 500 };

/** A topic's life as one viewer is told of it, with the messages in any order and some repeated. */
const lives = fc
  .record({
    ballots: fc.array(fc.subarray([0, 1, 2], { minLength: 1 }), { minLength: 1, maxLength: 25 }),
    myTurn: fc.nat(30),
    closes: fc.boolean(),
    arrivals: fc.array(fc.record({ moment: fc.nat(), bySocket: fc.boolean() }), { maxLength: 40 }),
  })
  .map(({ ballots, myTurn, closes, arrivals }) => {
    const seenAt = (moment: number) => {
      const cast = ballots.slice(0, moment);
      const topic = topicAfter(cast, { status: moment > ballots.length ? 'closed' : 'open' });
      const myOptionIds = cast[myTurn]?.map((position) => topic.options[position].id) ?? null;
      return myOptionIds || topic.status === 'closed'
        ? { ...topic, myOptionIds }
        : totalsOnly(topic);
    };
    const moments = ballots.length + (closes ? 2 : 1);
    return {
      ballots,
      first: seenAt(0),
      last: seenAt(moments - 1),
      messages: arrivals.map(({ moment, bySocket }) => ({
        copy: seenAt(moment % moments),
        bySocket,
      })),
    };
  });

const receive = (held, { copy, bySocket }) =>
  bySocket ? mergeTally(held, tallyOf(copy)) : mergeTopic(held, copy);

describe('merging replies and tallies that arrive in any order', () => {
  test('shows only counts that once stood together, and never goes backwards', () => {
    fc.assert(
      fc.property(lives, ({ ballots, first, messages }) => {
        let held = first;
        for (const message of messages) {
          const next = receive(held, message);
          const truth = topicAfter(ballots.slice(0, next.participantCount));
          expect(next.voteCount).toBe(truth.voteCount);
          expect(next.options).toEqual((hasResults(next) ? truth : totalsOnly(truth)).options);
          expect(next.participantCount).toBeGreaterThanOrEqual(held.participantCount);
          if (hasResults(held)) expect(hasResults(next)).toBe(true);
          if (held.myOptionIds) expect(next.myOptionIds).toEqual(held.myOptionIds);
          if (held.status === 'closed') expect(next.status).toBe('closed');
          held = next;
        }
      }),
      seeded,
    );
  });

  test('ends at the last state, whenever that arrived', () => {
    fc.assert(
      fc.property(lives, fc.nat(), ({ first, last, messages }, place) => {
        const all = [...messages];
        all.splice(place % (all.length + 1), 0, { copy: last, bySocket: false });
        expect(all.reduce(receive, first)).toEqual(last);
      }),
      seeded,
    );
  });

  test('a higher totals-only tally neither replaces results nor outranks later ones', () => {
    const totals = totalsOnly(topicAfter([[0], [1], [1]]));
    const results = topicAfter([[0], [1]]);
    expect(mergeTally(results, tallyOf(totals))).toEqual(results);
    expect(mergeTally(totals, tallyOf(results))).toEqual(results);
  });
});

describe('the cache', () => {
  const two = topicAfter([[0], [1]]);
  const three = topicAfter([[0], [1], [1]]);
  const forever = { gcTime: Infinity };

  beforeEach(() => {
    queryClient.setDefaultOptions({ queries: forever });
    startSession({
      token: 'token',
      user: { id: 'me', handle: 'me', role: 'member', status: 'active' },
    });
  });
  afterEach(() => {
    endSession();
    queryClient.clear();
  });

  test('a tally reaches the topic in every query, and touches nothing else', () => {
    const neighbour = topicAfter([], { id: 'another' });
    queryClient.setQueryData(['list'], { pages: [{ items: [neighbour, two] }] }, { updatedAt: 1 });
    queryClient.setQueryData(['next'], { topic: two, following: [] });

    applyTally(tallyOf(three));

    const { data, dataUpdatedAt } = queryClient.getQueryState(['list']);
    expect(data.pages[0].items[1]).toEqual(three);
    expect(data.pages[0].items[0]).toBe(neighbour);
    expect(dataUpdatedAt).toBe(1);
    expect(queryClient.getQueryData(['next'])).toEqual({ topic: three, following: [] });
  });

  test('a list that was overtaken while it loaded ends with the later counts', async () => {
    await queryClient.fetchQuery({
      queryKey: ['list'],
      queryFn: async () => {
        const firstPage = absorbTopics([two]);
        applyTally(tallyOf(three));
        return firstPage;
      },
    });
    expect(cachedTopic('topic')).toEqual(three);
  });

  test.each([
    ['its own read', { id: 'topic', status: 'hidden' }],
    ['one of my lists', { pages: [{ items: [{ id: 'topic', status: 'hidden' }] }] }],
  ])('a topic that %s finds hidden is reloaded wherever else it shows', async (_, reply) => {
    queryClient.setQueryData(['holding'], [two]);
    queryClient.setQueryData(['other'], [topicAfter([], { id: 'another' })]);
    queryClient.setQueryData(['finder'], [two]);

    await queryClient.fetchQuery({ queryKey: ['finder'], queryFn: () => reply });

    const due = queryClient.getQueryCache().findAll({ predicate: (q) => q.state.isInvalidated });
    expect(due.map(({ queryKey }) => queryKey)).toEqual([['holding']]);
  });

  test('a fresh load replaces a higher copy from an earlier launch, but not from this one', () => {
    queryClient.setQueryData(['restored'], [three]);
    absorbTopics(two);
    expect(cachedTopic('topic')).toEqual(two);

    absorbTopics(three);
    expect(absorbTopics(two)).toEqual(three);
  });

  test('one member’s ballot and results are not merged into the next one’s', () => {
    absorbTopics({ ...two, myOptionIds: ['Tea'] });
    endSession();
    expect(absorbTopics(totalsOnly(two))).toEqual(totalsOnly(two));
  });
});
