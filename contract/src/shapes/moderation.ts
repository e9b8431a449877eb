import { z } from 'zod';
import { countSchema, idSchema, timeSchema } from './common';
import { suspensionSchema, userSchema } from './user';

export const targetTypes = ['topic', 'comment'] as const;

export const targetRefSchema = z.object({ targetType: z.enum(targetTypes), targetId: idSchema });
export type TargetRef = z.infer<typeof targetRefSchema>;

/** Enough reports, a moderator, a held word, or its author's suspension. */
export const hideCauses = ['reports', 'moderator', 'held', 'suspension'] as const;
export type HideCause = (typeof hideCauses)[number];

export const decisionActions = ['hide', 'unhide', 'dismiss', 'suspend', 'unsuspend'] as const;
export type DecisionAction = (typeof decisionActions)[number];

export const reportReasons = [
  'spam',
  'harassment',
  'hate',
  'sexual',
  'misinformation',
  'other',
] as const;
export type ReportReason = (typeof reportReasons)[number];

/** Never names its reporter. */
export const reportSchema = targetRefSchema.extend({
  id: idSchema,
  reason: z.enum(reportReasons),
  note: z.string().nullable(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timeSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** A topic or comment as moderators see it. It holds no Debate tag, which would be a ballot. */
export const targetSchema = targetRefSchema.extend({
  id: idSchema,
  topicId: idSchema,
  /** A comment carries its topic's. */
  title: z.string(),
  /** A topic's description, or a comment's text. */
  body: z.string().nullable(),
  optionLabels: z.array(z.string()),
  isPulse: z.boolean(),
  status: z.enum(['open', 'closed', 'visible', 'hidden', 'deleted']),
  hiddenBy: z.enum(hideCauses).nullable(),
  authorId: idSchema.nullable(),
  author: userSchema.nullable(),
  createdAt: timeSchema,
});
export type Target = z.infer<typeof targetSchema>;

const nearbyCommentSchema = z.object({
  id: idSchema,
  authorHandle: z.string().nullable(),
  /** Null once deleted. */
  body: z.string().nullable(),
});
export type NearbyComment = z.infer<typeof nearbyCommentSchema>;

export const queueItemSchema = targetRefSchema.extend({
  /** With its text as it was reported, even if it has been deleted since. */
  target: targetSchema,
  /** The earliest of the open ones. */
  reports: z.array(reportSchema),
  reportCount: countSchema,
  /** For a held target, those of today's list that it holds. */
  heldWords: z.array(z.string()),
  /** For a comment, the first of its thread and those nearest to it, oldest first. */
  thread: z.object({ before: z.array(nearbyCommentSchema), after: z.array(nearbyCommentSchema) }),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

/** A line of the log. Someone whose account has been removed is null. */
export const decisionSchema = z.object({
  id: idSchema,
  action: z.enum(decisionActions),
  createdAt: timeSchema,
  moderatorHandle: z.string().nullable(),
  /** The target's author, or the suspended member. */
  member: userSchema.nullable(),
  /** As it is now: the log keeps no copy of anyone's text. */
  target: targetSchema.nullable(),
  reason: z.string().nullable(),
  /** Those of the reports that it resolved. */
  reportReasons: z.array(z.enum(reportReasons)),
  /** A suspension's length. Null is until it is lifted. */
  hours: countSchema.nullable(),
  /** Whether a suspension also hid the member's posts, or its lifting restored them. */
  withContent: z.boolean(),
  undoneAt: timeSchema.nullable(),
  undoneByHandle: z.string().nullable(),
  canUndo: z.boolean(),
});
export type Decision = z.infer<typeof decisionSchema>;

/** How many of a member's posts their latest suspension still hides. */
const restorableCount = countSchema;

export const suspendedMemberSchema = userSchema.extend({
  suspension: suspensionSchema,
  restorableCount,
});
export type SuspendedMember = z.infer<typeof suspendedMemberSchema>;

/** Only what the member has published under their handle. */
export const memberRecordSchema = z.object({
  member: userSchema,
  joinedAt: timeSchema,
  suspension: suspensionSchema.nullable(),
  restorableCount,
  topicCount: countSchema,
  commentCount: countSchema,
  /** The latest of each. */
  topics: z.array(targetSchema),
  comments: z.array(targetSchema),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;
