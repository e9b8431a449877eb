import type { archiveRoutes } from '@live-topic-voting/contract';
import { readArchive, summariseArchive } from '~/services/archive/read-archive';
import { saveTopic, unsaveTopic } from '~/services/archive/saves';
import type { Controllers } from './controller';

export const archiveControllers: Controllers<typeof archiveRoutes> = {
  'GET /archive': ({ context, caller, input }) => readArchive(context, caller, input),
  'GET /archive/summary': ({ context, caller }) => summariseArchive(context, caller),
  'GET /saves': ({ context, caller, input }) =>
    readArchive(context, caller, { ...input, segment: 'saved', range: 'all' }),
  'POST /saves': ({ context, caller, input }) => saveTopic(context, caller, input),
  'DELETE /saves/:topicId': ({ context, caller, input }) =>
    unsaveTopic(context, caller, input.topicId),
};
