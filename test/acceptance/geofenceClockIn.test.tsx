import { act, fireEvent, screen } from '@testing-library/react-native';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { buildClient, buildProject } from '../factories';
import { pressButton, renderApp } from '../renderApp';
import { HOME, STUDIO } from '../systemFactories';
import { openProject } from '../timeActions';

test('clocks in with source geofence and notifies on entering the radius', async () => {
  const { database, services, waitUntilIdle } = await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject({ location: STUDIO })],
    },
    setUp: context =>
      context.services.permissions.setStatus('backgroundLocation', 'granted'),
  });
  await openProject();
  await pressButton('Edit');
  await screen.findByText('Works even when the app is closed.');
  await fireEvent.press(
    screen.getByRole('switch', { name: 'Clock in when I arrive' }),
  );
  await pressButton('Save project');
  await screen.findByRole('button', { name: 'Clock In' });

  await act(async () => {
    await waitUntilIdle();
    await services.geofences.moveTo(HOME);
    await services.geofences.moveTo(STUDIO);
  });

  expect(findActiveTimer(database)).toMatchObject({
    projectId: 'project',
    source: 'geofence',
  });
  expect(services.notifications.listShown()).toMatchObject([
    { title: 'Clocked in to Northlight Pilot', body: 'Started at 5:42 PM.' },
  ]);
  expect(
    await screen.findByRole('button', { name: 'Clock Out' }),
  ).toBeVisible();
});
