import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DateField from '../../../components/form/DateField';
import LargeAmountField from '../../../components/form/LargeAmountField';
import PillField from '../../../components/form/PillField';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import Tag from '../../../components/Tag';
import { useFormatter } from '../../../context/useFormatter';
import { useServices } from '../../../context/useServices';
import { useToday } from '../../../context/useToday';
import {
  createPaymentFormSchema,
  describePaymentEffect,
} from '../../../data/invoices/forms/paymentForm';
import { PAYMENT_METHOD_LABELS } from '../../../data/invoices/labels';
import { PAYMENT_METHODS } from '../../../models/records/payment';
import {
  useDeletePaymentMutation,
  useRestorePaymentMutation,
  useSavePaymentMutation,
} from '../../../store/invoicesApi';
import { useAction } from '../../shared/useAction';
import { useDiscardConfirmation } from '../../shared/useDiscardConfirmation';
import { useRecordId } from '../../shared/useRecordId';
import type { InvoiceDetail } from '../../../models/invoiceSummary';
import type { Payment } from '../../../models/records/payment';

const METHOD_OPTIONS = PAYMENT_METHODS.map(value => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

type Props = {
  detail: InvoiceDetail;
  /** `null` records a new payment. */
  payment: Payment | null;
  onClose: () => void;
};

export default function PaymentSheet({ detail, payment, onClose }: Props) {
  const formatter = useFormatter();
  const { haptics } = useServices();
  const today = useToday();
  const { invoice, snapshot, state, payments } = detail;
  const schema = createPaymentFormSchema(formatter);
  const initialAmount = payment?.amount ?? state.balance;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount:
        initialAmount > 0 ? formatter.formatAmountInput(initialAmount) : '',
      date: payment?.date ?? today,
      method: (payment ?? payments.at(-1))?.method ?? 'bankTransfer',
    },
  });
  const amountText = useWatch({ control, name: 'amount' });
  const amount = schema.shape.amount.safeParse(amountText).data;
  const owed = snapshot.content.total - state.paid + (payment?.amount ?? 0);
  const [savePayment] = useSavePaymentMutation();
  const [deletePayment] = useDeletePaymentMutation();
  const [restorePayment] = useRestorePaymentMutation();
  const { run, isRunning } = useAction();
  const recordId = useRecordId(payment?.id);
  const confirmAndClose = useDiscardConfirmation(formState.isDirty, onClose);

  const handleSave = handleSubmit(fields => {
    const saved = { ...fields, id: recordId, invoiceId: invoice.id };
    return run(() => savePayment(saved).unwrap(), {
      successMessage: 'Payment saved',
      errorTitle: 'Couldn’t save the payment',
      onSuccess: () => {
        haptics.play('success');
        onClose();
      },
    });
  });

  const handleRemove = (removed: Payment): Promise<boolean> =>
    run(() => deletePayment(removed.id).unwrap(), {
      successMessage: 'Payment removed',
      undo: () => restorePayment(removed).unwrap(),
      onSuccess: onClose,
    });

  return (
    <Sheet
      isOpen
      title={payment ? 'Edit payment' : 'Record payment'}
      subtitle={`Invoice ${invoice.number} · ${snapshot.client.name}`}
      isPanDownDisabled={formState.isDirty}
      onClose={confirmAndClose}
    >
      <Stack gap="xs" align="center">
        <LargeAmountField control={control} name="amount" label="Amount" />
        {amount !== undefined && (
          <Tag {...describePaymentEffect(formatter, owed, amount)} />
        )}
      </Stack>
      <Card>
        <PillField
          control={control}
          name="method"
          label="Method"
          options={METHOD_OPTIONS}
          isLabelHidden
        />
        <DateField control={control} name="date" label="Date" />
      </Card>
      <Button label="Save payment" isLoading={isRunning} onPress={handleSave} />
      {payment && (
        <Button
          label="Remove payment"
          variant="destructive"
          onPress={() => handleRemove(payment)}
        />
      )}
    </Sheet>
  );
}
