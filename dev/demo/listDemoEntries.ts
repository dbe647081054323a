import { buildTimeEntry } from '../../test/factories';
import { addDays, getWeekday } from '../../utils/calendarDate';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate, GetUtcOffset } from '../../models/time';

const HISTORY_DAYS = 400;
const PROJECT_ROTATION = ['northlight', 'brand', 'coffee', 'brand', 'gala'];
const CREW_END_TIMES = ['17:30', '20:00', '18:30', '17:00', '21:00', '17:30'];
const DESK_END_TIMES = ['13:30', '17:00', '15:30'];
const MEAL = [{ start: '13:00', end: '13:30' }];

/** The late finish two days ago makes yesterday a short turnaround. */
const RECENT_WORK = [
  {
    daysAgo: 1,
    projectId: 'northlight',
    start: '07:00',
    end: '18:30',
    breaks: MEAL,
  },
  {
    daysAgo: 2,
    projectId: 'northlight',
    start: '09:30',
    end: '23:00',
    breaks: [{ start: '15:30', end: '16:00' }],
  },
  {
    daysAgo: 3,
    projectId: 'northlight',
    start: '07:00',
    end: '20:00',
    breaks: MEAL,
    hasPerDiem: true,
  },
  {
    daysAgo: 4,
    projectId: 'podcast',
    start: '10:00',
    end: '14:30',
    notes: 'Episode 42 rough cut',
  },
  {
    daysAgo: 5,
    projectId: 'brand',
    start: '09:00',
    end: '16:00',
    notes: 'Packaging mockups',
  },
  {
    daysAgo: 6,
    projectId: 'brand',
    start: '10:00',
    end: '15:00',
    notes: 'Logo, second round',
  },
];

/** Monday to Thursday, changing projects every two weeks. */
function describeEarlierWork(daysAgo: number) {
  const projectId =
    PROJECT_ROTATION[Math.floor(daysAgo / 14) % PROJECT_ROTATION.length];
  const isDeskWork = projectId === 'brand';
  const endTimes = isDeskWork ? DESK_END_TIMES : CREW_END_TIMES;
  return {
    daysAgo,
    projectId,
    start: isDeskWork ? '09:00' : '07:00',
    end: endTimes[daysAgo % endTimes.length],
    breaks: [{ start: '12:30', end: '13:00' }],
  };
}

export function listDemoEntries(
  today: CalendarDate,
  getUtcOffset: GetUtcOffset,
): TimeEntry[] {
  const earlierWork = Array.from(
    { length: HISTORY_DAYS },
    (_, index) => index + 1,
  )
    .slice(RECENT_WORK.length)
    .filter(daysAgo =>
      [1, 2, 3, 4].includes(getWeekday(addDays(today, -daysAgo))),
    )
    .map(describeEarlierWork);
  return [...RECENT_WORK, ...earlierWork].map(({ daysAgo, ...fields }) =>
    buildTimeEntry({
      ...fields,
      date: addDays(today, -daysAgo),
      roundingMinutes: 15,
      getUtcOffset,
    }),
  );
}
