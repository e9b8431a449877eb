import { limits, type Activity, type ReplyOf, type User } from '@live-topic-voting/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { activity } from '~/lib/db/schema';
import { cutPage, encodeCursor, pageProbe } from '~/lib/paging';
import { viewerFilter } from '../filters/viewer-filter';
import { isAvailable, presentForViewer } from '../topics/present-topic';
import { loadTopicRows } from '../topics/topic-row';
import { byNewest, keyOf, type Entry } from './entry';
import { finalResults } from './final-results';
import { findRecorded, latestActivity, presentRecorded } from './recorded';

/** An entry with neither `item` nor `result` is one that the member is not shown. */
interface Candidate extends Entry {
  item?: Activity;
  /** The entry's id is then that of its topic. */
  result?: { read: boolean };
}

/** Gives entries newest first. */
type Source = (cursor: string | undefined, limit: number) => Promise<Candidate[]>;

type Sources = (part: 'all' | 'unread') => Source[];

async function sourcesOf(context: Context, member: User): Promise<Sources> {
  const [filter, results] = await Promise.all([
    viewerFilter(context, member),
    finalResults(context, member),
  ]);
  return (part) => [
    async (cursor, limit) => {
      const mine = and(
        eq(activity.userId, member.id),
        part === 'unread' ? isNull(activity.readAt) : undefined,
        latestActivity.after(cursor),
      );
      return (await findRecorded(context, mine, limit)).map((row) => ({
        id: row.id,
        createdAt: row.createdAt,
        item: presentRecorded(context, row, filter),
      }));
    },
    async (cursor, limit) =>
      (await results.find(part === 'unread', cursor, limit)).map((topic) => ({
        id: topic.id,
        createdAt: topic.closesAt,
        result: filter.hidesTopic(topic) ? undefined : { read: topic.closesAt <= results.readUpTo },
      })),
  ];
}

function merged(sources: Source[]): Source {
  return async (cursor, limit) => {
    const lists = await Promise.all(sources.map((source) => source(cursor, limit)));
    return lists.flat().sort(byNewest).slice(0, limit);
  };
}

const laterRead = 200;
/** A long run of hidden or muted entries gets a short page with a cursor, not a scan of them all. */
const maxLaterReads = 10;

/** Reads on until `wanted` entries are to be shown. `resumeAt` is set if it gave up before that. */
async function takeShown(
  source: Source,
  wanted: number,
  cursor?: string,
): Promise<{ shown: Candidate[]; resumeAt?: string }> {
  const shown: Candidate[] = [];
  for (let reads = 0; reads <= maxLaterReads; reads += 1) {
    const limit = reads === 0 ? wanted + 9 : laterRead;
    const candidates = await source(cursor, limit);
    shown.push(...candidates.filter(({ item, result }) => item ?? result));
    const last = candidates[limit - 1];
    if (!last || shown.length >= wanted) return { shown: shown.slice(0, wanted) };
    cursor = encodeCursor(keyOf(last));
  }
  return { shown, resumeAt: cursor };
}

/** Counting needs no order, so a source is read only while the limit has not been reached. */
async function unreadIn(sources: Sources): Promise<number> {
  let count = 0;
  for (const source of sources('unread')) {
    const wanted = limits.activity.unread - count;
    if (wanted > 0) count += (await takeShown(source, wanted)).shown.length;
  }
  return count;
}

export async function countUnread(
  context: Context,
  member: User,
): Promise<ReplyOf<'GET /activity/unread'>> {
  return { unread: await unreadIn(await sourcesOf(context, member)) };
}

export async function readActivity(
  context: Context,
  member: User,
  cursor?: string,
): Promise<ReplyOf<'GET /activity'>> {
  const sources = await sourcesOf(context, member);
  const [{ shown, resumeAt }, unread] = await Promise.all([
    takeShown(merged(sources('all')), pageProbe, cursor),
    unreadIn(sources),
  ]);
  const page = cutPage(shown, keyOf);
  const closedIds = page.items.filter(({ result }) => result).map(({ id }) => id);
  const closed = await presentForViewer(context, await loadTopicRows(context, closedIds), member);

  const items = page.items.flatMap(({ id, item, result }): Activity | [] => {
    const topic = closed.find((found) => found.id === id);
    if (!result || !topic || !isAvailable(topic)) return item ?? [];
    const { read } = result;
    return {
      id,
      kind: 'result',
      createdAt: topic.closesAt,
      read,
      topicId: id,
      commentId: null,
      topic,
    };
  });
  return { items, nextCursor: resumeAt ?? page.nextCursor, unread };
}
