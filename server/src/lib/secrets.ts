import { hash, randomBytes } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in place of a token, a code or an address. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
