import type { Page, RequestOf } from '@live-topic-voting/contract';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { changeWholeList } from '~/hooks/cache/whole-list';
import type { Session } from '~/hooks/session';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';
import { hasCode } from '~/lib/http/api-error';
import { reportedQuery } from './queries';

type NewReport = RequestOf<'POST /reports'>;

function isListed(reported: Page<{ id: string }> | undefined, id: string | undefined): boolean {
  return !!reported?.items.some((target) => target.id === id);
}

/** Whether I have reported a topic or comment, on any device. It loads nothing. */
export function useIsReported(id: string | undefined): boolean {
  return isListed(useQuery({ ...reportedQuery.options({}), enabled: false }).data, id);
}

/** For code outside a row. */
export function hasReported({ queryClient }: Session, id: string): boolean {
  return isListed(queryClient.getQueryData(reportedQuery.key({})), id);
}

function noteReported(session: Session, { targetType, targetId }: NewReport): void {
  changeWholeList(session, reportedQuery, (all) => [{ id: targetId }, ...all]);
  session.events.emit('targetModerated', { targetType, targetId });
}

export function useSendReport(form: FormOptions<NewReport, void>): Write<NewReport, void> {
  const replyWasLost = useRef(false);
  return useWrite({
    ...form,
    once: true,
    async send(report, session) {
      try {
        await checkedCall('POST /reports', report);
      } catch (error) {
        replyWasLost.current ||= hasCode(error, 'offline', 'timeout');
        if (!hasCode(error, 'already_reported')) throw error;
        // After a lost reply, the report that the server already has is this one.
        if (!replyWasLost.current) {
          noteReported(session, report);
          throw error;
        }
      }
      noteReported(session, report);
    },
  });
}
