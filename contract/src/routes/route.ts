import type { z } from 'zod';

/**
 * Who may call. `public` ignores any token; `guest` needs none, but checks one that is sent;
 * `active` is a member who is not suspended; `owner` is a moderator in MODERATOR_EMAILS.
 */
export type Access = 'public' | 'guest' | 'member' | 'active' | 'moderator' | 'owner';

export interface Route {
  summary: string;
  access: Access;
  /** Path parameters together with the query (GET, DELETE) or the body (POST, PUT). */
  input: z.ZodObject;
  /** The body is a file's bytes, which callers give as `file`. The rest of the input is the query. */
  upload?: { maxBytes: number; tooLarge: string };
  /** Left out when the reply has no body. */
  output?: z.ZodType;
  /** The server sends a reply of this type as it reads it, because it can be large. */
  streamed?: 'application/json' | 'text/csv';
  status: 200 | 201 | 202 | 204;
  /** In place of `status` when the input's `dryRun` is set. */
  dryRunStatus?: 200;
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, Route>;
