import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, field, shown, topicCard } from './support/steps';

const title = 'Which season is the best?';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const optionLabels = (page: Page) =>
  field(page, 'Option ').evaluateAll((inputs) => inputs.map((input) => input.value));

async function fillIn(page: Page): Promise<void> {
  await field(page, 'Question').fill(title);
  await field(page, 'Option A').fill('1. Spring\n\n2. Summer\n3. Autumn\n');
}

test('options are pasted, added, moved and removed, and every field reaches the server', async ({
  device,
  member,
}) => {
  const ada = await member();
  const page = await device({ as: ada, path: 'create' });
  await fillIn(page);
  await field(page, 'Option C').press('Enter');
  await expect(field(page, 'Option D')).toBeFocused();
  await page.keyboard.type('Winter');
  await button(page, 'Remove Option B').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Option C up').click();
  await field(page, 'Description').fill('Think of the weather.');
  await choose(page, 'Debate');
  await choose(page, 'Multiple choice');
  await choose(page, '2');
  await page.getByRole('combobox', { name: 'Category' }).selectOption('Travel');
  await page.getByRole('combobox', { name: 'Closes after' }).selectOption('3 hours');
  await button(page, 'Publish').click();

  await expect(topicCard(page, title)).toContainText('2 hours left');
  expect(await ada.all('GET /topics')).toMatchObject([
    {
      description: 'Think of the weather.',
      categoryId: 'travel',
      format: 'debate',
      type: 'multi',
      maxChoices: 2,
      options: [{ label: 'Spring' }, { label: 'Winter' }, { label: 'Autumn' }],
    },
  ]);
  await button(page, 'Create topic').click();
  await expect(field(page, 'Question')).toBeEmpty();
});

test('a draft survives a switch to Battle and a restart, until it is discarded', async ({
  device,
  member,
}) => {
  const page = await device({ as: await member(), path: 'create' });
  await fillIn(page);
  await choose(page, 'Multiple choice');
  await choose(page, 'Battle');
  await expect(page.getByRole('radio', { name: 'Single choice' })).toBeChecked();
  await button(page, 'Publish').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'A Battle has exactly 2 options' }),
  ).toBeInViewport();

  await page.reload();
  await choose(page, 'Standard');
  await expect(page.getByRole('radio', { name: 'Multiple choice' })).toBeChecked();
  await expect(field(page, 'Question')).toHaveValue(title);
  expect(await optionLabels(page)).toEqual(['Spring', 'Summer', 'Autumn']);

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect.poll(() => optionLabels(page)).toEqual(['', '']);
});

test('counters count what a reader sees, and each error stands by its field', async ({
  device,
  member,
}) => {
  const page = await device({ as: await member(), path: 'create' });
  await field(page, 'Question').fill('👩‍👩‍👧 ラーメン？');
  await expect(shown(page, '7/140')).toBeVisible();
  await field(page, 'Option A').fill(`Tea\nTEA\n${'x'.repeat(81)}`);
  await expect(shown(page, '81/80')).toBeVisible();
  await button(page, 'Publish').click();

  await expect(field(page, 'Question')).toHaveAccessibleDescription(/10 to 140 characters/);
  await expect(field(page, 'Option B')).toHaveAccessibleDescription(/already in the list/);
  await expect(field(page, 'Option C')).toHaveAccessibleDescription(/1 to 80 characters/);
});

test('a 30-day topic made in Berlin on 2 October has the same time left in Kolkata', async ({
  device,
  member,
}) => {
  const berlin = await device({
    as: await member(),
    path: 'create',
    timezoneId: 'Europe/Berlin',
    before: (fresh) => fresh.clock.install({ time: '2027-10-02T10:00:00+02:00' }),
  });
  await fillIn(berlin);
  await berlin.getByRole('combobox', { name: 'Closes after' }).selectOption('30 days');
  await button(berlin, 'Publish').click();
  await expect(topicCard(berlin, title)).toContainText('29 days left');

  const kolkata = await device({ timezoneId: 'Asia/Kolkata' });
  await expect(topicCard(kolkata, title)).toContainText('29 days left');
});
