import { z } from 'zod';
import {
  createHoursField,
  createRateField,
  formatHoursInput,
} from '../../forms/fieldSchemas';
import { FLAT_TERMS } from '../flatTerms';
import { createFieldReader } from './createFieldReader';
import { readCrewTerms, toCrewTermsValues } from './crewTermsForm';
import {
  MAXIMUM_DAILY_HOURS,
  readPayRules,
  toPayRuleValues,
} from './payRuleForm';
import type { FormContext } from './createFieldReader';
import type { CrewTermsValues } from './crewTermsForm';
import type { PayRules, PayRuleValues } from './payRuleForm';
import type { Rate } from '../../../models/money';
import type { PayTerms } from '../../../models/records/payTerms';
import type { NumberFormatter } from '../../format/createNumberFormatter';

export type TermsValues = PayRuleValues &
  CrewTermsValues & {
    pricing: PayTerms['pricing'];
    hourlyRate: string;
    dayRate: string;
    dayRateHours: string;
    dayRateIncludesOvertime: boolean;
  };

export function toTermsValues(
  terms: PayTerms,
  formatter: NumberFormatter,
): TermsValues {
  const formatRate = (pricing: 'hourly' | 'dayRate', rate: Rate): string =>
    terms.pricing === pricing ? formatter.formatRateInput(rate) : '';
  return {
    pricing: terms.pricing,
    hourlyRate: formatRate('hourly', terms.hourlyRate),
    dayRate: formatRate('dayRate', terms.dayRate),
    dayRateHours: formatHoursInput(formatter, terms.dayRateMinutes),
    dayRateIncludesOvertime: terms.dayRateIncludesOvertime,
    ...toPayRuleValues(terms, formatter),
    ...toCrewTermsValues(terms, formatter),
  };
}

export function createNewTermsValues(
  defaultRules: PayRules,
  formatter: NumberFormatter,
): TermsValues {
  const values = toTermsValues({ ...FLAT_TERMS, ...defaultRules }, formatter);
  return { ...values, pricing: 'hourly' };
}

function readRates(
  values: TermsValues,
  { read, formatter }: FormContext,
): Partial<PayTerms> {
  const rateField = z
    .string()
    .trim()
    .min(1, 'Enter your rate.')
    .pipe(createRateField(formatter, 0));
  const readRate = (name: 'hourlyRate' | 'dayRate'): Rate =>
    read(name, values[name], rateField) ?? FLAT_TERMS[name];
  if (values.pricing === 'hourly') {
    return { hourlyRate: readRate('hourlyRate') };
  }
  const hoursField = createHoursField(formatter, MAXIMUM_DAILY_HOURS);
  return {
    dayRate: readRate('dayRate'),
    dayRateMinutes:
      read('dayRateHours', values.dayRateHours, hoursField) ??
      FLAT_TERMS.dayRateMinutes,
    dayRateIncludesOvertime: values.dayRateIncludesOvertime,
  };
}

/** Reads only the fields that the form shows for the chosen pricing. */
export function readTerms(values: TermsValues, context: FormContext): PayTerms {
  const { pricing } = values;
  return pricing === 'flat'
    ? FLAT_TERMS
    : {
        ...FLAT_TERMS,
        pricing,
        ...readRates(values, context),
        ...readPayRules(values, pricing, context),
        ...readCrewTerms(values, pricing, context),
      };
}

/** Returns `null` while a field cannot be read. */
export function parseTerms(
  values: TermsValues,
  formatter: NumberFormatter,
): PayTerms | null {
  const schema = z
    .custom<TermsValues>()
    .transform((input, context) =>
      readTerms(input, { read: createFieldReader(context), formatter }),
    );
  return schema.safeParse(values).data ?? null;
}
