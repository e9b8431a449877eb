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
});
export type MemberNotification = z.infer<typeof notificationSchema>;

/** The least time between two Pulse notifications. */
export const pulseNotificationGapMs = 24 * 60 * 60 * 1000;
