import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';

test('asks before discarding a typed rate', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('Mileage rates');
  await pressButton('Add rate');
  await fillField('Rate per mile', '0.80');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
