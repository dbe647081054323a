import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildClient, buildProject } from '../../test/factories';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { STUDIO, buildGeofencedProject } from '../../test/systemFactories';
import { openProject } from '../../test/timeActions';

test('disables the geofence and leads to Settings without background location', async () => {
  const { services } = await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject({ location: STUDIO })],
    },
    setUp: context =>
      context.services.permissions.setStatus('backgroundLocation', 'denied'),
  });
  const openSystemSettings = jest.spyOn(
    services.permissions,
    'openSystemSettings',
  );
  await openProject();
  await pressButton('Edit');

  await pressButton('Turn on Location all the time in Settings');

  expect(
    screen.getByRole('switch', { name: 'Clock in when I arrive' }),
  ).toBeDisabled();
  expect(openSystemSettings).toHaveBeenCalled();
});

test('stops monitoring with the switch of this device', async () => {
  const { services } = await renderApp({
    records: { projects: [buildGeofencedProject()] },
    setUp: context => {
      context.services.permissions.setStatus('backgroundLocation', 'granted');
      Object.assign(context.services.links, {
        initialUrl: 'straighttime://settings/automation',
      });
    },
  });
  await screen.findByText('Within 200 m');

  await fireEvent.press(
    screen.getByRole('switch', { name: 'Use on this device' }),
  );

  await waitFor(() => expect(services.geofences.listRegions()).toEqual([]));
});

test('turns the geofence on when background location is allowed beside it', async () => {
  await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject({ location: STUDIO })],
    },
  });
  await openProject();
  await pressButton('Edit');

  await pressButton('Allow Location all the time');

  expect(await screen.findByText('200 m')).toBeVisible();
});

test('offers to request the permission when its status cannot be read', async () => {
  await renderApp({
    setUp: ({ services }) => {
      jest.spyOn(services, 'logError').mockReturnValue();
      jest
        .spyOn(services.permissions, 'getStatus')
        .mockRejectedValue(new Error('injected failure'));
    },
  });
  await openTab('Settings');

  await pressButton('Automation');

  expect(
    await screen.findByRole('button', { name: 'Allow Location all the time' }),
  ).toBeVisible();
});
