import { defineList, fromRoute } from '~/hooks/cache/define';

export const moderationKey = ['moderation'];

export const targetLists = {
  queue: defineList({
    prefix: [...moderationKey, 'queue'],
    source: fromRoute('GET /moderation/queue'),
  }),
  hidden: defineList({
    prefix: [...moderationKey, 'hidden'],
    source: fromRoute('GET /moderation/hidden'),
  }),
};

export const suspendedList = defineList({
  prefix: [...moderationKey, 'suspended'],
  source: fromRoute('GET /moderation/suspended'),
});
