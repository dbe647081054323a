import type { DayRules } from './types';
import type { PayLine } from '../../models/payLine';
import type { PayRules } from '../../models/records/invoiceContent';

type RuleSource = {
  getRules: (line: PayLine) => DayRules;
  weekStartDay: number;
};

/** Returns the rules that priced `lines`, with the dates of equal rules together. */
export function listPayRules(
  lines: PayLine[],
  { getRules, weekStartDay }: RuleSource,
): PayRules[] {
  const linesByDate = new Map(
    lines
      .filter(line => line.kind !== 'imported')
      .map(line => [line.projectId + line.workDate, line]),
  );
  const rulesByKey = new Map<string, PayRules>();
  for (const line of linesByDate.values()) {
    const rules = { ...getRules(line), projectId: line.projectId };
    const key = JSON.stringify(rules);
    const group = rulesByKey.get(key) ?? {
      ...rules,
      weekStartDay,
      workDates: [],
    };
    group.workDates.push(line.workDate);
    rulesByKey.set(key, group);
  }
  return [...rulesByKey.values()];
}

/**
 * Whether the turnaround or weekly rule of `billed` was relaxed or its week start
 * changed. The loaded entries and weeks follow `current`, so they cannot price it.
 */
export function isSuperseded(
  billed: PayRules,
  current: DayRules,
  weekStartDay: number,
): boolean {
  const getMinimumRest = ({ terms }: DayRules): number =>
    terms.turnaround?.minimumMinutes ?? 0;
  const getWeeklyThreshold = ({ terms }: DayRules): number =>
    terms.weeklyOvertimeAfterMinutes ?? Infinity;
  return (
    getMinimumRest(current) < getMinimumRest(billed) ||
    getWeeklyThreshold(current) > getWeeklyThreshold(billed) ||
    (billed.weekStartDay !== weekStartDay &&
      billed.terms.weeklyOvertimeAfterMinutes !== null)
  );
}
