import { priceMileage } from '../data/mileage/priceMileage';
import { INITIAL_ODOMETER } from '../data/mileage/odometer';
import { toRate } from '../data/money/arithmetic';
import type { RecordingTrip } from '../models/recordingTrip';
import type { ProjectPerDiem } from '../models/records/projectPerDiem';
import type { Trip } from '../models/records/trip';

/** 100 miles at $0.765. */
export function buildTrip(fields: Partial<Trip> = {}): Trip {
  return {
    id: 'trip',
    projectId: 'project',
    date: '2027-01-05',
    purpose: 'Drive to set',
    mileage: priceMileage(100_0, toRate(7650)),
    route: null,
    gapMilesTenths: 0,
    isReimbursable: true,
    ...fields,
  };
}

export function buildRecordingTrip(
  fields: Partial<RecordingTrip> = {},
): RecordingTrip {
  return {
    id: 'recording',
    projectId: 'project',
    purpose: '',
    date: '2027-01-14',
    startMs: Date.parse('2027-01-14T17:15:00-08:00'),
    ratePerMile: toRate(7650),
    odometer: INITIAL_ODOMETER,
    ...fields,
  };
}

/** Los Angeles, where M&IE is $86. */
export function buildProjectPerDiem(
  fields: Partial<ProjectPerDiem> = {},
): ProjectPerDiem {
  return {
    zip: '90210',
    areaId: null,
    agreedAmount: null,
    isTravelDayReduced: false,
    ...fields,
  };
}
