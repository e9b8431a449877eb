import type { TargetRef } from '@live-topic-voting/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { comments, reports, topics } from '~/lib/db/schema';
import { found } from '~/lib/refusal';
import { changeComments } from '../comments/change-comments';

type HiddenBy = (typeof topics.$inferSelect)['hiddenBy'];

export const targetTables = { topic: topics, comment: comments };

/** Spelled as the index of open reports is, so that it applies. */
export const isOpenReport = sql`${reports.status} = 'open'`;

export function openReportsOn(targetId: string): SQL | undefined {
  return and(eq(reports.targetId, targetId), isOpenReport);
}

/** Makes reports and decisions on one target run one at a time. Returns who has hidden it. */
export async function lockTarget(tx: Tx, { targetType, targetId }: TargetRef): Promise<HiddenBy> {
  const table = targetTables[targetType];
  const [target] = await tx
    .select({ hiddenBy: table.hiddenBy })
    .from(table)
    .where(eq(table.id, targetId))
    .for('no key update');
  return found(target).hiddenBy;
}

export async function setHiddenBy(
  tx: Tx,
  { targetType, targetId }: TargetRef,
  hiddenBy: HiddenBy,
  now: Date,
): Promise<void> {
  const change = { hiddenBy, hiddenAt: hiddenBy && now };
  if (targetType === 'comment') await changeComments(tx, eq(comments.id, targetId), change);
  else await tx.update(topics).set(change).where(eq(topics.id, targetId));
}

export function announceTarget({ bus }: Context, { targetType, targetId }: TargetRef): void {
  if (targetType === 'topic') bus.publish('topic', targetId);
}
