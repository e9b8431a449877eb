import type { Locator, Page } from '@playwright/test';
import { cards, scrollList } from './archive';
import { expect } from './fixtures';
import { topicCard } from './steps';

export function filter(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

/** The numbers of `publishMany`'s cards that are in view, from top to bottom. */
export async function numbersInView(page: Page): Promise<number[]> {
  const texts = await cards(page).evaluateAll((found) =>
    found
      .filter((card) => {
        const { top, bottom } = card.getBoundingClientRect();
        return bottom > 0 && top < window.innerHeight;
      })
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.textContent),
  );
  return texts.map((text) => Number(/number (\d+)/.exec(text)?.[1]));
}

export const numberedCard = (page: Page, number: number): Locator =>
  topicCard(page, `Question number ${number}?`);

/** Whether the target is drawn, in the window or above it. */
const isReached = (target: Locator): Promise<boolean> =>
  target.evaluateAll((found) =>
    found.some((element) => element.getBoundingClientRect().top < window.innerHeight),
  );

/** Scrolls down until the target is in view, and returns the numbers of the cards that it passed. */
export async function scrollTo(page: Page, target: Locator): Promise<number[]> {
  const passed = new Set<number>();
  // Each step waits for cards to be drawn, or a slow machine would scroll past the target unseen.
  const noteCards = async () => {
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    await expect.poll(() => numbersInView(page), { intervals: [20] }).not.toEqual([]);
    for (const number of await numbersInView(page)) passed.add(number);
  };
  await noteCards();
  while (!(await isReached(target))) {
    await scrollList(page, 400);
    await noteCards();
  }
  await target.scrollIntoViewIfNeeded();
  await noteCards();
  await expect(target).toBeInViewport();
  return [...passed];
}
