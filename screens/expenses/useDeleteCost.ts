import { useRestoreRecordMutation } from '../../store/coreApi';
import { useDeleteExpenseMutation } from '../../store/expensesApi';
import { useDeleteTripMutation } from '../../store/mileageApi';
import { useAction } from '../shared/useAction';

type DeleteCost = (id: string, onSuccess?: () => void) => void;

/** Returns a function that deletes an expense or a trip and offers undo. */
export function useDeleteCost(collection: 'expenses' | 'trips'): DeleteCost {
  const { run } = useAction();
  const [deleteExpense] = useDeleteExpenseMutation();
  const [deleteTrip] = useDeleteTripMutation();
  const [restoreRecord] = useRestoreRecordMutation();
  const isTrip = collection === 'trips';

  return (id, onSuccess) => {
    run(() => (isTrip ? deleteTrip : deleteExpense)(id).unwrap(), {
      successMessage: isTrip ? 'Trip deleted' : 'Expense deleted',
      undo: () => restoreRecord({ collection, id }).unwrap(),
      errorTitle: 'Couldn’t delete that',
      onSuccess,
    });
  };
}
