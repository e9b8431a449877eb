import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { boundedString } from './common';

/** What a community starts with. The names are English, and so the app's translation keys. */
export const starterCategoryNames = {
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

export type StarterCategoryId = keyof typeof starterCategoryNames;

/** Whether a category has this id is the server's to say. */
export const categoryIdSchema = boundedString(40, fieldMessages.category).regex(
  /^[a-z\d]+$/,
  fieldMessages.category,
);

export const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Present on one that keeps its topics and takes no new ones. */
  retired: z.literal(true).optional(),
});
export type Category = z.infer<typeof categorySchema>;

export const starterCategories: Category[] = Object.entries(starterCategoryNames).map(
  ([id, name]) => ({ id, name }),
);

/** Everyday life, or else the first of those on offer. */
export function usualCategory(offered: Category[]): Category | undefined {
  return offered.find(({ id }) => id === 'life') ?? offered[0];
}
