import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import { useFormatter } from '../../context/useFormatter';
import type { FlatItemRow } from '../../store/flatItemsApi';

export default function FlatItemListRow({ item, invoice }: FlatItemRow) {
  const navigation = useNavigation();
  const { formatAmount, formatDate, formatNumber, formatShortRate } =
    useFormatter();
  const { quantityHundredths, unitRate, amount } = item.price;

  return (
    <Row
      title={item.description}
      subtitle={`${formatDate(item.date, 'monthDay')} · ${formatNumber(quantityHundredths, 2)} × ${formatShortRate(unitRate)}`}
      value={formatAmount(amount)}
      valueCaption={invoice ? `Invoice ${invoice.number}` : undefined}
      onPress={() =>
        navigation.navigate('FlatItemEdit', {
          projectId: item.projectId,
          flatItemId: item.id,
        })
      }
    />
  );
}
