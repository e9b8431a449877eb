import { limits } from '../limits';

/** Characters that draw nothing and take no room, as the inside of a character class. */
const invisible = String.raw`\p{Default_Ignorable_Code_Point}\0-\x08\x0E-\x1F\x7F-\x9F\uFFF9-\uFFFC`;
/** Characters that draw nothing but take room: white space, the Braille blank and the null note. */
const blank = String.raw`\s\u2800\u{1D159}`;
/** Half-width voicing signs are letters that normalise to marks. */
const mark = String.raw`\p{M}\uFF9E\uFF9F`;

const visibleCharacter = new RegExp(`[^${invisible}${blank}]`, 'u');
const invisibleCharacter = new RegExp(`[${invisible}]`, 'u');
const blankRun = new RegExp(`[${blank}]+`, 'gu');
const markCharacter = new RegExp(`[${mark}]`, 'gu');
/** A run long enough to hold too many marks. An invisible character does not stop them stacking. */
const longMarkRun = new RegExp(`[${mark}][${mark}${invisible}]{${limits.marksPerLetter},}`, 'gu');

export const hasVisibleCharacter = (text: string): boolean => visibleCharacter.test(text);

export const collapseBlanks = (text: string): string => text.replace(blankRun, ' ');

/** Makes a function that removes invisible characters, except within a match of a `kept` pattern. */
export function invisibleRemover(...kept: string[]): (text: string) => string {
  const keptSource = kept.join('|') || '(?!)';
  const keptOrInvisible = new RegExp(`(${keptSource})|[${invisible}]`, 'gu');
  return (text) => (invisibleCharacter.test(text) ? text.replace(keptOrInvisible, '$1') : text);
}

export const withoutInvisible = invisibleRemover();

/**
 * Drops the marks past the limit on each letter. Call it before normalising text of any length:
 * that takes time which grows with the square of a run of marks.
 */
export function clipMarks(text: string): string {
  return text.replace(longMarkRun, (run) => {
    let marks = 0;
    for (const { index } of run.matchAll(markCharacter))
      if (++marks > limits.marksPerLetter) return run.slice(0, index);
    return run;
  });
}

export const hasStackedMarks = (text: string): boolean => clipMarks(text) !== text;
