import fc from 'fast-check';
import { feedList } from '~/hooks/feed/queries';
import { myTopicsList } from '~/hooks/my-topics/queries';
import { answeredList, queueQuery } from '~/hooks/pulse/queries';
import { hasResults, mergeTally, mergeTopic } from '~/hooks/topics/merge';
import { topicQuery } from '~/hooks/topics/queries';
import { applyTally } from '~/hooks/topics/tallies';
import { listOf, offlineSession } from './support/session';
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
  const hidden = { id: 'topic', status: 'hidden' };
  const [mine, queue, answered] = [myTopicsList, queueQuery, answeredList].map(({ key }) =>
    key({}),
  );
  const feed = feedList.key({ view: 'new' });
  let session, queryClient, topics;

  beforeEach(() => ({ queryClient, topics } = session = offlineSession()));

  test('a tally reaches the topic in every query, and touches nothing else', () => {
    const neighbour = topicAfter([], { id: 'another' });
    queryClient.setQueryData(mine, listOf([neighbour, two]), { updatedAt: 1 });
    queryClient.setQueryData(queue, { topic: two, following: [] });

    applyTally(session, tallyOf(three));

    const { data, dataUpdatedAt } = queryClient.getQueryState(mine);
    expect(data.pages[0].items[1]).toEqual(three);
    expect(data.pages[0].items[0]).toBe(neighbour);
    expect(dataUpdatedAt).toBe(1);
    expect(queryClient.getQueryData(queue)).toEqual({ topic: three, following: [] });
  });

  test('a list that was overtaken while it loaded ends with the later counts', async () => {
    await queryClient.fetchQuery({
      queryKey: mine,
      queryFn: async () => {
        const firstPage = [topics.absorbOne(two)];
        applyTally(session, tallyOf(three));
        return listOf(firstPage);
      },
    });
    expect(topics.find('topic')).toEqual(three);
  });

  test.each([
    ['its own read', topicQuery.key({ id: 'topic' }), two, hidden],
    ['one of my lists', mine, listOf([two]), listOf([hidden])],
  ])(
    'a topic that %s finds hidden leaves Home, and is reloaded elsewhere',
    async (_, key, held, reply) => {
      queryClient.setQueryData(queue, { topic: two, following: [] });
      queryClient.setQueryData(feed, listOf([two]));
      queryClient.setQueryData(answered, listOf([topicAfter([], { id: 'another' })]));
      queryClient.setQueryData(key, held);

      await queryClient.fetchQuery({ queryKey: key, queryFn: () => reply, staleTime: 0 });

      const due = queryClient.getQueryCache().findAll({ predicate: (q) => q.state.isInvalidated });
      expect(due.map(({ queryKey }) => queryKey)).toEqual([queue]);
      expect(queryClient.getQueryData(feed)).toEqual(listOf([]));
    },
  );

  test('a fresh load replaces a higher copy from an earlier launch, but not from this one', () => {
    queryClient.setQueryData(mine, listOf([three]));
    topics.absorbOne(two);
    expect(topics.find('topic')).toEqual(two);

    topics.absorbOne(three);
    expect(topics.absorbOne(two)).toEqual(three);
  });

  test('one member’s ballot and results are not merged into the next one’s', () => {
    topics.absorbOne({ ...two, myOptionIds: ['Tea'] });
    expect(offlineSession().topics.absorbOne(totalsOnly(two))).toEqual(totalsOnly(two));
  });
});
