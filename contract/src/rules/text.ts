import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { clipMarks, hasVisibleCharacter } from './characters';

const lineBreak = /\r\n|[\n-\r\x85\u2028\u2029]/;
/** Control characters but the tab, and those that embed, override or isolate a direction. */
const controls = /[^\P{Cc}\t]|[\u202A-\u202E\u2066-\u2069]/gu;

/** Text as it is stored: composed and trimmed, with no controls and no two blank lines in a row. */
export function cleanText(text: string): string {
  return clipMarks(text)
    .split(lineBreak)
    .map((line) => (hasVisibleCharacter(line) ? line.replace(controls, '') : ''))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .normalize('NFC')
    .trim();
}

/** As `cleanText`, for a one-line field: a pasted line break or tab becomes a space. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, (gap) => (/[\t\n]/.test(gap) ? ' ' : gap));
}

/** Length as a reader counts it. Text with nothing visible in it counts as empty. */
export function textLength(text: string): number {
  return hasVisibleCharacter(text) ? countGraphemes(text) : 0;
}

/** What counts towards a minimum: the graphemes that can be seen, and one for each gap between words. */
export function visibleLength(text: string): number {
  const words = text.split(/\p{White_Space}+/u).filter(hasVisibleCharacter);
  const seen = words.flatMap((word) => [...splitGraphemes(word)].filter(hasVisibleCharacter));
  return seen.length + Math.max(0, words.length - 1);
}
