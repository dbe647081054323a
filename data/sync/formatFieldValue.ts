import { z } from 'zod';
import { activeTimerSchema } from '../../models/activeTimer';
import { coordinatesSchema } from '../../models/coordinates';
import { mediaIdSchema } from '../../models/media';
import { amountSchema, rateSchema } from '../../models/money';
import { projectSchema } from '../../models/records/project';
import { projectPerDiemSchema } from '../../models/records/projectPerDiem';
import { settingsSchema } from '../../models/records/settings';
import { timeEntrySchema } from '../../models/records/timeEntry';
import { tripSchema } from '../../models/records/trip';
import { calendarDateSchema, weekdaySchema } from '../../models/time';
import { sumBy } from '../../utils/arithmetic';
import { addDays } from '../../utils/calendarDate';
import { toWallClock } from '../../utils/wallClock';
import { formatCount, formatDuration } from '../format/text';
import { formatCoordinates } from '../map/coordinates';
import { formatMiles } from '../mileage/formatMiles';
import { countMinutes } from '../pay/getPaidMinutes';
import { summarizeTerms } from '../pay/labels';
import { formatInstant } from './formatInstant';
import { toWords } from './getFieldLabel';
import type { Shift } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

/** Any Sunday, which is weekday 0. */
const SUNDAY = '2023-01-01';

type Locale = { formatter: Formatter; getUtcOffset: GetUtcOffset };
type FormatValue = (value: unknown, locale: Locale) => string | undefined;

/** The result is `undefined` for a value of another shape. */
function defineFormat<Schema extends z.ZodType>(
  schema: Schema,
  format: (
    value: z.output<Schema>,
    formatter: Formatter,
    locale: Locale,
  ) => string,
): FormatValue {
  return (value, locale) => {
    const result = schema.safeParse(value);
    return result.success
      ? format(result.data, locale.formatter, locale)
      : undefined;
  };
}

function formatShift(shift: Shift, formatter: Formatter): string {
  const start = formatInstant(
    formatter,
    shift.startMs,
    shift.startOffsetMinutes,
  );
  const end = toWallClock(shift.endMs, shift.endOffsetMinutes).minuteOfDay;
  const breakMinutes = sumBy(shift.breaks, countMinutes);
  const breakText =
    breakMinutes > 0 ? `, ${formatDuration(breakMinutes)} break` : '';
  return `${start} – ${formatter.formatTime(end)}${breakText}`;
}

const contentSchema = z.object({
  total: amountSchema,
  lines: z.array(z.unknown()),
});

function formatContent(
  { total, lines }: z.infer<typeof contentSchema>,
  formatter: Formatter,
): string {
  return `${formatCount(lines.length, 'line')}, ${formatter.formatAmount(total)}`;
}

const formatAmount = defineFormat(amountSchema, (amount, formatter) =>
  formatter.formatAmount(amount),
);

const formatMinutes = defineFormat(z.int(), minutes =>
  minutes === 0 ? 'None' : formatDuration(minutes),
);

const formatChoice = defineFormat(z.string(), toWords);

const formatBasisPoints = defineFormat(
  z.int(),
  (basisPoints, formatter) => `${formatter.formatNumber(basisPoints, 2)}%`,
);

const formatReminderDays = defineFormat(z.array(z.int()), dayCounts =>
  dayCounts.length === 0 ? 'None' : `Days past due: ${dayCounts.join(', ')}`,
);

function formatThreshold(name: string, minutes: number | null): string {
  return minutes === null
    ? `no ${name}`
    : `${name} after ${formatDuration(minutes)}`;
}

const formatPayRules = defineFormat(
  settingsSchema.shape.defaultPayRules,
  ({ overtimeAfterMinutes, doubleTimeAfterMinutes, turnaround }) =>
    toWords(
      [
        formatThreshold('overtime', overtimeAfterMinutes),
        formatThreshold('double time', doubleTimeAfterMinutes),
        turnaround
          ? `${formatDuration(turnaround.minimumMinutes)} turnaround`
          : 'no turnaround',
      ].join(', '),
    ),
);

