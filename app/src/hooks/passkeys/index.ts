import type { Page, Passkey, SignedIn } from '@live-topic-voting/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { defineQuery, fromRoute } from '~/hooks/cache/define';
import { useWrite, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { addPasskey, passkeyErrorMessage, signInWithPasskey } from './authenticator';

const passkeysQuery = defineQuery({ prefix: ['passkeys'], source: fromRoute('GET /me/passkeys') });

export function usePasskeys(): UseQueryResult<Page<Passkey>> {
  return useQuery(passkeysQuery.options({}));
}

export function useAddPasskey(): Write {
  return useWrite({
    // Removing one ends the cause of "too many", and of "this device has one".
    entered: [usePasskeys().data?.items.length],
    send: (_, session) => addPasskey().then(() => passkeysQuery.reload(session)),
    describe: passkeyErrorMessage,
  });
}

export function useRemovePasskey(id: string): Write {
  return useWrite({
    send: (_, session) =>
      api('DELETE /me/passkeys/:id', { id }).finally(() => passkeysQuery.reload(session)),
  });
}

export function usePasskeySignIn(onSignedIn: (signedIn: SignedIn) => void): Write {
  return useWrite({
    forGuests: true,
    send: signInWithPasskey,
    onDone: (signedIn) => signedIn && onSignedIn(signedIn),
    describe: passkeyErrorMessage,
  });
}
