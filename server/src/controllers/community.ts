import type { communityRoutes } from '@live-topic-voting/contract';
import {
  changeCommunitySettings,
  readCommunity,
  readCommunitySettings,
} from '~/services/community/settings';
import type { Controllers } from './controller';

export const communityControllers: Controllers<typeof communityRoutes> = {
  'GET /community': ({ context }) => readCommunity(context),
  'GET /moderation/community': ({ context }) => readCommunitySettings(context.db),
  'PUT /moderation/community': ({ context, input }) => changeCommunitySettings(context, input),
};
