import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { useFormatter } from '../../context/useFormatter';
import { formatCount } from '../../data/format/text';
import type { Invoice } from '../../models/records/invoice';
import type { CalendarDate } from '../../models/time';

type Props = { invoice: Invoice; dates: CalendarDate[] };

/** Renders nothing while `dates` is empty. */
export default function OverbilledBanner({ invoice, dates }: Props) {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const [firstDate, ...otherDates] = dates;
  if (!firstDate) {
    return null;
  }
  const dateText = formatDate(firstDate, 'weekdayMonthDay');
  const title =
    otherDates.length === 0
      ? `${dateText} is billed too high`
      : `${dateText} and ${formatCount(otherDates.length, 'more day')} are billed too high`;

  return invoice.sent ? (
    <Banner
      tone="warning"
      title={title}
      message="A change to other hours lowered the pay. Void and reissue to correct it."
    />
  ) : (
    <Banner
      tone="warning"
      title={title}
      message="Save this draft again to correct it."
      action={{
        label: 'Update',
        onPress: () =>
          navigation.navigate('InvoiceBuilder', { invoiceId: invoice.id }),
      }}
    />
  );
}
