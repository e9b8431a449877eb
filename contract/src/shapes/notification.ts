import { z } from 'zod';
import { idSchema, timeSchema } from './common';

export const notificationSchema = z.object({
  /** The same at every sync and on every server process, so that a device shows it once. */
  id: z.string(),
  kind: z.enum(['pulse', 'reply', 'closing']),
  /** When to show it. One in the future is for the device to schedule. */
  dueAt: timeSchema,
  /** Null for Pulse, whose questions stay on the server until they are due. */
  topic: z.object({ id: idSchema, title: z.string() }).nullable(),
  /** The reply that it tells of. */
  commentId: idSchema.optional(),
});
export type MemberNotification = z.infer<typeof notificationSchema>;

/** The least time between two Pulse notifications. */
export const pulseNotificationGapMs = 24 * 60 * 60 * 1000;

export const closingNoticeLeadMs = 60 * 60 * 1000;

/** iOS keeps 64 scheduled notifications. Later ones are listed as these pass. */
export const maxClosingNotices = 50;

export const closingNoticeId = (topicId: string): string => `closing-${topicId}`;

/** The server lists it, and the app makes the same one from a vote's reply. */
export function closingNotice(id: string, title: string, closesAt: number): MemberNotification {
  return {
    id: closingNoticeId(id),
    kind: 'closing',
    dueAt: new Date(closesAt - closingNoticeLeadMs).toISOString(),
    topic: { id, title },
  };
}
