import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { only, type Db, type Tx } from '~/lib/db/database';
import { decisions } from '~/lib/db/schema';
import type { Step } from './step';

export type DecisionRow = typeof decisions.$inferSelect;

/** Whether a later decision on the same target, or on the same member's suspension, still stands. */
export const isReplaced = sql<boolean>`case when ${decisions}.target_id is null
  then exists (select from ${decisions} as later where later.member_id = ${decisions}.member_id
    and later.target_id is null and later.sequence > ${decisions}.sequence and later.undone_at is null)
  else exists (select from ${decisions} as later where later.target_id = ${decisions}.target_id
    and later.sequence > ${decisions}.sequence and later.undone_at is null) end`;

export async function logDecision(
  { tx, now }: Step,
  { reason, ...decision }: Omit<typeof decisions.$inferInsert, 'createdAt'>,
): Promise<string> {
  const values = { ...decision, reason: reason || null, createdAt: now };
  return only(await tx.insert(decisions).values(values).returning({ id: decisions.id })).id;
}

/** The sweep of the member's latest suspension, whether or not that is still in force. */
export async function latestSweepId(db: Db | Tx, memberId: string): Promise<string | null> {
  const { targetId, undoneAt, sweepId, sequence } = decisions;
  const [latest] = await db
    .select({ sweepId })
    .from(decisions)
    .where(and(eq(decisions.memberId, memberId), isNull(targetId), isNull(undoneAt)))
    .orderBy(desc(sequence))
    .limit(1);
  return latest?.sweepId ?? null;
}
