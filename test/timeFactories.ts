import type { ClockInterval } from '../data/time/createShift';
import type { Recurrence } from '../models/records/recurrence';
import type { Template } from '../models/records/template';

/** `time` is `HH:mm` or `HH:mm:ss` in the test time zone, in winter. */
export function parseTestTime(time: string, date = '2027-01-14'): number {
  return Date.parse(`${date}T${time}-08:00`);
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function buildClockInterval(start: string, end: string): ClockInterval {
  return {
    startMinuteOfDay: parseMinuteOfDay(start),
    endMinuteOfDay: parseMinuteOfDay(end),
  };
}

/** 09:00–17:00, with a break from 12:00 to 12:30. */
export function buildTemplate(fields: Partial<Template> = {}): Template {
  return {
    id: 'template',
    projectId: 'project',
    name: 'Office day',
    startMinuteOfDay: 540,
    durationMinutes: 480,
    breakAfterMinutes: 180,
    breakMinutes: 30,
    ...fields,
  };
}

/** Daily from Monday, January 11, 2027. */
export function buildRecurrence(fields: Partial<Recurrence> = {}): Recurrence {
  return {
    id: 'recurrence',
    templateId: 'template',
    rule: 'daily',
    weekdays: [],
    startDate: '2027-01-11',
    until: null,
    lastGenerated: null,
    ...fields,
  };
}
