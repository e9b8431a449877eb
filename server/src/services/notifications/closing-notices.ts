import { limits, type MemberNotification, type User } from '@live-topic-voting/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { HOUR, MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { saves, topics, votes } from '~/lib/db/schema';
import { votesOf } from '../archive/read-archive';
import { visibleToGuests } from '../topics/visibility';

const leadMs = HOUR;
/** iOS keeps 64 scheduled notifications. Later ones are listed as these pass. */
const maxNotices = 50;

/** Worked out from the deadlines as they stand, so an early close or an unsave cancels its notice. */
export async function closingNotices(
  { db, clock }: Context,
  member: User,
): Promise<MemberNotification[]> {
  const now = clock.now();
  const oldestStillOpen = shifted(now, -limits.durationMinutes.max * MINUTE);
  const followed = db
    .select({ topicId: votes.topicId, since: votes.createdAt })
    .from(votes)
    .where(and(votesOf(member, 'topics'), gt(votes.createdAt, oldestStillOpen)))
    .unionAll(
      db
        .select({ topicId: saves.topicId, since: saves.createdAt })
        .from(saves)
        .where(and(eq(saves.userId, member.id), gt(saves.createdAt, oldestStillOpen))),
    )
    .as('followed');
  // Someone who arrived within the last hour has just seen the deadline.
  const arrivedEarlier = sql`${followed.since} < ${topics.closesAt} - ${leadMs} * interval '1 millisecond'`;

  const closing = await db
    .selectDistinct({ id: topics.id, title: topics.title, closesAt: topics.closesAt })
    .from(followed)
    .innerJoin(topics, eq(topics.id, followed.topicId))
    .where(and(visibleToGuests, gt(topics.closesAt, now), arrivedEarlier))
    .orderBy(topics.closesAt, topics.id)
    .limit(maxNotices);
  return closing.map(({ id, title, closesAt }) => ({
    id: `closing-${id}`,
    kind: 'closing',
    dueAt: shifted(closesAt, -leadMs).toISOString(),
    topic: { id, title },
  }));
}
