import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient, buildProject } from '../../test/factories';
import { pressButton, renderApp } from '../../test/renderApp';

test('asks before Android’s back button discards a new pin', async () => {
  await renderApp({
    records: { clients: [buildClient()], projects: [buildProject()] },
  });
  await pressButton('Northlight Pilot');
  await pressButton('Edit');
  await pressButton('Location');
  await pressButton('Use where I am now');
  await screen.findByDisplayValue('34.09280, -118.32870');

  await fireEvent(screen.getByLabelText('Coordinates'), 'requestClose');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
