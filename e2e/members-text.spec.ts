import type { Locator, Page } from '@playwright/test';
import { castBallots, split } from './support/ballots';
import { comment, commentsPath, row } from './support/discussion';
import { expect, test } from './support/fixtures';

/** Puts into the server's replies what release 1.0.0 stored, and no route takes any more. */
const asStored = (typed: string, stored: string) => (page: Page) =>
  page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replaceAll(typed, stored) });
    },
  );

/** An element's words as they lie on the screen, from left to right. */
const wordsOnScreen = (text: Locator): Promise<string> =>
  text.evaluate(({ firstChild }) => {
    const placed = [...firstChild!.textContent!.matchAll(/[\p{L}\p{N}]+/gu)].map((word) => {
      const range = document.createRange();
      range.setStart(firstChild!, word.index);
      range.setEnd(firstChild!, word.index + word[0].length);
      return { word: word[0], left: range.getBoundingClientRect().left };
    });
    return placed
      .sort((a, b) => a.left - b.left)
      .map(({ word }) => word)
      .join(' ');
  });

for (const [kind, stored, name] of [
  ['with an override', 'Tea\u202E', 'Tea'],
  ['in Arabic', 'شاي', 'شاي'],
] as const) {
  test(`an option ${kind} does not reorder its sentence`, async ({ device, member, server }) => {
    const ada = await member();
    const topic = await ada.publish({ options: ['Tea', 'Coffee'] });
    await castBallots(server.url, topic, split(12, 1));
    await ada.vote(topic, 0);
    const page = await device({
      as: ada,
      path: `topic/${topic.id}`,
      before: asStored('Tea', stored),
    });
    expect(await wordsOnScreen(page.getByText('leads by 12').first())).toBe(`${name} leads by 12`);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

test('a stored comment of stacked marks draws nothing outside its own lines', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  await comment(ada, topic, 'STACK');
  const stack = `x${'\u0301\u0316'.repeat(80)}`.repeat(8);
  const page = await device({ path: commentsPath(topic), before: asStored('STACK', stack) });
  const body = row(page, ada.user.handle).getByText(/\u0301/);
  await expect(body).toHaveCSS('overflow', 'hidden');
  expect((await body.textContent())?.length).toBe(8 * 11);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
