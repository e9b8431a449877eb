import { expect, type Locator, type Page } from '@playwright/test';
import type { Member } from './fixtures';
import { button, field } from './steps';

export function comment(author: Member, topic: { id: string }, body: string, parentId?: string) {
  return author.ok('POST /topics/:id/comments', { id: topic.id, body, parentId });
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
export async function pickFromSheet(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Why are you reporting this?');
  await expect(async () => {
    if (await sheet.isVisible()) await sheet.getByRole('button', { name }).click({ timeout: 2000 });
    await expect(sheet).toBeHidden({ timeout: 1000 });
  }).toPass();
}
