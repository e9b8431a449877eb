import { onlineManager } from '@tanstack/react-query';
import type { Subject } from '~/hooks/session';
import { onForeground } from '~/lib/app-state';
import { onFailedCall } from '~/lib/http/api';
import { onLiveMessage, onLiveResumed } from '~/lib/live';
import { discardHandedFiles } from '~/lib/share/file';
import { useCredentials } from '~/store/credentials';
import { useUnsentSettings } from '~/store/settings';
import { finishDeletionIfConfirmed, isDeleting } from './deletion';
import { syncWhenSuspensionEnds } from './suspension';
import { hasUnsentSettings, syncAccount, syncSettings, syncUser } from './sync';

export const accountSubject: Subject = {
  effects: (session) => [
    // While the request is on its way its own reply decides: the sign-in may have ended before it.
    useCredentials.subscribe(() => isDeleting(session) || finishDeletionIfConfirmed()),
    session.events.on('memberLeft', discardHandedFiles),
  ],
  memberEffects(session) {
    syncAccount(session);
    return [
      onlineManager.subscribe(() => syncAccount(session)),
      onForeground(() => syncAccount(session)),
      useUnsentSettings.subscribe(() => hasUnsentSettings() && syncSettings(session)),
      onLiveMessage('account', () => syncUser(session)),
      onLiveResumed(() => syncUser(session)),
      syncWhenSuspensionEnds(session),
      onFailedCall(({ code }) => {
        if (code === 'suspended' || code === 'moderators_only') syncUser(session);
      }),
    ];
  },
};
