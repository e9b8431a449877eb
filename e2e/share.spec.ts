import { resultsNotice } from '@live-topic-voting/contract';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/steps';

test('Share hands the title and link to the browser’s sheet', async ({
  device,
  member,
  server,
}) => {
  const topic = await (await member()).publish();
  const shared: ShareData[] = [];
  const page = await device({
    path: `topic/${topic.id}`,
    async before(page) {
      await page.exposeFunction('recordShare', (data: ShareData) => shared.push(data));
      await page.addInitScript('navigator.share = (data) => recordShare(data)');
    },
  });
  await button(page, 'Share').click();
  await expect
    .poll(() => shared)
    .toMatchObject([{ title: topic.title, url: `${server.url}/t/${topic.id}` }]);
});

test('with no sheet, Share copies a link whose page leads a newcomer to the topic', async ({
  device,
  member,
}) => {
  const ada = await member();
  const topic = await ada.publish({ title: 'Is <b>bold</b> & "quoted" text safe?' });
  await ada.vote(topic, 0);
  const page = await device({
    as: ada,
    path: `topic/${topic.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
    before: (page) => page.addInitScript('delete Navigator.prototype.share'),
  });
  await button(page, 'Share').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  const [title, link] = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  expect(title).toBe(topic.title);

  const newcomer = await device({ onboarded: false });
  await newcomer.goto(link);
  await expect(newcomer.getByRole('heading', { name: topic.title })).toBeVisible();
  await expect(newcomer.getByRole('listitem')).toHaveText(['Tea', 'Coffee', 'Juice']);
  await expect(shown(newcomer, resultsNotice)).toBeVisible();
  await expect(newcomer.getByRole('link', { name: 'Open in app' })).toHaveAttribute(
    'href',
    `livetopicvoting://topic/${topic.id}`,
  );

  await ada.ok('POST /topics/:id/close', topic);
  await newcomer.reload();
  await expect(newcomer.getByRole('listitem').first()).toContainText('100% (1)');

  await newcomer.getByRole('link', { name: 'Open in the browser' }).click();
  await button(newcomer, 'Continue').click();
  await expect(newcomer.getByRole('heading', { name: topic.title })).toBeVisible();
});

test('a link to a hidden, unknown or malformed topic reads "Topic unavailable"', async ({
  device,
  member,
}) => {
  const topic = await (await member()).publish();
  await (
    await member('moderator')
  ).ok('POST /moderation/hide', { targetType: 'topic', targetId: topic.id });

  const page = await device();
  for (const id of [topic.id, crypto.randomUUID(), 'nonsense']) {
    for (const link of [`/t/${id}`, `/app/t/${id}`]) {
      await page.goto(link);
      await expect(page.getByRole('heading', { name: 'Topic unavailable' })).toBeVisible();
      await expect(page.getByText(topic.title)).toHaveCount(0);
    }
  }
});
