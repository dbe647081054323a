import { useState } from 'react';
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
import type { ReceiptFields } from '../../models/receipt';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

export type ReceiptPhoto = {
  isBusy: boolean;
  /** What was read from the latest photo, if one was read in this form. */
  receipt: ReceiptFields | undefined;
  /** The amount of `receipt`, as the form holds it. */
  readAmountText: string | undefined;
  choosePhoto: () => void;
  rotatePhoto: (imageMediaId: string) => void;
  removePhoto: () => void;
};

/** `scannedReceipt` is the reading that the form opened with. */
export function useReceiptPhoto(
  form: ExpenseFormHandle,
  scannedReceipt: ReceiptFields | undefined,
): ReceiptPhoto {
  const formatter = useFormatter();
  const { dialogs } = useServices();
  const [pickImage] = usePickReceiptImageMutation();
  const [rotateImage] = useRotateReceiptImageMutation();
  const [readReceipt] = useLazyReadReceiptQuery();
  const { run, isRunning } = useAction();
  const [receipt, setReceipt] = useState(scannedReceipt);
  const readAmountText = receipt?.amount
    ? toAmountValues(formatter, receipt.amount).amount
    : undefined;

  const isEditedByUser = (name: 'merchant' | 'date' | 'category') =>
    form.getFieldState(name).isDirty &&
    form.getValues(name) !== receipt?.[name];

  /** Reads the new photo into the form, unless the user has already given the amount. */
  async function fillFields(
    imageMediaId: string,
    isRotation: boolean,
  ): Promise<void> {
    const newReceipt = await readReceipt(imageMediaId).unwrap();
    const amountText = form.getValues('amount');
    const isTyped = amountText !== '' && amountText !== readAmountText;
    // A rotation shows the same receipt, so its earlier reading still holds.
    if (isTyped || (isRotation && newReceipt.amount === null)) {
      return;
    }
    // An unread amount clears the previous photo's.
    const { amount, isRefund } = toAmountValues(formatter, newReceipt.amount);
    form.setValue('amount', amount, {
      shouldDirty: true,
      shouldValidate: amount !== '',
    });
    form.setValue('isRefund', isRefund, AS_EDIT);
    for (const name of ['merchant', 'date', 'category'] as const) {
      const value = newReceipt[name];
      if (value && !isEditedByUser(name)) {
        form.setValue(name, value, AS_EDIT);
      }
    }
    setReceipt(newReceipt);
  }

  const replacePhoto = (
    getImageMediaId: () => Promise<string | null>,
    { isRotation = false } = {},
  ) =>
    run(
      async () => {
        const imageMediaId = await getImageMediaId();
        if (imageMediaId) {
          form.setValue('imageMediaId', imageMediaId, AS_EDIT);
          await fillFields(imageMediaId, isRotation);
        }
      },
      { errorTitle: 'Couldn’t use that photo' },
    );

  async function choosePhoto(): Promise<void> {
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
  }

  return {
    isBusy: isRunning,
    receipt,
    readAmountText,
    choosePhoto: () => {
      choosePhoto();
    },
    rotatePhoto: imageMediaId =>
      replacePhoto(() => rotateImage(imageMediaId).unwrap(), {
        isRotation: true,
      }),
    removePhoto: () => form.setValue('imageMediaId', null, AS_EDIT),
  };
}
