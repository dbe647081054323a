import { and, eq, not, sql } from 'drizzle-orm';
import { getBilledRecordId, isAdjustment } from '../../data/pay/billing';
import { groupBy } from '../../utils/collections';
import { isNotBilled } from '../invoices/billedRecords';
import { isOneOf } from '../sqlExpressions';
import { payLines } from '../tables/payTables';
import { findInvoiceDates } from './findStaleDates';
import { priceWeeks } from './priceWeeks';
import type { PayLine } from '../../models/payLine';
import type { Invoice } from '../../models/records/invoice';
import type { Reader } from '../database/types';

export type UnbilledLines = {
  linesByEntry: Map<string, PayLine[]>;
  linesByAdjustment: Map<string, PayLine[]>;
};

/** The weeks of `draft` are priced as if it did not exist. */
export function listUnbilledLines(
  reader: Reader,
  projectIds: string[],
  draft: Invoice | null,
): UnbilledLines {
  const isEntryUnbilled = isNotBilled(reader, payLines.entryId);
  const selectLines = (condition: typeof isEntryUnbilled): PayLine[] =>
    reader.orm
      .select()
      .from(payLines)
      .where(
        and(
          eq(payLines.isUnbilled, true),
          isOneOf(payLines.projectId, projectIds),
          condition,
        ),
      )
      .orderBy(sql`rowid`)
      .all();

  // `payLines` stores no `adjustmentId`, so the dates of adjustments are priced again.
  const dates = [
    ...selectLines(not(isEntryUnbilled)),
    ...findInvoiceDates(reader, draft ? [draft] : []),
  ].filter(({ projectId }) => projectIds.includes(projectId));
  const repricedLines = priceWeeks(reader, dates, draft?.id)
    .flatMap(weeks => weeks.days.flatMap(day => day.lines))
    .filter(line => line.isUnbilled);

  return {
    linesByEntry: new Map([
      ...groupBy(selectLines(isEntryUnbilled), line => line.entryId),
      ...groupBy(
        repricedLines.filter(line => !isAdjustment(line)),
        line => line.entryId,
      ),
    ]),
    linesByAdjustment: groupBy(
      repricedLines.filter(isAdjustment),
      getBilledRecordId,
    ),
  };
}
