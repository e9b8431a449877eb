import type { ReplyOf, RequestOf, SignedIn } from '@live-topic-voting/contract';
import { finishSignIn } from '~/hooks/session/sign-in-gate';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';
import { serverNow, useClock } from '~/lib/clock';
import { hasCode } from '~/lib/http/api-error';
import { changeSettings, useSettings } from '~/store/settings';
import { forgetSignInProgress, useSignUpPause } from '~/store/sign-in-progress';
import { noteAddressProven, noteCodeSent } from './progress';

type Entered = Pick<FormOptions<unknown, unknown>, 'entered'>;

const signUpPauseMs = 24 * 60 * 60 * 1000;

function finish(signedIn: SignedIn): void {
  forgetSignInProgress();
  finishSignIn(signedIn);
}

export function useSendCode({ entered, onDone }: Entered & { onDone?: () => void }): Write<string> {
  return useWrite({
    forGuests: true,
    entered,
    send: (email: string) => checkedCall('POST /auth/code', { email }),
    onDone(_, email) {
      noteCodeSent(email);
      onDone?.();
    },
  });
}

export function useVerifyCode({
  entered,
}: Entered): Write<RequestOf<'POST /auth/verify'>, ReplyOf<'POST /auth/verify'>> {
  return useWrite({
    forGuests: true,
    once: true,
    entered,
    send: (input) => checkedCall('POST /auth/verify', input),
    onDone: (reply) => ('token' in reply ? finish(reply) : noteAddressProven(reply.signupToken)),
  });
}

/** So that a child who is refused cannot simply give another year. */
function pauseIfTooYoung(error: unknown): never {
  if (hasCode(error, 'too_young')) useSignUpPause.setState({ until: serverNow() + signUpPauseMs });
  throw error;
}

export function useSignUp({ entered }: Entered): Write<RequestOf<'POST /auth/signup'>, SignedIn> {
  return useWrite({
    forGuests: true,
    once: true,
    entered,
    send: (input) => checkedCall('POST /auth/signup', input).catch(pauseIfTooYoung),
    onDone(signedIn) {
      // A new account starts with what the guest chose. An existing one brings its own settings.
      const { pushToken, ...chosen } = useSettings.getState();
      finish(signedIn);
      changeSettings(chosen);
    },
  });
}

export function useOffersSignUp(): boolean {
  const pausedUntil = useSignUpPause(({ until }) => until);
  return useClock((now) => now >= pausedUntil);
}
