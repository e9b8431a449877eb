import type { MemberNotification, User } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { settingsOf } from '../accounts/settings';
import { viewerFilter } from '../filters/viewer-filter';
import { closingNotices } from './closing-notices';
import { pulseNotices } from './pulse-notices';
import { replyNotices } from './reply-notices';

/** Marks nothing as delivered, so a lost reply loses nothing and every device gets its own copy. */
export async function syncNotifications(
  context: Context,
  member: User,
): Promise<MemberNotification[]> {
  const { notifyPulse, notifyReplies, notifyClosing } = await settingsOf(context.db, member.id);
  const filter = await viewerFilter(context, member);
  return [
    ...(await pulseNotices(context, member, notifyPulse)),
    ...(notifyReplies ? await replyNotices(context, member, filter) : []),
    ...(notifyClosing ? await closingNotices(context, member, filter) : []),
  ].sort((first, second) => first.dueAt.localeCompare(second.dueAt));
}
