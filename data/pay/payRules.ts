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
 * Restricts billed rules to the entries that are loaded: `weekStartDay` defines
 * the loaded weeks, and the minimum rest of `current` the dates before them.
 */
export function limitBilledRules(
  { terms, dayPercent, ...billed }: PayRules,
  current: DayRules,
  weekStartDay: number,
): DayRules {
  const minimumMinutes = current.terms.turnaround?.minimumMinutes ?? 0;
  return {
    dayPercent,
    terms: {
      ...terms,
      turnaround: terms.turnaround && {
        ...terms.turnaround,
        minimumMinutes: Math.min(
          terms.turnaround.minimumMinutes,
          minimumMinutes,
        ),
      },
      weeklyOvertimeAfterMinutes:
        billed.weekStartDay === weekStartDay
          ? terms.weeklyOvertimeAfterMinutes
          : null,
    },
  };
}
