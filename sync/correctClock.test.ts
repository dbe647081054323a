import { clockIn } from '../operations/timer/clockIn';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { saveRecords } from '../test/createTestContext';
import { buildExpense } from '../test/factories';
import {
  createPairedDevices,
  deleteRecord,
  editRecord,
  readRecord,
  syncDevices,
} from '../test/syncDevices';
import { MINUTES_PER_DAY } from '../utils/duration';

test('delivers an edit made with a clock one year ahead', async () => {
  const { phone, tablet } = await createPairedDevices();
  phone.services.clock.advanceMinutes(365 * MINUTES_PER_DAY);
  editRecord(phone, 'clients', 'client', { name: 'From the future' });

  await syncDevices(phone, tablet);

  expect(readRecord(tablet, 'clients', 'client')?.name).toBe('From the future');
});

test.each([MINUTES_PER_DAY, -MINUTES_PER_DAY])(
  'orders later edits by true time once a clock is %i minutes off',
  async skewMinutes => {
    const { phone, tablet, advanceMinutes } = await createPairedDevices();
    phone.services.clock.advanceMinutes(skewMinutes);
    await syncDevices(phone);

    editRecord(phone, 'clients', 'client', { name: 'Older' });
    editRecord(tablet, 'clients', 'client', { address: 'Older' });
    advanceMinutes(1);
    editRecord(tablet, 'clients', 'client', { name: 'Newer' });
    editRecord(phone, 'clients', 'client', { address: 'Newer' });
    await syncDevices(phone, tablet);

    expect(readRecord(tablet, 'clients', 'client')).toMatchObject({
      name: 'Newer',
      address: 'Newer',
    });
  },
);

test('keeps the order of an edit and its deletion when restamping', async () => {
  const { phone, tablet } = await createPairedDevices();
  phone.services.clock.advanceMinutes(MINUTES_PER_DAY);
  saveRecords(phone.database, { expenses: [buildExpense()] });
  deleteRecord(phone, 'expenses', 'expense');

  await syncDevices(phone, tablet);

  expect(readRecord(tablet, 'expenses', 'expense')).toBeNull();
});

test('a restamped edit wins over the slightly leading value that it overwrote', async () => {
  const { phone, tablet } = await createPairedDevices();
  tablet.services.clock.advanceMinutes(4);
  editRecord(tablet, 'clients', 'client', { name: 'Four minutes ahead' });
  await syncDevices(tablet, phone);
  phone.services.clock.advanceMinutes(MINUTES_PER_DAY);
  editRecord(phone, 'clients', 'client', { name: 'Overwritten' });

  await syncDevices(phone, tablet);

  expect(readRecord(tablet, 'clients', 'client')?.name).toBe('Overwritten');
});

test('resends an edit that the server refuses after the clock jumps during a sync', async () => {
  const { phone, tablet } = await createPairedDevices();
  editRecord(phone, 'clients', 'client', { name: 'Before the jump' });
  phone.connection.interceptNext('POST /sync/push', forward => {
    phone.services.clock.advanceMinutes(MINUTES_PER_DAY);
    editRecord(phone, 'clients', 'client', { name: 'After the jump' });
    return forward();
  });

  await syncDevices(phone, tablet);

  expect(readRecord(tablet, 'clients', 'client')?.name).toBe('After the jump');
});

test('delivers a timer started with a clock far ahead', async () => {
  const { phone, tablet } = await createPairedDevices();
  phone.services.clock.advanceMinutes(MINUTES_PER_DAY);
  const { timer } = clockIn(phone, { projectId: 'project' });

  await syncDevices(phone, tablet);

  expect(findActiveTimer(tablet.database)).toEqual(timer);
});
