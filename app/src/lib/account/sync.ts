// Keeps this device and the member's account in step: settings both ways, role and suspension one way.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { api, onFailedCall } from '~/lib/http/api';
import { refreshUser, useSession } from '~/store/session';
import { adoptSettings, useUnsentSettings } from '~/store/settings';

/** Whether the last try left changes unsent. They go with the next sync. */
export const useSettingsStalled = create<boolean>(() => false);

const hasUnsent = (): boolean => Object.keys(useUnsentSettings.getState()).length > 0;

/** Resolves to whether the account was reached. */
async function exchangeSettings(): Promise<boolean> {
  const { token } = useSession.getState();
  if (!token || !onlineManager.isOnline()) return false;
  const sent = useUnsentSettings.getState();
  const account = await (hasUnsent() ? api('PUT /settings', sent) : api('GET /settings', {}));
  if (useSession.getState().token === token) adoptSettings(account, sent);
  return true;
}

let exchanges = Promise.resolve();

/** One exchange at a time, so that an earlier change cannot land after a later one. */
function syncSettings(): void {
  exchanges = exchanges
    .then(exchangeSettings)
    .catch(() => false)
    .then((reached) => useSettingsStalled.setState(!reached && hasUnsent()));
}

function syncUser(): void {
  if (!useSession.getState().token || !onlineManager.isOnline()) return;
  // On failure the copy on the device stands, and the server still enforces the truth.
  api('GET /me', {}).then(refreshUser, () => undefined);
}

export function syncAccount(): void {
  syncSettings();
  syncUser();
}

/** Syncs now and whenever either side may have changed, until the returned call. */
export function runAccountSync(): () => void {
  const stops = [
    onlineManager.subscribe(syncAccount),
    focusManager.subscribe((focused) => {
      if (focused) syncAccount();
    }),
    useSession.subscribe(({ token }, before) => {
      if (token !== before.token) syncSettings();
    }),
    useUnsentSettings.subscribe(() => {
      if (hasUnsent()) syncSettings();
    }),
    onFailedCall(({ code }) => {
      if (code === 'suspended' || code === 'moderators_only') syncUser();
    }),
  ];
  syncAccount();
  return () => stops.forEach((stop) => stop());
}
