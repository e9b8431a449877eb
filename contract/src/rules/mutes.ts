import { foldKeyword } from './folding';

interface MuteRule {
  kind: 'category' | 'keyword';
  value: string;
}

export interface MuteFilter {
  hidesText: (text: string) => boolean;
  hidesTopic: (topic: { categoryId: string; title: string; description: string | null }) => boolean;
}

// Scripts written without spaces, Korean (whose particles attach), the kana length sign and emoji.
const ownBoundary = String.raw`[\u20E3\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}\p{Extended_Pictographic}\u30FC]`;
const word = new RegExp(String.raw`(?:(?!${ownBoundary})[\p{L}\p{M}\p{N}])+`, 'gu');

/** Puts NUL, which folding removes, at both ends of each word. A substring is then word-bounded. */
const markWordEnds = (folded: string): string => folded.replace(word, '\0$&\0');

const escapeRegExp = (text: string): string => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** Whether a text holds any of the keywords, as whole words where its script has spaces. */
export function keywordMatcher(
  keywords: readonly string[],
  foldText = foldKeyword,
): (text: string) => boolean {
  const sought = keywords.map(foldKeyword).filter(Boolean);
  if (sought.length === 0) return () => false;
  // Most texts hold none, which one pass finds out 15 times faster than a search for each of 100.
  const anySought = new RegExp(sought.map(escapeRegExp).join('|'));
  return (text) => {
    const folded = foldText(text);
    if (!anySought.test(folded)) return false;
    const marked = markWordEnds(folded);
    return sought.some(
      (keyword) => folded.includes(keyword) && marked.includes(markWordEnds(keyword)),
    );
  };
}

/**
 * The one matcher for feeds, Pulse and comments, on the server and in the app. `foldText` may be a
 * cache over `foldKeyword`.
 */
export function muteFilter(mutes: readonly MuteRule[], foldText = foldKeyword): MuteFilter {
  const valuesOf = (kind: MuteRule['kind']): string[] =>
    mutes.filter((mute) => mute.kind === kind).map((mute) => mute.value);
  const categories = new Set(valuesOf('category'));
  const hidesText = keywordMatcher(valuesOf('keyword'), foldText);

  return {
    hidesText,
    hidesTopic: ({ categoryId, title, description }) =>
      categories.has(categoryId) || hidesText(title) || hidesText(description ?? ''),
  };
}
