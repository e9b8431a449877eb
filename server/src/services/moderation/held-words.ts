import { keywordMatcher, type User } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only, type Tx } from '~/lib/db/database';
import { users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { isSuspended, userColumns } from '../accounts/member';
import { announceActivity, recordActivity } from '../activity/record-activity';
import { readCommunitySettings } from '../community/settings';
import { noticeAbout, type Post } from './posts';
import { announceToModerators } from './step';

/** A post's title, text and options. Each is matched alone, so that no phrase spans two. */
type Parts = (string | null | undefined)[];

function holdsAny(words: string[], parts: Parts): boolean {
  const holdsWord = keywordMatcher(words);
  return parts.some((part) => part && holdsWord(part));
}

/** Halves the list until single words are left, since each test folds the whole post again. */
export function wordsHeldIn(words: string[], parts: Parts): string[] {
  if (!holdsAny(words, parts)) return [];
  if (words.length === 1) return words;
  const halves = [words.slice(0, words.length / 2), words.slice(words.length / 2)];
  return halves.flatMap((half) => wordsHeldIn(half, parts));
}

/** The columns that a new topic or comment starts with. Call it while holding its author's row. */
export async function screenPost(
  tx: Tx,
  author: User,
  parts: Parts,
  now: Date,
): Promise<{ hiddenBy?: 'held'; hiddenAt?: Date }> {
  // A post that was on its way as its author was suspended would otherwise escape the sweep.
  const current = only(await tx.select(userColumns).from(users).where(eq(users.id, author.id)));
  if (isSuspended(current, now)) throw new Refusal('suspended');
  const { heldWords } = await readCommunitySettings(tx);
  return holdsAny(heldWords, parts) ? { hiddenBy: 'held', hiddenAt: now } : {};
}

/** Tells the author of a new post if it is held. Pass the result to `announceHeld` after the commit. */
export async function recordHeld(tx: Tx, post: Post): Promise<string[]> {
  const notices = post.hiddenBy === 'held' ? [noticeAbout(post, post.authorId, 'held')] : [];
  return recordActivity(tx, notices, post.createdAt);
}

export function announceHeld(context: Context, noticeIds: string[]): void {
  announceActivity(context, noticeIds);
  if (noticeIds.length > 0) announceToModerators(context);
}
