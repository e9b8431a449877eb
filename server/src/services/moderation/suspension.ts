import type { NewDecision } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, shifted } from '~/lib/clock';
import { only } from '~/lib/db/database';
import { users, type StoredSuspension } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { isSuspended } from '../accounts/member';
import { roleColumns } from '../accounts/role';
import { latestSweepId, logDecision, type DecisionRow } from './decision-row';
import type { Step } from './step';
import { startHiding, startHidingAgain, startRestoring } from './sweep';

const { suspendedAt, suspendedUntil, suspensionReason } = users;
const termColumns = { suspendedAt, suspendedUntil, suspensionReason };
type Terms = Pick<typeof users.$inferSelect, keyof typeof termColumns>;

const notSuspended: Terms = { suspendedAt: null, suspendedUntil: null, suspensionReason: null };

async function readStanding(
  { tx }: Step,
  userId: string,
): Promise<Terms & { sweepId: string | null }> {
  const columns = { ...termColumns, sweepId: latestSweepId };
  return only(await tx.select(columns).from(users).where(eq(users.id, userId)));
}

async function setTerms({ tx, now, announce }: Step, userId: string, terms: Terms): Promise<void> {
  const { appointedAt } = only(
    await tx.update(users).set(terms).where(eq(users.id, userId)).returning(roleColumns),
  );
  // They were appointed while this decision was on its way, or since the one that is being undone.
  if (appointedAt && isSuspended(terms, now)) throw new Refusal('moderator_protected');
  announce('sessions', userId);
}

const toStored = (terms: Terms): StoredSuspension => ({
  ...terms,
  suspendedAt: terms.suspendedAt?.toISOString() ?? null,
  suspendedUntil: terms.suspendedUntil?.toISOString() ?? null,
});

const fromStored = (stored: StoredSuspension): Terms => ({
  ...stored,
  suspendedAt: stored.suspendedAt ? new Date(stored.suspendedAt) : null,
  suspendedUntil: stored.suspendedUntil ? new Date(stored.suspendedUntil) : null,
});

/** A retry, or a second moderator, asks for an end that is a moment later. */
function areAlike(one: Terms, other: Terms): boolean {
  const endOf = (terms: Terms): number => terms.suspendedUntil?.getTime() ?? 0;
  return (
    one.suspensionReason === other.suspensionReason && Math.abs(endOf(one) - endOf(other)) < MINUTE
  );
}

/** Starts a suspension, or changes the one in force. Returns null if that already has these terms. */
export async function suspend(
  step: Step,
  moderatorId: string,
  { action, userId, reason, hours, hideContent }: Extract<NewDecision, { action: 'suspend' }>,
): Promise<string | null> {
  const { sweepId, ...before } = await readStanding(step, userId);
  const inForce = isSuspended(before, step.now) ? before : undefined;
  const terms: Terms = {
    suspendedAt: inForce?.suspendedAt ?? step.now,
    suspendedUntil: hours ? shifted(step.now, hours * HOUR) : null,
    suspensionReason: reason || (inForce?.suspensionReason ?? null),
  };
  const earlierSweepId = inForce ? sweepId : null;
  const withContent = hideContent === true && !earlierSweepId;
  if (inForce && !withContent && areAlike(inForce, terms)) return null;

  const id = randomUUID();
  await logDecision(step, {
    id,
    action,
    reason,
    hours,
    moderatorId,
    memberId: userId,
    suspensionBefore: toStored(before),
    sweepId: withContent ? id : earlierSweepId,
    withContent,
  });
  await setTerms(step, userId, terms);
  if (withContent) await startHiding(step, id);
  return id;
}

/** Can restore what a suspension hid after it has run out or been lifted, too. */
export async function lift(
  step: Step,
  moderatorId: string,
  { action, userId, reason, restoreContent }: Extract<NewDecision, { action: 'unsuspend' }>,
): Promise<string | null> {
  const { sweepId, ...before } = await readStanding(step, userId);
  const withContent =
    restoreContent === true && sweepId !== null && (await startRestoring(step, userId, sweepId));
  if (!withContent && !isSuspended(before, step.now)) return null;

  await setTerms(step, userId, notSuspended);
  return logDecision(step, {
    action,
    reason,
    moderatorId,
    memberId: userId,
    suspensionBefore: toStored(before),
    sweepId,
    withContent,
  });
}

export async function undoOnMember(
  step: Step,
  { action, suspensionBefore, sweepId, withContent }: DecisionRow,
  userId: string,
): Promise<void> {
  await setTerms(step, userId, suspensionBefore ? fromStored(suspensionBefore) : notSuspended);
  if (!withContent || !sweepId) return;
  if (action === 'suspend') await startRestoring(step, userId, sweepId);
  else await startHidingAgain(step, sweepId);
}
