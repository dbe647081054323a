import { CURRENCY_NAMES } from '../../data/money/currencyNames';
import type { Option } from '../../components/types';
import type { Settings } from '../../models/records/settings';
import type { FilingStatus } from '../../models/records/taxSettings';
import type { RoundingMinutes } from '../../models/time';

export const CURRENCY_OPTIONS: Option<string>[] = Object.entries(
  CURRENCY_NAMES,
).map(([code, name]) => ({ value: code, label: name, description: code }));

export const ROUNDING_OPTIONS: Option<RoundingMinutes>[] = [
  { value: 0, label: 'Exact', description: '8h 08m counts as 8h 08m' },
  { value: 5, label: '5 min', description: '8h 08m counts as 8h 10m' },
  { value: 10, label: '10 min', description: '8h 08m counts as 8h 10m' },
  { value: 15, label: '15 min', description: '8h 08m counts as 8h 15m' },
  { value: 30, label: '30 min', description: '8h 08m counts as 8h' },
];

export const FILING_STATUS_OPTIONS: Option<FilingStatus>[] = [
  { value: 'single', label: 'Single' },
  { value: 'marriedJoint', label: 'Married, filing jointly' },
  { value: 'marriedSeparate', label: 'Married, filing separately' },
  { value: 'headOfHousehold', label: 'Head of household' },
];

export const WEEK_START_OPTIONS: Option<number>[] = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
].map((label, value) => ({ value, label }));

export const GROUPING_OPTIONS: Option<Settings['projectGrouping']>[] = [
  { value: 'client', label: 'By client' },
  { value: 'group', label: 'By group' },
];
