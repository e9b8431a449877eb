import type { Request } from 'express';
import type { Context } from '~/lib/context';
import { throttleClient } from '~/services/accounts/throttle';

/** Counts a sign-in step against the client's address, which TRUST_PROXY finds behind a proxy. */
export function throttled<Call extends { context: Context; request: Request }, Reply>(
  controller: (call: Call) => Promise<Reply>,
): (call: Call) => Promise<Reply> {
  return async (call) => {
    await throttleClient(call.context, call.request.ip ?? '');
    return controller(call);
  };
}
