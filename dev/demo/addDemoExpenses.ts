import { buildRoute } from '../../data/mileage/buildRoute';
import { findMileageRate } from '../../data/mileage/findMileageRate';
import { IRS_RATES } from '../../data/mileage/irsRates';
import { priceMileage } from '../../data/mileage/priceMileage';
import { formatDecimal } from '../../data/format/decimal';
import { toAmount, toRate } from '../../data/money/arithmetic';
import { seedMileageRates } from '../../operations/mileage/seedMileageRates';
import { buildTrip } from '../../test/expenseFactories';
import { buildExpense } from '../../test/factories';
import { addDays } from '../../utils/calendarDate';
import { getToday } from '../../utils/wallClock';
import { drawReceipt } from '../fakes/expenses/drawReceipt';
import { generateDrive, SAMPLE_DRIVE } from '../fakes/expenses/generateDrive';
import { formatReceiptDate } from '../fakes/expenses/sampleReceipt';
import type { Expense, ExpenseCategory } from '../../models/records/expense';
import type { Trip } from '../../models/records/trip';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../../operations/context';

/** Older expenses have no image, which keeps the preview quick to start. */
const IMAGE_AGE_DAYS = 30;

type ExpenseRow = [
  daysAgo: number,
  merchant: string,
  category: ExpenseCategory,
  cents: number,
  projectId: string | null,
];

const EXPENSE_ROWS: ExpenseRow[] = [
  [0, 'Corner Deli', 'meals', 18_40, 'northlight'],
  [8, 'Grip Supply Co.', 'supplies', 112_35, 'northlight'],
  [9, 'Lot 9 Parking', 'travel', 48_20, 'northlight'],
  [11, 'Canyon Motor Inn', 'lodging', 214_00, 'coffee'],
  [12, 'Camera Exchange', 'equipment', 120_00, null],
  [22, 'Type Foundry', 'other', 89_00, 'brand'],
  [36, 'Pier Parking', 'travel', 32_00, 'coffee'],
  [51, 'Paper & Ink', 'supplies', 64_80, null],
  [64, 'Harbor Taqueria', 'meals', 27_65, 'gala'],
  [79, 'Lens Rentals West', 'equipment', 340_00, null],
  [108, 'Desert Star Motel', 'lodging', 286_50, 'coffee'],
  [141, 'Cable House', 'supplies', 73_10, null],
  [188, 'Camera Exchange', 'equipment', 615_00, null],
  [260, 'Union Dues', 'other', 255_00, null],
];

type TripRow = [
  daysAgo: number,
  purpose: string,
  milesTenths: number,
  projectId: string | null,
];

const TRIP_ROWS: TripRow[] = [
  [1, 'Drive to set', 18_4, 'northlight'],
  [7, 'Location scout', 62_0, 'northlight'],
  [10, 'Gear pickup', 14_2, null],
  [23, 'Client workshop', 21_6, 'brand'],
  [37, 'Beach location', 33_8, 'coffee'],
  [65, 'Venue load-in', 54_4, 'gala'],
  [109, 'Desert shoot', 246_0, 'coffee'],
];

async function addReceipt(
  { services: { files } }: Context,
  { id, merchant, date, amount }: Expense,
): Promise<string> {
  const tax = Math.round(amount * 0.087);
  const formatCents = (cents: number) => formatDecimal(cents, 2, 2);
  const bytes = await drawReceipt([
    merchant.toUpperCase(),
    '1200 Example Blvd',
    'Burbank, CA 91505',
    formatReceiptDate(date),
    '',
    ['Subtotal', formatCents(amount - tax)],
    ['Tax', formatCents(tax)],
    ['TOTAL', formatCents(amount)],
    ['Card ****0000', formatCents(amount)],
    '',
    'Thank you!',
  ]);
  await files.write(files.getUri('media', `${id}.jpg`), bytes);
  return `${id}.jpg`;
}

function buildDemoTrip(
  today: CalendarDate,
  [daysAgo, purpose, milesTenths, projectId]: TripRow,
): Trip {
  const date = addDays(today, -daysAgo);
  const rate = findMileageRate(IRS_RATES, date)?.ratePerMile ?? toRate(0);
  return buildTrip({
    id: `trip-${daysAgo}`,
    projectId,
    date,
    purpose,
    mileage: priceMileage(milesTenths, rate),
    route:
      daysAgo === 1
        ? buildRoute(generateDrive(SAMPLE_DRIVE, { startMs: 0 }))
        : null,
    isReimbursable: projectId !== null,
  });
}

export async function addDemoExpenses(context: Context): Promise<void> {
  const today = getToday(context.services.clock);
  const expenses = await Promise.all(
    EXPENSE_ROWS.map(
      async ([daysAgo, merchant, category, cents, projectId]) => {
        const expense = buildExpense({
          id: `expense-${daysAgo}`,
          projectId,
          date: addDays(today, -daysAgo),
          amount: toAmount(cents),
          merchant,
          category,
          isReimbursable: projectId !== null,
        });
        return daysAgo < IMAGE_AGE_DAYS
          ? { ...expense, imageMediaId: await addReceipt(context, expense) }
          : expense;
      },
    ),
  );
  seedMileageRates(context);
  context.database.write(transaction => {
    expenses.forEach(expense => transaction.save('expenses', expense));
    TRIP_ROWS.forEach(row =>
      transaction.save('trips', buildDemoTrip(today, row)),
    );
  });
}
