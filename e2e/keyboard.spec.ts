import { comment, commentBox, commentsPath, row, rowButton } from './support/discussion';
import { expect, test } from './support/fixtures';
import { pressOn, tabTo } from './support/keyboard';
import { button, field, shown, tab, topicCard } from './support/steps';

test('going back puts the keyboard on the card that was opened', async ({ device, member }) => {
  const topic = await (await member()).publish();
  const page = await device();
  await topicCard(page, topic.title).press('Enter');
  await expect(button(page, 'Sign in and vote')).toBeVisible();

  await page.getByRole('link', { name: 'Home, back' }).press('Enter');
  await expect(topicCard(page, topic.title)).toBeFocused();
});

test('Enter leads through sign-up, and a refused entry keeps the cursor', async ({ device }) => {
  const page = await device({ path: 'sign-in' });
  const enter = async (name: string, text: string) => {
    await expect(page.getByRole('textbox', { name })).toBeFocused();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type(`${text}\n`);
  };

  await enter('Email', 'ada@example.com');
  await enter('Code', '000000');
  await enter('Handle', 'admin');
  await enter('Birth year', '2999');
  await expect(shown(page, 'Enter the year you were born')).toBeVisible();
  await enter('Birth year', '2000');
  await expect(shown(page, 'That handle is taken')).toBeVisible();
  await enter('Handle', 'ada');
  await enter('Birth year', '2000');
  await expect(page.getByRole('tab', { name: 'Trend' })).toBeVisible();
});

test('a topic is created, discussed and moderated by keyboard alone', async ({
  device,
  member,
}) => {
  const [ada, moderator] = [await member(), await member('moderator')];
  const title = 'Which season is best?';
  const page = await device({ as: moderator });

  await test.step('Create', async () => {
    await pressOn(button(page, 'Create topic').first());
    await pressOn(button(page, 'Publish'));
    await expect(field(page, 'Question')).toBeFocused();
    await page.keyboard.type(`${title}\n`);
    await expect(field(page, 'Description')).toBeFocused();
    await expect(field(page, 'Question')).toHaveValue(title);

    await pressOn(button(page, 'Publish'));
    for (const [letter, label] of Object.entries({ A: 'Winter', B: 'Summer' })) {
      await expect(field(page, `Option ${letter}`)).toBeFocused();
      await page.keyboard.type(`${label}\n`);
    }
    await page.keyboard.press('Enter');
    await expect(field(page, 'Option C')).toBeFocused();
    await pressOn(button(page, 'Remove Option C'));
    await expect(button(page, 'Add option')).toBeFocused();
    await pressOn(button(page, 'Reorder'));
    await pressOn(button(page, 'Move Option A down'), 'Shift+Tab');
    await expect(button(page, 'Move Option B up')).toBeFocused();
    await tabTo(page.getByRole('radio', { name: 'Debate' }));
    await page.keyboard.press('Space');
    await pressOn(button(page, 'Publish'));
    await expect(topicCard(page, title)).toBeVisible();
  });

  const [topic] = await ada.all('GET /topics');
  expect(topic).toMatchObject({
    format: 'debate',
    options: [{ label: 'Summer' }, { label: 'Winter' }],
  });

  await test.step('Comments', async () => {
    await pressOn(topicCard(page, title));
    await pressOn(button(page, 'Comments'));
    await tabTo(commentBox(page));
    await page.keyboard.type('Spring, really');
    await pressOn(button(page, 'Comment'));
    await expect(row(page, 'Spring, really')).toBeVisible();
    await expect(button(page, 'Comment')).toBeFocused();

    await pressOn(rowButton(page, 'Spring, really', 'Reply'), 'Shift+Tab');
    await expect(commentBox(page)).toBeFocused();
    await pressOn(button(page, 'Cancel reply'), 'Shift+Tab');
    await expect(commentBox(page)).toBeFocused();
    await pressOn(rowButton(page, 'Spring, really', 'More actions'), 'Shift+Tab');
    const sheet = page.getByRole('dialog', { name: /^Comment by/ });
    await expect(sheet.getByRole('button', { name: 'Delete' })).toBeFocused();
    // The sheet ignores a choice until it has slid in.
    await expect(async () => {
      if (await sheet.isVisible()) await page.keyboard.press('Enter');
      await expect(sheet).toBeHidden({ timeout: 1000 });
    }).toPass();
    await pressOn(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
    await expect(commentBox(page)).toBeFocused();
  });

  for (const body of ['Cheap watches', 'Cheap shoes']) {
    const { id: targetId } = await comment(ada, topic, body);
    await moderator.ok('POST /reports', { targetType: 'comment', targetId, reason: 'spam' });
  }

  await test.step('Moderation', async () => {
    await pressOn(page.getByRole('link', { name: 'Topic, back' }), 'Shift+Tab');
    await pressOn(page.getByRole('link', { name: 'Home, back' }), 'Shift+Tab');
    await pressOn(tab(page, 'Profile'));
    await pressOn(page.getByRole('button', { name: 'Moderation' }), 'Shift+Tab');

    await pressOn(rowButton(page, 'Cheap watches', 'Suspend user'));
    await pressOn(page.getByRole('radio', { name: 'Hate' }));
    await pressOn(button(page, 'Suspend'));
    await expect(rowButton(page, 'Cheap watches', 'Change suspension')).toBeFocused();
    await pressOn(rowButton(page, 'Cheap watches', 'Hide'), 'Shift+Tab');
    await expect(row(page, 'Cheap shoes')).toBeFocused();
    await pressOn(rowButton(page, 'Cheap shoes', 'Dismiss'));
    await expect(shown(page, 'No open reports')).toBeVisible();
    await expect(tab(page, 'Log')).toBeFocused();
  });
});

test('Tab reaches every comment of a long list, down and up again', async ({ device, member }) => {
  const topic = await (await member()).publish();
  const bodies = Array.from({ length: 30 }, (_, n) => `Remark ${n + 1}.`);
  for (const body of bodies.toReversed()) await comment(await member(), topic, body);
  const page = await device({ path: commentsPath(topic) });
  await expect(row(page, bodies[0])).toBeVisible();

  for (const body of bodies) await tabTo(rowButton(page, body, 'Reply'), 'Tab', 6);
  for (const body of bodies.toReversed())
    await tabTo(rowButton(page, body, 'Reply'), 'Shift+Tab', 3);
});
