import { useNavigation } from '@react-navigation/native';
import Banner from '../../../components/Banner';
import { useToday } from '../../../context/useToday';
import { formatCount } from '../../../data/format/text';
import { useListOverbilledDatesQuery } from '../../../store/invoicesApi';
import OverbilledBanner from '../OverbilledBanner';
import type { InvoiceDetail } from '../../../models/invoiceSummary';

type Props = { detail: InvoiceDetail; missingImageCount: number };

/** Shows the first thing that is worth fixing before the invoice is sent. */
export default function PreviewWarning({ detail, missingImageCount }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const { invoice, snapshot, state, recipientEmail } = detail;
  const { clientId, dueDate } = snapshot.content;
  const { data: overbilledDates = [] } = useListOverbilledDatesQuery(
    invoice.id,
  );

  if (overbilledDates.length > 0) {
    return <OverbilledBanner invoice={invoice} dates={overbilledDates} />;
  }
  if (missingImageCount > 0) {
    return (
      <Banner
        tone="warning"
        title={`${formatCount(missingImageCount, 'image hasn’t', 'images haven’t')} reached this device`}
        message="Wait for sync, or send the invoice as shown."
      />
    );
  }
  if (state.status !== 'draft') {
    return null;
  }
  if (snapshot.business.name === '') {
    return (
      <Banner
        tone="info"
        title="Your details aren’t on this invoice"
        action={{
          label: 'Add them',
          onPress: () => navigation.navigate('BusinessProfile'),
        }}
      />
    );
  }
  if (dueDate < today) {
    return (
      <Banner
        tone="warning"
        title="Its due date has already passed"
        action={{
          label: 'Change date',
          onPress: () =>
            navigation.navigate('InvoiceBuilder', { invoiceId: invoice.id }),
        }}
      />
    );
  }
  if (recipientEmail === '') {
    return (
      <Banner
        tone="info"
        title="This client has no email address"
        action={{
          label: 'Add one',
          onPress: () => navigation.navigate('ClientEdit', { clientId }),
        }}
      />
    );
  }
  return null;
}
