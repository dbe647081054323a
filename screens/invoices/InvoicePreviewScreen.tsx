import InvoiceQueryView from './InvoiceQueryView';
import InvoicePreview from './preview/InvoicePreview';
import type { ScreenProps } from '../../models/routes/routes';

export default function InvoicePreviewScreen({
  route,
}: ScreenProps<'InvoicePreview'>) {
  return (
    <InvoiceQueryView invoiceId={route.params.invoiceId}>
      {detail => <InvoicePreview detail={detail} />}
    </InvoiceQueryView>
  );
}
