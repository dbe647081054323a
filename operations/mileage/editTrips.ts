import { createBillableOperations } from '../billableRecords';

export const {
  find: findTrip,
  save: saveTrip,
  remove: deleteTrip,
} = createBillableOperations('trips');
