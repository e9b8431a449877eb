import type { Request } from 'express';
import { digest } from '~/lib/secrets';

/** A digest, so that a key of any length is stored in the same small space. */
export function idempotencyKeyOf(request: Request): string | undefined {
  const key = request.get('idempotency-key');
  return key ? digest(key) : undefined;
}
