import type { pulseRoutes } from '@live-topic-voting/contract';
import { idempotencyKeyOf } from '~/middleware/idempotency';
import { answeredPulse, nextPulse } from '~/services/pulse/read-pulse';
import {
  listScheduledPulse,
  movePulse,
  publishPulse,
  withdrawPulse,
} from '~/services/pulse/schedule';
import type { Controllers } from './controller';

export const pulseControllers: Controllers<typeof pulseRoutes> = {
  'GET /pulse/next': ({ context, caller, input }) => nextPulse(context, caller, input.after),
  'GET /pulse/answered': ({ context, caller, input }) =>
    answeredPulse(context, caller, input.cursor),
  'POST /moderation/pulse': ({ context, caller, input, request }) =>
    publishPulse(context, caller, input, idempotencyKeyOf(request)),
  'GET /moderation/pulse': ({ context, caller, input }) =>
    listScheduledPulse(context, caller, input.cursor),
  'PUT /moderation/pulse/:id': ({ context, caller, input }) =>
    movePulse(context, caller, input.id, input.pulseAt),
  'DELETE /moderation/pulse/:id': ({ context, input }) => withdrawPulse(context, input.id),
};
