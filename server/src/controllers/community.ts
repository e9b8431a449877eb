import type { communityRoutes } from '@live-topic-voting/contract';
import { addCategory, changeCategory } from '~/services/categories/change-categories';
import { listCategories } from '~/services/categories/list-categories';
import { appointModerator, listModerators, removeModerator } from '~/services/community/moderators';
import {
  changeCommunitySettings,
  readCommunity,
  showCommunitySettings,
} from '~/services/community/settings';
import { readUsage } from '~/services/community/usage';
import { wholeList, type Controllers } from './controller';

export const communityControllers: Controllers<typeof communityRoutes> = {
  'GET /community': ({ context }) => readCommunity(context),
  'GET /categories': ({ context, input }) => wholeList(listCategories(context, input)),
  'GET /moderation/community': ({ context, caller }) => showCommunitySettings(context, caller),
  'PUT /moderation/community': ({ context, caller, input }) =>
    changeCommunitySettings(context, caller, input),
  'POST /moderation/categories': ({ context, input }) => addCategory(context, input.name),
  'PUT /moderation/categories/:categoryId': ({ context, input }) =>
    wholeList(changeCategory(context, input)),
  'GET /moderation/moderators': ({ context }) => wholeList(listModerators(context)),
  'POST /moderation/moderators': ({ context, input }) => appointModerator(context, input.handle),
  'DELETE /moderation/moderators/:userId': ({ context, input }) =>
    removeModerator(context, input.userId),
  'GET /moderation/usage': ({ context, input }) => readUsage(context, input.timeZone),
};
