import '~/lib/runtime';
import type { Topic } from '@live-topic-voting/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, focusManager, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { archiveKeys, wholeSegment } from '~/lib/archive/keys';
import { commentKeys } from '~/lib/comments/cache';
import { muteKeys } from '~/lib/mutes/keys';
import { queryClient } from '~/lib/query-client';
import { keepCacheStored, restoreCache } from '~/lib/stored-cache';
import { deserialize, serialize } from '~/lib/stored-cache/format';
import { updateTopic } from '~/lib/topics/cache';
import { topicKeys } from '~/lib/topics/keys';
import { endSession, startSession } from '~/store/session';
import { idOf, validTopic } from './support/stored-topics';

const day = 24 * 60 * 60 * 1000;
const feed = topicKeys.feed('new');
const joined = archiveKeys.list(wholeSegment('joined'));

function listOf(...pages: Topic[][]) {
  return {
    pages: pages.map((items, page) => ({
      items,
      nextCursor: page + 1 < pages.length ? `page ${page + 1}` : null,
    })),
    pageParams: pages.map((_, page) => (page === 0 ? undefined : `page ${page}`)),
  };
}

test('whatever is cached, what is stored is under 2 MB and holds the start of every list', () => {
  const lists = [
    joined,
    archiveKeys.list(wholeSegment('saved')),
    ...(['new', 'live', 'trend', 'popular', 'debate', 'battle'] as const).map(topicKeys.feed),
  ];
  const pageCounts = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 8, maxLength: 8 });
  // One, three and four bytes in UTF-8, and one that JSON writes as six.
  const letter = fc.constantFrom('a', '語', '🗳', '\u0001');

  fc.assert(
    fc.property(pageCounts, fc.nat(400), letter, fc.nat(1000), (counts, opened, unit, length) => {
      const topic = (n: number) => validTopic(n, { description: unit.repeat(length) });
      const page = (first: number) => Array.from({ length: 20 }, (_, n) => topic(first + n));
      const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
      lists.forEach((key, list) => {
        const pages = Array.from({ length: counts[list] }, (_, n) => page(n * 20));
        client.setQueryData(key, listOf(...pages));
      });
      for (let n = 0; n < opened; n++) client.setQueryData(topicKeys.one(idOf(n)), topic(n));

      const text = serialize({ buster: 'me', timestamp: 1, clientState: dehydrate(client) });
      expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);

      const { queries } = deserialize(text).clientState;
      for (const key of lists) {
        const whole = client.getQueryData(key);
        const kept = queries.find(({ queryKey }) => String(queryKey) === String(key)).state.data;
        const outline = ({ pages, pageParams }) =>
          pages.map(({ items, nextCursor }, n) => [pageParams[n], items.length, nextCursor]);
        expect(outline(kept)).toEqual(outline(whole).slice(0, kept.pages.length));
      }
    }),
    { seed: 5, numRuns: 25 },
  );
});

describe('on the device', () => {
  const member = (n: number) => ({
    token: `token ${n}`,
    user: { id: idOf(n), handle: `member${n}`, role: 'member', status: 'active' } as const,
  });
  const stored = async () => (await AsyncStorage.getItem('query-cache')) ?? '';
  const writes = () => AsyncStorage.setItem.mock.calls.filter(([key]) => key === 'query-cache');
  const cachedKeys = () => queryClient.getQueriesData({}).map(([key]) => key);
  let stop: () => void;

  async function restart(whileClosed = () => {}): Promise<void> {
    stop();
    queryClient.clear();
    whileClosed();
    await restoreCache();
    stop = keepCacheStored();
  }

  beforeAll(() => jest.useFakeTimers());

  beforeEach(async () => {
    process.env.EXPO_PUBLIC_SERVER_URL = 'https://one.example';
    startSession(member(1));
    stop = keepCacheStored();
    queryClient.setQueryData(feed, listOf([validTopic(1)]));
    await jest.advanceTimersByTimeAsync(1_000);
    jest.clearAllMocks();
  });

  afterEach(async () => {
    stop();
    queryClient.clear();
    await AsyncStorage.clear();
  });

  test('only the allow-list is stored, and it comes back due for a reload', async () => {
    queryClient.setQueryData(['moderation', 'queue'], listOf([validTopic(2)]));
    queryClient.setQueryData(
      archiveKeys.list({ ...wholeSegment('joined'), q: 'private' }),
      listOf([validTopic(2)]),
    );
    queryClient.setQueryData(joined, listOf([validTopic(3)]));
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await stored()).not.toContain(idOf(2));

    await restart();
    expect(cachedKeys()).toEqual([joined, feed]);
    expect(queryClient.getQueryState(feed)).toMatchObject({
      data: listOf([validTopic(1)]),
      isInvalidated: true,
    });
  });

  test('mutes are stored, and comments are not', async () => {
    const mutes = [{ id: idOf(4), kind: 'keyword', value: 'pizza' }];
    queryClient.setQueryData(muteKeys.mine, mutes);
    queryClient.setQueryData(commentKeys.sorted(idOf(1), 'newest'), listOf([validTopic(2)]));
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await stored()).not.toContain(idOf(2));

    await restart();
    expect(queryClient.getQueryData(muteKeys.mine)).toEqual(mutes);
  });

  test('a minute of tallies, ten a second, is two writes, and leaving the app stores the last', async () => {
    const tally = (voteCount: number) => updateTopic(idOf(1), (topic) => ({ ...topic, voteCount }));
    for (let votes = 1; votes <= 600; votes++) {
      tally(votes);
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(writes()).toHaveLength(2);

    tally(601);
    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(1);
    focusManager.setFocused(true);
    expect(await stored()).toContain('"voteCount":601');
  });

  test('signing out wipes it, with a write waiting too', async () => {
    queryClient.setQueryData(joined, listOf([validTopic(3)]));
    endSession();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(JSON.parse(await stored()).entries).toEqual([]);
    expect(cachedKeys()).toEqual([]);
  });

  test.each([
    ['another account', () => startSession(member(2))],
    ['a guest', endSession],
    ['another server', () => void (process.env.EXPO_PUBLIC_SERVER_URL = 'https://two.example')],
  ])('it is discarded when the app opens for %s', async (_, change) => {
    await restart(change);
    expect(cachedKeys()).toEqual([]);
    expect(await stored()).toBe('');
  });

  test('each list lasts 14 days from its own load, however often others are written', async () => {
    await restart(() => jest.setSystemTime(Date.now() + 13 * day));
    queryClient.setQueryData(joined, listOf([validTopic(3)]));
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await stored()).toContain('"feed"');

    await restart(() => jest.setSystemTime(Date.now() + 2 * day));
    expect(cachedKeys()).toEqual([joined]);
  });

  test('an entry of the wrong shape is left out, and the rest is kept', async () => {
    queryClient.setQueryData(joined, listOf([validTopic(3, { options: null })]));
    await jest.advanceTimersByTimeAsync(1_000);
    await restart();
    expect(cachedKeys()).toEqual([feed]);
  });

  test.each(['{"buster":"cut sho', 'null', '[]'])('the text %s is discarded', async (text) => {
    await AsyncStorage.setItem('query-cache', text);
    await restart();
    expect(cachedKeys()).toEqual([]);
    expect(await stored()).toBe('');
  });
});
