import { defineQuery, fromRoute } from '~/hooks/cache/define';

export const topicLimitQuery = defineQuery({
  prefix: ['topic-limit'],
  source: fromRoute('GET /me/topic-limit'),
});
