import { createInvoiceSnapshot } from '../../data/invoices/createInvoiceSnapshot';
import { createSampleInvoice } from '../../data/invoices/createSampleInvoice';
import { getInvoiceState } from '../../data/invoices/invoiceStatus';
import { ZERO_AMOUNT } from '../../data/money/arithmetic';
import { getSettings } from '../../storage/settings';
import { getToday } from '../../utils/wallClock';
import { addMedia } from '../media';
import { saveSettings } from '../saveSettings';
import { getNextInvoiceNumber } from './invoiceNumbers';
import { printInvoice } from './printInvoice';
import type { PrintDocument } from '../../models/print';
import type { Context } from '../context';

const SAMPLE_CLIENT = {
  name: 'Your client',
  email: '',
  address: 'Their address',
};

/** Does nothing when the user cancels the picker. */
export async function chooseLogo(context: Context): Promise<void> {
  const image = await context.services.pickLogo();
  if (image) {
    const logoMediaId = await addMedia(context, image.uri, image.extension);
    saveSettings(context, { logoMediaId });
  }
}

/** Prints sample lines with the current business profile and branding. */
export async function printSampleInvoice(
  context: Context,
): Promise<PrintDocument> {
  const { database, services } = context;
  const today = getToday(services.clock);
  const invoice = createSampleInvoice(getNextInvoiceNumber(database), today);
  const { document } = await printInvoice(context, {
    snapshot: createInvoiceSnapshot(invoice, {
      settings: getSettings(database),
      client: SAMPLE_CLIENT,
      regionCode: services.locale.regionCode,
    }),
    state: getInvoiceState(invoice, ZERO_AMOUNT, today),
    payments: [],
  });
  return document;
}
