import { defineList, defineQuery, fromRoute } from '~/hooks/cache/define';

// Each key goes on with the topic's id, so that one topic's queries can be found together.

export const commentList = defineList({
  prefix: ['comments'],
  source: fromRoute('GET /topics/:id/comments'),
  keyOf: ({ id, sort, side }) => [id, sort, side],
});

const thread = fromRoute('GET /comments/:id/thread');

export const linkedThread = defineQuery({
  prefix: ['linked-thread'],
  source: { ...thread, load: ({ id }, call) => thread.load({ id }, call) },
  keyOf: ({ topicId, id }: { topicId: string; id: string }) => [topicId, id],
});

export const newComments = defineQuery({
  prefix: ['new-comments'],
  source: fromRoute('GET /topics/:id/comments/new'),
  keyOf: ({ id, cursor }) => [id, cursor],
});

export const topComments = defineQuery({
  prefix: ['top-comments'],
  source: fromRoute('GET /topics/:id/comments/top'),
  keyOf: ({ id }) => [id],
});
