// Keeps this device and the member's account in step: settings both ways, role and suspension one way.
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { perSession, type Session } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { isSignedIn, refreshUser, useCredentials } from '~/store/credentials';
import { adoptSettings, useUnsentSettings } from '~/store/settings';
import { deletionKey } from './deletion';

/** Whether the last try left changes unsent. They go with the next sync. */
export const useSettingsStalled = create<boolean>(() => false);

export const hasUnsentSettings = (): boolean =>
  Object.keys(useUnsentSettings.getState()).length > 0;

const canAsk = ({ ended }: Session): boolean => !ended && isSignedIn() && onlineManager.isOnline();

/** Resolves to whether the account was reached. */
async function exchangeSettings(session: Session): Promise<boolean> {
  if (!canAsk(session)) return false;
  const sent = useUnsentSettings.getState();
  const saves = hasUnsentSettings();
  const account = await (saves ? api('PUT /settings', sent) : api('GET /settings', {}));
  if (!session.ended) adoptSettings(account, sent);
  if (saves) session.events.emit('settingsSaved');
  return true;
}

const exchangesOf = perSession(() => ({ last: Promise.resolve() }));

/** One exchange at a time, so that an earlier change cannot land after a later one. */
export function syncSettings(session: Session): void {
  const exchanges = exchangesOf(session);
  exchanges.last = exchanges.last
    .then(() => exchangeSettings(session))
    .catch(() => false)
    .then((reached) => useSettingsStalled.setState(!reached && hasUnsentSettings()));
}

export function syncUser(session: Session): void {
  if (!canAsk(session)) return;
  const isDeleting = (): boolean =>
    session.queryClient.isMutating({ mutationKey: deletionKey }) > 0;
  api('GET /me', {}).then(
    (user) => {
      refreshUser(user);
      // The account still answers, so a deletion whose reply was lost never arrived.
      if (useCredentials.getState().deletionAsked && !isDeleting())
        useCredentials.setState({ deletionAsked: false });
    },
    // The copy on the device stands, and the server still enforces the truth.
    () => undefined,
  );
}

export function syncAccount(session: Session): void {
  syncSettings(session);
  syncUser(session);
}
