import { getExportRange } from './exportPeriods';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastQuarter', '2027-01-01', '2026-10-01', '2026-12-31'],
  ['lastQuarter', '2027-06-30', '2027-01-01', '2027-03-31'],
  ['lastYear', '2027-01-14', '2026-01-01', '2026-12-31'],
] as const)('%s on %s runs from %s to %s', (period, today, from, to) => {
  expect(getExportRange(period, today)).toEqual({ from, to });
});
