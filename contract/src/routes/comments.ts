import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { commentSchema, replySchema } from '../shapes/comment';
import { byIdSchema, cursorSchema, idSchema, pageOf, paragraphSchema } from '../shapes/common';
import type { RouteTable } from './route';

export const commentSorts = ['newest', 'top'] as const;
export type CommentSort = (typeof commentSorts)[number];

export const commentBodySchema = paragraphSchema(limits.comment, fieldMessages.comment);

export const commentRoutes = {
  'GET /topics/:id/comments': {
    summary: 'A page of threads',
    access: 'guest',
    input: z.object({
      id: idSchema,
      sort: z.enum(commentSorts).default('newest'),
      cursor: cursorSchema,
    }),
    output: pageOf(commentSchema),
    status: 200,
  },
  'POST /topics/:id/comments': {
    summary: 'Comment or reply; honours Idempotency-Key',
    access: 'active',
    input: z.object({ id: idSchema, body: commentBodySchema, parentId: idSchema.nullish() }),
    output: commentSchema,
    status: 201,
  },
  'GET /comments/:id/replies': {
    summary: 'More of one thread, from its repliesCursor',
    access: 'guest',
    input: z.object({ id: idSchema, cursor: cursorSchema }),
    output: pageOf(replySchema),
    status: 200,
  },
  'POST /comments/:id/like': {
    summary: 'Like a comment',
    access: 'active',
    input: byIdSchema,
    status: 204,
  },
  'DELETE /comments/:id/like': {
    summary: 'Take back a like',
    access: 'member',
    input: byIdSchema,
    status: 204,
  },
  'DELETE /comments/:id': {
    summary: 'Delete my comment',
    access: 'member',
    input: byIdSchema,
    status: 204,
  },
} as const satisfies RouteTable;
