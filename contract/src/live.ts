import { z } from 'zod';
import { countSchema, idSchema } from './shapes/common';
import { notificationSchema } from './shapes/notification';

/** A member offers the subprotocols `[bearerProtocol, token]`, which keeps the token out of URLs. */
export const bearerProtocol = 'bearer';

export const closeCodes = {
  goingAway: 1001,
  overLimit: 1008,
  tryAgainLater: 1013,
  /** The token is unknown or has been ended. Reconnecting with it will not help. */
  signedOut: 4401,
} as const;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), topicId: idSchema }),
  z.object({ type: z.literal('unsubscribe'), topicId: idSchema }),
  /** Browsers and phones cannot send ping frames, so the heartbeat is a message. */
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const tallySchema = z.object({
  type: z.literal('tally'),
  topicId: idSchema,
  status: z.enum(['open', 'closed', 'hidden']),
  voteCount: countSchema,
  participantCount: countSchema,
  commentCount: countSchema,
  /** Empty while results are hidden from this viewer. */
  options: z.array(z.object({ id: idSchema, voteCount: countSchema })),
});
export type Tally = z.infer<typeof tallySchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  tallySchema,
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
  /** To a member whose unread count has changed in a way that brings no notification. */
  z.object({ type: z.literal('activity') }),
  /** To members, when a Pulse question is published, moved or withdrawn. */
  z.object({ type: z.literal('pulse') }),
  /** To a member whose suspension or role may have changed: read `GET /me` again. */
  z.object({ type: z.literal('account') }),
  /** To moderators, when the queue, the log or the community's settings may have changed. */
  z.object({ type: z.literal('moderation') }),
  /** To everyone, when what the community says of itself, or its categories, may have changed. */
  z.object({ type: z.literal('community') }),
  /** `now` is the server's clock in epoch ms. */
  z.object({ type: z.literal('pong'), now: z.number() }),
  z.object({
    type: z.literal('error'),
    code: z.string(),
    message: z.string(),
    topicId: idSchema.optional(),
  }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
