import { isRefusalCode, refusals, type RefusalCode } from '@live-topic-voting/contract';
import { i18n } from '~/lib/i18n';

/** Ways for a call to end without the server's word on it. */
const mishaps = {
  offline: 'Cannot reach the server. Check your connection',
  timeout: 'The server is taking too long',
  bad_reply: 'Update the app to see this',
} as const;

type Mishap = keyof typeof mishaps;

interface Details {
  status?: number;
  fields?: Record<string, string>;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number | undefined;
  /** Untranslated messages by dotted path, from a 422. */
  readonly fields: Record<string, string>;
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly code: string,
    message: string,
    { status, fields = {}, retryAfterMs }: Details = {},
  ) {
    super(message);
    this.status = status;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }

  static from(mishap: Mishap): ApiError {
    return new ApiError(mishap, mishaps[mishap]);
  }
}

export function hasCode(error: unknown, ...codes: (RefusalCode | Mishap)[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** Whether the server said no. After any other failure, a write may or may not have been stored. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

/** What to tell the member, in their language. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('Something went wrong');
  return i18n.t(isRefusalCode(error.code) ? refusals[error.code].message : error.message);
}
