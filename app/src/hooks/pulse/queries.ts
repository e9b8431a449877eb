import { defineList, defineQuery, fromRoute, inItems } from '~/hooks/cache/define';
import { usePulsePosition } from '~/store/pulse-position';

const pulseNext = fromRoute('GET /pulse/next');

export const queueQuery = defineQuery({
  prefix: ['pulse', 'queue'],
  source: {
    ...pulseNext,
    load: (_: object, call) =>
      pulseNext.load({ after: usePulsePosition.getState().skippedId ?? undefined }, call),
  },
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
