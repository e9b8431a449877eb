import { limits } from '@live-topic-voting/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import { advanceClock } from '../../server/test/support/api-client';
import type { Member } from './fixtures';
import { button, field } from './steps';

export function comment(author: Member, topic: { id: string }, body: string, parentId?: string) {
  return author.ok('POST /topics/:id/comments', { id: topic.id, body, parentId });
}

/** "Answer 1." and so on, with the clock moved on as the rate limit needs. */
export async function manyComments(
  server: { url: string },
  author: Member,
  topic: { id: string },
  count: number,
  parentId?: string,
): Promise<void> {
  for (let made = 0; made < count; made++) {
    if (made % (limits.commentsPerMinute - 1) === 0) await advanceClock(server.url, 2);
    await comment(author, topic, `Answer ${made + 1}.`, parentId);
  }
}

export function commentsPath(topic: { id: string }): string {
  return `topic/${topic.id}/comments`;
}

export function commentBox(page: Page): Locator {
  return field(page, 'Your comment');
}

export async function postOnScreen(page: Page, body: string): Promise<void> {
  await commentBox(page).fill(body);
  await button(page, 'Comment').click();
}

/** A comment, or a row of Moderation. */
export function row(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export function rowButton(page: Page, text: string, name: string): Locator {
  return row(page, text).getByRole('button', { name, exact: true });
}

/** Picks from the open action sheet, which ignores taps until it has slid in. */
export async function pickFromSheet(
  page: Page,
  name: string,
  title: string | RegExp = 'Why are you reporting this?',
): Promise<void> {
  const sheet = page.getByRole('dialog', { name: title });
  await expect(sheet).toBeVisible();
  await expect(async () => {
    if (await sheet.isVisible()) await sheet.getByRole('button', { name }).click({ timeout: 2000 });
    await expect(sheet).toBeHidden({ timeout: 1000 });
  }).toPass();
}

/** Picks from the sheet of the comment that holds `text`. */
export async function fromRowMenu(page: Page, text: string, name: string): Promise<void> {
  await rowButton(page, text, 'More actions').click();
  await pickFromSheet(page, name, /^Comment by/);
}
