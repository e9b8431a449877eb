import type { activityRoutes } from '@live-topic-voting/contract';
import { listHiddenPosts } from '~/services/activity/hidden-posts';
import { markRead } from '~/services/activity/mark-read';
import { countUnread, readActivity } from '~/services/activity/read-activity';
import type { Controllers } from './controller';

export const activityControllers: Controllers<typeof activityRoutes> = {
  'GET /activity': ({ context, caller, input }) => readActivity(context, caller, input.cursor),
  'GET /activity/unread': ({ context, caller }) => countUnread(context, caller),
  'POST /activity/read': ({ context, caller, input }) => markRead(context, caller, input.upTo),
  'GET /activity/hidden': ({ context, caller, input }) =>
    listHiddenPosts(context, caller, input.cursor),
};
