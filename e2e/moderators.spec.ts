import { limits } from '@live-topic-voting/contract';
import type { Locator, Page } from '@playwright/test';
import { commentRef, topicRef } from '../server/test/support/replies';
import { commentsPath, fromRowMenu, pickFromSheet, row, rowButton } from './support/discussion';
import { expect, expectAccessible, test, type Member } from './support/fixtures';
import { cutOffTexts, largestText } from './support/large-text';
import { button, field, shown, tab, topicCard } from './support/steps';

const report = (reporter: Member, target: object, note?: string) =>
  reporter.ok('POST /reports', { ...target, reason: 'spam', note });
const radio = (page: Page, name: string) => page.getByRole('radio', { name });

test('six accounts’ 30 topics and 60 comments are cleared in under 30 taps, with no report', async ({
  device,
  member,
}) => {
  const ada = await member('ada');
  const genuine = await ada.publish();
  for (let n = 1; n <= 6; n++) {
    const spammer = await member(`seller${'s'.repeat(n)}`);
    for (let made = 0; made < limits.topicsPerDay; made++)
      await spammer.publish({ title: `Cheap watches from shop ${n}?` });
    for (let made = 0; made < 10; made++) await spammer.comment(genuine, 'Buy cheap watches');
  }
  const page = await device({ as: await member('moderator') });
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => window.countTap(), true),
  );

  for (let n = 6; n >= 1; n--) {
    const title = `Cheap watches from shop ${n}?`;
    const card = topicCard(page, title).first().locator('..');
    await card.getByRole('button', { name: 'Moderate' }).click();
    // A tap while the sheet slides in is ignored, and would be counted.
    await page.waitForTimeout(500);
    await pickFromSheet(page, 'Suspend user', title);
    await radio(page, 'Spam').click();
    await button(page, 'Suspend').click();
    await expect(field(page, 'Reason')).toBeHidden();
    await expect(topicCard(page, title)).toHaveCount(0);
  }

  expect(taps).toBeGreaterThanOrEqual(24);
  expect(taps).toBeLessThan(30);
  await expect(topicCard(page, genuine.title)).toBeVisible();
  expect(await ada.all('GET /topics')).toMatchObject([{ id: genuine.id, commentCount: 0 }]);
  expect(JSON.stringify(await ada.all('GET /topics/:id/comments', genuine))).not.toContain('Buy');
});

/** Taps twice within 200 ms of the page's clock, and only after the first tap has had its effect. */
async function doubleTap(page: Page, control: Locator, tookEffect: () => Promise<boolean>) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await tap();
  for (let waited = 0; !(await tookEffect()); waited += 2) {
    expect(waited).toBeLessThan(200);
    await page.clock.runFor(2);
    await page.waitForTimeout(100);
  }
  await tap();
  await page.clock.resume();
}

test('a double tap dismisses one report, suspends once, and lifts one suspension', async ({
  device,
  member,
}) => {
  const [ada, ben, moderator] = [
    await member('ada'),
    await member('ben'),
    await member('moderator'),
  ];
  const topic = await ada.publish();
  for (const body of ['Cheap watches', 'Cheap shoes'])
    await report(moderator, commentRef(await ada.comment(topic, body)));
  await moderator.ok('POST /moderation/suspend', { userId: ben.user.id, reason: 'Hate', hours: 9 });
  const page = await device({
    as: moderator,
    path: 'moderation',
    before: (page) => page.clock.install(),
  });
  const isGone = (locator: Locator) => () => locator.isHidden();

  const dismiss = rowButton(page, 'Cheap watches', 'Dismiss');
  await doubleTap(page, dismiss, isGone(dismiss));
  await rowButton(page, 'Cheap shoes', 'Suspend user').click();
  await radio(page, 'Harassment').click();
  await doubleTap(page, button(page, 'Suspend'), isGone(field(page, 'Reason')));
  await expect(row(page, 'Cheap shoes')).toContainText('Suspended');
  expect((await ada.ok('GET /me')).status).toBe('suspended');

  await tab(page, 'Suspended').click();
  const lift = rowButton(page, 'Harassment', 'Lift suspension');
  await doubleTap(page, lift, isGone(lift));
  await tab(page, 'Log').click();
  await expect(page.getByRole('article')).toHaveText([
    /Lifted a suspension.*ada/,
    /Suspended a member · A day.*Reason: Harassment.*ada/,
    /Dismissed the reports.*Reported as: Spam.*Cheap watches/,
    /Suspended a member · For 9 hours.*ben/,
  ]);
});

