import { bookmark, expectCards } from './support/archive';
import { expect, test, type Member } from './support/fixtures';
import {
  button,
  commute,
  drink,
  hideTopic,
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
  await expect(topicCard(page, snack)).toContainText('Finished firstTea100%');
  await expect(shown(page, '%')).toHaveCount(1);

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
