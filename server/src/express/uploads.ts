// Routes whose body is a file. Their other input is in the query.
import { routes, type Route } from '@live-topic-voting/contract';
import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type RequestHandler,
} from 'express';
import type { Documentation } from 'express-zod-api';
import createHttpError from 'http-errors';
import { z } from 'zod';
import type { Context } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import { authenticate } from '~/middleware/authenticate';

const uploads = Object.entries<Route>(routes).flatMap(([name, { upload, access, input }]) =>
  upload ? [{ path: name.replace('POST ', ''), ...upload, access, input }] : [],
);

/** Goes before the JSON parser, and leaves the query and the `file` where that would leave its fields. */
export function acceptUploads(context: Context, app: Express): void {
  for (const { path, maxBytes, tooLarge, access } of uploads) {
    // First, so that no stranger's file is held in memory.
    const admit: RequestHandler = (request, _, next) =>
      authenticate(context, request, access).then(() => next());
    const explainSize: ErrorRequestHandler = (error, _request, _response, next) => {
      const isTooLarge = createHttpError.isHttpError(error) && error.status === 413;
      next(isTooLarge ? new Refusal('too_large', { fields: { file: tooLarge } }) : error);
    };
    const gather: RequestHandler = (request, _, next) => {
      request.body = { ...request.query, file: (request.body as unknown) ?? Buffer.alloc(0) };
      next();
    };
    app.post(path, admit, express.raw({ limit: maxBytes, type: () => true }), explainSize, gather);
  }
}

export const uploadedFile = (request: Request): Buffer => (request.body as { file: Buffer }).file;

/** express-zod-api describes every POST as JSON. */
export function describeUploads(documentation: Documentation): Documentation {
  for (const { path, input } of uploads) {
    const { properties = {}, required } = z.toJSONSchema(input, { io: 'input' });
    Object.assign(documentation.rootDoc.paths?.[path]?.post ?? {}, {
      parameters: Object.entries(properties).map(([name, schema]) => ({
        name,
        in: 'query',
        required: !!required?.includes(name),
        schema,
      })),
      requestBody: { required: true, content: { 'application/octet-stream': {} } },
    });
  }
  return documentation;
}
