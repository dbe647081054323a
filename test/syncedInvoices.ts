import { freezeInvoice } from '../operations/invoices/markInvoiceSent';
import { saveInvoiceDraft } from '../operations/invoices/saveInvoiceDraft';
import { createInvoiceDraft } from '../operations/invoices/startInvoiceDraft';
import type { SyncDevice } from './syncDevices';

/** The invoice's id is the device's, so `phone` sorts before `tablet`. */
export function saveDraft(device: SyncDevice, ...recordIds: string[]): string {
  jest
    .spyOn(device.services, 'createId')
    .mockReturnValueOnce(device.database.deviceId);
  const draft = createInvoiceDraft(device, { projectId: 'project' });
  return saveInvoiceDraft(device, { ...draft, recordIds });
}

export function sendInvoice(device: SyncDevice, ...recordIds: string[]): void {
  freezeInvoice(device, { invoiceId: saveDraft(device, ...recordIds) });
}
