import {
  refusals,
  refusalSchema,
  routes,
  type Route,
  type RouteName,
} from '@live-topic-voting/contract';
import type { Request } from 'express';
import {
  EndpointsFactory,
  Middleware,
  ResultHandler,
  type Method,
  type Routing,
} from 'express-zod-api';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { controllers } from '~/controllers';
import type { Context } from '~/lib/context';
import { authenticate } from '~/middleware/authenticate';
import { withinMemberCap } from '~/middleware/member-calls';
import type { Viewer } from '~/services/accounts/member';
import { sendJson, sendRefusal, sendStream } from './replies';
import { uploadedFile } from './uploads';

const refusalStatuses = [...new Set(Object.values(refusals).map(({ status }) => status))] as [
  number,
  ...number[],
];

/** The compiler holds controllers to the contract and the app parses replies, so this need not. */
const uncheckedReply = z.object({ reply: z.unknown() });

type AnyController = (call: {
  context: Context;
  input: unknown;
  caller: Viewer;
  request: Request;
}) => Promise<unknown>;

export function endpointFor(
  context: Context,
  name: string,
  route: Route,
  controller: AnyController,
): Routing {
  const [verb = '', path = ''] = name.split(' ');
  const method = verb.toLowerCase() as Method;
  const { summary, access, input, output, upload, streamed, status, dryRunStatus } = route;
  // Ballots have a bounded queue of their own.
  const isBallot = name === 'POST /topics/:id/votes';
  const statusFor = (request: Request): number =>
    dryRunStatus && request.query.dryRun === 'true' ? dryRunStatus : status;

  const resultHandler = new ResultHandler({
    positive: output
      ? {
          schema: output,
          statusCode: dryRunStatus ? [status, dryRunStatus] : status,
          mimeType: streamed ?? 'application/json',
        }
      : { schema: z.never(), statusCode: status, mimeType: null },
    negative: { schema: refusalSchema, statusCode: refusalStatuses },
    handler: ({ error, output: result, request, response }) => {
      if (error) sendRefusal(context, request, response, error);
      else if (streamed) sendStream(context, response, status, streamed, result.reply as Readable);
      else sendJson(context, response, statusFor(request), result.reply as object | undefined);
    },
  });
  const identify = new Middleware({
    security: access === 'public' || access === 'guest' ? undefined : { type: 'bearer' },
    handler: async ({ request }) => ({
      request,
      caller: await authenticate(context, request, access),
    }),
  });
  const endpoint = new EndpointsFactory(resultHandler).addMiddleware(identify).build({
    method,
    shortDescription: summary,
    input,
    output: uncheckedReply,
    handler: async ({ input: fields, ctx: { caller, request } }) => {
      const checked = upload ? { ...fields, file: uploadedFile(request) } : fields;
      const run = (): Promise<unknown> => controller({ context, input: checked, caller, request });
      return {
        reply: await (isBallot
          ? run()
          : withinMemberCap(context, { name, input: checked, caller }, run)),
      };
    },
  });
  return { [`${method} ${path}`]: endpoint };
}

/** The contract's route table, joined to the controllers. */
export function apiRouting(context: Context): Routing {
  const names = Object.keys(routes) as RouteName[];
  return names.reduce<Routing>(
    (routing, name) => ({
      ...routing,
      ...endpointFor(context, name, routes[name], controllers[name] as AnyController),
    }),
    {},
  );
}
