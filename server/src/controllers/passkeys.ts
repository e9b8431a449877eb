import type { passkeyRoutes } from '@live-topic-voting/contract';
import { clientNetwork } from '~/lib/client-network';
import {
  addPasskey,
  beginAddingPasskey,
  beginPasskeySignIn,
  listPasskeys,
  removePasskey,
  signInWithPasskey,
} from '~/services/accounts/passkeys';
import { wholeList, type Controllers } from './controller';

export const passkeyControllers: Controllers<typeof passkeyRoutes> = {
  'POST /auth/passkeys/register/options': async ({ context, caller }) => ({
    ...(await beginAddingPasskey(context, caller)),
  }),
  'POST /auth/passkeys/register': ({ context, caller, input }) =>
    addPasskey(context, caller, input.credential),
  'POST /auth/passkeys/assert/options': async ({ context, request }) => ({
    ...(await beginPasskeySignIn(context, clientNetwork(request.ip))),
  }),
  'POST /auth/passkeys/assert': ({ context, input }) =>
    signInWithPasskey(context, input.credential),
  'GET /me/passkeys': ({ context, caller }) => wholeList(listPasskeys(context, caller)),
  'DELETE /me/passkeys/:id': ({ context, caller, input }) =>
    removePasskey(context, caller, input.id),
};
