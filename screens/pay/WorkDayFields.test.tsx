import { fireEvent, screen, within } from '@testing-library/react-native';
import { clockIn } from '../../operations/timer/clockIn';
import { listRecords } from '../../storage/records';
import {
  buildClient,
  buildProject,
  buildTerms,
  buildTimeEntry,
} from '../../test/factories';
import { buildWorkDay, DAY_TYPE_PERCENTS } from '../../test/payFactories';
import { fillField, pressButton, renderApp } from '../../test/renderApp';
import { fillNewEntry, openProject, saveEntry } from '../../test/timeActions';
import { parseTestTime } from '../../test/timeFactories';
import { listDates } from '../../utils/calendarDate';
import type { TestRecords } from '../../test/createTestContext';

/** $50 an hour, with an 8-hour entry on each of the five dates before today. */
const RECORDS: TestRecords = {
  clients: [buildClient()],
  projects: [
    buildProject({
      terms: [buildTerms({ dayTypePercents: DAY_TYPE_PERCENTS })],
    }),
  ],
  timeEntries: listDates({ from: '2027-01-09', to: '2027-01-13' }).map(date =>
    buildTimeEntry({ date }),
  ),
};

async function chooseDayType(label: string): Promise<void> {
  await pressButton('Day type');
  await fireEvent.press(await screen.findByLabelText(label));
}

test('saves a day type only on the date that the entry is saved with', async () => {
  const { database } = await renderApp({ records: RECORDS });
  await openProject();
  await fillNewEntry({ date: '2027-01-13', start: '09:00', end: '17:00' });
  await chooseDayType('Travel day');

  await fillField('Date', '2027-01-07');
  await saveEntry();

  expect(listRecords(database, 'workDays')).toMatchObject([
    { workDate: '2027-01-07', dayType: 'travel' },
  ]);
});

test('discards a day type with the form', async () => {
  const { database } = await renderApp({ records: RECORDS });
  await openProject();
  await pressButton('Wed, Jan 13, 9:00 AM – 5:00 PM');
  await chooseDayType('Travel day');
  await screen.findByText('8 h × $25');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(listRecords(database, 'workDays')).toEqual([]);
});

test('does not apply an accepted sixth day to another date', async () => {
  const { database } = await renderApp({ records: RECORDS });
  await openProject();
  await pressButton('Add entry');
  await pressButton('Apply');
  await screen.findByText('Sixth day: 150% of your rate.');

  await fillField('Date', '2027-01-07');
  await saveEntry();

  expect(listRecords(database, 'workDays')).toEqual([]);
});

test('saves no day type with an entry that was made non-billable', async () => {
  const { database } = await renderApp({ records: RECORDS });
  await openProject();
  await fillNewEntry({ date: '2027-01-13', start: '18:00', end: '19:00' });
  await chooseDayType('Travel day');

  await pressButton('More options');
  await fireEvent.press(
    await screen.findByRole('switch', { name: 'Billable' }),
  );
  await saveEntry();

  expect(listRecords(database, 'workDays')).toEqual([]);
});

test('keeps the day type of the new date after a choice was reverted', async () => {
  const holiday = buildWorkDay({ workDate: '2027-01-12', dayType: 'holiday' });
  const { database } = await renderApp({
    records: { ...RECORDS, workDays: [holiday] },
  });
  await openProject();
  await pressButton('Add entry');
  await chooseDayType('Travel day');
  await chooseDayType('Normal day');

  await fillField('Date', '2027-01-12');
  await saveEntry();

  expect(listRecords(database, 'workDays')).toEqual([holiday]);
});

test('tags a sixth day that was saved as a normal day', async () => {
  await renderApp({ records: RECORDS });
  await openProject();

  await fillNewEntry({ date: '2027-01-14', start: '09:00', end: '17:00' });
  await saveEntry();

  const row = await screen.findByRole('button', { name: /^Thu, Jan 14/ });
  expect(within(row).getByText('Sixth day not applied')).toBeVisible();
});

describe('with a timer running for two hours', () => {
  beforeEach(() =>
    renderApp({
      records: RECORDS,
      setUp: context =>
        clockIn(context, {
          projectId: 'project',
          timeMs: parseTestTime('15:42'),
        }),
    }),
  );

  test('offers the sixth day on Projects', async () => {
    await pressButton('Apply');

    expect(await screen.findByText(/^\$150\.00 so far/)).toBeVisible();
  });

  test('sets the day type in the timer form', async () => {
    await openProject();
    await pressButton('Edit timer');

    await chooseDayType('Travel day');
    await pressButton('Save timer');

    expect(await screen.findByText('$50.00 so far')).toBeVisible();
  });
});
