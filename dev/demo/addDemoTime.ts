import { convertAmountToRate, toAmount } from '../../data/money/arithmetic';
import { endBreak, startBreak } from '../../operations/timer/breaks';
import { clockIn } from '../../operations/timer/clockIn';
import { addDays } from '../../utils/calendarDate';
import { getToday, toTimeMs } from '../../utils/wallClock';
import { listDemoEntries } from './listDemoEntries';
import type { Template } from '../../models/records/template';
import type { Context } from '../../operations/context';

const TEMPLATES: Template[] = [
  {
    id: 'shootDay',
    projectId: 'northlight',
    name: 'Shoot day',
    startMinuteOfDay: 7 * 60,
    durationMinutes: 630,
    breakAfterMinutes: 360,
    breakMinutes: 30,
  },
  {
    id: 'nightShoot',
    projectId: 'northlight',
    name: 'Night exteriors',
    startMinuteOfDay: 17 * 60,
    durationMinutes: 750,
    breakAfterMinutes: 360,
    breakMinutes: 30,
  },
  {
    id: 'designReview',
    projectId: 'brand',
    name: 'Design review',
    startMinuteOfDay: 10 * 60,
    durationMinutes: 120,
    breakAfterMinutes: 0,
    breakMinutes: 0,
  },
];

const FLAT_ITEMS = [
  {
    daysAgo: 2,
    description: 'Episodes 41 and 42, edit and mix',
    quantity: 2,
    price: 420_00,
  },
  { daysAgo: 6, description: 'Season trailer', quantity: 1, price: 280_00 },
];

/** Starts today's timer at 6:00 AM, with a meal break at noon, as far as those have passed. */
function startDemoTimer(context: Context): void {
  const { clock } = context.services;
  const date = getToday(clock);
  const steps = [
    {
      hour: 6,
      run: (timeMs: number) =>
        clockIn(context, { projectId: 'northlight', timeMs }),
    },
    { hour: 12, run: (timeMs: number) => startBreak(context, { timeMs }) },
    { hour: 12.5, run: (timeMs: number) => endBreak(context, { timeMs }) },
  ];
  for (const { hour, run } of steps) {
    const timeMs = toTimeMs(
      { date, minuteOfDay: hour * 60 },
      clock.getUtcOffset,
    );
    if (timeMs <= clock.getTimeMs()) {
      run(timeMs);
    }
  }
}

export function addDemoTime(context: Context): void {
  const { database, services } = context;
  const today = getToday(services.clock);
  database.write(transaction => {
    listDemoEntries(today, services.clock.getUtcOffset).forEach(entry =>
      transaction.save('timeEntries', entry),
    );
    TEMPLATES.forEach(template => transaction.save('templates', template));
    transaction.save('recurrences', {
      id: 'weeklyReview',
      templateId: 'designReview',
      rule: 'weekly',
      weekdays: [5],
      startDate: addDays(today, 1),
      until: null,
      lastGenerated: null,
    });
    FLAT_ITEMS.forEach(({ daysAgo, description, quantity, price }) =>
      transaction.save('flatItems', {
        id: `podcast:${daysAgo}`,
        projectId: 'podcast',
        date: addDays(today, -daysAgo),
        description,
        price: {
          quantityHundredths: quantity * 100,
          unitRate: convertAmountToRate(toAmount(price)),
          amount: toAmount(price * quantity),
        },
      }),
    );
    startDemoTimer(context);
  });
}
