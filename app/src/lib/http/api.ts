import {
  readReply,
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
import { ApiError, hasCode } from './api-error';
import { currentBearer } from './bearer';
import { exchange, type CallOptions } from './transport';

/** Names the route's pattern and nothing that was sent, since a request can hold a vote. */
export interface FailedCall {
  route: RouteName;
  code: string;
  status: number | undefined;
}

const failures = createListeners<FailedCall>();
export const onFailedCall = failures.add;

function replyIn({ output }: Route, { status, headers, data }: AxiosResponse<unknown>): unknown {
  if (status >= 300) {
    const refusal = refusalSchema.safeParse(data).data?.error;
    if (!refusal) throw ApiError.from('bad_reply');
    const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
    const { code, message, fields } = refusal;
    throw new ApiError(code, message, { status, fields, retryAfterMs });
  }
  if (!output) return undefined;
  const reply = readReply(output, data);
  if (reply === undefined) throw ApiError.from('bad_reply');
  return reply;
}

/**
 * Calls a route of the contract, as whoever is signed in. Rejects with an ApiError.
 * With `options.token`, a refusal of that token is the caller's to handle.
 */
export async function api<Name extends RouteName>(
  name: Name,
  input: RequestOf<Name>,
  options: CallOptions = {},
): Promise<ReplyOf<Name>> {
  const bearer = options.token ? undefined : currentBearer();
  try {
    const request = toHttpRequest(name, input);
    const response = await exchange(request, { token: bearer?.token, ...options });
    return replyIn(routes[name], response) as ReplyOf<Name>;
  } catch (error) {
    if (error instanceof ApiError)
      failures.emit({ route: name, code: error.code, status: error.status });
    if (hasCode(error, 'sign_in_required')) bearer?.onRefused();
    throw error;
  }
}
