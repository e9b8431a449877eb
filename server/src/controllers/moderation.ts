import type { moderationRoutes } from '@live-topic-voting/contract';
import { decide } from '~/services/moderation/decisions';
import { fileReport } from '~/services/moderation/file-report';
import { listHidden, readQueue } from '~/services/moderation/queue';
import { listSuspended, setSuspended } from '~/services/moderation/suspension';
import type { Controllers } from './controller';

export const moderationControllers: Controllers<typeof moderationRoutes> = {
  'POST /reports': ({ context, caller, input }) => fileReport(context, caller, input),
  'GET /moderation/queue': ({ context, input }) => readQueue(context, input.cursor),
  'GET /moderation/hidden': ({ context, input }) => listHidden(context, input.cursor),
  'GET /moderation/suspended': ({ context, input }) => listSuspended(context, input.cursor),
  'POST /moderation/hide': ({ context, input }) => decide(context, input, 'hide'),
  'POST /moderation/unhide': ({ context, input }) => decide(context, input, 'unhide'),
  'POST /moderation/dismiss': ({ context, input }) => decide(context, input, 'dismiss'),
  'POST /moderation/suspend': ({ context, input }) =>
    setSuspended(context, input.userId, true, input),
  'POST /moderation/unsuspend': ({ context, input }) => setSuspended(context, input.userId, false),
};
