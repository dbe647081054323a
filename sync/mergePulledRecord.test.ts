import { toAmount } from '../data/money/arithmetic';
import { listReplacedEditViews } from '../operations/sync/listReplacedEditViews';
import {
  dismissReplacedEdit,
  restoreReplacedEdit,
  undoReplacedEditRestore,
} from '../operations/sync/restoreReplacedEdit';
import { listRecords } from '../storage/records';
import { saveRecords } from '../test/createTestContext';
import { buildExpense, buildTimeEntry } from '../test/factories';
import { dropResponse } from '../test/fakeBackend';
import { buildSentInvoice } from '../test/invoiceFactories';
import {
  createPairedDevices,
  deleteRecord,
  editRecord,
  readRecord,
  syncDevices,
} from '../test/syncDevices';
import { buildRecurrence } from '../test/timeFactories';
import { runSync } from './runSync';
import type { PairedDevices, SyncDevice } from '../test/syncDevices';

function listReplacedFields({ database }: SyncDevice): unknown[] {
  return listRecords(database, 'replacedEdits').map(({ fields }) => fields);
}

function getReplacedEditId({ database }: SyncDevice): string {
  return listRecords(database, 'replacedEdits')[0]?.id ?? '';
}

/** The phone sets $50, and a minute later the tablet sets $60. Neither has synced. */
async function editAmountOnBoth(): Promise<PairedDevices> {
  const devices = await createPairedDevices({ expenses: [buildExpense()] });
  editRecord(devices.phone, 'expenses', 'expense', { amount: toAmount(50_00) });
  devices.advanceMinutes(1);
  editRecord(devices.tablet, 'expenses', 'expense', {
    amount: toAmount(60_00),
  });
  return devices;
}

test('keeps concurrent edits of different fields', async () => {
  const { phone, tablet } = await createPairedDevices();
  editRecord(phone, 'clients', 'client', { name: 'Renamed' });
  editRecord(tablet, 'clients', 'client', { defaultTermsDays: 15 });

  await syncDevices(phone, tablet, phone);

  expect(readRecord(phone, 'clients', 'client')).toMatchObject({
    name: 'Renamed',
    defaultTermsDays: 15,
  });
  expect(listReplacedFields(phone)).toEqual([]);
});

test('does not list how far each device generated a recurrence', async () => {
  const { phone, tablet } = await createPairedDevices({
    recurrences: [buildRecurrence({ id: 'daily' })],
  });
  editRecord(phone, 'recurrences', 'daily', { lastGenerated: '2027-01-14' });
  editRecord(tablet, 'recurrences', 'daily', { lastGenerated: '2027-01-15' });

  await syncDevices(phone, tablet);

  expect(listReplacedFields(tablet)).toEqual([]);
});

test('does not list the PDF that each device stored for an invoice', async () => {
  const { phone, tablet } = await createPairedDevices({
    invoices: [buildSentInvoice({ id: 'sent' })],
  });
  editRecord(phone, 'invoices', 'sent', { pdfMediaId: 'phone.pdf' });
  editRecord(tablet, 'invoices', 'sent', { pdfMediaId: 'tablet.pdf' });

  await syncDevices(phone, tablet);

  expect(listReplacedFields(tablet)).toEqual([]);
});

test.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
] as const)(
  'keeps the newest edit and lists the other on both devices when the %s syncs first',
  async (firstName, secondName) => {
    const { [firstName]: first, [secondName]: second } =
      await editAmountOnBoth();

    await syncDevices(first, second, first);

    for (const device of [first, second]) {
      expect(readRecord(device, 'expenses', 'expense')?.amount).toBe(60_00);
      expect(listReplacedFields(device)).toEqual([{ amount: 50_00 }]);
    }
  },
);

test('breaks a tie by device id', async () => {
  const { phone, tablet } = await createPairedDevices();
  editRecord(tablet, 'clients', 'client', { name: 'From the tablet' });
  editRecord(phone, 'clients', 'client', { name: 'From the phone' });

  await syncDevices(tablet, phone);

  expect(readRecord(phone, 'clients', 'client')?.name).toBe('From the tablet');
});

test('lists an edit that another device overtakes between pull and push', async () => {
  const { phone, tablet } = await editAmountOnBoth();
  tablet.connection.interceptNext('POST /sync/push', async forward => {
    await runSync(phone);
    return forward();
  });

  await runSync(tablet);

  expect(listReplacedFields(tablet)).toEqual([{ amount: 50_00 }]);
});

test('lists a replaced edit once after a lost response', async () => {
  const { phone, tablet } = await editAmountOnBoth();
  phone.connection.interceptNext('POST /sync/push', dropResponse);
  await expect(runSync(phone)).rejects.toThrow();

  await syncDevices(tablet, phone, tablet);

  expect(listReplacedFields(tablet)).toEqual([{ amount: 50_00 }]);
});

test('lists nothing for edits made one after the other', async () => {
  const { phone, tablet } = await createPairedDevices();
  editRecord(phone, 'clients', 'client', { name: 'First' });
  await syncDevices(phone, tablet);
  editRecord(tablet, 'clients', 'client', { name: 'Second' });
  editRecord(phone, 'clients', 'client', { email: '' });

  await syncDevices(tablet, phone);

  expect(listReplacedFields(phone)).toEqual([]);
});

