import { calendarDateSchema } from '../../models/time';
import { sortBy } from '../../utils/collections';
import { fixMisreadDate } from './misreadings';
import type { Row } from './groupIntoRows';
import type { CalendarDate } from '../../models/time';

export type DateOptions = {
  /** A later date is a misreading or an expiry date. */
  latestDate: CalendarDate;
  /** Whether 03/04 is the 3rd of April. */
  isDayFirst: boolean;
};

type DateParts = [year?: string, month?: string | number, day?: string];

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
/** An abbreviation or a full name, so that "Decaf" and "Margarita" are no months. */
const MONTH = `(${MONTH_NAMES.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;
/** Readers drop the space before a time, so 2012:59 is the year 20 at 12:59. */
const YEAR = String.raw`(20\d\d(?!:)|\d\d(?=[^\d:]|$|\d\d?:))`;

const NUMERIC_PATTERNS = [
  new RegExp(String.raw`(1[0-9]|[0-3]?\d) ?/ ?(\d\d?) ?/ ?${YEAR}`),
  new RegExp(String.raw`(?<![\d.-])(\d\d?)[-.](\d\d?)[-.]${YEAR}(?![-.]\d)`),
];
const YEAR_FIRST_PATTERN = /(?<![\d-])(20\d\d)[-/.](\d\d?)[-/.](\d\d?)(?!-)/;
const MONTH_FIRST_PATTERN = new RegExp(
  String.raw`${MONTH}[ .,-]*(?!20\d\d\b|\d+\.\d\d\b(?!\.))(\d\d?)(?:st|nd|rd|th)?[ .,'"-]*${YEAR}`,
);
const DAY_FIRST_PATTERN = new RegExp(
  String.raw`(?<![\d:])(\d\d?)[ /-]?${MONTH}[ .,'/-]*${YEAR}(?!:|\.\d)`,
);

const OTHER_DATE_PATTERN =
  /exp(?!ress)|birth|valid|until|(?<!drive.?)thru|through|before|return|\bends?\b|since|arriv|check.?in/;
const TIME_PATTERN = /\d:\d\d/;

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.indexOf(name) + 1;
}

/** Returns every reading of `text`, the likeliest first. */
function listReadings(text: string, isDayFirst: boolean): DateParts[] {
  const [, isoYear, isoMonth, isoDay] = YEAR_FIRST_PATTERN.exec(text) ?? [];
  const monthFirst = MONTH_FIRST_PATTERN.exec(text) ?? [];
  const dayFirst = DAY_FIRST_PATTERN.exec(text) ?? [];
  const numericReadings = NUMERIC_PATTERNS.flatMap(pattern => {
    const [, first, second, year] = pattern.exec(text) ?? [];
    const readings: DateParts[] = [
      [year, first, second],
      [year, second, first],
    ];
    return isDayFirst ? readings.reverse() : readings;
  });
  return [
    [isoYear, isoMonth, isoDay],
    ...numericReadings,
    [monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2]],
    [dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1]],
  ];
}

function toDate([year, month, day]: DateParts): CalendarDate | undefined {
  const padPart = (part: DateParts[number]) => String(part).padStart(2, '0');
  return calendarDateSchema.safeParse(
    `${year?.padStart(4, '20')}-${padPart(month)}-${padPart(day)}`,
  ).data;
}

/** Prefers the first date printed beside a time, as a register prints the sale's. */
export function findDate(
  rows: Row[],
  { latestDate, isDayFirst }: DateOptions,
): CalendarDate | null {
  const candidates = rows.flatMap(row => {
    const text = fixMisreadDate(row.text);
    const hasTime = TIME_PATTERN.test(text);
    const isOtherDate = OTHER_DATE_PATTERN.test(text);
    const date = listReadings(text, isDayFirst)
      .filter(([year]) => year !== undefined)
      .map(toDate)
      .find(Boolean);
    // A parking ticket's only date can be its expiry, which has a time.
    return date && date <= latestDate && (hasTime || !isOtherDate)
      ? { date, rank: isOtherDate ? 2 : Number(!hasTime) }
      : [];
  });
  return sortBy(candidates, ({ rank }) => rank)[0]?.date ?? null;
}
