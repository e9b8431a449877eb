import { sql } from 'drizzle-orm';
import { only } from '~/lib/db/database';
import { decisions, users } from '~/lib/db/schema';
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

/** For a row of `users`: the sweep of their latest suspension, whether or not that is in force. */
export const latestSweepId = sql<string | null>`(select sweep_id from ${decisions}
  where member_id = ${users}.id and target_id is null and undone_at is null
  order by sequence desc limit 1)`;
