import {
  fieldErrors,
  routes,
  type ReplyOf,
  type RequestOf,
  type RouteName,
} from '@live-topic-voting/contract';
import { api } from '~/lib/http/api';
import { ApiError } from '~/lib/http/api-error';
import type { CallOptions } from '~/lib/http/transport';

/** For a form. Checks the input by the route's own schema, and fails as the server's 422 would. */
export async function checkedCall<Name extends RouteName>(
  name: Name,
  input: RequestOf<Name>,
  options?: CallOptions,
): Promise<ReplyOf<Name>> {
  const invalid = routes[name].input.safeParse(input).error;
  if (invalid) throw new ApiError('invalid', invalid.message, { fields: fieldErrors(invalid) });
  return api(name, input, options);
}
