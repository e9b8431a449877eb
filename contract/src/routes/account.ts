import { z } from 'zod';
import { limits } from '../limits';
import { categoryIdSchema } from '../shapes/category';
import { boundedArray, boundedString, emptySchema, timeSchema } from '../shapes/common';
import type { RouteTable } from './route';

export const languages = ['en', 'es', 'ja'] as const;
export type Language = (typeof languages)[number];

export const themes = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  theme: z.enum(themes),
  language: z.enum(languages),
  largeText: z.boolean(),
  reduceMotion: z.boolean(),
  notifyPulse: z.boolean(),
  notifyReplies: z.boolean(),
  notifyClosing: z.boolean(),
  pushToken: boundedString(512).nullable(),
  /** Category ids that pickers list first. */
  interests: boundedArray(z.array(categoryIdSchema), limits.categories),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = {
  theme: 'system',
  language: 'en',
  largeText: false,
  reduceMotion: false,
  notifyPulse: true,
  notifyReplies: true,
  notifyClosing: true,
  pushToken: null,
  interests: [],
};

export const accountRoutes = {
  'GET /settings': {
    summary: 'My settings',
    access: 'member',
    input: emptySchema,
    output: settingsSchema,
    status: 200,
  },
  'PUT /settings': {
    summary: 'Change the settings that are sent, and keep the rest',
    access: 'member',
    input: settingsSchema.partial(),
    output: settingsSchema,
    status: 200,
  },
  'GET /me/export': {
    summary: 'Everything held about me, a key for each kind of record',
    access: 'member',
    input: emptySchema,
    output: z.looseObject({ exportedAt: timeSchema }),
    streamed: 'application/json',
    status: 200,
  },
  'DELETE /me': {
    summary: 'Ask for my account to be deleted, and with `topics=delete` my topics at once',
    access: 'member',
    input: z.object({ topics: z.enum(['keep', 'delete']).default('keep') }),
    status: 202,
  },
} as const satisfies RouteTable;
