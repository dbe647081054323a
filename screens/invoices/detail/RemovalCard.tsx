import { useNavigation } from '@react-navigation/native';
import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import Section from '../../../components/Section';
import { useServices } from '../../../context/useServices';
import {
  useDeleteInvoiceMutation,
  useRestoreInvoiceMutation,
  useVoidInvoiceMutation,
} from '../../../store/invoicesApi';
import { useAction } from '../../shared/useAction';
import type { InvoiceDetail } from '../../../models/invoiceSummary';

type Props = { detail: InvoiceDetail };

export default function RemovalCard({ detail }: Props) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const [voidInvoice] = useVoidInvoiceMutation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const [restoreInvoice] = useRestoreInvoiceMutation();
  const { run } = useAction();
  const { invoice, payments } = detail;
  const hasPayments = payments.length > 0;

  const confirmAndVoid = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: `Void invoice ${invoice.number}?`,
      message:
        'It keeps its number and nothing is due. Its work can be billed again. This can’t be undone.',
      confirmLabel: 'Void',
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(() => voidInvoice(invoice.id).unwrap(), {
        successMessage: `Invoice ${invoice.number} voided`,
      });
    }
  };

  const confirmAndDelete = async (): Promise<void> => {
    const isConfirmed =
      invoice.sent === null ||
      (await dialogs.confirm({
        title: `Delete invoice ${invoice.number}?`,
        message: invoice.isVoid
          ? 'Your client already has it, and you would keep no record of it.'
          : 'Your client already has it. To keep it in your books, void it instead.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await run(() => deleteInvoice(invoice.id).unwrap(), {
        successMessage: `Invoice ${invoice.number} deleted`,
        undo: () => restoreInvoice(invoice).unwrap(),
        onSuccess: () => navigation.goBack(),
      });
    }
  };

  return (
    <Section
      footnote={
        hasPayments
          ? 'To void or delete this invoice, remove its payments first.'
          : undefined
      }
    >
      <Card>
        {!invoice.isVoid && (
          <ActionRow
            label="Void invoice"
            icon="slash"
            isDestructive
            isDisabled={hasPayments}
            onPress={() => {
              confirmAndVoid();
            }}
          />
        )}
        <ActionRow
          label="Delete invoice"
          icon="trash-2"
          isDestructive
          isDisabled={hasPayments}
          onPress={() => {
            confirmAndDelete();
          }}
        />
      </Card>
    </Section>
  );
}
