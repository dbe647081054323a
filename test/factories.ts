import { toAmount, toRate } from '../data/money/arithmetic';
import { createShift } from '../data/time/createShift';
import { createGetUtcOffset } from '../dev/fakes/core/createFakeClock';
import type { Client } from '../models/records/client';
import type { Expense } from '../models/records/expense';
import type { PayTerms } from '../models/records/payTerms';
import type { Project } from '../models/records/project';
import type { TimeEntry } from '../models/records/timeEntry';
import type { CalendarDate, GetUtcOffset } from '../models/time';

export const TEST_TIME_ZONE = 'America/Los_Angeles';
export const getTestUtcOffset = createGetUtcOffset(TEST_TIME_ZONE);

export function buildClient(fields: Partial<Client> = {}): Client {
  return {
    id: 'client',
    name: 'Harbor Light Films',
    email: 'accounts@example.com',
    address: '',
    defaultTermsDays: 30,
    isArchived: false,
    ...fields,
  };
}

/** $50 an hour, overtime after 8 hours, double time after 12, 10 hours' rest or 1.5×. */
export function buildTerms(fields: Partial<PayTerms> = {}): PayTerms {
  return {
    effectiveFrom: null,
    pricing: 'hourly',
    hourlyRate: toRate(50_0000),
    dayRate: toRate(0),
    dayRateMinutes: 600,
    dayRateIncludesOvertime: false,
    overtimeAfterMinutes: 480,
    doubleTimeAfterMinutes: 720,
    weeklyOvertimeAfterMinutes: null,
    turnaround: {
      minimumMinutes: 600,
      multiplierPercent: 150,
      mode: 'wholeDay',
    },
    mealPenalty: null,
    kitFee: null,
    dayTypePercents: null,
    ...fields,
  };
}

export function buildProject(fields: Partial<Project> = {}): Project {
  return {
    id: 'project',
    clientId: 'client',
    groupId: null,
    name: 'Northlight Pilot',
    color: 'blue',
    icon: 'briefcase',
    terms: [buildTerms()],
    perDiem: null,
    location: null,
    geofence: null,
    isArchived: false,
    ...fields,
  };
}

type TextInterval = { start: string; end: string };

type TimeEntryOptions = Partial<Omit<TimeEntry, 'shift'> & TextInterval> & {
  date?: CalendarDate;
  workDate?: CalendarDate;
  breaks?: TextInterval[];
  getUtcOffset?: GetUtcOffset;
};

function parseInterval({ start, end }: TextInterval) {
  const parseTime = (text: string) =>
    Number(text.slice(0, 2)) * 60 + Number(text.slice(3));
  return { startMinuteOfDay: parseTime(start), endMinuteOfDay: parseTime(end) };
}

/** Times are `HH:mm`. The default id is unique per project, date and start. */
export function buildTimeEntry({
  projectId = 'project',
  date = '2027-01-04',
  workDate = date,
  start = '09:00',
  end = '17:00',
  breaks = [],
  getUtcOffset = getTestUtcOffset,
  ...fields
}: TimeEntryOptions = {}): TimeEntry {
  const times = {
    date,
    ...parseInterval({ start, end }),
    breaks: breaks.map(parseInterval),
  };
  return {
    id: `${projectId}:${date}:${start}`,
    projectId,
    shift: { ...createShift(times, getUtcOffset), workDate },
    roundingMinutes: 0,
    isBillable: true,
    needsReview: false,
    hasPerDiem: false,
    notes: '',
    source: 'manual',
    imported: null,
    ...fields,
  };
}

export function buildExpense(fields: Partial<Expense> = {}): Expense {
  return {
    id: 'expense',
    projectId: 'project',
    date: '2027-01-05',
    amount: toAmount(48_20),
    merchant: 'Lot 9 Parking',
    category: 'travel',
    imageMediaId: null,
    isReimbursable: true,
    isDeductible: true,
    ...fields,
  };
}
