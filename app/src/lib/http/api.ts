import {
  refusalSchema,
  routes,
  toHttpRequest,
  type ReplyOf,
  type RequestOf,
  type Route,
  type RouteName,
} from '@live-topic-voting/contract';
import type { AxiosResponse } from 'axios';
import { createListeners } from '~/lib/listeners';
import { openSignIn } from '~/lib/nav/sign-in-gate';
import { absorbTopics } from '~/lib/topics/cache';
import { expireSession, useSession } from '~/store/session';
import { ApiError, hasCode } from './api-error';
import { exchange, type CallOptions } from './transport';

/** Names the route's pattern and nothing that was sent, since a request can hold a vote. */
export interface FailedCall {
  route: RouteName;
  code: string;
  status: number | undefined;
}

const failures = createListeners<FailedCall>();
export const onFailedCall = failures.add;

const successes = createListeners<RouteName>();
/** Hears the route of each call that the server accepted. */
export const onAcceptedCall = successes.add;

function readReply({ output }: Route, { status, data }: AxiosResponse<unknown>): unknown {
  if (status >= 300) {
    const refusal = refusalSchema.safeParse(data).data?.error;
    if (!refusal) throw ApiError.from('bad_reply');
    throw new ApiError(refusal.code, refusal.message, { status, fields: refusal.fields });
  }
  const reply = output?.safeParse(data);
  if (reply?.success === false) throw ApiError.from('bad_reply');
  return reply?.data;
}

/**
 * Calls a route of the contract. Rejects with an ApiError.
 * Topics in the reply are merged with what the app knows, and shown wherever they are cached.
 */
export async function api<Name extends RouteName>(
  name: Name,
  input: RequestOf<Name>,
  options: CallOptions = {},
): Promise<ReplyOf<Name>> {
  const { token } = useSession.getState();
  const isSameCaller = (): boolean => useSession.getState().token === token;
  try {
    const reply = readReply(routes[name], await exchange(toHttpRequest(name, input), options));
    successes.emit(name);
    return (isSameCaller() ? absorbTopics(reply) : reply) as ReplyOf<Name>;
  } catch (error) {
    if (error instanceof ApiError)
      failures.emit({ route: name, code: error.code, status: error.status });
    // Neither signing out, nor a read that it left running without a token, should ask to sign in.
    const isSigningOut = token ? name === 'POST /auth/signout' : name.startsWith('GET ');
    if (hasCode(error, 'sign_in_required') && isSameCaller() && !isSigningOut) {
      expireSession();
      openSignIn();
    }
    throw error;
  }
}
