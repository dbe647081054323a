import { screen, waitFor } from '@testing-library/react-native';
import { clockIn } from '../../operations/timer/clockIn';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { buildProject, buildTimeEntry } from '../../test/factories';
import { pressButton, renderApp } from '../../test/renderApp';
import { setClock } from '../../test/timeContext';

test('offers Clock Out while sync has not delivered the timer’s project', async () => {
  await renderApp({
    records: { projects: [buildProject()] },
    setUp: context => {
      clockIn(context, { projectId: 'project' });
      context.database.write(transaction =>
        transaction.remove('projects', 'project'),
      );
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Clock Out' }),
  ).toBeVisible();
});

test('asks for notifications after the first clock-in', async () => {
  const { services } = await renderApp({
    records: { projects: [buildProject()] },
  });
  services.permissions.setStatus('notifications', 'undetermined');

  await pressButton('Clock in on Northlight Pilot');

  await waitFor(async () =>
    expect(await services.permissions.getStatus('notifications')).toBe(
      'granted',
    ),
  );
});

test('ignores a second tap on Clock Out as the timer starts', async () => {
  const { database } = await renderApp({
    records: { projects: [buildProject()] },
  });
  await pressButton('Clock in on Northlight Pilot');

  await pressButton('Clock Out');

  expect(findActiveTimer(database)?.projectId).toBe('project');
});

test('ignores a second tap on Clock In as the timer stops', async () => {
  const { database, services } = await renderApp({
    records: { projects: [buildProject()] },
  });
  await pressButton('Clock in on Northlight Pilot');
  services.clock.advanceMinutes(60);
  await pressButton('Clock Out');

  await pressButton('Clock in on Northlight Pilot');

  expect(findActiveTimer(database)).toBeNull();
});

test('offers to continue yesterday’s shift after a one-tap clock-in', async () => {
  await renderApp({
    records: {
      projects: [buildProject()],
      timeEntries: [
        buildTimeEntry({ date: '2027-01-13', start: '14:00', end: '23:30' }),
      ],
    },
    setUp: context => setClock(context, '00:30'),
  });

  await pressButton('Clock in on Northlight Pilot');

  expect(await screen.findByText('Continues yesterday’s shift?')).toBeVisible();
});
