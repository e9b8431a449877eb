import { limits } from '@live-topic-voting/contract';
import {
  comment,
  commentBox,
  commentsPath,
  fromRowMenu,
  manyComments,
  pickFromSheet,
  postOnScreen,
  row,
  rowButton,
} from './support/discussion';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, hideTopic, openComments, shown, signInOnScreen, tab } from './support/steps';

test('check 12: a guest who taps Comment signs in and returns to the box, the draft unsent', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const page = await device({ path: `topic/${topic.id}` });
  await button(page, 'Comments').click();
  await expect(shown(page, 'No comments yet')).toBeVisible();

  await postOnScreen(page, 'Tea, always');
  await signInOnScreen(page, 'ben', 2000);
  await expect(commentBox(page)).toBeFocused();
  await expect(commentBox(page)).toHaveValue('Tea, always');
  expect(await ada.all('GET /topics/:id/comments', topic)).toEqual([]);

  await button(page, 'Comment').click();
  await expect(row(page, 'Tea, always')).toContainText('ben');
  await expect(commentBox(page)).toHaveValue('');
  await page.goBack();
  await expect(button(page, 'Comments (1)')).toBeVisible();
});

test('a like moves a comment up in Top, and can be taken back', async ({ device, member }) => {
  const ada = await member();
  const topic = await ada.publish();
  await comment(ada, topic, 'The earlier one');
  await comment(ada, topic, 'The later one');
  const page = await device({ as: await member(), path: commentsPath(topic) });
  await expect(page.getByRole('article')).toContainText(['The later one', 'The earlier one']);

  const stored = async () => (await ada.all('GET /topics/:id/comments', topic))[1].likeCount;
  await rowButton(page, 'The earlier one', 'Like, 0 likes').click();
  await expect.poll(stored).toBe(1);
  await tab(page, 'Top').click();
  // The list reuses its rows, so their order in the page says nothing.
  const heightOf = async (text: string) => (await row(page, text).boundingBox())?.y ?? NaN;
  await expect
    .poll(async () => (await heightOf('The earlier one')) < (await heightOf('The later one')))
    .toBe(true);

  await rowButton(page, 'The earlier one', 'Unlike, 1 like').click();
  await expect(rowButton(page, 'The earlier one', 'Like, 0 likes')).toBeVisible();
  await expect.poll(stored).toBe(0);
});

test('a reply to a reply joins the same thread, which outlives its deleted start', async ({
  device,
  member,
}) => {
  const [ada, ben] = [await member('ada'), await member('ben')];
  const topic = await ada.publish();
  const thread = await comment(ada, topic, 'Tea is best');
  await comment(ben, topic, 'Coffee, surely', thread.id);
  const page = await device({ as: ada, path: commentsPath(topic) });

  await rowButton(page, 'Coffee, surely', 'Reply').click();
  await expect(shown(page, 'Replying to ben')).toBeVisible();
  await expect(commentBox(page)).toBeFocused();
  await postOnScreen(page, 'Never');
  await expect(row(page, 'Never').getByRole('img', { name: 'In reply' })).toBeVisible();
  await expect(shown(page, 'Replying to ben')).toHaveCount(0);

  for (const [text, offered, withheld] of [
    ['Coffee, surely', 'Report', 'Delete'],
    ['Tea is best', 'Delete', 'Report'],
  ]) {
    await rowButton(page, text, 'More actions').click();
    await expect(button(page, offered)).toBeVisible();
    await expect(button(page, withheld)).toHaveCount(0);
    await pickFromSheet(page, 'Cancel', /^Comment by/);
  }
  await fromRowMenu(page, 'Tea is best', 'Delete');
  await button(page, 'Cancel').click();
  await fromRowMenu(page, 'Tea is best', 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(row(page, '[deleted]')).toBeVisible();
  await expect(row(page, 'Never')).toBeVisible();
  expect(await ben.all('GET /topics/:id/comments', topic)).toMatchObject([
    { status: 'deleted', replies: [{ body: 'Coffee, surely' }, { body: 'Never' }] },
  ]);
});

test('my reply to a long thread is brought into sight, and stays last as the rest loads', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const thread = await comment(ada, topic, 'The start');
  await manyComments(server, ada, topic, limits.pageSize + 1, thread.id);
  const page = await device({ as: ada, path: commentsPath(topic) });
  await rowButton(page, 'The start', 'Reply').click();
  await postOnScreen(page, 'The last word');
  await expect(row(page, 'The last word')).toBeInViewport({ ratio: 0.9 });
  await expect(row(page, 'Answer 21.')).toHaveCount(0);

  await button(page, 'More replies').click();
  await expect(row(page, 'Answer 21.')).toBeVisible();
  await expect(button(page, 'More replies')).toHaveCount(0);
  await expect(row(page, 'The last word')).toHaveCount(1);
  const earlier = await row(page, 'Answer 21.').boundingBox();
  const mine = await row(page, 'The last word').boundingBox();
  expect(mine?.y).toBeGreaterThan(earlier?.y ?? Infinity);
});

