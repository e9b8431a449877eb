import type { Tx } from '~/lib/db/database';
import { settingsOf } from '../accounts/settings';
import type { CommentRow } from '../comments/comment-row';
import { recordActivity, type ActivityEntry } from './record-activity';

interface Recipients {
  /** The author of the comment that this one answers. */
  repliedTo: string | null;
  /** The author of the topic. */
  asker: string | null;
}

/** Someone who is both is told once, of the reply. Nobody is told of their own comment. */
export async function recordComment(
  tx: Tx,
  { id: commentId, topicId, authorId, createdAt }: CommentRow,
  { repliedTo, asker }: Recipients,
): Promise<string[]> {
  const entries: ActivityEntry[] = [];
  if (repliedTo && repliedTo !== authorId) {
    const { notifyReplies: notifies } = await settingsOf(tx, repliedTo);
    entries.push({ userId: repliedTo, kind: 'reply', topicId, commentId, notifies });
  }
  if (asker !== authorId && asker !== repliedTo)
    entries.push({ userId: asker, kind: 'comment', topicId, commentId });
  return recordActivity(tx, entries, createdAt);
}
