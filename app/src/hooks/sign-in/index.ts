import type { ReplyOf, RequestOf } from '@live-topic-voting/contract';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';

type Step = 'POST /auth/code' | 'POST /auth/verify' | 'POST /auth/signup';

/** One call of signing in. `once` is for a button whose step ends when the call succeeds. */
export function useSignInStep<Name extends Step>(
  name: Name,
  form: FormOptions<RequestOf<Name>, ReplyOf<Name>> & { once?: boolean },
): Write<RequestOf<Name>, ReplyOf<Name>> {
  return useWrite({ ...form, forGuests: true, send: (input) => checkedCall(name, input) });
}
