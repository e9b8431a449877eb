import { limits, type Report } from '@live-topic-voting/contract';
import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '~/lib/db/database';
import { activity, comments, reportedTexts, reports } from '~/lib/db/schema';
import { findPosts, noticeAbout, type Post } from './posts';
import type { Step } from './step';

/** Spelled as the index of open reports is, so that it applies. */
export const isOpenReport = sql`${reports.status} = 'open'`;

export function openReportsOn(targetId: string): SQL | undefined {
  return and(eq(reports.targetId, targetId), isOpenReport);
}

export function presentReport(report: typeof reports.$inferSelect): Report {
  const { id, targetType, targetId, reason, note, status, createdAt } = report;
  return { id, targetType, targetId, reason, note, status, createdAt: createdAt.toISOString() };
}

export async function hasEnoughReportsToHide(tx: Tx, { targetId }: Post): Promise<boolean> {
  return (await tx.$count(reports, openReportsOn(targetId))) >= limits.reportsToHide;
}

/** Text cannot be edited, so one copy serves all of a target's reports. */
export async function keepReportedText(tx: Tx, posts: Post[]): Promise<void> {
  const rows = posts.flatMap(({ targetId, authorId, text }) =>
    text ? [{ targetId, authorId, ...text }] : [],
  );
  if (rows.length > 0) await tx.insert(reportedTexts).values(rows).onConflictDoNothing();
}

/** Drops the kept text, and tells each reporter once if action was taken. */
export async function resolveReports(
  { tx, notify }: Step,
  which: SQL | undefined,
  resolution: { decisionId: string; status: 'actioned' | 'dismissed' },
): Promise<void> {
  const resolved = await tx
    .update(reports)
    .set(resolution)
    .where(and(which, isOpenReport))
    .returning({
      reporterId: reports.reporterId,
      targetType: reports.targetType,
      targetId: reports.targetId,
      topicId: sql<string>`coalesce(
        (select topic_id from ${comments} where ${comments}.id = target_id), target_id)`,
    });
  if (resolved.length === 0) return;

  const stillOpen = and(eq(reports.targetId, reportedTexts.targetId), isOpenReport);
  const targetIds = [...new Set(resolved.map(({ targetId }) => targetId))];
  await tx
    .delete(reportedTexts)
    .where(
      and(
        inArray(reportedTexts.targetId, targetIds),
        notExists(tx.select({}).from(reports).where(stillOpen)),
      ),
    );
  if (resolution.status !== 'actioned') return;
  const byReporter = new Map(resolved.map((report) => [report.reporterId, report]));
  await notify([...byReporter].map(([id, report]) => noticeAbout(report, id, 'report_actioned')));
}

/** Returns them to the queue, and withdraws the news that they were acted on. */
export async function reopenReports({ tx }: Step, which: SQL): Promise<void> {
  await tx.execute(sql`
    delete from ${activity} using ${reports}
    where ${which} and ${activity.userId} = ${reports.reporterId}
      and ${activity.event} = 'report_actioned'
      and coalesce(${activity.commentId}, ${activity.topicId}) = ${reports.targetId}`);
  const reopened = await tx
    .update(reports)
    .set({ status: 'open', decisionId: null })
    .where(which)
    .returning({ targetType: reports.targetType, targetId: reports.targetId });
  await keepReportedText(tx, await findPosts(tx, reopened));
}
