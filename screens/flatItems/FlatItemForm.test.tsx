import { screen } from '@testing-library/react-native';
import { buildClient, buildProject, buildTerms } from '../../test/factories';
import { fillField, pressButton, renderApp } from '../../test/renderApp';
import { openProject } from '../../test/timeActions';

test('lists a saved item at its quantity times its price, rounded half up', async () => {
  await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject({ terms: [buildTerms({ pricing: 'flat' })] })],
    },
  });
  await openProject();
  await pressButton('Add item');

  await fillField('Description', 'Episode edit');
  await fillField('Quantity', '0.5');
  await fillField('Price each', '40.25');
  await pressButton('Save item');

  expect(
    await screen.findByRole('button', { name: 'Episode edit' }),
  ).toHaveTextContent(/\$20\.13/);
});
