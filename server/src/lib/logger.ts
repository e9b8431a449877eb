import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** Drizzle's errors quote a query's values, and PostgreSQL's its rows: both would log members' data. */
function describeError(error: unknown): object {
  const root = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(root instanceof Error)) return { message: String(root) };
  return { message: root.message, code: 'code' in root ? root.code : undefined, stack: root.stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}
