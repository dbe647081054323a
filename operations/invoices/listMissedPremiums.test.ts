import { saveRecords } from '../../test/createTestContext';
import { buildTimeEntry } from '../../test/factories';
import { billRecords, createBillingContext } from '../../test/invoiceHelpers';
import { listMissedPremiums } from './listMissedPremiums';

const REQUEST = { projectIds: ['project'], invoiceId: null };

const lateMonday = buildTimeEntry({ start: '15:00', end: '23:00' });
const earlyTuesday = buildTimeEntry({
  id: 'tuesday',
  date: '2027-01-05',
  start: '07:00',
  end: '15:00',
});

async function billTuesdayThenAddMonday() {
  const context = await createBillingContext({ timeEntries: [earlyTuesday] });
  const invoiceId = billRecords(context);
  saveRecords(context.database, { timeEntries: [lateMonday] });
  return { context, invoiceId };
}

test('lists a premium that arose after its date was billed', async () => {
  const { context, invoiceId } = await billTuesdayThenAddMonday();

  expect(listMissedPremiums(context, REQUEST)).toEqual([
    { workDate: '2027-01-05', amount: 200_00, invoiceId, invoiceNumber: 1 },
  ]);
});

test('omits a premium that its invoice holds', async () => {
  const context = await createBillingContext({
    timeEntries: [lateMonday, earlyTuesday],
  });
  billRecords(context, { recordIds: ['tuesday'] });

  expect(listMissedPremiums(context, REQUEST)).toEqual([]);
});

test('omits a premium that an unbilled entry of the date carries', async () => {
  const { context } = await billTuesdayThenAddMonday();
  saveRecords(context.database, {
    timeEntries: [
      buildTimeEntry({ date: '2027-01-05', start: '16:00', end: '17:00' }),
    ],
  });

  expect(listMissedPremiums(context, REQUEST)).toEqual([]);
});

test('omits a premium that saving the edited draft bills', async () => {
  const { context, invoiceId } = await billTuesdayThenAddMonday();

  expect(listMissedPremiums(context, { ...REQUEST, invoiceId })).toEqual([]);
});
