import type { Page } from 'playwright-core';
import { formatDuration } from '../../data/format/text';
import { fillField, pressButton, pressControl, waitForText } from './actions';
import { fillNewEntry, saveEntry } from './timeActions';

type ShootDay = {
  date: string;
  start: string;
  end: string;
  /** The start of each 30-minute meal. */
  meals: string[];
  chooseOptions?: (page: Page) => Promise<void>;
};

const SHOOT_DAYS: ShootDay[] = [
  {
    date: '2027-01-04',
    start: '09:00',
    end: '14:00',
    meals: [],
    chooseOptions: async page => {
      await pressControl(page, 'Waive kit fee');
      await pressButton(page, 'Day type');
      await pressControl(page, 'Travel day');
    },
  },
  { date: '2027-01-05', start: '07:00', end: '17:30', meals: ['13:00'] },
  // The meal is 70 minutes late.
  { date: '2027-01-06', start: '07:00', end: '17:30', meals: ['14:10'] },
  {
    date: '2027-01-07',
    start: '09:00',
    end: '23:00',
    meals: ['15:00', '21:00'],
  },
  // A forced call, after 8 hours of rest.
  { date: '2027-01-08', start: '07:00', end: '17:30', meals: ['13:00'] },
  {
    date: '2027-01-09',
    start: '08:00',
    end: '19:30',
    meals: ['14:00'],
    // Accepts the suggested sixth day.
    chooseOptions: page => pressButton(page, 'Apply'),
  },
];

/** Fills an open Project Edit: film crew, $550 for 10 hours, and a $75 kit fee. */
export async function fillCrewProject(page: Page): Promise<void> {
  await fillField(page, 'Project name', 'Desert Feature');
  await pressControl(page, 'Film crew');
  await fillField(page, 'Rate per day', '550');
  await pressControl(page, 'Kit fee');
  await fillField(page, 'Kit fee per day', '75');
}

async function addMeals(page: Page, starts: string[]): Promise<void> {
  for (const [index, start] of starts.entries()) {
    const label = index === 0 ? 'Break' : `Break ${index + 1}`;
    await pressButton(page, 'Add break');
    await fillField(page, `${label} start`, start);
    // The repriced card changes height, which would move the next button during its click.
    await waitForText(page, `less ${formatDuration(30 * (index + 1))} break`);
  }
}

/** From Project Detail, enters January 4 to 9, 2027. `onDay` runs before a day's options are chosen. */
export async function enterSixDayShoot(
  page: Page,
  onDay?: (date: string) => Promise<unknown>,
): Promise<void> {
  for (const day of SHOOT_DAYS) {
    await fillNewEntry(page, day);
    await addMeals(page, day.meals);
    await onDay?.(day.date);
    await day.chooseOptions?.(page);
    await saveEntry(page);
  }
}

export async function openTimeCard(page: Page): Promise<void> {
  await pressButton(page, 'More');
  await pressButton(page, 'Time card');
}
