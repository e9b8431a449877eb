import { defineList, fromRoute } from '~/hooks/cache/define';

export const commentList = defineList({
  prefix: ['comments'],
  source: fromRoute('GET /topics/:id/comments'),
  keyOf: ({ id, sort }) => [id, sort],
});
