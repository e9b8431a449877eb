import type { User } from '@live-topic-voting/contract';
import { and, eq, inArray, or, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '~/lib/db/database';
import { blocks } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';

/** The rows whose `author` the member has not blocked. A row with no author passes. */
export function notBlockedBy(memberId: string | AnyColumn, author: AnyColumn): SQL {
  return sql`not exists (
    select from ${blocks} where ${blocks.userId} = ${memberId} and ${blocks.blockedId} = ${author})`;
}

/** Refuses contact with any of these authors if either side has blocked the other. */
export async function refuseIfBlocked(
  db: Db | Tx,
  member: User,
  authorIds: (string | null | undefined)[],
): Promise<void> {
  const others = authorIds.filter((id) => typeof id === 'string');
  const eitherWay = or(
    and(eq(blocks.userId, member.id), inArray(blocks.blockedId, others)),
    and(inArray(blocks.userId, others), eq(blocks.blockedId, member.id)),
  );
  if (await db.$count(blocks, eitherWay)) throw new Refusal('blocked');
}
