import type { Tally, Topic } from '@live-topic-voting/contract';

/** An open topic as a voter would get it after `ballots`, each a list of option positions. */
export function topicAfter(ballots: number[][], overrides: Partial<Topic> = {}): Topic {
  return {
    id: 'topic',
    authorId: null,
    authorHandle: null,
    authorIsModerator: false,
    categoryId: 'food',
    title: 'What do you drink in the morning?',
    description: null,
    type: 'multi',
    format: 'standard',
    maxChoices: 3,
    isPulse: false,
    pulseAt: null,
    status: 'open',
    opensAt: '2027-01-01T00:00:00.000Z',
    closesAt: '2027-01-02T00:00:00.000Z',
    createdAt: '2027-01-01T00:00:00.000Z',
    voteCount: ballots.flat().length,
    participantCount: ballots.length,
    commentCount: 0,
    options: ['Tea', 'Coffee', 'Juice'].map((label, position) => ({
      id: label,
      label,
      position,
      voteCount: ballots.filter((ballot) => ballot.includes(position)).length,
    })),
    myOptionIds: null,
    votedAt: null,
    saved: false,
    savedAt: null,
    ...overrides,
  };
}

export function totalsOnly(topic: Topic): Topic {
  return { ...topic, options: topic.options.map((option) => ({ ...option, voteCount: null })) };
}

export function tallyOf({ id, status, voteCount, participantCount, options }: Topic): Tally {
  const counted = options.flatMap((option) =>
    option.voteCount === null ? [] : [{ id: option.id, voteCount: option.voteCount }],
  );
  return {
    type: 'tally',
    topicId: id,
    status,
    voteCount,
    participantCount,
    commentCount: 0,
    options: counted,
  };
}
