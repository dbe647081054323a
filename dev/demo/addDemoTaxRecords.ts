import { toAmount } from '../../data/money/arithmetic';
import { listDueDates } from '../../data/tax/dueDates';
import { saveTaxRecord } from '../../operations/tax/taxRecords';
import { getYear } from '../../utils/calendarDate';
import { getToday } from '../../utils/wallClock';
import type { Context } from '../../operations/context';

const NO_DETAILS = {
  quarter: null,
  paidDate: null,
  description: '',
  clientId: null,
};

export function addDemoTaxRecords(context: Context): void {
  const today = getToday(context.services.clock);
  const lastYear = getYear(today) - 1;
  for (const taxYear of [lastYear, lastYear + 1]) {
    listDueDates(taxYear)
      .filter(dueDate => dueDate < today)
      .forEach((paidDate, index) =>
        saveTaxRecord(context, {
          ...NO_DETAILS,
          type: 'quarterlyPayment',
          taxYear,
          amount: toAmount(8_500_00),
          quarter: index + 1,
          paidDate,
        }),
      );
  }
  saveTaxRecord(context, {
    ...NO_DETAILS,
    type: 'depreciation',
    taxYear: lastYear,
    amount: toAmount(2_400_00),
    description: 'Wireless follow focus',
  });
  saveTaxRecord(context, {
    ...NO_DETAILS,
    type: 'form1099',
    taxYear: lastYear,
    amount: toAmount(18_000_00),
    clientId: 'summit',
  });
}
