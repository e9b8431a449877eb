import { defineQuery, fromRoute } from '~/hooks/cache/define';

export const reportedQuery = defineQuery({
  prefix: ['reported'],
  source: fromRoute('GET /me/reported'),
  stored: {},
});
