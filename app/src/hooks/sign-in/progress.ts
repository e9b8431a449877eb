import { limits } from '@live-topic-voting/contract';
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { serverNow } from '~/lib/clock';
import { linkingOptions } from '~/lib/nav/linking';
import { navigationRef } from '~/lib/nav/navigation-ref';
import { forgetSignInProgress, useSignInProgress } from '~/store/sign-in-progress';

const inMinutes = (minutes: number): number => serverNow() + minutes * 60_000;

function pathUnderSignIn(): string {
  const state = navigationRef.getRootState();
  const routes = state?.routes.filter(({ name }) => name !== 'SignIn') ?? [];
  if (!state || routes.length === 0) return '/';
  return getPathFromState({ ...state, routes, index: routes.length - 1 }, linkingOptions().config);
}

export function noteCodeSent(email: string): void {
  useSignInProgress.setState({
    email,
    expiresAt: inMinutes(limits.codeMinutes),
    openedOver: pathUnderSignIn(),
  });
}

export function noteAddressProven(signupToken: string): void {
  useSignInProgress.setState({ signupToken, expiresAt: inMinutes(limits.signUpMinutes) });
}

/** For launch. Reopens a sign-in that was under way, over the screen that it was for. */
export function resumeSignIn(): void {
  const { email, expiresAt, openedOver } = useSignInProgress.getState();
  if (email === null) return;
  if (expiresAt <= serverNow()) return forgetSignInProgress();

  const state = navigationRef.getRootState();
  // A link that opened the app comes first. The code step waits for the next Sign-in.
  if (!state?.routes.every(({ name }) => name === 'Tabs' || name === 'SignIn')) return;
  const under = getStateFromPath(openedOver, linkingOptions().config)?.routes ?? [{ name: 'Tabs' }];
  // A reloaded page has it open already, and replacing it would count as closing it.
  const key = state.routes.find(({ name }) => name === 'SignIn')?.key;
  navigationRef.resetRoot({ routes: [...under, { name: 'SignIn', key }] });
}
