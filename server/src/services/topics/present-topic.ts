import {
  maySeeResults,
  type ListedTopic,
  type Page,
  type Tally,
  type Topic,
} from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import type { Viewer } from '../accounts/member';
import { viewerStatesOn, emptyViewerState, type ViewerState } from './viewer-state';
import { bylineFor, type Byline } from './topic-author';
import { statusOf, type TopicRow } from './topic-row';

// Every per-option number leaves the server through this file or through insights.

export const sum = (counts: number[]): number => counts.reduce((total, count) => total + count, 0);

export function pickedOptions({ options }: TopicRow, picks: number[]): TopicRow['options'] {
  return picks.flatMap((position) => options[position] ?? []);
}

export function presentTopic(
  row: TopicRow,
  state: ViewerState,
  byline: Byline,
  now: Date,
): ListedTopic {
  const status = statusOf(row, now);
  if (status === 'hidden') return { id: row.id, status };

  // A ballot cast after the row was read is not in its counts, so it waits for the next read.
  const ballot =
    state.ballot && state.ballot.ballotsBefore < row.participantCount ? state.ballot : null;
  const showResults = maySeeResults(status, ballot !== null);
  const opensAt = row.opensAt.toISOString();
  return {
    id: row.id,
    authorId: byline.authorId,
    authorHandle: byline.authorHandle,
    authorIsModerator: byline.authorIsModerator,
    categoryId: row.categoryId,
    title: row.title,
    description: row.description,
    type: row.type,
    format: row.format,
    maxChoices: row.maxChoices,
    isPulse: row.isPulse,
    pulseAt: row.isPulse ? opensAt : null,
    status,
    opensAt,
    closesAt: row.closesAt.toISOString(),
    voteCount: sum(row.optionCounts),
    participantCount: row.participantCount,
    commentCount: row.commentCount,
    createdAt: row.createdAt.toISOString(),
    options: row.options.map(({ id, label }, position) => ({
      id,
      label,
      position,
      voteCount: showResults ? (row.optionCounts[position] ?? 0) : null,
    })),
    myOptionIds: ballot && pickedOptions(row, ballot.picks).map(({ id }) => id),
    votedAt: ballot?.votedAt.toISOString() ?? null,
    saved: state.savedAt !== null,
    savedAt: state.savedAt?.toISOString() ?? null,
  };
}

export function presentTally(row: TopicRow, hasVoted: boolean, now: Date): Tally {
  const status = statusOf(row, now);
  const hidden = status === 'hidden';
  return {
    type: 'tally',
    topicId: row.id,
    status,
    voteCount: hidden ? 0 : sum(row.optionCounts),
    participantCount: hidden ? 0 : row.participantCount,
    commentCount: hidden ? 0 : row.commentCount,
    options: maySeeResults(status, hasVoted)
      ? row.options.map(({ id }, position) => ({ id, voteCount: row.optionCounts[position] ?? 0 }))
      : [],
  };
}

export async function presentForViewer(
  context: Context,
  rows: TopicRow[],
  viewer: Viewer,
): Promise<ListedTopic[]> {
  const states = await viewerStatesOn(
    context,
    rows.map(({ id }) => id),
    viewer,
  );
  const now = context.clock.now();
  return rows.map((row) =>
    presentTopic(row, states.get(row.id) ?? emptyViewerState, bylineFor(context, row, viewer), now),
  );
}

export const isAvailable = (topic: ListedTopic): topic is Topic => topic.status !== 'hidden';

export function available(topic: ListedTopic | undefined): Topic {
  if (!topic || !isAvailable(topic)) throw new Refusal('topic_hidden');
  return topic;
}

export async function presentOne(context: Context, row: TopicRow, viewer: Viewer): Promise<Topic> {
  const [topic] = await presentForViewer(context, [row], viewer);
  return available(topic);
}

/** For a member's own lists, where a hidden topic keeps its place. */
export async function presentPage(
  context: Context,
  { items, nextCursor }: Page<TopicRow>,
  viewer: Viewer,
): Promise<Page<ListedTopic>> {
  return { items: await presentForViewer(context, items, viewer), nextCursor };
}

export async function presentAvailablePage(
  context: Context,
  page: Page<TopicRow>,
  viewer: Viewer,
): Promise<Page<Topic>> {
  const { items, nextCursor } = await presentPage(context, page, viewer);
  return { items: items.filter(isAvailable), nextCursor };
}
