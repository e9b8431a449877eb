import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

const topicsKept = 50;
const nothing: string[] = [];

/** Options that are ticked and not yet sent, by topic id, oldest first. */
export const useSelections = persistedStore(
  'selections',
  z.object({ byTopic: z.record(z.string(), z.array(z.string())) }),
  { byTopic: {} },
);

export function useSelection(topicId: string): string[] {
  return useSelections(({ byTopic }) => byTopic[topicId] ?? nothing);
}

export function setSelection(topicId: string, optionIds: string[]): void {
  useSelections.setState(({ byTopic }) => {
    const entries = Object.entries(byTopic).filter(([id]) => id !== topicId);
    if (optionIds.length > 0) entries.push([topicId, optionIds]);
    return { byTopic: Object.fromEntries(entries.slice(-topicsKept)) };
  });
}
