import type { notificationRoutes } from '@live-topic-voting/contract';
import { syncNotifications } from '~/services/notifications/sync-notifications';
import { wholeList, type Controllers } from './controller';

export const notificationControllers: Controllers<typeof notificationRoutes> = {
  'POST /notifications/sync': ({ context, caller }) =>
    wholeList(syncNotifications(context, caller)),
};
