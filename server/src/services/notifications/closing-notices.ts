import {
  closingNotice,
  closingNoticeLeadMs,
  limits,
  maxClosingNotices,
  type MemberNotification,
  type User,
} from '@live-topic-voting/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { saves, topics, votes } from '~/lib/db/schema';
import { votesOf } from '../archive/read-archive';
import type { ViewerFilter } from '../filters/viewer-filter';
import { isOpen } from '../topics/closing';
import { topicColumns } from '../topics/topic-row';
import { visibleToGuests } from '../topics/visibility';

/** Worked out from the deadlines as they stand, so an early close or an unsave cancels its notice. */
export async function closingNotices(
  { db, clock }: Context,
  member: User,
  filter: ViewerFilter,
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
  const arrivedEarlier = sql`${followed.since} < ${topics.closesAt} - ${closingNoticeLeadMs} * interval '1 millisecond'`;

  const soonest = db
    .selectDistinct({ id: topics.id, closesAt: topics.closesAt })
    .from(followed)
    .innerJoin(topics, eq(topics.id, followed.topicId))
    .where(and(visibleToGuests, isOpen(now), arrivedEarlier))
    .orderBy(topics.closesAt, topics.id)
    .limit(maxClosingNotices)
    .as('soonest');
  const closing = await db
    .select(topicColumns)
    .from(soonest)
    .innerJoin(topics, eq(topics.id, soonest.id));
  return closing
    .filter((topic) => !filter.hidesTopic(topic))
    .map(({ id, title, closesAt }) => closingNotice(id, title, closesAt.getTime()));
}
