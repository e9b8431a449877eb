import type { HideCause, Page, QueueItem, TargetRef } from '@live-topic-voting/contract';
import { getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments, reportedTexts, reports, topics } from '~/lib/db/schema';
import { cutPage, keyset, pageProbe } from '~/lib/paging';
import { readCommunitySettings } from '../community/settings';
import { describePosts } from './describe';
import { wordsHeldIn } from './held-words';
import { findPosts } from './posts';
import { isOpenReport, presentReport } from './reports';
import { readThreads } from './threads';

/** Enough to judge by. A pile-on would otherwise make the queue slow to open. */
const maxReportsShown = 100;

/** Rows of `target_type`, `target_id` and `since`. What its author has deleted is left out. */
const postsHiddenBy = (cause: HideCause): SQL => sql`
  select 'topic' as target_type, id as target_id, hidden_at as since from ${topics}
  where hidden_at is not null and hidden_by = ${cause} and deleted_at is null
  union all
  select 'comment', id, hidden_at from ${comments}
  where hidden_at is not null and hidden_by = ${cause} and body is not null`;

/** The queue is not stored: it is whatever is held or has open reports. */
const waiting = sql`
  select target_type, target_id, min(since) as since from (
    ${postsHiddenBy('held')}
    union all
    select target_type, target_id, created_at from ${reports} where ${isOpenReport}
  ) as cause group by target_type, target_id`;

function readOpenReports(
  { db }: Context,
  targetIds: string[],
): Promise<(typeof reports.$inferSelect & { total: number })[]> {
  const ofTarget = sql`partition by ${reports.targetId}`;
  const open = db
    .select({
      ...getTableColumns(reports),
      place: sql`row_number() over (${ofTarget} order by ${reports.createdAt})`.as('place'),
      total: sql<number>`(count(*) over (${ofTarget}))::int`.as('total'),
    })
    .from(reports)
    .where(sql`${isOpenReport} and ${inArray(reports.targetId, targetIds)}`)
    .as('open');
  return db
    .select()
    .from(open)
    .where(sql`${open.place} <= ${maxReportsShown}`)
    .orderBy(open.createdAt);
}

async function describeItems(context: Context, refs: TargetRef[]): Promise<QueueItem[]> {
  const { db } = context;
  const ids = refs.map(({ targetId }) => targetId);
  const kept = await db.select().from(reportedTexts).where(inArray(reportedTexts.targetId, ids));
  const posts = await findPosts(db, refs);
  posts.sort((one, other) => ids.indexOf(one.targetId) - ids.indexOf(other.targetId));
  const targets = await describePosts(context, posts, new Map(kept.map((t) => [t.targetId, t])));
  const openReports = await readOpenReports(context, ids);
  const threadAround = await readThreads(context, ids);
  const { heldWords } = await readCommunitySettings(db);

  return targets.map((target) => {
    const { targetType, targetId, title, body, optionLabels } = target;
    const own = openReports.filter((report) => report.targetId === targetId);
    const parts = targetType === 'topic' ? [title, body, ...optionLabels] : [body];
    return {
      targetType,
      targetId,
      target,
      reports: own.map(presentReport),
      reportCount: own[0]?.total ?? 0,
      heldWords: target.hiddenBy === 'held' ? wordsHeldIn(heldWords, parts) : [],
      thread: threadAround(targetId),
    };
  });
}

async function readItems(
  context: Context,
  source: SQL,
  direction: 'asc' | 'desc',
  cursor?: string,
): Promise<Page<QueueItem>> {
  const [since, targetId] = [sql`since`.mapWith(reports.createdAt), sql<string>`target_id`];
  const order = keyset(direction, [since, targetId]);
  const rows = await context.db
    .select({ targetType: sql<TargetRef['targetType']>`target_type`, targetId, since })
    .from(sql`(${source}) as listed`)
    .where(order.after(cursor))
    .orderBy(...order.orderBy)
    .limit(pageProbe);
  const { items, nextCursor } = cutPage(rows, (row) => [row.since, row.targetId]);
  return { items: await describeItems(context, items), nextCursor };
}

export function readQueue(context: Context, cursor?: string): Promise<Page<QueueItem>> {
  return readItems(context, waiting, 'asc', cursor);
}

export function countQueue({ db }: Context): Promise<number> {
  return db.$count(sql`(${waiting}) as waiting`);
}

export function listHidden(context: Context, cursor?: string): Promise<Page<QueueItem>> {
  return readItems(context, postsHiddenBy('moderator'), 'desc', cursor);
}
