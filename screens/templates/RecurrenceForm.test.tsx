import { screen } from '@testing-library/react-native';
import { buildClient, buildProject } from '../../test/factories';
import { fillField, pressButton, renderApp } from '../../test/renderApp';
import { openProject } from '../../test/timeActions';
import { buildTemplate } from '../../test/timeFactories';

test('adds the entries of a backdated recurrence, as many as the form says', async () => {
  await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject()],
      templates: [buildTemplate()],
    },
  });
  await openProject();
  await pressButton('Recurring');
  await pressButton('New recurring entry');

  await fillField('First day', '2027-01-11');
  await screen.findByText(/^Saving adds 4 entries/);
  await pressButton('Save recurring entry');
  await screen.findByText('Every weekday');
  await pressButton('Back');

  expect(await screen.findByText('30h · $1,500.00')).toBeVisible();
});

test('selects a template that is created from the form', async () => {
  await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject()],
      templates: [buildTemplate()],
    },
  });
  await openProject();
  await pressButton('Recurring');
  await pressButton('New recurring entry');

  await pressButton('New template');
  await fillField('Name', 'Shoot day');
  await pressButton('Save template');

  expect(
    await screen.findByRole('radio', { name: 'Shoot day', checked: true }),
  ).toBeVisible();
});
