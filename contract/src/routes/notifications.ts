import { emptySchema, pageOf } from '../shapes/common';
import { notificationSchema } from '../shapes/notification';
import type { RouteTable } from './route';

export const notificationRoutes = {
  'POST /notifications/sync': {
    summary: 'Every notification that is due or coming. A device cancels those no longer listed',
    access: 'member',
    input: emptySchema,
    output: pageOf(notificationSchema),
    status: 200,
  },
} as const satisfies RouteTable;
