import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildClient, buildProject, buildTimeEntry } from '../factories';
import { renderApp } from '../renderApp';
import { fillNewEntry, openProject, saveEntry } from '../timeActions';

const ROW_NAME = 'Wed, Jan 13, 7:00 AM – 3:00 PM';

beforeEach(async () => {
  await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject()],
      timeEntries: [
        buildTimeEntry({ date: '2027-01-12', start: '18:00', end: '23:00' }),
      ],
    },
  });
  await openProject();
  await fillNewEntry({ date: '2027-01-13', start: '07:00', end: '15:00' });
});

test('pays 1.5× for an entry that starts 8 hours after the previous one ended', async () => {
  await saveEntry();

  const row = await screen.findByRole('button', { name: ROW_NAME });
  expect(within(row).getByText('$600.00')).toBeVisible();
  expect(within(row).getByText('Short turnaround 1.5×')).toBeVisible();
});

test('waives the premium with one tap', async () => {
  await fireEvent.press(
    await screen.findByRole('switch', { name: 'Waive short turnaround' }),
  );
  await screen.findByRole('switch', {
    name: 'Waive short turnaround',
    checked: true,
  });
  await saveEntry();

  const row = await screen.findByRole('button', { name: ROW_NAME });
  expect(within(row).getByText('$400.00')).toBeVisible();
  expect(within(row).getByText('Turnaround waived')).toBeVisible();
});
