import type { Locator, Page } from '@playwright/test';
import { signIn } from '../../server/test/support/api-client';
import { expect } from './fixtures';
import { topicCard } from './steps';

export function searchField(page: Page): Locator {
  return page.getByLabel('Search the archive');
}

export function dateFilter(page: Page): Locator {
  return page.getByRole('combobox', { name: 'Date filter' });
}

/** The button in the corner of a topic's card. */
export function bookmark(page: Page, title: string): Locator {
  return topicCard(page, title).locator('..').getByRole('button').last();
}

/** The cards that are mounted. Each tells its number of votes. */
export function cards(page: Page): Locator {
  return page.getByRole('button').filter({ hasText: /\d votes?/ });
}

/** Compares from top to bottom, since a recycling list keeps no order in the document. */
export async function expectCards(page: Page, titles: string[]): Promise<void> {
  const read = () =>
    cards(page).evaluateAll((found) =>
      found
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.textContent),
    );
  await expect.poll(read).toEqual(titles.map((title) => expect.stringContaining(title)));
}

/** Numbered topics, by as many authors as the limit of five a day calls for. */
export async function publishMany(url: string, count: number, moreFor = (_number: number) => ({})) {
  const topics = [];
  while (topics.length < count) {
    const author = await signIn(url);
    const own = Array.from({ length: Math.min(5, count - topics.length) }, (_, n) => {
      const number = topics.length + n + 1;
      return author.publish({ title: `Question number ${number}?`, ...moreFor(number) });
    });
    topics.push(...(await Promise.all(own)));
  }
  return topics;
}

export async function scrollList(page: Page, by: number): Promise<void> {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, by);
}
