import { z } from 'zod';
import { limits } from '../limits';
import {
  boundedArray,
  boundedString,
  byIdSchema,
  cursorSchema,
  emptySchema,
  flagSchema,
  idSchema,
  pageOf,
  timeSchema,
  searchSchema,
} from '../shapes/common';
import { newTopicSchema } from '../shapes/new-topic';
import {
  insightsSchema,
  listedTopicSchema,
  publishedTopicSchema,
  topicSchema,
} from '../shapes/topic';
import type { RouteTable } from './route';

export const feedViews = ['new', 'live', 'trend', 'popular', 'debate', 'battle'] as const;
export type FeedView = (typeof feedViews)[number];

export const topicRoutes = {
  'POST /topics/:id/votes': {
    summary: 'Cast a ballot',
    access: 'active',
    // Anything malformed reads as an empty ballot: "already voted" and "closed" come before "invalid".
    input: z.object({
      id: idSchema,
      optionIds: boundedArray(z.array(idSchema), limits.options.max).catch([]),
    }),
    output: topicSchema,
    status: 201,
  },
  'GET /topics': {
    summary: 'A page of one Home view, searched and filtered if asked',
    access: 'guest',
    input: z.object({
      view: z.enum(feedViews).default('new'),
      q: searchSchema,
      /** Ids with commas between. One that names no category matches nothing. */
      category: boundedString(1000)
        .transform((ids) => ids.split(',').filter(Boolean))
        .optional(),
      /** Only the open topics that the caller has not voted on. */
      unvoted: flagSchema.optional(),
      cursor: cursorSchema,
    }),
    output: pageOf(topicSchema),
    status: 200,
  },
  'POST /topics': {
    summary: 'Publish a topic; honours Idempotency-Key. One that is held comes back hidden',
    access: 'active',
    input: newTopicSchema,
    output: publishedTopicSchema,
    status: 201,
  },
  'GET /topics/:id': {
    summary: 'A topic as the caller may see it',
    access: 'guest',
    input: byIdSchema,
    output: topicSchema,
    status: 200,
  },
  'POST /topics/:id/close': {
    summary: 'Close my topic now',
    access: 'member',
    input: byIdSchema,
    output: topicSchema,
    status: 200,
  },
  'GET /topics/:id/insights': {
    summary: 'How the results moved, and what was chosen together',
    access: 'guest',
    input: byIdSchema,
    output: insightsSchema,
    status: 200,
  },
  'GET /me/topics': {
    summary: 'The topics I published, newest first',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: pageOf(listedTopicSchema),
    status: 200,
  },
  'GET /me/topic-limit': {
    summary: 'When the daily limit lets me publish again; null if it does now',
    access: 'member',
    input: emptySchema,
    output: z.object({ limitedUntil: timeSchema.nullable() }),
    status: 200,
  },
} as const satisfies RouteTable;
