import { defineList, fromRoute, inItems } from '~/hooks/cache/define';

export const myTopicsList = defineList({
  prefix: ['my-topics'],
  source: fromRoute('GET /me/topics'),
  topics: inItems,
});
