import { buildTerms } from '../../test/factories';
import { toRate } from '../money/arithmetic';
import { applyTerms, findFirstChangedDate, removeTerms } from './termsHistory';
import type { PayTerms } from '../../models/records/payTerms';

function buildRate(
  dollars: number,
  effectiveFrom: string | null = null,
): PayTerms {
  return buildTerms({ hourlyRate: toRate(dollars * 1_0000), effectiveFrom });
}

const history = [
  buildRate(50),
  buildRate(60, '2027-01-10'),
  buildRate(70, '2027-02-01'),
];

test('keeps the terms of earlier dates and replaces later ones', () => {
  expect(applyTerms(history, buildRate(65), '2027-01-20')).toEqual([
    buildRate(50),
    buildRate(60, '2027-01-10'),
    buildRate(65, '2027-01-20'),
  ]);
});

test('replaces a change of the same date', () => {
  expect(applyTerms(history, buildRate(65), '2027-01-10')).toEqual([
    buildRate(50),
    buildRate(65, '2027-01-10'),
  ]);
});

test('replaces the whole history without a date', () => {
  expect(applyTerms(history, buildRate(65), null)).toEqual([buildRate(65)]);
});

test('records no change that repeats the terms before it', () => {
  expect(applyTerms(history, buildRate(50), '2027-01-10')).toEqual([
    buildRate(50),
  ]);
});

test('gives the dates of removed first terms to the next ones', () => {
  expect(removeTerms(history, 0)).toEqual([
    buildRate(60),
    buildRate(70, '2027-02-01'),
  ]);
});

test('finds the date of a removed change as the first changed date', () => {
  expect(findFirstChangedDate(history, removeTerms(history, 2))).toBe(
    '2027-02-01',
  );
});
