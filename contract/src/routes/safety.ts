import { z } from 'zod';
import { limits } from '../limits';
import { byIdSchema, emptySchema, idSchema, pageOf } from '../shapes/common';
import type { RouteTable } from './route';

const memberRefSchema = z.object({ userId: idSchema });

const blockSchema = memberRefSchema.extend({ handle: z.string() });
export type Block = z.infer<typeof blockSchema>;

/** What members do to protect themselves, without a moderator. */
export const safetyRoutes = {
  'GET /blocks': {
    summary: 'Everyone I have blocked, latest first',
    access: 'member',
    input: emptySchema,
    output: pageOf(blockSchema),
    status: 200,
  },
  'POST /blocks': {
    summary: 'Block a member whose handle is on a topic or comment',
    access: 'member',
    input: memberRefSchema,
    status: 204,
  },
  'DELETE /blocks/:userId': {
    summary: 'Lift a block',
    access: 'member',
    input: memberRefSchema,
    status: 204,
  },
  'GET /me/reported': {
    summary: `The ids of the last ${limits.reportsCollapsed} topics and comments that I reported`,
    access: 'member',
    input: emptySchema,
    output: pageOf(byIdSchema),
    status: 200,
  },
  'DELETE /topics/:id': {
    summary: 'Delete my topic for good, even while it is hidden',
    access: 'member',
    input: byIdSchema,
    status: 204,
  },
} as const satisfies RouteTable;
