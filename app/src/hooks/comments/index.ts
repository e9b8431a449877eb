import { commentBodySchema, deletedCommentBody, type Comment } from '@live-topic-voting/contract';
import { randomUUID } from 'expo-crypto';
import type { Session } from '~/hooks/session';
import { reloadTopic } from '~/hooks/topics/queries';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { hasCode } from '~/lib/http/api-error';
import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';
import { commentDraft, editCommentDraft } from '~/store/comment-drafts';
import { addComment, changeComment } from './cache';
import { withLike } from './threads';

const asStored = (body: string): string | undefined => commentBodySchema.safeParse(body).data;

/**
 * A draft keeps its key through edits, so after a lost reply the server answers with the comment
 * that it already has. The box is cleared only if it holds that comment's text.
 */
async function sendDraft(topicId: string, session: Session): Promise<Comment> {
  const { body, replyTo, idempotencyKey: earlierKey } = commentDraft(topicId);
  const idempotencyKey = earlierKey ?? randomUUID();
  editCommentDraft(topicId, { idempotencyKey });
  const input = { id: topicId, body, parentId: replyTo?.id };
  const comment = await api('POST /topics/:id/comments', input, { idempotencyKey }).catch(
    (error: unknown) => {
      if (hasCode(error, 'topic_hidden')) reloadTopic(session, topicId);
      throw error;
    },
  );
  // The drafts, and the screen, are somebody else's by now.
  if (session.ended) return comment;

  const held = comment.status === 'hidden';
  const posted = held ? asStored(body) : comment.body;
  const cleared = asStored(commentDraft(topicId).body) === posted && { body: '', replyTo: null };
  editCommentDraft(topicId, { idempotencyKey: null, ...cleared });
  if (held) showToast(i18n.t('Your comment is held until a moderator has read it'));
  else if (posted !== asStored(body))
    showToast(i18n.t('This comment was already posted, without your latest changes'));

  addComment(session, comment);
  session.events.emit('commentPosted', comment);
  return comment;
}

export function usePostComment(
  topicId: string,
  form: FormOptions<void, Comment>,
): Write<void, Comment> {
  return useWrite({
    ...form,
    key: ['comment', topicId],
    send: (_, session) => sendDraft(topicId, session),
  });
}

export function useSetLiked(comment: Comment): Write<boolean> {
  const { id } = comment;
  return useWrite({
    key: ['like', id],
    overlaps: true,
    resumes: true,
    async send(liked: boolean, session) {
      await api(liked ? 'POST /comments/:id/like' : 'DELETE /comments/:id/like', { id });
      changeComment(session, comment, (held) => withLike(held, liked));
    },
  });
}

const erased = {
  status: 'deleted',
  body: deletedCommentBody,
  authorId: null,
  authorHandle: null,
  authorIsModerator: false,
  stanceOptionId: null,
} as const;

export function useDeleteComment(comment: Pick<Comment, 'id' | 'topicId'>): Write {
  return useWrite({
    key: ['delete-comment', comment.id],
    async send(_, session) {
      await api('DELETE /comments/:id', { id: comment.id });
      changeComment(session, comment, (held) => ({ ...held, ...erased }));
      reloadTopic(session, comment.topicId);
      session.events.emit('commentDeleted', comment.id);
    },
  });
}
