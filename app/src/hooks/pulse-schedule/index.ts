import type { Topic } from '@live-topic-voting/contract';
import { useEffect } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import type { Publisher } from '~/hooks/publishing';
import { hasWriting } from '~/hooks/publishing/draft';
import { useSession } from '~/hooks/session';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { dayAndTimeLabel } from '~/lib/calendar';
import { serverNow, useClock } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';
import { setDraftTime, usePulseDraft, usePulseDraftTime } from '~/store/pulse-draft';
import { emptyDraft } from '~/store/topic-draft';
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

function tellWhenItGoesOut({ opensAt }: Topic): void {
  const now = serverNow();
  const when = dayAndTimeLabel(i18n.t, opensAt, now);
  showToast(
    Date.parse(opensAt) > now
      ? i18n.t('Scheduled: {{when}}', { when })
      : i18n.t('The question is now in Pulse'),
  );
}

export const pulsePublisher: Publisher = {
  draft: usePulseDraft,
  clearDraft() {
    usePulseDraft.setState(emptyDraft);
    setDraftTime(null);
  },
  async send(question, idempotencyKey, session) {
    const { pulseAt } = usePulseDraftTime.getState();
    const input = {
      ...question,
      pulseAt: pulseAt === null ? null : new Date(pulseAt).toISOString(),
    };
    const topic = await api('POST /moderation/pulse', input, { idempotencyKey });
    session.events.emit('pulseChanged');
    if (!session.ended) tellWhenItGoesOut(topic);
    return topic;
  },
};

/** A time that was chosen for a question that was never written is not the next question's. */
export function dropAbandonedTime(): void {
  if (!hasWriting(usePulseDraft.getState())) setDraftTime(null);
}

export function useMovePulse(id: string, form: FormOptions<number, void>): Write<number, void> {
  return useWrite({
    ...form,
    key: ['move-pulse', id],
    send: (pulseAt, { events }) =>
      api('PUT /moderation/pulse/:id', { id, pulseAt: new Date(pulseAt).toISOString() })
        .then(tellWhenItGoesOut)
        .finally(() => events.emit('pulseChanged')),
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

/** A Pulse question has no comments, so it cannot be a Debate. */
export const pulseFormats = ['standard', 'battle'] as const;
