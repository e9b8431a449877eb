import type { NewTopicInput } from '@live-topic-voting/contract';
import type { Locator, Page } from '@playwright/test';
import type { DeviceOptions, Fixtures, Member } from './fixtures';

export const drink = 'What do you drink in the morning?';
export const commute = 'How do you get to school?';
export const snack = 'Which snack goes with a film?';

/** In minutes. */
export const day = 24 * 60;

export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function tab(page: Page, name: string | RegExp): Locator {
  return page.getByRole('tab', { name });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

/** Text on the screen in front. Those behind it stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function topicCard(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ hasText: title });
}

/** An option's result, by what a screen reader says: "Tea, 1 vote, 100 percent, your choice". */
export function result(page: Page, spoken: string): Locator {
  return page.getByRole('img', { name: spoken, exact: true });
}

/** Fills in the open Sign-in screen. With `birthYear`, for an address that has no account yet. */
export async function signInOnScreen(
  page: Page,
  handle: string,
  birthYear?: number,
): Promise<void> {
  await field(page, 'Email').fill(`${handle}@example.com`);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await button(page, 'Continue').click();
  if (birthYear === undefined) return;
  await field(page, 'Handle').fill(handle);
  await field(page, 'Birth year').fill(String(birthYear));
  await button(page, 'Create account').click();
}

export function liveDot(page: Page): Locator {
  return shown(page, /^Live$/);
}

export async function voteOnScreen(page: Page, option: string): Promise<void> {
  await page.getByRole('radio', { name: option }).click();
  await button(page, 'Vote').click();
}

export async function publishAndSave(
  saver: Member,
  title: string,
  more: Partial<NewTopicInput> = {},
) {
  const topic = await saver.publish({ title, ...more });
  await saver.ok('POST /saves', { topicId: topic.id });
  return topic;
}

export function hideTopic(moderator: Member, topic: { id: string }) {
  return moderator.ok('POST /moderation/hide', { targetType: 'topic', targetId: topic.id });
}

type Stage = Pick<Fixtures, 'member' | 'device'>;

/** A member on Home, which lists their one topic, `drink`. */
export async function openHome({ member, device }: Stage) {
  const ada = await member();
  const topic = await ada.publish({ title: drink });
  return { ada, topic, page: await device({ as: ada }) };
}

/** A member on Archive's Saved, having saved these topics in this order. */
export async function openSaved({ member, device }: Stage, titles: string[]) {
  const ada = await member();
  for (const title of titles) await publishAndSave(ada, title);
  const page = await device({ as: ada, path: 'archive' });
  await tab(page, 'Saved').click();
  return { ada, page };
}

/** A member on the results of their own topic, whose only vote is theirs, for Tea. */
export async function openResults({ member, device }: Stage, options?: DeviceOptions) {
  const ada = await member();
  const topic = await ada.publish();
  await ada.vote(topic, 0);
  return { topic, page: await device({ as: ada, path: `topic/${topic.id}`, ...options }) };
}

/** A member on the comments of their own topic, which has none yet. */
export async function openComments({ member, device }: Stage, options?: DeviceOptions) {
  const ada = await member();
  const topic = await ada.publish();
  const page = await device({ as: ada, path: `topic/${topic.id}/comments`, ...options });
  return { ada, topic, page };
}
