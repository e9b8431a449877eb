import type { Decision, InputOf, Page, ReportReason } from '@live-topic-voting/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '~/lib/context';
import { decisions, reports } from '~/lib/db/schema';
import { cutPage, keyset, mapPage, pageProbe } from '~/lib/paging';
import { isReplaced } from './decision-row';
import { describePosts, findMembers } from './describe';
import { findPosts } from './posts';

const newestFirst = keyset('desc', [decisions.sequence], z.tuple([z.int()]));

const reportReasons = sql<ReportReason[]>`array(
  select distinct reason from ${reports} where decision_id = ${decisions}.id order by reason)`;

export async function readLog(
  context: Context,
  { userId, cursor }: InputOf<'GET /moderation/log'>,
): Promise<Page<Decision>> {
  const rows = await context.db
    .select({ ...getTableColumns(decisions), reportReasons, replaced: isReplaced })
    .from(decisions)
    .where(and(userId ? eq(decisions.memberId, userId) : undefined, newestFirst.after(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(pageProbe);
  const refs = rows.flatMap(({ targetType, targetId }) =>
    targetType && targetId ? [{ targetType, targetId }] : [],
  );
  const targets = await describePosts(context, await findPosts(context.db, refs));
  const people = await findMembers(
    context,
    rows.flatMap(({ moderatorId, memberId, undoneById }) => [moderatorId, memberId, undoneById]),
  );

  const page = cutPage(rows, ({ sequence }) => [sequence]);
  return mapPage(page, (row) => {
    // A Pulse question that was withdrawn is gone.
    const target = targets.find(({ id }) => id === row.targetId) ?? null;
    return {
      id: row.id,
      action: row.action,
      createdAt: row.createdAt.toISOString(),
      moderatorHandle: people.get(row.moderatorId)?.handle ?? null,
      member: people.get(row.memberId) ?? null,
      target,
      reason: row.reason,
      reportReasons: row.reportReasons,
      hours: row.hours,
      withContent: row.withContent,
      undoneAt: row.undoneAt?.toISOString() ?? null,
      undoneByHandle: people.get(row.undoneById)?.handle ?? null,
      canUndo: !row.undoneAt && !row.replaced && (!row.targetId || target !== null),
    };
  });
}
