import { useWrite, type Write } from '~/hooks/write';
import { deviceTimeZone } from '~/lib/calendar';
import { api } from '~/lib/http/api';
import { handOverFile } from '~/lib/share/file';
import { useSettings } from '~/store/settings';

/** Fetches a CSV file for the device's time zone, and hands it to the member. */
function useCsvDownload(
  name: string,
  load: (timeZone: string) => Promise<string>,
  { forGuests = false } = {},
): Write {
  return useWrite({
    key: ['download', name],
    forGuests,
    async send(_, session) {
      const csv = await load(deviceTimeZone());
      if (!session.ended) await handOverFile(name, 'csv', csv);
    },
  });
}

export function useResultsFile(id: string): Write {
  return useCsvDownload(
    `results-${id.slice(0, 8)}`,
    (timeZone) => api('GET /topics/:id/results.csv', { id, timeZone }),
    { forGuests: true },
  );
}

export function usePulseResultsFile(): Write {
  return useCsvDownload('pulse-results', (timeZone) =>
    api('GET /moderation/pulse/results.csv', { timeZone }),
  );
}

export function useTemplateFile(): Write {
  const language = useSettings((settings) => settings.language);
  return useCsvDownload('pulse-template', (timeZone) =>
    api('GET /moderation/pulse/template.csv', { timeZone, language }),
  );
}
