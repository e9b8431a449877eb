import { signIn } from './api-client';

const awkwardText = 'Quotes " \\ \' {a,b}, 日本語, 🗳️,\na new line and a\u2028separator';

/** Uses each feature once on a server with the stand-ins, so that most tables have a row. */
export async function liveALittle(url) {
  const moderator = await signIn(url, 'moderator');
  const crowd = await Promise.all(
    Array.from({ length: 12 }, (_, index) => signIn(url, `resident${index}`)),
  );
  const [author, reader] = crowd;
  const topic = await author.publish({ type: 'multi', description: awkwardText });
  for (const [index, member] of crowd.entries()) await member.vote(topic, 0, 1 + (index % 2));

  const comments = 'POST /topics/:id/comments';
  const comment = await author.ok(comments, { id: topic.id, body: awkwardText });
  await reader.ok(comments, { id: topic.id, body: 'Agreed', parentId: comment.id });
  await reader.ok('POST /comments/:id/like', { id: comment.id });
  await reader.ok('POST /saves', { topicId: topic.id });
  const mute = await reader.ok('POST /mutes', { kind: 'keyword', value: 'pizza' });
  await reader.ok('PUT /settings', { theme: 'dark' });
  await reader.ok('POST /reports', { targetType: 'comment', targetId: comment.id, reason: 'spam' });
  await reader.ok('GET /topics', { view: 'trend' });
  return { moderator, author, reader, topic, comment, mute };
}
