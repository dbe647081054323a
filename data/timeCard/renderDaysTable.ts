import { PAY_TIERS } from '../../models/payLine';
import { sumBy } from '../../utils/arithmetic';
import { formatClockHours } from '../invoices/formatLine';
import { sumAmounts } from '../money/arithmetic';
import { TIER_ABBREVIATIONS } from '../pay/labels';
import { sumTierMinutes } from '../pay/tiers';
import { renderTable } from '../print/renderTable';
import type { TimeCardDay } from './listTimeCardDays';
import type { PayLine } from '../../models/payLine';
import type { Formatter } from '../format/createFormatter';
import type { PrintBlock } from '../print/paginateBlocks';

const EMPTY_CELL = '–';

type TableOptions = { width: number; hasPay: boolean; formatter: Formatter };

/** A row per day: call, meals, wrap, hours by tier and penalties. */
export function renderDaysTable(
  days: TimeCardDay[],
  { width, hasPay, formatter }: TableOptions,
): PrintBlock[] {
  const { formatTime, formatDate, formatAmount } = formatter;
  const formatTimes = (minutes: number[]): string =>
    minutes.map(formatTime).join('\n') || EMPTY_CELL;
  const listFigures = (lines: PayLine[]): string[] => {
    const tierMinutes = sumTierMinutes(lines);
    return [
      ...PAY_TIERS.map(tier =>
        tierMinutes[tier] > 0
          ? formatClockHours(tierMinutes[tier])
          : EMPTY_CELL,
      ),
      formatClockHours(sumBy(lines, line => line.workedMinutes)),
      ...(hasPay ? [formatAmount(sumAmounts(lines))] : []),
    ];
  };
  const timeTitles = ['Call', 'Meal out', 'Meal in', 'Wrap'];
  const figureTitles = [
    ...PAY_TIERS.map(tier => TIER_ABBREVIATIONS[tier]),
    'Hours',
    ...(hasPay ? ['Pay'] : []),
  ];

  return renderTable({
    width,
    density: 'compact',
    columns: [
      { title: 'Day', isFlexible: true },
      ...timeTitles.map(title => ({ title })),
      ...figureTitles.map(title => ({ title, align: 'right' as const })),
    ],
    rows: [
      ...days.map(day => ({
        cells: [
          {
            text: formatDate(day.date, 'weekdayMonthDay'),
            detail: day.remarks.join('\n'),
            isStrong: true,
          },
          formatTime(day.callMinuteOfDay),
          formatTimes(day.meals.map(meal => meal.startMinuteOfDay)),
          formatTimes(day.meals.map(meal => meal.endMinuteOfDay)),
          formatTime(day.wrapMinuteOfDay),
          ...listFigures(day.lines),
        ],
      })),
      {
        kind: 'total',
        cells: [
          'Week',
          ...timeTitles.map(() => ''),
          ...listFigures(days.flatMap(day => day.lines)),
        ],
      },
    ],
  });
}
