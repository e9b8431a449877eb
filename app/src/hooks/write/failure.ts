import { onlineManager } from '@tanstack/react-query';
import { ApiError, hasCode } from '~/lib/http/api-error';
import { i18n } from '~/lib/i18n';
import type { Stop } from '~/lib/listeners';
import { useCredentials } from '~/store/credentials';

/** Translated, by field. */
export function fieldMessagesOf(error: unknown): Record<string, string> {
  const fields = error instanceof ApiError ? Object.entries(error.fields) : [];
  return Object.fromEntries(fields.map(([field, message]) => [field, i18n.t(message)]));
}

/** Calls `clear` once the cause of an error has passed by itself, for the causes that do. */
export function whenCauseEnds(error: unknown, clear: () => void): Stop | undefined {
  if (hasCode(error, 'suspended'))
    return useCredentials.subscribe(({ user }) => user?.status === 'active' && clear());
  if (hasCode(error, 'offline')) return onlineManager.subscribe((online) => online && clear());
  if (!(error instanceof ApiError) || error.status !== 429 || !error.retryAfterMs) return undefined;
  const timer = setTimeout(clear, error.retryAfterMs);
  return () => clearTimeout(timer);
}
