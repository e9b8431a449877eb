import { deletedCommentBody, type Comment, type CommentSort } from '@live-topic-voting/contract';
import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { addComment, changeComment, commentKeys } from '~/lib/comments/cache';
import { withLike, withReplies } from '~/lib/comments/threads';
import { api } from '~/lib/http/api';
import { hasCode } from '~/lib/http/api-error';
import { cursorPaging } from '~/lib/http/paging';
import { queryClient } from '~/lib/query-client';
import { topicKeys } from '~/lib/topics/keys';
import { commentDraft, editCommentDraft } from '~/store/comment-drafts';
import type { PagedQuery } from './load-more';
import { useMutes } from './mutes';

export function useComments(topicId: string, sort: CommentSort): PagedQuery<Comment> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: commentKeys.sorted(topicId, sort),
    queryFn: ({ pageParam, signal }) =>
      api('GET /topics/:id/comments', { id: topicId, sort, cursor: pageParam }, { signal }),
    // Mutes come first, or a muted comment would show for a moment.
    enabled: !useMutes().isLoading,
    staleTime: 0,
    // Reloading folds up the replies that the reader has opened.
    refetchOnWindowFocus: false,
  });
}

export function useMoreReplies(
  topicId: string,
  threadId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (cursor) => {
      const page = await api('GET /comments/:id/replies', { id: threadId, cursor });
      changeComment({ id: threadId, topicId }, (thread) => withReplies(thread, page));
    },
  });
}

/** Sends the topic's draft, and clears it unless it was edited meanwhile. */
export function usePostComment(topicId: string): UseMutationResult<Comment, Error, void> {
  const reloadTopic = (): void =>
    void queryClient.invalidateQueries({ queryKey: topicKeys.one(topicId) });
  return useMutation({
    mutationFn: async () => {
      const { body, replyTo, idempotencyKey: earlierKey } = commentDraft(topicId);
      const idempotencyKey = earlierKey ?? randomUUID();
      editCommentDraft(topicId, { idempotencyKey });
      const input = { id: topicId, body, parentId: replyTo?.id };
      const comment = await api('POST /topics/:id/comments', input, { idempotencyKey });
      if (commentDraft(topicId).idempotencyKey === idempotencyKey)
        editCommentDraft(topicId, { body: '', replyTo: null });
      addComment(comment);
      return comment;
    },
    onSuccess: reloadTopic,
    onError: (error) => {
      if (hasCode(error, 'topic_hidden')) reloadTopic();
    },
  });
}

export function useSetLiked(comment: Comment): UseMutationResult<undefined, Error, boolean> {
  const { id } = comment;
  return useMutation({
    // Quick taps reach the server in the order they were made.
    scope: { id: `like:${id}` },
    mutationFn: (liked) =>
      api(liked ? 'POST /comments/:id/like' : 'DELETE /comments/:id/like', { id }),
    onSuccess: (_, liked) => changeComment(comment, (held) => withLike(held, liked)),
  });
}

const erased = {
  status: 'deleted',
  body: deletedCommentBody,
  authorId: null,
  authorHandle: null,
  stanceOptionId: null,
} as const;

export function useDeleteComment(comment: Comment): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () => api('DELETE /comments/:id', { id: comment.id }),
    onSuccess: () => changeComment(comment, (held) => ({ ...held, ...erased })),
  });
}
