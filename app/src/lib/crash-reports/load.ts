import type * as SentryModule from './sentry';

/** Starts Sentry before it returns, so that a crash in the first render is caught. */
export function loadReporter(): Promise<SentryModule.Reporter | undefined> {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN as string | undefined;
  if (!dsn) return Promise.resolve(undefined);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Run only when it is wanted.
  const { startSentry } = require('./sentry') as typeof SentryModule;
  return Promise.resolve(startSentry(dsn));
}
