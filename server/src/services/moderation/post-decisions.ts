import type {
  DecisionAction,
  HideCause,
  NewDecision,
  TargetRef,
} from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import { reports } from '~/lib/db/schema';
import { logDecision, type DecisionRow } from './decision-row';
import { changeHiding, lockPost } from './posts';
import { hasEnoughReportsToHide, openReportsOn, reopenReports, resolveReports } from './reports';
import type { Step } from './step';

/** Dismissing lifts only a hide that no moderator chose. */
function hiddenAfter(action: DecisionAction, before: HideCause | null): HideCause | null {
  if (action === 'hide') return 'moderator';
  if (action === 'unhide' || before === 'reports' || before === 'held') return null;
  return before;
}

/** Resolves the target's open reports. Returns null if someone has already decided the same. */
export async function decideOnPost(
  step: Step,
  moderatorId: string,
  { action, reason, ...target }: Extract<NewDecision, TargetRef>,
): Promise<string | null> {
  const post = await lockPost(step.tx, target);
  const after = hiddenAfter(action, post.hiddenBy);
  const openReports = openReportsOn(post.targetId);
  if (after === post.hiddenBy && (await step.tx.$count(reports, openReports)) === 0) return null;

  const decisionId = await logDecision(step, {
    ...target,
    action,
    reason,
    moderatorId,
    memberId: post.authorId,
    hiddenBefore: post.hiddenBy,
  });
  const status = action === 'hide' ? 'actioned' : 'dismissed';
  await resolveReports(step, openReports, { decisionId, status });
  await changeHiding(step, post, after);
  return decisionId;
}

export async function undoOnPost(
  step: Step,
  { id, action, hiddenBefore }: DecisionRow,
  target: TargetRef,
): Promise<void> {
  const post = await lockPost(step.tx, target);
  await reopenReports(step, eq(reports.decisionId, id));
  // New reports or a suspension may have hidden it since, which is not this decision's to undo.
  const isAsDecided = post.hiddenBy === hiddenAfter(action, hiddenBefore);
  const hiddenBy = isAsDecided ? hiddenBefore : post.hiddenBy;
  const hiddenByReports = (await hasEnoughReportsToHide(step.tx, post)) ? 'reports' : null;
  await changeHiding(step, post, hiddenBy ?? hiddenByReports);
}
