import { fireEvent, screen, within } from '@testing-library/react-native';
import { clockIn } from '../../operations/timer/clockIn';
import {
  buildClient,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { fillField, pressButton, renderApp } from '../../test/renderApp';
import { openProject, saveEntry } from '../../test/timeActions';
import { setClock } from '../../test/timeContext';
import { parseTestTime } from '../../test/timeFactories';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { TestRuntime } from '../../test/renderApp';

/** Opens the project at 17:42 on January 14, with its timer running since `startMs`. */
async function openRunningProject(
  startMs: number,
  timeEntries: TimeEntry[] = [],
): Promise<TestRuntime> {
  const runtime = await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject()],
      timeEntries,
    },
    setUp: context =>
      clockIn(context, { projectId: 'project', timeMs: startMs }),
  });
  await openProject();
  await screen.findByRole('button', { name: 'Edit timer' });
  return runtime;
}

test('moves the next tier back by the length of a break', async () => {
  const runtime = await openRunningProject(parseTestTime('07:00'));
  expect(screen.getByText('Double time at 7:00 PM')).toBeVisible();

  await pressButton('Break');
  await screen.findByText('On break');
  setClock(runtime, '18:12');
  await pressButton('Resume');

  expect(await screen.findByText('Double time at 7:30 PM')).toBeVisible();
  expect(screen.getByText('10:42:00')).toBeVisible();
});

test('prices the timer again from an edited start', async () => {
  await openRunningProject(parseTestTime('17:00'));

  await pressButton('Edit timer');
  await fillField('Start', '15:42');
  await pressButton('Save timer');

  expect(await screen.findByText('$100.00 so far')).toBeVisible();
});

test('confirms clock-out and clock-in with haptics', async () => {
  const { services } = await openRunningProject(parseTestTime('07:00'));

  await pressButton('Clock Out');
  services.clock.advanceMinutes(1);
  await pressButton('Clock In');
  await screen.findByText('0:00:00');

  expect(services.haptics.playedEffects).toEqual(['success', 'impact']);
});

test('runs on from the same start when clock-out is undone', async () => {
  await openRunningProject(parseTestTime('07:00'));
  await pressButton('Clock Out');
  await screen.findByRole('button', { name: 'Clock In' });

  await pressButton('Undo');

  expect(await screen.findByText('10:42:00')).toBeVisible();
});

test('asks for the real end after more than 24 hours', async () => {
  await openRunningProject(parseTestTime('09:00', '2027-01-12'));

  await pressButton('Clock Out');
  await screen.findByText('When did you finish?');
  await fillField('End', '17:00');
  await saveEntry('Confirm entry');

  const row = await screen.findByRole('button', {
    name: 'Tue, Jan 12, 9:00 AM – 5:00 PM',
  });
  expect(within(row).getByText('$400.00')).toBeVisible();
});

test('opens the entry of a timer that ran for 18 hours', async () => {
  await openRunningProject(parseTestTime('23:42', '2027-01-13'));

  await pressButton('Clock Out');

  expect(await screen.findByText('The timer ran for 18h')).toBeVisible();
});

test('continues yesterday’s shift only when asked to', async () => {
  const yesterday = buildTimeEntry({
    date: '2027-01-13',
    start: '22:00',
    end: '06:00',
  });
  await openRunningProject(parseTestTime('09:42'), [yesterday]);
  expect(screen.getByText('$600.00 so far')).toBeVisible();

  await fireEvent.press(await screen.findByRole('button', { name: 'Yes' }));

  expect(await screen.findByText('$700.00 so far')).toBeVisible();
});
