import { foldForSearch, limits } from '@live-topic-voting/contract';

/** A column's or a category's name, blind to case, accents, width, spacing and punctuation. */
export function nameKey(name: string): string {
  const folded = foldForSearch(name.slice(0, limits.title.max));
  // A name that is all symbols, such as an emoji, keeps them.
  return folded.replaceAll('&', 'and').replace(/[^\p{L}\p{M}\p{N}]/gu, '') || folded;
}
