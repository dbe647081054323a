import { resumeTripTracking } from '../mileage/resumeTripTracking';
import { seedMileageRates } from '../mileage/seedMileageRates';
import { PERMISSIONS } from '../permissions';
import type { Listener } from '../listeners';

export const EXPENSE_LISTENERS: Listener[] = [
  { tableNames: ['settings'], run: seedMileageRates },
  { tableNames: [PERMISSIONS], run: resumeTripTracking },
];
