import { scaleHalfUp } from '../../utils/arithmetic';
import { groupBy, sortBy } from '../../utils/collections';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import {
  RATE_UNITS_PER_MINOR_UNIT,
  multiplyRate,
  toRate,
} from '../money/arithmetic';
import { getRateDigits } from '../money/currencies';
import { getTermsOnDate } from '../pay/getTermsOnDate';
import { SECONDS_PER_HOUR } from './parseTime';

import type { ImportPlan, ImportedRow, ProjectMatch } from './types';
import type { Rate } from '../../models/money';
import type { Project } from '../../models/records/project';

/** The form has one field for each. */
const MAXIMUM_PROJECT_COUNT = 50;

export type UnratedProject = ProjectMatch & { suggestedRate: Rate | null };

/** Fills in what the file lacks. The file's own rate and amount stay. */
export function applyRate(row: ImportedRow, rate: Rate | null): ImportedRow {
  if (rate === null) {
    return row;
  }
  const amount = row.isBillable
    ? multiplyRate(rate, row.workedMinutes, MINUTES_PER_HOUR)
    : null;
  return { ...row, rate: row.rate || rate, amount: row.amount ?? amount };
}

/** Prefers a rate in whole major units that reproduces the row's amount. */
function inferRate(row: ImportedRow, currency: string): Rate {
  const { amount, workedSeconds } = row;
  const roundRate = (step: number) =>
    toRate(
      step *
        scaleHalfUp(
          (amount ?? 0) * RATE_UNITS_PER_MINOR_UNIT,
          SECONDS_PER_HOUR,
          workedSeconds * step,
        ),
    );
  const wholeRate = roundRate(10 ** getRateDigits(currency));
  return multiplyRate(wholeRate, workedSeconds, SECONDS_PER_HOUR) === amount
    ? wholeRate
    : roundRate(RATE_UNITS_PER_MINOR_UNIT);
}

function findStoredRate(project: Project, row: ImportedRow): Rate | null {
  const terms = getTermsOnDate(project.terms, row.workDate);
  return (terms.pricing === 'hourly' && terms.hourlyRate) || null;
}

/** The projects that would start with no rate or get billable hours with no amount, latest first. */
export function listUnratedProjects(
  { entries, source }: ImportPlan,
  storedProjects: Project[],
  currency: string,
): UnratedProject[] {
  const latestFirst = sortBy(entries, ({ shift }) => -shift.startMs);
  const groups = [...groupBy(latestFirst, ({ project }) => project.id)];
  return groups
    .flatMap(([projectId, group]) => {
      const [latest] = group;
      const rows = group.map(({ row }) => row);
      const stored = storedProjects.find(({ id }) => id === projectId);
      const fileRate = rows.find(row => row.rate)?.rate ?? null;
      const isRateMissing =
        (!stored && fileRate === null) ||
        rows.some(row => row.isBillable && row.amount === null);
      if (!latest || !isRateMissing) {
        return [];
      }
      // This app's amounts include overtime and day rates, so they reveal no rate.
      const pricedRow =
        source === 'straightTime' ? undefined : rows.find(row => row.amount);
      const suggestedRate =
        fileRate ??
        (pricedRow && inferRate(pricedRow, currency)) ??
        (stored ? findStoredRate(stored, latest.row) : null);
      return { ...latest.project, suggestedRate };
    })
    .slice(0, MAXIMUM_PROJECT_COUNT);
}
