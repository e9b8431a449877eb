import { z } from 'zod';
import { countSchema, idSchema, timeSchema } from './common';

export const deletedCommentBody = '[deleted]';

const commentFieldsSchema = z.object({
  id: idSchema,
  topicId: idSchema,
  parentId: idSchema.nullable(),
  /** Null, as is the handle, when the comment is deleted or hidden from the viewer. */
  authorId: idSchema.nullable(),
  authorHandle: z.string().nullable(),
  authorIsModerator: z.boolean(),
  /** Empty when hidden from the viewer. */
  body: z.string(),
  stanceOptionId: idSchema.nullable(),
  likeCount: countSchema,
  liked: z.boolean(),
  status: z.enum(['visible', 'hidden', 'deleted']),
  createdAt: timeSchema,
  /** Set when the thread has more replies than `replies` holds. */
  repliesCursor: z.string().nullable(),
});

export const replySchema = commentFieldsSchema.extend({
  replies: z.tuple([]),
});
export type Reply = z.infer<typeof replySchema>;

/** Replies are oldest first, and have none of their own. */
export const commentSchema = commentFieldsSchema.extend({ replies: z.array(replySchema) });
export type Comment = z.infer<typeof commentSchema>;

/** A thread whose `replies` may start partway down. */
export const threadSchema = commentSchema.extend({
  /** Set when the thread has replies before those that `replies` holds. */
  earlierCursor: z.string().nullable(),
});
export type Thread = z.infer<typeof threadSchema>;
