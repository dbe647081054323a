import { screen, within } from '@testing-library/react-native';
import { buildClient, buildProject } from '../factories';
import { fillField, pressButton, renderApp } from '../renderApp';
import { fillNewEntry, openProject, saveEntry } from '../timeActions';

test('pays 07:00–20:07 with a 30-minute break as 8 regular, 4 overtime and 0.5 double-time hours', async () => {
  await renderApp({
    settings: { roundingMinutes: 15 },
    records: { clients: [buildClient()], projects: [buildProject()] },
  });
  await openProject();

  await fillNewEntry({ date: '2027-01-12', start: '07:00', end: '20:07' });
  await pressButton('Add break');

  expect(
    await screen.findByText('13h 07m rounded to 13h, less 30 min break'),
  ).toBeVisible();
  expect(screen.getByText('12h 30m')).toBeVisible();
  for (const text of [
    '8 h × $50',
    '$400.00',
    '4 h × $75',
    '$300.00',
    '0.5 h × $100',
    '$50.00',
    '$750.00',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }

  await fillField('Notes', 'Stage 4');
  await saveEntry();

  const row = await screen.findByRole('button', {
    name: 'Tue, Jan 12, 7:00 AM – 8:07 PM',
  });
  expect(within(row).getByText('$750.00')).toBeVisible();
  expect(within(row).getByText('12h 30m')).toBeVisible();
});
