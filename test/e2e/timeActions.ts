import type { Page } from 'playwright-core';
import { fillField, pressButton } from './actions';

type EntryTimes = { date: string; start: string; end: string };

/** Opens a new entry from Project Detail. Times are `HH:mm`. */
export async function fillNewEntry(
  page: Page,
  { date, start, end }: EntryTimes,
): Promise<void> {
  await pressButton(page, 'Add entry');
  await page.getByRole('button', { name: 'Save entry' }).waitFor();
  await fillField(page, 'Date', date);
  await fillField(page, 'Start', start);
  await fillField(page, 'End', end);
}

export async function saveEntry(page: Page): Promise<void> {
  await pressButton(page, 'Save entry');
  await page
    .getByRole('button', { name: 'Save entry' })
    .waitFor({ state: 'hidden' });
}
