import type { passkeyRoutes } from '@live-topic-voting/contract';
import { throttled } from '~/middleware/throttled';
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
  'POST /auth/passkeys/register/options': throttled(async ({ context, caller }) => ({
    ...(await beginAddingPasskey(context, caller)),
  })),
  'POST /auth/passkeys/register': ({ context, caller, input }) =>
    addPasskey(context, caller, input.credential),
  'POST /auth/passkeys/assert/options': throttled(async ({ context }) => ({
    ...(await beginPasskeySignIn(context)),
  })),
  'POST /auth/passkeys/assert': throttled(({ context, input }) =>
    signInWithPasskey(context, input.credential),
  ),
  'GET /me/passkeys': ({ context, caller }) => wholeList(listPasskeys(context, caller)),
  'DELETE /me/passkeys/:id': ({ context, caller, input }) =>
    removePasskey(context, caller, input.id),
};
