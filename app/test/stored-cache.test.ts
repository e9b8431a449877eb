import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { archiveList } from '~/hooks/archive/queries';
import { wholeSegment } from '~/hooks/archive/view';
import { kindOf } from '~/hooks/cache/cached-kind';
import { keepCacheStored, restoreCache } from '~/hooks/cache/stored-cache';
import { deserialize, serialize } from '~/hooks/cache/stored-format';
import { commentList } from '~/hooks/comments/queries';
import { feedList } from '~/hooks/feed/queries';
import { mutesQuery } from '~/hooks/mutes/queries';
import { topicQuery } from '~/hooks/topics/queries';
import { signIn, signOut } from '~/store/change-account';
import { listOf, offlineSession } from './support/session';
import { idOf, validTopic } from './support/stored-topics';

const day = 24 * 60 * 60 * 1000;
const feed = feedList.key({ view: 'new' });
const joined = archiveList.key(wholeSegment('joined'));

test('whatever is cached, what is stored is under 2 MB and holds the start of every list', () => {
  const lists = [
    joined,
    archiveList.key(wholeSegment('saved')),
    ...(['new', 'live', 'trend', 'popular', 'debate', 'battle'] as const).map((view) =>
      feedList.key({ view }),
    ),
  ];
  const pageCounts = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 8, maxLength: 8 });
  // One, three and four bytes in UTF-8, and one that JSON writes as six.
  const letter = fc.constantFrom('a', '語', '🗳', '\u0001');

  fc.assert(
    fc.property(pageCounts, fc.nat(400), letter, fc.nat(1000), (counts, opened, unit, length) => {
      const topic = (n: number) => validTopic(n, { description: unit.repeat(length) });
      const page = (first: number) => Array.from({ length: 20 }, (_, n) => topic(first + n));
      const { queryClient } = offlineSession();
      const kinds = (key) => kindOf(queryClient, key);
      const entries = [
        ...lists.map((key, list) => ({
          key,
          data: listOf(...Array.from({ length: counts[list] }, (_, n) => page(n * 20))),
        })),
        ...Array.from({ length: opened }, (_, n) => ({
          key: topicQuery.key({ id: idOf(n) }),
          data: topic(n),
        })),
      ].map((entry) => ({ ...entry, updatedAt: Date.now() }));

      const text = serialize(entries, 'me', kinds);
      expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);

      const restored = deserialize(text, 'me', kinds);
      for (const { key, data: whole } of entries.slice(0, lists.length)) {
        const kept = restored.find((entry) => String(entry.key) === String(key)).data;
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
  let session, queryClient, stop;

  function start(): void {
    ({ queryClient } = session = offlineSession());
  }

  async function restart(whileClosed = () => {}): Promise<void> {
    stop();
    whileClosed();
    start();
    await restoreCache(queryClient);
    stop = keepCacheStored(session);
  }

  beforeAll(() => jest.useFakeTimers());

  beforeEach(async () => {
    process.env.EXPO_PUBLIC_SERVER_URL = 'https://one.example';
    signIn(member(1));
    start();
    stop = keepCacheStored(session);
    queryClient.setQueryData(feed, listOf([validTopic(1)]));
    await jest.advanceTimersByTimeAsync(1_000);
    jest.clearAllMocks();
  });

  afterEach(async () => {
    stop();
    queryClient.clear();
    await AsyncStorage.clear();
  });

  test('only what is defined as stored is, and it comes back due for a reload', async () => {
    queryClient.setQueryData(['moderation', 'queue'], listOf([validTopic(2)]));
    queryClient.setQueryData(
      archiveList.key({ ...wholeSegment('joined'), q: 'private' }),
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
    const mutes = { items: [{ id: idOf(4), kind: 'keyword', value: 'pizza' }], nextCursor: null };
    queryClient.setQueryData(mutesQuery.key({}), mutes);
    queryClient.setQueryData(
      commentList.key({ id: idOf(1), sort: 'newest' }),
      listOf([validTopic(2)]),
    );
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await stored()).not.toContain(idOf(2));

    await restart();
    expect(queryClient.getQueryData(mutesQuery.key({}))).toEqual(mutes);
  });

  test('a minute of tallies, ten a second, is two writes, and leaving the app stores the last', async () => {
    const tally = (voteCount: number) =>
      session.topics.update(idOf(1), (topic) => ({ ...topic, voteCount }));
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
    session.events.emit('memberLeft');
    stop();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await stored()).toBe('');
  });

  test.each([
    ['another account', () => signIn(member(2))],
    ['a guest', signOut],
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

  test('an entry or an item of the wrong shape is left out, and the rest is kept', async () => {
    queryClient.setQueryData(joined, { pages: [{ items: 'none' }], pageParams: [] });
    queryClient.setQueryData(feed, listOf([validTopic(3, { options: null }), validTopic(1)]));
    await jest.advanceTimersByTimeAsync(1_000);
    await restart();
    expect(cachedKeys()).toEqual([feed]);
    expect(queryClient.getQueryData(feed)).toMatchObject(listOf([validTopic(1)]));
  });

  test.each(['{"buster":"cut sho', 'null', '[]'])('the text %s is discarded', async (text) => {
    await AsyncStorage.setItem('query-cache', text);
    await restart();
    expect(cachedKeys()).toEqual([]);
    expect(await stored()).toBe('');
  });
});
