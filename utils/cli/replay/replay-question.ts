import { percentOf, type PublishedTopic, type Tally } from '@live-topic-voting/contract';
import { OperatorError } from '~/lib/operator-error';
import { RefusedCall, type ApiClient } from '../../client/api-client';
import { concurrently } from '../../client/concurrently';
import { watchTopic } from '../../client/watch-topic';
import type { Question, SurveyResult } from './survey-file';

export const connections = 32;

export interface Outcome {
  topicId: string;
  reply: SurveyResult;
  tally: SurveyResult;
}

function resultOf({ participantCount, voteCount, options }: PublishedTopic | Tally): SurveyResult {
  const counts = options.flatMap((option) => option.voteCount ?? []);
  const percents = counts.map((count) => percentOf(count, participantCount));
  return { participantCount, voteCount, counts, percents };
}

interface Cast {
  author: ApiClient;
  /** At least one for each ballot. */
  voters: ApiClient[];
  onBallot: () => void;
}

/** Publishes a question and casts each ballot as another member, while the first of them watches. */
export async function replayQuestion(
  { ballots, expected: _, ...newTopic }: Question,
  { author, voters, onBallot }: Cast,
): Promise<Outcome> {
  const topic = await author.call('POST /topics', newTopic);
  const watcher = await watchTopic(voters[0] ?? author, topic.id);
  let fullest = topic;
  try {
    await concurrently(voters.slice(0, ballots.length), connections, async (voter, index) => {
      const ballot = ballots[index] ?? [];
      const optionIds = ballot.map((position) => topic.options[position]?.id ?? '');
      const reply = await voter
        .call('POST /topics/:id/votes', { id: topic.id, optionIds })
        .catch((error: unknown) => {
          if (!(error instanceof RefusedCall)) throw error;
          throw new OperatorError(
            `Ballot ${index + 1} of “${topic.title}”, [${ballot.join()}]: ${error.message}`,
          );
        });
      if (reply.participantCount > fullest.participantCount) fullest = reply;
      onBallot();
    });
    const tally = await watcher.tallyWhere((seen) => seen.participantCount >= ballots.length);
    return { topicId: topic.id, reply: resultOf(fullest), tally: resultOf(tally) };
  } finally {
    watcher.close();
  }
}