const FORMATS_BY_FIELD: Record<string, FormatValue> = {
  amount: formatAmount,
  waivedAdjustmentAmount: formatAmount,
  ratePerMile: defineFormat(rateSchema, (rate, formatter) =>
    formatter.formatRate(rate),
  ),
  price: defineFormat(z.object({ amount: amountSchema }), (price, formatter) =>
    formatter.formatAmount(price.amount),
  ),
  mileage: defineFormat(
    tripSchema.shape.mileage,
    ({ milesTenths, amount }, formatter) =>
      `${formatMiles(formatter, milesTenths)}, ${formatter.formatAmount(amount)}`,
  ),
  shift: defineFormat(timeEntrySchema.shape.shift, formatShift),
  terms: defineFormat(projectSchema.shape.terms, (terms, formatter) =>
    terms.map(item => summarizeTerms(item, formatter)).join(', then '),
  ),
  draftContent: defineFormat(contentSchema, formatContent),
  sent: defineFormat(z.object({ content: contentSchema }), (sent, formatter) =>
    formatContent(sent.content, formatter),
  ),
  start: defineFormat(z.int(), (timeMs, formatter, { getUtcOffset }) =>
    formatInstant(formatter, timeMs, getUtcOffset(timeMs)),
  ),
  breaks: defineFormat(
    activeTimerSchema.shape.breaks,
    (breaks, formatter, { getUtcOffset }) =>
      breaks
        .map(({ startMs }) => toWallClock(startMs, getUtcOffset(startMs)))
        .map(({ minuteOfDay }) => formatter.formatTime(minuteOfDay))
        .join(', ') || 'None',
  ),
  startMinuteOfDay: defineFormat(z.int(), (minuteOfDay, formatter) =>
    formatter.formatTime(minuteOfDay),
  ),
  defaultSalesTaxThousandths: defineFormat(
    z.int(),
    (thousandths, formatter) => `${formatter.formatNumber(thousandths, 3)}%`,
  ),
  perDiem: defineFormat(
    projectPerDiemSchema,
    ({ agreedAmount, zip }, formatter) =>
      agreedAmount === null
        ? `GSA rate for ${zip}`
        : `${formatter.formatAmount(agreedAmount)} a day`,
  ),
  location: defineFormat(coordinatesSchema, formatCoordinates),
  geofence: defineFormat(
    projectSchema.shape.geofence.unwrap(),
    ({ radiusMeters, isAutoClockOutEnabled }, formatter) =>
      `Within ${formatter.formatNumber(radiusMeters)} m${isAutoClockOutEnabled ? ', with clock-out' : ''}`,
  ),
  gapMilesTenths: defineFormat(z.int(), (milesTenths, formatter) =>
    formatMiles(formatter, milesTenths),
  ),
  weekStartDay: defineFormat(weekdaySchema, (weekday, formatter) =>
    formatter.formatDate(addDays(SUNDAY, weekday), 'longWeekday'),
  ),
  weekdays: defineFormat(z.array(weekdaySchema).min(1), (weekdays, formatter) =>
    weekdays
      .map(weekday => formatter.formatDate(addDays(SUNDAY, weekday), 'weekday'))
      .join(', '),
  ),
  expectedProfits: defineFormat(
    settingsSchema.shape.expectedProfits,
    (amountsByYear, formatter) =>
      Object.entries(amountsByYear)
        .flatMap(([year, amount]) =>
          amount === null ? [] : `${formatter.formatAmount(amount)} in ${year}`,
        )
        .join(', ') || 'None',
  ),
  defaultPayRules: formatPayRules,
  incomeTaxBasisPoints: formatBasisPoints,
  stateTaxBasisPoints: formatBasisPoints,
  reminderDays: formatReminderDays,
  defaultReminderDays: formatReminderDays,
  invoiceColor: formatChoice,
  invoiceLayout: formatChoice,
  paperSize: formatChoice,
  projectGrouping: formatChoice,
  rule: formatChoice,
  category: formatChoice,
  color: formatChoice,
  dayType: formatChoice,
  filingStatus: formatChoice,
  method: formatChoice,
  roundingMinutes: formatMinutes,
  durationMinutes: formatMinutes,
  breakMinutes: formatMinutes,
  breakAfterMinutes: formatMinutes,
};

const FORMATS_BY_TYPE: FormatValue[] = [
  defineFormat(z.literal([null, undefined, '']), () => 'None'),
  defineFormat(z.boolean(), isOn => (isOn ? 'Yes' : 'No')),
  defineFormat(calendarDateSchema, (date, formatter) =>
    formatter.formatDate(date, 'full'),
  ),
  defineFormat(mediaIdSchema, mediaId =>
    mediaId.endsWith('.pdf') ? 'A document' : 'An image',
  ),
  defineFormat(z.union([z.string(), z.number()]), value => String(value)),
];

/** Returns the value of field `name` in the user's words, whatever it holds. */
export function formatFieldValue(
  name: string,
  value: unknown,
  locale: Locale,
): string {
  return (
    [FORMATS_BY_FIELD[name], ...FORMATS_BY_TYPE]
      .map(format => format?.(value, locale))
      .find(text => text !== undefined) ?? 'Custom settings'
  );
}
