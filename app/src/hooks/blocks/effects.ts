import { keepLoaded } from '~/hooks/cache/whole-list';
import type { Subject } from '~/hooks/session';
import { blocksQuery } from './queries';

export const blocksSubject: Subject = {
  cached: [blocksQuery],
  memberEffects: (session) => [keepLoaded(session, blocksQuery)],
};
