import { closingNotice, type Topic } from '@live-topic-voting/contract';
import { hasBlockedAuthor } from '~/hooks/blocks';
import { loadMuteFilter } from '~/hooks/mutes';
import type { Session } from '~/hooks/session';
import { adding } from './plan';
import { reviseSchedule } from './schedule';

/** The vote's reply holds all that the notice needs, so the server is not asked for its list. */
export async function scheduleClosing(session: Session, topic: Topic): Promise<void> {
  const notice = closingNotice(topic.id, topic.title, Date.parse(topic.closesAt));
  // Someone who voted within the last hour has just seen the deadline.
  if (topic.status !== 'open' || !topic.votedAt || topic.votedAt >= notice.dueAt) return;
  if (hasBlockedAuthor(session, topic)) return;
  const mutes = await loadMuteFilter(session);
  if (!session.ended && !mutes.hidesTopic(topic)) await reviseSchedule(adding(notice));
}
