import { refusals, serverTimeHeader } from '@live-topic-voting/contract';
import { bookmark, expectCards } from './support/archive';
import { expect, test, type Member } from './support/fixtures';
import { hold } from './support/gate';
import {
  button,
  commute,
  drink,
  hideTopic,
  liveDot,
  openHome,
  openSaved,
  publishAndSave,
  shown,
  signInOnScreen,
  snack,
  tab,
  topicCard,
  voteOnScreen,
} from './support/steps';

async function savedTitles(saver: Member): Promise<string[]> {
  return (await saver.all('GET /saves')).map(({ title }) => title);
}

test('a save from a Home card shows in Saved and on the topic before the server answers', async ({
  member,
  device,
}) => {
  const { ada, page } = await openHome({ member, device });
  const release = await hold(page, /\/saves$/);

  await bookmark(page, drink).click();
  await expect(bookmark(page, drink)).toHaveAccessibleName('Unsave');
  await topicCard(page, drink).click();
  // The socket opens after the topic has been asked for, and that reply still says "not saved".
  await expect(liveDot(page)).toBeVisible();
  await expect(button(page, 'Saved')).toBeVisible();
  await page.goBack();
  await tab(page, 'Archive').click();
  await tab(page, 'Saved').click();
  await expectCards(page, [drink]);

  release();
  await expect.poll(() => savedTitles(ada)).toEqual([drink]);
  await expectCards(page, [drink]);
});

test('a guest who taps a bookmark signs in, and the topic is saved', async ({ member, device }) => {
  const ada = await member('ada');
  await ada.publish({ title: drink });
  const page = await device();
  await bookmark(page, drink).click();
  await signInOnScreen(page, 'ada');
  await expect.poll(() => savedTitles(ada)).toEqual([drink]);
  await expect(bookmark(page, drink)).toHaveAccessibleName('Unsave');
});

test('Undo returns an unsaved topic to its place', async ({ member, device }) => {
  const { ada, page } = await openSaved({ member, device }, [drink, commute, snack]);

  await bookmark(page, commute).click();
  await expectCards(page, [snack, drink]);
  await expect.poll(() => savedTitles(ada)).toEqual([snack, drink]);
  await button(page, 'Undo').click();
  await expectCards(page, [snack, commute, drink]);
  await expect.poll(() => savedTitles(ada)).toEqual([snack, commute, drink]);
});

test('a swipe unsaves, and does not open the topic', async ({ member, device }) => {
  const { ada, page } = await openSaved({ member, device }, [drink, commute]);
  await expectCards(page, [commute, drink]);

  const { y, height } = await topicCard(page, commute).boundingBox();
  await page.mouse.move(320, y + height - 20);
  await page.mouse.down();
  await page.mouse.move(100, y + height - 20, { steps: 10 });
  await page.mouse.up();
  await expectCards(page, [drink]);
  await expect.poll(() => savedTitles(ada)).toEqual([drink]);
  await expect(button(page, 'Undo')).toBeVisible();
});

test('quick taps end as the last one asked', async ({ member, device }) => {
  const { ada, page } = await openHome({ member, device });
  const release = await hold(page, /\/saves$/);
  for (let taps = 0; taps < 4; taps++) await bookmark(page, drink).click();

  const unsaved = page.waitForResponse((reply) => reply.request().method() === 'DELETE');
  release();
  await unsaved;
  expect(await savedTitles(ada)).toEqual([]);
  await expect(bookmark(page, drink)).toHaveAccessibleName('Save');
});

test('a save that the server refuses is taken back, with its message', async ({
  member,
  device,
}) => {
  const [ada, moderator] = [await member(), await member('moderator')];
  const topic = await ada.publish({ title: drink });
  const page = await device({ as: ada });
  await expectCards(page, [drink]);
  await hideTopic(moderator, topic);
  const release = await hold(page, /\/saves$/);

  await bookmark(page, drink).click();
  await expect(bookmark(page, drink)).toHaveAccessibleName('Unsave');
  release();
  await expect(page.getByRole('alert')).toHaveText('Topic unavailable');
  await expect(bookmark(page, drink)).toHaveAccessibleName('Save');
  await tab(page, 'Archive').click();
  await tab(page, 'Saved').click();
  await expect(shown(page, 'No saved topics yet')).toBeVisible();
});

test('an unsave that fails puts the card back', async ({ member, device }) => {
  const ada = await member();
  for (const title of [drink, commute]) await publishAndSave(ada, title);
  const page = await device({ as: ada, path: 'archive' });
  const { status, message } = refusals.unavailable;
  await page.route(/\/saves\//, (route) =>
    route.fulfill({
      status,
      headers: { [serverTimeHeader]: String(Date.now()) },
      json: { error: { code: 'unavailable', message } },
    }),
  );
  await tab(page, 'Saved').click();
  await bookmark(page, commute).click();
  await expect(page.getByRole('alert')).toHaveText(message);
  await expectCards(page, [commute, drink]);
});

test('"Not voted yet" lists open topics closing soonest first, and Saved shows them no results', async ({
  member,
  device,
}) => {
  const [ada, ben] = [await member(), await member()];
  const soon = await publishAndSave(ada, drink, { durationMinutes: 60 });
  const closed = await publishAndSave(ada, snack);
  await publishAndSave(ada, commute, { durationMinutes: 600 });
  await ben.vote(closed, 0);
  await ada.ok('POST /topics/:id/close', closed);
  const page = await device({ as: ada, path: 'archive' });
  await tab(page, 'Saved').click();
  await expectCards(page, [commute, snack, drink]);
  await expect(shown(page, '%')).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Not voted yet' }).click();
  await expectCards(page, [drink, commute]);
  await topicCard(page, soon.title).click();
  await voteOnScreen(page, 'Tea');
  await expect(shown(page, 'Your vote')).toBeVisible();
  await page.goBack();
  await expectCards(page, [commute]);
});

test('a hidden topic keeps its row without its text, and can be unsaved', async ({
  member,
  device,
}) => {
  const [ada, moderator] = [await member(), await member('moderator')];
  const topic = await publishAndSave(ada, drink);
  await ada.vote(topic, 0);
  await hideTopic(moderator, topic);
  const page = await device({ as: ada, path: 'archive' });
  await expect(shown(page, 'Topic unavailable')).toBeVisible();
  await expect(page.getByText(drink)).toHaveCount(0);

  await tab(page, 'Saved').click();
  await button(page, 'Unsave').click();
  await expect(shown(page, 'No saved topics yet')).toBeVisible();
  await expect.poll(() => savedTitles(ada)).toEqual([]);
});
