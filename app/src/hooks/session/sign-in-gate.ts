import type { SignedIn } from '@live-topic-voting/contract';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { i18n } from '~/lib/i18n';
import { navigationRef } from '~/lib/nav/navigation-ref';
import { showToast } from '~/lib/toast';
import { continueAsGuest, signIn } from '~/store/change-account';
import { isSignedIn, useCredentials, type Credentials } from '~/store/credentials';

/** What to carry on with once the member has signed in. */
let waiting: (() => void)[] = [];
let wasOpen = false;

function isOpen(): boolean {
  return !!navigationRef.getRootState()?.routes.some(({ name }) => name === 'SignIn');
}

/** Opens Sign-in over the current screen, which keeps its state. `then` runs after signing in. */
export function openSignIn(then?: () => void): void {
  if (!navigationRef.isReady()) return;
  if (then) waiting.push(then);
  if (!isOpen()) navigationRef.navigate('SignIn');
}

/** Runs `action` at once for a member, and for a guest after they have signed in. */
export function requireSignIn(action: () => void): void {
  if (isSignedIn()) action();
  else openSignIn(action);
}

/** For a control that leads to a write. Offline, a tap only says why nothing happens. */
export function requireConnection(action: () => void): void {
  if (onlineManager.isOnline()) action();
  else showToast(i18n.t('Connect to vote'));
}

/** Closes Sign-in, and carries on with what was waiting, unless it was another member's. */
export function finishSignIn(signedIn: SignedIn): void {
  const before = useCredentials.getState().user;
  const actions = !before || before.id === signedIn.user.id ? waiting : [];
  waiting = [];
  signIn(signedIn);
  if (isOpen()) navigationRef.goBack();
  actions.forEach((action) => action());
}

/** A deletion that is under way ends the sign-in too, and needs no new one. */
const mustSignInAgain = ({ ended, deletionAsked }: Credentials): boolean => ended && !deletionAsked;

function checkSignIn(): void {
  if (!navigationRef.isReady()) return;
  const dismissed = wasOpen && !isOpen();
  wasOpen = isOpen();
  if (dismissed) waiting = [];
  if (!mustSignInAgain(useCredentials.getState())) return;
  if (dismissed) continueAsGuest();
  else if (navigationRef.getRootState()?.routeNames.includes('SignIn')) openSignIn();
}

/**
 * Opens Sign-in when the server ends the member's sign-in, and makes them a guest if they close it.
 * The router calls the result whenever its state changes.
 */
export function useSignInWatch(): () => void {
  const ended = useCredentials(mustSignInAgain);
  useEffect(() => {
    if (ended) checkSignIn();
  }, [ended]);
  useEffect(
    () => () => {
      wasOpen = false;
      waiting = [];
    },
    [],
  );
  return checkSignIn;
}
