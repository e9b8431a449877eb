import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { commentSchema, replySchema, threadSchema } from '../shapes/comment';
import {
  boundedArray,
  boundedString,
  byIdSchema,
  cursorSchema,
  idSchema,
  pageOf,
  paragraphSchema,
} from '../shapes/common';
import type { RouteTable } from './route';

export const commentSorts = ['newest', 'top'] as const;
export type CommentSort = (typeof commentSorts)[number];

export const commentBodySchema = paragraphSchema(limits.comment, fieldMessages.comment);

/** Names the topic's latest comment, to ask later for those that have come since. */
const newCursor = z.string().nullable();

/** Few enough for any proxy's limit on the length of a URL. */
export const commentIdsAtOnce = 100;

export const commentRoutes = {
  'GET /topics/:id/comments': {
    summary: 'A page of threads',
    access: 'guest',
    input: z.object({
      id: idSchema,
      sort: z.enum(commentSorts).default('newest'),
      /** An option's id. In a Debate, only the threads that are tagged with it. */
      side: idSchema.optional(),
      cursor: cursorSchema,
    }),
    output: pageOf(commentSchema).extend({ newCursor }),
    status: 200,
  },
  'GET /topics/:id/comments/new': {
    summary: 'The comments and replies since a newCursor, oldest first',
    access: 'guest',
    input: z.object({ id: idSchema, cursor: cursorSchema }),
    output: pageOf(replySchema).extend({ newCursor }),
    status: 200,
  },
  'GET /topics/:id/comments/removed': {
    summary: 'Those of the given comments that are now deleted or hidden',
    access: 'guest',
    input: z.object({
      id: idSchema,
      /** Ids with commas between. */
      among: boundedString(4000)
        .transform((ids) => ids.split(','))
        .pipe(boundedArray(z.array(idSchema), commentIdsAtOnce)),
    }),
    output: pageOf(replySchema),
    status: 200,
  },
  'GET /topics/:id/comments/top': {
    summary: 'The best two comments: in a Debate, from different sides',
    access: 'guest',
    input: byIdSchema,
    output: pageOf(replySchema),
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
    summary: 'More of one thread, from its repliesCursor, or backwards from its earlierCursor',
    access: 'guest',
    input: z.object({
      id: idSchema,
      direction: z.enum(['later', 'earlier']).default('later'),
      cursor: cursorSchema,
    }),
    output: pageOf(replySchema),
    status: 200,
  },
  'GET /comments/:id/thread': {
    summary: 'The thread that a comment is in, with the replies around it',
    access: 'guest',
    input: byIdSchema,
    output: threadSchema,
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
