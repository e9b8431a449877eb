import { z } from 'zod';
import { emptySchema, timeSchema } from '../shapes/common';
import type { RouteTable } from './route';

/** On every API reply: the server's clock in epoch ms. A reply without it did not come from the API. */
export const serverTimeHeader = 'x-server-time';

export const healthRoutes = {
  'GET /health': {
    summary: '200 when the database answers',
    access: 'public',
    input: emptySchema,
    output: z.object({ status: z.literal('ok'), now: timeSchema }),
    status: 200,
  },
} as const satisfies RouteTable;
