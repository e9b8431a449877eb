import { defineList, fromRoute, inItems } from '~/hooks/cache/define';

export const feedList = defineList({
  prefix: ['feed'],
  source: fromRoute('GET /topics'),
  keyOf: ({ view }) => [view],
  topics: inItems,
  dropsHidden: true,
  stored: { maxPages: 2 },
});
