import type { RefusalCode } from '@live-topic-voting/contract';
import { and, desc, gt, type SQL } from 'drizzle-orm';
import { shifted } from '~/lib/clock';
import type { Db, Tx } from '~/lib/db/database';
import type { comments, likes, reports, topics } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';

export interface RateLimit {
  table: typeof topics | typeof comments | typeof likes | typeof reports;
  most: number;
  windowMs: number;
  refusal: RefusalCode;
}

/** When the limit next allows one more, or null if it does now. A rolling window over the rows. */
export async function limitedUntil(
  db: Db | Tx,
  { table, most, windowMs }: RateLimit,
  mine: SQL | undefined,
  now: Date,
): Promise<Date | null> {
  const [oldestCounted] = await db
    .select({ createdAt: table.createdAt })
    .from(table)
    .where(and(mine, gt(table.createdAt, shifted(now, -windowMs))))
    .orderBy(desc(table.createdAt))
    .offset(most - 1)
    .limit(1);
  return oldestCounted ? shifted(oldestCounted.createdAt, windowMs) : null;
}

/** Call it inside `withMemberLock`. */
export async function enforceRate(
  tx: Tx,
  limit: RateLimit,
  mine: SQL | undefined,
  now: Date,
): Promise<void> {
  const until = await limitedUntil(tx, limit, mine, now);
  if (until) throw new Refusal(limit.refusal, { retryAfterMs: until.getTime() - now.getTime() });
}
