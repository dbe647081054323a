import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { useGetTaxEstimateQuery } from '../../store/taxApi';

type Props = { taxYear: number };

/** Renders nothing unless `taxYear`, whose due dates have passed, has a balance. */
export default function ReturnBalanceBanner({ taxYear }: Props) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const { data: estimate } = useGetTaxEstimateQuery({
    taxYear,
    today: useToday(),
  });

  return estimate?.balance ? (
    <Banner
      tone="warning"
      title={`${formatAmount(estimate.balance)} is due with your ${taxYear} return`}
      action={{
        label: 'View',
        onPress: () => navigation.navigate('TaxEstimate', { taxYear }),
      }}
    />
  ) : null;
}
