import type { User } from '@live-topic-voting/contract';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { activity, resultReads } from '~/lib/db/schema';
import { withMemberLock } from '../accounts/member';

/** With `upTo`, whatever arrived after the list that the member is looking at stays unread. */
export async function markRead(context: Context, member: User, upTo?: string): Promise<void> {
  const now = context.clock.now();
  const seen = upTo ? new Date(Math.max(0, Math.min(Date.parse(upTo), now.getTime()))) : undefined;
  await withMemberLock(context, member, async (tx) => {
    await tx
      .update(activity)
      .set({ readAt: now })
      .where(
        and(
          eq(activity.userId, member.id),
          isNull(activity.readAt),
          seen && lte(activity.createdAt, seen),
        ),
      );
    await tx
      .insert(resultReads)
      .values({ userId: member.id, readUpTo: seen ?? now })
      .onConflictDoUpdate({
        target: resultReads.userId,
        set: { readUpTo: sql`greatest(${resultReads.readUpTo}, excluded.read_up_to)` },
      });
  });
  context.bus.publish('activityRead', member.id);
}
