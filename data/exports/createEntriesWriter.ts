import { PAY_TIERS, payLineSchema } from '../../models/payLine';
import { scaleHalfUp, sumBy } from '../../utils/arithmetic';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { toWallClock } from '../../utils/wallClock';
import { formatClockHours } from '../invoices/formatLine';
import { sumAmounts } from '../money/arithmetic';
import { LINE_LABELS } from '../pay/labels';
import { sumTierMinutes } from '../pay/tiers';
import {
  createSpreadsheetWriter,
  formatYesNo,
  toAmountCell,
  toDecimalCell,
} from './csv';

import type { Column, NumericCell } from './csv';
import type { ExportOptions, ExportWriter, ExportedEntry } from './types';
import type { Shift } from '../../models/records/timeEntry';
import type { WallClock } from '../../utils/wallClock';

const HOURS_SCALE = 4;

function toHoursCell(minutes: number): NumericCell {
  const scaledHours = scaleHalfUp(minutes, 10 ** HOURS_SCALE, MINUTES_PER_HOUR);
  return toDecimalCell(scaledHours, HOURS_SCALE);
}

function getStart({ record: { shift } }: ExportedEntry): WallClock {
  return toWallClock(shift.startMs, shift.startOffsetMinutes);
}

function getEnd({ record: { shift } }: ExportedEntry): WallClock {
  return toWallClock(shift.endMs, shift.endOffsetMinutes);
}

/** `07:05` */
function formatTime({ minuteOfDay }: WallClock): string {
  return formatClockHours(minuteOfDay).padStart(5, '0');
}

/** `12:00 to 12:30; 15:00 to 15:15` */
function formatBreaks({ breaks, startOffsetMinutes }: Shift): string {
  return breaks
    .map(({ startMs, endMs }) =>
      [startMs, endMs]
        .map(timeMs => formatTime(toWallClock(timeMs, startOffsetMinutes)))
        .join(' to '),
    )
    .join('; ');
}

function isInvoiced({ record, invoiceNumber }: ExportedEntry): boolean {
  return (
    invoiceNumber !== null ||
    (record.imported !== null && record.imported.status !== 'unbilled')
  );
}

export function createEntriesWriter({ currency }: ExportOptions): ExportWriter {
  const tierColumns = PAY_TIERS.map((tier): Column<ExportedEntry> => [
    `${LINE_LABELS[tier]} hours`,
    ({ lines }) => toHoursCell(sumTierMinutes(lines)[tier]),
  ]);
  const payColumns = payLineSchema.shape.kind.options.map(
    (kind): Column<ExportedEntry> => [
      `${LINE_LABELS[kind]} pay`,
      ({ lines }) =>
        toAmountCell(
          sumAmounts(lines.filter(line => line.kind === kind)),
          currency,
        ),
    ],
  );
  const columns: Column<ExportedEntry>[] = [
    ['Work date', ({ record }) => record.shift.workDate],
    ['Client', entry => entry.clientName],
    ['Project', entry => entry.projectName],
    ['Start date', entry => getStart(entry).date],
    ['Start time', entry => formatTime(getStart(entry))],
    ['End date', entry => getEnd(entry).date],
    ['End time', entry => formatTime(getEnd(entry))],
    ['Breaks', ({ record }) => formatBreaks(record.shift)],
    [
      'Hours',
      ({ lines }) => toHoursCell(sumBy(lines, line => line.workedMinutes)),
    ],
    ...tierColumns,
    ...payColumns,
    ['Amount', ({ lines }) => toAmountCell(sumAmounts(lines), currency)],
    ['Currency', () => currency],
    ['Billable', ({ record }) => formatYesNo(record.isBillable)],
    ['Per diem', ({ record }) => formatYesNo(record.hasPerDiem)],
    ['Needs review', ({ record }) => formatYesNo(record.needsReview)],
    ['Invoiced', entry => formatYesNo(isInvoiced(entry))],
    ['Invoice', entry => entry.invoiceNumber],
    ['Notes', ({ record }) => record.notes],
  ];
  return createSpreadsheetWriter(columns, ({ entries }) => entries);
}
