import { StackActions } from '@react-navigation/native';
import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import { isAwaitingPayment } from '../../data/invoices/invoiceStatus';
import InvoiceQueryView from './InvoiceQueryView';
import ReminderMail from './ReminderMail';
import type { ScreenProps } from '../../models/routes/routes';

/** Where a reminder notification leads. */
export default function InvoiceReminderScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceReminder'>) {
  const { invoiceId } = route.params;
  const openInvoice = (): void =>
    navigation.dispatch(StackActions.replace('InvoiceDetail', { invoiceId }));

  return (
    <InvoiceQueryView key={invoiceId} invoiceId={invoiceId}>
      {detail =>
        isAwaitingPayment(detail.state.status) ? (
          <ReminderMail detail={detail} onOpenInvoice={openInvoice} />
        ) : (
          <Screen variant="pushed" title="Reminder">
            <CompletionState
              title="No reminder needed"
              message={`Nothing is due on invoice ${detail.invoice.number}.`}
              action={{ label: 'View invoice', onPress: openInvoice }}
            />
          </Screen>
        )
      }
    </InvoiceQueryView>
  );
}
