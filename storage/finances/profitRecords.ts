import { sql } from 'drizzle-orm';
import type { ProfitRecord } from '../../models/finances';
import type { Page } from '../../models/page';
import type { DateRange } from '../../models/time';
import type { Reader } from '../database/types';

/** The records that make up a project's profit, newest first. */
export function listProfitRecords(
  { orm }: Reader,
  { projectId, from, to }: DateRange & { projectId: string },
  { offset, limit }: Page,
): ProfitRecord[] {
  const isInScope = sql`projectId = ${projectId} and date between ${from} and ${to}`;
  return orm.all<ProfitRecord>(sql`
    select 'entry' as type, entryId as id, workDate as date, '' as description,
        sum(workedMinutes) as minutes, sum(amount) as amount
      from "payLines" where ${isInScope} group by entryId
    union all select 'flatItem', id, date, record ->> 'description', 0, amount
      from "flatItems" where ${isInScope}
    union all select 'expense', id, date, record ->> 'merchant', 0, -amount
      from "expenses" where ${isInScope} and not isReimbursable
    union all select 'trip', id, date, record ->> 'purpose', 0, -amount
      from "trips" where ${isInScope} and not isReimbursable
    order by date desc, id limit ${limit} offset ${offset}`);
}
