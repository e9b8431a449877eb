import type { moderationRoutes, NewDecision, User } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { decide, undo } from '~/services/moderation/decisions';
import { fileReport } from '~/services/moderation/file-report';
import { readLog } from '~/services/moderation/log';
import { listSuspended, readMemberRecord } from '~/services/moderation/members';
import { countQueue, listHidden, readQueue } from '~/services/moderation/queue';
import type { Controllers } from './controller';

async function decideOne(
  { context, caller }: { context: Context; caller: User },
  decision: NewDecision,
): Promise<void> {
  await decide(context, caller, [decision]);
}

export const moderationControllers: Controllers<typeof moderationRoutes> = {
  'POST /reports': ({ context, caller, input }) => fileReport(context, caller, input),
  'GET /moderation/queue': ({ context, input }) => readQueue(context, input.cursor),
  'GET /moderation/queue/count': async ({ context }) => ({ count: await countQueue(context) }),
  'GET /moderation/hidden': ({ context, input }) => listHidden(context, input.cursor),
  'GET /moderation/suspended': ({ context, input }) => listSuspended(context, input.cursor),
  'GET /moderation/members/:userId': ({ context, input }) =>
    readMemberRecord(context, input.userId),
  'GET /moderation/log': ({ context, input }) => readLog(context, input),
  'POST /moderation/hide': (call) => decideOne(call, { ...call.input, action: 'hide' }),
  'POST /moderation/unhide': (call) => decideOne(call, { ...call.input, action: 'unhide' }),
  'POST /moderation/dismiss': (call) => decideOne(call, { ...call.input, action: 'dismiss' }),
  'POST /moderation/suspend': (call) => decideOne(call, { ...call.input, action: 'suspend' }),
  'POST /moderation/unsuspend': (call) => decideOne(call, { ...call.input, action: 'unsuspend' }),
  'POST /moderation/decisions': async ({ context, caller, input }) => ({
    decisionIds: await decide(context, caller, input.decisions),
  }),
  'POST /moderation/undo': ({ context, caller, input }) => undo(context, caller, input.decisionIds),
};
