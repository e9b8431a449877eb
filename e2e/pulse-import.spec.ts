import { sheetMessages } from '@live-topic-voting/contract';
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { advanceClock } from '../server/test/support/api-client';
import { expect, expectAccessible, test } from './support/fixtures';
import { cutOffTexts, largestText } from './support/large-text';
import { chooseFile, dailyQuestions, importMonthOfPulse } from './support/pulse-import';
import { button, field, result, shown } from './support/steps';

async function download(page: Page, name: string): Promise<Buffer> {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await started).path());
}

test('a month is imported, ends the warning, is not imported twice, and is reworded', async ({
  member,
  device,
}) => {
  const moderator = await member('moderator');
  const page = await device({ as: moderator, path: 'moderation', timezoneId: 'Asia/Tokyo' });
  const warning = shown(page, 'Pulse has no question for the next 7 days');
  await expect(warning).toBeVisible();
  await button(page, 'Pulse schedule').click();
  await expect(warning).toBeVisible();
  await importMonthOfPulse(page);
  await expect(warning).toBeHidden();

  await button(page, 'Reword').first().click();
  await field(page, 'Option B').fill('Not at all');
  await expectAccessible(page);
  await button(page, 'Save changes').click();
  await expect(page.getByRole('group', { name: 'Is day 1 a' })).toContainText('Yes · Not at all');

  await button(page, 'Import from a spreadsheet').click();
  await chooseFile(page, dailyQuestions(31));
  await expect(shown(page, '30 are already scheduled')).toBeVisible();
  await button(page, 'Schedule 1 question').click();
  await expect(shown(page, '1 question scheduled')).toBeVisible();
  const times = (await moderator.all('GET /moderation/pulse')).map(({ pulseAt }) =>
    pulseAt.slice(11, 16),
  );
  expect(times).toEqual(Array(31).fill('00:00'));
});

test('pasted cells show their problems by row, and ask which way their dates go', async ({
  member,
  device,
}) => {
  const page = await device({
    as: await member('moderator'),
    path: 'moderation/pulse/import',
    colorScheme: 'dark',
  });
  const year = new Date().getFullYear() + 1;
  const paste = async (time: string) => {
    const rows = [
      'date\ttime\tquestion\toption 1\toption 2',
      '',
      `02/03/${year}\t${time}\tWhich agent is best?\t007\t1.5`,
    ];
    await field(page, 'Or paste cells').fill(rows.join('\n'));
    await button(page, 'Preview').click();
  };
  await expect(button(page, 'Choose a file')).toBeVisible();
  await expectAccessible(page);
  await paste('teatime');
  await expect(page.getByRole('group', { name: 'Row 3' })).toContainText(sheetMessages.time);
  await expectAccessible(page);

  await button(page, 'Edit cells').click();
  await paste('4:30 PM');
  await page.getByRole('radio', { name: '2 March' }).click();
  const card = page.getByRole('group', { name: 'Which agent is best?' });
  await expect(card).toContainText(`Mar 2, ${year} 4:30 PM`);
  await expect(card.getByRole('radio', { name: '007' })).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'February 3' }).click();
  await expect(card).toContainText(`Feb 3, ${year}`);
});

test('the Japanese template goes back in as it came, and fits the largest text', async ({
  member,
  device,
}) => {
  const settings = { ...largestText.settings, language: 'ja' } as const;
  const page = await device({
    ...largestText,
    settings,
    as: await member('moderator'),
    path: 'moderation/pulse/import',
  });
  const template = await download(page, 'テンプレートを入手');
  expect(template.toString()).toMatch(/^\uFEFF日付,時刻,質問/);
  expect(await cutOffTexts(page)).toEqual([]);
  await chooseFile(page, template, 'ファイルを選ぶ');
  await expect(button(page, '3問を予約')).toBeVisible();
  expect(await cutOffTexts(page)).toEqual([]);
});

test('a past question shows its turnout, and its results once it has closed', async ({
  server,
  member,
  device,
}) => {
  const moderator = await member('moderator');
  const question = await moderator.publishPulse({ durationMinutes: 60 });
  const page = await device({ as: moderator, path: 'moderation/pulse' });
  await button(page, 'Past questions').click();
  await expect(shown(page, 'Results show when it closes')).toBeVisible();
  await (await member()).vote(question, 1);
  await expect(shown(page, '1 participant')).toBeVisible();

  await advanceClock(server.url, 60);
  await expect(result(page, 'Coffee, 1 vote, 100 percent')).toBeVisible();
  await expectAccessible(page);
  const csv = await download(page, 'Download all results (CSV)');
  expect(csv.toString()).toMatch(/^\uFEFFquestion,option.*,Coffee,1,100,1,closed/s);
});
