import {
  comment,
  commentsPath,
  fromRowMenu,
  pickFromSheet,
  postOnScreen,
  row,
  rowButton,
} from './support/discussion';
import { expect, expectAccessible, test } from './support/fixtures';
import { cutOffTexts, largestText } from './support/large-text';
import { withPermission } from './support/pulse';
import { button, commute, drink, shown, snack, topicCard } from './support/steps';

const refusal = 'You cannot interact with this member';

test('a blocked member reaches their target by no path', async ({ device, member }) => {
  const [ana, pest, friend] = [await member('ana'), await member('pest'), await member('friend')];
  const [hers, neutral] = [
    await ana.publish({ title: drink }),
    await friend.publish({ title: snack }),
  ];
  const herComment = await comment(ana, neutral, 'Popcorn, always');
  await pest.publish({ title: 'Which snack is as dull as Ana?' });
  await comment(pest, hers, 'Nobody cares');
  await comment(pest, neutral, 'Of course you would', herComment.id);

  const page = await device({ as: ana, before: withPermission('granted') });
  await expect(topicCard(page, 'as dull as Ana')).toBeVisible();
  await page.getByRole('button', { name: /^Activity, .?2/ }).click();
  await shown(page, 'Nobody cares').click();
  await fromRowMenu(page, 'Nobody cares', 'Block');
  await button(page, 'Block').click();
  await expect(shown(page, 'From someone you blocked')).toBeVisible();
  await expect(shown(page, 'Nobody cares')).toHaveCount(0);

  await test.step('Activity and Home forget them without a reload', async () => {
    await page.goBack();
    await expect(shown(page, 'Nothing yet')).toBeVisible();
    await page.goBack();
    await expect(topicCard(page, snack)).toBeVisible();
    await expect(shown(page, /as dull as Ana|From someone you blocked/)).toHaveCount(0);
  });

  await test.step('they cannot comment on her topic, or reply to or like her comment', async () => {
    const theirs = await device({ as: pest, path: commentsPath(hers) });
    await postOnScreen(theirs, 'Still here');
    await expect(shown(theirs, refusal)).toBeVisible();
    await theirs.goto(`/app/${commentsPath(neutral)}`);
    await rowButton(theirs, 'Popcorn', 'Like, 0 likes').click();
    await expect(shown(theirs, refusal)).toBeVisible();
    await theirs.reload();
    await rowButton(theirs, 'Popcorn', 'Reply').click();
    await postOnScreen(theirs, 'Still here');
    await expect(shown(theirs, refusal)).toBeVisible();
  });

  await test.step('a friend’s reply is the only news', async () => {
    await pest.publish({ title: 'Which snack would Ana hate?' });
    await comment(pest, neutral, 'Ana is wrong about popcorn');
    expect((await ana.ok('POST /notifications/sync')).items).not.toContainEqual(
      expect.objectContaining({ kind: 'reply' }),
    );
    await comment(friend, neutral, 'Agreed', herComment.id);
    await expect(shown(page, 'Someone replied to your comment')).toBeVisible();
    await page.getByRole('button', { name: /^Activity, .?1/ }).click();
    await expect(shown(page, /replied to you$|commented on your topic/)).toHaveText([/friend/]);
  });

  await test.step('what they post elsewhere stays out of her feed, search and threads', async () => {
    await page.goto('/app/');
    await expect(topicCard(page, snack)).toBeVisible();
    await expect(shown(page, /Ana|From someone you blocked/)).toHaveCount(0);
    await page.goto('/app/search');
    await page.getByLabel('Search all topics').fill('snack');
    await expect(topicCard(page, snack)).toBeVisible();
    await expect(shown(page, /Ana|From someone you blocked/)).toHaveCount(0);
    await page.goto(`/app/${commentsPath(neutral)}`);
    await expect(rowButton(page, 'Popcorn, always', 'Like, 0 likes')).toBeVisible();
    await expect(shown(page, 'From someone you blocked')).toHaveCount(2);
    await expect(shown(page, /Ana is wrong|Of course|Still here/)).toHaveCount(0);
    await page.getByRole('button', { name: 'From someone you blocked' }).first().click();
    await expect(row(page, 'Ana is wrong')).toBeVisible();
  });
});

test('blocking from a topic and from a report, and lifting it in Profile', async ({
  device,
  member,
}) => {
  const [me, ben, cat] = [await member(), await member('ben'), await member('cat')];
  const [bens, cats] = [await ben.publish({ title: commute }), await cat.publish({ title: snack })];
  const page = await device({ as: me, path: `topic/${bens.id}`, ...largestText });
  const expectFit = async () => {
    await expectAccessible(page);
    expect(await cutOffTexts(page)).toEqual([]);
  };

  await button(page, 'More actions').click();
  await pickFromSheet(page, 'Block', /^Topic by/);
  await button(page, 'Block').click();
  await expect(shown(page, 'From someone you blocked')).toBeVisible();
  await expectFit();

  await page.goto(`/app/topic/${cats.id}`);
  await button(page, 'Report').click();
  await pickFromSheet(page, 'Harassment');
  await button(page, 'Send report').click();
  await page.getByRole('button', { name: /^Block .?cat/ }).click();
  await expect(shown(page, /You blocked .?cat/)).toBeVisible();
  await expectFit();
  await button(page, 'Done').click();
  await expect(shown(page, 'You reported this')).toBeVisible();

  await page.goto('/app/profile');
  await button(page, 'Blocked members').click();
  await expect(page.getByRole('button', { name: /^Unblock/ })).toHaveCount(2);
  await expectFit();
  await page.getByRole('button', { name: /^Unblock .?ben/ }).dblclick();
  await expect(page.getByRole('button', { name: /^Block .?ben/ })).toBeVisible();
  expect(await me.all('GET /blocks')).toEqual([{ userId: cat.user.id, handle: 'cat' }]);
  await page.goto('/app/');
  await expect(topicCard(page, commute)).toBeVisible();
});
