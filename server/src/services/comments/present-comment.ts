import { deletedCommentBody, type Reply, type User } from '@live-topic-voting/contract';
import type { Viewer } from '../accounts/member';
import { commentStatus, type CommentRow } from './comment-row';

export interface ShownComment extends CommentRow {
  author: Pick<User, 'handle' | 'role'> | null;
  liked: boolean;
}

/** A comment without its replies. Hidden text reaches moderators only. */
export function presentComment(comment: ShownComment, viewer: Viewer): Reply {
  const status = commentStatus(comment);
  const moderating = viewer?.role === 'moderator' && viewer.status === 'active';
  const readable = status === 'visible' || (status === 'hidden' && moderating);
  const author = readable ? comment.author : null;
  return {
    id: comment.id,
    topicId: comment.topicId,
    parentId: comment.parentId,
    authorId: readable ? comment.authorId : null,
    authorHandle: author?.handle ?? null,
    authorIsModerator: author?.role === 'moderator',
    body: comment.body === null ? deletedCommentBody : readable ? comment.body : '',
    stanceOptionId: readable ? comment.stanceOptionId : null,
    likeCount: comment.likeCount,
    liked: comment.liked,
    status,
    createdAt: comment.createdAt.toISOString(),
    replies: [],
    repliesCursor: null,
  };
}
