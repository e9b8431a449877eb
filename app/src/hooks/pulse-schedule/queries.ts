import { defineList, fromRoute } from '~/hooks/cache/define';

export const scheduleList = defineList({
  prefix: ['pulse-schedule'],
  source: fromRoute('GET /moderation/pulse'),
});
