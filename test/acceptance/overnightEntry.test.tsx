import { screen, within } from '@testing-library/react-native';
import { buildClient, buildProject } from '../factories';
import { renderApp } from '../renderApp';
import { fillNewEntry, openProject, saveEntry } from '../timeActions';

test('counts 22:00–06:00 as 8 hours on the start date', async () => {
  await renderApp({
    records: { clients: [buildClient()], projects: [buildProject()] },
  });
  await openProject();

  await fillNewEntry({ date: '2027-01-12', start: '22:00', end: '06:00' });
  expect(await screen.findByText('Next day, Wed, Jan 13')).toBeVisible();
  await saveEntry();

  const row = await screen.findByRole('button', {
    name: 'Tue, Jan 12, 10:00 PM – 6:00 AM',
  });
  expect(within(row).getByText('8h')).toBeVisible();
  expect(within(row).getByText('$400.00')).toBeVisible();
});
