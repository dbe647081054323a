import * as fc from 'fast-check';
import { buildTimeEntry, getTestUtcOffset } from '../../test/factories';
import { buildClockInterval, buildTemplate } from '../../test/timeFactories';
import { countMinutes } from '../pay/getPaidMinutes';
import { findShiftProblem } from './findShiftProblem';
import { createTemplateShift, toTemplateTimes } from './templates';

test('gives a date the times and the break of the template', () => {
  const { shift } = buildTimeEntry({
    date: '2027-01-04',
    start: '09:00',
    end: '17:00',
    breaks: [{ start: '12:00', end: '12:30' }],
  });

  expect(
    createTemplateShift(buildTemplate(), '2027-01-04', getTestUtcOffset),
  ).toEqual(shift);
});

test('follows the clock on the night that clocks go back', () => {
  const template = buildTemplate({
    startMinuteOfDay: 1320,
    durationMinutes: 480,
  });

  expect(
    countMinutes(createTemplateShift(template, '2026-10-31', getTestUtcOffset)),
  ).toBe(540);
});

test('joins the breaks of an overnight entry where the first starts', () => {
  const times = {
    ...buildClockInterval('22:00', '06:00'),
    breaks: [
      buildClockInterval('01:00', '01:30'),
      buildClockInterval('04:00', '04:15'),
    ],
  };

  expect(toTemplateTimes(times)).toEqual({
    startMinuteOfDay: 1320,
    durationMinutes: 480,
    breakAfterMinutes: 180,
    breakMinutes: 45,
  });
});

test('makes a valid shift from any template on the dates around a clock change', () => {
  const templateArbitrary = fc.record({
    startMinuteOfDay: fc.integer({ min: 0, max: 1439 }),
    durationMinutes: fc.integer({ min: 1, max: 1440 }),
    breakAfterMinutes: fc.integer({ min: 0, max: 1440 }),
    breakMinutes: fc.integer({ min: 0, max: 120 }),
  });
  const dateArbitrary = fc.constantFrom(
    '2026-10-31',
    '2026-11-01',
    '2027-03-13',
    '2027-03-14',
  );

  fc.assert(
    fc.property(templateArbitrary, dateArbitrary, (template, date) => {
      expect(
        findShiftProblem(createTemplateShift(template, date, getTestUtcOffset)),
      ).toBeNull();
    }),
    { seed: 1, numRuns: 500 },
  );
});
