import { formatDecimal } from '../../data/format/decimal';
import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import { DAY_TYPE_LABELS, LINE_LABELS } from '../../data/pay/labels';
import { isOvernight } from '../../data/time/shiftTexts';
import type { TagProps } from '../../components/Tag';
import type { EntryRow } from '../../models/entryRow';
import type { PayLine } from '../../models/payLine';
import type { Project } from '../../models/records/project';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { DayType } from '../../models/records/workDay';

const IMPORT_LABELS: Record<
  NonNullable<TimeEntry['imported']>['status'],
  string
> = {
  unbilled: 'Imported',
  billed: 'Imported, billed',
  paid: 'Imported, paid',
};

/** Most urgent first. */
export function listEntryTags(
  { entry, lines, invoice, unbilledAdjustment, hasOverlap, workDay }: EntryRow,
  project: Project | undefined,
  suggestedDayType: DayType | null,
): TagProps[] {
  const terms = project && getTermsOnDate(project.terms, entry.shift.workDate);
  const hasLine = (kind: PayLine['kind']) =>
    lines.some(line => line.kind === kind);
  // A shortfall premium multiplies only the missed rest, not the entry.
  const multiplier =
    terms?.turnaround?.mode === 'wholeDay'
      ? ` ${formatDecimal(terms.turnaround.multiplierPercent, 2)}×`
      : '';
  const tags: (TagProps | false | null | undefined)[] = [
    entry.needsReview && {
      label: 'Needs review',
      tone: 'warning',
      icon: 'alert-circle',
    },
    hasOverlap && { label: 'Overlap', tone: 'warning', icon: 'alert-triangle' },
    terms?.dayTypePercents &&
      suggestedDayType && {
        label: `${DAY_TYPE_LABELS[suggestedDayType]} not applied`,
        tone: 'warning',
        icon: 'calendar',
      },
    unbilledAdjustment > 0 && { label: 'Adjustment to invoice' },
    hasLine('turnaround') && {
      label: LINE_LABELS.turnaround + multiplier,
      tone: 'accent',
    },
    workDay?.isTurnaroundWaived && {
      label: 'Turnaround waived',
      tone: 'neutral',
    },
    hasLine('mealPenalty') && {
      label: LINE_LABELS.mealPenalty,
      tone: 'accent',
    },
    terms?.dayTypePercents &&
      workDay?.dayType && {
        label: DAY_TYPE_LABELS[workDay.dayType],
        tone: 'accent',
      },
    entry.hasPerDiem && { label: 'Per diem' },
    isOvernight(entry.shift) && {
      label: 'Overnight',
      tone: 'neutral',
      icon: 'moon',
    },
    !entry.isBillable && { label: 'Non-billable', tone: 'neutral' },
    entry.source === 'recurring' && {
      label: 'Recurring',
      tone: 'neutral',
      icon: 'repeat',
    },
    entry.imported && {
      label: IMPORT_LABELS[entry.imported.status],
      tone: 'neutral',
    },
    invoice && {
      label: `Invoice ${invoice.number}`,
      tone: 'neutral',
      icon: 'lock',
    },
  ];
  return tags.filter(tag => !!tag);
}
