import { refusals, type RefusalBody, type RefusalCode } from '@live-topic-voting/contract';
import type { Logger } from 'pino';
import { SECOND } from './clock';
import { isOutage } from './db/database';

interface Details {
  fields?: Record<string, string>;
  retryAfterMs?: number;
}

/** Thrown by a service to say no. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: Details = {},
  ) {
    super(Object.values(details.fields ?? {})[0] ?? refusals[code].message);
  }

  get body(): RefusalBody {
    return { error: { code: this.code, message: this.message, fields: this.details.fields } };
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
