import type { topicRoutes } from '@live-topic-voting/contract';
import { idempotencyKeyOf } from '~/middleware/idempotency';
import { readFeed } from '~/services/feeds/read-feed';
import { closeTopic } from '~/services/topics/close-topic';
import { publishTopic, readTopicLimit } from '~/services/topics/publish-topic';
import { listMyTopics, readTopic } from '~/services/topics/read-topic';
import { castVote } from '~/services/voting/cast-vote';
import { readInsights } from '~/services/voting/insights';
import { type Controllers } from './controller';

export const topicControllers: Controllers<typeof topicRoutes> = {
  'POST /topics/:id/votes': ({ context, caller, input }) =>
    castVote(context, caller, input.id, input.optionIds),
  'GET /topics': ({ context, caller, input }) => readFeed(context, caller, input),
  'POST /topics': ({ context, caller, input, request }) =>
    publishTopic(context, caller, input, { idempotencyKey: idempotencyKeyOf(request) }),
  'GET /topics/:id': ({ context, caller, input }) => readTopic(context, input.id, caller),
  'POST /topics/:id/close': ({ context, caller, input }) => closeTopic(context, caller, input.id),
  'GET /topics/:id/insights': ({ context, caller, input }) =>
    readInsights(context, input.id, caller),
  'GET /me/topics': ({ context, caller, input }) => listMyTopics(context, caller, input.cursor),
  'GET /me/topic-limit': ({ context, caller }) => readTopicLimit(context, caller),
};
