import {
  limits,
  sheetMessages,
  type DateOrder,
  type ImportedQuestion,
} from '@live-topic-voting/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { deviceTimeZone } from '~/lib/calendar';
import { api } from '~/lib/http/api';
import { ApiError, hasCode } from '~/lib/http/api-error';
import { pickFile } from '~/lib/pick-file';
import { setPastedCells } from '~/store/pasted-cells';

/** What the moderator has picked or pasted. */
export interface Sheet {
  /** New each time, because a file of the same name may have been mended. */
  id: string;
  /** Left out for pasted cells. */
  name?: string;
  file: ArrayBuffer | string;
  dateOrder?: DateOrder;
}

export interface RowProblems {
  /** Left out for what is wrong with the file as a whole. */
  row?: number;
  /** Untranslated. */
  causes: string[];
}

/** The questions, or else what keeps them from being scheduled. */
export interface Reading {
  questions: ImportedQuestion[];
  problems: RowProblems[];
  /** The moderator must say whether the day or the month comes first. */
  needsDateOrder: boolean;
}

export const pastedSheet = (cells: string): Sheet => ({ id: randomUUID(), file: cells });

export function usePickSheet(onPicked: (sheet: Sheet) => void): Write<void, Sheet | undefined> {
  return useWrite({
    onDone: (sheet) => sheet && onPicked(sheet),
    async send() {
      const picked = await pickFile(limits.sheet.bytes);
      if (!picked) return undefined;
      if (picked.bytes) return { id: randomUUID(), name: picked.name, file: picked.bytes };
      const { tooLarge } = sheetMessages;
      throw new ApiError('too_large', tooLarge, { fields: { file: tooLarge } });
    },
  });
}

function readingOfRefusal({ fields }: ApiError): Reading {
  const all = Object.entries(fields).map(([field, lines]) => ({
    row: Number(field) || undefined,
    causes: lines.split('\n'),
  }));
  const isOrder = (cause: string): boolean => cause === sheetMessages.dateOrder;
  return {
    questions: [],
    problems: all
      .map(({ row, causes }) => ({ row, causes: causes.filter((cause) => !isOrder(cause)) }))
      .filter(({ causes }) => causes.length > 0),
    needsDateOrder: all.some(({ causes }) => causes.some(isOrder)),
  };
}

async function sendSheet({ file, dateOrder }: Sheet, dryRun?: 'true'): Promise<Reading> {
  const input = { file, dateOrder, dryRun, timeZone: deviceTimeZone() };
  try {
    const { items } = await api('POST /moderation/pulse/import', input);
    return { questions: items, problems: [], needsDateOrder: false };
  } catch (error) {
    if (hasCode(error, 'invalid', 'too_large')) return readingOfRefusal(error);
    throw error;
  }
}

const previewKey = ({ id, dateOrder }: Sheet): unknown[] => ['pulse-import', id, dateOrder];

export function useSheetPreview(sheet: Sheet): UseQueryResult<Reading> {
  return useQuery({
    queryKey: previewKey(sheet),
    queryFn: () => sendSheet(sheet, 'true'),
    // Sending the file again would only show the same.
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Replies with how many questions were new. A problem that has arisen since the preview replaces it. */
export function useImportSheet(
  form: FormOptions<Sheet, number | undefined>,
): Write<Sheet, number | undefined> {
  return useWrite({
    ...form,
    async send(sheet, { events, queryClient }) {
      const reading = await sendSheet(sheet).finally(() => events.emit('pulseChanged'));
      if (reading.problems.length > 0)
        return void queryClient.setQueryData(previewKey(sheet), reading);
      if (!sheet.name) setPastedCells('');
      return reading.questions.filter(({ alreadyScheduled }) => !alreadyScheduled).length;
    },
  });
}
