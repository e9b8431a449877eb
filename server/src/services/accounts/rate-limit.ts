import type { RefusalCode } from '@live-topic-voting/contract';
import { and, desc, gt, type SQL } from 'drizzle-orm';
import { shifted } from '~/lib/clock';
import type { Tx } from '~/lib/db/database';
import type { comments, likes, reports, topics } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';

export interface RateLimit {
  table: typeof topics | typeof comments | typeof likes | typeof reports;
  most: number;
  windowMs: number;
  refusal: RefusalCode;
}

/** A rolling window over the rows themselves. Call it inside `withMemberLock`. */
export async function enforceRate(
  tx: Tx,
  { table, most, windowMs, refusal }: RateLimit,
  mine: SQL | undefined,
  now: Date,
): Promise<void> {
  const windowStart = shifted(now, -windowMs);
  const [oldestCounted] = await tx
    .select({ createdAt: table.createdAt })
    .from(table)
    .where(and(mine, gt(table.createdAt, windowStart)))
    .orderBy(desc(table.createdAt))
    .offset(most - 1)
    .limit(1);
  if (oldestCounted) {
    throw new Refusal(refusal, {
      retryAfterMs: oldestCounted.createdAt.getTime() - windowStart.getTime(),
    });
  }
}
