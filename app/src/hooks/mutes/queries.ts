import { defineQuery, fromRoute } from '~/hooks/cache/define';

export const mutesQuery = defineQuery({
  prefix: ['mutes'],
  source: fromRoute('GET /mutes'),
  stored: {},
});
