import { and, desc, eq, ne, sql } from 'drizzle-orm';
import {
  isFromMonthOf,
  matchesSearch,
  selectInvoiceNumber,
  selectMonth,
} from '../expenses/costListColumns';
import { sumColumn } from '../sqlExpressions';
import { trips } from '../tables/expenseTables';
import { projects } from '../tables/projectTables';
import type {
  RecentTrip,
  TripListItem,
  TripMonthTotal,
  MonthTotalScope,
} from '../../models/costList';
import type { Page } from '../../models/page';
import type { Reader } from '../database/types';

const PURPOSE = sql<string>`(${trips.record} ->> '$.purpose')`;
const NEWEST_FIRST = [desc(trips.date), desc(sql`${trips}.rowid`)];
const SEARCHED_TRIP_COUNT = 50;
const RECENT_TRIP_COUNT = 5;

/** The newest date first, and within a date the last added. Leaves out the routes. */
export function listTrips(
  { orm }: Reader,
  searchText: string,
  { offset, limit }: Page,
): TripListItem[] {
  return orm
    .select({
      id: trips.id,
      date: trips.date,
      purpose: PURPOSE,
      milesTenths: trips.milesTenths,
      amount: trips.amount,
      isRecorded: sql`json_type(${trips.record}, '$.route') = 'array'`.mapWith(
        Boolean,
      ),
      projectName: projects.name,
      invoiceNumber: selectInvoiceNumber(trips.id),
    })
    .from(trips)
    .leftJoin(projects, eq(projects.id, trips.projectId))
    .where(matchesSearch(PURPOSE, searchText))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset)
    .all();
}

export function sumTripsByMonth(
  { orm }: Reader,
  { searchText, oldestDate }: MonthTotalScope,
): TripMonthTotal[] {
  const month = selectMonth(trips.date);
  return orm
    .select({
      month,
      amount: sumColumn(trips.amount),
      milesTenths: sumColumn(trips.milesTenths),
    })
    .from(trips)
    .leftJoin(projects, eq(projects.id, trips.projectId))
    .where(
      and(
        isFromMonthOf(trips.date, oldestDate),
        matchesSearch(PURPOSE, searchText),
      ),
    )
    .groupBy(month)
    .all();
}

/** The latest trip of each recent purpose, apart from those of archived projects. */
export function listRecentTrips({ orm }: Reader): RecentTrip[] {
  return orm
    .select({
      purpose: PURPOSE,
      projectId: trips.projectId,
      isReimbursable: trips.isReimbursable,
      milesTenths: trips.milesTenths,
    })
    .from(trips)
    .leftJoin(projects, eq(projects.id, trips.projectId))
    .where(and(ne(PURPOSE, ''), sql`${projects.isArchived} is not 1`))
    .orderBy(...NEWEST_FIRST)
    .limit(SEARCHED_TRIP_COUNT)
    .all()
    .filter(
      (trip, index, all) =>
        index === all.findIndex(other => other.purpose === trip.purpose),
    )
    .slice(0, RECENT_TRIP_COUNT);
}
