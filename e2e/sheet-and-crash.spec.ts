import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown, topicCard, voteOnScreen } from './support/steps';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the Report sheet has a name, takes the keyboard and passes axe, in ${colorScheme}`, async ({
    device,
    member,
  }) => {
    const topic = await (await member()).publish();
    const page = await device({ as: await member(), path: `topic/${topic.id}`, colorScheme });
    const sheet = page.getByRole('dialog', { name: 'Why are you reporting this?' });

    await button(page, 'Report').press('Enter');
    await expect(sheet.getByRole('button', { name: 'Spam' })).toBeFocused();
    // Contrast is measured, and keys are heard, only once the sheet has slid in.
    await expect(() => expectAccessible(page)).toPass({ timeout: 20_000 });

    await expect(async () => {
      await page.keyboard.press('Escape');
      await expect(sheet).toBeHidden({ timeout: 1000 });
    }).toPass();
    await expect(button(page, 'Report')).toBeFocused();
  });

  test(`the crash screen passes axe and leads to Home, in ${colorScheme}`, async ({
    device,
    member,
  }) => {
    const ada = await member();
    const topic = await ada.publish();
    const page = await device({ as: ada, path: `topic/${topic.id}`, colorScheme });
    await expect(button(page, 'Vote')).toBeVisible();

    // Results letter their options from "A", so this breaks them and nothing before them.
    await page.evaluate(() => {
      const crash = new Error('A broken screen');
      const { fromCharCode } = String;
      const { error } = console;
      String.fromCharCode = (...codes) => {
        if (codes.length === 1 && fromCharCode(...codes) === 'B') throw crash;
        return fromCharCode(...codes);
      };
      console.error = (...logged) => logged.includes(crash) || error(...logged);
    });
    await voteOnScreen(page, 'Tea');
    await expect(shown(page, 'Any vote that you have already cast is safe.')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Back to Home').click();
    await expect(topicCard(page, topic.title)).toContainText('Voted');
  });
}
