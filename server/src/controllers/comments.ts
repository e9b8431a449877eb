import type { commentRoutes } from '@live-topic-voting/contract';
import { idempotencyKeyOf } from '~/middleware/idempotency';
import { deleteComment } from '~/services/comments/delete-comment';
import { setLiked } from '~/services/comments/likes';
import { postComment } from '~/services/comments/post-comment';
import { readComments, readReplies } from '~/services/comments/read-comments';
import type { Controllers } from './controller';

export const commentControllers: Controllers<typeof commentRoutes> = {
  'GET /topics/:id/comments': ({ context, caller, input }) => readComments(context, caller, input),
  'POST /topics/:id/comments': ({ context, caller, input, request }) =>
    postComment(context, caller, input, idempotencyKeyOf(request)),
  'GET /comments/:id/replies': ({ context, caller, input }) =>
    readReplies(context, caller, input.id, input.cursor),
  'POST /comments/:id/like': ({ context, caller, input }) =>
    setLiked(context, caller, input.id, true),
  'DELETE /comments/:id/like': ({ context, caller, input }) =>
    setLiked(context, caller, input.id, false),
  'DELETE /comments/:id': ({ context, caller, input }) => deleteComment(context, caller, input.id),
};
