import { limits, type Activity, type ReplyOf, type User } from '@live-topic-voting/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { activity } from '~/lib/db/schema';
import { cutPage, encodeCursor, pageProbe } from '~/lib/paging';
import { viewerFilter } from '../filters/viewer-filter';
import { isAvailable, presentForViewer } from '../topics/present-topic';
import type { TopicRow } from '../topics/topic-row';
import { byNewest, keyOf, type Entry } from './entry';
import { finalResults } from './final-results';
import { findRecorded, latestActivity, presentRecorded } from './recorded';

/** An entry with neither `item` nor `closed` is one that the member is not shown. */
interface Candidate extends Entry {
  item?: Activity;
  closed?: { topic: TopicRow; read: boolean };
}

type Source = (cursor: string | undefined, limit: number) => Promise<Candidate[]>;

/** All of a member's activity, and the unread part, each newest first. */
async function sourcesOf(
  context: Context,
  member: User,
): Promise<Record<'all' | 'unread', Source>> {
  const [filter, results] = await Promise.all([
    viewerFilter(context, member),
    finalResults(context, member),
  ]);

  const source =
    (unreadOnly: boolean): Source =>
    async (cursor, limit) => {
      const mine = and(
        eq(activity.userId, member.id),
        unreadOnly ? isNull(activity.readAt) : undefined,
        latestActivity.after(cursor),
      );
      const [rows, closedTopics] = await Promise.all([
        findRecorded(context, mine, limit),
        results.find(unreadOnly, cursor, limit),
      ]);
      const candidates: Candidate[] = [
        ...rows.map((row) => ({
          id: row.id,
          createdAt: row.createdAt,
          item: presentRecorded(context, row, filter),
        })),
        ...closedTopics.map((topic) => ({
          id: topic.id,
          createdAt: topic.closesAt,
          closed: filter.hidesTopic(topic)
            ? undefined
            : { topic, read: topic.closesAt <= results.readUpTo },
        })),
      ];
      return candidates.sort(byNewest).slice(0, limit);
    };
  return { all: source(false), unread: source(true) };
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
    shown.push(...candidates.filter(({ item, closed }) => item ?? closed));
    const last = candidates[limit - 1];
    if (!last || shown.length >= wanted) return { shown: shown.slice(0, wanted) };
    cursor = encodeCursor(keyOf(last));
  }
  return { shown, resumeAt: cursor };
}

async function unreadIn(source: Source): Promise<number> {
  return (await takeShown(source, limits.activity.unread)).shown.length;
}

export async function countUnread(
  context: Context,
  member: User,
): Promise<ReplyOf<'GET /activity/unread'>> {
  return { unread: await unreadIn((await sourcesOf(context, member)).unread) };
}

export async function readActivity(
  context: Context,
  member: User,
  cursor?: string,
): Promise<ReplyOf<'GET /activity'>> {
  const sources = await sourcesOf(context, member);
  const [{ shown, resumeAt }, unread] = await Promise.all([
    takeShown(sources.all, pageProbe, cursor),
    unreadIn(sources.unread),
  ]);
  const page = cutPage(shown, keyOf);
  const closedTopics = page.items.flatMap(({ closed }) => closed?.topic ?? []);
  const presented = (await presentForViewer(context, closedTopics, member)).filter(isAvailable);

  const items = page.items.flatMap(({ id, item, closed }): Activity | [] => {
    const topic = presented.find((result) => result.id === id);
    if (!closed || !topic) return item ?? [];
    const { read } = closed;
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
