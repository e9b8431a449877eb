import type { commentRoutes } from '@live-topic-voting/contract';
import { idempotencyKeyOf } from '~/middleware/idempotency';
import { deleteComment } from '~/services/comments/delete-comment';
import { setLiked } from '~/services/comments/likes';
import { postComment } from '~/services/comments/post-comment';
import {
  readComments,
  readNewComments,
  readRemovedComments,
} from '~/services/comments/read-comments';
import { readReplies, readThread } from '~/services/comments/read-replies';
import { readTopComments } from '~/services/comments/top-comments';
import { wholeList, type Controllers } from './controller';

export const commentControllers: Controllers<typeof commentRoutes> = {
  'GET /topics/:id/comments': ({ context, caller, input }) => readComments(context, caller, input),
  'GET /topics/:id/comments/new': ({ context, caller, input }) =>
    readNewComments(context, caller, input),
  'GET /topics/:id/comments/removed': ({ context, caller, input }) =>
    wholeList(readRemovedComments(context, caller, input)),
  'GET /topics/:id/comments/top': ({ context, caller, input }) =>
    wholeList(readTopComments(context, caller, input.id)),
  'POST /topics/:id/comments': ({ context, caller, input, request }) =>
    postComment(context, caller, input, idempotencyKeyOf(request)),
  'GET /comments/:id/replies': ({ context, caller, input }) => readReplies(context, caller, input),
  'GET /comments/:id/thread': ({ context, caller, input }) => readThread(context, caller, input.id),
  'POST /comments/:id/like': ({ context, caller, input }) =>
    setLiked(context, caller, input.id, true),
  'DELETE /comments/:id/like': ({ context, caller, input }) =>
    setLiked(context, caller, input.id, false),
  'DELETE /comments/:id': ({ context, caller, input }) => deleteComment(context, caller, input.id),
};
