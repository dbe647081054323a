import ReceiptCamera from './ReceiptCamera';
import { receiptImages } from './receiptImages';
import { receiptReader } from './receiptReader';
import { tripTracker } from './tripTracker';
import type { ExpenseServices } from '../../models/services/expenseServices';

export function createExpenseServices(): ExpenseServices {
  return { receiptReader, receiptImages, ReceiptCamera, tripTracker };
}
