import { fieldErrors, limits, refusals, serverTimeHeader } from '@live-topic-voting/contract';
import type { Request, Response } from 'express';
import { InputValidationError } from 'express-zod-api';
import createHttpError from 'http-errors';
import type { ServerResponse } from 'node:http';
import { pipeline, type Readable } from 'node:stream';
import { SECOND } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { oncePer } from '~/lib/once-per';
import { asRefusal, Refusal } from '~/lib/refusal';

const sharedJsonOf = oncePer((body: object) => JSON.stringify(body));

/** A service freezes a reply that it gives to many callers, and it is serialised once for all. */
const jsonOf = (body: object): string =>
  Object.isFrozen(body) ? sharedJsonOf(body) : JSON.stringify(body);

const jsonType = 'application/json; charset=utf-8';

function apiHeaders({ clock }: Context): Record<string, string | number> {
  return {
    [serverTimeHeader]: clock.now().getTime(),
    // Replies differ by viewer and by the moment.
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  };
}

export function writeJsonHead(
  context: Context,
  response: ServerResponse,
  status: number,
  json: string | undefined,
): ServerResponse {
  const headers = apiHeaders(context);
  if (json !== undefined) {
    headers['content-type'] = jsonType;
    headers['content-length'] = Buffer.byteLength(json);
  }
  return response.writeHead(status, headers);
}

export function sendJson(
  context: Context,
  response: Response,
  status: number,
  body?: object,
): void {
  const json = body && jsonOf(body);
  writeJsonHead(context, response, status, json).end(json);
}

/** Drops the connection if the stream fails or the caller stops reading, so no part passes for the whole. */
export function sendStream(
  context: Context,
  response: Response,
  status: number,
  type: string,
  body: Readable,
): void {
  response.writeHead(status, { ...apiHeaders(context), 'content-type': `${type}; charset=utf-8` });
  response.setTimeout(limits.stalledSeconds * SECOND, () => response.destroy());
  pipeline(body, response, (err) => {
    if (err) context.log.warn({ err }, 'A streamed reply was cut short');
  });
}

/** What Express, its body parser or a schema found wrong with the request. */
function requestFault(error: unknown, params: object = {}): Refusal | undefined {
  if (error instanceof InputValidationError) {
    const fields = fieldErrors(error.cause);
    // A malformed id in the path is one more id that names nothing.
    return Object.keys(params).some((name) => name in fields)
      ? new Refusal('not_found')
      : new Refusal('invalid', { fields });
  }
  // The router's, for a path with a broken percent escape.
  if (error instanceof URIError) return new Refusal('not_found');
  if (!createHttpError.isHttpError(error) || error.status >= 500) return undefined;
  if (error.status === 413) return new Refusal('too_large');
  if (error.status === 404) return new Refusal('not_found');
  return new Refusal('invalid', { fields: { body: 'Send the body as JSON, in UTF-8' } });
}

export function sendRefusal(
  context: Context,
  request: Request,
  response: Response,
  error: unknown,
): void {
  const refusal = requestFault(error, request.params) ?? asRefusal(error, context.log);
  const { retryAfterMs } = refusal.details;
  if (retryAfterMs !== undefined)
    response.setHeader('retry-after', Math.max(1, Math.ceil(retryAfterMs / SECOND)));
  // Set for a compressed file, before its Range or If-Match was found wanting.
  response.removeHeader('content-encoding');
  sendJson(context, response, refusals[refusal.code].status, refusal.body);
}
