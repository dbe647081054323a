import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';

type Props = { invoice: { id: string; number: number } };

/** Explains why a billed record is read-only. */
export default function BilledBanner({ invoice }: Props) {
  const navigation = useNavigation();

  return (
    <Banner
      tone="info"
      icon="lock"
      title={`Billed on invoice ${invoice.number}`}
      message="Void or delete that invoice to change this."
      action={{
        label: 'View',
        onPress: () =>
          navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }),
      }}
    />
  );
}
