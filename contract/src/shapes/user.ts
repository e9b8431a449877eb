import { z } from 'zod';
import { idSchema } from './common';

export const userSchema = z.object({
  id: idSchema,
  handle: z.string(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended', 'deletionRequested']),
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
