import { toAmount } from '../data/money/arithmetic';
import { buildProject, buildTerms } from './factories';
import type { Project } from '../models/records/project';

export const STUDIO = { latitude: 34.15, longitude: -118.34 };
export const HOME = { latitude: 34.05, longitude: -118.24 };

/** An instant in January 2027 in the test time zone. `time` is `HH:mm`; the 14th is a Thursday. */
export function toTestTimeMs(time: string, dayOfMonth = 14): number {
  return Date.parse(`2027-01-${dayOfMonth}T${time}:00-08:00`);
}

/** At `STUDIO`, with auto clock-out. */
export function buildGeofencedProject(fields: Partial<Project> = {}): Project {
  return buildProject({
    location: STUDIO,
    geofence: { radiusMeters: 200, isAutoClockOutEnabled: true },
    ...fields,
  });
}

/** A meal is due after 6 hours. */
export function buildCrewProject(fields: Partial<Project> = {}): Project {
  const mealPenalty = { afterMinutes: 360, amounts: [toAmount(8_50)] };
  return buildProject({ terms: [buildTerms({ mealPenalty })], ...fields });
}
