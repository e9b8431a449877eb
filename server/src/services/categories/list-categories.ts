import { categoryNames } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';

export interface Category {
  id: string;
  name: string;
}

/** The categories that a new question can have, in their order. */
export function listCategories(_context: Context): Promise<Category[]> {
  return Promise.resolve(Object.entries(categoryNames).map(([id, name]) => ({ id, name })));
}
