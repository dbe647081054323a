import { dayTypeSchema } from '../../../models/records/workDay';
import {
  createAmountField,
  createHoursField,
  createNumberField,
  formatHoursInput,
} from '../../forms/fieldSchemas';
import { toAmount } from '../../money/arithmetic';
import { MAXIMUM_DAILY_HOURS } from './payRuleForm';
import type { FormContext } from './createFieldReader';
import type { PayTerms } from '../../../models/records/payTerms';
import type { DayType } from '../../../models/records/workDay';
import type { NumberFormatter } from '../../format/createNumberFormatter';

export type CrewTerms = Pick<
  PayTerms,
  'weeklyOvertimeAfterMinutes' | 'mealPenalty' | 'kitFee' | 'dayTypePercents'
>;

export type CrewTermsValues = {
  hasWeeklyOvertime: boolean;
  weeklyOvertimeHours: string;
  hasMealPenalty: boolean;
  mealHours: string;
  mealAmounts: { text: string }[];
  hasKitFee: boolean;
  kitFee: string;
  hasDayTypes: boolean;
  dayTypePercents: Record<DayType, string>;
};

export const MAXIMUM_MEAL_AMOUNT_COUNT = 6;
const HOURS_PER_WEEK = 168;
const PERCENT_LIMITS = { scale: 0, minimum: 0, maximum: 1000 };

// What a field holds when its term is first turned on.
const USUAL_WEEKLY_OVERTIME_MINUTES = 2400;
const USUAL_MEAL_PENALTY = {
  afterMinutes: 360,
  amounts: [850, 1100, 1350].map(toAmount),
};
const USUAL_DAY_TYPE_PERCENTS: Record<DayType, number> = {
  travel: 50,
  half: 50,
  sixthDay: 150,
  seventhDay: 200,
  holiday: 200,
};

function mapDayTypes<Value>(
  getValue: (dayType: DayType) => Value,
): Record<DayType, Value> {
  return Object.fromEntries(
    dayTypeSchema.options.map(dayType => [dayType, getValue(dayType)]),
  ) as Record<DayType, Value>;
}

export function toCrewTermsValues(
  terms: CrewTerms,
  formatter: NumberFormatter,
): CrewTermsValues {
  const mealPenalty = terms.mealPenalty ?? USUAL_MEAL_PENALTY;
  const percents = terms.dayTypePercents ?? USUAL_DAY_TYPE_PERCENTS;
  return {
    hasWeeklyOvertime: terms.weeklyOvertimeAfterMinutes !== null,
    weeklyOvertimeHours: formatHoursInput(
      formatter,
      terms.weeklyOvertimeAfterMinutes ?? USUAL_WEEKLY_OVERTIME_MINUTES,
    ),
    hasMealPenalty: terms.mealPenalty !== null,
    mealHours: formatHoursInput(formatter, mealPenalty.afterMinutes),
    mealAmounts: mealPenalty.amounts.map(amount => ({
      text: formatter.formatAmountInput(amount),
    })),
    hasKitFee: terms.kitFee !== null,
    kitFee:
      terms.kitFee === null ? '' : formatter.formatAmountInput(terms.kitFee),
    hasDayTypes: terms.dayTypePercents !== null,
    dayTypePercents: mapDayTypes(dayType => String(percents[dayType])),
  };
}

function readMealPenalty(
  values: CrewTermsValues,
  { read, formatter }: FormContext,
): CrewTerms['mealPenalty'] {
  const hoursField = createHoursField(formatter, MAXIMUM_DAILY_HOURS);
  const afterMinutes = read('mealHours', values.mealHours, hoursField);
  const amounts = values.mealAmounts
    .map(({ text }, index) =>
      read(`mealAmounts.${index}.text`, text, createAmountField(formatter)),
    )
    .filter(amount => amount !== null);
  return afterMinutes === null ? null : { afterMinutes, amounts };
}

export function readCrewTerms(
  values: CrewTermsValues,
  pricing: PayTerms['pricing'],
  context: FormContext,
): CrewTerms {
  const { read, formatter } = context;
  const readPercent = (dayType: DayType): number =>
    read(
      `dayTypePercents.${dayType}`,
      values.dayTypePercents[dayType],
      createNumberField(formatter, PERCENT_LIMITS),
    ) ?? 0;
  return {
    weeklyOvertimeAfterMinutes:
      values.hasWeeklyOvertime && pricing === 'hourly'
        ? read(
            'weeklyOvertimeHours',
            values.weeklyOvertimeHours,
            createHoursField(formatter, HOURS_PER_WEEK),
          )
        : null,
    mealPenalty: values.hasMealPenalty
      ? readMealPenalty(values, context)
      : null,
    kitFee: values.hasKitFee
      ? read('kitFee', values.kitFee, createAmountField(formatter))
      : null,
    dayTypePercents: values.hasDayTypes ? mapDayTypes(readPercent) : null,
  };
}
