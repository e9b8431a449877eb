import type { z } from 'zod';

/**
 * Who may call. `public` ignores any token; `guest` needs none, but checks one that is sent;
 * `active` is a member who is not suspended.
 */
export type Access = 'public' | 'guest' | 'member' | 'active' | 'moderator';

export interface Route {
  summary: string;
  access: Access;
  /** Path parameters together with the query (GET, DELETE) or the body (POST, PUT). */
  input: z.ZodObject;
  /** Left out when the reply has no body. */
  output?: z.ZodType;
  /** The server sends the reply's JSON as it reads it, because it can be large. */
  streamed?: true;
  status: 200 | 201 | 202 | 204;
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, Route>;
