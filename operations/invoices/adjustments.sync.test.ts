import { saveRecords } from '../../test/createTestContext';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import { billRecords, getContent } from '../../test/invoiceHelpers';
import { saveDraft, sendInvoice } from '../../test/syncedInvoices';
import { createPairedDevices, syncDevices } from '../../test/syncDevices';
import { listConflicts } from '../sync/listConflicts';
import { listBillableItems } from './listBillableItems';
import { freezeInvoice } from './markInvoiceSent';
import { voidInvoice } from './removeInvoice';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { PairedDevices, SyncDevice } from '../../test/syncDevices';

const SCOPE = { invoiceId: null, clientId: 'client', projectId: null };

function buildDays(...daysOfMonth: string[]): TimeEntry[] {
  return daysOfMonth.map(day => buildTimeEntry({ date: `2027-01-${day}` }));
}

function addAndSend(device: SyncDevice, timeEntries: TimeEntry[]): void {
  saveRecords(device.database, { timeEntries });
  sendInvoice(device, ...timeEntries.map(entry => entry.id));
}

/** Each device adds and bills its entries offline, and then they sync. */
async function billOnEach(
  phoneEntries = buildDays('04', '05', '06'),
  tabletEntries = buildDays('07', '08', '09'),
): Promise<PairedDevices> {
  const terms = [buildTerms({ weeklyOvertimeAfterMinutes: 2400 })];
  const devices = await createPairedDevices({
    projects: [buildProject({ terms })],
  });
  addAndSend(devices.phone, phoneEntries);
  addAndSend(devices.tablet, tabletEntries);
  await syncDevices(devices.phone, devices.tablet, devices.phone);
  return devices;
}

function sendUnbilled(device: SyncDevice): void {
  freezeInvoice(device, { invoiceId: billRecords(device) });
}

function listBillingConflictKinds(device: SyncDevice): string[] {
  return listConflicts(device)
    .map(({ kind }) => kind)
    .filter(kind => kind !== 'duplicateNumber');
}

test('offers the weekly overtime that two offline invoices add up to', async () => {
  const { phone, tablet } = await billOnEach();

  expect(listBillableItems(phone, SCOPE)).toMatchObject([
    { kind: 'adjustment', date: '2027-01-09', amount: 200_00 },
  ]);
  expect(listBillableItems(tablet, SCOPE)).toEqual(
    listBillableItems(phone, SCOPE),
  );
});

test('offers the daily overtime that two offline invoices add up to', async () => {
  const { phone } = await billOnEach(
    [buildTimeEntry({ start: '08:00', end: '12:00' })],
    [buildTimeEntry({ start: '13:00', end: '19:00' })],
  );

  expect(listBillableItems(phone, SCOPE)).toMatchObject([
    { kind: 'adjustment', date: '2027-01-04', amount: 50_00 },
  ]);
});

test('an adjustment that one device bills is no conflict', async () => {
  const { phone, tablet } = await billOnEach();

  sendUnbilled(phone);
  await syncDevices(phone, tablet);

  expect(listBillingConflictKinds(tablet)).toEqual([]);
});

test('a draft gives up an adjustment that another device sent', async () => {
  const { phone, tablet } = await billOnEach();
  const draftId = billRecords(phone);
  sendUnbilled(tablet);

  await syncDevices(phone, tablet, phone);

  expect(getContent(phone, draftId).total).toBe(0);
});

test('an adjustment that two devices sent is a conflict', async () => {
  const { phone, tablet } = await billOnEach();
  sendUnbilled(phone);
  sendUnbilled(tablet);

  await syncDevices(phone, tablet);

  expect(listBillingConflictKinds(tablet)).toEqual(['doubleBilling']);
});

test('the conflict of an adjustment names its work date', async () => {
  const { phone, tablet } = await billOnEach();
  sendUnbilled(phone);
  sendUnbilled(tablet);

  await syncDevices(phone, tablet);

  expect(listConflicts(tablet)[0]?.records).toMatchObject([
    { collection: 'adjustments', fields: { workDate: '2027-01-09' } },
  ]);
});

test('an adjustment that another device billed with its entry is a conflict', async () => {
  const { phone, tablet } = await billOnEach();
  sendUnbilled(phone);
  voidInvoice(tablet, 'tablet');
  sendUnbilled(tablet);

  await syncDevices(phone, tablet);

  expect(listBillingConflictKinds(tablet)).toEqual(['repeatedCharge']);
});

describe('a premium that a billed entry still owes', () => {
  /**
   * A late Sunday makes the billed 2 hours of Monday a short turnaround. Offline,
   * each device then adds an hour to Monday, which carries their $50 premium.
   */
  async function addHourOnEach(): Promise<PairedDevices> {
    const turnaround = {
      minimumMinutes: 600,
      multiplierPercent: 150,
      mode: 'wholeDay',
    } as const;
    const devices = await createPairedDevices({
      projects: [buildProject({ terms: [buildTerms({ turnaround })] })],
      timeEntries: [buildTimeEntry({ start: '06:00', end: '08:00' })],
    });
    const { phone, tablet } = devices;
    sendUnbilled(phone);
    saveRecords(phone.database, {
      timeEntries: [
        buildTimeEntry({ date: '2027-01-03', start: '20:00', end: '23:00' }),
      ],
    });
    await syncDevices(phone, tablet);
    saveRecords(phone.database, {
      timeEntries: [
        buildTimeEntry({ id: 'early', start: '09:00', end: '10:00' }),
      ],
    });
    saveRecords(tablet.database, {
      timeEntries: [
        buildTimeEntry({ id: 'late', start: '11:00', end: '12:00' }),
      ],
    });
    return devices;
  }

  test('is a conflict when two devices sent it', async () => {
    const { phone, tablet } = await addHourOnEach();
    sendInvoice(phone, 'early');
    sendInvoice(tablet, 'late');

    await syncDevices(phone, tablet);

    expect(listBillingConflictKinds(tablet)).toEqual(['repeatedCharge']);
  });

  test('leaves a draft when another device sent it', async () => {
    const { phone, tablet } = await addHourOnEach();
    sendInvoice(phone, 'early');
    const draftId = saveDraft(tablet, 'late');

    await syncDevices(phone, tablet);

    expect(getContent(tablet, draftId).total).toBe(75_00);
  });

  test('is no conflict when the devices bill one after the other', async () => {
    const { phone, tablet } = await addHourOnEach();
    sendInvoice(phone, 'early');
    await syncDevices(phone, tablet);

    sendInvoice(tablet, 'late');

    expect(listBillingConflictKinds(tablet)).toEqual([]);
  });
});