test('a moderator hides a comment, a topic and their own live Pulse question where it is shown', async ({
  device,
  member,
}) => {
  const [ada, moderator] = [await member('ada'), await member('moderator')];
  const topic = await ada.publish();
  await ada.comment(topic, 'Cheap watches');
  const question = await moderator.publishPulse({ title: 'A question with a typo?' });
  const page = await device({ as: moderator, path: commentsPath(topic) });
  const why = 'Why are you hiding this?';

  await fromRowMenu(page, 'Cheap watches', 'Hide');
  await pickFromSheet(page, 'Spam', why);
  await expect(row(page, 'Cheap watches')).toContainText('Hidden');
  await button(page, 'Undo').click();
  await expect(row(page, 'Cheap watches')).not.toContainText('Hidden');

  await page.goto(`/app/topic/${topic.id}`);
  await button(page, 'More actions').click();
  await pickFromSheet(page, 'Hide', 'Topic by ada');
  await pickFromSheet(page, 'Hate', why);
  await expect(shown(page, 'Topic unavailable')).toBeVisible();

  await page.goto('/app/pulse');
  await button(page, 'Moderate').click();
  await pickFromSheet(page, 'Hide', question.title);
  await pickFromSheet(page, 'Other', why);
  await expect(shown(page, question.title)).toBeHidden();
  expect((await ada.ok('GET /pulse/next')).topic).toBeNull();
  expect(await moderator.all('GET /moderation/log')).toMatchObject([
    { reason: 'Other', target: { id: question.id } },
    { reason: 'Hate', target: { id: topic.id } },
    { reason: 'Spam', undoneByHandle: moderator.user.handle },
  ]);
});

const looks = {
  'the light theme': { colorScheme: 'light' },
  'the dark theme at the largest text': { colorScheme: 'dark', ...largestText },
} as const;

for (const [name, look] of Object.entries(looks)) {
  test(`the moderators’ screens pass axe and cut off nothing in ${name}`, async ({
    device,
    member,
  }) => {
    const [ada, ben, moderator] = [
      await member('ada'),
      await member('ben'),
      await member('moderator'),
    ];
    await moderator.ok('PUT /moderation/community', { heldWords: ['casino'] });
    const topic = await ben.publish();
    const reply = await ada.comment(topic, 'Nobody asked you', await ben.comment(topic));
    await report(ben, commentRef(reply), 'This keeps happening');
    await ada.publish({ title: 'Which casino is the best?' });
    await moderator.ok('POST /moderation/hide', topicRef(await ada.publish()));
    const page = await device({ as: moderator, path: 'moderation', ...look });
    const check = async (loaded: Locator) => {
      await expect(loaded.first()).toBeVisible();
      await expectAccessible(page);
      expect(await cutOffTexts(page)).toEqual([]);
    };

    await row(page, 'Nobody asked you').getByRole('checkbox').click();
    await check(page.getByRole('toolbar'));
    if ('viewport' in look) {
      await button(page, 'More actions').click();
      await pickFromSheet(page, 'Suspend author', '1 selected');
    } else await button(page, 'Suspend author').click();
    await button(page, 'Suspend').click();
    await check(shown(page, 'Give a reason'));
    await radio(page, 'Spam').click();
    await button(page, 'Suspend').click();
    await tab(page, 'Log').click();
    await check(row(page, 'Suspended a member and hid their posts'));
    await page.goto(`/app/moderation/members/${ada.user.id}`);
    await check(row(page, 'Hidden by suspension'));
    await page.goto('/app/moderation/community/held-words');
    await check(button(page, 'Remove casino'));
  });
}
