import { deletedCommentBody, type Comment, type CommentSort } from '@live-topic-voting/contract';
import { randomUUID } from 'expo-crypto';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { useMutes } from '~/hooks/mutes';
import { reloadTopic } from '~/hooks/topics/queries';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { hasCode } from '~/lib/http/api-error';
import { commentDraft, editCommentDraft } from '~/store/comment-drafts';
import { addComment, changeComment } from './cache';
import { commentList } from './queries';
import { withLike, withReplies } from './threads';

export function useComments(topicId: string, sort: CommentSort): PagedQuery<Comment> {
  return useList({
    ...commentList.options({ id: topicId, sort }),
    // Mutes come first, or a muted comment would show for a moment.
    enabled: !useMutes().isLoading,
    staleTime: 0,
    // Reloading folds up the replies that the reader has opened.
    refetchOnWindowFocus: false,
  });
}

export function useMoreReplies(topicId: string, threadId: string): Write<string> {
  return useWrite({
    forGuests: true,
    async send(cursor: string, session) {
      const page = await api('GET /comments/:id/replies', { id: threadId, cursor });
      changeComment(session, { id: threadId, topicId }, (thread) => withReplies(thread, page));
    },
  });
}

/** Sends the topic's draft, and clears it unless it was edited meanwhile. */
export function usePostComment(
  topicId: string,
  form: FormOptions<void, Comment>,
): Write<void, Comment> {
  return useWrite({
    ...form,
    key: ['comment', topicId],
    async send(_, session) {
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
      if (commentDraft(topicId).idempotencyKey === idempotencyKey)
        editCommentDraft(topicId, { body: '', replyTo: null });
      addComment(session, comment);
      session.events.emit('commentPosted', comment);
      return comment;
    },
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
  stanceOptionId: null,
} as const;

export function useDeleteComment(comment: Comment): Write {
  return useWrite({
    key: ['delete-comment', comment.id],
    async send(_, session) {
      await api('DELETE /comments/:id', { id: comment.id });
      changeComment(session, comment, (held) => ({ ...held, ...erased }));
      reloadTopic(session, comment.topicId);
    },
  });
}
