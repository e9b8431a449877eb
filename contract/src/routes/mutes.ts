import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { categoryIdSchema } from '../shapes/category';
import { byIdSchema, emptySchema, idSchema, lineSchema, pageOf } from '../shapes/common';
import type { RouteTable } from './route';

const kindSchema = z.enum(['category', 'keyword']);

export const muteSchema = z.object({ id: idSchema, kind: kindSchema, value: z.string() });
export type Mute = z.infer<typeof muteSchema>;

export const newMuteSchema = z
  .object({ kind: kindSchema, value: lineSchema(limits.keyword, fieldMessages.keyword) })
  .refine(({ kind, value }) => kind === 'keyword' || categoryIdSchema.safeParse(value).success, {
    path: ['value'],
    error: fieldMessages.category,
  });

export const muteRoutes = {
  'GET /mutes': {
    summary: 'All my mutes',
    access: 'member',
    input: emptySchema,
    output: pageOf(muteSchema),
    status: 200,
  },
  'POST /mutes': {
    summary: 'Mute a category or a keyword; a repeat returns the first',
    access: 'member',
    input: newMuteSchema,
    output: muteSchema,
    status: 201,
  },
  'DELETE /mutes/:id': {
    summary: 'Remove a mute',
    access: 'member',
    input: byIdSchema,
    status: 204,
  },
} as const satisfies RouteTable;
