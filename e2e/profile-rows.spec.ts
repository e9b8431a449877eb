import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/steps';

test('a member changes their interests in Profile, and Create starts on the first', async ({
  device,
  member,
}) => {
  const ada = await member();
  const page = await device({ as: ada, path: 'profile', settings: { interests: ['games'] } });
  await page.getByRole('button', { name: 'Your interests', expanded: false }).click();
  await page.getByRole('checkbox', { name: 'Games', checked: true }).click();
  await page.getByRole('checkbox', { name: 'Travel' }).click();
  await expectAccessible(page);
  await expect.poll(() => ada.ok('GET /settings')).toMatchObject({ interests: ['travel'] });

  await page.getByRole('button', { name: 'My topics' }).click();
  await button(page, 'Create topic').click();
  await expect(page.getByRole('combobox', { name: 'Category' })).toHaveValue('travel');
});

test('a tap on the words of a switch’s row turns the switch', async ({ device }) => {
  const page = await device({ path: 'profile' });
  await shown(page, 'Reduced motion').click();
  await expect(page.getByRole('switch', { name: 'Reduced motion' })).toBeChecked();
});
