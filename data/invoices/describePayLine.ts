import { isAdjustment } from '../pay/billing';
import { LINE_LABELS, describeLine } from '../pay/labels';
import type { PayLine } from '../../models/payLine';
import type { DayType } from '../../models/records/workDay';
import type { DayRules } from '../pay/types';

export type PayLineRules = {
  rules: DayRules;
  dayType: DayType | null;
  projectName: string;
};

/** Names a pay line for the client: `Work on Website`, `Overtime, 1.5×` */
export function describePayLine(
  payLine: PayLine,
  { rules, dayType, projectName }: PayLineRules,
): string {
  const { kind } = payLine;
  const workLabel = `Work on ${projectName}`;
  if (kind === 'imported') {
    return workLabel;
  }
  // An adjustment follows the rules that were billed, which `rules` may have replaced.
  const text = isAdjustment(payLine)
    ? LINE_LABELS[kind]
    : describeLine(kind, rules.terms, dayType);
  return kind === 'regular'
    ? workLabel + text.slice(LINE_LABELS.regular.length)
    : text;
}
