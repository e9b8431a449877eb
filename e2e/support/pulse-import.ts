import { expect, type Page } from '@playwright/test';
import { button, shown } from './steps';

/** A CSV file of one question a day, starting the day after tomorrow in any time zone's terms. */
export function dailyQuestions(days: number): string {
  const rows = Array.from({ length: days }, (_, n) => {
    const date = new Date(Date.now() + (n + 2) * 86_400_000).toISOString().slice(0, 10);
    return `${date},Is day ${n + 1} a good day?,Yes,No`;
  });
  return ['date,question,option 1,option 2', ...rows].join('\r\n');
}

/** Answers the file picker that the button named `opener` opens. */
export async function chooseFile(page: Page, content: string | Buffer, opener = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name: 'Pulse.csv', mimeType: 'text/csv', buffer });
}

/** From a moderator's Pulse schedule, imports 30 daily questions, and ends on the schedule. */
export async function importMonthOfPulse(page: Page): Promise<void> {
  await button(page, 'Import from a spreadsheet').click();
  await chooseFile(page, dailyQuestions(30));
  await button(page, 'Schedule 30 questions').click();
  await expect(shown(page, '30 questions scheduled')).toBeVisible();
  await expect(button(page, 'Reword').first()).toBeVisible();
}
