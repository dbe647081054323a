import { DEFAULT_TERMS_DAYS } from '../../models/records/client';
import { PROJECT_COLORS } from '../../models/records/project';
import { ZERO_AMOUNT, toRate } from '../money/arithmetic';
import { createTimeEntry } from '../time/createTimeEntry';
import { isBilledBefore } from './importPlan';

import type { ImportBilling, PlannedEntry, ProjectMatch } from './types';
import type { Rate } from '../../models/money';
import type { Client } from '../../models/records/client';
import type { Project } from '../../models/records/project';
import type { Settings } from '../../models/records/settings';
import type { TimeEntry } from '../../models/records/timeEntry';

const DEFAULT_DAY_RATE_MINUTES = 600;

export function createImportedClient(match: ProjectMatch): Client {
  return {
    id: match.clientId,
    name: match.clientName,
    email: '',
    address: '',
    defaultTermsDays: DEFAULT_TERMS_DAYS,
    isArchived: false,
  };
}

/** The terms price only the work that is added later. */
export function createImportedProject(
  { id, clientId, name }: ProjectMatch,
  options: {
    hourlyRate: Rate | null;
    payRules: Settings['defaultPayRules'];
    colorIndex: number;
  },
): Project {
  return {
    id,
    clientId,
    groupId: null,
    name,
    color: PROJECT_COLORS[options.colorIndex % PROJECT_COLORS.length] ?? 'blue',
    icon: 'briefcase',
    terms: [
      {
        effectiveFrom: null,
        pricing: 'hourly',
        hourlyRate: options.hourlyRate ?? toRate(0),
        dayRate: toRate(0),
        dayRateMinutes: DEFAULT_DAY_RATE_MINUTES,
        dayRateIncludesOvertime: false,
        weeklyOvertimeAfterMinutes: null,
        mealPenalty: null,
        kitFee: null,
        dayTypePercents: null,
        ...options.payRules,
      },
    ],
    perDiem: null,
    location: null,
    geofence: null,
    isArchived: false,
  };
}

export function createImportedEntry(
  { id, row, project, shift }: PlannedEntry,
  importId: string,
  billing: ImportBilling,
): TimeEntry {
  const billedStatus = billing.isPaid ? 'paid' : 'billed';
  return createTimeEntry({
    id,
    projectId: project.id,
    shift,
    roundingMinutes: 0,
    isBillable: row.isBillable,
    hasPerDiem: row.hasPerDiem,
    notes: row.notes,
    source: 'import',
    imported: {
      importId,
      amount: row.amount ?? ZERO_AMOUNT,
      status: isBilledBefore(row, billing) ? billedStatus : 'unbilled',
    },
  });
}
