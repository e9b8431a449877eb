// The ways in which the device changes hands, and what each does to the stores.
import type { SignedIn } from '@live-topic-voting/contract';
import type { Stop } from '~/lib/listeners';
import { onStoredElsewhere } from '~/lib/other-tabs';
import { memberStores, readStores, type AnyStore } from './all-stores';
import { guest, useAbandonedTokens, useCredentials } from './credentials';
import { useSetAside } from './set-aside';
import { keepOnlyLookAndLanguage } from './settings';

const setAsideForMs = 14 * 24 * 60 * 60 * 1000;
/** The keychain takes about 2 KB in one value. */
const abandonedTokensKept = 20;

const empty = (store: AnyStore): void => store.setState(store.getInitialState(), true);

const isEmpty = (store: AnyStore): boolean =>
  JSON.stringify(store.getState()) === JSON.stringify(store.getInitialState());

function forgetMember(): void {
  memberStores.forEach(empty);
  keepOnlyLookAndLanguage();
}

function setDraftsAside(ownerId: string): void {
  const stores = memberStores.flatMap(({ onDevice, getState }) =>
    onDevice ? [[onDevice.name, { state: getState(), version: onDevice.version }] as const] : [],
  );
  useSetAside.setState({ ownerId, since: Date.now(), stores: Object.fromEntries(stores) });
}

/** What the member has since written as a guest is newer, and stays. */
function bringDraftsBack(): void {
  for (const { onDevice } of memberStores.filter(isEmpty)) {
    const kept = onDevice && useSetAside.getState().stores[onDevice.name];
    if (kept) onDevice.restore(kept.state, kept.version);
  }
}

/** For launch. Their owner may have deleted the account. */
export function expireSetAsideDrafts(): void {
  const { ownerId, since } = useSetAside.getState();
  if (ownerId && Date.now() - since > setAsideForMs) empty(useSetAside);
}

export function signIn({ token, user }: SignedIn): void {
  const before = useCredentials.getState().user;
  if (before && before.id !== user.id) forgetMember();
  if (useSetAside.getState().ownerId === user.id) bringDraftsBack();
  empty(useSetAside);
  useCredentials.setState({ ...guest, token, user });
}

/** Needs no connection: the server is told as soon as it can be. */
export function signOut(): void {
  const { token, ended } = useCredentials.getState();
  useCredentials.setState(guest);
  forgetMember();
  if (token && !ended)
    useAbandonedTokens.setState(({ tokens }) => ({
      tokens: [...tokens, token].slice(-abandonedTokensKept),
    }));
}

/** For a member whose sign-in has ended, and who has not signed in again. */
export function continueAsGuest(): void {
  const { user } = useCredentials.getState();
  if (user) setDraftsAside(user.id);
  signOut();
}

async function takeFromOtherTab(name: string | null): Promise<void> {
  const before = useCredentials.getState().user;
  await readStores(name);
  // The other tab has emptied the stores that are on the device.
  if (before && before.id !== useCredentials.getState().user?.id)
    memberStores.filter(({ onDevice }) => !onDevice).forEach(empty);
}

/** A browser's tabs share one storage. One that fell behind would write over the others' account. */
export function followOtherTabs(): Stop {
  return onStoredElsewhere((name) => void takeFromOtherTab(name));
}
