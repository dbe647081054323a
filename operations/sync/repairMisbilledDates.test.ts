import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { toAmount, toRate } from '../../data/money/arithmetic';
import { listRecords } from '../../storage/records';
import { saveRecords } from '../../test/createTestContext';
import { buildProjectPerDiem } from '../../test/expenseFactories';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import { saveDraft, sendInvoice } from '../../test/syncedInvoices';
import {
  createPairedDevices,
  editRecord,
  syncDevices,
} from '../../test/syncDevices';
import { voidInvoice } from '../invoices/removeInvoice';
import { listConflicts } from './listConflicts';
import { repairMergedRecords } from './repairMergedRecords';
import type { Project } from '../../models/records/project';
import type { PairedDevices, SyncDevice } from '../../test/syncDevices';

const DAY_RATE_TERMS = buildTerms({
  pricing: 'dayRate',
  dayRate: toRate(500_0000),
});
const DAY_RATE = { terms: [DAY_RATE_TERMS] };
const KIT_FEE = { terms: [buildTerms({ kitFee: toAmount(75_00) })] };
const PER_DIEM = {
  perDiem: buildProjectPerDiem({ agreedAmount: toAmount(60_00) }),
};

/** Offline, the phone adds 08:00–12:00 and the tablet 13:00 to `end`, on one date. */
async function addEntryOnEach(
  project: Partial<Project>,
  end = '16:00',
): Promise<PairedDevices> {
  const devices = await createPairedDevices({
    projects: [buildProject(project)],
  });
  const hasPerDiem = 'perDiem' in project;
  saveRecords(devices.phone.database, {
    timeEntries: [
      buildTimeEntry({ id: 'early', start: '08:00', end: '12:00', hasPerDiem }),
    ],
  });
  saveRecords(devices.tablet.database, {
    timeEntries: [
      buildTimeEntry({ id: 'late', start: '13:00', end, hasPerDiem }),
    ],
  });
  return devices;
}

function getTotals({ database }: SyncDevice): Record<string, number> {
  return Object.fromEntries(
    listRecords(database, 'invoices').map(invoice => [
      invoice.id,
      getInvoiceContent(invoice).total,
    ]),
  );
}

function listDateConflicts(device: SyncDevice) {
  return listConflicts(device).filter(({ kind }) => kind !== 'duplicateNumber');
}

describe.each([
  // name, project, end, phone's total, tablet's remainder
  ['a day rate', DAY_RATE, '21:00', 500_00, 150_00],
  ['a kit fee', KIT_FEE, '16:00', 275_00, 150_00],
  ['per diem', PER_DIEM, '16:00', 260_00, 150_00],
])('on a date with %s', (_name, project, end, phoneTotal, remainder) => {
  test('two sent invoices are flagged on both devices', async () => {
    const { phone, tablet } = await addEntryOnEach(project, end);
    sendInvoice(phone, 'early');
    sendInvoice(tablet, 'late');

    await syncDevices(phone, tablet, phone);

    expect(listDateConflicts(phone)).toMatchObject([
      {
        kind: 'repeatedCharge',
        invoices: [{ id: 'phone' }, { id: 'tablet' }],
        records: [{ id: 'early' }, { id: 'late' }],
      },
    ]);
    expect(listDateConflicts(tablet)).toEqual(listDateConflicts(phone));
  });

  test.each(['phone', 'tablet'] as const)(
    'of two drafts, the same one gets the remainder when the %s merges them',
    async name => {
      const devices = await addEntryOnEach(project, end);
      const { phone, tablet } = devices;
      const other = name === 'phone' ? tablet : phone;
      saveDraft(phone, 'early');
      saveDraft(tablet, 'late');

      await syncDevices(other, devices[name], other);

      const expected = { phone: phoneTotal, tablet: remainder };
      expect([phone, tablet].map(getTotals)).toEqual([expected, expected]);
    },
  );

  test('invoices made one after the other are no conflict', async () => {
    const { phone, tablet } = await addEntryOnEach(project, end);
    sendInvoice(phone, 'early');
    await syncDevices(phone, tablet);

    sendInvoice(tablet, 'late');

    expect(listConflicts(tablet)).toEqual([]);
  });
});

test('a draft gives up the day rate to a sent invoice with a greater id', async () => {
  const { phone, tablet } = await addEntryOnEach(DAY_RATE, '21:00');
  saveDraft(phone, 'early');
  sendInvoice(tablet, 'late');

  await syncDevices(phone, tablet, phone);

  expect(getTotals(phone)).toEqual({ phone: 150_00, tablet: 500_00 });
  expect(listConflicts(phone)).toEqual([]);
});

test('two short hourly entries billed apart are no conflict', async () => {
  const { phone, tablet } = await addEntryOnEach({});
  sendInvoice(phone, 'early');
  sendInvoice(tablet, 'late');

  await syncDevices(phone, tablet);

  expect(listDateConflicts(tablet)).toEqual([]);
});

test('the remainder of a raised day rate is no conflict', async () => {
  const { phone, tablet } = await addEntryOnEach(DAY_RATE);
  sendInvoice(phone, 'early');
  editRecord(phone, 'projects', 'project', {
    terms: [{ ...DAY_RATE_TERMS, dayRate: toRate(600_0000) }],
  });
  await syncDevices(phone, tablet);

  sendInvoice(tablet, 'late');

  expect(getTotals(tablet)).toEqual({ phone: 500_00, tablet: 100_00 });
  expect(listConflicts(tablet)).toEqual([]);
});

test('a draft whose entry changed after billing is flagged, not repriced', async () => {
  const { phone, tablet } = await addEntryOnEach(DAY_RATE);
  sendInvoice(phone, 'early');
  saveDraft(tablet, 'late');
  editRecord(tablet, 'timeEntries', 'late', { roundingMinutes: 15 });

  await syncDevices(phone, tablet);

  expect(getTotals(tablet)).toEqual({ phone: 500_00, tablet: 500_00 });
  expect(listConflicts(tablet).map(({ kind }) => kind)).toEqual([
    'repeatedCharge',
    'billedRecordChanged',
  ]);
});

test('voiding one invoice ends the conflict', async () => {
  const { phone, tablet } = await addEntryOnEach(DAY_RATE);
  sendInvoice(phone, 'early');
  sendInvoice(tablet, 'late');
  await syncDevices(phone, tablet);

  voidInvoice(tablet, 'tablet');

  expect(listConflicts(tablet)).toEqual([]);
});

test('a second repair changes nothing', async () => {
  const { phone, tablet } = await addEntryOnEach(DAY_RATE);
  saveDraft(phone, 'early');
  saveDraft(tablet, 'late');
  await syncDevices(phone, tablet);
  const listener = jest.fn();
  tablet.database.changes.subscribe(listener);

  repairMergedRecords(tablet);

  expect(listener).not.toHaveBeenCalled();
});
