// Each fold makes more texts equal than the one before it. Folded text is compared, never shown.
import { clipMarks, collapseBlanks, invisibleRemover } from './characters';

/** The invisible tags are all that tells the flag of Scotland from that of Wales. */
const regionFlag = String.raw`\u{1F3F4}[\u{E0030}-\u{E007A}]{3,6}\u{E007F}`;
const emojiJoiner = String.raw`\u200D(?<=[\p{Extended_Pictographic}\p{Emoji_Modifier}]\uFE0F?.)(?=\p{Extended_Pictographic})`;
/** In Arabic and Indic scripts a joiner changes the shape of the letters beside it. */
const spellingJoiner = String.raw`\p{Join_Control}(?<=[\u0900-\u0DFF\u0600-\u06FF].)(?=[\u0900-\u0DFF\u0600-\u06FF])`;

const keepingEmoji = invisibleRemover(regionFlag, emojiJoiner);
const keepingEmojiAndSpelling = invisibleRemover(regionFlag, emojiJoiner, spellingJoiner);

/** Blind to case, to the kind of apostrophe and to spacing. */
export function foldCase(text: string): string {
  return (
    collapseBlanks(clipMarks(text))
      .normalize('NFD')
      // Down, up and down again is full case folding, but for dotless ı, which folds to itself.
      .replace(/[^ı]+/g, (run) => run.toLowerCase().toUpperCase().toLowerCase())
      .replace(/ς/g, 'σ')
      .replace(/[‘’ʼ]/g, "'")
      .normalize('NFC')
      .trim()
  );
}

/** Also blind to character width and to invisible characters. "x²" and "x2" still differ. */
export function foldOption(label: string): string {
  const shown = clipMarks(keepingEmojiAndSpelling(label));
  return foldCase(shown.replace(/[\uFF00-\uFFEF]+/g, (wide) => wide.normalize('NFKC')));
}

/** Also blind to styled letters and to joiners in words. For mutes and held words. */
export function foldKeyword(text: string): string {
  return foldCase(
    clipMarks(keepingEmoji(text))
      // These would turn into letters or a mark, and so join the word beside them.
      .replace(/[™℠№]/g, ' $& ')
      .replace(/´/g, "'")
      .normalize('NFKC'),
  );
}

const strokedLetters: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Also blind to accents and curly quotes. */
export function foldForSearch(text: string): string {
  return (
    foldKeyword(text)
      .normalize('NFD')
      // Accents, and Hebrew and Arabic vowel points. Marks in other scripts spell the word.
      .replace(/[\u0300-\u036F]|[\u0591-\u05BD]|[\u064B-\u065F]/g, '')
      .replace(/[øłđı]/g, (letter) => strokedLetters[letter] ?? letter)
      .replace(/[“”]/g, '"')
      .replace(/ +/g, ' ')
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
