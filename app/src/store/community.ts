import {
  categorySchema,
  communitySchema,
  starterCategories,
  unsetCommunity,
} from '@live-topic-voting/contract';
import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

export const knownCommunitySchema = communitySchema.extend({
  /** With the retired ones, which topics still have. */
  categories: z.array(categorySchema),
});

/** What the server last said of its community. It is public, so it outlasts a sign-out. */
export const useCommunity = persistedStore('community', knownCommunitySchema, {
  ...unsetCommunity,
  categories: starterCategories,
});
