// A sweep hides all that a member posted, or puts it back. A decision only sets the sweep's state.
// The work follows in slices, each a transaction that leaves enough stored for the next to go on.
import { and, eq, inArray, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import {
  comments,
  decisions,
  reportedTexts,
  reports,
  sweeps,
  sweptPosts,
  topics,
} from '~/lib/db/schema';
import { lockPosts, postTables, setHiddenBy, type Post, type TargetType } from './posts';
import { isOpenReport, reopenReports, resolveReports } from './reports';
import { runStep, type Step } from './step';

/** Few enough that a ballot which waits for one slice is not noticeably slowed. */
export const sliceSize = 200;

type Sweep = typeof sweeps.$inferSelect;

async function changeSweep({ tx }: Step, id: string, change: Partial<Sweep>): Promise<void> {
  await tx.update(sweeps).set(change).where(eq(sweeps.decisionId, id));
}

/** One notice stands for all of the posts. */
async function notifyAuthor(
  { tx, notify }: Step,
  userId: string,
  sweepId: string,
  event: 'hidden' | 'restored',
): Promise<void> {
  if (await tx.$count(sweptPosts, eq(sweptPosts.decisionId, sweepId)))
    await notify([{ userId, kind: 'moderation', event }]);
}

export async function startHiding({ tx }: Step, decisionId: string): Promise<void> {
  await tx.insert(sweeps).values({ decisionId, state: 'hiding' });
}

/** Spares whatever the member posted after the suspension was lifted. */
export async function startHidingAgain({ tx }: Step, sweepId: string): Promise<void> {
  await tx
    .update(sweeps)
    .set({ state: 'hiding', reached: sql`${decisions.createdAt}` })
    .from(decisions)
    .where(and(eq(sweeps.decisionId, sweepId), eq(decisions.id, sweepId)));
}

/** Returns false if it is restored already. */
export async function startRestoring(
  step: Step,
  userId: string,
  sweepId: string,
): Promise<boolean> {
  const { rowCount } = await step.tx
    .update(sweeps)
    .set({ state: 'restoring' })
    .where(and(eq(sweeps.decisionId, sweepId), inArray(sweeps.state, ['hiding', 'hidden'])));
  if (rowCount) await notifyAuthor(step, userId, sweepId, 'restored');
  return Boolean(rowCount);
}

/** What a moderator or an earlier suspension has hidden is left as it is. */
function lockUnswept(tx: Tx, type: TargetType, authorId: string, sweep: Sweep): Promise<Post[]> {
  const table = postTables[type];
  const unswept = and(
    eq(table.authorId, authorId),
    sweep.reached ? lte(table.createdAt, sweep.reached) : undefined,
    type === 'topic' ? isNull(topics.deletedAt) : isNotNull(comments.body),
    or(isNull(table.hiddenBy), inArray(table.hiddenBy, ['reports', 'held'])),
  );
  return lockPosts(tx, type, unswept, sliceSize);
}

async function sliceOfReports(tx: Tx, which: SQL | undefined): Promise<SQL | undefined> {
  const rows = await tx.select({ id: reports.id }).from(reports).where(which).limit(sliceSize);
  const ids = rows.map(({ id }) => id);
  return ids.length > 0 ? inArray(reports.id, ids) : undefined;
}

/** Topics go first, then comments from the newest, and then the reports on any of them. */
async function hideSlice(step: Step, authorId: string, sweep: Sweep): Promise<void> {
  const { tx } = step;
  const { decisionId } = sweep;
  for (const type of ['topic', 'comment'] as const) {
    const posts = await lockUnswept(tx, type, authorId, sweep);
    if (posts.length === 0) continue;
    await tx
      .insert(sweptPosts)
      .values(
        posts.map(({ targetType, targetId, hiddenBy }) => ({
          targetType,
          targetId,
          decisionId,
          hiddenBefore: hiddenBy,
        })),
      )
      .onConflictDoUpdate({
        target: sweptPosts.targetId,
        set: { decisionId, hiddenBefore: sql`excluded.hidden_before` },
      });
    if (type === 'comment')
      await changeSweep(step, decisionId, { reached: posts.at(-1)?.createdAt });
    return setHiddenBy(step, posts, 'suspension');
  }

  const reportedPosts = tx
    .select({ targetId: reportedTexts.targetId })
    .from(reportedTexts)
    .where(eq(reportedTexts.authorId, authorId));
  const open = await sliceOfReports(
    tx,
    and(isOpenReport, inArray(reports.targetId, reportedPosts)),
  );
  if (open) return resolveReports(step, open, { decisionId, status: 'actioned' });

  await notifyAuthor(step, authorId, decisionId, 'hidden');
  await changeSweep(step, decisionId, { state: 'hidden' });
}

/** Each post goes back to how it stood, so one that was reported or held returns to the queue. */
async function restoreSlice(step: Step, { decisionId }: Sweep): Promise<void> {
  const { tx } = step;
  const resolved = await sliceOfReports(tx, eq(reports.decisionId, decisionId));
  if (resolved) return reopenReports(step, resolved);

  const rows = await tx
    .select()
    .from(sweptPosts)
    .where(eq(sweptPosts.decisionId, decisionId))
    .limit(sliceSize);
  const [first] = rows;
  if (!first) return changeSweep(step, decisionId, { state: 'restored' });

  // One update for each slice, so that its topics are locked in one ordered pass.
  const { targetType, hiddenBefore } = first;
  const ids = rows
    .filter((row) => row.targetType === targetType && row.hiddenBefore === hiddenBefore)
    .map(({ targetId }) => targetId);
  await tx.delete(sweptPosts).where(inArray(sweptPosts.targetId, ids));
  const table = postTables[targetType];
  const stillSwept = and(inArray(table.id, ids), eq(table.hiddenBy, 'suspension'));
  await setHiddenBy(step, await lockPosts(tx, targetType, stillSwept, sliceSize), hiddenBefore);
}

const isUnfinished = sql`${sweeps.state} in ('hiding', 'restoring')`;

/** Returns false once nothing is left. */
async function sweepSlice(step: Step, authorId: string, sweepId: string): Promise<boolean> {
  const [sweep] = await step.tx
    .select()
    .from(sweeps)
    .where(and(eq(sweeps.decisionId, sweepId), isUnfinished));
  if (!sweep) return false;
  await (sweep.state === 'hiding' ? hideSlice(step, authorId, sweep) : restoreSlice(step, sweep));
  return true;
}

/** Waits after each slice for as long as it took, which leaves ballots half of the database's time. */
async function finishSweep(context: Context, authorId: string, sweepId: string): Promise<void> {
  let began = performance.now();
  while (await runStep(context, authorId, (step) => sweepSlice(step, authorId, sweepId))) {
    await sleep(performance.now() - began);
    began = performance.now();
  }
}

/** Finishes these members' sweeps. As a job it finishes everyone's, which resumes after a crash. */
export async function finishSweeps(context: Context, memberIds?: string[]): Promise<void> {
  const unfinished = await context.db
    .select({ id: decisions.id, authorId: sql<string>`${decisions.memberId}` })
    .from(sweeps)
    .innerJoin(decisions, eq(decisions.id, sweeps.decisionId))
    .where(and(isUnfinished, memberIds && inArray(decisions.memberId, memberIds)))
    .orderBy(decisions.sequence);
  for (const { id, authorId } of unfinished) await finishSweep(context, authorId, id);
}
