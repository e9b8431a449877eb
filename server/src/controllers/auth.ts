import type { authRoutes } from '@live-topic-voting/contract';
import { clientNetwork } from '~/lib/client-network';
import { bearerToken } from '~/middleware/authenticate';
import { readMe } from '~/services/accounts/read-me';
import { sendCode } from '~/services/accounts/send-code';
import { endSession } from '~/services/accounts/sessions';
import { signUp } from '~/services/accounts/sign-up';
import { verifyCode } from '~/services/accounts/verify-code';
import type { Controllers } from './controller';

export const authControllers: Controllers<typeof authRoutes> = {
  'POST /auth/code': ({ context, input, request }) =>
    sendCode(context, input.email, clientNetwork(request.ip)),
  'POST /auth/verify': ({ context, input, request }) =>
    verifyCode(context, input, clientNetwork(request.ip)),
  'POST /auth/signup': ({ context, input, request }) =>
    signUp(context, input, clientNetwork(request.ip)),
  'POST /auth/signout': ({ context, caller, request }) =>
    endSession(context, caller, bearerToken(request) ?? ''),
  'GET /me': ({ context, caller }) => readMe(context, caller),
};
