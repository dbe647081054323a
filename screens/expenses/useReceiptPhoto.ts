import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { toAmountValues } from '../../data/expenses/expenseForm';
import {
  useLazyReadReceiptQuery,
  usePickReceiptImageMutation,
  useRotateReceiptImageMutation,
} from '../../store/expensesApi';
import { useAction } from '../shared/useAction';
import type { ExpenseFormHandle } from './useExpenseForm';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

type ReceiptPhoto = {
  isBusy: boolean;
  choosePhoto: () => void;
  rotatePhoto: (imageMediaId: string) => void;
  removePhoto: () => void;
};

/** `isAmountRead` is whether the form's amount came from the first photo, unedited. */
export function useReceiptPhoto(
  form: ExpenseFormHandle,
  isAmountRead: boolean,
): ReceiptPhoto {
  const formatter = useFormatter();
  const { dialogs } = useServices();
  const [pickImage] = usePickReceiptImageMutation();
  const [rotateImage] = useRotateReceiptImageMutation();
  const [readReceipt] = useLazyReadReceiptQuery();
  const { run, isRunning } = useAction();

  /** Reads the new photo into the form, unless the user has already given the amount. */
  async function fillFields(imageMediaId: string): Promise<void> {
    const { amount, merchant, date, category } =
      await readReceipt(imageMediaId).unwrap();
    if (form.getValues('amount') !== '' && !isAmountRead) {
      return;
    }
    if (amount) {
      const values = toAmountValues(formatter, amount);
      form.setValue('amount', values.amount, AS_EDIT);
      form.setValue('isRefund', values.isRefund, AS_EDIT);
    }
    if (merchant && !form.getFieldState('merchant').isDirty) {
      form.setValue('merchant', merchant, AS_EDIT);
    }
    if (date && !form.getFieldState('date').isDirty) {
      form.setValue('date', date, AS_EDIT);
    }
    if (category && !form.getFieldState('category').isDirty) {
      form.setValue('category', category, AS_EDIT);
    }
  }

  const replacePhoto = (getImageMediaId: () => Promise<string | null>) =>
    run(
      async () => {
        const imageMediaId = await getImageMediaId();
        if (imageMediaId) {
          form.setValue('imageMediaId', imageMediaId, AS_EDIT);
          await fillFields(imageMediaId);
        }
      },
      { errorTitle: 'Couldn’t use that photo' },
    );

  return {
    isBusy: isRunning,
    choosePhoto: async () => {
      const source = await dialogs.choose({
        title: 'Add the receipt',
        actions: [
          { value: 'camera', label: 'Take photo' },
          { value: 'library', label: 'Choose photo' },
        ],
      });
      if (source) {
        await replacePhoto(() => pickImage(source).unwrap());
      }
    },
    rotatePhoto: imageMediaId =>
      replacePhoto(() => rotateImage(imageMediaId).unwrap()),
    removePhoto: () => form.setValue('imageMediaId', null, AS_EDIT),
  };
}
