import { createBillableOperations } from '../billableRecords';

export const {
  find: findFlatItem,
  save: saveFlatItem,
  remove: deleteFlatItem,
} = createBillableOperations('flatItems');
