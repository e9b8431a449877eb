import { useSession } from '~/store/session';
import { navigationRef } from './navigation-ref';

let resume: (() => void) | undefined;

/** Opens Sign-in over the current screen, which keeps its state. `then` runs after signing in. */
export function openSignIn(then?: () => void): void {
  if (!navigationRef.isReady() || navigationRef.getCurrentRoute()?.name === 'SignIn') return;
  resume = then;
  navigationRef.navigate('SignIn');
}

/** Runs `action` at once for a member, and for a guest after they have signed in. */
export function asMember(action: () => void): void {
  if (useSession.getState().token) action();
  else openSignIn(action);
}

/** Closes Sign-in, and carries on with what the member was doing. */
export function leaveSignIn(): void {
  const then = resume;
  resume = undefined;
  navigationRef.goBack();
  then?.();
}
