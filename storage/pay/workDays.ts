import { workDaySchema } from '../../models/records/workDay';
import { findRecord } from '../records';
import type { ProjectDate } from './priceWeeks';
import type { WorkDay } from '../../models/records/workDay';
import type { Reader } from '../database/types';

/** A date with no stored choices has the defaults. */
export function getWorkDay(
  reader: Reader,
  { projectId, workDate }: ProjectDate,
): WorkDay {
  const id = `${projectId}:${workDate}`;
  return (
    findRecord(reader, 'workDays', id) ??
    workDaySchema.parse({ id, projectId, workDate })
  );
}
