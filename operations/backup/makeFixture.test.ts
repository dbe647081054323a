import { writeFileSync } from 'node:fs';
import { toAmount, toRate } from '../../data/money/arithmetic';
import { createTestContext } from '../../test/createTestContext';
import { buildTrip } from '../../test/expenseFactories';
import { buildClient, buildExpense, buildProject, buildTimeEntry } from '../../test/factories';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import { buildWorkDay } from '../../test/payFactories';
import { createBackupBytes, writeMedia } from '../../test/transferFactories';
import { saveSettings } from '../saveSettings';
test('fixture', async () => {
  const c = await createTestContext({
    clients: [buildClient()], groups: [{ id: 'group', name: 'On set', sortOrder: 0 }], projects: [buildProject({groupId:'group'})],
    timeEntries: [buildTimeEntry({ id: 'entry', start: '07:00', end: '20:07', roundingMinutes: 15, breaks: [{ start: '12:00', end: '12:30' }] }), buildTimeEntry({id:'deleted', date:'2027-01-08'})],
    workDays: [buildWorkDay({isKitFeeWaived:true})],
    templates: [{ id: 'template', projectId: 'project', name: 'Day shift', startMinuteOfDay: 540, durationMinutes: 480, breakMinutes: 30, breakAfterMinutes: 240 }],
    recurrences: [{ id: 'recurrence', templateId: 'template', rule: 'weekly', weekdays: [1], startDate: '2027-01-04', until: '2027-01-04', lastGenerated: '2027-01-04' }],
    flatItems: [{ id: 'item', projectId: 'project', date: '2027-01-04', description: 'Edit', price: { quantityHundredths: 100, unitRate: toRate(200_0000), amount: toAmount(200_00) } }],
    expenses: [buildExpense({ imageMediaId: 'receipt.jpg' })], trips: [buildTrip()],
    mileageRates: [{ id: 'rate', effectiveFrom: '2027-01-01', ratePerMile: toRate(7650) }],
    invoices: [buildSentInvoice({ pdfMediaId: 'invoice.pdf' })], payments: [buildPayment()],
    taxRecords: [{ id: 'tax', type: 'quarterlyPayment', taxYear: 2026, amount: toAmount(3000_00), quarter: 4, paidDate: '2027-01-12', description: '', clientId: null }],
  });
  c.database.write(t => t.remove('timeEntries', 'deleted'));
  saveSettings(c, { isOnboarded: true, businessName: 'Focus Pull LLC', logoMediaId: 'logo.png' });
  for (const id of ['receipt.jpg', 'invoice.pdf', 'logo.png']) await writeMedia(c, id, `content of ${id}`);
  writeFileSync('test/fixtures/backupVersion1.zip', await createBackupBytes(c));
});
