import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';
import { secretStorage } from '~/lib/secret-storage';

const progressSchema = z.object({
  /** The address that a code was sent to. */
  email: z.string().nullable(),
  /** What the code of a new address was traded for. */
  signupToken: z.string().nullable(),
  /** When the code or the token expires, by the server's clock. */
  expiresAt: z.number(),
  /** The path of the screen that Sign-in was opened over. */
  openedOver: z.string(),
});

/** Stored, because a phone may end the app while its member is fetching the mail. */
export const useSignInProgress = persistedStore(
  'sign-in-progress',
  progressSchema,
  { email: null, signupToken: null, expiresAt: 0, openedOver: '/' },
  { storage: secretStorage },
);

export function forgetSignInProgress(): void {
  useSignInProgress.setState(useSignInProgress.getInitialState());
}

/** Until when this device offers no sign-up, after someone on it was too young. */
export const useSignUpPause = persistedStore('sign-up-pause', z.object({ until: z.number() }), {
  until: 0,
});
