import { PAY_TIERS } from '../../../models/payLine';
import { sumBy } from '../../../utils/arithmetic';
import { groupBy } from '../../../utils/collections';
import { MS_PER_MINUTE } from '../../../utils/duration';
import { LINE_LABELS } from '../../pay/labels';
import { sumTierMinutes } from '../../pay/tiers';
import { renderTable } from '../../print/renderTable';
import { formatClockHours } from '../formatLine';
import { formatShiftTimes } from '../formatShiftTimes';
import { renderSectionTitle } from './renderSectionTitle';
import type { InvoicePrintContext } from './types';
import type { PayLine, PayTier } from '../../../models/payLine';
import type { TimeSheetEntry } from '../../../models/records/invoiceContent';
import type { Formatter } from '../../format/createFormatter';
import type { PrintBlock } from '../../print/paginateBlocks';
import type { TableColumn, TableRow } from '../../print/renderTable';

function listColumns(tiers: readonly PayTier[]): TableColumn[] {
  return [
    { title: 'Date' },
    { title: 'In' },
    { title: 'Out' },
    ...['Breaks', ...tiers.map(tier => LINE_LABELS[tier]), 'Hours'].map(
      title => ({ title, align: 'right' as const }),
    ),
  ];
}

/** Empty when all time is regular, which the Hours column already shows. */
function listPrintedTiers(payLines: PayLine[]): readonly PayTier[] {
  const { overtime, doubleTime } = sumTierMinutes(payLines);
  return overtime + doubleTime > 0 ? PAY_TIERS : [];
}

function formatMinutes(minutes: number): string {
  return minutes === 0 ? '–' : formatClockHours(minutes);
}

function listHourCells(
  payLines: PayLine[],
  tiers: readonly PayTier[],
): string[] {
  const tierMinutes = sumTierMinutes(payLines);
  return [
    ...tiers.map(tier => tierMinutes[tier]),
    sumBy(payLines, line => line.workedMinutes),
  ].map(formatMinutes);
}

function createEntryRow(
  formatter: Formatter,
  { shift }: TimeSheetEntry,
  hourCells: string[],
): TableRow {
  const { start, end } = formatShiftTimes(formatter, shift);
  const breakMs = sumBy(shift.breaks, ({ startMs, endMs }) => endMs - startMs);
  const date = formatter.formatDate(shift.workDate, 'weekdayMonthDay');
  return {
    cells: [
      { text: date, isStrong: true },
      start,
      end,
      formatMinutes(Math.round(breakMs / MS_PER_MINUTE)),
      ...hourCells,
    ],
  };
}

/** `entries` are in date order. */
function formatPeriod(formatter: Formatter, entries: TimeSheetEntry[]): string {
  const dates = [...entries.slice(0, 1), ...entries.slice(-1)].map(
    ({ shift }) => formatter.formatDate(shift.workDate, 'full'),
  );
  return [...new Set(dates)].join(' – ');
}

/** One table for each project. Returns no blocks for an invoice without entries. */
export function renderTimeSheet({
  snapshot: { content, layout },
  formatter,
  width,
}: InvoicePrintContext): PrintBlock[] {
  const linesByEntry = groupBy(content.payLines, line => line.entryId);
  const listLines = ({ id }: TimeSheetEntry): PayLine[] =>
    linesByEntry.get(id) ?? [];
  const entriesByProject = groupBy(content.timeSheet, entry => entry.projectId);

  return content.projects.flatMap(({ id, name }) => {
    const entries = entriesByProject.get(id);
    if (!entries) {
      return [];
    }
    const projectLines = entries.flatMap(listLines);
    const tiers = listPrintedTiers(projectLines);
    const totalCells = listHourCells(projectLines, tiers);
    return [
      ...renderSectionTitle(
        width,
        'Time sheet',
        `${name} · ${formatPeriod(formatter, entries)}`,
      ),
      ...renderTable({
        width,
        density: layout === 'compact' ? 'compact' : 'regular',
        columns: listColumns(tiers),
        rows: [
          ...entries.map(entry =>
            createEntryRow(
              formatter,
              entry,
              listHourCells(listLines(entry), tiers),
            ),
          ),
          { kind: 'total', cells: ['All hours', '', '', '', ...totalCells] },
        ],
      }),
    ];
  });
}
