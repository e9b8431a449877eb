import { onFailedCall } from '~/lib/http/api';
import { loadReporter } from './load';
import type { Reporter } from './sentry';

let reporter: Promise<Reporter | undefined> | undefined;

/** Without a DSN, nothing is loaded and nothing is sent. */
export function startCrashReports(): void {
  // The app works the same whether or not it can report.
  reporter = loadReporter().catch(() => undefined);
  onFailedCall((call) => void reporter?.then((loaded) => loaded?.failedCall(call)));
}

/** For an error that was caught. Sentry finds the uncaught ones by itself. */
export function reportCrash(error: unknown): void {
  void reporter?.then((loaded) => loaded?.crash(error));
}
