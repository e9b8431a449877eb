import type { Report, RequestOf } from '@live-topic-voting/contract';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';

type NewReport = RequestOf<'POST /reports'>;

export function useSendReport(form: FormOptions<NewReport, Report>): Write<NewReport, Report> {
  return useWrite({
    ...form,
    once: true,
    async send(input, { events }) {
      const report = await checkedCall('POST /reports', input);
      events.emit('targetModerated', report);
      return report;
    },
  });
}
