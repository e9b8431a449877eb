import { z } from 'zod';
import { idSchema, timeSchema } from './common';

export const userSchema = z.object({
  id: idSchema,
  handle: z.string(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended', 'deletionRequested']),
});
export type User = z.infer<typeof userSchema>;

export const suspensionSchema = z.object({
  reason: z.string().nullable(),
  /** Null for one that lasts until it is lifted. */
  endsAt: timeSchema.nullable(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const meSchema = userSchema.extend({
  /** Only while the member is suspended. */
  suspension: suspensionSchema.extend({ contactEmail: z.string().nullable() }).optional(),
});
export type Me = z.infer<typeof meSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
