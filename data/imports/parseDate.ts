import {
  addDays,
  countDaysBetween,
  getUtcDate,
} from '../../utils/calendarDate';

import type { DateOrder, ImportQuestion } from './types';
import type { CalendarDate } from '../../models/time';

const YEAR_LAST_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];
const FIRST_YEAR = 1990;
const LAST_YEAR = 2089;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
/** Day 0 of the serial numbers that spreadsheets store dates as. */
const SERIAL_EPOCH = '1899-12-30';

function createDate(
  yearText: string,
  month: number,
  day: number,
): CalendarDate | null {
  const typedYear = Number(yearText);
  const century = typedYear >= FIRST_YEAR % 100 ? 1900 : 2000;
  const year = yearText.length === 2 ? century + typedYear : typedYear;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= FIRST_YEAR &&
    year <= LAST_YEAR &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day;
  return isValid ? getUtcDate(date.getTime()) : null;
}

/** `Mar 4, 2024`, `4-Mar-24`, `4th March 2024`, `2024 Mar 4` */
function parseNamedMonthDate(text: string): CalendarDate | null {
  const plainText = text.toLowerCase().replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const [name = '', ...otherWords] = plainText.match(/[a-z]+/g) ?? [];
  const [first = '', second = '', ...otherNumbers] =
    plainText.match(/\d+/g) ?? [];
  const month = MONTH_NAMES.indexOf(name.slice(0, 3)) + 1;
  if (otherWords.length + otherNumbers.length > 0) {
    return null;
  }
  return first.length === 4
    ? createDate(first, month, Number(second))
    : createDate(second, month, Number(first));
}

/** `order` applies only to the spellings that do not reveal theirs. */
export function parseDate(
  dateText: string,
  order: DateOrder,
): CalendarDate | null {
  const text = dateText.replace(WEEKDAY, '');
  if (/[a-z]/i.test(text)) {
    return parseNamedMonthDate(text);
  }
  if (/^[3-6]\d{4}$/.test(text)) {
    return addDays(SERIAL_EPOCH, Number(text));
  }
  const [, first = '', second = '', third = ''] =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text) ??
    /^(\d{1,4})[-/.]\s?(\d\d?)[-/.]\s?(\d{1,4})\.?$/.exec(text) ??
    [];
  if (first.length === 4) {
    return createDate(first, Number(second), Number(third));
  }
  switch (order) {
    case 'monthFirst':
      return createDate(third, Number(first), Number(second));
    case 'dayFirst':
      return createDate(third, Number(second), Number(first));
    case 'yearFirst':
      return third.length > 2
        ? null
        : createDate(first, Number(second), Number(third));
  }
}

function countSpannedDays(
  dateTexts: string[],
  order: DateOrder,
): number | null {
  const dates = dateTexts.flatMap(text => parseDate(text, order) ?? []).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? countDaysBetween(from, to) : null;
}

/**
 * `24/03/15` rarely starts with the year. That order is considered for hyphens,
 * and when it puts the dates closer together than day-first does.
 */
function listPlausibleOrders(dateTexts: string[]): DateOrder[] {
  const isYearFirstPlausible =
    dateTexts.some(text => /^\d\d-\d\d-\d\d$/.test(text)) ||
    (countSpannedDays(dateTexts, 'yearFirst') ?? Infinity) <
      (countSpannedDays(dateTexts, 'dayFirst') ?? 0);
  return isYearFirstPlausible
    ? [...YEAR_LAST_ORDERS, 'yearFirst']
    : YEAR_LAST_ORDERS;
}

/** Returns the order that all of a file's dates agree on, or the question to ask. */
export function detectDateOrder(
  dateTexts: string[],
): DateOrder | ImportQuestion {
  const distinctTexts = [...new Set(dateTexts)];
  const plausibleOrders = listPlausibleOrders(distinctTexts);
  const readingsByText = distinctTexts
    .map(example => ({
      example,
      readings: plausibleOrders.flatMap(order => {
        const date = parseDate(example, order);
        return date ? { order, date } : [];
      }),
    }))
    .filter(({ readings }) => readings.length > 0);
  const consistentOrders = plausibleOrders.filter(order =>
    readingsByText.every(({ readings }) =>
      readings.some(reading => reading.order === order),
    ),
  );
  // With no consistent order the file mixes them, which the user must settle.
  const orders =
    consistentOrders.length > 0 ? consistentOrders : plausibleOrders;

  for (const { example, readings } of readingsByText) {
    const candidates = readings.filter(({ order }) => orders.includes(order));
    if (new Set(candidates.map(({ date }) => date)).size > 1) {
      return { kind: 'dateOrder', example, readings: candidates };
    }
  }
  return orders[0] ?? 'monthFirst';
}
