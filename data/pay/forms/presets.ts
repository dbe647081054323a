import type { PayRules } from './payRuleForm';
import type { TermsValues } from './termsForm';

export type Preset =
  'hourly' | 'hourlyWithOvertime' | 'dayRate' | 'filmCrew' | 'flat';

const NO_CREW_TERMS = {
  dayRateIncludesOvertime: false,
  isTurnaroundShortfall: false,
  hasWeeklyOvertime: false,
  hasMealPenalty: false,
  hasKitFee: false,
  hasDayTypes: false,
};

/** Whether a term is on that applies to the chosen pricing and that only crew use. */
export function hasCrewTerms(values: TermsValues): boolean {
  return (
    values.hasMealPenalty ||
    values.hasKitFee ||
    values.hasDayTypes ||
    (values.hasTurnaround && values.isTurnaroundShortfall) ||
    (values.pricing === 'dayRate' && values.dayRateIncludesOvertime)
  );
}

/** The preset that describes `values`. It follows the switches and is not stored. */
export function getPreset(values: TermsValues): Preset {
  switch (values.pricing) {
    case 'hourly':
      return values.hasOvertime || values.hasWeeklyOvertime
        ? 'hourlyWithOvertime'
        : 'hourly';
    case 'dayRate':
      return hasCrewTerms(values) ? 'filmCrew' : 'dayRate';
    case 'flat':
      return 'flat';
  }
}

/** The switches that `preset` sets. Typed rates and hours are kept. */
export function getPresetValues(
  preset: Preset,
  defaultRules: PayRules,
): Partial<TermsValues> {
  const defaults = {
    ...NO_CREW_TERMS,
    hasOvertime: defaultRules.overtimeAfterMinutes !== null,
    hasTurnaround: defaultRules.turnaround !== null,
  };
  switch (preset) {
    case 'hourly':
      return {
        ...NO_CREW_TERMS,
        pricing: 'hourly',
        hasOvertime: false,
        hasTurnaround: false,
      };
    case 'hourlyWithOvertime':
      return { ...defaults, pricing: 'hourly', hasOvertime: true };
    case 'dayRate':
      return { ...defaults, pricing: 'dayRate' };
    case 'filmCrew':
      return {
        pricing: 'dayRate',
        dayRateIncludesOvertime: true,
        hasOvertime: true,
        hasDoubleTime: true,
        hasTurnaround: true,
        isTurnaroundShortfall: true,
        hasMealPenalty: true,
        hasDayTypes: true,
      };
    case 'flat':
      return { pricing: 'flat' };
  }
}
