import { desc, eq } from 'drizzle-orm';
import { findBillingInvoice } from './invoices/billedRecords';
import { flatItems } from './tables/projectTables';
import type { Reader } from './database/types';
import type { BillingInvoice } from './invoices/billedRecords';
import type { Page } from '../models/page';
import type { FlatItem } from '../models/records/flatItem';

export type FlatItemRow = { item: FlatItem; invoice: BillingInvoice | null };

/** Newest first. */
export function listFlatItemRows(
  reader: Reader,
  projectId: string,
  { offset, limit }: Page,
): FlatItemRow[] {
  return reader.orm
    .select({ item: flatItems.record })
    .from(flatItems)
    .where(eq(flatItems.projectId, projectId))
    .orderBy(desc(flatItems.date), flatItems.id)
    .limit(limit)
    .offset(offset)
    .all()
    .map(({ item }) => ({
      item,
      invoice: findBillingInvoice(reader, item.id),
    }));
}
