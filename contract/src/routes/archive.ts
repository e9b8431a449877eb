import { z } from 'zod';
import {
  countSchema,
  cursorSchema,
  emptySchema,
  idSchema,
  pageOf,
  searchSchema,
  timeSchema,
} from '../shapes/common';
import { listedTopicSchema } from '../shapes/topic';
import type { RouteTable } from './route';

export const archiveSegments = ['joined', 'saved'] as const;
export type ArchiveSegment = (typeof archiveSegments)[number];

export const archiveRanges = ['7', '30', 'all'] as const;
export type ArchiveRange = (typeof archiveRanges)[number];

/** The earliest vote or save that a range takes in, in epoch ms. */
export function rangeStart(range: ArchiveRange, now: number): number {
  return range === 'all' ? 0 : now - Number(range) * 24 * 60 * 60 * 1000;
}

export const archiveRoutes = {
  'GET /archive': {
    summary: 'The topics I voted on or saved, newest first',
    access: 'member',
    input: z.object({
      segment: z.enum(archiveSegments).default('joined'),
      range: z.enum(archiveRanges).default('all'),
      q: searchSchema,
      /** For Saved: only the open topics that I have not voted on, closing soonest first. */
      filter: z.literal('unvoted').optional(),
      cursor: cursorSchema,
    }),
    output: pageOf(listedTopicSchema),
    status: 200,
  },
  'GET /archive/summary': {
    summary: 'How many topics I joined, how many have closed, and in how many of those my pick led',
    access: 'member',
    input: emptySchema,
    output: z.object({ joined: countSchema, closed: countSchema, withLeader: countSchema }),
    status: 200,
  },
  'GET /saves': {
    summary: 'My saved topics, newest first',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: pageOf(listedTopicSchema),
    status: 200,
  },
  'POST /saves': {
    summary: 'Save a topic',
    access: 'member',
    input: z.object({
      topicId: idSchema,
      /** Undo sends the earlier time, so that the topic returns to its place. */
      savedAt: timeSchema.optional(),
    }),
    status: 204,
  },
  'DELETE /saves/:topicId': {
    summary: 'Unsave a topic',
    access: 'member',
    input: z.object({ topicId: idSchema }),
    status: 204,
  },
} as const satisfies RouteTable;
