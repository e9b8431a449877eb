import { randomUUID } from 'node:crypto';
import { foldSearchText } from '~/lib/db/backfills/fold-search-text';
import { topics, votes } from '~/lib/db/schema';

/**
 * Fills an empty server with more topics than could be published quickly, as release 1.0.0 left
 * them, and then indexes them as the upgrade does. Each draft's ballots were cast a minute ago.
 */
export async function storeTopics({ context: { db, clock } }, drafts) {
  const minutesAgo = (minutes) => new Date(clock.now().getTime() - minutes * 60_000);
  const rows = drafts.map(({ ageMinutes, durationMinutes, ballots = 0, labels, ...fields }) => ({
    id: randomUUID(),
    options: labels.map((label) => ({ id: randomUUID(), label })),
    optionCounts: labels.map((_, position) => (position === 0 ? ballots : 0)),
    participantCount: ballots,
    lastVoteAt: ballots > 0 ? minutesAgo(1) : null,
    type: 'single',
    maxChoices: 1,
    isPulse: false,
    createdAt: minutesAgo(ageMinutes),
    opensAt: minutesAgo(ageMinutes),
    closesAt: minutesAgo(ageMinutes - durationMinutes),
    revision: 0,
    ...fields,
  }));
  const ballots = rows.flatMap(({ id, participantCount, lastVoteAt }) =>
    Array.from({ length: participantCount }, () => ({
      topicId: id,
      picks: [0],
      isPulse: false,
      ballotsBefore: 0,
      createdAt: lastVoteAt,
    })),
  );
  await db.transaction(async (tx) => {
    while (rows.length > 0) await tx.insert(topics).values(rows.splice(0, 500));
    while (ballots.length > 0) await tx.insert(votes).values(ballots.splice(0, 2000));
    await foldSearchText(tx);
  });
  await db.execute('analyze');
}
