import {
  comment,
  commentsPath,
  fromRowMenu,
  pickFromSheet,
  row,
  rowButton,
} from './support/discussion';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, tab } from './support/steps';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Comments, Report, Mutes and Moderation pass axe in the ${colorScheme} theme`, async ({
    device,
    member,
  }) => {
    const [ada, ben, moderator] = [
      await member('ada'),
      await member('ben'),
      await member('moderator'),
    ];
    const topic = await ada.publish({ format: 'debate' });
    await ada.vote(topic, 0);
    await moderator.vote(topic, 1);
    const thread = await comment(
      ada,
      topic,
      'Tea wakes me gently, and I can drink it all morning.',
    );
    await comment(moderator, topic, 'Coffee gets there sooner.', thread.id);
    await comment(ben, topic, 'Cold pizza', thread.id);
    await ben.ok('DELETE /comments/:id', await comment(ben, topic, 'Second thoughts'));
    await moderator.ok('POST /comments/:id/like', thread);
    await moderator.ok('POST /mutes', { kind: 'keyword', value: 'pizza' });
    await moderator.ok('POST /mutes', { kind: 'category', value: 'sports' });
    await ben.ok('POST /reports', {
      targetType: 'comment',
      targetId: thread.id,
      reason: 'spam',
      note: 'Sells tea',
    });
    await ben.ok('POST /reports', { targetType: 'topic', targetId: topic.id, reason: 'other' });
    await moderator.ok('POST /moderation/suspend', { userId: ben.user.id });

    const page = await device({ as: moderator, path: commentsPath(topic), colorScheme });
    await rowButton(page, 'Tea wakes me', 'Reply').click();
    await expectAccessible(page);

    await fromRowMenu(page, 'Tea wakes me', 'Report');
    await pickFromSheet(page, 'Spam');
    await expect(button(page, 'Send report')).toBeVisible();
    await expectAccessible(page);

    await page.goto('/app/mutes');
    await expect(button(page, 'Remove pizza')).toBeVisible();
    await expectAccessible(page);

    await page.goto('/app/moderation');
    await expect(row(page, 'Sells tea')).toBeVisible();
    await expectAccessible(page);
    await tab(page, 'Suspended').click();
    await expect(rowButton(page, 'ben', 'Lift suspension')).toBeVisible();
    await expectAccessible(page);
  });
}
