import { comment, commentsPath, manyComments, row, rowButton } from './support/discussion';
import { expect, expectAccessible, test } from './support/fixtures';
import { hold } from './support/gate';
import { cutOffTexts, largestText } from './support/large-text';
import { button, commute, shown } from './support/steps';

test('a reply rings the bell on both devices, and opens in its thread among many', async ({
  device,
  member,
  server,
}) => {
  const [ada, ben, crowd] = [await member('ada'), await member('ben'), await member()];
  const topic = await crowd.publish();
  const thread = await comment(crowd, topic, 'The start');
  await manyComments(server, crowd, topic, 25, thread.id);
  const mine = await comment(ada, topic, 'Tea, always', thread.id);
  await manyComments(server, ben, topic, 21);
  const [phone, tablet] = [await device({ as: ada }), await device({ as: ada })];
  await expect(button(tablet, 'Activity')).toBeVisible();

  await comment(ben, topic, 'Never in the morning', mine.id);
  await expect(button(tablet, 'Activity, 1 unread')).toBeVisible();
  await button(phone, 'Activity, 1 unread').click();
  const entry = phone.getByRole('button', { name: /ben\W? replied to you/ });
  await expect(entry).toContainText(['Never in the morning']);
  await expect(button(tablet, 'Activity')).toBeVisible();
  await expect(entry).toHaveAccessibleName(/Unread$/);

  await entry.click();
  await expect(row(phone, 'Never in the morning')).toBeInViewport({ ratio: 0.9 });
  await expect(row(phone, 'Tea, always')).toBeInViewport();
  await button(phone, 'Earlier replies').click();
  await expect(row(phone, 'Answer 5.').first()).toBeVisible();

  await phone.reload();
  await expect(row(phone, 'Never in the morning')).toBeInViewport({ ratio: 0.9 });
  await phone.getByRole('button', { name: topic.title }).click();
  await expect(button(phone, 'Vote')).toBeVisible();
});

test('a linked comment that the list has already is in sight once its thread leads', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const { id } = await comment(ada, topic, 'The oldest');
  await manyComments(server, ada, topic, 15);
  let release;
  const page = await device({
    path: `${commentsPath(topic)}?commentId=${id}`,
    before: async (page) => (release = await hold(page, /\/thread\b/)),
  });
  await expect(row(page, 'Answer 1.')).toBeInViewport();
  release();
  await expect(row(page, 'Answer 15.')).toBeInViewport();
  await expect(row(page, 'The oldest')).toBeInViewport();
});

test('Activity shows results and decisions in both themes, and deletes my hidden text', async ({
  device,
  member,
}) => {
  const [ada, ben, moderator] = [await member(), await member(), await member('moderator')];
  const topic = await ada.publish();
  await ada.vote(topic, 0);
  await comment(moderator, topic, 'A fine question');
  const spam = await comment(ben, topic, 'Cheap watches');
  await ada.ok('POST /reports', { targetType: 'comment', targetId: spam.id, reason: 'spam' });
  const rude = await comment(ada, topic, 'A rude remark');
  for (const { id: targetId } of [spam, rude])
    await moderator.ok('POST /moderation/hide', { targetType: 'comment', targetId });
  const { id: targetId } = await ada.publish({ title: commute });
  await moderator.ok('POST /moderation/hide', { targetType: 'topic', targetId });
  await ada.close(topic);

  const viewport = { width: 390, height: 1400 };
  const page = await device({ as: ada, path: 'activity', viewport });
  await expect(page.getByRole('button', { name: 'Final results' })).toContainText('100%');
  await expect(shown(page, 'A moderator acted on a comment that you reported')).toBeVisible();
  await expect(shown(page, 'A fine question')).toBeVisible();
  await expect(shown(page, 'Cheap watches')).toHaveCount(0);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);

  for (const text of ['A rude remark', commute]) {
    await rowButton(page, text, 'Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(row(page, text)).toHaveCount(0);
  }

  const large = await device({ as: ada, path: 'activity', ...largestText });
  await expect(shown(large, 'Final results')).toBeVisible();
  expect(await cutOffTexts(large)).toEqual([]);
});
