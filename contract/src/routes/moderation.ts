import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { cursorSchema, idSchema, pageOf, paragraphSchema, timeSchema } from '../shapes/common';
import { hideCauses, targetRefSchema } from '../shapes/moderation';
import { userSchema } from '../shapes/user';
import type { RouteTable } from './route';

export const reportReasons = [
  'spam',
  'harassment',
  'hate',
  'sexual',
  'misinformation',
  'other',
] as const;
export type ReportReason = (typeof reportReasons)[number];

const newReportSchema = targetRefSchema.extend({
  reason: z.union([
    z.enum(reportReasons),
    // The reason's full name, for clients that send it as it is shown.
    z.literal('sexual content').transform((): ReportReason => 'sexual'),
  ]),
  note: paragraphSchema(limits.reportNote, fieldMessages.reportNote).nullish(),
});

/** Never names its reporter. */
const reportSchema = targetRefSchema.extend({
  id: idSchema,
  reason: z.enum(reportReasons),
  note: z.string().nullable(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timeSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** A reported topic or comment. A comment carries its topic's title. */
const targetSchema = z.object({
  id: idSchema,
  topicId: idSchema,
  title: z.string(),
  /** A topic's description, or a comment's text. */
  body: z.string().nullable(),
  optionLabels: z.array(z.string()),
  status: z.enum(['open', 'closed', 'visible', 'hidden', 'deleted']),
  hiddenBy: z.enum(hideCauses).nullable(),
  authorId: idSchema.nullable(),
  author: userSchema.nullable(),
});

const queueItemSchema = targetRefSchema.extend({
  target: targetSchema,
  reports: z.array(reportSchema),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

const pagedSchema = z.object({ cursor: cursorSchema });
const userRefSchema = z.object({ userId: idSchema });

export const moderationRoutes = {
  'POST /reports': {
    summary: 'Report a topic or a comment',
    access: 'active',
    input: newReportSchema,
    output: reportSchema,
    status: 201,
  },
  'GET /moderation/queue': {
    summary: 'Open reports by target, longest waiting first',
    access: 'moderator',
    input: pagedSchema,
    output: pageOf(queueItemSchema),
    status: 200,
  },
  'GET /moderation/hidden': {
    summary: 'What moderators have hidden, latest first',
    access: 'moderator',
    input: pagedSchema,
    output: pageOf(queueItemSchema),
    status: 200,
  },
  'GET /moderation/suspended': {
    summary: 'Suspended members, latest first',
    access: 'moderator',
    input: pagedSchema,
    output: pageOf(userSchema),
    status: 200,
  },
  'POST /moderation/hide': {
    summary: 'Hide a target and resolve its reports',
    access: 'moderator',
    input: targetRefSchema,
    status: 204,
  },
  'POST /moderation/unhide': {
    summary: 'Lift any hide',
    access: 'moderator',
    input: targetRefSchema,
    status: 204,
  },
  'POST /moderation/dismiss': {
    summary: 'Dismiss a target’s reports and lift an automatic hide',
    access: 'moderator',
    input: targetRefSchema,
    status: 204,
  },
  'POST /moderation/suspend': {
    summary: 'Suspend a member',
    access: 'moderator',
    input: userRefSchema.extend({
      reason: paragraphSchema(limits.decisionReason, fieldMessages.decisionReason).nullish(),
      hours: z.int().min(1).max(limits.suspensionHours).nullish(),
    }),
    status: 204,
  },
  'POST /moderation/unsuspend': {
    summary: 'Lift a suspension',
    access: 'moderator',
    input: userRefSchema,
    status: 204,
  },
} as const satisfies RouteTable;
