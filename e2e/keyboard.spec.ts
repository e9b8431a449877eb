import { expect, test } from './support/fixtures';
import { button, shown, topicCard } from './support/steps';

test('going back puts the keyboard on the card that was opened', async ({ device, member }) => {
  const topic = await (await member()).publish();
  const page = await device();
  await topicCard(page, topic.title).press('Enter');
  await expect(button(page, 'Vote')).toBeVisible();

  await page.getByRole('link', { name: 'Home, back' }).press('Enter');
  await expect(topicCard(page, topic.title)).toBeFocused();
});

test('Enter leads through sign-up, and a refused entry keeps the cursor', async ({ device }) => {
  const page = await device({ path: 'sign-in' });
  const enter = async (name: string, text: string) => {
    await expect(page.getByRole('textbox', { name })).toBeFocused();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type(`${text}\n`);
  };

  await enter('Email', 'ada@example.com');
  await enter('Code', '000000');
  await enter('Handle', 'ada');
  await enter('Birth year', String(new Date().getUTCFullYear() - 5));
  await expect(shown(page, 'You must be at least 13 to join')).toBeVisible();
  await enter('Birth year', '2000');
  await expect(page.getByRole('tab', { name: 'Trend' })).toBeVisible();
});
