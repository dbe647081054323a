import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Screen from '../../../components/Screen';
import { isAwaitingPayment } from '../../../data/invoices/invoiceStatus';
import { useListOverbilledDatesQuery } from '../../../store/invoicesApi';
import SyncConflictsBanner from '../../sync/SyncConflictsBanner';
import OverbilledBanner from '../OverbilledBanner';
import BalanceCard from './BalanceCard';
import DetailSection from './DetailSection';
import DocumentTiles from './DocumentTiles';
import LineSections from './LineSections';
import PaymentSection from './PaymentSection';
import PaymentSheet from './PaymentSheet';
import ReminderSection from './ReminderSection';
import RemovalCard from './RemovalCard';
import type { InvoiceDetail } from '../../../models/invoiceSummary';
import type { Payment } from '../../../models/records/payment';

type Props = { detail: InvoiceDetail };

export default function InvoiceOverview({ detail }: Props) {
  const navigation = useNavigation();
  const { invoice, snapshot, state, payments } = detail;
  const { data: overbilledDates = [] } = useListOverbilledDatesQuery(
    invoice.id,
  );
  const [sheet, setSheet] = useState<{ payment: Payment | null } | null>(null);
  const edit = {
    label: 'Edit',
    onPress: () =>
      navigation.navigate('InvoiceBuilder', { invoiceId: invoice.id }),
  };

  return (
    <Screen
      // Voiding remounts the screen, which scrolls it up to Reissue.
      key={String(invoice.isVoid)}
      variant="pushed"
      title={`Invoice ${invoice.number}`}
      textAction={state.status === 'draft' ? edit : undefined}
    >
      <SyncConflictsBanner invoiceId={invoice.id} />
      <OverbilledBanner invoice={invoice} dates={overbilledDates} />
      <BalanceCard
        detail={detail}
        onRecordPayment={() => setSheet({ payment: null })}
      />
      <DocumentTiles detail={detail} />
      {payments.length > 0 && (
        <PaymentSection
          detail={detail}
          onOpen={payment => setSheet({ payment })}
        />
      )}
      <LineSections content={snapshot.content} />
      <DetailSection detail={detail} />
      {(state.status === 'draft' || isAwaitingPayment(state.status)) && (
        <ReminderSection invoice={invoice} />
      )}
      <RemovalCard detail={detail} />
      {sheet && (
        <PaymentSheet
          detail={detail}
          payment={sheet.payment}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
