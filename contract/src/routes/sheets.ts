import { z } from 'zod';
import { sheetMessages } from '../sheet-messages';
import { limits } from '../limits';
import {
  boundedString,
  countSchema,
  cursorSchema,
  flagSchema,
  idSchema,
  pageOf,
} from '../shapes/common';
import { newTopicSchema } from '../shapes/new-topic';
import { topicSchema } from '../shapes/topic';
import { languages } from './account';
import type { RouteTable } from './route';

function isTimeZone(timeZone: string): boolean {
  try {
    return !!new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
}

export const timeZoneSchema = boundedString(64, sheetMessages.timeZone)
  .refine(isTimeZone, sheetMessages.timeZone)
  .default('UTC');

export const dateOrders = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof dateOrders)[number];

const importedQuestionSchema = topicSchema.extend({
  /** As the spreadsheet numbers it. */
  row: countSchema,
  /** It was there before this import, which left it as it is. */
  alreadyScheduled: z.boolean(),
});
export type ImportedQuestion = z.infer<typeof importedQuestionSchema>;

const csvDownload = { output: z.string(), streamed: 'text/csv', status: 200 } as const;

export const sheetRoutes = {
  'POST /moderation/pulse/import': {
    summary: 'Schedule every question of a CSV, TSV or xlsx file, or none of them',
    access: 'moderator',
    upload: { maxBytes: limits.sheet.bytes, tooLarge: sheetMessages.tooLarge },
    input: z.object({
      timeZone: timeZoneSchema,
      dryRun: flagSchema.optional(),
      /** For a file in which no date settles it. */
      dateOrder: z.enum(dateOrders).optional(),
    }),
    output: pageOf(importedQuestionSchema),
    status: 201,
    dryRunStatus: 200,
  },
  'GET /moderation/pulse/template.csv': {
    summary: 'A file to fill in and import, with examples dated from tomorrow',
    access: 'moderator',
    input: z.object({
      timeZone: timeZoneSchema,
      language: z.enum(languages).default('en'),
    }),
    ...csvDownload,
  },
  'PUT /moderation/pulse/:id/question': {
    summary: 'Reword a question that is still to come, keeping its time',
    access: 'moderator',
    input: newTopicSchema.safeExtend({ id: idSchema }),
    output: topicSchema,
    status: 200,
  },
  'GET /moderation/pulse/past': {
    summary: 'The questions that have gone out, latest first',
    access: 'moderator',
    input: z.object({ cursor: cursorSchema }),
    output: pageOf(topicSchema),
    status: 200,
  },
  'GET /moderation/pulse/results.csv': {
    summary: 'The past questions whose results I may see, a row for each option',
    access: 'moderator',
    input: z.object({ timeZone: timeZoneSchema }),
    ...csvDownload,
  },
  'GET /topics/:id/results.csv': {
    summary: 'A topic’s results, a row for each option',
    access: 'guest',
    input: z.object({ id: idSchema, timeZone: timeZoneSchema }),
    ...csvDownload,
  },
} as const satisfies RouteTable;
