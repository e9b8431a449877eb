import { limits } from '@live-topic-voting/contract';
import { topicInput } from '../server/test/support/api-client';
import { unknownId } from '../server/test/support/replies';
import {
  comment,
  commentsPath,
  fromRowMenu,
  pickFromSheet,
  row,
  rowButton,
} from './support/discussion';
import { expect, test } from './support/fixtures';
import { button, field, shown, signInOnScreen, tab, topicCard } from './support/steps';

test('check 8: a comment that five members report is hidden, and is in the queue', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const { id: targetId } = await comment(ada, topic, 'Buy cheap watches');
  for (let filed = 1; filed < limits.reportsToHide; filed++)
    await (await member()).ok('POST /reports', { targetType: 'comment', targetId, reason: 'spam' });

  const fifth = await device({ as: await member(), path: commentsPath(topic) });
  await fromRowMenu(fifth, 'Buy cheap watches', 'Report');
  await pickFromSheet(fifth, 'Other');
  await fifth.getByRole('textbox', { name: 'Note' }).fill('Posted everywhere');
  await button(fifth, 'Send report').click();
  await button(fifth, 'Done').click();
  await expect(row(fifth, 'This comment is hidden')).toBeVisible();
  await expect(shown(fifth, 'Buy cheap watches')).toHaveCount(0);

  const page = await device({ as: await member('moderator'), path: 'moderation' });
  const queued = row(page, 'Buy cheap watches');
  await expect(queued).toContainText('Hidden pending review');
  await expect(queued).toContainText(/Spam · 4 reports.*Other · 1 report.*Posted everywhere/);

  await rowButton(page, 'Buy cheap watches', 'Dismiss').click();
  await expect(shown(page, 'No open reports')).toBeVisible();
  await fifth.reload();
  await fifth.getByRole('button', { name: 'You reported this' }).click();
  await expect(row(fifth, 'Buy cheap watches')).toBeVisible();
});

test('a guest signs in to report a topic, and can report it only once', async ({
  device,
  member,
}) => {
  const topic = await (await member()).publish();
  const page = await device({ path: `topic/${topic.id}` });
  await button(page, 'Report').click();
  await signInOnScreen(page, 'ben', 2000);
  await page.getByRole('button', { name: 'Choose a reason' }).click();
  await pickFromSheet(page, 'Misinformation');
  await button(page, 'Send report').click();
  await expect(shown(page, 'A moderator will review your report')).toBeVisible();
  expect(await (await member('moderator')).all('GET /moderation/queue')).toMatchObject([
    { targetId: topic.id, reports: [{ reason: 'misinformation', note: null }] },
  ]);

  await button(page, 'Done').click();
  await button(page, 'Show').click();
  await button(page, 'Report').click();
  await expect(shown(page, 'You have already reported this')).toBeVisible();
});

test('a report can be abandoned, and a typed note only after a question', async ({
  device,
  member,
}) => {
  const topic = await (await member()).publish();
  const page = await device({ as: await member(), path: `topic/${topic.id}` });
  await button(page, 'Report').click();
  await pickFromSheet(page, 'Cancel');
  await expect(page).toHaveURL(`/app/topic/${topic.id}`);

  await button(page, 'Report').click();
  await pickFromSheet(page, 'Hate');
  await field(page, 'Note').fill('a'.repeat(limits.reportNote.max + 1));
  await button(page, 'Send report').click();
  await expect(shown(page, 'Keep the note to 300 characters')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Vote')).toBeVisible();
  expect(await (await member('moderator')).all('GET /moderation/queue')).toEqual([]);
});

test('a moderator suspends an author and hides their topic, then lifts both', async ({
  device,
  member,
}) => {
  const [ada, ben] = [await member('ada'), await member()];
  const topic = await ada.publish();
  await ben.ok('POST /reports', { targetType: 'topic', targetId: topic.id, reason: 'hate' });
  const page = await device({ as: await member('moderator') });
  await expect(topicCard(page, topic.title)).toBeVisible();
  await tab(page, 'Profile').click();
  await page.getByRole('button', { name: 'Moderation' }).click();

  await rowButton(page, topic.title, 'Suspend user').click();
  await field(page, 'Reason').fill('Hateful topics');
  await button(page, 'Suspend').click();
  await expect(row(page, topic.title)).toContainText('Suspended');
  await rowButton(page, topic.title, 'Hide').click();
  await expect(shown(page, 'No open reports')).toBeVisible();
  expect((await ada.ok('GET /me')).status).toBe('suspended');
  expect(await ben.all('GET /topics')).toEqual([]);

  await tab(page, 'Hidden').click();
  await rowButton(page, topic.title, 'Unhide').click();
  await expect(shown(page, 'Nothing is hidden')).toBeVisible();
  await tab(page, 'Suspended').click();
  await rowButton(page, 'ada', 'Lift suspension').click();
  await expect(shown(page, 'Nobody is suspended')).toBeVisible();
  expect((await ada.ok('GET /me')).status).toBe('active');
  expect(await ben.all('GET /topics')).toHaveLength(1);
});

test('Moderation leads to the Pulse schedule and composer', async ({ device, member }) => {
  const page = await device({ as: await member('moderator'), path: 'moderation' });
  await button(page, 'Pulse schedule').click();
  await expect(page).toHaveURL('/app/moderation/pulse');
  await page.goBack();
  await button(page, 'New Pulse question').click();
  await expect(page).toHaveURL('/app/moderation/pulse/new');
});

test('a link lets neither a member nor a guest into Moderation', async ({ device, member }) => {
  for (const as of [await member(), undefined]) {
    const page = await device({ as });
    const asked: string[] = [];
    page.on('request', (request) => asked.push(new URL(request.url()).pathname));
    for (const path of [
      'moderation',
      'moderation/pulse',
      'moderation/pulse/new',
      'moderation/community',
      'moderation/community/categories',
      'moderation/community/usage',
      `moderation/members/${unknownId}`,
      `moderation/suspend/${unknownId}`,
    ]) {
      await page.goto(`/app/${path}`);
      await expect(shown(page, 'Only moderators can do this')).toBeVisible();
    }
    expect(asked.filter((path) => path.startsWith('/moderation'))).toEqual([]);
  }
});

test('a Pulse question can be reported from the Pulse tab', async ({ device, member }) => {
  const moderator = await member('moderator');
  const question = await moderator.ok('POST /moderation/pulse', topicInput());
  const page = await device({ as: await member(), path: 'pulse' });
  await button(page, 'Report').click();
  await pickFromSheet(page, 'Harassment');
  await button(page, 'Send report').click();
  await expect(shown(page, 'A moderator will review your report')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Report')).toBeFocused();
  await expect(shown(page, question.title)).toHaveCount(0);
  await button(page, 'Show').click();
  await expect(shown(page, question.title)).toBeVisible();
  expect(await moderator.all('GET /moderation/queue')).toMatchObject([{ targetId: question.id }]);
});
