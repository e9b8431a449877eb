import type { Request } from 'express';
import { clientNetwork } from '~/lib/client-network';
import type { Context } from '~/lib/context';
import { throttleClient } from '~/services/accounts/throttle';

/** Counts a sign-in step against the client's network, which TRUST_PROXY finds behind a proxy. */
export function throttled<Call extends { context: Context; request: Request }, Reply>(
  controller: (call: Call) => Promise<Reply>,
): (call: Call) => Promise<Reply> {
  return async (call) => {
    await throttleClient(call.context, clientNetwork(call.request.ip));
    return controller(call);
  };
}
