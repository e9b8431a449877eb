import type { NewTopicInput } from '@live-topic-voting/contract';
import type { Locator, Page } from '@playwright/test';
import { topicInput } from '../../server/test/support/api-client';
import type { Member } from './fixtures';

export const noNewPulse = 'No new Pulse — check back later';

export function askPulse(
  moderator: Member,
  title: string,
  more: Partial<NewTopicInput> & { pulseAt?: string } = {},
) {
  return moderator.ok('POST /moderation/pulse', { ...topicInput({ title }), ...more });
}

export function inHours(hours: number): string {
  return new Date(Date.now() + hours * 3_600_000).toISOString();
}

export function question(page: Page, title: string): Locator {
  return page.getByRole('heading', { name: title });
}

/** For `before`: what the member once told the system's prompt. */
export function withPermission(permission: 'granted' | 'denied') {
  const stored = JSON.stringify({ state: { permission, waiting: [] }, version: 0 });
  return (page: Page) =>
    page.addInitScript((first) => {
      if (!localStorage.getItem('local-push')) localStorage.setItem('local-push', first);
    }, stored);
}
