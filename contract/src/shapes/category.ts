import { z } from 'zod';
import { fieldMessages } from '../field-messages';

/** Names are English sentences, and so the app's translation keys. */
export const categoryNames = {
  food: 'Food & drink',
  life: 'Everyday life',
  school: 'School & work',
  tech: 'Technology',
  games: 'Games',
  music: 'Music',
  film: 'Film & TV',
  sports: 'Sports',
  travel: 'Travel',
  nature: 'Animals & nature',
  style: 'Style',
  society: 'Society',
} as const;

export type CategoryId = keyof typeof categoryNames;

export const categoryIds = Object.keys(categoryNames) as [CategoryId, ...CategoryId[]];
export const categoryIdSchema = z.enum(categoryIds, fieldMessages.category);

export const categorySchema = z.object({ id: z.string(), name: z.string() });
