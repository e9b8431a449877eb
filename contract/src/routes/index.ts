import type { z } from 'zod';
import { accountRoutes } from './account';
import { activityRoutes } from './activity';
import { archiveRoutes } from './archive';
import { authRoutes } from './auth';
import { commentRoutes } from './comments';
import { communityRoutes } from './community';
import { healthRoutes } from './health';
import { moderationRoutes } from './moderation';
import { muteRoutes } from './mutes';
import { notificationRoutes } from './notifications';
import { passkeyRoutes } from './passkeys';
import { pulseRoutes } from './pulse';
import { safetyRoutes } from './safety';
import { sheetRoutes } from './sheets';
import { topicRoutes } from './topics';

/** Types the server's controllers and the app's client. Matched in order, so voting is first. */
export const routes = {
  ...topicRoutes,
  ...pulseRoutes,
  ...sheetRoutes,
  ...archiveRoutes,
  ...commentRoutes,
  ...muteRoutes,
  ...safetyRoutes,
  ...moderationRoutes,
  ...communityRoutes,
  ...authRoutes,
  ...passkeyRoutes,
  ...accountRoutes,
  ...activityRoutes,
  ...notificationRoutes,
  ...healthRoutes,
} as const;

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type FileOf<Name extends RouteName, File> = Routes[Name] extends { upload: object }
  ? { file: File }
  : unknown;

/** What a client sends. */
export type RequestOf<Name extends RouteName> = z.input<Routes[Name]['input']> &
  FileOf<Name, ArrayBuffer | string>;
/** What a controller receives, cleaned and checked. */
export type InputOf<Name extends RouteName> = z.output<Routes[Name]['input']> &
  FileOf<Name, Uint8Array>;
export type ReplyOf<Name extends RouteName> = Routes[Name] extends {
  output: infer Output extends z.ZodType;
}
  ? z.output<Output>
  : undefined;
