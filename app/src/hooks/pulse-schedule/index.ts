import type { Topic } from '@live-topic-voting/contract';
import { useEffect } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import type { Publish } from '~/hooks/publishing';
import { useSession } from '~/hooks/session';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { useClock } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';
import { setDraftTime, usePulseDraftTime } from '~/store/pulse-draft';
import { scheduleList } from './queries';

/** The questions still to come. `complete` says that every one before `until` is loaded. */
export function useSchedule(until: number): { query: PagedQuery<Topic>; complete: boolean } {
  const { events } = useSession();
  const query = useList({ ...scheduleList.options({}), refetchOnMount: 'always' });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const first = data?.pages[0]?.items[0];
  const last = data?.pages.at(-1)?.items.at(-1);
  const needsMore = hasNextPage && (!last || Date.parse(last.opensAt) < until);
  const goneOutId = useClock((now) =>
    first && Date.parse(first.opensAt) <= now ? first.id : null,
  );

  useEffect(() => {
    if (goneOutId) events.emit('pulseChanged');
  }, [events, goneOutId]);
  useEffect(() => {
    if (needsMore && !isFetching && !isError) void fetchNextPage();
  }, [needsMore, isFetching, isError, fetchNextPage]);

  return { query, complete: !!data && !needsMore };
}

export const publishPulse: Publish = async (draft, idempotencyKey, { events }) => {
  const { pulseAt } = usePulseDraftTime.getState();
  const input = { ...draft, pulseAt: pulseAt === null ? null : new Date(pulseAt).toISOString() };
  const topic = await api('POST /moderation/pulse', input, { idempotencyKey });
  setDraftTime(null);
  events.emit('pulseChanged');
  return topic;
};

export function useMovePulse(id: string, form: FormOptions<number, Topic>): Write<number, Topic> {
  return useWrite({
    ...form,
    key: ['move-pulse', id],
    send: (pulseAt, { events }) =>
      api('PUT /moderation/pulse/:id', { id, pulseAt: new Date(pulseAt).toISOString() }).finally(
        () => events.emit('pulseChanged'),
      ),
  });
}

export function useWithdrawPulse(id: string): Write {
  return useWrite({
    key: ['withdraw-pulse', id],
    async send(_, { events }) {
      await api('DELETE /moderation/pulse/:id', { id }).finally(() => events.emit('pulseChanged'));
      showToast(i18n.t('Question withdrawn'));
    },
  });
}
