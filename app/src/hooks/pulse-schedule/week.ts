import type { Topic } from '@live-topic-voting/contract';
import type { PagedQuery } from '~/hooks/cache/use-list';
import { daysFrom, startOfDay } from '~/lib/calendar';
import { useClock } from '~/lib/clock';
import { itemsOf } from '~/lib/http/paging';
import { useSchedule } from '.';

export interface WeekDay {
  day: number;
  /** How many questions go out on it. */
  count: number;
}

/** The schedule, and once enough of it is loaded, the seven days from tomorrow. */
export function useComingWeek(): { query: PagedQuery<Topic>; week?: WeekDay[] } {
  const [, ...days] = daysFrom(useClock(startOfDay), 9);
  const { query, complete } = useSchedule(days.pop() ?? 0);
  const taken = itemsOf(query.data).map(({ opensAt }) => startOfDay(opensAt));
  const week = days.map((day) => ({ day, count: taken.filter((each) => each === day).length }));
  return { query, week: complete ? week : undefined };
}
