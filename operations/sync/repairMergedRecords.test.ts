import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { toAmount } from '../../data/money/arithmetic';
import { listRecords } from '../../storage/records';
import { saveRecords } from '../../test/createTestContext';
import {
  buildExpense,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { buildPayment } from '../../test/invoiceFactories';
import {
  createPairedDevices,
  deleteRecord,
  editRecord,
  readRecord,
  syncDevices,
} from '../../test/syncDevices';
import { saveDraft, sendInvoice } from '../../test/syncedInvoices';
import { buildTemplate } from '../../test/timeFactories';
import { freezeInvoice } from '../invoices/markInvoiceSent';
import { deleteInvoice, voidInvoice } from '../invoices/removeInvoice';
import { saveInvoiceDraft } from '../invoices/saveInvoiceDraft';
import { createInvoiceDraft } from '../invoices/startInvoiceDraft';
import { clockIn } from '../timer/clockIn';
import { clockOut } from '../timer/clockOut';
import { listConflicts } from './listConflicts';
import { repairMergedRecords } from './repairMergedRecords';
import {
  dismissConflict,
  renumberInvoice,
  restoreConflict,
} from './resolveConflict';
import type { PairedDevices, SyncDevice } from '../../test/syncDevices';

/** Monday and Tuesday pay $400 each, and the expense is $48.20. */
function createDevices(): Promise<PairedDevices> {
  return createPairedDevices({
    timeEntries: [
      buildTimeEntry({ id: 'monday', date: '2027-01-04' }),
      buildTimeEntry({ id: 'tuesday', date: '2027-01-05' }),
    ],
    expenses: [buildExpense()],
  });
}

function summarizeInvoices({ database }: SyncDevice) {
  return Object.fromEntries(
    listRecords(database, 'invoices').map(invoice => [
      invoice.id,
      { number: invoice.number, total: getInvoiceContent(invoice).total },
    ]),
  );
}

const SYNC_ORDERS = [
  ['phone', 'tablet'],
  ['tablet', 'phone'],
] as const;

describe.each(SYNC_ORDERS)(
  'when the %s syncs first',
  (firstName, secondName) => {
    let devices: PairedDevices;
    let phone: SyncDevice;
    let tablet: SyncDevice;

    beforeEach(async () => {
      devices = await createDevices();
      ({ phone, tablet } = devices);
    });

    function syncBoth(): Promise<void> {
      return syncDevices(
        devices[firstName],
        devices[secondName],
        devices[firstName],
      );
    }

    function expectOnBoth(
      read: (device: SyncDevice) => unknown,
      expected: unknown,
    ): void {
      expect([read(phone), read(tablet)]).toMatchObject([expected, expected]);
    }

    test('a deleted project that meets a new entry comes back archived', async () => {
      saveRecords(tablet.database, {
        timeEntries: [buildTimeEntry({ projectId: 'other' })],
      });
      devices.advanceMinutes(1);
      deleteRecord(phone, 'projects', 'other');

      await syncBoth();

      expectOnBoth(device => readRecord(device, 'projects', 'other'), {
        name: 'Juniper Spot',
        isArchived: true,
      });
    });

    test('a deleted project that meets a new template comes back archived', async () => {
      saveRecords(tablet.database, {
        templates: [buildTemplate({ projectId: 'other' })],
      });
      deleteRecord(phone, 'projects', 'other');

      await syncBoth();

      expectOnBoth(device => readRecord(device, 'projects', 'other'), {
        isArchived: true,
      });
    });

    test('a deleted project that meets a running timer comes back archived', async () => {
      clockIn(tablet, { projectId: 'other' });
      deleteRecord(phone, 'projects', 'other');

      await syncBoth();

      expectOnBoth(device => readRecord(device, 'projects', 'other'), {
        isArchived: true,
      });
    });

    test('a deleted project with no records stays deleted', async () => {
      deleteRecord(phone, 'projects', 'other');

      await syncBoth();

      expectOnBoth(device => readRecord(device, 'projects', 'other'), null);
    });

    test('a deleted client that meets a new project comes back archived', async () => {
      saveRecords(tablet.database, { projects: [buildProject({ id: 'new' })] });
      deleteRecord(phone, 'clients', 'client');

      await syncBoth();

      expectOnBoth(device => readRecord(device, 'clients', 'client'), {
        isArchived: true,
      });
    });

    test('a deleted invoice that meets a payment comes back', async () => {
      sendInvoice(phone, 'monday');
      await syncDevices(phone, tablet);
      saveRecords(tablet.database, {
        payments: [buildPayment({ invoiceId: 'phone' })],
      });
      deleteInvoice(phone, 'phone');

      await syncBoth();

      expectOnBoth(summarizeInvoices, { phone: { number: 1, total: 400_00 } });
    });

    test('two offline payments both count', async () => {
      sendInvoice(phone, 'monday');
      await syncDevices(phone, tablet);
      for (const { database } of [phone, tablet]) {
        const payment = {
          id: database.deviceId,
          invoiceId: 'phone',
          amount: toAmount(200_00),
        };
        saveRecords(database, { payments: [buildPayment(payment)] });
      }

      await syncBoth();

      expectOnBoth(
        ({ database }) =>
          database.executeSql('select sum(amount) from payments', []).rows,
        [[400_00]],
      );
    });

    test('of two drafts with one number, the same one is renumbered', async () => {
      saveDraft(phone, 'monday');
      saveDraft(tablet, 'tuesday');

      await syncBoth();

      expectOnBoth(summarizeInvoices, {
        phone: { number: 1 },
        tablet: { number: 2 },
      });
    });

    test('a draft gives up its number and its record to a sent invoice', async () => {
      saveDraft(phone, 'monday', 'expense');
      sendInvoice(tablet, 'monday');

      await syncBoth();

      expectOnBoth(summarizeInvoices, {
        phone: { number: 2, total: 48_20 },
        tablet: { number: 1, total: 400_00 },
      });
      expectOnBoth(listConflicts, []);
    });

    test('of two drafts with one record, the same one gives it up', async () => {
      saveDraft(phone, 'monday');
      saveDraft(tablet, 'monday', 'tuesday');

      await syncBoth();

      expectOnBoth(summarizeInvoices, {
        phone: { total: 400_00 },
        tablet: { total: 400_00 },
      });
    });

    test('a draft that is renumbered while the other device sends it keeps the sent number', async () => {
      saveDraft(phone, 'monday');
      await syncDevices(phone, tablet);
      freezeInvoice(tablet, { invoiceId: 'phone' });
      editRecord(phone, 'invoices', 'phone', { number: 9 });

      await syncBoth();

      expectOnBoth(summarizeInvoices, { phone: { number: 1 } });
    });

    test('two sent invoices with one number and one record are flagged, not changed', async () => {
      sendInvoice(phone, 'monday');
      sendInvoice(tablet, 'monday', 'tuesday');

      await syncBoth();

      expectOnBoth(summarizeInvoices, {
        phone: { number: 1, total: 400_00 },
        tablet: { number: 1, total: 800_00 },
      });
      const invoices = [{ id: 'phone' }, { id: 'tablet' }];
      expectOnBoth(listConflicts, [
        { kind: 'doubleBilling', invoices, records: [{ id: 'monday' }] },
        { kind: 'duplicateNumber', invoices },
      ]);
    });

    test('an edit of a billed entry leaves the invoice unchanged and is listed', async () => {
      const { shift } = buildTimeEntry({ end: '18:00' });
      editRecord(tablet, 'timeEntries', 'monday', { shift });
      devices.advanceMinutes(1);
      sendInvoice(phone, 'monday');

      await syncBoth();

      expectOnBoth(summarizeInvoices, { phone: { total: 400_00 } });
      expectOnBoth(listConflicts, [
        {
          kind: 'billedRecordChanged',
          records: [{ id: 'monday', isDeleted: false }],
        },
      ]);
    });

    test('a deletion of a billed expense leaves the invoice unchanged and is listed', async () => {
      sendInvoice(phone, 'expense');
      deleteRecord(tablet, 'expenses', 'expense');

      await syncBoth();

      expectOnBoth(summarizeInvoices, { phone: { total: 48_20 } });
      expectOnBoth(listConflicts, [
        {
          kind: 'billedRecordChanged',
          records: [{ id: 'expense', isDeleted: true }],
        },
      ]);
    });

    test('an edit that does not change the bill is no conflict', async () => {
      sendInvoice(phone, 'expense');
      editRecord(tablet, 'expenses', 'expense', { isDeductible: false });

      await syncBoth();

      expectOnBoth(listConflicts, []);
    });

    test('a payment of an invoice that the other device voided is listed', async () => {
      sendInvoice(phone, 'monday');
      await syncDevices(phone, tablet);
      voidInvoice(phone, 'phone');
      saveRecords(tablet.database, {
        payments: [buildPayment({ invoiceId: 'phone' })],
      });

      await syncBoth();

      expectOnBoth(listConflicts, [{ kind: 'paidVoidInvoice' }]);
    });

    test('a second stop of a billed timer does not hold its entry for review', async () => {
      const { timer } = clockIn(phone, { projectId: 'project' });
      await syncDevices(phone, tablet);
      devices.advanceMinutes(60);
      clockOut(phone);
      sendInvoice(phone, timer.id);
      devices.advanceMinutes(60);
      clockOut(tablet);

      await syncBoth();

      expectOnBoth(device => readRecord(device, 'timeEntries', timer.id), {
        needsReview: false,
      });
      expectOnBoth(listConflicts, []);
    });
  },
);

describe('a conflict', () => {
  async function sendOnBoth(tabletRecordId: string): Promise<PairedDevices> {
    const devices = await createDevices();
    sendInvoice(devices.phone, 'monday');
    sendInvoice(devices.tablet, tabletRecordId);
    await syncDevices(devices.phone, devices.tablet, devices.phone);
    return devices;
  }

  test('ends when one of the invoices is voided', async () => {
    const { phone } = await sendOnBoth('monday');

    voidInvoice(phone, 'tablet');

    expect(listConflicts(phone)).toEqual([]);
  });

  test('ends on both devices when one invoice is renumbered', async () => {
    const { phone, tablet } = await sendOnBoth('tuesday');

    renumberInvoice(phone, 'tablet');
    await syncDevices(phone, tablet);

    expect(readRecord(tablet, 'invoices', 'tablet')).toMatchObject({
      number: 2,
      sent: { number: 2 },
    });
    expect(listConflicts(tablet)).toEqual([]);
  });

  test('ends on both devices when it is dismissed', async () => {
    const { phone, tablet } = await sendOnBoth('tuesday');

    dismissConflict(phone, listConflicts(phone)[0]?.id ?? '');
    await syncDevices(phone, tablet);

    expect(listConflicts(tablet)).toEqual([]);
  });

  test('returns when its dismissal is undone', async () => {
    const { phone } = await sendOnBoth('tuesday');
    const conflictId = listConflicts(phone)[0]?.id ?? '';
    dismissConflict(phone, conflictId);

    restoreConflict(phone, conflictId);

    expect(listConflicts(phone)).toMatchObject([{ id: conflictId }]);
  });

  test('returns after its dismissal when the billed record changes again', async () => {
    const { phone } = await createDevices();
    sendInvoice(phone, 'expense');
    editRecord(phone, 'expenses', 'expense', { amount: toAmount(50_00) });
    dismissConflict(phone, listConflicts(phone)[0]?.id ?? '');

    editRecord(phone, 'expenses', 'expense', { amount: toAmount(60_00) });

    expect(listConflicts(phone)).toHaveLength(1);
  });

  test('ends when the draft is saved again with the changed record', async () => {
    const { phone } = await createDevices();
    const invoiceId = saveDraft(phone, 'expense');
    editRecord(phone, 'expenses', 'expense', { amount: toAmount(50_00) });

    const draft = createInvoiceDraft(phone, { projectId: 'project' });
    saveInvoiceDraft(phone, { ...draft, invoiceId, recordIds: ['expense'] });

    expect(listConflicts(phone)).toEqual([]);
  });
});

test('a second repair changes nothing', async () => {
  const { phone, tablet } = await createDevices();
  saveDraft(phone, 'monday');
  saveDraft(tablet, 'monday', 'tuesday');
  await syncDevices(phone, tablet);
  const listener = jest.fn();
  tablet.database.changes.subscribe(listener);

  repairMergedRecords(tablet);

  expect(listener).not.toHaveBeenCalled();
});
