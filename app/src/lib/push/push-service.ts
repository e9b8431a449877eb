import { notificationSchema } from '@live-topic-voting/contract';
import { z } from 'zod';

export const pushMessageSchema = notificationSchema.pick({ id: true, kind: true }).extend({
  topicId: z.string().nullable(),
  commentId: z.string().optional(),
  title: z.string(),
  body: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
export type PushKind = PushMessage['kind'];

export const pushPermissions = ['unasked', 'granted', 'denied'] as const;
export type PushPermission = (typeof pushPermissions)[number];

export interface PushConfig {
  /** A message about what the member is already looking at is not shown. */
  isOnScreen: (message: PushMessage) => boolean;
  /** What the system's settings call each kind. */
  channelNames: () => Record<PushKind, string>;
}

/** How notifications reach the member. Each `on…` returns the call that removes its listener. */
export interface PushService {
  /** Comes before any other call. */
  configure: (config: PushConfig) => void;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  getToken: () => Promise<string>;
  openSettings: () => Promise<void>;
  /** A message has arrived while the app is open. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  /** A message was tapped, which may be what launched the app. */
  onOpen: (listener: (message: PushMessage) => void) => () => void;
  /** Shows a message at `at` on the server's clock, in place of any waiting under its id. */
  schedule: (message: PushMessage, at: number) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Cancels what is waiting, and takes down what has been shown. */
  clear: () => Promise<void>;
}
