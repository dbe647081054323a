import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { saveEntitlement } from '../../storage/purchase/entitlement';
import { findEnvelope, getRecord, listRecords } from '../../storage/records';
import { saveRecords } from '../../test/createTestContext';
import { buildProject } from '../../test/factories';
import { createClockContext, lockApp, setClock } from '../../test/timeContext';
import {
  buildClockInterval,
  buildRecurrence,
  buildTemplate,
} from '../../test/timeFactories';
import { sortBy } from '../../utils/collections';
import { startListeners } from '../listeners';
import { deleteTimeEntry } from './deleteTimeEntry';
import { generateRecurringEntries } from './generateRecurringEntries';
import { deleteRecurrence, saveRecurrence } from './recurrences';
import { saveTimeEntry } from './saveTimeEntry';
import { deleteTemplate, saveTemplate } from './templates';
import { TIME_LISTENERS } from './timeListeners';
import { watchToday } from '../watchToday';
import { MS_PER_MINUTE } from '../../utils/duration';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { TestContext } from '../../test/createTestContext';

const FIRST_ID = 'recurrence:2027-01-11';

function listEntries({ database }: TestContext): TimeEntry[] {
  return sortBy(listRecords(database, 'timeEntries'), entry => entry.id);
}

function listDays(device: TestContext): number[] {
  return listEntries(device).map(entry =>
    Number(entry.shift.workDate.slice(8)),
  );
}

/** Merges one record of `source` into `target`, as sync does. */
function mergeRecord(
  source: TestContext,
  target: TestContext,
  collection: string,
  id: string,
): void {
  const envelope = findEnvelope(source.database, collection, id);
  if (!envelope) {
    throw new Error(`${collection} has no envelope ${id}`);
  }
  target.database.write(transaction =>
    transaction.mergeEnvelope(envelope, { isQueued: false }),
  );
}

let context: TestContext;

beforeEach(async () => {
  context = await createClockContext('18:00', {
    templates: [buildTemplate()],
    recurrences: [buildRecurrence()],
  });
});

test('generates the template on each date up to today when the app starts', async () => {
  const listeners = startListeners(context, TIME_LISTENERS);
  await listeners.waitUntilIdle();
  listeners.stop();

  expect(listDays(context)).toEqual([11, 12, 13, 14]);
  expect(listEntries(context).map(getPaidMinutes)).toEqual([
    450, 450, 450, 450,
  ]);
});

test('generates the new date’s entry when midnight passes with the app open', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const listeners = startListeners(context, TIME_LISTENERS);
  const stopWatchingToday = watchToday(context);
  await listeners.waitUntilIdle();

  setClock(context, '00:00', '2027-01-15');
  jest.advanceTimersByTime(MS_PER_MINUTE);
  await listeners.waitUntilIdle();
  stopWatchingToday();
  listeners.stop();
  jest.useRealTimers();

  expect(listDays(context)).toEqual([11, 12, 13, 14, 15]);
});

test('writes nothing the second time on one date', () => {
  generateRecurringEntries(context);
  const onChange = jest.fn();
  context.database.changes.subscribe(onChange);

  generateRecurringEntries(context);

  expect(onChange).not.toHaveBeenCalled();
});

test('catches up on later dates without restoring a deleted entry', () => {
  generateRecurringEntries(context);
  deleteTimeEntry(context, FIRST_ID);
  setClock(context, '08:00', '2027-01-16');

  generateRecurringEntries(context);

  expect(listDays(context)).toEqual([12, 13, 14, 15, 16]);
});

test('waits for a template that has not arrived', () => {
  saveRecords(context.database, {
    recurrences: [buildRecurrence({ templateId: 'late' })],
  });
  generateRecurringEntries(context);
  saveRecords(context.database, { templates: [buildTemplate({ id: 'late' })] });

  generateRecurringEntries(context);

  expect(listDays(context)).toEqual([11, 12, 13, 14]);
});

test('skips the dates on which the project was archived', () => {
  saveRecords(context.database, {
    projects: [buildProject({ isArchived: true })],
  });
  generateRecurringEntries(context);
  saveRecords(context.database, { projects: [buildProject()] });
  setClock(context, '08:00', '2027-01-15');

  generateRecurringEntries(context);

  expect(listDays(context)).toEqual([15]);
});

test('defers the entries until the unlock is bought', () => {
  lockApp(context);
  generateRecurringEntries(context);
  expect(listDays(context)).toEqual([]);

  context.database.write(transaction => saveEntitlement(transaction, true));
  generateRecurringEntries(context);

  expect(listDays(context)).toEqual([11, 12, 13, 14]);
});

test('applies a changed schedule to later dates only', () => {
  saveRecords(context.database, {
    recurrences: [buildRecurrence({ rule: 'weekly', weekdays: [1] })],
  });

  saveRecurrence(context, buildRecurrence({ rule: 'daily' }));

  expect(listDays(context)).toEqual([11]);
});

test('applies a changed template to later dates only', () => {
  const times = { ...buildClockInterval('09:00', '11:00'), breaks: [] };
  saveTemplate(context, {
    id: 'template',
    projectId: 'project',
    name: 'Short day',
    ...times,
  });
  setClock(context, '08:00', '2027-01-15');

  generateRecurringEntries(context);

  expect(listEntries(context).map(getPaidMinutes)).toEqual([
    450, 450, 450, 450, 120,
  ]);
});

test('keeps the entries of a deleted recurrence', () => {
  generateRecurringEntries(context);

  deleteRecurrence(context, 'recurrence');

  expect(listDays(context)).toEqual([11, 12, 13, 14]);
});

test('refuses to delete a template that recurs', () => {
  expect(() => deleteTemplate(context, 'template')).toThrow(
    expect.objectContaining({ code: 'templateInUse' }),
  );
});

describe('with a second device that generates later', () => {
  let tablet: TestContext;

  beforeEach(async () => {
    tablet = await createClockContext('23:00');
    mergeRecord(context, tablet, 'templates', 'template');
    mergeRecord(context, tablet, 'recurrences', 'recurrence');
    generateRecurringEntries(context);
  });

  test('both make the same entries', () => {
    generateRecurringEntries(tablet);

    expect(listEntries(tablet)).toEqual(listEntries(context));
  });

  test('an edit of an entry wins', () => {
    saveTimeEntry(context, {
      ...getRecord(context.database, 'timeEntries', FIRST_ID),
      notes: 'Left early',
    });
    generateRecurringEntries(tablet);

    mergeRecord(tablet, context, 'timeEntries', FIRST_ID);

    expect(listEntries(context)[0]?.notes).toBe('Left early');
  });

  test('a deleted entry stays deleted', () => {
    deleteTimeEntry(context, FIRST_ID);
    generateRecurringEntries(tablet);

    mergeRecord(tablet, context, 'timeEntries', FIRST_ID);

    expect(listDays(context)).toEqual([12, 13, 14]);
  });

  test('a deleted recurrence stays deleted', () => {
    deleteRecurrence(context, 'recurrence');
    generateRecurringEntries(tablet);

    mergeRecord(tablet, context, 'recurrences', 'recurrence');

    expect(listRecords(context.database, 'recurrences')).toEqual([]);
  });
});
