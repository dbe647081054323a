import { buildTimeEntry } from '../../test/factories';
import { countUnmarkedDates } from './countUnmarkedDates';

test('counts a date with several unmarked entries once', () => {
  const entries = [
    buildTimeEntry({ date: '2027-01-04' }),
    buildTimeEntry({ date: '2027-01-04' }),
    buildTimeEntry({ date: '2027-01-05' }),
  ];

  expect(countUnmarkedDates(entries)).toBe(2);
});

test('leaves out a date with one marked entry', () => {
  const entries = [
    buildTimeEntry({ date: '2027-01-04', hasPerDiem: true }),
    buildTimeEntry({ date: '2027-01-04' }),
  ];

  expect(countUnmarkedDates(entries)).toBe(0);
});
