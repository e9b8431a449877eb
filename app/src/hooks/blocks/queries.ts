import { defineQuery, fromRoute } from '~/hooks/cache/define';

export const blocksQuery = defineQuery({
  prefix: ['blocks'],
  source: fromRoute('GET /blocks'),
  stored: {},
});
