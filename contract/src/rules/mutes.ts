import { foldCase } from './text';

interface MuteRule {
  kind: 'category' | 'keyword';
  value: string;
}

export interface MuteFilter {
  hidesText: (text: string) => boolean;
  hidesTopic: (topic: { categoryId: string; title: string; description: string | null }) => boolean;
}

const wordCharacter = /[\p{L}\p{M}\p{N}]/u;
// Scripts written without spaces, Korean (whose particles attach), kana signs and the emoji keycap.
const ownBoundary =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}\p{Extended_Pictographic}\u30FC\uFF70\uFF9E\uFF9F]|\u20E3/u;

function continuesWord(character: string | undefined): boolean {
  return character !== undefined && wordCharacter.test(character) && !ownBoundary.test(character);
}

/** Whether `index` falls inside a word. Reads two UTF-16 units a side, to see whole code points. */
function splitsWord(text: string, index: number): boolean {
  const before = Array.from(text.slice(Math.max(0, index - 2), index)).pop();
  const [after] = Array.from(text.slice(index, index + 2));
  return continuesWord(before) && continuesWord(after);
}

function holdsKeyword(text: string, keyword: string): boolean {
  for (let at = text.indexOf(keyword); at !== -1; at = text.indexOf(keyword, at + 1)) {
    if (!splitsWord(text, at) && !splitsWord(text, at + keyword.length)) return true;
  }
  return false;
}

/** The one matcher for feeds, Pulse and comments, on the server and in the app. */
export function muteFilter(mutes: readonly MuteRule[]): MuteFilter {
  const valuesOf = (kind: MuteRule['kind']): string[] =>
    mutes.filter((mute) => mute.kind === kind).map((mute) => mute.value);
  const categories = new Set(valuesOf('category'));
  const keywords = valuesOf('keyword')
    .map((keyword) => foldCase(keyword).trim())
    .filter((keyword) => keyword !== '');

  const hidesText = (text: string): boolean => {
    if (keywords.length === 0) return false;
    const folded = foldCase(text);
    return keywords.some((keyword) => holdsKeyword(folded, keyword));
  };

  return {
    hidesText,
    hidesTopic: ({ categoryId, title, description }) =>
      categories.has(categoryId) || hidesText(title) || hidesText(description ?? ''),
  };
}
