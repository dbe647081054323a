import InvoiceOverview from './detail/InvoiceOverview';
import InvoiceQueryView from './InvoiceQueryView';
import type { ScreenProps } from '../../models/routes/routes';

export default function InvoiceDetailScreen({
  route,
}: ScreenProps<'InvoiceDetail'>) {
  return (
    <InvoiceQueryView invoiceId={route.params.invoiceId}>
      {detail => <InvoiceOverview key={detail.invoice.id} detail={detail} />}
    </InvoiceQueryView>
  );
}
