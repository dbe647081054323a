import assert from 'node:assert/strict';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient, buildProject } from '../../test/factories';
import { pressButton, renderApp } from '../../test/renderApp';

test('asks before discarding a new pin', async () => {
  await renderApp({
    records: { clients: [buildClient()], projects: [buildProject()] },
  });
  await pressButton('Northlight Pilot');
  await pressButton('Edit');
  await pressButton('Location');
  await pressButton('Use where I am now');
  await screen.findByDisplayValue('34.09280, -118.32870');
  // The first Cancel button is the project form's.
  const [, cancelButton] = screen.getAllByRole('button', { name: 'Cancel' });
  assert(cancelButton);

  await fireEvent.press(cancelButton);

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
