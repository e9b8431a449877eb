import { defineList, defineQuery, fromRoute, inItems } from '~/hooks/cache/define';

export const queueQuery = defineQuery({
  prefix: ['pulse', 'queue'],
  source: fromRoute('GET /pulse/next'),
  topics: (next, change) => ({
    ...next,
    topic: next.topic && change(next.topic),
    following: next.following.map(change),
  }),
  stored: {},
});

export const answeredList = defineList({
  prefix: ['pulse', 'answered'],
  source: fromRoute('GET /pulse/answered'),
  topics: inItems,
  stored: { maxPages: 2 },
});
