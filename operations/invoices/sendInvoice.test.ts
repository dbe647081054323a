import { toRate } from '../../data/money/arithmetic';
import { saveRecords } from '../../test/createTestContext';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTerms,
  buildTimeEntry,
} from '../../test/factories';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import {
  billRecords,
  createBillingContext,
  editDraft,
  getContent,
} from '../../test/invoiceHelpers';
import { saveSettings } from '../saveSettings';
import { getInvoiceDetail } from './getInvoiceDetail';
import { markInvoiceSent } from './markInvoiceSent';
import { printInvoice } from './printInvoice';
import {
  emailInvoice,
  emailReminder,
  shareInvoice,
  shareSentPdf,
} from './sendInvoice';
import type { TestContext } from '../../test/createTestContext';

async function createDraft(
  platform: 'ios' | 'android' = 'ios',
): Promise<{ context: TestContext; invoiceId: string }> {
  const context = await createBillingContext(
    { timeEntries: [buildTimeEntry()] },
    { platform },
  );
  saveSettings(context, { businessName: 'Focus Pull LLC' });
  return { context, invoiceId: billRecords(context, { poNumber: '7781' }) };
}

test('fills the composer with the recipient, subject, body and PDF', async () => {
  const { context, invoiceId } = await createDraft();

  await emailInvoice(context, invoiceId);

  expect(context.services.mail.listComposed()).toEqual([
    {
      recipients: ['accounts@example.com'],
      subject: 'Invoice 1 from Focus Pull LLC (PO 7781)',
      body: 'Hello,\n\nInvoice 1 for Northlight Pilot is attached. $400.00 is due by Feb 13, 2027.\n\nThank you,\nFocus Pull LLC',
      attachmentUris: ['file:///cache/Invoice-1-Focus-Pull-LLC.pdf'],
    },
  ]);
});

test.each([
  ['ios', 'send', 'sent', 'sent'],
  ['ios', 'cancel', 'cancelled', 'draft'],
  ['ios', 'noAccount', 'noAccount', 'draft'],
  ['android', 'send', 'unknown', 'draft'],
] as const)(
  'on %s, the composer behavior %s reports %s and leaves the status %s',
  async (platform, behavior, outcome, status) => {
    const { context, invoiceId } = await createDraft(platform);
    context.services.mail.setBehavior(behavior);

    expect((await emailInvoice(context, invoiceId)).outcome).toBe(outcome);
    expect(getInvoiceDetail(context, invoiceId).state.status).toBe(status);
  },
);

test('later changes to the client, project and settings change no sent invoice', async () => {
  const { context, invoiceId } = await createDraft();
  await emailInvoice(context, invoiceId);

  saveSettings(context, {
    businessName: 'Renamed',
    logoMediaId: 'new.png',
    invoiceLayout: 'compact',
  });
  saveRecords(context.database, {
    clients: [buildClient({ name: 'Renamed' })],
    projects: [
      buildProject({
        name: 'Renamed',
        terms: [buildTerms({ hourlyRate: toRate(1_0000) })],
      }),
    ],
  });

  expect(
    await printInvoice(context, getInvoiceDetail(context, invoiceId)),
  ).toEqual({
    document: context.services.print.listPrinted()[0],
    missingImageCount: 0,
  });
});

test('freezes what was shared, even if the draft changed meanwhile', async () => {
  const { context, invoiceId } = await createDraft();
  const delivery = await shareInvoice(context, invoiceId);
  editDraft(context, invoiceId, { poNumber: 'changed' });

  await markInvoiceSent(context, { invoiceId, delivery });

  expect(getContent(context, invoiceId).poNumber).toBe('7781');
});

test('keeps the PDF that was sent', async () => {
  const { context, invoiceId } = await createDraft();
  await emailInvoice(context, invoiceId);

  await shareSentPdf(context, invoiceId);

  expect(context.services.receivedFiles).toMatchObject([
    { name: 'Invoice-1-Focus-Pull-LLC.pdf', mimeType: 'application/pdf' },
  ]);
});

test('counts a receipt that has not reached the device as missing', async () => {
  const context = await createBillingContext({
    expenses: [buildExpense({ imageMediaId: 'receipt.jpg' })],
  });
  const detail = getInvoiceDetail(context, billRecords(context));

  expect(await printInvoice(context, detail)).toMatchObject({
    missingImageCount: 1,
    document: { pageCount: 1 },
  });
});

test('a reminder quotes the balance', async () => {
  const context = await createBillingContext({
    invoices: [buildSentInvoice({ content: { dueDate: '2027-01-10' } })],
    payments: [buildPayment()],
  });

  await emailReminder(context, 'invoice');

  expect(context.services.mail.listComposed()[0]?.body).toContain(
    'invoice 1 was due on Jan 10, 2027. Thank you for the $400.00 paid so far. The balance is $600.00',
  );
});

test('a reminder goes to the current address of the client', async () => {
  const context = await createBillingContext({
    clients: [buildClient({ email: 'new@example.com' })],
    invoices: [buildSentInvoice()],
  });

  await emailReminder(context, 'invoice');

  expect(context.services.mail.listComposed()[0]?.recipients).toEqual([
    'new@example.com',
  ]);
});
