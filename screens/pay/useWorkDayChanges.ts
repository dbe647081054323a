import { useState } from 'react';
import type { WorkDayChanges } from '../../models/records/workDay';
import type { CalendarDate } from '../../models/time';

type WorkDayKey = { projectId: string; workDate: CalendarDate };

/**
 * Holds a form's unsaved day type and waivers. They follow the form to another
 * date, except the sixth and seventh day, and never to another project.
 */
export function useWorkDayChanges(
  key: WorkDayKey,
): [WorkDayChanges, (changes: WorkDayChanges) => void] {
  const [state, setState] = useState<WorkDayKey & { changes: WorkDayChanges }>({
    ...key,
    changes: {},
  });
  const setChanges = (changes: WorkDayChanges) => setState({ ...key, changes });

  if (state.projectId !== key.projectId) {
    return [{}, setChanges];
  }
  const { dayType, ...waivers } = state.changes;
  const isDayTypeStale =
    state.workDate !== key.workDate &&
    (dayType === 'sixthDay' || dayType === 'seventhDay');
  return [isDayTypeStale ? waivers : state.changes, setChanges];
}
