import { z } from 'zod';
import {
  createHoursField,
  createNumberField,
  formatHoursInput,
} from '../../forms/fieldSchemas';
import { createFieldReader } from './createFieldReader';
import type { FormContext } from './createFieldReader';
import type { PayTerms } from '../../../models/records/payTerms';
import type { Settings } from '../../../models/records/settings';
import type { NumberFormatter } from '../../format/createNumberFormatter';

export type PayRules = Settings['defaultPayRules'];

export type PayRuleValues = {
  hasOvertime: boolean;
  overtimeHours: string;
  hasDoubleTime: boolean;
  doubleTimeHours: string;
  hasTurnaround: boolean;
  turnaroundHours: string;
  turnaroundMultiplier: string;
  isTurnaroundShortfall: boolean;
};

export const MAXIMUM_DAILY_HOURS = 24;
const MAXIMUM_REST_HOURS = 72;
const MULTIPLIER_LIMITS = { scale: 2, minimum: 100, maximum: 1000 };

// What a field holds when its rule is first turned on.
const USUAL_OVERTIME_MINUTES = 480;
const USUAL_DOUBLE_TIME_MINUTES = 720;
const USUAL_TURNAROUND = { minimumMinutes: 600, multiplierPercent: 150 };

export function toPayRuleValues(
  { overtimeAfterMinutes, doubleTimeAfterMinutes, turnaround }: PayRules,
  formatter: NumberFormatter,
): PayRuleValues {
  const { minimumMinutes, multiplierPercent } = turnaround ?? USUAL_TURNAROUND;
  return {
    hasOvertime: overtimeAfterMinutes !== null,
    overtimeHours: formatHoursInput(
      formatter,
      overtimeAfterMinutes ?? USUAL_OVERTIME_MINUTES,
    ),
    // Its switch is hidden while overtime is off, and appears turned on.
    hasDoubleTime:
      doubleTimeAfterMinutes !== null || overtimeAfterMinutes === null,
    doubleTimeHours: formatHoursInput(
      formatter,
      doubleTimeAfterMinutes ?? USUAL_DOUBLE_TIME_MINUTES,
    ),
    hasTurnaround: turnaround !== null,
    turnaroundHours: formatHoursInput(formatter, minimumMinutes),
    turnaroundMultiplier: formatter.formatInput(multiplierPercent, 2),
    isTurnaroundShortfall: turnaround?.mode === 'shortfall',
  };
}

function readTurnaround(
  values: PayRuleValues,
  { read, formatter }: FormContext,
): PayRules['turnaround'] {
  const minimumMinutes = read(
    'turnaroundHours',
    values.turnaroundHours,
    createHoursField(formatter, MAXIMUM_REST_HOURS),
  );
  const multiplierPercent = read(
    'turnaroundMultiplier',
    values.turnaroundMultiplier,
    createNumberField(formatter, MULTIPLIER_LIMITS),
  );
  const mode = values.isTurnaroundShortfall ? 'shortfall' : 'wholeDay';
  return minimumMinutes && multiplierPercent
    ? { minimumMinutes, multiplierPercent, mode }
    : null;
}

function readThresholds(
  values: PayRuleValues,
  pricing: PayTerms['pricing'],
  { read, formatter }: FormContext,
): Omit<PayRules, 'turnaround'> {
  const hoursField = createHoursField(formatter, MAXIMUM_DAILY_HOURS);
  // A day rate's own hours start its overtime, so the value only means "on".
  const isDayRate = pricing === 'dayRate';
  const overtimeAfterMinutes = isDayRate
    ? USUAL_OVERTIME_MINUTES
    : read('overtimeHours', values.overtimeHours, hoursField);
  const doubleTimeField = hoursField.refine(
    minutes => isDayRate || minutes >= (overtimeAfterMinutes ?? 0),
    'Double time can’t start before overtime.',
  );
  return {
    overtimeAfterMinutes,
    doubleTimeAfterMinutes: values.hasDoubleTime
      ? read('doubleTimeHours', values.doubleTimeHours, doubleTimeField)
      : null,
  };
}

export function readPayRules(
  values: PayRuleValues,
  pricing: PayTerms['pricing'],
  context: FormContext,
): PayRules {
  return {
    ...(values.hasOvertime
      ? readThresholds(values, pricing, context)
      : { overtimeAfterMinutes: null, doubleTimeAfterMinutes: null }),
    turnaround: values.hasTurnaround ? readTurnaround(values, context) : null,
  };
}

export function createPayRuleSchema(
  formatter: NumberFormatter,
): z.ZodType<PayRules, PayRuleValues> {
  return z.custom<PayRuleValues>().transform((values, context) =>
    readPayRules(values, 'hourly', {
      read: createFieldReader(context),
      formatter,
    }),
  );
}
