import type { authRoutes } from '@live-topic-voting/contract';
import { bearerToken } from '~/middleware/authenticate';
import { throttled } from '~/middleware/throttled';
import { sendCode, verifyCode } from '~/services/accounts/email-codes';
import { readMe } from '~/services/accounts/read-me';
import { endSession } from '~/services/accounts/sessions';
import { signUp } from '~/services/accounts/sign-up';
import type { Controllers } from './controller';

export const authControllers: Controllers<typeof authRoutes> = {
  'POST /auth/code': throttled(({ context, input }) => sendCode(context, input.email)),
  'POST /auth/verify': throttled(({ context, input }) =>
    verifyCode(context, input.email, input.code),
  ),
  'POST /auth/signup': throttled(({ context, input }) => signUp(context, input)),
  'POST /auth/signout': ({ context, caller, request }) =>
    endSession(context, caller, bearerToken(request) ?? ''),
  'GET /me': ({ context, caller }) => readMe(context, caller),
};
