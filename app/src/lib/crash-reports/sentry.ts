import * as Sentry from '@sentry/react-native';
import type { FailedCall } from '~/lib/http/api';
import { currentBearer } from '~/lib/http/bearer';
import { scrubEvent } from './scrub';

export interface Reporter {
  crash: (error: unknown) => void;
  failedCall: (call: FailedCall) => void;
}

function failedCall({ route, code, status }: FailedCall): void {
  const refused = status !== undefined && status < 500;
  Sentry.captureEvent({
    message: `${route} failed: ${code}`,
    level: refused ? 'info' : code === 'offline' ? 'warning' : 'error',
    fingerprint: [route, code],
    tags: { route, code, status },
  });
}

export function startSentry(dsn: string): Reporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // A trail of touches reveals a vote. This also binds native crashes, which skip beforeSend.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: (event) => scrubEvent(event, currentBearer()?.token ?? null),
  });
  return { crash: (error) => void Sentry.captureException(error), failedCall };
}
