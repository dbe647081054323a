import { sumAmounts, toAmount } from '../../data/money/arithmetic';
import { priceProject } from '../../data/pay/priceProject';
import { priceWorkDate } from '../../data/pay/priceWorkDate';
import {
  loadPayScope,
  loadProjectWork,
} from '../../storage/pay/loadProjectWork';
import { listBilledDatesAfterUnbilledWork } from '../../storage/pay/listBilledDatesAfterUnbilledWork';
import { getRecord } from '../../storage/records';
import { getWeekRange } from '../../utils/calendarDate';
import type { PricedWorkDate } from '../../data/pay/types';
import type { Amount } from '../../models/money';
import type { PayLine } from '../../models/payLine';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../context';

export type MissedPremium = {
  workDate: CalendarDate;
  amount: Amount;
  /** The invoice that bills `workDate`. */
  invoiceId: string;
  invoiceNumber: number;
};

type Request = {
  projectIds: string[];
  /** The draft being edited, whose own dates are repriced when it is saved. */
  invoiceId: string | null;
};

function sumPremiums(lines: PayLine[]): Amount {
  return sumAmounts(lines.filter(line => line.kind === 'turnaround'));
}

/** The turnaround premium that is due on `day`, and that none of its lines carries. */
function getMissedAmount(day: PricedWorkDate): Amount {
  return toAmount(sumPremiums(priceWorkDate(day)) - sumPremiums(day.lines));
}

/** Lists the premiums that unbilled work causes on the fully billed dates after it. */
export function listMissedPremiums(
  { database }: Context,
  { projectIds, invoiceId: draftId }: Request,
): MissedPremium[] {
  return projectIds.flatMap(projectId => {
    const scope = loadPayScope(database, projectId);
    return listBilledDatesAfterUnbilledWork(database, scope).flatMap(
      ({ workDate, invoiceId }) => {
        const week = getWeekRange(workDate, scope.weekStartDay);
        const work = loadProjectWork(database, scope, week, draftId ?? '');
        const day = priceProject(work).find(({ date }) => date === workDate);
        const amount = day && getMissedAmount(day);
        if (!amount || amount < 0) {
          return [];
        }
        const invoice = getRecord(database, 'invoices', invoiceId);
        return { workDate, amount, invoiceId, invoiceNumber: invoice.number };
      },
    );
  });
}
