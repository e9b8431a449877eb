import { advanceClock } from '../server/test/support/api-client';
import { expect, test } from './support/fixtures';
import { button, field, result, shown, signInOnScreen, tab, topicCard } from './support/steps';

test('check 1: an empty database reads "No topics yet", with a Create button', async ({
  device,
}) => {
  const page = await device();
  await expect(tab(page, 'New')).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, 'No topics yet')).toBeVisible();

  await button(page, 'Create').click();
  await signInOnScreen(page, 'ada', 2000);
  await expect(page.getByRole('heading', { name: 'Create topic' })).toBeVisible();
});

test('check 2: a topic needs two options, and then appears in New', async ({ device, member }) => {
  const page = await device({ as: await member(), path: 'create' });
  await field(page, 'Question').fill('Which season is the best?');
  await field(page, 'Option A').fill('Summer');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Add at least 2 options')).toBeInViewport();

  await field(page, 'Option B').fill('Winter');
  await button(page, 'Publish').click();
  await expect(tab(page, 'New')).toHaveAttribute('aria-selected', 'true');
  await expect(topicCard(page, 'Which season is the best?')).toContainText('0 votes');
});

test('check 3: a single-choice vote shows 1 vote, 100% and 1 participant', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish();
  const page = await device({ as: ada });
  await topicCard(page, topic.title).click();
  await expect(page).toHaveURL(`/app/topic/${topic.id}`);
  await page.getByRole('radio', { name: 'Coffee' }).click();
  await button(page, 'Vote').click();

  await expect(result(page, 'Coffee, 1 vote, 100 percent, your choice')).toContainText('100%');
  await expect(result(page, 'Tea, 0 votes, 0 percent')).toBeVisible();
  await expect(shown(page, '1 vote · 1 participant')).toBeVisible();
  await expect(shown(page, 'participating users only')).toBeVisible();
  await expect(button(page, 'Vote')).toHaveCount(0);
  await expect(page.getByRole('radio')).toHaveCount(0);

  await page.goBack();
  await expect(topicCard(page, topic.title)).toContainText(/1 vote.*Voted/);
});

test('check 4: a third tick is blocked, and both picks show 100% of participants', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish({ type: 'multi', maxChoices: 2 });
  const page = await device({ as: ada, path: `topic/${topic.id}` });
  for (const name of ['Tea', 'Coffee', 'Juice']) await page.getByRole('checkbox', { name }).click();

  await expect(page.getByRole('checkbox', { name: 'Juice' })).not.toBeChecked();
  await expect(shown(page, '2 of 2 chosen')).toBeVisible();
  await expect(shown(page, 'You can choose up to 2')).toBeVisible();

  await button(page, 'Vote').click();
  await expect(result(page, 'Tea, 1 vote, 100 percent, your choice')).toBeVisible();
  await expect(result(page, 'Coffee, 1 vote, 100 percent, your choice')).toBeVisible();
  await expect(shown(page, 'percent of participants')).toBeVisible();
});

test('check 5: a vote on one device moves the bars on another', async ({ device, member }) => {
  const [ada, ben] = [await member(), await member()];
  const topic = await ada.publish();
  await ben.vote(topic, 0);
  const path = `topic/${topic.id}`;
  const voter = await device({ as: ada, path });
  const watcher = await device({ as: ben, path });
  await expect(watcher.getByText('Live', { exact: true }).filter({ visible: true })).toBeVisible();
  // With reads cut off, only the socket can bring the news.
  await watcher.route('**/topics/*', (route) => route.abort());

  await voter.getByRole('radio', { name: 'Coffee' }).click();
  await button(voter, 'Vote').click();

  const coffee = result(watcher, 'Coffee, 1 vote, 50 percent');
  await expect(coffee.getByTestId('bar')).toHaveAttribute('style', /translateX\(-50%\)/);
  await expect(result(watcher, 'Tea, 1 vote, 50 percent, your choice')).toBeVisible();
});

test('check 6: at closesAt the Vote button goes, and a guest sees the results', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const topic = await ada.publish({ durationMinutes: 60 });
  await ada.vote(topic, 0);
  const guest = await device({ path: `topic/${topic.id}` });
  await expect(button(guest, 'Sign in and vote')).toBeVisible();

  await advanceClock(server.url, 60);
  await expect(result(guest, 'Tea, 1 vote, 100 percent')).toBeVisible();
  await expect(shown(guest, 'Final results')).toBeVisible();
  await expect(button(guest, 'Sign in and vote')).toHaveCount(0);
});
