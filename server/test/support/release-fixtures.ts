import { starterCategories } from '@live-topic-voting/contract';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { readConfig } from '~/lib/config';
import { startServer } from '~/server';
import { standInParts } from '~/stand-ins/demo-server';
import { openStorage } from '../../../utils/soak/storage';
import { caller, signIn } from './api-client';

const fixtures = join(import.meta.dirname, '../fixtures');

/** What make-release-fixture.ts kept of each release. Never remake one that has shipped. */
export const releases = readdirSync(fixtures).filter((name) => /^\d/.test(name));
export const fixtureOf = (release, file) => join(fixtures, release, file);

/** Release 1.0.0 sent the id of a topic's author without their handle. Now only the author gets it. */
function withoutUnnamedAuthors(reply, me) {
  return JSON.parse(JSON.stringify(reply), (_, value) =>
    value?.options && !value.authorHandle && value.authorId !== me.id
      ? { ...value, authorId: null }
      : value,
  );
}

/** Serves stored data at the time that its fixture was made, and expects the same answers. */
export async function expectDataWhole(release, storage) {
  const { madeAt, token, topicId, replies } = JSON.parse(
    readFileSync(fixtureOf(release, 'replies.json'), 'utf8'),
  );
  const me = replies.find(({ route }) => route === 'GET /me').reply;
  const { url, stop } = await startServer({
    ...standInParts(readConfig({ PORT: '0' }), await openStorage(storage)),
    clock: { now: () => new Date(madeAt) },
    prepare: undefined,
  });
  try {
    const member = caller(url, { token });
    for (const { route, input, reply } of replies)
      expect(await member.ok(route, input), route).toMatchObject(withoutUnnamedAuthors(reply, me));

    // Its open report keeps the text, though the comment is deleted after the upgrade.
    const moderator = await signIn(url, 'moderator');
    const [{ target }] = await moderator.all('GET /moderation/queue');
    await (await signIn(url, target.author.handle)).ok('DELETE /comments/:id', { id: target.id });
    expect(await moderator.all('GET /moderation/queue')).toMatchObject([
      { target: { status: 'deleted', body: target.body } },
    ]);

    const topic = await member.read({ id: topicId });
    expect(await member.all('GET /categories')).toEqual(starterCategories);
    const added = await moderator.ok('POST /moderation/categories', { name: 'Clubs' });
    expect(await member.all('GET /categories')).toEqual([...starterCategories, added]);
    expect(starterCategories.map(({ id }) => id)).toContain(topic.categoryId);

    const voted = await (await signIn(url)).vote(topic, 0);
    expect(voted.participantCount).toBe(topic.participantCount + 1);
  } finally {
    await stop();
  }
}
