import { z } from 'zod';
import { countSchema, idSchema, timeSchema } from './common';
import { topicSchema } from './topic';

/** What was done to a member's own content, or to something that they reported. */
export const moderationEvents = ['hidden', 'held', 'restored', 'report_actioned'] as const;
export type ModerationEvent = (typeof moderationEvents)[number];

const entrySchema = z.object({ id: idSchema, createdAt: timeSchema, read: z.boolean() });

const commentActivitySchema = entrySchema.extend({
  /** A reply to me, or a comment on a topic of mine. */
  kind: z.enum(['reply', 'comment']),
  topicId: idSchema,
  commentId: idSchema,
  title: z.string(),
  authorHandle: z.string(),
  authorIsModerator: z.boolean(),
  body: z.string(),
});
export type CommentActivity = z.infer<typeof commentActivitySchema>;

const resultActivitySchema = entrySchema.extend({
  kind: z.literal('result'),
  topicId: idSchema,
  commentId: z.null(),
  topic: topicSchema,
});
export type ResultActivity = z.infer<typeof resultActivitySchema>;

export const moderationActivitySchema = entrySchema.extend({
  kind: z.literal('moderation'),
  event: z.enum(moderationEvents),
  /** Both are null when it is about everything that I posted. */
  topicId: idSchema.nullable(),
  commentId: idSchema.nullable(),
  /** My own topic or comment as it is now. Null for something that I reported. */
  content: z
    .object({
      /** Null for a comment whose topic is unavailable. */
      title: z.string().nullable(),
      /** A comment's body, or a topic's description and options. */
      text: z.string(),
      hidden: z.boolean(),
      /** Null for a comment. */
      participantCount: countSchema.nullable(),
    })
    .nullable(),
});
export type ModerationActivity = z.infer<typeof moderationActivitySchema>;

export const activitySchema = z.discriminatedUnion('kind', [
  commentActivitySchema,
  resultActivitySchema,
  moderationActivitySchema,
]);
export type Activity = z.infer<typeof activitySchema>;
