import { defineList, defineQuery, fromRoute } from '~/hooks/cache/define';

export const activityList = defineList({
  prefix: ['activity'],
  source: fromRoute('GET /activity'),
  topics: (page, change) => ({
    ...page,
    items: page.items.map((item) =>
      item.kind === 'result' ? { ...item, topic: change(item.topic) } : item,
    ),
  }),
});

export const hiddenPostList = defineList({
  prefix: ['hidden-posts'],
  source: fromRoute('GET /activity/hidden'),
});

export const unreadQuery = defineQuery({
  prefix: ['unread-activity'],
  source: fromRoute('GET /activity/unread'),
});
