import { act, screen } from '@testing-library/react-native';
import { buildClient, buildProject } from '../factories';
import { pressButton, renderApp } from '../renderApp';
import { toTestTimeMs } from '../systemFactories';
import { openProject } from '../timeActions';

test('shows the elapsed time while locked and after reopening, with overtime at 8 hours', async () => {
  const { services, waitUntilIdle } = await renderApp({
    records: { clients: [buildClient()], projects: [buildProject()] },
    setUp: context => context.services.clock.setTimeMs(toTestTimeMs('07:00')),
  });
  const { appState, clock, liveStatus } = services;
  await openProject();

  await pressButton('Clock In');
  await screen.findByRole('button', { name: 'Clock Out' });
  await act(waitUntilIdle);
  await act(() => appState.setForeground(false));

  clock.setTimeMs(toTestTimeMs('14:59'));
  expect(liveStatus.getShownShift()).toMatchObject({
    label: 'Regular',
    ticking: { startMs: toTestTimeMs('07:00') },
  });
  clock.setTimeMs(toTestTimeMs('15:00'));
  expect(liveStatus.getShownShift()).toMatchObject({
    label: 'Overtime 1.5×',
    workedText: '8h',
  });

  clock.setTimeMs(toTestTimeMs('15:10'));
  await act(async () => {
    appState.setForeground(true);
    await waitUntilIdle();
  });
  expect(await screen.findByText('8:10:00')).toBeVisible();
  expect(await screen.findByText('Overtime 1.5×')).toBeVisible();
  expect(liveStatus.getShownShift()?.workedText).toBe('8h 10m');
});
