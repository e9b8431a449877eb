import { defineList, fromRoute, inItems } from '~/hooks/cache/define';

export const pastList = defineList({
  prefix: ['past-pulse'],
  source: fromRoute('GET /moderation/pulse/past'),
  topics: inItems,
  dropsHidden: true,
});
