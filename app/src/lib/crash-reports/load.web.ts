import type { Reporter } from './sentry';

/** Sentry is a download of its own. With no DSN the bundler drops this branch, and Sentry with it. */
export async function loadReporter(): Promise<Reporter | undefined> {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const { startSentry } = await import('./sentry');
    return startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN as string);
  }
}
