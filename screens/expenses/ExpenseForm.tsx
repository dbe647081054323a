import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disclosure from '../../components/Disclosure';
import DateField from '../../components/form/DateField';
import PillField from '../../components/form/PillField';
import SwitchField from '../../components/form/SwitchField';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import { EXPENSE_CATEGORY_LABELS } from '../../data/expenses/categories';
import { EXPENSE_CATEGORIES } from '../../models/records/expense';
import {
  useDeleteExpenseMutation,
  useSaveExpenseMutation,
} from '../../store/expensesApi';
import DeleteRecordCard from '../shared/DeleteRecordCard';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useRecordId } from '../shared/useRecordId';
import BillingFields from './BillingFields';
import DuplicateBanner from './DuplicateBanner';
import ReceiptCard from './ReceiptCard';
import { useExpenseForm } from './useExpenseForm';
import { useReceiptPhoto } from './useReceiptPhoto';
import type { ExpenseFormValues } from '../../data/expenses/expenseForm';
import type { ReceiptFields } from '../../models/receipt';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map(value => ({
  value,
  label: EXPENSE_CATEGORY_LABELS[value],
}));

type Props = {
  title: string;
  defaultValues: ExpenseFormValues;
  /** Absent for a new expense. */
  expenseId?: string;
  /** What was read, when the form reviews a scan. */
  receipt?: ReceiptFields;
};

export default function ExpenseForm({
  title,
  defaultValues,
  expenseId,
  receipt,
}: Props): ReactElement {
  const form = useExpenseForm(defaultValues, expenseId !== undefined);
  const { control, handleSubmit, formState } = form;
  const { dirtyFields, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const [saveExpense] = useSaveExpenseMutation();
  const [deleteExpense] = useDeleteExpenseMutation();
  const { run, isRunning } = useAction();
  const recordId = useRecordId(expenseId);
  const { leave } = useDiscardGuard(isDirty || receipt !== undefined);
  const photo = useReceiptPhoto(form, receipt);
  const isUnread =
    photo.receipt && Object.values(photo.receipt).every(value => !value);

  const handleSave = handleSubmit(fields =>
    run(() => saveExpense({ id: recordId, ...fields }).unwrap(), {
      successMessage: 'Expense saved',
      errorTitle: 'Couldn’t save this expense',
      onSuccess: () => leave(),
    }),
  );

  return (
    <Screen
      variant="modal"
      title={title}
      footer={
        <Button
          label="Save expense"
          isLoading={isRunning}
          isDisabled={photo.isBusy}
          onPress={handleSave}
        />
      }
    >
      {isUnread && !expenseId && !dirtyFields.amount && (
        <Banner
          tone="warning"
          title="Couldn’t read this receipt"
          message="The photo is kept. Type the details in, or rotate or replace it to try again."
        />
      )}
      <ReceiptCard
        form={form}
        photo={photo}
        autoFocus={!expenseId && !receipt}
      />
      {!expenseId && !isSubmitting && !isSubmitSuccessful && (
        <DuplicateBanner form={form} />
      )}
      <Card>
        <TextField
          control={control}
          name="merchant"
          label="Merchant"
          kind="name"
          placeholder="Where you paid"
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          description={
            photo.receipt?.date === null && !expenseId && !dirtyFields.date
              ? 'Not read from the photo'
              : undefined
          }
        />
        <PillField
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
      </Card>
      <BillingFields control={control} />
      <Disclosure
        label="Refund and tax"
        isInitiallyOpen={defaultValues.isRefund || !defaultValues.isDeductible}
      >
        <Card>
          <SwitchField
            control={control}
            name="isRefund"
            label="This is a refund"
            description="Counts as money back"
          />
          <SwitchField
            control={control}
            name="isDeductible"
            label="Tax deductible"
            description="Turn off for equipment that you depreciate"
          />
        </Card>
      </Disclosure>
      {!!expenseId && (
        <DeleteRecordCard
          name="expense"
          recordKey={{ collection: 'expenses', id: expenseId }}
          deleteRecord={deleteExpense}
          onDeleted={() => leave()}
        />
      )}
    </Screen>
  );
}
