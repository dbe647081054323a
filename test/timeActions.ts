import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './renderApp';
import type { CalendarDate } from '../models/time';

type EntryTimes = { date: CalendarDate; start: string; end: string };

export async function openProject(name = 'Northlight Pilot'): Promise<void> {
  await pressButton(name);
  await screen.findByRole('button', { name: 'Add entry' });
}

/** Opens a new entry from Project Detail. Times are `HH:mm`. */
export async function fillNewEntry({
  date,
  start,
  end,
}: EntryTimes): Promise<void> {
  await pressButton('Add entry');
  await fillField('Date', date);
  await fillField('Start', start);
  await fillField('End', end);
}

/** Saves the open entry and waits for Project Detail. */
export async function saveEntry(buttonName = 'Save entry'): Promise<void> {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Add entry' });
}
