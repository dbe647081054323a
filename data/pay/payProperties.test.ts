import * as fc from 'fast-check';
import {
  generateEntries,
  generateWorkDay,
  termsArbitrary,
} from '../../test/payArbitraries';
import { getTotal, priceEntries } from '../../test/payFactories';
import { sumBy } from '../../utils/arithmetic';
import { sumAmounts } from '../money/arithmetic';
import { getPaidMinutes } from './getPaidMinutes';
import { isMeal } from './meals';
import { sumTierMinutes } from './tiers';
import type { PayLine } from '../../models/payLine';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';

const RUNS = { seed: 20270104, numRuns: 300 };
const DAY_COUNT = 5;

const workArbitrary = fc.record({
  entries: generateEntries(DAY_COUNT),
  terms: termsArbitrary,
  workDays: fc.array(generateWorkDay(DAY_COUNT), { maxLength: 2 }),
});

/** Each step bills the entry at an index, or voids it if it is billed. */
const stepsArbitrary = fc.array(fc.nat(9), { minLength: 4, maxLength: 16 });

function toggleBilling(
  billedLines: PayLine[],
  unbilledLines: PayLine[],
  stepIndex: number,
): PayLine[] {
  const isChosen = (line: PayLine) => line.entryId === `entry-${stepIndex}`;
  return billedLines.some(isChosen)
    ? billedLines.filter(line => !isChosen(line))
    : [...billedLines, ...unbilledLines.filter(isChosen)];
}

function sumEntryMinutes(lines: PayLine[], entry: TimeEntry): number {
  const entryLines = lines.filter(line => line.entryId === entry.id);
  return sumBy(entryLines, line => line.workedMinutes);
}

function sumKind(lines: PayLine[], kind: PayLine['kind']): number {
  return sumAmounts(lines.filter(line => line.kind === kind));
}

function splitAtMeal(entry: TimeEntry): TimeEntry[] {
  const meal = entry.shift.breaks.find(isMeal);
  if (!meal) {
    return [entry];
  }
  const shift = { ...entry.shift, breaks: [] };
  return [
    { ...entry, shift: { ...shift, endMs: meal.startMs } },
    { ...entry, id: `${entry.id}b`, shift: { ...shift, startMs: meal.endMs } },
  ];
}

test('the lines of an entry hold exactly its paid minutes', () => {
  fc.assert(
    fc.property(workArbitrary, ({ entries, ...options }) => {
      const lines = priceEntries(entries, options);

      expect(entries.map(entry => sumEntryMinutes(lines, entry))).toEqual(
        entries.map(getPaidMinutes),
      );
    }),
    RUNS,
  );
});

test('every amount is its rate times its quantity, to half a cent', () => {
  fc.assert(
    fc.property(workArbitrary, ({ entries, ...options }) => {
      for (const line of priceEntries(entries, options)) {
        const divisor = line.unit === 'minute' ? 6000 : 100;
        const error = line.amount * divisor - line.rate * line.quantity;
        expect(Math.abs(error)).toBeLessThanOrEqual(divisor / 2);
      }
    }),
    RUNS,
  );
});

test('the order in which entries are stored changes no line', () => {
  fc.assert(
    fc.property(workArbitrary, ({ entries, ...options }) => {
      expect(priceEntries([...entries].reverse(), options)).toEqual(
        priceEntries(entries, options),
      );
    }),
    RUNS,
  );
});

test('a non-billable entry changes the pay of no other entry', () => {
  fc.assert(
    fc.property(workArbitrary, ({ entries, ...options }) => {
      const marked = entries.map((entry, index) => ({
        ...entry,
        isBillable: index > 0,
      }));

      expect(getTotal(marked, options)).toBe(
        getTotal(entries.slice(1), options),
      );
    }),
    RUNS,
  );
});

test('a week never has more regular minutes than the weekly threshold', () => {
  fc.assert(
    fc.property(workArbitrary, ({ entries, terms }) => {
      const lines = priceEntries(entries, {
        terms: { ...terms, pricing: 'hourly', weeklyOvertimeAfterMinutes: 900 },
      });

      expect(sumTierMinutes(lines).regular).toBeLessThanOrEqual(900);
    }),
    RUNS,
  );
});

test('splitting an entry at a meal keeps each date’s hours by tier and fees', () => {
  const summarizeDates = (lines: PayLine[]) =>
    [...new Set(lines.map(line => line.workDate))].map(date => {
      const dateLines = lines.filter(line => line.workDate === date);
      return {
        ...sumTierMinutes(dateLines),
        dayRate: sumKind(dateLines, 'dayRate'),
        mealPenalty: sumKind(dateLines, 'mealPenalty'),
        kitFee: sumKind(dateLines, 'kitFee'),
      };
    });
  fc.assert(
    fc.property(workArbitrary, ({ entries, ...options }) => {
      const splitLines = priceEntries(entries.flatMap(splitAtMeal), options);

      expect(summarizeDates(splitLines)).toEqual(
        summarizeDates(priceEntries(entries, options)),
      );
    }),
    RUNS,
  );
});

test('any order of billing and voiding gives the same total', () => {
  fc.assert(
    fc.property(workArbitrary, stepsArbitrary, (work, steps) => {
      const priceWithBilledLines = (billedLines: PayLine[]) =>
        priceEntries(work.entries, { ...work, billedLines });
      const billed = steps.reduce<PayLine[]>(
        (lines, step) =>
          toggleBilling(lines, priceWithBilledLines(lines), step),
        [],
      );

      expect(sumAmounts([...billed, ...priceWithBilledLines(billed)])).toBe(
        sumAmounts(priceWithBilledLines([])),
      );
    }),
    RUNS,
  );
});

describe('after the terms of billed work have changed', () => {
  type Repricing = { entries: TimeEntry[]; lines: PayLine[]; terms: PayTerms };
  const repricingArbitrary = fc
    .tuple(workArbitrary, termsArbitrary, stepsArbitrary)
    .map(([{ entries, ...options }, terms, steps]): Repricing => {
      const billedLines = priceEntries(entries, options).filter(line =>
        steps.some(step => line.entryId === `entry-${step}`),
      );
      const remainder = priceEntries(entries, { terms, billedLines });
      return { entries, terms, lines: [...billedLines, ...remainder] };
    });

  test('every minute is on exactly one line', () => {
    fc.assert(
      fc.property(repricingArbitrary, ({ entries, lines }) => {
        expect(entries.map(entry => sumEntryMinutes(lines, entry))).toEqual(
          entries.map(getPaidMinutes),
        );
      }),
      RUNS,
    );
  });

  test('no line is negative', () => {
    fc.assert(
      fc.property(repricingArbitrary, ({ lines }) => {
        expect(lines.filter(line => line.amount < 0)).toEqual([]);
      }),
      RUNS,
    );
  });
});