test('new comments are offered without moving the list, and a tap shows them', async ({
  device,
  member,
  server,
}) => {
  const [ada, ben] = [await member(), await member()];
  const topic = await ada.publish();
  await manyComments(server, ada, topic, 15);
  const page = await device({ path: commentsPath(topic) });
  await row(page, 'Answer 15.').hover();
  await page.mouse.wheel(0, 700);
  await expect(row(page, 'Answer 7.')).toBeInViewport();
  await expect(row(page, 'Answer 15.')).not.toBeInViewport();
  const place = await row(page, 'Answer 7.').boundingBox();

  for (const body of ['First', 'Second', 'See https://example.com/tea'])
    await comment(ben, topic, body);
  await expect(button(page, '3 new comments')).toBeVisible();
  expect(await row(page, 'Answer 7.').boundingBox()).toEqual(place);
  await expectAccessible(page);

  await button(page, '3 new comments').click();
  await expect(page.getByRole('link', { name: 'example.com/tea' })).toBeInViewport();
  await expect(row(page, 'First')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'new comment' })).toHaveCount(0);
});

test('a Debate warns that my choice will show, and tags only what follows my vote', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish({ format: 'debate' });
  const page = await device({ as: ada, path: commentsPath(topic) });
  await expect(shown(page, 'a comment written after voting shows')).toBeVisible();
  await postOnScreen(page, 'Still thinking');
  await expect(row(page, 'Still thinking')).toBeVisible();

  await ada.vote(topic, 1);
  await page.reload();
  await expect(shown(page, 'Everyone will see your choice on your comment: Coffee')).toBeVisible();
  await postOnScreen(page, 'Decided');
  await expect(row(page, 'Decided')).toContainText('Chose Coffee');
  await expect(row(page, 'Still thinking')).not.toContainText('Chose');
});

test('a blank, overlong or too hasty comment is refused in place, and its text kept', async ({
  device,
  member,
}) => {
  const { ada, topic, page } = await openComments({ member, device });
  for (const body of ['  ', 'a'.repeat(limits.comment.max + 1)]) {
    await postOnScreen(page, body);
    await expect(page.getByRole('alert')).toContainText('Write a comment of 1 to 500 characters');
  }

  for (let sent = 0; sent < limits.commentsPerMinute; sent++) await comment(ada, topic, 'Again');
  await postOnScreen(page, 'One too many');
  await expect(page.getByRole('alert')).toContainText('You can post 10 comments a minute');
  await page.reload();
  await expect(commentBox(page)).toHaveValue('One too many');
});

test('offline, comments stay readable and nothing is sent, then or later', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  await comment(ada, topic, 'Already here');
  const page = await device({ as: await member(), path: commentsPath(topic) });
  await expect(row(page, 'Already here')).toBeVisible();
  await commentBox(page).fill('From a tunnel');

  await page.context().setOffline(true);
  await button(page, 'Connect to vote').click();
  await rowButton(page, 'Already here', 'Like, 0 likes').click();
  await expect(shown(page, 'Connect to vote')).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(button(page, 'Comment')).toBeVisible();
  await expect(commentBox(page)).toHaveValue('From a tunnel');
  expect(await ada.all('GET /topics/:id/comments', topic)).toMatchObject([{ likeCount: 0 }]);
});

test('a suspended member reads comments, and is told why they cannot write or like', async ({
  device,
  member,
}) => {
  const [ada, ben, moderator] = [await member(), await member(), await member('moderator')];
  const topic = await ada.publish();
  await comment(ada, topic, 'Readable');
  const page = await device({ as: ben, path: commentsPath(topic) });
  await commentBox(page).fill('Let me in');

  await moderator.ok('POST /moderation/suspend', { userId: ben.user.id });
  await expect(page.getByRole('alert')).toContainText('Your account is suspended');
  await rowButton(page, 'Readable', 'Like, 0 likes').click();
  await expect(row(page, 'Readable')).toContainText('Your account is suspended');
  await expect(rowButton(page, 'Readable', 'Like, 0 likes')).toBeVisible();
  await moderator.ok('POST /moderation/unsuspend', { userId: ben.user.id });
  await expect(commentBox(page)).toHaveValue('Let me in');
});

test('the box and its button stay in the room that a keyboard leaves on a small phone', async ({
  device,
  member,
}) => {
  const { page } = await openComments(
    { member, device },
    { viewport: { width: 320, height: 300 } },
  );
  await commentBox(page).fill('Many lines\n'.repeat(20));
  await expect(commentBox(page)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Comment')).toBeInViewport({ ratio: 1 });
});

test('a link to the comments of a hidden topic reads "Topic unavailable"', async ({
  device,
  member,
}) => {
  const moderator = await member('moderator');
  const topic = await moderator.publish();
  await hideTopic(moderator, topic);
  const page = await device({ path: commentsPath(topic) });
  await expect(shown(page, 'Topic unavailable')).toBeVisible();
  await expect(commentBox(page)).toHaveCount(0);
});
