import type { MemberNotification, User } from '@live-topic-voting/contract';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import { DAY, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { only, type Tx } from '~/lib/db/database';
import { notifications, topics } from '~/lib/db/schema';
import { settingsOf } from '../accounts/settings';
import { visibleToMembers } from '../topics/visibility';

/** How long a reply waits for a device that has not synced. */
export const replyNoticeLifeMs = 7 * DAY;
const maxNotices = 10;

interface AddressedNotice {
  userId: string;
  notification: MemberNotification;
}

/** Returns the notice's id, unless its member has turned these off. */
export async function storeReplyNotice(
  tx: Tx,
  notice: { userId: string; topicId: string; dueAt: Date },
): Promise<string | undefined> {
  if (!(await settingsOf(tx, notice.userId)).notifyReplies) return undefined;
  return only(
    await tx
      .insert(notifications)
      .values({ ...notice, kind: 'reply' })
      .returning(),
  ).id;
}

async function findNotices(
  { db, clock }: Context,
  where: SQL | undefined,
): Promise<AddressedNotice[]> {
  const rows = await db
    .select({ notice: notifications, topic: { id: topics.id, title: topics.title } })
    .from(notifications)
    .innerJoin(topics, eq(topics.id, notifications.topicId))
    .where(and(where, eq(notifications.kind, 'reply'), visibleToMembers(clock.now())))
    .orderBy(desc(notifications.dueAt))
    .limit(maxNotices);
  return rows.map(({ notice: { id, userId, dueAt }, topic }) => ({
    userId,
    notification: { id, kind: 'reply', dueAt: dueAt.toISOString(), topic },
  }));
}

export async function replyNotice(
  context: Context,
  id: string,
): Promise<AddressedNotice | undefined> {
  return (await findNotices(context, eq(notifications.id, id)))[0];
}

export async function replyNotices(context: Context, member: User): Promise<MemberNotification[]> {
  const recent = gt(notifications.dueAt, shifted(context.clock.now(), -replyNoticeLifeMs));
  const notices = await findNotices(context, and(eq(notifications.userId, member.id), recent));
  return notices.map(({ notification }) => notification);
}
