import { z } from 'zod';
import {
  byIdSchema,
  countSchema,
  cursorSchema,
  idSchema,
  pageOf,
  timeSchema,
} from '../shapes/common';
import { newTopicSchema } from '../shapes/new-topic';
import { listedTopicSchema, topicSchema } from '../shapes/topic';
import type { RouteTable } from './route';

const pulseAtSchema = z.iso.datetime({ offset: true });

export const pulseRoutes = {
  'GET /pulse/next': {
    summary: 'The oldest open question that I have not answered or muted',
    access: 'member',
    /** With `after`, the order starts behind that question and wraps round to it. */
    input: z.object({ after: idSchema.optional() }),
    output: z.object({
      topic: topicSchema.nullable(),
      /** The questions behind `topic`, up to a page, so that Next and Skip need no request. */
      following: z.array(topicSchema),
      /** Counts `topic` too. */
      remaining: countSchema,
      nextAt: timeSchema.nullable(),
    }),
    status: 200,
  },
  'GET /pulse/answered': {
    summary: 'The Pulse questions I answered, latest first',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: pageOf(listedTopicSchema),
    status: 200,
  },
  'POST /moderation/pulse': {
    summary: 'Publish a Pulse question now or later; honours Idempotency-Key',
    access: 'moderator',
    input: newTopicSchema.safeExtend({ pulseAt: pulseAtSchema.nullish() }),
    output: topicSchema,
    status: 201,
  },
  'GET /moderation/pulse': {
    summary: 'The questions still to come, soonest first',
    access: 'moderator',
    input: z.object({ cursor: cursorSchema }),
    output: pageOf(topicSchema),
    status: 200,
  },
  'PUT /moderation/pulse/:id': {
    summary: 'Move a question that is still to come',
    access: 'moderator',
    input: z.object({ id: idSchema, pulseAt: pulseAtSchema }),
    output: topicSchema,
    status: 200,
  },
  'DELETE /moderation/pulse/:id': {
    summary: 'Withdraw a question that is still to come',
    access: 'moderator',
    input: byIdSchema,
    status: 204,
  },
} as const satisfies RouteTable;
