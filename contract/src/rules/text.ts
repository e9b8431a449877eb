import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Text as it is stored: composed, with plain line ends, trimmed. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** As `cleanText`, for a one-line field: a pasted line break or tab becomes a space. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, (gap) => (/[\t-\r\u2028\u2029]/.test(gap) ? ' ' : gap));
}

/** Length as a reader counts it. Text with nothing visible in it counts as empty. */
export function textLength(text: string): number {
  return /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u.test(text) ? countGraphemes(text) : 0;
}

/** Makes texts equal that differ only in case, apostrophes, spacing or emoji style. */
export function foldCase(text: string): string {
  return (
    text
      .normalize('NFD')
      // Down, up and down again is full case folding, but for dotless ı, which folds to itself.
      .replace(/[^ı]+/g, (run) => run.toLowerCase().toUpperCase().toLowerCase())
      .replace(/ς/g, 'σ')
      .replace(/[‘’ʼ]/g, "'")
      .replace(/\uFE0E|\uFE0F/g, '')
      .replace(/\s+/g, ' ')
      .normalize('NFC')
  );
}

const strokedLetters: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** As `foldCase`, also blind to accents, curly quotes and character width. */
export function foldForSearch(text: string): string {
  return (
    foldCase(text.normalize('NFKC'))
      .normalize('NFD')
      // Accents, and Hebrew and Arabic vowel points. Marks in other scripts spell the word.
      .replace(/[\u0300-\u036F]|[\u0591-\u05BD]|[\u064B-\u065F]/g, '')
      .replace(/[øłđı]/g, (letter) => strokedLetters[letter] ?? letter)
      .replace(/[“”]/g, '"')
      .normalize('NFC')
      .trim()
  );
}

/** A search matches a topic whose `searchableText` holds every one of these. */
export function searchWords(search: string): string[] {
  return foldForSearch(search).split(' ').filter(Boolean);
}

/** What archive search looks through. A folded query has no line break, so it never spans two parts. */
export function searchableText(
  title: string,
  description: string | null,
  labels: readonly string[],
): string {
  return [title, description ?? '', ...labels].map(foldForSearch).join('\n');
}
