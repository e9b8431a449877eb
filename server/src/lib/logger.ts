import { destination, pino, type Logger } from 'pino';
import { rootCause } from './db/database';

/** Only these fields, because the others of a PostgreSQL error quote members' rows. */
function describeError(error: unknown): object {
  const root = rootCause(error);
  return { message: root.message, code: 'code' in root ? root.code : undefined, stack: root.stack };
}

export function createLogger(level: string): Logger {
  // A log on a full disk loses lines. It must not end the server, or pile up in memory.
  const output = destination({ dest: 1, maxLength: 2 ** 20 }).on('error', () => undefined);
  return pino({ level, serializers: { err: describeError } }, output);
}
