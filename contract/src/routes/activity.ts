import { z } from 'zod';
import { limits } from '../limits';
import { activitySchema, moderationActivitySchema } from '../shapes/activity';
import { countSchema, cursorSchema, emptySchema, pageOf, timeSchema } from '../shapes/common';
import type { RouteTable } from './route';

const unread = countSchema.max(limits.activity.unread);

export const activityRoutes = {
  'GET /activity': {
    summary: 'Replies to me, comments on my topics, final results and decisions, newest first',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: pageOf(activitySchema).extend({ unread }),
    status: 200,
  },
  'GET /activity/unread': {
    summary: `How much of my activity is unread, up to ${limits.activity.unread}`,
    access: 'member',
    input: emptySchema,
    output: z.object({ unread }),
    status: 200,
  },
  'POST /activity/read': {
    summary: 'Mark my activity as read: all of it, or as far as the createdAt of one item',
    access: 'member',
    input: z.object({ upTo: timeSchema.optional() }),
    status: 204,
  },
  'GET /activity/hidden': {
    summary: 'My topics and comments that are hidden now, newest first',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: pageOf(moderationActivitySchema),
    status: 200,
  },
} as const satisfies RouteTable;
