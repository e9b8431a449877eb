import { categoryIds, type CategoryId } from '@live-topic-voting/contract';
import { useSettings } from '~/store/settings';

/** Every category, with the member's interests first. */
export function useCategoryIds(): CategoryId[] {
  const interests = useSettings((settings) => settings.interests);
  return [...new Set([...interests, ...categoryIds])];
}
