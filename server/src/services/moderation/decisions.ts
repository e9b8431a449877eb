import type { NewDecision, User } from '@live-topic-voting/contract';
import { desc, eq, inArray } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { decisions } from '~/lib/db/schema';
import { found, Refusal } from '~/lib/refusal';
import { isReplaced, type DecisionRow } from './decision-row';
import { findMembers } from './describe';
import { decideOnPost, undoOnPost } from './post-decisions';
import { findPosts } from './posts';
import { runStep, type Step } from './step';
import { lift, suspend, undoOnMember } from './suspension';
import { finishSweeps } from './sweep';

interface Planned {
  decision: NewDecision;
  /** Whom it concerns. */
  memberId: string | null;
}

/** Refuses the whole list before any of it is done. */
async function plan(context: Context, asked: NewDecision[]): Promise<Planned[]> {
  const posts = await findPosts(
    context.db,
    asked.filter((decision) => 'targetId' in decision),
  );
  const members = await findMembers(
    context,
    asked.map((decision) => ('userId' in decision ? decision.userId : null)),
  );
  return asked.map((decision) => {
    if ('targetId' in decision) {
      const post = posts.find(
        ({ targetType, targetId }) =>
          targetType === decision.targetType && targetId === decision.targetId,
      );
      return { decision, memberId: found(post).authorId };
    }
    const { id, role } = found(members.get(decision.userId));
    // Or the last moderator could be locked out. They must first stop being one.
    if (decision.action === 'suspend' && role === 'moderator')
      throw new Refusal('moderator_protected');
    return { decision, memberId: id };
  });
}

function apply(step: Step, { id }: User, decision: NewDecision): Promise<string | null> {
  if (decision.action === 'suspend') return suspend(step, id, decision);
  if (decision.action === 'unsuspend') return lift(step, id, decision);
  return decideOnPost(step, id, decision);
}

const membersOf = (rows: { memberId: string | null }[]): string[] =>
  rows.flatMap(({ memberId }) => memberId ?? []);

/**
 * Each decision is a transaction of its own, so that a long list holds up no ballot, and each is
 * safe to repeat. Returns the ids of those that changed something.
 */
export async function decide(
  context: Context,
  moderator: User,
  asked: NewDecision[],
): Promise<string[]> {
  const planned = await plan(context, asked);
  const ids: string[] = [];
  for (const { decision, memberId } of planned) {
    const id = await runStep(context, memberId, (step) => apply(step, moderator, decision));
    if (id) ids.push(id);
  }
  await finishSweeps(context, membersOf(planned.filter(({ decision }) => 'userId' in decision)));
  return ids;
}

/** Returns false if a later decision stands in its way. */
async function undoOne(step: Step, moderator: User, decision: DecisionRow): Promise<boolean> {
  const { tx, now } = step;
  const { id, targetType, targetId, memberId } = decision;
  const { undoneAt, replaced } = only(
    await tx
      .select({ undoneAt: decisions.undoneAt, replaced: isReplaced })
      .from(decisions)
      .where(eq(decisions.id, id))
      .for('no key update'),
  );
  if (undoneAt) return true;
  if (replaced) return false;

  await tx
    .update(decisions)
    .set({ undoneAt: now, undoneById: moderator.id })
    .where(eq(decisions.id, id));
  if (targetType && targetId) await undoOnPost(step, decision, { targetType, targetId });
  else await undoOnMember(step, decision, found(memberId));
  return true;
}

/** Undoes all that it can, latest first, and then refuses if any had been replaced. */
export async function undo(context: Context, moderator: User, ids: string[]): Promise<void> {
  const rows = await context.db
    .select()
    .from(decisions)
    .where(inArray(decisions.id, ids))
    .orderBy(desc(decisions.sequence));
  if (rows.length < new Set(ids).size) throw new Refusal('not_found');

  const outcomes: boolean[] = [];
  for (const row of rows)
    outcomes.push(await runStep(context, row.memberId, (step) => undoOne(step, moderator, row)));
  await finishSweeps(context, membersOf(rows.filter(({ withContent }) => withContent)));
  if (outcomes.includes(false)) throw new Refusal('decision_replaced');
}
