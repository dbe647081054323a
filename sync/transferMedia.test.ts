import { MEDIA } from '../operations/media';
import { saveSettings } from '../operations/saveSettings';
import { listSyncProblems } from '../storage/sync/listSyncProblems';
import { saveRecords } from '../test/createTestContext';
import { buildExpense } from '../test/factories';
import { dropRequest, respondWith } from '../test/fakeBackend';
import { buildSentInvoice } from '../test/invoiceFactories';
import {
  createPairedDevices,
  deleteRecord,
  editRecord,
  listRequests,
  readRecord,
  syncDevices,
} from '../test/syncDevices';
import { getSyncStatus } from './getSyncStatus';
import { runSync } from './runSync';
import type { SyncDevice } from '../test/syncDevices';

const BYTES = Uint8Array.of(0, 128, 255);

function addFile(
  { services: { files } }: SyncDevice,
  mediaId: string,
): Promise<void> {
  return files.write(files.getUri('media', mediaId), BYTES);
}

async function addReceipt(device: SyncDevice, id = 'receipt'): Promise<void> {
  await addFile(device, `${id}.jpg`);
  saveRecords(device.database, {
    expenses: [buildExpense({ id, imageMediaId: `${id}.jpg` })],
  });
}

function listFileNames({ services }: SyncDevice): string[] {
  return services.files.listNames('media').sort();
}

test('delivers a receipt, the logo and an invoice PDF to the other device', async () => {
  const { phone, tablet } = await createPairedDevices();
  await addReceipt(phone);
  await addFile(phone, 'logo.png');
  saveSettings(phone, { logoMediaId: 'logo.png' });
  await addFile(phone, 'invoice.pdf');
  saveRecords(phone.database, {
    invoices: [buildSentInvoice({ pdfMediaId: 'invoice.pdf' })],
  });

  await syncDevices(phone, tablet);

  const { files } = tablet.services;
  expect(listFileNames(tablet)).toEqual([
    'invoice.pdf',
    'logo.png',
    'receipt.jpg',
  ]);
  expect(await files.readBytes(files.getUri('media', 'logo.png'))).toEqual(
    BYTES,
  );
});

test('reports the arrival of a file', async () => {
  const { phone, tablet } = await createPairedDevices();
  await addReceipt(phone);
  const listener = jest.fn();
  tablet.database.changes.subscribe(listener);

  await syncDevices(phone, tablet);

  expect(listener).toHaveBeenCalledWith([MEDIA]);
});

test('does not upload a file again when its record is edited', async () => {
  const { phone } = await createPairedDevices();
  await addReceipt(phone);
  await runSync(phone);

  editRecord(phone, 'expenses', 'receipt', { merchant: 'Garage' });
  await runSync(phone);

  expect(listRequests(phone, '/media/receipt.jpg')).toHaveLength(1);
});

test('delivers a record before its file, and the file once it is uploaded', async () => {
  const { phone, tablet } = await createPairedDevices();
  await addReceipt(phone);
  phone.connection.interceptNext('PUT /media/receipt.jpg', dropRequest);
  await expect(runSync(phone)).rejects.toThrow();
  await runSync(tablet);
  expect(readRecord(tablet, 'expenses', 'receipt')).not.toBeNull();
  expect(getSyncStatus(tablet)).toMatchObject({
    phase: 'synced',
    unavailableFileCount: 1,
  });

  await syncDevices(phone, tablet);

  expect(listFileNames(tablet)).toEqual(['receipt.jpg']);
});

test('stops waiting for the file of a deleted record', async () => {
  const { phone, tablet } = await createPairedDevices({
    expenses: [buildExpense({ imageMediaId: 'absent.jpg' })],
  });

  deleteRecord(phone, 'expenses', 'expense');
  await syncDevices(phone, tablet);

  expect(getSyncStatus(tablet).unavailableFileCount).toBe(0);
});

test('reports a refused file and transfers the others', async () => {
  const { phone, tablet } = await createPairedDevices();
  await addReceipt(phone, 'large');
  await addReceipt(phone, 'small');
  phone.connection.interceptNext('PUT /media/large.jpg', () =>
    respondWith(413, { code: 'too_large' }),
  );

  await syncDevices(phone, tablet);

  expect(listSyncProblems(phone.database)).toMatchObject([
    { subject: 'file', code: 'tooLarge', record: { id: 'large' } },
  ]);
  expect(listFileNames(tablet)).toEqual(['small.jpg']);
});

test('lets a new change go before the remaining files', async () => {
  const { phone } = await createPairedDevices();
  await addReceipt(phone, 'first');
  await addReceipt(phone, 'second');
  phone.connection.interceptNext('PUT /media/first.jpg', forward => {
    editRecord(phone, 'clients', 'client', { name: 'Renamed' });
    return forward();
  });

  await runSync(phone);

  expect(getSyncStatus(phone)).toMatchObject({
    phase: 'syncing',
    pendingFileCount: 1,
  });
});

test('stores no web page in place of a file', async () => {
  const { phone, tablet } = await createPairedDevices();
  await addReceipt(phone);
  tablet.connection.interceptNext('GET /media/receipt.jpg', () =>
    respondWith(200, '<html>', { 'content-type': 'text/html' }),
  );

  await expect(syncDevices(phone, tablet)).rejects.toThrow();

  expect(listFileNames(tablet)).toEqual([]);
});

test.each(['write', 'move'] as const)(
  'downloads a file again after files.%s fails',
  async method => {
    const { phone, tablet } = await createPairedDevices();
    await addReceipt(phone);
    jest
      .spyOn(tablet.services.files, method)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(syncDevices(phone, tablet)).rejects.toThrow();
    expect(listFileNames(tablet)).toEqual([]);

    await runSync(tablet);

    expect(listFileNames(tablet)).toEqual(['receipt.jpg']);
  },
);

test('uploads a file again to a server restored from an older dump', async () => {
  const { phone, tablet, backend } = await createPairedDevices();
  const restoreDump = backend.saveDump();
  await addReceipt(phone);
  await runSync(phone);
  restoreDump();

  await syncDevices(phone, tablet);

  expect(listFileNames(tablet)).toEqual(['receipt.jpg']);
});
