import type { Routes } from '@live-topic-voting/contract';
import { accountControllers } from './account';
import { activityControllers } from './activity';
import { archiveControllers } from './archive';
import { authControllers } from './auth';
import { commentControllers } from './comments';
import { communityControllers } from './community';
import type { Controllers } from './controller';
import { healthControllers } from './health';
import { moderationControllers } from './moderation';
import { muteControllers } from './mutes';
import { notificationControllers } from './notifications';
import { passkeyControllers } from './passkeys';
import { pulseControllers } from './pulse';
import { safetyControllers } from './safety';
import { sheetControllers } from './sheets';
import { topicControllers } from './topics';

export const controllers: Controllers<Routes> = {
  ...accountControllers,
  ...activityControllers,
  ...archiveControllers,
  ...authControllers,
  ...commentControllers,
  ...communityControllers,
  ...healthControllers,
  ...moderationControllers,
  ...muteControllers,
  ...notificationControllers,
  ...passkeyControllers,
  ...pulseControllers,
  ...safetyControllers,
  ...sheetControllers,
  ...topicControllers,
};
