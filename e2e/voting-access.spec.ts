import { castBallots, split } from './support/ballots';
import { expect, expectAccessible, test } from './support/fixtures';
import { cutOffTexts, largestText } from './support/large-text';
import { button, liveDot, result, shown, topicCard, voteOnScreen } from './support/steps';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on Home, Create, ballots and results in the ${colorScheme} theme`, async ({
    device,
    member,
    server,
  }) => {
    const ada = await member();
    const multi = await ada.publish({ type: 'multi', maxChoices: 2 });
    const battle = await ada.publish({
      title: 'Cats or dogs at home?',
      format: 'battle',
      options: ['Cats', 'Dogs'],
    });
    await castBallots(server.url, multi, [...Array(8).fill([0, 1]), ...split(4, 2, 7)]);
    const page = await device({ as: ada, colorScheme, reducedMotion: 'reduce' });

    await topicCard(page, multi.title).click();
    for (const name of ['Coffee', 'Juice', 'Tea'])
      await page.getByRole('checkbox', { name }).click();
    await expectAccessible(page);
    await button(page, 'Vote').click();
    await expect(shown(page, 'How it moved')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Close early').click();
    await expectAccessible(page);
    await button(page, 'Cancel').click();

    await page.goBack();
    await expect(topicCard(page, multi.title)).toContainText('Voted');
    await expectAccessible(page);

    await topicCard(page, battle.title).click();
    await expect(liveDot(page)).toBeVisible();
    await expectAccessible(page);
    await voteOnScreen(page, 'Dogs');
    await expect(result(page, 'Dogs, 1 vote, 100 percent, your choice')).toBeVisible();
    await expectAccessible(page);

    await page.goto('/app/create');
    await page.getByRole('radio', { name: 'Multiple choice' }).click();
    await button(page, 'Publish').click();
    await expect(shown(page, 'Add at least 2 options')).toBeVisible();
    await expectAccessible(page);
  });
}

test('a screen reader gets one stop for each option, and no live region carries tallies', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const topic = await ada.publish({ options: ['Bus', 'Bike', 'Walk'] });
  await castBallots(server.url, topic, split(1, 1, 1));
  await ada.vote(topic, 0);
  const page = await device({ as: ada, path: `topic/${topic.id}` });

  await expect(result(page, 'Bus, 2 votes, 50 percent, your choice')).toBeVisible();
  await expect(page.getByRole('img', { name: /percent/ })).toHaveCount(3);
  const regions = page.locator('[aria-live], [role=alert], [role=status]');
  await expect(regions.filter({ hasText: /\d/ })).toHaveCount(0);
});

for (const format of ['battle', 'standard'] as const) {
  test(`80-character options of a ${format} topic show in full at over 200% text`, async ({
    device,
    member,
  }) => {
    const ada = await member();
    const options = ['W'.repeat(80), 'A long answer that goes on '.repeat(3).slice(0, 80)];
    const topic = await ada.publish({ format, options });
    const page = await device({ as: ada, path: `topic/${topic.id}`, ...largestText });
    await expect(page.getByRole('radio')).toContainText(options);
    expect(await cutOffTexts(page)).toEqual([]);

    await voteOnScreen(page, options[0]);
    await expect(page.getByRole('img', { name: /percent/ })).toContainText(options);
    expect(await cutOffTexts(page)).toEqual([]);
  });
}

test('an Arabic Battle runs right to left, and each percent stays with its option', async ({
  device,
  member,
  server,
}) => {
  const ada = await member();
  const topic = await ada.publish({
    title: 'أيهما تفضل في الصباح؟',
    format: 'battle',
    options: ['شاي', 'قهوة'],
  });
  await castBallots(server.url, topic, split(2, 1));
  await ada.vote(topic, 0);
  const page = await device({ as: ada, path: `topic/${topic.id}` });

  await expect(page.getByRole('heading', { name: topic.title })).toHaveCSS('direction', 'rtl');
  await expect(result(page, 'شاي, 3 votes, 75 percent, your choice')).toContainText('شاي75%');
  await expect(result(page, 'قهوة, 1 vote, 25 percent')).toContainText('قهوة25%');
  await expect(shown(page, 'leads by 2')).toHaveCSS('direction', 'ltr');
});

for (const [who, options, moves] of [
  ['by default', {}, true],
  ['under the app’s reduced motion', { settings: { reduceMotion: true } }, false],
  ['under the system’s reduced motion', { reducedMotion: 'reduce' }, false],
] as const) {
  test(`bars and the live dot ${moves ? 'move' : 'are still'} ${who}`, async ({
    device,
    member,
  }) => {
    const ada = await member();
    const topic = await ada.publish();
    await ada.vote(topic, 0);
    const page = await device({ as: ada, path: `topic/${topic.id}`, ...options });
    await expect(liveDot(page)).toBeVisible();
    await expect(page.getByTestId('bar').first()).toHaveCSS(
      'transition-duration',
      moves ? '0.45s' : '0s',
    );
    expect(await page.evaluate(() => document.getAnimations().length > 0)).toBe(moves);
  });
}
