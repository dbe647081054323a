import type { MissingRateReason } from '../../models/perDiem';

export const MISSING_RATE_TEXTS: Record<MissingRateReason, string> = {
  noLocation: 'This project has no per diem rate yet.',
  zipNotFound: 'GSA has no rate for this project’s ZIP code.',
  dateNotCovered: 'The GSA rates on this device don’t cover this date.',
  areaNotChosen: 'This project’s ZIP code lies in several rate areas.',
};
