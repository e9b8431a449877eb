import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import {
  boundedArray,
  countSchema,
  cursorSchema,
  emptySchema,
  idSchema,
  pageOf,
  paragraphSchema,
} from '../shapes/common';
import {
  decisionSchema,
  memberRecordSchema,
  queueItemSchema,
  reportReasons,
  reportSchema,
  suspendedMemberSchema,
  targetRefSchema,
  type ReportReason,
} from '../shapes/moderation';
import type { RouteTable } from './route';

const newReportSchema = targetRefSchema.extend({
  reason: z.union([
    z.enum(reportReasons),
    // The reason's full name, for clients that send it as it is shown.
    z.literal('sexual content').transform((): ReportReason => 'sexual'),
  ]),
  note: paragraphSchema(limits.reportNote, fieldMessages.reportNote).nullish(),
});

export const decisionReasonSchema = paragraphSchema(
  limits.decisionReason,
  fieldMessages.decisionReason,
).nullish();

const pagedSchema = z.object({ cursor: cursorSchema });
const userRefSchema = z.object({ userId: idSchema });

const onTargetSchema = targetRefSchema.extend({ reason: decisionReasonSchema });
const suspendSchema = userRefSchema.extend({
  /** The member is shown it. */
  reason: decisionReasonSchema,
  /** Without it, the suspension lasts until it is lifted. */
  hours: z.int().min(1).max(limits.suspensionHours).nullish(),
  hideContent: z.boolean().optional(),
});
const unsuspendSchema = userRefSchema.extend({
  reason: decisionReasonSchema,
  restoreContent: z.boolean().optional(),
});

const newDecisionSchema = z.discriminatedUnion('action', [
  onTargetSchema.extend({ action: z.enum(['hide', 'unhide', 'dismiss']) }),
  suspendSchema.extend({ action: z.literal('suspend') }),
  unsuspendSchema.extend({ action: z.literal('unsuspend') }),
]);
export type NewDecision = z.infer<typeof newDecisionSchema>;

export const moderationRoutes = {
  'POST /reports': {
    summary: 'Report a topic or a comment',
    access: 'active',
    input: newReportSchema,
    output: reportSchema,
    status: 201,
  },
  'GET /moderation/queue': {
    summary: 'What is reported or held, longest waiting first',
    access: 'moderator',
    input: pagedSchema,
    output: pageOf(queueItemSchema),
    status: 200,
  },
  'GET /moderation/queue/count': {
    summary: 'How many topics and comments are in the queue',
    access: 'moderator',
    input: emptySchema,
    output: z.object({ count: countSchema }),
    status: 200,
  },
  'GET /moderation/hidden': {
    summary: 'What moderators have hidden one by one, latest first',
    access: 'moderator',
    input: pagedSchema,
    output: pageOf(queueItemSchema),
    status: 200,
  },
  'GET /moderation/suspended': {
    summary: 'Suspended members, latest first',
    access: 'moderator',
    input: pagedSchema,
    output: pageOf(suspendedMemberSchema),
    status: 200,
  },
  'GET /moderation/members/:userId': {
    summary: 'A member’s standing, and their recent topics and comments',
    access: 'moderator',
    input: userRefSchema,
    output: memberRecordSchema,
    status: 200,
  },
  'GET /moderation/log': {
    summary: 'Decisions, or those about one member, newest first',
    access: 'moderator',
    input: pagedSchema.extend({ userId: idSchema.optional() }),
    output: pageOf(decisionSchema),
    status: 200,
  },
  'POST /moderation/hide': {
    summary: 'Hide a target and resolve any reports on it',
    access: 'moderator',
    input: onTargetSchema,
    status: 204,
  },
  'POST /moderation/unhide': {
    summary: 'Lift any hide',
    access: 'moderator',
    input: onTargetSchema,
    status: 204,
  },
  'POST /moderation/dismiss': {
    summary: 'Dismiss a target’s reports, and lift an automatic hide or a hold',
    access: 'moderator',
    input: onTargetSchema,
    status: 204,
  },
  'POST /moderation/suspend': {
    summary: 'Suspend a member or change the terms, and perhaps hide all that they posted',
    access: 'moderator',
    input: suspendSchema,
    status: 204,
  },
  'POST /moderation/unsuspend': {
    summary: 'Lift a suspension, and perhaps restore what it hid',
    access: 'moderator',
    input: unsuspendSchema,
    status: 204,
  },
  'POST /moderation/decisions': {
    summary: 'Make several decisions. One that changes nothing gets no id, and is not logged',
    access: 'moderator',
    input: z.object({
      decisions: boundedArray(z.array(newDecisionSchema).min(1), limits.decisionsAtOnce),
    }),
    output: z.object({ decisionIds: z.array(idSchema) }),
    status: 200,
  },
  'POST /moderation/undo': {
    summary: 'Undo decisions that no later one has replaced',
    access: 'moderator',
    input: z.object({
      decisionIds: boundedArray(z.array(idSchema).min(1), limits.decisionsAtOnce),
    }),
    status: 204,
  },
} as const satisfies RouteTable;
