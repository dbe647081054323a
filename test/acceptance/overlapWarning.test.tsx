import { screen, within } from '@testing-library/react-native';
import { buildClient, buildProject, buildTimeEntry } from '../factories';
import { renderApp } from '../renderApp';
import { fillNewEntry, openProject, saveEntry } from '../timeActions';

test('warns about an overlap, saves anyway and flags both entries', async () => {
  await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject()],
      timeEntries: [
        buildTimeEntry({ date: '2027-01-12', start: '09:00', end: '12:00' }),
      ],
    },
  });
  await openProject();

  await fillNewEntry({ date: '2027-01-12', start: '11:00', end: '13:00' });
  expect(
    await screen.findByText('Overlaps Northlight Pilot, 9:00 AM – 12:00 PM.'),
  ).toBeVisible();
  await saveEntry();

  const later = await screen.findByRole('button', {
    name: 'Tue, Jan 12, 11:00 AM – 1:00 PM',
  });
  const earlier = screen.getByRole('button', {
    name: 'Tue, Jan 12, 9:00 AM – 12:00 PM',
  });
  expect(within(later).getByText('Overlap')).toBeVisible();
  expect(within(earlier).getByText('Overlap')).toBeVisible();
});
