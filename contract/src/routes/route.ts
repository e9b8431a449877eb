import type { z } from 'zod';

/** Who may call: anyone, any signed-in member, a member who is not suspended, or a moderator. */
export type Access = 'guest' | 'member' | 'active' | 'moderator';

export interface Route {
  summary: string;
  access: Access;
  /** Path parameters together with the query (GET, DELETE) or the body (POST, PUT). */
  input: z.ZodObject;
  /** Left out when the reply has no body. */
  output?: z.ZodType;
  status: 200 | 201 | 202 | 204;
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, Route>;
