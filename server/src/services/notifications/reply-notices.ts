import type { MemberNotification, User } from '@live-topic-voting/contract';
import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { DAY, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { activity, topics } from '~/lib/db/schema';

/** How long a reply waits for a device that has not synced. */
const replyNoticeLifeMs = 7 * DAY;
const maxNotices = 10;

interface AddressedNotice {
  userId: string;
  notification: MemberNotification;
}

async function findNotices({ db }: Context, where: SQL | undefined): Promise<AddressedNotice[]> {
  const rows = await db
    .select({ notice: activity, topic: { id: topics.id, title: topics.title } })
    .from(activity)
    .innerJoin(topics, eq(topics.id, activity.topicId))
    .where(and(where, eq(activity.notifies, true), isNull(topics.hiddenBy)))
    .orderBy(desc(activity.createdAt))
    .limit(maxNotices);
  return rows.map(({ notice: { id, userId, createdAt: dueAt }, topic }) => ({
    userId,
    notification: { id, kind: 'reply', dueAt: dueAt.toISOString(), topic },
  }));
}

export async function replyNotice(
  context: Context,
  id: string,
): Promise<AddressedNotice | undefined> {
  return (await findNotices(context, eq(activity.id, id)))[0];
}

export async function replyNotices(context: Context, member: User): Promise<MemberNotification[]> {
  const recent = gt(activity.createdAt, shifted(context.clock.now(), -replyNoticeLifeMs));
  const notices = await findNotices(context, and(eq(activity.userId, member.id), recent));
  return notices.map(({ notification }) => notification);
}
