import {
  limits,
  type InputOf,
  type Report,
  type TargetRef,
  type User,
} from '@live-topic-voting/contract';
import { and, eq } from 'drizzle-orm';
import { DAY } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { reports } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { withMemberLock } from '../accounts/member';
import { enforceRate, type RateLimit } from '../accounts/rate-limit';
import { reachableComment } from '../comments/comment-row';
import { visibleTopic } from '../topics/topic-row';
import { changeHiding, lockPost } from './posts';
import { hasEnoughReportsToHide, keepReportedText, presentReport } from './reports';
import { runStepIn, type Step } from './step';

const dailyReports: RateLimit = {
  table: reports,
  most: limits.reportsPerDay,
  windowMs: DAY,
  refusal: 'too_many_reports',
};

async function authorOf(
  context: Context,
  { targetType, targetId }: TargetRef,
  reporter: User,
): Promise<string | null> {
  if (targetType === 'topic') return (await visibleTopic(context, targetId, reporter)).authorId;
  const { body, authorId } = await reachableComment(context, targetId, reporter);
  if (body === null) throw new Refusal('comment_unavailable');
  return authorId;
}

/** A comment that was hidden while its reporter was writing still takes the report. */
export async function fileReport(
  context: Context,
  reporter: User,
  { reason, note, ...target }: InputOf<'POST /reports'>,
): Promise<Report> {
  if ((await authorOf(context, target, reporter)) === reporter.id) throw new Refusal('own_content');

  const file = async (step: Step): Promise<Report> => {
    const { tx, now } = step;
    const mine = eq(reports.reporterId, reporter.id);
    if (await tx.$count(reports, and(mine, eq(reports.targetId, target.targetId))))
      throw new Refusal('already_reported');
    if (reporter.role !== 'moderator') await enforceRate(tx, dailyReports, mine, now);

    const post = await lockPost(tx, target);
    const values = {
      ...target,
      reporterId: reporter.id,
      reason,
      note: note || null,
      createdAt: now,
    };
    const filed = only(await tx.insert(reports).values(values).returning());
    await keepReportedText(tx, [post]);
    if (!post.hiddenBy && (await hasEnoughReportsToHide(tx, post)))
      await changeHiding(step, post, 'reports');
    return presentReport(filed);
  };
  return runStepIn(context, (work) => withMemberLock(context, reporter, work), file);
}
