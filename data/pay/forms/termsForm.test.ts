import * as fc from 'fast-check';
import { settingsSchema } from '../../../models/records/settings';
import { buildTerms, buildTimeEntry } from '../../../test/factories';
import { termsArbitrary } from '../../../test/payArbitraries';
import {
  buildDayRateTerms,
  DAY_TYPE_PERCENTS,
  getTotal,
  MEAL_PENALTY,
} from '../../../test/payFactories';
import { TEST_LOCALE, testFormatter } from '../../../test/testFormatter';
import { createFormatter } from '../../format/createFormatter';
import { createPayRuleSchema } from './payRuleForm';
import { getPreset, getPresetValues } from './presets';
import { createNewTermsValues, parseTerms, toTermsValues } from './termsForm';
import type { Preset } from './presets';
import type { TermsValues } from './termsForm';

const { defaultPayRules } = settingsSchema.parse({ id: 'settings' });
const values: TermsValues = {
  ...createNewTermsValues(defaultPayRules, testFormatter),
  hourlyRate: '50',
  dayRate: '500',
};

function applyPreset(preset: Preset, from = values): TermsValues {
  return { ...from, ...getPresetValues(preset, defaultPayRules) };
}

test('a new project has the default rules and no crew term', () => {
  expect(parseTerms(values, testFormatter)).toEqual(buildTerms());
});

test('reads a rate in the locale of the device', () => {
  const formatter = createFormatter(
    { ...TEST_LOCALE, languageTag: 'de-DE' },
    'EUR',
  );
  const typed = {
    ...createNewTermsValues(defaultPayRules, formatter),
    hourlyRate: '87,50',
  };

  expect(parseTerms(typed, formatter)?.hourlyRate).toBe(87_5000);
});

test('ignores unreadable text in a rule that is off', () => {
  const typed = { ...values, hasTurnaround: false, turnaroundHours: 'x' };

  expect(parseTerms(typed, testFormatter)?.turnaround).toBeNull();
});

test('turning overtime off turns double time off', () => {
  const terms = parseTerms({ ...values, hasOvertime: false }, testFormatter);

  expect(terms?.doubleTimeAfterMinutes).toBeNull();
});

test.each([
  ['doubleTimeHours', '6', 'Double time can’t start before overtime.'],
  ['overtimeHours', '25', 'Enter 24 or less.'],
  ['turnaroundHours', '0', 'Enter more than 0.'],
  ['turnaroundMultiplier', '0.5', 'Enter 1 or more.'],
  ['turnaroundMultiplier', '', 'Enter a number like 12.5.'],
])('refuses %s of "%s" at its field', (name, text, message) => {
  const result = createPayRuleSchema(testFormatter).safeParse({
    ...values,
    [name]: text,
  });

  expect(result.error?.issues).toMatchObject([{ path: [name], message }]);
});

test('opening and saving terms changes no pay', () => {
  const entries = [
    buildTimeEntry({ start: '08:00', end: '23:30' }),
    buildTimeEntry({ date: '2027-01-05', start: '06:00', end: '19:00' }),
  ];
  fc.assert(
    fc.property(termsArbitrary, terms => {
      const saved = parseTerms(
        toTermsValues(terms, testFormatter),
        testFormatter,
      );

      expect(saved && getTotal(entries, { terms: saved })).toBe(
        getTotal(entries, { terms }),
      );
    }),
    { seed: 20270104, numRuns: 100 },
  );
});

describe('presets', () => {
  test.each<Preset>([
    'hourly',
    'hourlyWithOvertime',
    'dayRate',
    'filmCrew',
    'flat',
  ])('%s is shown as selected once it is chosen', preset => {
    expect(getPreset(applyPreset(preset, applyPreset('filmCrew')))).toBe(
      preset,
    );
  });

  test('the film crew preset turns on the usual crew terms', () => {
    expect(parseTerms(applyPreset('filmCrew'), testFormatter)).toEqual(
      buildDayRateTerms({
        dayRateIncludesOvertime: true,
        turnaround: {
          minimumMinutes: 600,
          multiplierPercent: 150,
          mode: 'shortfall',
        },
        mealPenalty: MEAL_PENALTY,
        dayTypePercents: DAY_TYPE_PERCENTS,
      }),
    );
  });

  test('the hourly preset turns every other rule off', () => {
    const typed = applyPreset('hourly', applyPreset('filmCrew'));

    expect(parseTerms(typed, testFormatter)).toEqual(
      buildTerms({
        overtimeAfterMinutes: null,
        doubleTimeAfterMinutes: null,
        turnaround: null,
      }),
    );
  });
});
