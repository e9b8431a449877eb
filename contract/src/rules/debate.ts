import type { Topic } from '../shapes/topic';

/** What a member's comment is tagged with: in a Debate, their first choice in the author's order. */
export function debateTag<Option extends { id: string }>(
  { format, options }: { format: Topic['format']; options: Option[] },
  chosenIds: string[] | null,
): Option | undefined {
  return format === 'debate' ? options.find(({ id }) => chosenIds?.includes(id)) : undefined;
}
