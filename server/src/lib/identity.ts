// Claims are stored, so a change to how one is worked out needs a backfill.
import { foldCase } from '@live-topic-voting/contract';
import unhomoglyph from 'unhomoglyph';
import { digest } from './secrets';

/** One spelling for all the forms of a lower-case address that reach the same inbox. */
export function mailboxOf(email: string): string {
  const [local = '', domain] = email.split('@');
  // A plus that comes first begins a phone number, not a tag.
  const name = local.replace(/(?<=.)\+.*/, '');
  return domain === 'gmail.com' || domain === 'googlemail.com'
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** Equal for texts that look alike: the skeleton of Unicode's UTS #39. */
function skeleton(text: string): string {
  const visible = text.normalize('NFKD').replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  return unhomoglyph(visible).normalize('NFD');
}

/** Capitals have look-alikes of their own, so case is folded both before and after comparing shapes. */
function skeletonsOf(handle: string): string[] {
  // A capital I has become l by then. Were L folded too, "Lan" would be taken by "Ian".
  const foldedAfter = skeleton(handle).replace(/[^L]+/g, foldCase);
  return [foldCase(handle.normalize('NFKC')), foldedAfter].map(skeleton);
}

/** Those of the reserved words, which Unicode does not count as confusable. ʍ is the skeleton of ᴍ. */
const [smallCapitals, plainLetters] = ['ᴀᴅᴇʟʍɴʀᴛ', 'adelmnrt'];
const plainLetter = (letter: string): string =>
  plainLetters[smallCapitals.indexOf(letter)] ?? letter;

const lettersOf = (shape: string): string =>
  skeleton([...shape].map(plainLetter).join(''))
    .replace(/[\p{M}._-]/gu, '')
    .replace(/[iL]/g, 'l');
const reserved = ['moderator', 'admin', 'deleted'].map(lettersOf);

/** Whether a handle could pass for the staff or for a deleted member, accents and dots aside. */
export function isReservedHandle(handle: string): boolean {
  return skeletonsOf(handle).some((shape) => reserved.includes(lettersOf(shape)));
}

export const mailboxClaim = (email: string): string => digest(`mailbox ${mailboxOf(email)}`);

export const handleClaims = (handle: string): string[] =>
  skeletonsOf(handle).map((shape, kind) => digest(`handle ${kind} ${shape}`));

export function claimsOf({ email, handle }: { email: string; handle: string }): string[] {
  return [mailboxClaim(email), ...handleClaims(handle)];
}
