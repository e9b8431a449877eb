import { keepLoaded } from '~/hooks/cache/whole-list';
import type { Subject } from '~/hooks/session';
import { reportedQuery } from './queries';

export const reportsSubject: Subject = {
  cached: [reportedQuery],
  memberEffects: (session) => [keepLoaded(session, reportedQuery)],
};
