import { buildTimeEntry } from '../../test/factories';
import { addDays, getWeekday, listDates } from '../../utils/calendarDate';
import { getToday } from '../../utils/wallClock';
import type { Context } from '../../operations/context';

const HISTORY_DAYS = 400;
const PROJECT_ROTATION = ['northlight', 'brand', 'coffee', 'brand', 'gala'];
const CREW_END_TIMES = ['17:30', '20:00', '18:30', '17:00', '21:00', '17:30'];
const DESK_END_TIMES = ['13:30', '17:00', '15:30'];

export function addDemoTime({ database, services }: Context): void {
  const today = getToday(services.clock);
  const dates = listDates({
    from: addDays(today, -HISTORY_DAYS),
    to: addDays(today, -1),
  }).reverse();
  database.write(transaction => {
    dates.forEach((date, daysAgo) => {
      const projectId =
        PROJECT_ROTATION[Math.floor(daysAgo / 14) % PROJECT_ROTATION.length];
      const isDeskWork = projectId === 'brand';
      const endTimes = isDeskWork ? DESK_END_TIMES : CREW_END_TIMES;
      if ([1, 2, 3, 4].includes(getWeekday(date))) {
        const entry = buildTimeEntry({
          projectId,
          date,
          start: isDeskWork ? '09:00' : '07:00',
          end: endTimes[daysAgo % endTimes.length],
          breaks: [{ start: '12:30', end: '13:00' }],
          roundingMinutes: 15,
          getUtcOffset: services.clock.getUtcOffset,
        });
        transaction.save('timeEntries', entry);
      }
    });
  });
}
