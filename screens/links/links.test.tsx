import { act, screen, waitFor } from '@testing-library/react-native';
import { clockInUnattended } from '../../operations/system/unattendedTimer';
import { clockIn } from '../../operations/timer/clockIn';
import { listRecords } from '../../storage/records';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { buildClient, buildProject } from '../../test/factories';
import { fillField, pressButton, renderApp } from '../../test/renderApp';
import { toTestTimeMs } from '../../test/systemFactories';
import type { TestContext } from '../../test/createTestContext';

const RECORDS = {
  clients: [buildClient()],
  projects: [buildProject(), buildProject({ id: 'other', name: 'Trade Show' })],
};

function launchWithLink(path: string, setUp?: (context: TestContext) => void) {
  return renderApp({
    records: RECORDS,
    setUp: context => {
      setUp?.(context);
      Object.assign(context.services.links, {
        initialUrl: `straighttime://${path}`,
      });
    },
  });
}

function clockInAt(timeMs: number) {
  return (context: TestContext) =>
    clockIn(context, { projectId: 'other', timeMs });
}

test.each(['projects/other', 'shift'])(
  'opens Project Detail from %s on a cold start',
  async path => {
    await launchWithLink(path, clockInAt(toTestTimeMs('07:00')));

    expect(
      await screen.findByRole('button', { name: 'Add entry' }),
    ).toBeVisible();
    expect(screen.getByText('Trade Show')).toBeVisible();
  },
);

test('returns to an edited entry that the user keeps after a shift link', async () => {
  const { services } = await launchWithLink(
    'projects/other',
    clockInAt(toTestTimeMs('07:00')),
  );
  await pressButton('Add entry');
  await fillField('Notes', 'Load-in');
  await act(() => services.links.open('straighttime://shift'));

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Load-in');
});

test('clocks in from a link only once confirmed', async () => {
  const { database } = await launchWithLink('clock-in?projectId=other');
  await screen.findByText('Clock in now?');
  expect(findActiveTimer(database)).toBeNull();

  await pressButton('Clock In');

  await screen.findByRole('button', { name: 'Add entry' });
  expect(findActiveTimer(database)).toMatchObject({
    projectId: 'other',
    source: 'voice',
  });
});

test('chooses no project for a link to an unknown one', async () => {
  await launchWithLink('clock-in?projectId=missing');

  await screen.findByText('That project is archived or no longer here');
  expect(screen.getByRole('button', { name: 'Clock In' })).toBeDisabled();
});

test('clocks out from a link only once confirmed', async () => {
  const { database } = await launchWithLink(
    'clock-out',
    clockInAt(toTestTimeMs('07:00')),
  );
  await screen.findByText('Clock out now?');
  expect(findActiveTimer(database)).not.toBeNull();

  await pressButton('Clock Out');

  expect(
    await screen.findByText('Clocked out. Saved 10h 42m'),
  ).toBeOnTheScreen();
});

test('asks for the real end when a link stops a timer after 24 hours', async () => {
  await launchWithLink('clock-out', clockInAt(toTestTimeMs('07:00', 12)));
  await screen.findByText('Clock out now?');

  await pressButton('Clock Out');

  expect(
    await screen.findByRole('button', { name: 'Confirm entry' }),
  ).toBeVisible();
});

test('fills an entry from a link and stores it only once saved', async () => {
  const { database } = await launchWithLink(
    'add-entry?projectId=other&date=2027-01-12&start=08:00&end=12:30',
  );
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Save entry' });
  expect(listRecords(database, 'timeEntries')).toEqual([]);

  await pressButton('Save entry');

  await waitFor(() =>
    expect(listRecords(database, 'timeEntries')).toMatchObject([
      {
        projectId: 'other',
        source: 'voice',
        shift: {
          startMs: toTestTimeMs('08:00', 12),
          endMs: toTestTimeMs('12:30', 12),
        },
      },
    ]),
  );
});

test('opens a link of the live status while the app runs', async () => {
  const { services } = await launchWithLink(
    'projects',
    clockInAt(toTestTimeMs('07:00')),
  );
  await screen.findByLabelText('Projects tab');

  await act(() => services.liveStatusLinks.open('straighttime://hours/week'));

  expect(await screen.findByText('Today 10h 42m')).toBeVisible();
});

test('undoes a clock-in from its notification', async () => {
  const runtime = await launchWithLink('projects');
  await screen.findByLabelText('Projects tab');
  await act(() => {
    const { undoPath } = clockInUnattended(runtime, {
      projectId: 'other',
      source: 'geofence',
      timeMs: toTestTimeMs('17:30'),
    });
    runtime.services.links.open(`straighttime://${undoPath}`);
  });

  await pressButton('Undo clock-in');

  await screen.findByRole('button', { name: 'Add entry' });
  expect(findActiveTimer(runtime.database)).toBeNull();
});
