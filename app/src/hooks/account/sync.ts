// Keeps this device and the member's account in step: settings both ways, role and suspension one way.
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { perSession, type Session } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { isSignedIn, refreshUser, useCredentials } from '~/store/credentials';
import { adoptSettings, useUnsentSettings } from '~/store/settings';
import { isDeleting } from './deletion';
import { meQuery } from './queries';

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

const userReadsOf = perSession(() => ({ sent: 0, applied: 0 }));

export function syncUser(session: Session): void {
  if (!canAsk(session)) return;
  const reads = userReadsOf(session);
  const place = ++reads.sent;
  api('GET /me', {}).then(
    (me) => {
      // A slow reply would bring back a suspension that has since been lifted.
      if (place < reads.applied) return;
      reads.applied = place;
      const { suspension, ...user } = me;
      session.queryClient.setQueryData(meQuery.key({}), me);
      refreshUser(user);
      // The account still answers, so a deletion whose reply was lost never arrived.
      if (useCredentials.getState().deletionAsked && !isDeleting(session))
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
