import type { Subject } from '~/hooks/session';
import { onLiveMessage, onLiveResumed } from '~/lib/live';
import { reloadModeration } from './queries';

export const moderationSubject: Subject = {
  memberEffects(session) {
    const reload = (): void => void reloadModeration(session);
    return [onLiveMessage('moderation', reload), onLiveResumed(reload)];
  },
};
