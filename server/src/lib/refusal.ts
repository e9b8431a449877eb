import { limits, refusals, type RefusalBody, type RefusalCode } from '@live-topic-voting/contract';
import type { Logger } from 'pino';
import { SECOND } from './clock';
import { isOutage } from './db/database';

interface Details {
  fields?: Record<string, string>;
  retryAfterMs?: number;
}

const jsonBytes = (value: object): number => Buffer.byteLength(JSON.stringify(value));

/** Thrown by a service to say no. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: Details = {},
  ) {
    // A field's message may quote the request, as the one for an unknown key does.
    super(Object.values(details.fields ?? {})[0]?.slice(0, 300) ?? refusals[code].message);
  }

  get body(): RefusalBody {
    const { code, message, details } = this;
    if (!details.fields) return { error: { code, message } };
    // As many fields as fit, so that a large bad request never earns a large reply.
    const fields: Record<string, string> = {};
    let room = limits.refusalBytes - jsonBytes({ error: { code, message, fields } });
    for (const [name, fault] of Object.entries(details.fields)) {
      room -= jsonBytes({ [name]: fault });
      if (room < 0) break;
      fields[name] = fault;
    }
    return { error: { code, message, fields } };
  }
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}

/** What to tell a caller about an error. Anything but a refusal is logged, and none of it is shown. */
export function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'A request failed');
  return isOutage(error)
    ? new Refusal('unavailable', { retryAfterMs: SECOND })
    : new Refusal('internal');
}
