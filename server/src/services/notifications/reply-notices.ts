import type {
  CommentActivity,
  MemberNotification,
  ServerMessage,
  User,
} from '@live-topic-voting/contract';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { DAY, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { activity } from '~/lib/db/schema';
import { findRecorded, presentRecorded } from '../activity/recorded';
import { viewerFilter, type ViewerFilter } from '../filters/viewer-filter';

/** How long a reply waits for a device that has not synced. */
const lifeMs = 7 * DAY;
const maxNotices = 10;
/** More than are listed, in case some are hidden or muted. */
const maxRows = 50;

function noticeOf({
  id,
  createdAt,
  topicId,
  title,
  commentId,
}: CommentActivity): MemberNotification {
  return { id, kind: 'reply', dueAt: createdAt, topic: { id: topicId, title }, commentId };
}

/** The latest replies that Activity shows as unread. */
export async function replyNotices(
  context: Context,
  member: User,
  filter: ViewerFilter,
): Promise<MemberNotification[]> {
  const waiting = and(
    eq(activity.userId, member.id),
    eq(activity.notifies, true),
    isNull(activity.readAt),
    gt(activity.createdAt, shifted(context.clock.now(), -lifeMs)),
  );
  return (await findRecorded(context, waiting, maxRows))
    .map((row) => presentRecorded(context, row, filter))
    .flatMap((item) => (item?.kind === 'reply' ? noticeOf(item) : []))
    .slice(0, maxNotices);
}

/** What to send over `/live` about a new row of Activity, if its recipient is connected and may see it. */
export async function activityMessage(
  context: Context,
  activityId: string,
  isConnected: (memberId: string) => boolean,
): Promise<{ memberId: string; message: ServerMessage } | undefined> {
  const [row] = await findRecorded(context, eq(activity.id, activityId), 1);
  if (!row || !isConnected(row.userId)) return undefined;
  const item = presentRecorded(context, row, await viewerFilter(context, { id: row.userId }));
  if (!item) return undefined;
  const message: ServerMessage =
    row.notifies && item.kind === 'reply'
      ? { type: 'notification', notification: noticeOf(item) }
      : { type: 'activity' };
  return { memberId: row.userId, message };
}
