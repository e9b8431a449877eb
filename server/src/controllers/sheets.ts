import type { sheetRoutes } from '@live-topic-voting/contract';
import { importPulse } from '~/services/pulse-import/import-pulse';
import { pulseTemplate } from '~/services/pulse-import/template';
import { listPastPulse } from '~/services/pulse/past';
import { rewordPulse } from '~/services/pulse/schedule';
import { pulseResultsCsv, topicResultsCsv } from '~/services/topics/results-csv';
import { wholeList, type Controllers } from './controller';

export const sheetControllers: Controllers<typeof sheetRoutes> = {
  'POST /moderation/pulse/import': ({ context, caller, input }) =>
    wholeList(importPulse(context, caller, input)),
  'GET /moderation/pulse/template.csv': ({ context, input }) => pulseTemplate(context, input),
  'PUT /moderation/pulse/:id/question': ({ context, caller, input }) =>
    rewordPulse(context, caller, input),
  'GET /moderation/pulse/past': ({ context, caller, input }) =>
    listPastPulse(context, caller, input.cursor),
  'GET /moderation/pulse/results.csv': ({ context, caller, input }) =>
    pulseResultsCsv(context, caller, input.timeZone),
  'GET /topics/:id/results.csv': ({ context, caller, input }) =>
    topicResultsCsv(context, caller, input),
};