test('lists nothing when a device edits again after a lost response', async () => {
  const { phone } = await createPairedDevices();
  editRecord(phone, 'clients', 'client', { name: 'First' });
  phone.connection.interceptNext('POST /sync/push', dropResponse);
  await expect(runSync(phone)).rejects.toThrow();
  editRecord(phone, 'clients', 'client', { name: 'Second' });

  await runSync(phone);

  expect(listReplacedFields(phone)).toEqual([]);
});

test('never mixes the start of one edit with the end of another', async () => {
  const { phone, tablet, advanceMinutes } = await createPairedDevices({
    timeEntries: [buildTimeEntry({ id: 'entry' })],
  });
  const lateStart = buildTimeEntry({ start: '15:00', end: '17:00' }).shift;
  const earlyEnd = buildTimeEntry({ start: '09:00', end: '12:00' }).shift;
  editRecord(phone, 'timeEntries', 'entry', { shift: lateStart });
  advanceMinutes(1);
  editRecord(tablet, 'timeEntries', 'entry', { shift: earlyEnd });

  await syncDevices(tablet, phone);

  expect(readRecord(phone, 'timeEntries', 'entry')?.shift).toEqual(earlyEnd);
});

test('an edit wins over an older deletion', async () => {
  const { phone, tablet, advanceMinutes } = await createPairedDevices({
    expenses: [buildExpense()],
  });
  deleteRecord(phone, 'expenses', 'expense');
  advanceMinutes(1);
  editRecord(tablet, 'expenses', 'expense', { merchant: 'Garage' });

  await syncDevices(tablet, phone);

  expect(readRecord(phone, 'expenses', 'expense')).toEqual(
    buildExpense({ merchant: 'Garage' }),
  );
});

test('an edit that loses to a newer deletion can bring the record back', async () => {
  const { phone, tablet, advanceMinutes } = await createPairedDevices({
    expenses: [buildExpense()],
  });
  editRecord(tablet, 'expenses', 'expense', { merchant: 'Garage' });
  advanceMinutes(1);
  deleteRecord(phone, 'expenses', 'expense');
  await syncDevices(phone, tablet);
  expect(readRecord(tablet, 'expenses', 'expense')).toBeNull();

  restoreReplacedEdit(tablet, getReplacedEditId(tablet));
  await syncDevices(tablet, phone);

  expect(readRecord(phone, 'expenses', 'expense')?.merchant).toBe('Garage');
});

test('an edit wins over a generated record without listing it', async () => {
  const { phone, tablet } = await createPairedDevices();
  const entry = buildTimeEntry({ id: 'generated' });
  phone.database.write(transaction => transaction.seed('timeEntries', entry));
  editRecord(phone, 'timeEntries', 'generated', { notes: 'Edited' });
  tablet.database.write(transaction => transaction.seed('timeEntries', entry));

  await syncDevices(phone, tablet);

  expect(listRecords(tablet.database, 'timeEntries')).toMatchObject([
    { notes: 'Edited' },
  ]);
  expect(listReplacedFields(tablet)).toEqual([]);
});

describe('a replaced edit', () => {
  async function createReplacedEdit(): Promise<PairedDevices> {
    const devices = await editAmountOnBoth();
    await syncDevices(devices.phone, devices.tablet, devices.phone);
    return devices;
  }

  test('is shown beside the current value', async () => {
    const { phone } = await createReplacedEdit();

    expect(
      listReplacedEditViews(phone, { offset: 0, limit: 50 }),
    ).toMatchObject([
      {
        record: { collection: 'expenses', projectName: 'Northlight Pilot' },
        comparisons: [
          { name: 'amount', replacedValue: 50_00, currentValue: 60_00 },
        ],
      },
    ]);
  });

  test('is restored on every device', async () => {
    const { phone, tablet } = await createReplacedEdit();

    restoreReplacedEdit(phone, getReplacedEditId(phone));
    await syncDevices(phone, tablet);

    expect(readRecord(tablet, 'expenses', 'expense')?.amount).toBe(50_00);
    expect(listReplacedFields(tablet)).toEqual([]);
  });

  test('returns to the list when its restore is undone', async () => {
    const { phone } = await createReplacedEdit();

    undoReplacedEditRestore(
      phone,
      restoreReplacedEdit(phone, getReplacedEditId(phone)),
    );

    expect(readRecord(phone, 'expenses', 'expense')?.amount).toBe(60_00);
    expect(listReplacedFields(phone)).toEqual([{ amount: 50_00 }]);
  });

  test('is dismissed on every device', async () => {
    const { phone, tablet } = await createReplacedEdit();

    dismissReplacedEdit(phone, getReplacedEditId(phone));
    await syncDevices(phone, tablet);

    expect(listReplacedFields(tablet)).toEqual([]);
  });

  test('cannot be restored into a billed record', async () => {
    const { phone } = await createReplacedEdit();
    saveRecords(phone.database, {
      invoices: [buildSentInvoice({ content: { recordIds: ['expense'] } })],
    });

    expect(() => restoreReplacedEdit(phone, getReplacedEditId(phone))).toThrow(
      expect.objectContaining({ code: 'recordBilled' }),
    );
  });
});
